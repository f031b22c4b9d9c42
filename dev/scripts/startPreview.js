import { spawn } from 'node:child_process';
import { once } from 'node:events';
import axios from 'axios';
import { EXPO_OFFLINE_ENVIRONMENT } from '../../scripts/expoEnvironment';
import { DEV_DIRECTORY } from '../../scripts/paths';
import { waitUntil } from '../harness';
import { findFreePort } from './findFreePort';
import { runWithProgress } from './runWithProgress';

// The browser stores the app's database by origin, so the port should not vary.
const PREFERRED_APP_PORT = 8081;
const START_TIMEOUT_MS = 180_000;

/** The value of EXPO_PUBLIC_WAYFORK_DEV, which dev/index.js reads. */
function formatDevOptions(backend) {
  if (!backend) {
    return JSON.stringify({ daemon: null });
  }
  const { url, token } = backend.daemon;
  const { probeUrl, testUrl } = backend.testbed;
  return JSON.stringify({ daemon: { url, token }, probeUrl, testUrl });
}

function spawnExpo(port, backend) {
  const expoArguments = ['start', '--web', '--localhost', `--port=${port}`];
  const child = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...expoArguments],
    {
      cwd: DEV_DIRECTORY,
      stdio: ['ignore', 'inherit', 'inherit'],
      env: {
        ...process.env,
        ...EXPO_OFFLINE_ENVIRONMENT,
        BROWSER: 'none',
        EXPO_PUBLIC_WAYFORK_DEV: formatDevOptions(backend),
      },
    },
  );
  const exited = once(child, 'exit').then(([code, signal]) => code ?? signal);
  return {
    exited,
    async stop() {
      child.kill();
      await exited;
    },
  };
}

/** Requests the page's script, so that the first visit does not wait for Metro. */
async function bundleApp(appUrl, signal) {
  const http = axios.create({ baseURL: appUrl, proxy: false, signal });
  const page = await waitUntil(
    () => http.get('/').catch(() => signal.throwIfAborted()),
    { timeoutMs: START_TIMEOUT_MS },
  );
  const [, scriptPath] = page.data.match(/<script src="(.+?)"/);
  // Metro prints a bundling error itself, and recovers when the source is fixed.
  await http.get(scriptPath, { responseType: 'text', validateStatus: null });
}

/**
 * Starts Expo's development server for the browser preview.
 * @param {import('./start').Supervisor} supervisor
 * @param {?Object} backend - the result of `startBackend`; null for the fake tunnel
 * @returns {Promise<string>} the app's URL
 */
export async function startPreview({ signal, addService }, backend) {
  const port = await findFreePort(PREFERRED_APP_PORT);
  const appUrl = `http://localhost:${port}`;
  addService('Expo', spawnExpo(port, backend));
  await runWithProgress(onProgress => {
    onProgress({ title: 'Bundling the app', detail: '' });
    return bundleApp(appUrl, signal);
  });
  return appUrl;
}
