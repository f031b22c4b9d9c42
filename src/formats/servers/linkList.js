import { MAX_LINE_LENGTH } from '../confSections';
import { decodePercent, parseQuery } from '../encodings';
import { IMPORT_LINK_SCHEMES, isWebUrl, parseImportLink } from '../importLinks';
import { splitOnce, visitLines } from '../text';
import { findLinks } from './findLinks';
import { findProtocol } from './importEntry';
import { parseShareLink } from './shareLink';

/** Shadowrocket's lists begin with `STATUS=` and `REMARKS=` lines. */
const COMMENT = /^(?:#|\/\/|;|STATUS=|REMARKS=)/;
const BASE64_TEXT = /^[\w+/-]{16,}=*$/;

/**
 * An http(s) URL is a proxy unless it has a path or a query of its own, or is
 * nothing but a host name.
 */
function isWebAddress({ scheme, body }) {
  if (scheme !== 'http' && scheme !== 'https') {
    return false;
  }
  const { head: target, tail: name } = splitOnce(body, '#');
  const { head: authority, tail: query } = splitOnce(target, '?');
  if (BASE64_TEXT.test(authority)) {
    return false;
  }
  const atIndex = authority.lastIndexOf('@');
  const { head: address, tail: path } = splitOnce(
    authority.slice(atIndex + 1),
    '/',
  );
  if (path || /^[\w-]+(?:\.[\w-]+)+(?::\d+)?\/./.test(authority)) {
    return true;
  }
  if (atIndex >= 0) {
    return false;
  }
  if (query) {
    const { fieldsByOption, handledOptions } = findProtocol(
      'link',
      scheme,
    ).link;
    return ![...parseQuery(query).keys()].some(
      option => fieldsByOption.has(option) || handledOptions.includes(option),
    );
  }
  return !name && !/:\d+$/.test(address);
}

function readImportLink({ scheme, body }, line, collector) {
  const { url, name } = parseImportLink(scheme, body);
  if (isWebUrl(url)) {
    collector.addSubscription(line, { url, name });
    return;
  }
  // v2rayNG's `install-config` wraps a share link.
  const [link] = findLinks(url);
  collector.addResult(
    line,
    link
      ? parseShareLink(link.scheme, link.body)
      : { reason: 'malformed-link' },
  );
}

function readWebAddress({ scheme, body }, line, collector) {
  const { head: url, tail: name } = splitOnce(`${scheme}://${body}`, '#');
  if (isWebUrl(url)) {
    collector.addSubscription(line, { url, name: decodePercent(name) || null });
  } else {
    collector.addResult(line, { reason: 'malformed-link' });
  }
}

function readLine(lineText, line, collector) {
  const links = findLinks(lineText);
  if (links.length === 0) {
    collector.addResult(line, { reason: 'unrecognized' });
  }
  links.forEach(link => {
    if (link.body.length > MAX_LINE_LENGTH) {
      collector.addResult(line, { reason: 'too-long' });
    } else if (IMPORT_LINK_SCHEMES.includes(link.scheme)) {
      readImportLink(link, line, collector);
    } else if (isWebAddress(link)) {
      readWebAddress(link, line, collector);
    } else {
      collector.addResult(line, parseShareLink(link.scheme, link.body));
    }
  });
}

/** Reads share links, subscription URLs and add-subscription links. */
export function* readLinkList(text, collector) {
  yield* visitLines(text, (rawText, line) => {
    const lineText = rawText.trim();
    if (lineText && !COMMENT.test(lineText)) {
      readLine(lineText, line, collector);
    }
  });
}
