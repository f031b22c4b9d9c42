import { CERTIFICATE_PIN, UUID, parseServer, parseText } from './serverHelpers';

const TROJAN_KEYS = 'type: trojan, password: secret';
const VLESS_KEYS = `type: vless, uuid: ${UUID}`;

function formatClashList(keys) {
  return `proxies:\n  - {name: A, server: a.example.com, port: 443, ${keys}}\n`;
}

describe('Clash YAML', () => {
  test.each([
    [
      'a certificate pin',
      `${TROJAN_KEYS}, fingerprint: ${CERTIFICATE_PIN}`,
      { certificatePin: CERTIFICATE_PIN },
    ],
    [
      'Trojan as TLS despite tls: false',
      `${TROJAN_KEYS}, tls: false`,
      { tls: true },
    ],
    ['SOCKS5 over TLS', 'type: socks5, tls: True', { tls: true }],
    [
      'the HTTP disguise',
      `${VLESS_KEYS}, network: http, http-opts: {path: [/a], headers: {Host: [cdn.example.net]}}`,
      {
        transport: 'tcp',
        headerType: 'http',
        path: '/a',
        hostHeader: 'cdn.example.net',
      },
    ],
    [
      'extra headers',
      `${VLESS_KEYS}, network: ws, ws-opts: {headers: {host: b.example, X-Tag: blue}}`,
      { hostHeader: 'b.example', headers: 'X-Tag: blue' },
    ],
    [
      'only the options of its network',
      `${VLESS_KEYS}, network: h2, h2-opts: {path: /h2}, ws-opts: {path: /ws}`,
      { path: '/h2' },
    ],
    [
      'XHTTP options',
      `${VLESS_KEYS}, network: xhttp, xhttp-opts: {mode: stream-up, no-grpc-header: true, reuse-settings: {max-concurrency: 8}}`,
      {
        xhttpMode: 'stream-up',
        xhttpExtra: '{"noGRPCHeader":true,"xmux":{"maxConcurrency":8}}',
      },
    ],
    [
      'bandwidth units',
      'type: hysteria2, up: 30 Mbps, down: 1 Gbps',
      { upMbps: 30, downMbps: 1000 },
    ],
  ])('reads %s', (_, keys, expectedParams) => {
    expect(parseServer(formatClashList(keys)).params).toMatchObject(
      expectedParams,
    );
  });

  test('reads a quoted "false" as false', () => {
    const text = formatClashList(`${TROJAN_KEYS}, skip-cert-verify: "false"`);

    expect(parseServer(text).params).not.toHaveProperty('insecure');
  });

  test('reads a list inside a Markdown fence', () => {
    const text = ['```yaml', formatClashList(TROJAN_KEYS), '```'].join('\r\n');

    expect(parseServer(text).name).toBe('A');
  });

  test('takes a missing port from the hopping ports', () => {
    const text =
      'Proxy:\n- {type: hysteria2, server: a.example, ports: 500-600}';

    expect(parseServer(text).port).toBe(500);
  });

  test('inherits nothing from a __proto__ key', () => {
    const text = formatClashList(
      `${TROJAN_KEYS}, __proto__: {skip-cert-verify: true}`,
    );

    expect(parseServer(text).params).not.toHaveProperty('insecure');
  });

  test.each([
    ['dialer-proxy', `${TROJAN_KEYS}, dialer-proxy: Relay`],
    ['ech-opts.enable', `${TROJAN_KEYS}, ech-opts: {enable: true}`],
    [
      'plugin=shadow-tls',
      'type: ss, cipher: aes-128-gcm, password: a, plugin: shadow-tls',
    ],
  ])('skips an entry with %s', (detail, keys) => {
    expect(parseText(formatClashList(keys)).skipped).toEqual([
      { line: 2, reason: 'unsupported-option', detail },
    ]);
  });

  test('offers proxy providers as subscriptions', () => {
    const text =
      'proxy-providers:\n  Main: {type: http, url: "https://a.example/s"}';

    expect(parseText(text)).toMatchObject({
      subscriptions: [{ url: 'https://a.example/s', name: 'Main' }],
      skipped: [{ line: 1, reason: 'proxy-provider' }],
    });
  });
});

describe('[Proxy] text', () => {
  const key = 'y6et4mm3VbQAxAAyA8rscQ==';

  test.each([
    [
      'a positional key that ends in =',
      `Shadowsocks,a.example,1,2022-blake3-aes-128-gcm,${key}`,
      { password: key },
    ],
    [
      'positional obfs',
      'Shadowsocks,a.example,1,aes-128-gcm,"a",tls,b.example',
      { pluginOptions: 'obfs=tls;obfs-host=b.example' },
    ],
    [
      'escapes in quotes',
      String.raw`trojan, a.example, 1, password="a\"b\\c #d"`,
      { password: 'a"b\\c #d' },
    ],
    [
      'https with a positional login',
      'https, a.example, 1, ana, secret',
      { tls: true, username: 'ana', password: 'secret' },
    ],
    ['socks5-tls', 'socks5-tls, a.example, 1', { tls: true }],
    [
      'Surge Hysteria 2',
      'hysteria2, a.example, 1, password=a, port-hopping="443;500-600", salamander-password=b',
      { ports: '443,500-600', obfs: 'salamander', obfsPassword: 'b' },
    ],
    [
      'tuic-v5',
      `tuic-v5, a.example, 1, uuid=${UUID}, password=a`,
      { uuid: UUID },
    ],
    [
      'VMess without AEAD',
      `vmess, a.example, 1, username=${UUID}, vmess-aead=false`,
      { alterId: 1 },
    ],
    [
      'an unquoted list',
      'trojan, a.example, 1, password=a, alpn=h2,http/1.1',
      { alpn: ['h2', 'http/1.1'] },
    ],
  ])('reads %s', (_, definition, expectedParams) => {
    expect(parseServer(`A = ${definition}`).params).toMatchObject(
      expectedParams,
    );
  });

  test('ignores direct and reject entries', () => {
    const text =
      '[Proxy]\nOn = direct\nOff = reject-tinygif\nA = http, a.example, 80';

    expect(parseServer(text).name).toBe('A');
  });

  test.each([
    ['TUIC v4', 'tuic, a.example, 1, token=a'],
    ['snell', 'snell, a.example, 1, psk=a'],
    ['underlying-proxy', 'http, a.example, 1, underlying-proxy=Relay'],
    [
      'shadow-tls-password',
      'trojan, a.example, 1, password=a, shadow-tls-password=b',
    ],
  ])('skips an entry that needs %s', (detail, definition) => {
    expect(parseText(`[Proxy]\nA = ${definition}`).skipped).toMatchObject([
      { line: 2, detail },
    ]);
  });
});

describe('JSON', () => {
  test('reads SIP008', () => {
    const server = {
      remarks: 'Oslo',
      server: 'a.example',
      server_port: 8388,
      method: 'aes-128-gcm',
      password: 'secret',
      plugin: 'obfs-local',
      plugin_opts: 'obfs=http',
    };

    expect(
      parseServer(JSON.stringify({ version: 1, servers: [server] })),
    ).toMatchObject({
      name: 'Oslo',
      port: 8388,
      params: { password: 'secret', pluginOptions: 'obfs=http' },
    });
  });

  test('reads a Clash list', () => {
    const proxies = [
      { name: 'A', type: 'http', server: 'a.example', port: 80 },
    ];

    expect(parseServer(JSON.stringify({ proxies })).protocol).toBe('http');
  });
});
