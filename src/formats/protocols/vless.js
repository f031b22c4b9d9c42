import { defineProtocol } from './shared/defineProtocol';
import { buildSingBoxOutbound } from './shared/singBoxOutbound';
import {
  PACKET_ENCODING_FIELD,
  SECURITY_FIELDS,
  USER_ID_FIELD,
  adjustStreamParams,
  findStreamConflict,
  needsXray,
} from './shared/stream';
import {
  STREAM_CLASH,
  STREAM_CONF,
  STREAM_LINK,
} from './shared/streamDialects';
import { TLS_FIELD } from './shared/tlsFields';
import { TRANSPORT_FIELDS } from './shared/transportFields';
import { buildXrayOutbound } from './shared/xrayOutbound';

const VISION_FLOW = 'xtls-rprx-vision';

/** Method, appearance, handshake, padding, then X25519 or ML-KEM-768 keys. */
const ENCRYPTION =
  /^mlkem768x25519plus\.(?:native|xorpub|random)\.[01]rtt((?:\.\d{1,3}-\d{1,5}-\d{1,5})*)(?:\.(?:[\w-]{43}|[\w-]{1579}))+$/;
const MIN_FIRST_PADDING_BYTES = 35;
const MAX_TOTAL_PADDING_BYTES = 65553;

/** Padding alternates lengths and gaps, each written `percent-from-to`. */
function isValidPadding(padding) {
  const lengths = padding
    .split('.')
    .filter((part, index) => index % 2 === 0)
    .map(part => part.split('-').map(Number));
  const [percent, ...firstBounds] = lengths[0];
  const maxByteCount = lengths.reduce(
    (sum, [, from, to]) => sum + Math.max(from, to),
    0,
  );
  return (
    percent >= 100 &&
    Math.min(...firstBounds) >= MIN_FIRST_PADDING_BYTES &&
    maxByteCount <= MAX_TOTAL_PADDING_BYTES
  );
}

function isValidEncryption(encryption) {
  const match = ENCRYPTION.exec(encryption);
  return match !== null && (!match[1] || isValidPadding(match[1].slice(1)));
}

/** Vision reads the records of TLS over TCP, or of VLESS encryption. */
function canUseVision({ transport, tls, encryption }) {
  return (transport === 'tcp' && tls) || encryption;
}

export default defineProtocol({
  key: 'vless',
  label: 'VLESS',
  shortLabel: 'VL',
  fields: [
    USER_ID_FIELD,
    {
      key: 'flow',
      kind: 'choice',
      choices: [VISION_FLOW],
      // The numbers are Shadowrocket's `xtls` values.
      aliases: {
        none: '',
        [`${VISION_FLOW}-udp443`]: VISION_FLOW,
        0: '',
        1: 'xtls-rprx-direct',
        2: VISION_FLOW,
      },
      link: ['flow', 'xtls'],
      clash: ['flow'],
      conf: ['flow', 'xtls'],
    },
    {
      key: 'encryption',
      kind: 'text',
      link: ['encryption'],
      clash: ['encryption'],
      conf: ['encryption'],
      normalize: value => (value.toLowerCase() === 'none' ? '' : value),
      isValid: isValidEncryption,
    },
    ...TRANSPORT_FIELDS,
    TLS_FIELD,
    ...SECURITY_FIELDS,
    PACKET_ENCODING_FIELD,
  ],
  link: {
    ...STREAM_LINK,
    schemes: ['vless'],
    // Shadowrocket writes `cipher:uuid`, where the cipher means nothing.
    readUserinfo: parts => ({ uuid: parts.at(-1) }),
    getUserinfoParts: ({ uuid }) => [uuid],
  },
  clash: { ...STREAM_CLASH, types: ['vless'] },
  conf: { ...STREAM_CONF, types: ['vless'], positionals: ['uuid'] },
  adjustParams: adjustStreamParams,
  findConflict: params =>
    params.flow && !canUseVision(params) ? 'flow' : findStreamConflict(params),
  toOutbound(server) {
    const { uuid, flow, encryption = 'none', packetEncoding } = server.params;
    // sing-box's Vision client misreads a padding header that spans TLS records.
    return flow || needsXray(server.params)
      ? buildXrayOutbound(server, { id: uuid, flow, encryption })
      : buildSingBoxOutbound(server, {
          type: 'vless',
          uuid,
          packet_encoding: packetEncoding,
        });
  },
});
