import { MAX_INPUT_BYTES, MAX_SERVER_COUNT } from '../../../src/utils/limits';
import { UUID, encodeBase64, parseText } from './serverHelpers';

const TROJAN = 'trojan://secret@a.example.com:443';
const SUBSCRIPTION_URL = 'https://sub.example.com/s?token=a&flag=b';
const ENCODED_URL = encodeURIComponent(SUBSCRIPTION_URL);

function parseNames(...links) {
  return parseText(links.join('\n')).servers.map(({ name }) => name);
}

test.each([
  ['empty', ' \r\n'],
  ['html', `<!DOCTYPE html><a href="${TROJAN}">Sign in</a>`],
  ['engine-config', '{"outbounds": []}'],
  ['unsupported-json', '{"message": "token expired"}'],
  ['invalid-json', '{"servers": [{"server":'],
  ['binary', '\x1f\ufffd\x08\0\0\0\0'],
  ['utf-16', Buffer.from(`\ufeff${TROJAN}`, 'utf16le').toString()],
  ['no-servers', 'proxies: []'],
  ['no-servers', '[Rule]\nFINAL,DIRECT'],
  ['unrecognized', 'Not found'],
])('names the cause %s', (reason, text) => {
  expect(parseText(text)).toMatchObject({
    servers: [],
    skipped: [{ line: 1, reason }],
  });
});

describe('duplicates and notices', () => {
  test('a duplicate keeps the first name', () => {
    expect(parseNames(`${TROJAN}#A`, `${TROJAN}?sni=a.example.com#B`)).toEqual([
      'A',
    ]);
  });

  test('a real name replaces the names of its notice copies', () => {
    expect(parseNames(`${TROJAN}#剩余流量：12 GB`, `${TROJAN}#Paris`)).toEqual([
      'Paris',
    ]);
  });

  test('another path is another server', () => {
    expect(
      parseNames(`${TROJAN}?type=ws&path=/a#A`, `${TROJAN}?type=ws&path=/b#B`),
    ).toEqual(['A', 'B']);
  });

  test('an entry at 0.0.0.0 is a notice', () => {
    expect(parseText(`vless://${UUID}@0.0.0.0:1#Device limit`).skipped).toEqual(
      [{ line: 1, reason: 'notice', detail: 'Device limit' }],
    );
  });

  test('a proxy on loopback is a server', () => {
    expect(parseNames('socks5://127.0.0.1:9050#Tor')).toEqual(['Tor']);
  });
});

test.each([
  [SUBSCRIPTION_URL, null],
  [`wayfork://import?url=${ENCODED_URL}&name=My%20plan`, 'My plan'],
  [`clash://install-config?url=${SUBSCRIPTION_URL}&name=Plan`, 'Plan'],
  [`sing-box://import-remote-profile?url=${ENCODED_URL}#Plan`, 'Plan'],
  [`surge:///install-config?url=${ENCODED_URL}`, null],
  [`loon://import?nodelist=${ENCODED_URL}`, null],
  [`sub://${encodeBase64(SUBSCRIPTION_URL)}#Plan`, 'Plan'],
  [
    `shadowrocket://add/sub://${encodeBase64(SUBSCRIPTION_URL)}?remark=Plan`,
    'Plan',
  ],
  [`hiddify://import/${SUBSCRIPTION_URL}#Plan`, 'Plan'],
  [`happ://add/${ENCODED_URL}`, null],
])('offers the subscription in %s', (link, name) => {
  expect(parseText(link).subscriptions).toEqual([
    { url: SUBSCRIPTION_URL, name },
  ]);
});

test.each([
  'https://example.com',
  'https://example.com/#/register?code=7',
  'https://example.com:8443/#/login',
  'https://example.com:8443?token=a',
  'https://example.com/@channel',
  'https://ana:secret@example.com/list',
])('does not take %s for a proxy', url => {
  expect(parseText(url).skipped).toEqual([
    { line: 1, reason: 'subscription-url' },
  ]);
});

test('reads comment headers on both sides of base64', () => {
  const body = encodeBase64(`#profile-update-interval: 6\n${TROJAN}`);

  expect(parseText(`#Profile-Title: Plan\n${body}`).headers).toEqual({
    'profile-title': 'Plan',
    'profile-update-interval': '6',
  });
});

test('converts the interval of a managed config to hours', () => {
  const text = `#!MANAGED-CONFIG ${SUBSCRIPTION_URL} interval=43200\n[Proxy]`;

  expect(parseText(text).headers).toEqual({ 'profile-update-interval': '12' });
});

describe('limits', () => {
  function formatLinks(count) {
    return Array.from(
      { length: count },
      (_, index) => `socks://a:${index + 1}`,
    ).join('\n');
  }

  test('accepts the maximum number of servers', () => {
    expect(parseText(formatLinks(MAX_SERVER_COUNT)).servers).toHaveLength(
      MAX_SERVER_COUNT,
    );
  });

  test.each([
    ['links', formatLinks(MAX_SERVER_COUNT + 1)],
    ['YAML', `proxies:\n${'- {}\n'.repeat(MAX_SERVER_COUNT + 1)}`],
  ])('refuses one server more in %s', (_, text) => {
    expect(() => parseText(text)).toThrow('errors.limit.serverCount');
  });

  test('counts the size limit in UTF-8 bytes', () => {
    const text = 'é'.repeat(MAX_INPUT_BYTES / 2 + 1);

    expect(() => parseText(text)).toThrow('errors.limit.inputSize');
  });
});
