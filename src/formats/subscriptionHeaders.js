import { decodeBase64, decodePercent } from './encodings';
import { parseUsageHeader } from './usageHeader';

const BASE64_PREFIX = 'base64:';
const ENCODED_FILE_NAME = /\bfilename\* *= *"?utf-8'[\w-]*'([^;"]+)/i;
const FILE_NAME = /\bfilename *= *(?:"([^"]*)"|([^;]*))/i;
const FILE_EXTENSION = /\.(?:ya?ml|conf|txt|json)$/i;

/** Object stores put a prefix such as `x-amz-meta-` before a header's name. */
function findHeader(headers, name) {
  const entry = Object.entries(headers).findLast(([key]) =>
    `-${key.toLowerCase()}`.endsWith(`-${name}`),
  );
  return `${entry?.[1] ?? ''}`.trim();
}

function readTitle(headers) {
  const title = findHeader(headers, 'profile-title');
  return title.startsWith(BASE64_PREFIX)
    ? decodeBase64(title.slice(BASE64_PREFIX.length))
    : title;
}

function readFileName(headers) {
  const disposition = findHeader(headers, 'content-disposition');
  const match =
    ENCODED_FILE_NAME.exec(disposition) ?? FILE_NAME.exec(disposition);
  const fileName = match?.[1] ?? match?.[2] ?? '';
  return decodePercent(fileName.trim()).replace(FILE_EXTENSION, '');
}

/**
 * @param {Object<string, string>} headers - names in any case; the last one wins
 * @returns {{usage: ?ReturnType<typeof parseUsageHeader>, title: ?string, intervalHours: ?number}}
 *   each is null when the provider does not send it
 */
export function readSubscriptionHeaders(headers) {
  const usageText = findHeader(headers, 'subscription-userinfo');
  const hours = Number(findHeader(headers, 'profile-update-interval'));
  const title = readTitle(headers) || readFileName(headers);
  return {
    usage: usageText ? parseUsageHeader(usageText) : null,
    title: title.replace(/\s+/g, ' ').trim() || null,
    intervalHours:
      Number.isFinite(hours) && hours > 0 ? Math.ceil(hours) : null,
  };
}
