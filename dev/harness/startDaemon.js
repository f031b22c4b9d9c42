import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { RULE_DATA_DIRECTORY } from '../../scripts/paths';
import { createDaemonTunnel } from '../tunnel/createDaemonTunnel';
import { postToDaemon } from '../tunnel/postToDaemon';
import { createProxyClient } from './createProxyClient';
import { startProgram } from './startProgram';
import { waitUntil } from './waitUntil';

function getPort(address) {
  return address.split(':').at(-1);
}

/**
 * Starts the real core as a dev daemon on the network of `testbed`. As on a new
 * phone, it has no VPN permission until `tunnel.requestPermission()`.
 * @param {import('./startTestbed').TestbedInfo} testbed
 * @param {Object} [options]
 * @param {string} [options.stateDirectory] - by default a temporary one, which `stop` removes
 * @param {number} [options.proxyPort]
 * @param {boolean} [options.useTun] - captures this network namespace, and opens no proxy port
 */
export async function startDaemon(testbed, options = {}) {
  const stateDirectory =
    options.stateDirectory ??
    (await fs.mkdtemp(path.join(os.tmpdir(), 'wayfork-daemon-')));
  const flags = {
    'state-directory': stateDirectory,
    'rule-data-directory': RULE_DATA_DIRECTORY,
    certificate: testbed.caPath,
    'dns-server': testbed.dnsAddress,
    'http-port': testbed.httpPort,
    'https-port': testbed.httpsPort,
    'proxy-port': options.proxyPort ?? 0,
    tun: options.useTun ?? false,
  };
  let program = await startProgram('daemon', flags);
  const { url, token, proxyAddress } = program.info;
  const tunnel = createDaemonTunnel({ url, token });

  function callDevice(name, ...callArguments) {
    return postToDaemon({ url, token }, `/device/${name}`, callArguments);
  }

  /** Grants VPN permission, starts `config` and waits until it is connected. */
  async function connectTunnel(config) {
    await tunnel.requestPermission();
    await tunnel.start(config);
    await waitUntil(
      async () => (await tunnel.getState()).status.status === 'connected',
    );
  }

  async function killProcess() {
    program.child.kill('SIGKILL');
    await program.exited;
  }

  /** Kills the process, and starts another on the same ports and state. */
  async function restartProcess() {
    await killProcess();
    program = await startProgram('daemon', {
      ...flags,
      token,
      'control-port': getPort(url),
      'proxy-port': getPort(proxyAddress),
    });
  }

  async function stopDaemon() {
    await program.stop();
    if (!options.stateDirectory) {
      await fs.rm(stateDirectory, { recursive: true, force: true });
    }
  }

  return {
    url,
    token,
    proxyAddress,
    stateDirectory,
    get pid() {
      return program.child.pid;
    },
    get exited() {
      return program.exited;
    },
    tunnel,
    connectTunnel,
    setPermission: willGrant => callDevice('setPermission', willGrant),
    setNetwork: network => callDevice('setNetwork', network),
    killEngine: () => callDevice('killEngine'),
    revoke: () => callDevice('revoke'),
    killProcess,
    restartProcess,
    stop: stopDaemon,
    ...createProxyClient({ proxyAddress, caPath: testbed.caPath }),
  };
}
