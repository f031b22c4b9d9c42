import { decodeLongBase64 } from '../encodings';
import { assertInputSize } from '../inputLimit';
import { normalizeLongText } from '../text';
import { readClashList } from './clashList';
import { createCollector } from './collector';
import { readCommentHeaders } from './commentHeaders';
import { readConfList } from './confList';
import { detectFormat } from './detectFormat';
import { readJsonList } from './jsonList';
import { readLinkList } from './linkList';

export { formatShareLink } from './shareLink';

const READERS = {
  links: readLinkList,
  yaml: readClashList,
  conf: readConfList,
  json: readJsonList,
  // Reports each line as unrecognized.
  unknown: readLinkList,
};

const MAX_BASE64_DEPTH = 2;

/** Detects the format of `rawText`, looking through layers of base64. */
function* decodeInput(rawText, depth = 0) {
  const text = yield* normalizeLongText(rawText);
  const { headers, body } = readCommentHeaders(text);
  const input = { text, headers, ...(yield* detectFormat(body)) };
  const mayBeBase64 =
    input.format === 'unknown' && !input.reason && depth < MAX_BASE64_DEPTH;
  const decodedText = mayBeBase64 ? yield* decodeLongBase64(body) : null;
  if (!decodedText) {
    return input;
  }
  // Ordinary words are valid base64 too, so only a known format counts.
  const decoded = yield* decodeInput(decodedText, depth + 1);
  return decoded.format === 'unknown' || decoded.format === 'empty'
    ? input
    : { ...decoded, headers: { ...headers, ...decoded.headers } };
}

/**
 * Reads servers from text in any supported format. Text that gives no server
 * always gives a `skipped` entry with the cause.
 * @param {string} rawText
 * @returns {Generator<number|undefined, import('../../types/formats').ParsedServerList>}
 * @throws {import('../../utils/AppError').AppError} only past a limit
 */
export function* parseServerList(rawText) {
  assertInputSize(rawText);
  const { text, headers, format, reason } = yield* decodeInput(rawText);
  const collector = createCollector();
  if (!reason) {
    yield* READERS[format](text, collector);
  }
  const { servers, skipped, subscriptions } = collector.getResults();
  if (servers.length === 0 && skipped.length === 0) {
    skipped.push({ line: 1, reason: reason ?? 'no-servers' });
  }
  return { servers, skipped, subscriptions, headers, format };
}
