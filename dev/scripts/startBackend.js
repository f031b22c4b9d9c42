import fs from 'node:fs/promises';
import path from 'node:path';
import { addDays, getUnixTime } from 'date-fns';
import { BUILD_DIRECTORY } from '../../scripts/paths';
import { buildPrograms, startDaemon, startTestbed } from '../harness';
import { findFreePort } from './findFreePort';
import { runWithProgress } from './runWithProgress';

const PREFERRED_PROXY_PORT = 20800;
const GIGABYTE = 1024 ** 3;

function serveSubscription(testbed) {
  const links = Object.values(testbed.servers).map(({ link }) => link);
  const usage = [
    `upload=${GIGABYTE}`,
    `download=${11 * GIGABYTE}`,
    `total=${100 * GIGABYTE}`,
    `expire=${getUnixTime(addDays(Date.now(), 30))}`,
  ];
  return testbed.serveFile('subscription', {
    body: Buffer.from(links.join('\n')).toString('base64'),
    headers: {
      'profile-title': 'Testbed',
      'subscription-userinfo': usage.join('; '),
    },
  });
}

/**
 * Builds and starts the testbed and the dev daemon.
 * @param {import('./start').Supervisor} supervisor
 */
export async function startBackend({ signal, addService }) {
  await runWithProgress(onProgress => buildPrograms({ onProgress, signal }));

  const testbed = await startTestbed({ useStablePorts: true });
  addService('The testbed', testbed);
  const subscriptionUrl = await serveSubscription(testbed);
  const tailnet = await testbed.startTailnet();

  const proxyPort = await findFreePort(PREFERRED_PROXY_PORT);
  // The port in the name gives each of several concurrent runs its own state.
  const stateDirectory = path.join(BUILD_DIRECTORY, `daemon-${proxyPort}`);
  await fs.mkdir(stateDirectory, { recursive: true });
  const daemon = await startDaemon(testbed, { stateDirectory, proxyPort });
  addService('The dev daemon', daemon);

  return { testbed, daemon, subscriptionUrl, tailnet };
}
