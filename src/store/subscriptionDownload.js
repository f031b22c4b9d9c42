import { parseServerList } from '../formats/servers';
import { readSubscriptionHeaders } from '../formats/subscriptionHeaders';
import { AppError } from '../utils/AppError';
import { runInSlices } from '../utils/timeSlicing';
import { downloadText } from './downloadText';

/**
 * @typedef {Object} DownloadedSubscription
 * @prop {import('../types/configuration').ServerDraft[]} drafts - never empty
 * @prop {import('../types/formats').LineProblem[]} skipped
 * @prop {?Object} usage - as `parseUsageHeader` returns it
 * @prop {?string} title
 * @prop {?number} intervalHours
 */

/**
 * @param {import('../types/device').Device} device
 * @param {import('../types/configuration').Subscription} subscription
 * @returns {Promise<DownloadedSubscription>} rejects with an `AppError` if the
 *   download fails or holds no usable server
 */
export async function downloadSubscription(device, subscription) {
  const response = await downloadText(device, subscription.url, {
    headers: {
      ...(subscription.userAgent && { 'User-Agent': subscription.userAgent }),
      ...(subscription.deviceId && { 'x-hwid': subscription.deviceId }),
    },
  });
  const parsed = await runInSlices(parseServerList(response.text));
  if (parsed.servers.length === 0) {
    throw new AppError(`servers.errors.refresh.${getEmptyListCause(parsed)}`);
  }
  return {
    drafts: parsed.servers,
    skipped: parsed.skipped,
    ...readSubscriptionHeaders({ ...parsed.headers, ...response.headers }),
  };
}

/** @param {import('../types/formats').ParsedServerList} parsed */
function getEmptyListCause({ format, skipped }) {
  const reasons = new Set(skipped.map(problem => problem.reason));
  if (reasons.has('html')) {
    return 'html';
  }
  if (reasons.has('empty') || reasons.has('no-servers')) {
    return 'empty';
  }
  if (reasons.has('notice')) {
    return 'notices';
  }
  const isUnknownFormat = format === 'unknown' || reasons.has('engine-config');
  return isUnknownFormat ? 'format' : 'unusable';
}
