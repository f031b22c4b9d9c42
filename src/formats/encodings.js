import { atob, btou } from 'js-base64';
import { splitOnce } from './text';
import { transformChunks } from './textChunks';

const NONSTANDARD_CHARACTERS = [...'-_% \t\n\f\r'];
const UNFINISHED_ESCAPE = /%.?$/;
const UNFINISHED_UTF8 = /[\xc0-\xff][\x80-\xbf]*$/;

function normalizeAlphabet(text) {
  return text
    .replace(/%(?:2b|2f|3d)/gi, decodeURIComponent)
    .replace(/\s+/g, '')
    .replaceAll('-', '+')
    .replaceAll('_', '/');
}

function normalizePadding(text) {
  const { head: digits, tail: padding } = splitOnce(text, '=');
  // Digits after padding are a second value, which must not be joined on.
  return /[^=]/.test(padding)
    ? text
    : digits.padEnd(Math.ceil(digits.length / 4) * 4, '=');
}

/**
 * Converts base64 in either alphabet, line-wrapped, or with missing, surplus or
 * percent-encoded padding, to the standard padded form.
 */
export function normalizeBase64(text) {
  return normalizePadding(normalizeAlphabet(text));
}

function decodeStandardBase64(text) {
  try {
    // Expo's TextDecoder loops over each byte in JavaScript; `btou` visits only
    // the non-ASCII runs.
    return btou(atob(text));
  } catch {
    return null;
  }
}

/** @returns {?string} the UTF-8 text, or null if `text` is not base64 */
export function decodeBase64(text) {
  const isUrlSafe = text.includes('-') || text.includes('_');
  return (
    (isUrlSafe ? null : decodeStandardBase64(text)) ??
    decodeStandardBase64(normalizeBase64(text))
  );
}

function* decodeStandardChunks(text) {
  try {
    const bytes = yield* transformChunks(text, atob);
    return yield* transformChunks(bytes, btou, UNFINISHED_UTF8);
  } catch {
    return null;
  }
}

/** `decodeBase64` for a whole file, in steps. */
export function* decodeLongBase64(rawText) {
  const text = rawText.trim();
  const isStandard = !NONSTANDARD_CHARACTERS.some(character =>
    text.includes(character),
  );
  const decodedText = isStandard ? yield* decodeStandardChunks(text) : null;
  if (decodedText !== null) {
    return decodedText;
  }
  const digits = yield* transformChunks(
    text,
    normalizeAlphabet,
    UNFINISHED_ESCAPE,
  );
  return yield* decodeStandardChunks(normalizePadding(digits));
}

function decodeEscapeRun(escapes) {
  const text = btou(unescape(escapes));
  return text.includes('\ufffd') ? escapes : text;
}

/** Percent-decodes once. A stray `%` and a `+` stay as they are. */
export function decodePercent(text) {
  if (!text.includes('%')) {
    return text;
  }
  try {
    return decodeURIComponent(text);
  } catch {
    return text.replace(/(?:%[\da-f]{2})+/gi, decodeEscapeRun);
  }
}

const LONE_SURROGATES = /[\ud800-\udfff]/gu;

export function encodePercent(text) {
  return encodeURIComponent(text.replace(LONE_SURROGATES, '\ufffd'));
}

/** @returns {Map<string, string>} the non-empty values, by lower-case key */
export function parseQuery(query) {
  const values = new Map();
  query.split('&').forEach(pair => {
    const equalsIndex = pair.indexOf('=');
    if (equalsIndex > 0 && equalsIndex < pair.length - 1) {
      const keyStart = pair.startsWith('amp;') ? 'amp;'.length : 0;
      values.set(
        pair.slice(keyStart, equalsIndex).toLowerCase(),
        decodePercent(pair.slice(equalsIndex + 1)),
      );
    }
  });
  return values;
}
