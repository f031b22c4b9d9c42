import { MAX_LINE_LENGTH } from '../confSections';
import { decodePercent, parseQuery } from '../encodings';
import { isWebUrl, parseImportLink } from '../importLinks';
import IMPORT_LINK_SCHEMES from '../importLinkSchemes.json';
import { splitOnce, visitLines } from '../text';
import { findLinks } from './findLinks';
import { findProtocol } from './importEntry';
import { decodeAuthority, parseShareLink } from './shareLink';

/** Shadowrocket's lists begin with `STATUS=` and `REMARKS=` lines. */
const COMMENT = /^(?:#|\/\/|;|STATUS=|REMARKS=)/;

const HOST_WITH_PATH = /^[\w-]+(?:\.[\w-]+)+(?::\d+)?\/./;
const PORT_AT_END = /:\d+$/;

function hasProxyOption(query) {
  const { fieldsByOption, handledOptions } = findProtocol('link', 'http').link;
  return [...parseQuery(query).keys()].some(
    option => fieldsByOption.has(option) || handledOptions.includes(option),
  );
}

/** An HTTP proxy's link has no path, and a login, port, name or proxy option. */
function isWebAddress({ scheme, body }) {
  if (scheme !== 'http' && scheme !== 'https') {
    return false;
  }
  const { head: target, tail: name } = splitOnce(body, '#');
  const { head: authority, tail: query } = splitOnce(target, '?');
  if (decodeAuthority(authority)) {
    return false;
  }
  const atIndex = authority.lastIndexOf('@');
  const { head: address, tail: path } = splitOnce(
    authority.slice(atIndex + 1),
    '/',
  );
  // Provider panels keep their page's path in the fragment: `/#/login`.
  if (path || HOST_WITH_PATH.test(authority) || name.startsWith('/')) {
    return true;
  }
  if (atIndex >= 0) {
    return false;
  }
  if (query) {
    return !hasProxyOption(query);
  }
  return !PORT_AT_END.test(address) && (!name || authority.endsWith('/'));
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
