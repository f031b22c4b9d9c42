// SIP003 plugin options: `key=value;flag`, where a backslash escapes.
import { splitOnce } from '../../text';
import { isSingleLine } from './fieldValues';
import { isValidPath } from './httpRequest';

const OPTION = /(?:[^;\\]|\\.)+/g;

function acceptAnyValue() {
  return true;
}

/** The options that sing-box applies. Its `cert`, a file path, is left out. */
const OPTION_CHECKS = {
  'obfs-local': new Map([
    ['obfs', mode => mode === 'http' || mode === 'tls'],
    ['obfs-host', acceptAnyValue],
    ['obfs-uri', path => path === '/' || path === ''],
    ['path', path => path === '/' || path === ''],
    ['fast-open', acceptAnyValue],
  ]),
  'v2ray-plugin': new Map([
    [
      'mode',
      (mode, options) =>
        mode === 'websocket' || (mode === 'quic' && options.has('tls')),
    ],
    ['host', acceptAnyValue],
    ['path', isValidPath],
    // sing-box turns TLS on whatever the value is.
    ['tls', value => ['', '1', 'true'].includes(value)],
    ['mux', count => /^\d{0,4}$/.test(count)],
    ['loglevel', acceptAnyValue],
    ['fast-open', acceptAnyValue],
  ]),
};

export const PLUGINS = Object.keys(OPTION_CHECKS);

/** @returns {Map<string, string>} a flag has the value '' */
export function parsePluginOptions(text) {
  return new Map(
    (text.match(OPTION) ?? []).map(option => {
      const { head, tail } = splitOnce(option, '=');
      return [head.trim(), tail.replace(/\\(.)/g, '$1')];
    }),
  );
}

/** @param {[string, ?string][]} entries - '' is a flag; undefined is left out */
export function formatPluginOptions(entries) {
  return entries
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) =>
      value === '' ? key : `${key}=${value.replace(/[\\;]/g, '\\$&')}`,
    )
    .join(';');
}

export function normalizePluginOptions(text) {
  return formatPluginOptions([...parsePluginOptions(text)]);
}

export function isValidPluginOptions(text, { plugin }) {
  const options = parsePluginOptions(text);
  const checks = PLUGINS.includes(plugin) ? OPTION_CHECKS[plugin] : new Map();
  return (
    isSingleLine(text) &&
    [...options].every(([key, value]) => checks.get(key)?.(value, options))
  );
}
