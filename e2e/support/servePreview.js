import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import http from 'node:http';
import path from 'node:path';
import sirv from 'sirv';
import { EXPO_OFFLINE_ENVIRONMENT } from '../../scripts/expoEnvironment';
import { BUILD_DIRECTORY, DEV_DIRECTORY } from '../../scripts/paths';

const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'web');

/** Exports the dev entry's production bundle and serves it on loopback. */
export async function servePreview() {
  execFileSync(
    'npx',
    ['expo', 'export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY],
    {
      cwd: DEV_DIRECTORY,
      env: { ...process.env, ...EXPO_OFFLINE_ENVIRONMENT },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const server = http.createServer(sirv(OUTPUT_DIRECTORY));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stop: () => server.close(),
  };
}
