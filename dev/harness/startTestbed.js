import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { PROGRAM_DIRECTORY } from './buildPrograms';
import { createRpcClient } from './createRpcClient';
import { startProgram } from './startProgram';

/**
 * @typedef {{ip: string, country: string}} Exit - what the probe reports
 *
 * @typedef {Object} TestbedServer
 * @prop {string} name - also the name in its links
 * @prop {string} link
 * @prop {string} wrongPasswordLink
 * @prop {import('../../src/types/tunnel').TunnelServer} config - its id is its name
 * @prop {number} port
 * @prop {boolean} carriesUdp
 * @prop {Exit} exit
 */

/**
 * @typedef {Object} TestbedInfo
 * @prop {Object<string, TestbedServer>} servers - by name
 * @prop {Exit} directExit
 * @prop {string} probeUrl
 * @prop {string} testUrl
 * @prop {string} resolverUrl
 * @prop {string} deadHost - a site that refuses connections
 * @prop {string} silentHost - a site that never answers
 * @prop {string} slowHost - a site whose TLS handshake takes 3 s
 * @prop {string} caPath
 * @prop {string} dnsAddress
 * @prop {number} httpPort
 * @prop {number} httpsPort
 */

/**
 * @typedef {Object} TestbedRequest
 * @prop {string} host
 * @prop {string} method - 'UDP' for a datagram
 * @prop {string} path
 * @prop {?Object<string, string>} headers - by lower-case name
 * @prop {string} [payload] - a datagram's content
 * @prop {string} via - a server's name, or 'direct'
 */

/**
 * @typedef {Object} TestbedFile
 * @prop {string|Buffer} [body]
 * @prop {Object<string, string>} [headers]
 * @prop {number} [status]
 * @prop {number} [delayMs]
 * @prop {'timeout'|'cut-off'|'oversize'|'offline'} [fault]
 */

/**
 * Starts a testbed, once `buildPrograms` has built it. The options are the flags
 * of dev/cmd/testbed. The result is its TestbedInfo with the functions below,
 * which all return promises.
 *
 * With `usePhoneNamespace`, this process's network namespace, which must be
 * empty, becomes the phone's, and the testbed runs in a new one.
 */
export async function startTestbed({
  useStablePorts = false,
  disableFaults = false,
  usePhoneNamespace = false,
} = {}) {
  const flags = {
    'stable-ports': useStablePorts,
    'disable-faults': disableFaults,
    'phone-namespace': usePhoneNamespace ? `/proc/${process.pid}/ns/net` : '',
  };
  const launcher = usePhoneNamespace ? ['unshare', '--net'] : [];
  const program = await startProgram('testbed', flags, launcher);
  const callTestbed = createRpcClient(program, 'Testbed');

  /**
   * @param {string} [host] - without it, probes and latency tests are included
   * @returns {Promise<TestbedRequest[]>} oldest first
   */
  async function getRequests(host) {
    const requests = await callTestbed('GetRequests');
    return requests.filter(request => !host || request.host === host);
  }

  /**
   * Serves or replaces a subscription, rule config or list.
   * @param {string} name
   * @param {TestbedFile} file
   * @returns {Promise<string>} its URL, which depends only on `name`
   */
  function serveFile(name, { body = '', ...options }) {
    const file = { ...options, body: Buffer.from(body).toString('base64') };
    return callTestbed('ServeFile', { name, file });
  }

  return {
    ...program.info,
    exited: program.exited,
    getRequests,
    getCarriers: async host => (await getRequests(host)).map(({ via }) => via),
    /** `{name, type, via}` of each query to the network's resolver. */
    getDnsQueries: () => callTestbed('GetDNSQueries'),
    /** `{name, type, via}` of each query to `resolverUrl`. */
    getResolverQueries: () => callTestbed('GetResolverQueries'),
    serveFile,
    /** @param {'none'|'stopped'|'silent'|'closing'} fault */
    setServerFault: (name, fault) =>
      callTestbed('SetServerFault', { name, fault }),
    setProbeAddress: (via, ip) => callTestbed('SetProbeAddress', { via, ip }),
    setResolverAnswer: (host, ip) =>
      callTestbed('SetResolverAnswer', { host, ip }),
    startTailnet: () => callTestbed('StartTailnet'),
    /** Clears faults, records, files, probe addresses and resolver answers. */
    reset: () => callTestbed('Reset'),
    stop: program.stop,
  };
}

/**
 * Lists the servers synchronously, so that a test file can declare a test for each.
 * @returns {{name: string, carriesUdp: boolean}[]}
 */
export function listTestbedServers() {
  const output = execFileSync(path.join(PROGRAM_DIRECTORY, 'testbed'));
  const servers = Object.values(JSON.parse(output).servers);
  return servers.map(({ name, carriesUdp }) => ({ name, carriesUdp }));
}
