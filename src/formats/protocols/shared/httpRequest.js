// The path and headers of HTTP-based transports. Headers are stored as
// `Name: value|Name: value`, which is also how Surge writes them.
import { splitOnce } from '../../text';
import { isSingleLine } from './fieldValues';

const MALFORMED_ESCAPE = /%(?![\da-f]{2})/i;
const HEADER_SEPARATOR = /\|(?= {0,8}[\w-]+ {0,8}:)/;
const HEADER_NAME = /^[a-z\d][\w-]*$/i;

/** Both engines reject a path with a malformed percent escape. */
export function isValidPath(path) {
  return (
    isSingleLine(path) && !(path.includes('%') && MALFORMED_ESCAPE.test(path))
  );
}

/** @returns {[string, string][]} names and values */
export function parseHeaders(text) {
  if (!text) {
    return [];
  }
  return text.split(HEADER_SEPARATOR).map(header => {
    const { head, tail } = splitOnce(header, ':');
    return [head.trim(), tail.trim()];
  });
}

export function formatHeaders(entries) {
  return entries.map(([name, value]) => `${name}: ${value}`).join('|');
}

export function isValidHeader([name, value]) {
  return HEADER_NAME.test(name) && isSingleLine(value);
}

export function isHostHeader([name]) {
  return name.toLowerCase() === 'host';
}

export function toHeaderObject(text) {
  return Object.fromEntries(parseHeaders(text));
}

export const HEADERS_FIELD = {
  key: 'headers',
  kind: 'text',
  link: ['headers'],
  normalize: text => formatHeaders(parseHeaders(text)),
  isValid: text => parseHeaders(text).every(isValidHeader),
  invalidReason: 'headers',
};
