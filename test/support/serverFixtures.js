import { parseServerList } from '../../src/formats/servers';
import { saveGroup } from '../../src/store/groups';
import { selectGroups, selectServers } from '../../src/store/selectors';
import { addManualServers } from '../../src/store/servers';
import { runToCompletion } from '../../src/utils/timeSlicing';

/** A Trojan link whose host follows its name, unless `host` is given. */
export function createLink(name, { host, password = 'secret' } = {}) {
  const address = host ?? `${name.toLowerCase()}.example.com`;
  return `trojan://${password}@${address}:443#${encodeURIComponent(name)}`;
}

export function createLinkList(names) {
  return names.map(name => createLink(name)).join('\n');
}

export function parseDrafts(text) {
  return runToCompletion(parseServerList(text)).servers;
}

export function findServer(store, name) {
  return selectServers(store.getState()).find(server => server.name === name);
}

export function findGroup(store, name) {
  return selectGroups(store.getState()).find(group => group.name === name);
}

export async function addServers(store, names) {
  await store.dispatch(addManualServers(parseDrafts(createLinkList(names))));
  return names.map(name => findServer(store, name));
}

export function createGroupValues(name, members, type = 'fallback') {
  return {
    name,
    type,
    memberIds: members.map(member => member.id),
    testUrl: 'https://test.example.com/',
    intervalSec: 60,
    toleranceMs: 50,
  };
}

export async function addGroup(store, name, members, type) {
  await store.dispatch(saveGroup(null, createGroupValues(name, members, type)));
  return findGroup(store, name);
}
