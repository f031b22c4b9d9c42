import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import readline from 'node:readline';
import { PROGRAM_DIRECTORY } from './buildPrograms';

const STOP_TIMEOUT_MS = 10_000;

/**
 * @typedef {Object} Program
 * @prop {import('node:child_process').ChildProcess} child
 * @prop {Object} info - the JSON line that the program printed once it was ready
 * @prop {readline.Interface} lines - its later output
 * @prop {Promise<number|string>} exited - its exit code or signal
 * @prop {() => Promise<void>} stop
 */

/**
 * Starts a program of dev/cmd. Each exits when its standard input closes, so
 * none outlives this process.
 * @param {'daemon'|'testbed'} name
 * @param {Object<string, string|number|boolean>} flags
 * @param {string[]} [launcher] - a command that executes the program
 * @returns {Promise<Program>}
 */
export async function startProgram(name, flags, launcher = []) {
  const [command, ...commandArguments] = [
    ...launcher,
    path.join(PROGRAM_DIRECTORY, name),
    ...Object.entries(flags).map(([flag, value]) => `-${flag}=${value}`),
  ];
  const child = spawn(command, commandArguments, {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  // `exited` reports a program that died during a write.
  child.stdin.on('error', () => {});
  const exited = once(child, 'close').then(([code, signal]) => code ?? signal);
  const lines = readline.createInterface({ input: child.stdout });

  const [firstLine] = await Promise.race([
    once(lines, 'line'),
    exited.then(status => {
      throw new Error(`${name} exited with ${status} before it was ready`);
    }),
  ]);

  async function stopProgram() {
    const timer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
    child.stdin.end();
    await exited;
    clearTimeout(timer);
  }

  const info = JSON.parse(firstLine);
  return { child, info, lines, exited, stop: stopProgram };
}
