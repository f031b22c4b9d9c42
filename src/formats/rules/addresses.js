import ipaddr from 'ipaddr.js';
import punycode from 'punycode/punycode';

const MAX_DOMAIN_LENGTH = 253;
const ASCII_DOMAIN = /^[a-z0-9_-]+(?:\.[a-z0-9_-]+)*$/;
const UNICODE_DOMAIN = /^[\w.\u00a1-\u2017\u2020-\uffff-]+$/;
const IPV4 = /^(?:(?:25[0-5]|2[0-4]\d|1\d\d|[1-9]?\d)(?:\.(?!$)|$)){4}$/;

/** @returns {?string} the lower-case ASCII form, or null if `text` is no domain */
export function normalizeDomain(text) {
  if (text.length > MAX_DOMAIN_LENGTH) {
    return null;
  }
  if (ASCII_DOMAIN.test(text)) {
    return text;
  }
  const unicodeDomain = text.normalize('NFKC').toLowerCase().replace(/\.$/, '');
  if (!UNICODE_DOMAIN.test(unicodeDomain)) {
    return null;
  }
  const domain = punycode.toASCII(unicodeDomain);
  return ASCII_DOMAIN.test(domain) ? domain : null;
}

/** Also accepts the prefixes `.`, `*.` and `+.`, which all mean a suffix. */
export function normalizeDomainSuffix(text) {
  return normalizeDomain(text) ?? normalizeDomain(text.replace(/^[*+]?\./, ''));
}

/** @returns {?string} the canonical form, or null if `text` is no IP address */
export function normalizeAddress(text) {
  if (IPV4.test(text)) {
    return text;
  }
  const isIpv6 =
    /^[\da-f.]*:[\da-f:.]+$/i.test(text) && ipaddr.IPv6.isValid(text);
  return isIpv6 ? ipaddr.IPv6.parse(text).toRFC5952String() : null;
}

/** @returns {?string} a CIDR; a bare address gets its family's full length */
export function normalizeCidr(text) {
  const [, addressText, lengthText] =
    /^([^/]*)(?:\/(\d{1,3}))?$/.exec(text) ?? [];
  const address = addressText && normalizeAddress(addressText);
  if (!address) {
    return null;
  }
  const maxLength = address.includes(':') ? 128 : 32;
  const prefixLength = Number(lengthText ?? maxLength);
  return prefixLength <= maxLength ? `${address}/${prefixLength}` : null;
}
