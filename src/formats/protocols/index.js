import { toText } from '../text';
import anytls from './anytls';
import http from './http';
import hysteria2 from './hysteria2';
import shadowsocks from './shadowsocks';
import { parseInteger, validateValue } from './shared/fieldValues';
import {
  formatAddress,
  isValidHost,
  isValidPort,
  normalizeHost,
} from './shared/hosts';
import socks5 from './socks5';
import trojan from './trojan';
import tuic from './tuic';
import vless from './vless';
import vmess from './vmess';

export { getTlsServerName } from './shared/tlsFields';

/** @typedef {import('../../types/configuration').ServerDraft} ServerDraft */

export const PROTOCOLS = {
  shadowsocks,
  vmess,
  vless,
  trojan,
  hysteria2,
  tuic,
  socks5,
  http,
  anytls,
};

/** The share links that open the app. http(s) links belong to the browser. */
export const SHARE_LINK_SCHEMES = Object.values(PROTOCOLS)
  .filter(protocol => protocol !== http)
  .flatMap(protocol => protocol.link.schemes);

// eslint-disable-next-line no-control-regex
const CONTROL_CHARACTERS = /[\0-\x1f\x7f]+/g;

function isKnownProtocol(key) {
  return Object.hasOwn(PROTOCOLS, key);
}

function isApplicable(field, params) {
  return !field.appliesTo || field.appliesTo(params);
}

function normalizeParams(protocol, rawParams) {
  const { fieldsByKey } = protocol;
  const values = { ...protocol.defaultParams };
  for (const key in rawParams) {
    const text = toText(rawParams[key]);
    const value = text && (fieldsByKey.get(key)?.parseValue(text) ?? '');
    if (value !== '') {
      values[key] = value;
    }
  }
  protocol.adjustParams?.(values);

  const params = {};
  for (const key in values) {
    const field = fieldsByKey.get(key);
    const value = values[key];
    const isAbsent = value === '' || (value === false && !field.defaultValue);
    if (!isAbsent && isApplicable(field, values)) {
      params[key] = value;
    }
  }
  return params;
}

/**
 * Converts imported or typed values to their stored form. It fills in defaults,
 * and leaves out what is empty, undeclared or does not apply.
 * @returns {ServerDraft} with the other properties of `draft`, such as its id
 */
export function normalizeServer(draft) {
  const host = normalizeHost(toText(draft.host));
  const port = parseInteger(toText(draft.port));
  const name = toText(draft.name).replace(CONTROL_CHARACTERS, ' ').trim();
  return {
    ...draft,
    name: name || formatAddress(host, port),
    host,
    port,
    params: normalizeParams(PROTOCOLS[draft.protocol], draft.params),
  };
}

/** `validateServer` for the result of `normalizeServer`. */
export function validateNormalizedServer(server) {
  const protocol = PROTOCOLS[server.protocol];
  const { host, port, params } = server;
  const errors = {};
  if (!isValidHost(host)) {
    errors.host = host ? 'host' : 'required';
  }
  if (!isValidPort(port)) {
    errors.port = 'port';
  }
  protocol.requiredFields.forEach(field => {
    if (params[field.key] === undefined && isApplicable(field, params)) {
      errors[field.key] = 'required';
    }
  });
  for (const key in params) {
    const field = protocol.fieldsByKey.get(key);
    const reason = validateValue(field, params[key], params);
    if (reason) {
      errors[key] = reason;
    }
  }
  const conflictingKey = protocol.findConflict?.(params);
  if (conflictingKey) {
    errors[conflictingKey] ??= 'conflict';
  }
  return errors;
}

/**
 * @returns {Object<string, string>} a key of `formats.invalid` for 'host',
 *   'port' or each field at fault; empty if the core can run the server
 */
export function validateServer(draft) {
  return isKnownProtocol(draft.protocol)
    ? validateNormalizedServer(normalizeServer(draft))
    : { protocol: 'unsupported' };
}

/** @returns {ServerDraft} an empty server with the protocol's defaults */
export function createServerDraft(protocol) {
  const params = { ...PROTOCOLS[protocol].defaultParams };
  return { name: '', protocol, host: '', port: 443, params };
}

/** @returns {import('./shared/defineProtocol').Field[]} those that apply now */
export function getFormFields(draft) {
  const protocol = PROTOCOLS[draft.protocol];
  const params = normalizeParams(protocol, draft.params);
  return protocol.fields.filter(
    field => !field.isFixed && isApplicable(field, params),
  );
}

/**
 * @param {ServerDraft} server - normalized and valid
 * @returns {{engine: 'sing-box'|'xray', outbound: Object}}
 */
export function toTunnelOutbound(server) {
  return PROTOCOLS[server.protocol].toOutbound(server);
}

/**
 * Two normalized servers are duplicates when this is equal: their address,
 * credential and whatever picks the backend there. The name never counts.
 */
export function getServerIdentity({ protocol, host, port, params }) {
  const values = PROTOCOLS[protocol].identityKeys.map(key =>
    // An SNI or Host that repeats the address is the same as none.
    params[key] === host ? '' : params[key],
  );
  return `${protocol}\n${host}\n${port}\n${values.join('\n')}`;
}
