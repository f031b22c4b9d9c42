import { saveChange } from '../../../src/store/configuration';
import { selectRules, selectServers } from '../../../src/store/selectors';
import {
  applyRemoval,
  findRemovalImpact,
} from '../../../src/store/targetRemoval';
import { syncTunnelConfig } from '../../../src/store/tunnelConfig';
import { createTestStore } from '../../support/createTestStore';
import { addGroup, addServers, findGroup } from '../../support/serverFixtures';

let store;
let device;
let serverA;
let serverB;

beforeEach(async () => {
  ({ store, device } = await createTestStore());
  [serverA, serverB] = await addServers(store, ['A', 'B']);
});

function addRule(target) {
  const rule = {
    id: 'rule',
    order: 0,
    matchType: 'domain',
    value: 'example.org',
    action: 'proxy',
    targetId: target.id,
    source: 'user',
  };
  return store.dispatch(saveChange({ rules: { upsert: [rule] } }));
}

test('the impact lists the selection, groups and rules that use a server', async () => {
  await addGroup(store, 'Both', [serverA, serverB]);
  await addGroup(store, 'Other', [serverB]);
  await addRule(serverA);
  const impact = await store.dispatch(
    findRemovalImpact({ collection: 'servers', id: serverA.id }),
  );
  expect(impact).toEqual({
    serverCount: 1,
    isSelected: true,
    groupNames: ['Both'],
    ruleCount: 1,
  });
});

test('deleting the selected server leaves a final proxy rule without a target', async () => {
  await store.dispatch(applyRemoval({ collection: 'servers', id: serverA.id }));
  await store.dispatch(syncTunnelConfig());
  const config = device.tunnel.getConfig();
  expect(config.selectedTargetId).toBeNull();
  expect(config.rules.at(-1).action).toBe('proxy');
});

test('a rule keeps the id of its deleted target', async () => {
  await addRule(serverB);
  await store.dispatch(applyRemoval({ collection: 'servers', id: serverB.id }));
  const restarted = await createTestStore(device);
  expect(selectRules(restarted.store.getState())[0].targetId).toBe(serverB.id);
});

test('deleting a group removes it from its parents and keeps its servers', async () => {
  const inner = await addGroup(store, 'Inner', [serverA]);
  await addGroup(store, 'Outer', [inner, serverB]);
  await store.dispatch(applyRemoval({ collection: 'groups', id: inner.id }));
  expect(findGroup(store, 'Inner')).toBeUndefined();
  expect(findGroup(store, 'Outer').memberIds).toEqual([serverB.id]);
  expect(selectServers(store.getState())).toEqual([serverA, serverB]);
});
