import { createAction } from '@reduxjs/toolkit';
import { readLatencies, writeLatencies } from '../db/latencies';

const latenciesLoaded = createAction('latencies/loaded');
const latenciesMeasured = createAction('latencies/measured');

// A plain reducer: Immer would walk all 20,000 entries for each batch.
export default function reduceLatencies(latenciesById = {}, action) {
  if (latenciesLoaded.match(action)) {
    return action.payload;
  }
  if (latenciesMeasured.match(action)) {
    return { ...latenciesById, ...action.payload };
  }
  return latenciesById;
}

export function loadLatencies() {
  return async (dispatch, getState, { database }) => {
    dispatch(latenciesLoaded(await readLatencies(database)));
  };
}

/** @param {import('../types/tunnel').LatencyResult[]} results */
export function saveLatencyResults(results) {
  return async (dispatch, getState, { database }) => {
    if (results.length === 0) {
      return;
    }
    const latenciesById = Object.fromEntries(
      results.map(({ memberId, latencyMs, testedAt }) => [
        memberId,
        { latencyMs, lastTestedAt: testedAt, alive: latencyMs !== null },
      ]),
    );
    dispatch(latenciesMeasured(latenciesById));
    await writeLatencies(database, latenciesById);
  };
}
