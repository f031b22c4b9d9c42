import {
  PROTOCOLS,
  normalizeServer,
  validateNormalizedServer,
} from '../protocols';
import { changesConnection } from './connectionOptions';

/**
 * One server as a format wrote it.
 * @typedef {Object} Entry
 * @prop {string} typeName - the lower-case scheme or type
 * @prop {string} [name]
 * @prop {string} [host]
 * @prop {string} [port]
 * @prop {Map<string, string>} options - non-empty values by lower-case key
 * @prop {Object} [params] - values already known by field key
 *
 * @typedef {import('../protocols/shared/defineProtocol').Problem} Problem
 * @typedef {{server: import('../../types/configuration').ServerDraft}|Problem} EntryResult
 */

/** Text that is safe to show as a detail: too plain and short for a link. */
const KEYWORD = /^[\w.+-]{1,32}$/;
const PORT_LIST = /^\d+[,-]/;

function indexProtocols(getTypeNames) {
  return new Map(
    Object.values(PROTOCOLS).flatMap(protocol =>
      getTypeNames(protocol).map(typeName => [typeName, protocol]),
    ),
  );
}

const PROTOCOLS_BY_TYPE = {
  link: indexProtocols(protocol => protocol.link.schemes),
  clash: indexProtocols(protocol => protocol.clash.types),
  conf: indexProtocols(protocol => protocol.conf.types),
};

/** @param {'link'|'clash'|'conf'} formatName */
export function findProtocol(formatName, typeName) {
  return PROTOCOLS_BY_TYPE[formatName].get(typeName);
}

/** @returns {Problem} */
export function describeUnknownType(typeName) {
  return KEYWORD.test(typeName)
    ? { reason: 'unsupported-protocol', detail: typeName }
    : { reason: 'unrecognized' };
}

/** Copies `options` into `params`, and reports one that would be dropped. */
function mapOptions(dialect, options, params) {
  const { fieldsByOption, handledOptions } = dialect;
  let problem = null;
  options.forEach((value, option) => {
    const field = fieldsByOption.get(option);
    if (field) {
      if (field.isPreferred || params[field.key] === undefined) {
        params[field.key] = value;
      }
    } else if (
      !handledOptions.includes(option) &&
      changesConnection(option, value)
    ) {
      problem ??= { reason: 'unsupported-option', detail: option };
    }
  });
  return problem;
}

/** A port-hopping list may stand in for the port, which is then its first. */
function resolvePort(protocol, port, params) {
  if (!protocol.fieldsByKey.has('ports')) {
    return port;
  }
  if (PORT_LIST.test(port)) {
    params.ports ??= port;
    return parseInt(port, 10);
  }
  return port || parseInt(params.ports, 10);
}

function describeError(server, key, reason) {
  if (key === 'host' || key === 'port') {
    return { reason: `invalid-${key}` };
  }
  const value = server.params[key];
  switch (reason) {
    case 'required':
      return { reason: 'missing-credential', detail: key };
    case 'conflict':
      return { reason: 'conflicting-option', detail: key };
    case 'unsupported':
      return {
        reason: 'unsupported-option',
        detail: KEYWORD.test(value) ? `${key}=${value}` : key,
      };
    default:
      return { reason: 'invalid-option', detail: key };
  }
}

/**
 * @param {'link'|'clash'|'conf'} formatName
 * @param {Entry} entry
 * @returns {EntryResult} a server that the core can run, or why there is none
 */
export function importEntry(formatName, entry) {
  const { typeName, name, host, options, params = {} } = entry;
  const protocol = findProtocol(formatName, typeName);
  if (!protocol) {
    return describeUnknownType(typeName);
  }
  const dialect = protocol[formatName];
  const problem =
    mapOptions(dialect, options, params) ??
    dialect.readOptions?.(params, options, typeName);
  if (problem) {
    return problem;
  }
  const port = resolvePort(protocol, entry.port, params);
  const server = normalizeServer({
    name,
    protocol: protocol.key,
    host,
    port,
    params,
  });
  const errors = validateNormalizedServer(server);
  const errorKey = Object.keys(errors)[0];
  return errorKey
    ? describeError(server, errorKey, errors[errorKey])
    : { server };
}
