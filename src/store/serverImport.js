import { getServerIdentity } from '../formats/protocols';
import { parseServerList } from '../formats/servers';
import { runInSlices } from '../utils/timeSlicing';
import { selectConfiguration } from './selectors';
import { addManualServers } from './servers';
import { addSubscriptions } from './subscriptions';

/**
 * @typedef {Object} ImportSelection
 * @prop {import('../types/configuration').ServerDraft[]} servers
 * @prop {{url: string, name: ?string}[]} subscriptions
 *
 * @typedef {Object} ImportProblems
 * @prop {import('../types/formats').LineProblem[]} skipped
 * @prop {{name: string, storedName: string}[]} duplicates - of stored servers and subscriptions
 *
 * @typedef {ImportSelection & ImportProblems} ImportPreview
 */

/** The parser also lists these lines in `subscriptions`, which the preview offers. */
const SUBSCRIPTION_REASONS = ['subscription-url', 'proxy-provider'];

/**
 * Parses `text` without blocking the UI. It stores and downloads nothing.
 * @returns a thunk that resolves to an {@link ImportPreview}
 */
export function previewImport(text, { onProgress } = {}) {
  return (dispatch, getState) =>
    runInSlices(buildImportPreview(text, selectConfiguration(getState())), {
      onProgress,
    });
}

/**
 * @param {ImportSelection} selection
 * @returns a thunk that resolves to false if a subscription's first refresh did not succeed
 */
export function saveImport({ servers, subscriptions }) {
  return async dispatch => {
    if (servers.length > 0) {
      await dispatch(addManualServers(servers));
    }
    return (
      subscriptions.length === 0 || dispatch(addSubscriptions(subscriptions))
    );
  };
}

/** @returns {Generator<number|undefined, ImportPreview>} */
export function* buildImportPreview(text, configuration) {
  const parsed = yield* parseServerList(text);
  const servers = yield* partitionDuplicates(
    parsed.servers,
    configuration.servers,
    getServerIdentity,
  );
  const subscriptions = yield* partitionDuplicates(
    parsed.subscriptions,
    configuration.subscriptions,
    subscription => subscription.url,
  );
  return {
    servers: servers.newEntries,
    subscriptions: subscriptions.newEntries,
    skipped: parsed.skipped.filter(
      ({ reason }) => !SUBSCRIPTION_REASONS.includes(reason),
    ),
    duplicates: [...subscriptions.duplicates, ...servers.duplicates],
  };
}

function* partitionDuplicates(entries, storedEntries, getKey) {
  if (entries.length === 0 || storedEntries.length === 0) {
    return { newEntries: entries, duplicates: [] };
  }
  const storedNamesByKey = new Map();
  for (const entry of storedEntries) {
    storedNamesByKey.set(getKey(entry), entry.name);
    yield;
  }
  const newEntries = [];
  const duplicates = [];
  for (const entry of entries) {
    const storedName = storedNamesByKey.get(getKey(entry));
    if (storedName === undefined) {
      newEntries.push(entry);
    } else {
      duplicates.push({ name: entry.name ?? storedName, storedName });
    }
    yield;
  }
  return { newEntries, duplicates };
}
