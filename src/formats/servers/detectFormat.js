import { hasMatchingLine } from '../textChunks';

const SAMPLE_LENGTH = 4096;

const HTML = /^<(?:!|\?xml|[a-z][a-z\d]*[\s/>])|<(?:!doctype html|html[\s>])/i;
const JSON_START = /^(?:\{\s*["}]|\[\s*[{[\]])/;
/* eslint-disable no-control-regex */
const UTF16_AS_UTF8 = /^[^\0]{0,64}\0?(?:[\t\n -~]\0){3}/;
const BINARY = /[\0-\x08\x0e-\x19]/;
/* eslint-enable no-control-regex */

const PROXIES_KEY =
  /^[ \t]*["']?(?:proxies|proxy|proxy-providers)["']? *:(?:[ \t]*$|[ \t]+[[{&*#~])/im;
const PROXY_SECTION = /^[ \t]*\[ *proxy *\](?:[ \t]*$|[ \t]+(?:#|;|\/\/))/im;
const PROXY_LINE =
  /^[^\n=]{1,256}=\s*[a-z][\w-]*\s*,\s*[^\s,]+\s*,\s*\d+\s*(?:,|$)/im;
const OTHER_SECTION = /^\[(?:general|rule|proxy group)\]/im;
const LINK_AT_START = /^(?!https?:)[a-z][a-z\d-]*:\/\//i;

export function* hasProxySection(text) {
  return text.includes('[') && (yield* hasMatchingLine(text, PROXY_SECTION));
}

/**
 * @param {string} text - with LF line endings
 * @returns {Generator<undefined, {format: import('../../types/formats').ParsedServerList['format'], reason?: string}>}
 *   `reason` says why the text can hold no server. An 'unknown' text without
 *   one may be base64
 */
export function* detectFormat(text) {
  const sample = text.trimStart().slice(0, SAMPLE_LENGTH);
  if (sample === '') {
    return { format: 'empty', reason: 'empty' };
  }
  if (LINK_AT_START.test(sample)) {
    return { format: 'links' };
  }
  if (BINARY.test(sample)) {
    const reason = UTF16_AS_UTF8.test(sample) ? 'utf-16' : 'binary';
    return { format: 'unknown', reason };
  }
  if (JSON_START.test(sample)) {
    return { format: 'json' };
  }
  if (HTML.test(sample)) {
    return { format: 'html', reason: 'html' };
  }
  // `includes` is far quicker than a regex over a megabyte of base64.
  if (text.includes(':') && (yield* hasMatchingLine(text, PROXIES_KEY))) {
    return { format: 'yaml' };
  }
  if (
    (yield* hasProxySection(text)) ||
    PROXY_LINE.test(sample) ||
    OTHER_SECTION.test(sample)
  ) {
    return { format: 'conf' };
  }
  return { format: text.includes('://') ? 'links' : 'unknown' };
}
