import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import path from 'node:path';
import { lock } from 'proper-lockfile';
import { BUILD_TAGS } from '../../scripts/go/toolchain';
import {
  BUILD_DIRECTORY,
  DEV_DIRECTORY,
  ROOT_DIRECTORY,
} from '../../scripts/paths';

export const PROGRAM_DIRECTORY = path.join(BUILD_DIRECTORY, 'bin');

const LOCK_OPTIONS = {
  stale: 30_000,
  retries: { forever: true, minTimeout: 200, maxTimeout: 200 },
};

const BUILD_STEPS = [
  {
    title: 'Compiling the bundled rule data',
    directory: ROOT_DIRECTORY,
    command: [process.execPath, 'scripts/rule-data/build.mjs'],
  },
  {
    title: 'Building the core and the testbed',
    directory: DEV_DIRECTORY,
    command: [
      ...['go', 'build', '-v', '-buildvcs=false', '-tags', BUILD_TAGS],
      ...['-o', PROGRAM_DIRECTORY, './cmd/daemon', './cmd/testbed'],
    ],
  },
];

async function runBuildStep({ title, directory, command }, options) {
  const { onProgress, signal } = options;
  const [program, ...programArguments] = command;
  onProgress?.({ title, detail: '' });
  const child = spawn(program, programArguments, {
    cwd: directory,
    stdio: ['ignore', 'ignore', 'pipe'],
    signal,
  });
  let output = '';
  child.stderr.setEncoding('utf8').on('data', text => {
    output += text;
    onProgress?.({ title, detail: text.trim().split('\n').at(-1) });
  });
  const [exitCode] = await once(child, 'close');
  if (exitCode !== 0) {
    const lastLines = output.trim().split('\n').slice(-30).join('\n');
    throw new Error(
      `"${command.join(' ')}" exited with status ${exitCode}:\n${lastLines}`,
    );
  }
}

/**
 * Builds the rule data, the dev daemon and the testbed where they are out of
 * date. Concurrent calls, also from other processes, run one after another.
 * WAYFORK_SKIP_BUILD=1 skips the build.
 * @param {Object} [options]
 * @param {(progress: {title: string, detail: string}) => void} [options.onProgress]
 * @param {AbortSignal} [options.signal]
 */
export async function buildPrograms(options = {}) {
  if (process.env.WAYFORK_SKIP_BUILD === '1') {
    return;
  }
  await fs.mkdir(PROGRAM_DIRECTORY, { recursive: true });
  const releaseLock = await lock(PROGRAM_DIRECTORY, LOCK_OPTIONS);
  try {
    for (const step of BUILD_STEPS) {
      await runBuildStep(step, options);
    }
  } finally {
    await releaseLock();
  }
}
