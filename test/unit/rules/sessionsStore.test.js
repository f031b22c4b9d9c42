import { millisecondsInDay } from 'date-fns/constants';
import {
  clearSessions,
  drainSessions,
  pruneSessions,
  selectSessions,
} from '../../../src/store/sessions';
import { MAX_SESSION_COUNT } from '../../../src/utils/limits';
import { createTestStore } from '../../support/createTestStore';
import { createSession, START_TIME } from '../../support/sessionFixtures';

let store;
let device;
let connection;

function journalAndDrain(sessions) {
  device.tunnel.addSessions(sessions);
  return store.dispatch(drainSessions());
}

function getSessionIds() {
  return selectSessions(store.getState()).map(session => session.id);
}

async function readStoredIds() {
  const rows = await connection.getAllAsync(
    'SELECT id FROM sessions ORDER BY started_at DESC',
  );
  return rows.map(row => row.id);
}

beforeEach(async () => {
  ({ store, device, connection } = await createTestStore());
});

afterEach(() => jest.restoreAllMocks());

test('lists sessions newest first', async () => {
  await journalAndDrain([createSession(2), createSession(1), createSession(3)]);
  expect(getSessionIds()).toEqual(['session-3', 'session-2', 'session-1']);
});

test('a later record replaces the session with its id', async () => {
  await journalAndDrain([createSession(1, { open: true })]);
  await journalAndDrain([createSession(1, { downBytes: 900 })]);
  expect(selectSessions(store.getState())).toEqual([
    createSession(1, { downBytes: 900 }),
  ]);
});

test('a restart reads sessions back from SQLite unchanged', async () => {
  const sessions = [
    createSession(2, { failure: { code: 'timeout', detail: 'dial' } }),
    createSession(1),
  ];
  await journalAndDrain(sessions);
  await device.tunnel.clearSessions();
  ({ store } = await createTestStore(device));
  await store.dispatch(drainSessions());
  expect(selectSessions(store.getState())).toEqual(sessions);
});

test('reads every page of the journal', async () => {
  device.tunnel.readSessions = async cursor => {
    const index = Number(cursor) + 1;
    return {
      sessions: [createSession(index)],
      cursor: `${index}`,
      hasMore: index < 3,
    };
  };
  await store.dispatch(drainSessions());
  expect(getSessionIds()).toEqual(['session-3', 'session-2', 'session-1']);
});

test('an idle poll leaves the state untouched', async () => {
  await journalAndDrain([createSession(1)]);
  const { sessions } = store.getState();
  await store.dispatch(drainSessions());
  expect(store.getState().sessions).toBe(sessions);
});

test('keeps the newest 5,000 sessions', async () => {
  const sessions = Array.from({ length: MAX_SESSION_COUNT + 10 }, (_, index) =>
    createSession(index),
  );
  await journalAndDrain(sessions);
  const expectedIds = sessions
    .slice(10)
    .reverse()
    .map(session => session.id);
  expect(getSessionIds()).toEqual(expectedIds);
  expect(await readStoredIds()).toEqual(expectedIds);
});

test('deletes a session after 7 days, even without new traffic', async () => {
  await journalAndDrain([
    createSession(1, { startedAt: START_TIME - 6 * millisecondsInDay }),
    createSession(2),
  ]);
  jest.spyOn(Date, 'now').mockReturnValue(START_TIME + 2 * millisecondsInDay);
  await store.dispatch(drainSessions());
  expect(getSessionIds()).toEqual(['session-2']);
  expect(await readStoredIds()).toEqual(['session-2']);
});

test('pruning deletes expired sessions without loading the log', async () => {
  await journalAndDrain([createSession(1)]);
  ({ store } = await createTestStore(device));
  jest.spyOn(Date, 'now').mockReturnValue(START_TIME + 8 * millisecondsInDay);
  await store.dispatch(pruneSessions());
  expect(await readStoredIds()).toEqual([]);
});

test('Clear empties SQLite and the journal', async () => {
  await journalAndDrain([createSession(1)]);
  await store.dispatch(clearSessions());
  expect(await readStoredIds()).toEqual([]);
  expect((await device.tunnel.readSessions('')).sessions).toEqual([]);
});

test('Clear wins over a drain that is under way', async () => {
  await Promise.all([
    journalAndDrain([createSession(1)]),
    store.dispatch(clearSessions()),
  ]);
  expect(getSessionIds()).toEqual([]);
});

test('a failed write loses no sessions', async () => {
  await store.dispatch(drainSessions());
  await connection.execAsync('PRAGMA query_only = ON');
  await expect(journalAndDrain([createSession(1)])).rejects.toThrow();
  await connection.execAsync('PRAGMA query_only = OFF');
  await store.dispatch(drainSessions());
  expect(await readStoredIds()).toEqual(['session-1']);
});
