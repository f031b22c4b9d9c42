import fc from 'fast-check';
import {
  PROTOCOLS,
  normalizeServer,
  validateServer,
} from '../../../src/formats/protocols';
import { CERTIFICATE_PIN, PUBLIC_KEY, UUID } from './serverHelpers';

const DELIMITERS = [...':/?#@&=%+,;|"\\ []', '%41', '://', '東', '🇯🇵'];

const textArbitrary = fc.string({
  unit: fc.constantFrom(...DELIMITERS, ...'abcXYZ019-_.'),
  maxLength: 12,
});

const XHTTP_DOWNLOAD = {
  address: 'down.example.net',
  port: 443,
  network: 'xhttp',
  security: 'reality',
  realitySettings: { publicKey: PUBLIC_KEY, serverName: 'example.org' },
  xhttpSettings: { path: '/down' },
};

/** Values for the fields whose syntax random text would rarely satisfy. */
const SAMPLE_VALUES = {
  alpn: ['h2', 'h2,http/1.1', 'h3'],
  certificatePin: [CERTIFICATE_PIN],
  earlyDataHeader: ['X-Early'],
  encryption: [
    `mlkem768x25519plus.native.0rtt.${PUBLIC_KEY}`,
    `mlkem768x25519plus.random.1rtt.100-111-1111.75-0-111.${PUBLIC_KEY}`,
  ],
  headers: ['User-Agent: a (b, c) d|e', 'X-One: 1|X-Two: 2'],
  hostHeader: ['cdn.example.net', 'a.example.net,b.example.net'],
  httpMethod: ['POST'],
  mldsa65Verify: ['A'.repeat(2603)],
  pluginOptions: ['obfs=tls;obfs-host=example.net', 'path=/a\\;b;tls;mux=0'],
  ports: ['443,5000-6000', '20000-20010'],
  publicKey: [PUBLIC_KEY],
  shortId: ['0123', '0123456789abcdef'],
  sni: ['front.example.org'],
  spiderX: ['/', '/news?p=1-9'],
  uuid: [UUID, UUID.replaceAll('-', ''), 'custom-id'],
  xhttpExtra: [
    '{"xPaddingBytes":"100-1000","xmux":{"maxConcurrency":"16-32"}}',
    JSON.stringify({ downloadSettings: XHTTP_DOWNLOAD }),
  ],
};

function createValueArbitrary({ key, kind, choices }) {
  if (choices || SAMPLE_VALUES[key]) {
    return fc.constantFrom(...(choices ?? SAMPLE_VALUES[key]));
  }
  if (kind === 'secret') {
    const keys = [16, 32].map(size =>
      Buffer.alloc(size, 0xfb).toString('base64'),
    );
    return fc.oneof(textArbitrary, fc.constantFrom(...keys));
  }
  return { boolean: fc.boolean(), number: fc.nat(4096) }[kind] ?? textArbitrary;
}

/** Valid servers of `protocol`, with any combination of its declared fields. */
export function createServerArbitrary(protocol) {
  const { fields, requiredFields } = PROTOCOLS[protocol];
  return fc
    .record({
      name: fc.oneof(textArbitrary, fc.string({ unit: 'grapheme' })),
      protocol: fc.constant(protocol),
      host: fc.constantFrom('a.example.com', 'nas', '192.0.2.1', '2001:db8::1'),
      port: fc.integer({ min: 1, max: 65535 }),
      params: fc.record(
        Object.fromEntries(
          fields.map(field => [
            field.key,
            requiredFields.includes(field)
              ? createValueArbitrary(field)
              : fc.option(createValueArbitrary(field), { freq: 3 }),
          ]),
        ),
      ),
    })
    .map(normalizeServer)
    .filter(server => Object.keys(validateServer(server)).length === 0);
}
