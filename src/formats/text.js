import { transformChunks } from './textChunks';

function convertLineEndings(text) {
  return text.includes('\r') ? text.replace(/\r\n?/g, '\n') : text;
}

function blankFences(text) {
  return text.includes('```') ? text.replace(/^ *```\w* *$/gm, '') : text;
}

/**
 * Removes a byte-order mark, converts every line ending to LF, and blanks the
 * Markdown fences of text copied from a chat. Line numbers stay the same.
 */
export function normalizeText(rawText) {
  const body = rawText.startsWith('\ufeff') ? rawText.slice(1) : rawText;
  return blankFences(convertLineEndings(body));
}

/** `normalizeText` for a whole file, with its slowest part done in steps. */
export function* normalizeLongText(rawText) {
  return normalizeText(
    rawText.includes('\r')
      ? yield* transformChunks(rawText, convertLineEndings, /\r$/)
      : rawText,
  );
}

/**
 * Splits `text` at the first `separator`.
 * @returns {{head: string, tail: string}} `tail` is '' without a separator
 */
export function splitOnce(text, separator) {
  const index = text.indexOf(separator);
  return index < 0
    ? { head: text, tail: '' }
    : {
        head: text.slice(0, index),
        tail: text.slice(index + separator.length),
      };
}

const CHARACTERS_PER_STEP = 4096;

/**
 * Calls `visitLine` for each non-empty line of LF-separated `text`, and yields
 * its progress in between. It builds no array of lines.
 * @param {string} text
 * @param {(lineText: string, line: number, offset: number) => void} visitLine
 */
export function* visitLines(text, visitLine) {
  let stepStart = 0;
  for (let offset = 0, line = 1; offset < text.length; line++) {
    const newlineIndex = text.indexOf('\n', offset);
    const end = newlineIndex < 0 ? text.length : newlineIndex;
    if (end > offset) {
      visitLine(text.slice(offset, end), line, offset);
    }
    offset = end + 1;
    if (offset - stepStart >= CHARACTERS_PER_STEP) {
      stepStart = offset;
      yield end / text.length;
    }
  }
}

/** @returns {*} the parsed value, or undefined if `text` is not JSON */
export function parseJson(text, reviver) {
  try {
    return JSON.parse(text, reviver);
  } catch {
    return undefined;
  }
}

/** Whether a parsed JSON or YAML value is a mapping. */
export function isMapping(value) {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** @returns {string} a scalar or a list of scalars as text, and '' for the rest */
export function toText(value) {
  if (typeof value !== 'object') {
    return `${value ?? ''}`;
  }
  return Array.isArray(value)
    ? value.filter(item => typeof item !== 'object').join(',')
    : '';
}
