import { createFakeTunnel } from '../../../dev/tunnel/createFakeTunnel';
import { saveLatencyResults } from '../../../src/store/latencies';
import {
  cancelLatencyTest,
  selectIsLatencyPending,
  selectIsTesting,
  selectTestProgress,
  testAllServers,
  testTargets,
} from '../../../src/store/latencyTests';
import { updateSettings } from '../../../src/store/settings';
import { createTestStore } from '../../support/createTestStore';
import { addGroup, addServers } from '../../support/serverFixtures';

async function createStoreWithServers({ testLatencies, isOnline = true }) {
  const { store } = await createTestStore({
    tunnel: { ...createFakeTunnel(), testLatencies },
    network: { isOnline: async () => isOnline },
  });
  const servers = await addServers(store, ['A', 'B']);
  return { store, serverIds: servers.map(server => server.id) };
}

test('a server is pending until its own result arrives', async () => {
  const { store, serverIds } = await createStoreWithServers({
    testLatencies: () => new Promise(() => {}),
  });
  store.dispatch(testTargets(serverIds));
  await store.dispatch(
    saveLatencyResults([
      { memberId: serverIds[0], latencyMs: 20, testedAt: Date.now() },
    ]),
  );
  const state = store.getState();
  expect(serverIds.map(id => selectIsLatencyPending(state, id))).toEqual([
    false,
    true,
  ]);
  expect(selectTestProgress(state)).toBe(0.5);
});

test('a test that is cancelled at once never reaches the tunnel', async () => {
  const testLatencies = jest.fn();
  const { store, serverIds } = await createStoreWithServers({ testLatencies });
  const test = store.dispatch(testTargets(serverIds));
  await store.dispatch(cancelLatencyTest());
  await test;
  expect(testLatencies).not.toHaveBeenCalled();
});

test('testing a group tests each server within it once', async () => {
  const testLatencies = jest.fn();
  const { store, serverIds } = await createStoreWithServers({ testLatencies });
  const members = serverIds.map(id => ({ id }));
  const inner = await addGroup(store, 'Inner', members);
  const outer = await addGroup(store, 'Outer', [members[0], inner]);
  await store.dispatch(testTargets([outer.id]));
  expect(testLatencies).toHaveBeenCalledWith(
    serverIds,
    expect.any(String),
    5000,
  );
});

test('a test is refused while offline', async () => {
  const { store, serverIds } = await createStoreWithServers({
    isOnline: false,
  });
  await expect(store.dispatch(testTargets(serverIds))).rejects.toMatchObject({
    code: 'servers.errors.testOffline',
  });
  expect(selectIsTesting(store.getState())).toBe(false);
});

test.each([
  [false, [0, 1]],
  [true, [1, 0]],
])(
  'with sortServersByLatency %s, Test all uses the order %j',
  async (sortServersByLatency, expectedIndexes) => {
    const testLatencies = jest.fn();
    const { store, serverIds } = await createStoreWithServers({
      testLatencies,
    });
    await store.dispatch(updateSettings({ sortServersByLatency }));
    await store.dispatch(
      saveLatencyResults([
        { memberId: serverIds[1], latencyMs: 20, testedAt: 1 },
      ]),
    );

    await store.dispatch(testAllServers());

    const [testedIds] = testLatencies.mock.lastCall;
    expect(testedIds).toEqual(expectedIndexes.map(index => serverIds[index]));
  },
);
