// Real links break standard URL parsers, so they are cut by hand: at the first
// `#`, the first `?`, then the last `@`. Only then is each part decoded, once.
import {
  decodeBase64,
  decodePercent,
  encodePercent,
  parseQuery,
} from '../encodings';
import { PROTOCOLS } from '../protocols';
import { formatAddress } from '../protocols/shared/hosts';
import { splitOnce } from '../text';
import { describeUnknownType, findProtocol, importEntry } from './importEntry';
import { formatVmessJsonLink, parseVmessJson } from './vmessJson';

const ENCODED_AUTHORITY = /^\s*\{|@|:\d/;
const FORM_ENCODED_TEXT = /^[\w.%-]+(?:\+[\w.%-]+)+$/;

/** Xboard form-encodes VLESS names, so there a plus between words is a space. */
function decodeName(fragment, scheme) {
  const isFormEncoded =
    scheme === 'vless' &&
    fragment.includes('+') &&
    !fragment.includes('%20') &&
    FORM_ENCODED_TEXT.test(fragment);
  return decodePercent(
    isFormEncoded ? fragment.replaceAll('+', ' ') : fragment,
  );
}

/** @returns {?string} the text of a link whose whole authority is base64 */
export function decodeAuthority(authority) {
  if (
    authority.includes('@') ||
    authority.includes(':') ||
    authority.includes('.')
  ) {
    return null;
  }
  // No JSON or port number ends in a byte that base64 writes as a slash.
  const base64 = authority.endsWith('/') ? authority.slice(0, -1) : authority;
  const decoded = decodeBase64(base64);
  return decoded && ENCODED_AUTHORITY.test(decoded) ? decoded.trim() : null;
}

function splitAtColon(userinfo) {
  const { head, tail } = splitOnce(userinfo, ':');
  return head === userinfo ? [userinfo] : [head, tail];
}

function splitAddress(address) {
  const colonIndex = address.lastIndexOf(':');
  return colonIndex < 0 || address.endsWith(']')
    ? { host: address, port: '' }
    : {
        host: address.slice(0, colonIndex),
        port: address.slice(colonIndex + 1),
      };
}

/**
 * @param {string} scheme - lower-case
 * @param {string} body - what follows `://`
 * @returns {import('./importEntry').EntryResult}
 */
export function parseShareLink(scheme, body) {
  const dialect = findProtocol('link', scheme)?.link;
  if (!dialect) {
    return describeUnknownType(scheme);
  }
  const { head: target, tail: fragment } = splitOnce(body, '#');
  const { head: rawAuthority, tail: query } = splitOnce(target, '?');
  const options = parseQuery(query);
  const name =
    decodeName(fragment, scheme) ||
    (options.get('remarks') ?? options.get('remark'));

  const decodedAuthority = decodeAuthority(rawAuthority);
  if (scheme === 'vmess' && decodedAuthority?.startsWith('{')) {
    return parseVmessJson(decodedAuthority, name);
  }
  const authority = decodedAuthority ?? rawAuthority;
  const atIndex = authority.lastIndexOf('@');
  const userinfoParts = splitAtColon(authority.slice(0, Math.max(atIndex, 0)));
  const address = splitOnce(authority.slice(atIndex + 1), '/').head;
  const { host, port } = splitAddress(decodePercent(address));
  const defaultPort = dialect.defaultPorts?.[scheme];
  if (atIndex < 0 && !port && !defaultPort) {
    return { reason: 'malformed-link' };
  }
  return importEntry('link', {
    typeName: scheme,
    name,
    host,
    port: port || defaultPort,
    options,
    params: dialect.readUserinfo(
      decodedAuthority ? userinfoParts : userinfoParts.map(decodePercent),
    ),
  });
}

function collectLinkOptions({ fields, link }, params) {
  const options = new Map();
  for (const field of fields) {
    const value = params[field.key];
    if (field.link && !field.isFixed && value !== undefined) {
      options.set(field.link[0], value === true ? '1' : `${value}`);
    }
  }
  link.writeOptions?.(params, options);
  return options;
}

/** @returns {string} a link that imports as the same server */
export function formatShareLink(server) {
  const { name, host, port, params } = server;
  const protocol = PROTOCOLS[server.protocol];
  const { link } = protocol;
  const options = collectLinkOptions(protocol, params);
  const scheme = link.getScheme?.(params) ?? link.schemes[0];
  if (scheme === 'vmess') {
    return formatVmessJsonLink(server, options);
  }
  const userinfo = link.getUserinfoParts(params).map(encodePercent).join(':');
  const query = [...options]
    .map(([option, value]) => `${option}=${encodePercent(value)}`)
    .join('&');
  return [
    `${scheme}://`,
    userinfo && `${userinfo}@`,
    formatAddress(host, port),
    query && `/?${query}`,
    `#${encodePercent(name)}`,
  ].join('');
}
