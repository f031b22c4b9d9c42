import { formatShareLink } from '../../../src/formats/servers';
import {
  CERTIFICATE_PIN,
  PUBLIC_KEY,
  UUID,
  encodeBase64,
  parseServer,
  parseText,
} from './serverHelpers';

const VLESS = `vless://${UUID}@a.example.com:443`;
const REALITY = `${VLESS}?security=reality&pbk=${PUBLIC_KEY}`;
const SHADOWSOCKS = 'ss://aes-256-gcm:secret@a.example.com:8388';
const TROJAN = 'trojan://secret@a.example.com:443';

function formatVmessLink(fields) {
  const json = { add: 'a.example.com', port: 443, id: UUID, ...fields };
  return `vmess://${encodeBase64(JSON.stringify(json))}`;
}

function formatXhttpLink(extra) {
  return `${VLESS}?type=xhttp&extra=${encodeURIComponent(JSON.stringify(extra))}`;
}

test.each([
  ['Trojan without a port', 'trojan://secret@a.example.com', { port: 443 }],
  ['an HTTP proxy', 'http://a.example.com:8080', { protocol: 'http' }],
  [
    'an HTTPS proxy',
    'https://ana:a/b@a.example.com',
    { port: 443, params: { tls: true, password: 'a/b' } },
  ],
  [
    'a Unicode host',
    'trojan://secret@Bücher.example',
    { host: 'xn--bcher-kva.example' },
  ],
  [
    'a name with a stray percent sign',
    `${TROJAN}#100%%20fast`,
    { name: '100% fast' },
  ],
  ['a name with a line break', `${TROJAN}#a%0D%0Ab`, { name: 'a b' }],
  [
    'a form-encoded VLESS name',
    `${VLESS}#Hong+Kong+1`,
    { name: 'Hong Kong 1' },
  ],
  ['a name that ends in a plus', `${VLESS}#TV+`, { name: 'TV+' }],
  ['a link in brackets', `Use this (${TROJAN}#Oslo) today`, { name: 'Oslo' }],
  ['a link between direction marks', `\u200e${TROJAN}\u200e`, { port: 443 }],
  ['a link at the end of a sentence', `Use ${TROJAN}.`, { port: 443 }],
  [
    'a wrapped share link',
    `v2rayng://install-config?url=${encodeURIComponent(TROJAN)}`,
    { protocol: 'trojan' },
  ],
])('reads %s', (_, link, expected) => {
  expect(parseServer(link)).toMatchObject(expected);
});

test.each([
  [
    'an upper-case method',
    'ss://AES-256-GCM:secret@a.example.com:1',
    { method: 'aes-256-gcm' },
  ],
  [
    'simple-obfs',
    `${SHADOWSOCKS}?plugin=simple-obfs;obfs=tls`,
    { plugin: 'obfs-local', pluginOptions: 'obfs=tls' },
  ],
  [
    'the udp443 flow',
    `${REALITY}&flow=xtls-rprx-vision-udp443`,
    { flow: 'xtls-rprx-vision' },
  ],
  ['a missing fingerprint', REALITY, { fingerprint: 'chrome' }],
  ['a missing path', `${VLESS}?type=ws`, { path: '/' }],
  [
    'early data among other parameters',
    `${VLESS}?type=ws&path=%2Fa%3Fed%3D2048%26b%3D1`,
    { path: '/a?b=1', earlyData: 2048 },
  ],
  [
    'the HTTP disguise',
    `${VLESS}?headerType=http&host=cdn.example.net`,
    { transport: 'tcp', headerType: 'http' },
  ],
  [
    'the VMess HTTP disguise',
    formatVmessLink({ net: 'tcp', type: 'http' }),
    { transport: 'tcp', headerType: 'http' },
  ],
  [
    'sni before peer',
    `${TROJAN}?sni=first.example&peer=second.example`,
    { sni: 'first.example' },
  ],
  [
    'a pin with colons',
    `hy2://a.example.com?pinSHA256=${Array(32).fill('AB').join(':')}`,
    { certificatePin: CERTIFICATE_PIN },
  ],
  [
    'hyphenated TUIC keys',
    `tuic://${UUID}:a@a.example.com:1?congestion-controller=BBR`,
    { congestion: 'bbr' },
  ],
  [
    'form-encoded XHTTP extra',
    `${VLESS}?type=xhttp&extra={"noGRPCHeader":+true,+"xmux":+null}`,
    { xhttpExtra: '{"noGRPCHeader":true}' },
  ],
])('maps %s', (_, link, expectedParams) => {
  expect(parseServer(link).params).toMatchObject(expectedParams);
});

test.each([
  ['unsupported-option', 'transport=kcp', `${VLESS}?type=kcp`],
  [
    'unsupported-option',
    'flow=xtls-rprx-direct',
    `${REALITY}&flow=xtls-rprx-direct`,
  ],
  ['unsupported-option', 'method=rc4', 'ss://rc4:secret@a.example.com:1'],
  ['unsupported-option', 'security', `${VLESS}?security=xtls`],
  ['unsupported-option', 'ech', `${TROJAN}?ech=AEX%2BDQBB`],
  ['unsupported-option', 'type', `${SHADOWSOCKS}?type=ws`],
  [
    'unsupported-option',
    'quicsecurity',
    formatVmessLink({ net: 'quic', tls: 'tls', host: 'aes-128-gcm' }),
  ],
  ['unsupported-protocol', 'TUIC v4', 'tuic://token@a.example.com:443'],
  ['unsupported-protocol', 'ssr', 'ssr://c2VjcmV0'],
  ['missing-credential', 'password', 'trojan://@a.example.com:443'],
  ['missing-credential', 'publicKey', `${VLESS}?security=reality`],
  ['missing-credential', 'obfsPassword', 'hy2://a.example.com?obfs=salamander'],
  ['conflicting-option', 'transport', `${REALITY}&type=ws`],
  ['conflicting-option', 'flow', `${VLESS}?flow=xtls-rprx-vision`],
  [
    'invalid-option',
    'password',
    'ss://2022-blake3-aes-128-gcm:c2hvcnQ=@a.example.com:1',
  ],
  ['invalid-option', 'shortId', `${REALITY}&sid=${'0'.repeat(18)}`],
  ['invalid-option', 'spiderX', `${REALITY}&spx=/%25zz`],
  [
    'invalid-option',
    'encryption',
    `${VLESS}?encryption=mlkem768x25519plus.native.0rtt.x`,
  ],
  ['invalid-option', 'hostHeader', `${VLESS}?type=ws&host=a%0D%0AX-Injected:1`],
  [
    'invalid-option',
    'pluginOptions',
    `${SHADOWSOCKS}?plugin=v2ray-plugin;tls;cert=/a.pem`,
  ],
  ['invalid-host', undefined, 'trojan://secret@:443'],
  ['malformed-link', undefined, formatVmessLink({}).slice(0, -12)],
])('skips a link as %s (%s)', (reason, detail, link) => {
  expect(parseText(link).skipped).toEqual([{ line: 1, reason, detail }]);
});

test.each([
  [
    'a key log file',
    {
      downloadSettings: {
        address: 'a.example',
        port: 1,
        network: 'xhttp',
        tlsSettings: { masterKeyLog: 'keys.log' },
      },
    },
  ],
  [
    'download settings without an address',
    { downloadSettings: { network: 'xhttp' } },
  ],
  ['a Host header', { headers: { Host: 'a.example' } }],
  ['a __proto__ key', JSON.parse('{"__proto__":{"noGRPCHeader":true}}')],
])('refuses XHTTP extra with %s', (_, extra) => {
  expect(parseText(formatXhttpLink(extra)).skipped).toEqual([
    { line: 1, reason: 'invalid-option', detail: 'xhttpExtra' },
  ]);
});

test('shares a server whose name ends in half an emoji', () => {
  const server = { ...parseServer(TROJAN), name: 'Oslo \ud83c' };

  expect(parseServer(formatShareLink(server)).name).toBe('Oslo \ufffd');
});
