import { waitUntil } from '../../dev/harness';
import { parseServerList } from '../../src/formats/servers';
import { compileTunnelConfig } from '../../src/routing';
import { runToCompletion } from '../../src/utils/timeSlicing';
import { createRoutingInput, createServer } from './routingInput';

/** Parses `text` into stored servers, each with its name as its id. */
export function importServers(text) {
  const { servers } = runToCompletion(parseServerList(text));
  return servers.map(draft => ({ ...createServer(draft.name), ...draft }));
}

/** Imports the named testbed servers from their share links. */
export function importTestbedServers(testbed, names) {
  return names.flatMap(name => importServers(testbed.servers[name].link));
}

/**
 * Compiles a tunnel config that uses the testbed's probe and test URLs. It
 * selects the first group, or else the first server.
 */
export function compileTestbedConfig(testbed, collections) {
  const { servers, groups = [], settings } = collections;
  return compileTunnelConfig(
    createRoutingInput({
      ...collections,
      settings: {
        selectedTargetId: (groups[0] ?? servers[0]).id,
        probeUrl: testbed.probeUrl,
        testUrl: testbed.testUrl,
        ...settings,
      },
    }),
  );
}

/** Waits for a journal record that satisfies `isMatch`, and returns it. */
export function waitForSession(tunnel, isMatch) {
  let cursor = '';
  return waitUntil(async () => {
    const page = await tunnel.readSessions(cursor);
    cursor = page.cursor;
    return page.sessions.find(isMatch);
  });
}
