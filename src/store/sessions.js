import { createAction } from '@reduxjs/toolkit';
import { millisecondsInDay } from 'date-fns/constants';
import {
  deleteSessions,
  deleteSessionsBefore,
  readSessionLog,
  writeSessionLog,
} from '../db/sessions';
import { createTaskQueue } from '../utils/createTaskQueue';
import { MAX_SESSION_AGE_DAYS, MAX_SESSION_COUNT } from '../utils/limits';

const INITIAL_STATE = {
  /** @type {import('../types/tunnel').Session[]} newest first */
  items: [],
  /** @type {?string} how much of the journal SQLite holds; null before the load */
  cursor: null,
};

const sessionsReceived = createAction('sessions/received');
const cursorStored = createAction('sessions/cursorStored');
const sessionsCleared = createAction('sessions/cleared');

/** Keeps a drain that is under way from restoring cleared sessions. */
const enqueueTask = createTaskQueue();

export const selectSessions = state => state.sessions.items;

/** `records` are oldest first, and each replaces the session with its id. */
function mergeSessions(sessions, records, minStartedAt) {
  const recordsById = new Map(records.map(record => [record.id, record]));
  const updatedSessions = sessions.map(session => {
    const record = recordsById.get(session.id);
    recordsById.delete(session.id);
    return record ?? session;
  });
  return [...recordsById.values()]
    .reverse()
    .concat(updatedSessions)
    .filter(session => session.startedAt >= minStartedAt)
    .sort((first, second) => second.startedAt - first.startedAt)
    .slice(0, MAX_SESSION_COUNT);
}

// A plain reducer: Immer would walk 5,000 sessions on every poll.
export default function reduceSessions(state = INITIAL_STATE, action) {
  if (sessionsReceived.match(action)) {
    const { sessions, minStartedAt } = action.payload;
    const items = mergeSessions(state.items, sessions, minStartedAt);
    return { ...state, items };
  }
  if (cursorStored.match(action)) {
    return { ...state, cursor: action.payload };
  }
  return sessionsCleared.match(action) ? { ...state, items: [] } : state;
}

/** Stops after one log's worth, so that heavy traffic cannot hold up the queue. */
async function readJournal(tunnel, startCursor) {
  let page = { cursor: startCursor, hasMore: true };
  let sessions = [];
  while (page.hasMore && sessions.length < MAX_SESSION_COUNT) {
    page = await tunnel.readSessions(page.cursor);
    sessions = sessions.concat(page.sessions);
  }
  return { ...page, sessions };
}

function getMinStartedAt() {
  return Date.now() - MAX_SESSION_AGE_DAYS * millisecondsInDay;
}

/** Applies the age limit to SQLite, also for a user who never opens Data. */
export function pruneSessions() {
  return (dispatch, getState, { database }) =>
    deleteSessionsBefore(database, getMinStartedAt());
}

function loadSessions(minStartedAt) {
  return async (dispatch, getState, { database }) => {
    const { sessions, cursor } = await readSessionLog(database);
    dispatch(sessionsReceived({ sessions, minStartedAt }));
    dispatch(cursorStored(cursor));
    await dispatch(pruneSessions());
  };
}

/** @returns a thunk that resolves to whether the journal holds more */
function drainBatch() {
  return async (dispatch, getState, { database, device }) => {
    const minStartedAt = getMinStartedAt();
    if (getState().sessions.cursor === null) {
      await dispatch(loadSessions(minStartedAt));
    }
    const { items, cursor } = getState().sessions;
    const { hasMore, ...batch } = await readJournal(device.tunnel, cursor);
    const hasExpiredSession = items.at(-1)?.startedAt < minStartedAt;
    if (batch.sessions.length > 0 || hasMore || hasExpiredSession) {
      // If the write fails, the next drain reads the same batch again.
      dispatch(sessionsReceived({ sessions: batch.sessions, minStartedAt }));
      await writeSessionLog(database, { ...batch, minStartedAt });
      dispatch(cursorStored(batch.cursor));
    }
    return hasMore;
  };
}

/** Copies what the core has journalled since the last call into the log. */
export function drainSessions() {
  return async dispatch => {
    let hasMore = true;
    while (hasMore) {
      hasMore = await enqueueTask(() => dispatch(drainBatch()));
    }
  };
}

export function clearSessions() {
  return (dispatch, getState, { database, device }) =>
    enqueueTask(async () => {
      await device.tunnel.clearSessions();
      await deleteSessions(database);
      dispatch(sessionsCleared());
    });
}
