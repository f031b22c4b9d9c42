import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { AppError, toErrorData } from '../utils/AppError';
import { createTaskQueue } from '../utils/createTaskQueue';
import { MAX_INPUT_BYTES, MAX_INPUT_MEGABYTES } from '../utils/limits';
import { saveChange } from './configuration';
import { downloadText } from './downloadText';
import {
  loadListConditions,
  loadParsedText,
  selectRuleConfig,
  selectRuleLists,
} from './parsedRuleConfig';
import { syncTunnelConfig } from './tunnelConfig';

const DEFAULT_INTERVAL_HOURS = 24;
/** A missing list often becomes reachable once the tunnel is connected. */
const MISSING_LIST_RETRY_MS = 5 * millisecondsInMinute;
/** Each batch is downloaded in parallel and saved as one change. */
const BATCH_SIZE = 6;

const enqueueTask = createTaskQueue();

/** Also true after the clock was set back past `lastAttemptAt`. */
export function hasIntervalElapsed(lastAttemptAt, intervalMs) {
  return !lastAttemptAt || Math.abs(Date.now() - lastAttemptAt) >= intervalMs;
}

function isListDue(source, storedList) {
  const intervalMs = storedList?.text
    ? (source.intervalHours ?? DEFAULT_INTERVAL_HOURS) * millisecondsInHour
    : MISSING_LIST_RETRY_MS;
  return hasIntervalElapsed(storedList?.lastAttemptAt, intervalMs);
}

function selectStoredList(state, id) {
  return selectRuleLists(state).find(list => list.id === id);
}

/** @returns {Promise<{id: string, text?: string, error?: Error}>} */
async function downloadList(device, source) {
  try {
    const { text } = await downloadText(device, source.url);
    await loadListConditions(source, text);
    return { id: source.id, text };
  } catch (error) {
    return { id: source.id, error };
  }
}

/** @returns {import('../types/configuration').RuleList} with the last good text on failure */
function toListRecord({ id, text, error }, storedList) {
  const lastAttemptAt = Date.now();
  return error
    ? {
        id,
        text: null,
        lastFetchedAt: null,
        ...storedList,
        lastAttemptAt,
        lastError: toErrorData(error),
      }
    : {
        id,
        text,
        lastFetchedAt: lastAttemptAt,
        lastAttemptAt,
        lastError: null,
      };
}

/** All lists together must fit the size limit, since they share one heap. */
function createListRecords(state, downloads) {
  let totalLength = selectRuleLists(state).reduce(
    (sum, list) => sum + (list.text?.length ?? 0),
    0,
  );
  return downloads.map(download => {
    const storedList = selectStoredList(state, download.id);
    const growth = download.error
      ? 0
      : download.text.length - (storedList?.text?.length ?? 0);
    if (growth > 0 && totalLength + growth > MAX_INPUT_BYTES) {
      const error = new AppError('rules.errors.listsTooLarge', {
        megabytes: MAX_INPUT_MEGABYTES,
      });
      return toListRecord({ id: download.id, error }, storedList);
    }
    totalLength += growth;
    return toListRecord(download, storedList);
  });
}

/** Downloads the active config's lists that are due, or with `isForced` all of them. */
export function refreshRuleLists({ isForced = false } = {}) {
  return (dispatch, getState, { device }) =>
    enqueueTask(async () => {
      const config = selectRuleConfig(getState());
      if (!config?.active || !(isForced || (await device.network.isOnline()))) {
        return;
      }
      const { lists } = await dispatch(loadParsedText(config.text));
      const sources = lists.filter(
        source =>
          source.url &&
          (isForced ||
            isListDue(source, selectStoredList(getState(), source.id))),
      );
      for (let index = 0; index < sources.length; index += BATCH_SIZE) {
        // A rule change that arrives during a download could close its connection.
        await dispatch(syncTunnelConfig());
        const downloads = await Promise.all(
          sources
            .slice(index, index + BATCH_SIZE)
            .map(source => downloadList(device, source)),
        );
        if (selectRuleConfig(getState())?.text !== config.text) {
          return;
        }
        const upsert = createListRecords(getState(), downloads);
        await dispatch(saveChange({ ruleLists: { upsert } }));
      }
    });
}
