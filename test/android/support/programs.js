/* global describe, expect */
import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { canRunProgram } from '../../../scripts/android/prerequisites';
import { EXPO_OFFLINE_ENVIRONMENT } from '../../../scripts/expoEnvironment';
import { ROOT_DIRECTORY } from '../../../scripts/paths';

export const BUILD_TIMEOUT_MS = 20 * 60_000;

const VERSION_ARGUMENTS = { go: 'version', javac: '-version', mvn: '-version' };

/** Returns the program's status and its standard output and error. */
export function runProgram(program, programArguments, { cwd, env } = {}) {
  const { status, stdout, stderr, error } = spawnSync(
    program,
    programArguments,
    { cwd, env: { ...process.env, ...env }, encoding: 'utf8' },
  );
  return { status, stdout, output: error?.message ?? stdout + stderr };
}

/** Fails with the program's output unless it exited with status 0. */
export function expectSuccess({ status, output }) {
  expect(status === 0 ? '' : `Status ${status}:\n${output}`).toBe('');
}

/** Runs Expo's CLI without its network calls. */
export function runExpo(expoArguments, cwd = ROOT_DIRECTORY) {
  const cliPath = path.join(ROOT_DIRECTORY, 'node_modules/expo/bin/cli');
  return runProgram(process.execPath, [cliPath, ...expoArguments], {
    cwd,
    env: {
      NODE_ENV: 'production',
      JEST_WORKER_ID: undefined,
      ...EXPO_OFFLINE_ENVIRONMENT,
    },
  });
}

/** Returns `describe`, or outside CI `describe.skip` if a program is missing. */
export function selectDescribe(requiredPrograms) {
  const canRun =
    process.env.CI === 'true' ||
    requiredPrograms.every(program =>
      canRunProgram(program, [VERSION_ARGUMENTS[program]]),
    );
  return canRun ? describe : describe.skip;
}
