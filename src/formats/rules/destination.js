import { isWebUrl } from '../importLinks';
import { normalizeAddress, normalizeDomain } from './addresses';
import { isValidPort } from './ports';

const URL_AUTHORITY = /^(?:([a-z][a-z\d+.-]*):\/\/)?([^/?#]*)/i;
const HOST_AND_PORT = /^(?:\[(.+)\]|([^:]+))(?::(\d+))?$/;

/**
 * Reads a host name, an IP address or a URL, as a user types or pastes it.
 * @returns {?{host: string, port: number}} the port is 443 unless `text` implies another
 */
export function parseDestination(text) {
  const [, scheme = '', authority] = URL_AUTHORITY.exec(text.trim());
  const defaultPort = /^(http|ws)$/i.test(scheme) ? 80 : 443;
  const hostAndPort = authority.slice(authority.lastIndexOf('@') + 1);
  const bareAddress = normalizeAddress(hostAndPort);
  if (bareAddress) {
    return { host: bareAddress, port: defaultPort };
  }
  const match = HOST_AND_PORT.exec(hostAndPort);
  if (!match) {
    return null;
  }
  const [, bracketedAddress, hostText, portText] = match;
  const host = bracketedAddress
    ? normalizeAddress(bracketedAddress)
    : normalizeDomain(hostText);
  const port = Number(portText ?? defaultPort);
  return host && isValidPort(port) ? { host, port } : null;
}

/** Whether `text` is a web URL with a valid host and port. */
export function isHttpUrl(text) {
  return isWebUrl(text) && parseDestination(text) !== null;
}
