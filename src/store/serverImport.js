import { getServerIdentity } from '../formats/protocols';
import { parseServerList } from '../formats/servers';
import { AppError } from '../utils/AppError';
import { MAX_INPUT_BYTES, MAX_INPUT_MEGABYTES } from '../utils/limits';
import { runInSlices, yieldToEventLoop } from '../utils/timeSlicing';
import { selectConfiguration } from './selectors';
import { addManualServers } from './servers';
import { addSubscriptions } from './subscriptions';

/**
 * @typedef {Object} ImportSelection
 * @prop {import('../types/configuration').ServerDraft[]} servers
 * @prop {{url: string, name: ?string}[]} subscriptions
 *
 * @typedef {{name: string, storedName: string}} Duplicate - of a stored server or subscription
 * @typedef {import('../types/formats').LineProblem | Duplicate} SkippedEntry
 * @typedef {ImportSelection & {skipped: SkippedEntry[]}} ImportPreview
 */

/** The parser also lists these lines in `subscriptions`, which the preview offers. */
const SUBSCRIPTION_REASONS = ['subscription-url', 'proxy-provider'];

/**
 * @param {'paste'|'file'} source
 * @returns a thunk that resolves to the text, or to null if the user picks no file
 */
export function readImportText(source) {
  return (dispatch, getState, { device }) =>
    source === 'paste' ? readClipboardText(device) : readFileText(device);
}

async function readClipboardText({ clipboard }) {
  const text = await clipboard.readText();
  if (text === '') {
    throw new AppError('import.emptyClipboard');
  }
  return text;
}

async function readFileText({ files }) {
  const file = await files.pickFile();
  if (!file) {
    return null;
  }
  if (file.size > MAX_INPUT_BYTES) {
    throw new AppError('errors.limit.inputSize', {
      megabytes: MAX_INPUT_MEGABYTES,
    });
  }
  const text = await file.readText();
  if (text === '') {
    throw new AppError('import.emptyFile');
  }
  return text;
}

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
      // The progress bar appears before the other screens render the servers.
      await yieldToEventLoop();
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
  const lineProblems = parsed.skipped.filter(
    ({ reason }) => !SUBSCRIPTION_REASONS.includes(reason),
  );
  return {
    servers: servers.newEntries,
    subscriptions: subscriptions.newEntries,
    skipped: [
      ...subscriptions.duplicates,
      ...servers.duplicates,
      ...lineProblems,
    ],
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
