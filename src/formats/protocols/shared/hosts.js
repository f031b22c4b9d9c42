import ipaddr from 'ipaddr.js';
import { toASCII } from 'punycode/punycode.js';

const MAX_HOST_LENGTH = 253;
const HOST_NAME = /^[\w-]+(?:\.[\w-]+)*\.?$/;
const DIGITS_AND_DOTS = /^[\d.]+$/;
const PRINTABLE_ASCII = /^[ -~]*$/;
const INTERNATIONAL_NAME = /^[\p{L}\p{M}\p{N}._-]{1,253}$/u;

/** Lower-cases `text`, removes IPv6 brackets and converts Unicode to punycode. */
export function normalizeHost(text) {
  const host = text.trim().toLowerCase();
  if (host[0] === '[' && host.endsWith(']')) {
    return host.slice(1, -1);
  }
  return !PRINTABLE_ASCII.test(host) && INTERNATIONAL_NAME.test(host)
    ? toASCII(host)
    : host;
}

export function isValidHost(host) {
  if (host.length > MAX_HOST_LENGTH) {
    return false;
  }
  if (host.includes(':')) {
    return !host.includes('%') && ipaddr.IPv6.isValid(host);
  }
  return DIGITS_AND_DOTS.test(host)
    ? ipaddr.IPv4.isValidFourPartDecimal(host)
    : HOST_NAME.test(host);
}

export function isValidPort(port) {
  return Number.isInteger(port) && port >= 1 && port <= 65535;
}

/** Brackets an IPv6 address. */
export function formatAddress(host, port) {
  return host.includes(':') ? `[${host}]:${port}` : `${host}:${port}`;
}
