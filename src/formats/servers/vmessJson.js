// v2rayN's form of a VMess link: base64 of a JSON object.
import { encode as encodeBase64 } from 'js-base64';
import { isMapping, parseJson, toText } from '../text';
import { importEntry } from './importEntry';

/** The query keys that the JSON form spells differently. */
const JSON_KEYS_BY_OPTION = new Map([
  ['type', 'net'],
  ['headerType', 'type'],
  ['mode', 'type'],
  ['encryption', 'scy'],
  ['alterId', 'aid'],
  ['security', 'tls'],
  ['serviceName', 'path'],
]);

/**
 * `type` is a disguise or XHTTP's mode, though some panels put a cipher there.
 * For QUIC, `host` is the packet cipher.
 */
function readTransport(options) {
  const type = options.get('type')?.toLowerCase() ?? 'none';
  const transport = options.get('net');
  options.delete('type');
  if (type !== 'none' && (transport === 'xhttp' || transport === 'splithttp')) {
    options.set('mode', type);
  } else if (type === 'http' || transport === 'quic') {
    options.set('headertype', type);
  }
  if (transport === 'quic' && options.has('host')) {
    options.set('quicsecurity', options.get('host'));
  }
}

/** Here `security` usually repeats the cipher, and `tls` is the TLS switch. */
function readSecurity(options) {
  const security = options.get('security');
  if (security && security !== 'tls' && security !== 'reality') {
    options.delete('security');
    if (security !== 'none' && !options.has('scy')) {
      options.set('scy', security);
    }
  }
}

/** @returns {import('./importEntry').EntryResult} */
export function parseVmessJson(text, fallbackName) {
  const json = parseJson(text);
  if (!isMapping(json)) {
    return { reason: 'malformed-link' };
  }
  const options = new Map();
  for (const key in json) {
    const value = json[key];
    if (value !== '') {
      const optionText = isMapping(value)
        ? JSON.stringify(value)
        : toText(value);
      if (optionText) {
        options.set(key.toLowerCase(), optionText);
      }
    }
  }
  readTransport(options);
  readSecurity(options);
  return importEntry('link', {
    typeName: 'vmess',
    name: options.get('ps') ?? options.get('remark') ?? fallbackName,
    host: options.get('add'),
    port: options.get('port'),
    options,
    params: { uuid: options.get('id') },
  });
}

/** @param {Map<string, string>} options - the server's link options */
export function formatVmessJsonLink({ name, host, port, params }, options) {
  const json = {
    v: '2',
    ps: name,
    add: host,
    port: `${port}`,
    id: params.uuid,
  };
  options.forEach((value, option) => {
    json[JSON_KEYS_BY_OPTION.get(option) ?? option] = value;
  });
  return `vmess://${encodeBase64(JSON.stringify(json))}`;
}
