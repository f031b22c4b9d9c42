import { encodeURI as encodeBase64Url } from 'js-base64';
import { normalizeBase64 } from '../encodings';
import { splitOnce } from '../text';
import { PASSWORD_FIELD, splitUserinfo } from './shared/credentials';
import { defineProtocol } from './shared/defineProtocol';
import { isSingleLine, parseBoolean } from './shared/fieldValues';
import {
  PLUGINS,
  formatPluginOptions,
  isValidPluginOptions,
  normalizePluginOptions,
} from './shared/plugins';
import { buildSingBoxOutbound } from './shared/singBoxOutbound';

/** 2022 methods take base64 keys of 16 or 32 bytes. Only AES takes several. */
const KEY_PATTERNS = new Map([
  ['2022-blake3-aes-128-gcm', /^(?:[a-z\d+/]{22}==(?::(?!$)|$))+$/i],
  ['2022-blake3-aes-256-gcm', /^(?:[a-z\d+/]{43}=(?::(?!$)|$))+$/i],
  ['2022-blake3-chacha20-poly1305', /^[a-z\d+/]{43}=$/i],
]);

const METHODS = [
  'aes-128-gcm',
  'aes-192-gcm',
  'aes-256-gcm',
  'chacha20-ietf-poly1305',
  'xchacha20-ietf-poly1305',
  ...KEY_PATTERNS.keys(),
  'aes-128-ctr',
  'aes-192-ctr',
  'aes-256-ctr',
  'aes-128-cfb',
  'aes-192-cfb',
  'aes-256-cfb',
  'rc4-md5',
  'chacha20-ietf',
  'xchacha20',
  'none',
];

function formatObfsOptions(mode, host, path) {
  return formatPluginOptions([
    ['obfs', mode],
    ['obfs-host', host],
    ['obfs-uri', path === '/' ? undefined : path],
  ]);
}

function formatClashV2rayOptions(options) {
  const isMuxEnabled = parseBoolean(options.get('plugin-opts.mux') ?? true);
  return formatPluginOptions([
    ['mode', options.get('plugin-opts.mode')],
    ['host', options.get('plugin-opts.host')],
    ['path', options.get('plugin-opts.path')],
    ['tls', parseBoolean(options.get('plugin-opts.tls')) ? '' : undefined],
    ['mux', isMuxEnabled ? undefined : '0'],
  ]);
}

export default defineProtocol({
  key: 'shadowsocks',
  label: 'Shadowsocks',
  shortLabel: 'SS',
  fields: [
    {
      key: 'method',
      kind: 'choice',
      choices: METHODS,
      aliases: {
        'chacha20-poly1305': 'chacha20-ietf-poly1305',
        'xchacha20-poly1305': 'xchacha20-ietf-poly1305',
        aead_aes_128_gcm: 'aes-128-gcm',
        aead_aes_256_gcm: 'aes-256-gcm',
        aead_chacha20_poly1305: 'chacha20-ietf-poly1305',
        plain: 'none',
      },
      clash: ['cipher'],
      conf: ['encrypt-method', 'method'],
      required: true,
      isIdentity: true,
    },
    {
      ...PASSWORD_FIELD,
      isValid: (password, { method }) =>
        KEY_PATTERNS.get(method)?.test(password) ?? isSingleLine(password),
      invalidReason: 'key-length',
    },
    {
      key: 'plugin',
      kind: 'choice',
      choices: PLUGINS,
      aliases: { 'simple-obfs': 'obfs-local', obfs: 'obfs-local', none: '' },
      link: ['plugin'],
      clash: ['plugin'],
    },
    {
      key: 'pluginOptions',
      kind: 'text',
      isIdentity: true,
      appliesTo: params => params.plugin,
      normalize: normalizePluginOptions,
      isValid: isValidPluginOptions,
      invalidReason: 'plugin-options',
    },
    {
      key: 'udpOverTcp',
      kind: 'choice',
      choices: ['v1', 'v2'],
      aliases: { 1: 'v2', true: 'v2', 0: '', false: '' },
      link: ['uot', 'udp-over-tcp'],
      conf: ['udp-over-tcp'],
    },
  ],
  link: {
    schemes: ['ss'],
    readUserinfo(parts) {
      const { head, tail } = splitUserinfo(parts);
      return { method: head, password: tail };
    },
    getUserinfoParts: ({ method, password }) =>
      KEY_PATTERNS.has(method)
        ? [method, password]
        : [encodeBase64Url(`${method}:${password}`)],
    readOptions(params) {
      if (params.plugin) {
        const { head, tail } = splitOnce(params.plugin, ';');
        params.plugin = head;
        params.pluginOptions = tail;
      }
    },
    writeOptions({ plugin, pluginOptions }, options) {
      if (pluginOptions) {
        options.set('plugin', `${plugin};${pluginOptions}`);
      }
    },
  },
  clash: {
    types: ['ss', 'shadowsocks'],
    readOptions(params, options) {
      if (params.plugin) {
        params.pluginOptions =
          params.plugin.toLowerCase() === 'v2ray-plugin'
            ? formatClashV2rayOptions(options)
            : formatObfsOptions(
                options.get('plugin-opts.mode'),
                options.get('plugin-opts.host'),
              );
      }
      if (parseBoolean(options.get('udp-over-tcp'))) {
        params.udpOverTcp = `v${options.get('udp-over-tcp-version') ?? 1}`;
      }
    },
  },
  conf: {
    types: ['ss', 'shadowsocks', 'custom'],
    positionals: ['method', 'password', 'obfs-name', 'obfs-host'],
    handledOptions: ['obfs'],
    readOptions(params, options, typeName) {
      // In the position of Loon's obfs name, Surge's `custom` has a module URL.
      const obfsName = typeName === 'custom' ? null : options.get('obfs-name');
      const mode = options.get('obfs') ?? obfsName ?? 'none';
      if (mode !== 'none') {
        params.plugin = 'obfs-local';
        params.pluginOptions = formatObfsOptions(
          mode,
          options.get('obfs-host') ?? options.get('obfsparam'),
          options.get('obfs-uri'),
        );
      }
    },
  },
  adjustParams(params) {
    const keyPattern = KEY_PATTERNS.get(params.method);
    if (params.password && keyPattern?.test(params.password) === false) {
      params.password = params.password
        .split(':')
        .map(normalizeBase64)
        .join(':');
    }
  },
  toOutbound(server) {
    const { method, password, plugin, pluginOptions, udpOverTcp } =
      server.params;
    return buildSingBoxOutbound(server, {
      type: 'shadowsocks',
      method,
      password,
      plugin,
      plugin_opts: pluginOptions,
      udp_over_tcp: udpOverTcp && {
        enabled: true,
        version: udpOverTcp === 'v1' ? 1 : 2,
      },
    });
  },
});
