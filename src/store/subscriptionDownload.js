import { parseServerList } from '../formats/servers';
import { isNoticeName } from '../formats/servers/notices';
import { readSubscriptionHeaders } from '../formats/subscriptionHeaders';
import { AppError } from '../utils/AppError';
import { runInSlices } from '../utils/timeSlicing';
import { downloadText } from './downloadText';

/**
 * @typedef {Object} DownloadedSubscription
 * @prop {import('../types/configuration').ServerDraft[]} drafts
 * @prop {import('../types/formats').LineProblem[]} skipped
 * @prop {import('../types/formats').ParsedServerList['format']} format
 * @prop {?Object} usage - as `parseUsageHeader` returns it
 * @prop {?string} title
 * @prop {?number} intervalHours
 */

/**
 * @param {import('../types/device').Device} device
 * @param {import('../types/configuration').Subscription} subscription
 * @returns {Promise<DownloadedSubscription>}
 */
export async function downloadSubscription(device, subscription) {
  const response = await downloadText(device, subscription.url, {
    headers: {
      ...(subscription.userAgent && { 'User-Agent': subscription.userAgent }),
      ...(subscription.deviceId && { 'x-hwid': subscription.deviceId }),
    },
  });
  const parsed = await runInSlices(parseServerList(response.text));
  return {
    drafts: parsed.servers,
    skipped: parsed.skipped,
    format: parsed.format,
    ...readSubscriptionHeaders({ ...parsed.headers, ...response.headers }),
  };
}

/**
 * Throws an `AppError` unless `download` has servers to replace `storedServers`.
 * @param {DownloadedSubscription} download
 */
export function assertUsableDownload(download, storedServers) {
  if (download.drafts.length === 0) {
    throw new AppError(`servers.errors.refresh.${getEmptyListCause(download)}`);
  }
  // The parser keeps notices that have a plausible address. Their names alone
  // prove nothing, since a provider can put the quota in a real server's name.
  const hasNoticeName = server => isNoticeName(server.name);
  if (
    download.drafts.every(hasNoticeName) &&
    !storedServers.every(hasNoticeName)
  ) {
    throw new AppError('servers.errors.refresh.notices');
  }
}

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
