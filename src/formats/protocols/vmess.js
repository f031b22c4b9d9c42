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

export default defineProtocol({
  key: 'vmess',
  label: 'VMess',
  shortLabel: 'VM',
  fields: [
    USER_ID_FIELD,
    {
      key: 'method',
      kind: 'choice',
      choices: [
        'auto',
        'aes-128-gcm',
        'chacha20-poly1305',
        'aes-128-cfb',
        'none',
        'zero',
      ],
      aliases: { 'chacha20-ietf-poly1305': 'chacha20-poly1305' },
      defaultValue: 'auto',
      link: ['encryption', 'scy'],
      clash: ['cipher'],
      conf: ['method', 'encrypt-method'],
    },
    {
      key: 'alterId',
      kind: 'number',
      defaultValue: 0,
      link: ['alterId', 'aid'],
      clash: ['alterId'],
      conf: ['alterId'],
    },
    ...TRANSPORT_FIELDS,
    TLS_FIELD,
    ...SECURITY_FIELDS,
    PACKET_ENCODING_FIELD,
  ],
  link: {
    ...STREAM_LINK,
    schemes: ['vmess'],
    // Shadowrocket writes `cipher:uuid`.
    readUserinfo: parts => ({ method: parts.at(-2), uuid: parts.at(-1) }),
    getUserinfoParts: ({ uuid }) => [uuid],
  },
  clash: { ...STREAM_CLASH, types: ['vmess'] },
  conf: {
    ...STREAM_CONF,
    types: ['vmess'],
    positionals: ['method', 'uuid'],
    readOptions(params, options) {
      STREAM_CONF.readOptions(params, options);
      // sing-box sends the header from before AEAD at any alterId above 0.
      if (options.get('vmess-aead') === 'false') {
        params.alterId ??= 1;
      }
    },
  },
  adjustParams: adjustStreamParams,
  findConflict: params =>
    params.method === 'aes-128-cfb' && needsXray(params)
      ? 'method'
      : findStreamConflict(params),
  toOutbound(server) {
    const { uuid, method, alterId, packetEncoding } = server.params;
    // Xray always sends the AEAD header, which servers accept at any alterId.
    return needsXray(server.params)
      ? buildXrayOutbound(server, { id: uuid, security: method })
      : buildSingBoxOutbound(server, {
          type: 'vmess',
          uuid,
          security: method,
          alter_id: alterId,
          packet_encoding: packetEncoding,
        });
  },
});
