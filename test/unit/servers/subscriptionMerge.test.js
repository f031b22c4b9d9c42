import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { mergeSubscriptionServers } from '../../../src/store/subscriptionMerge';
import { runToCompletion } from '../../../src/utils/timeSlicing';
import {
  createLink,
  createLinkList,
  parseDrafts,
} from '../../support/serverFixtures';

function mergeText(storedServers, text) {
  return runToCompletion(
    mergeSubscriptionServers({
      subscriptionId: 'subscription',
      storedServers,
      drafts: parseDrafts(text),
      createId: randomUUID,
    }),
  );
}

const createStoredServers = text => mergeText([], text).changedServers;

test('an identical list changes nothing', () => {
  const text = createLinkList(['A', 'B']);
  expect(mergeText(createStoredServers(text), text)).toEqual({
    changedServers: [],
    missingServers: [],
  });
});

test('a renamed server keeps its id', () => {
  const [stored] = createStoredServers(createLink('A'));
  const merge = mergeText([stored], createLink('Paris', { host: stored.host }));
  expect(merge.changedServers).toEqual([{ ...stored, name: 'Paris' }]);
});

test('a server with a new address under the same name keeps its id', () => {
  const [stored] = createStoredServers(createLink('A'));
  const merge = mergeText(
    [stored],
    createLink('A', { host: 'new.example.com' }),
  );
  expect(merge.changedServers).toMatchObject([
    { id: stored.id, host: 'new.example.com' },
  ]);
});

test('a renamed server keeps its id when a new server takes its name', () => {
  const [stored] = createStoredServers(createLink('A'));
  const text = [
    createLink('A', { host: 'new.example.com' }),
    createLink('Old A', { host: stored.host }),
  ].join('\n');
  const { changedServers } = mergeText([stored], text);
  expect(changedServers.find(({ id }) => id === stored.id).name).toBe('Old A');
});

test('servers with one name keep their ids through a new password and order', () => {
  const createList = (hosts, password) =>
    hosts.map(host => createLink('Same', { host, password })).join('\n');
  const stored = createStoredServers(createList(['a.test', 'b.test'], 'old'));
  const merge = mergeText(stored, createList(['b.test', 'a.test'], 'new'));
  expect(merge.changedServers.map(({ id }) => id)).toEqual([
    stored[1].id,
    stored[0].id,
  ]);
});

test('inserted servers rewrite none of their neighbours', () => {
  const stored = createStoredServers(createLinkList(['A', 'B']));
  const merge = mergeText(stored, createLinkList(['X', 'A', 'Y', 'B', 'Z']));
  expect(merge.changedServers.map(({ name }) => name)).toEqual(['X', 'Y', 'Z']);
});

test("positions follow the provider's order through any series of lists", () => {
  const nameLists = fc.array(fc.shuffledSubarray([...'ABCDEFGHIJ']));
  const property = fc.property(nameLists, lists => {
    const serversById = new Map();
    for (const names of lists) {
      const merge = mergeText([...serversById.values()], createLinkList(names));
      merge.missingServers.forEach(({ id }) => serversById.delete(id));
      merge.changedServers.forEach(server =>
        serversById.set(server.id, server),
      );
      const servers = [...serversById.values()].sort(
        (left, right) => left.position - right.position,
      );
      expect(servers.map(({ name }) => name)).toEqual(names);
    }
  });
  fc.assert(property, { seed: 6 });
});
