import {
  PASSWORD_FIELD,
  UUID_FIELD,
  splitUserinfo,
} from './shared/credentials';
import { defineProtocol } from './shared/defineProtocol';
import { buildSingBoxOutbound } from './shared/singBoxOutbound';
import { FIXED_TLS_FIELD, TLS_OPTION_FIELDS } from './shared/tlsFields';

/** Version 4 authenticates with a lone token, and sing-box has only version 5. */
const VERSION_4_PROBLEM = { reason: 'unsupported-protocol', detail: 'TUIC v4' };

function rejectToken(params, options) {
  return options.has('token') && !params.uuid ? VERSION_4_PROBLEM : null;
}

export default defineProtocol({
  key: 'tuic',
  label: 'TUIC',
  shortLabel: 'TU',
  fields: [
    UUID_FIELD,
    PASSWORD_FIELD,
    {
      key: 'congestion',
      kind: 'choice',
      choices: ['cubic', 'bbr', 'new_reno'],
      aliases: { newreno: 'new_reno', 'new-reno': 'new_reno' },
      defaultValue: 'cubic',
      link: [
        'congestion_control',
        'congestion-control',
        'congestion_controller',
        'congestion-controller',
      ],
      clash: ['congestion-controller'],
      conf: ['congestion-controller', 'congestion-control'],
    },
    {
      key: 'udpRelayMode',
      kind: 'choice',
      choices: ['native', 'quic'],
      defaultValue: 'native',
      link: ['udp_relay_mode', 'udp-relay-mode'],
      clash: ['udp-relay-mode'],
      conf: ['udp-relay-mode'],
    },
    FIXED_TLS_FIELD,
    ...TLS_OPTION_FIELDS,
    {
      key: 'disableSni',
      kind: 'boolean',
      link: ['disable_sni', 'disable-sni'],
      clash: ['disable-sni'],
    },
  ],
  link: {
    schemes: ['tuic'],
    readUserinfo(parts) {
      const { head, tail } = splitUserinfo(parts);
      return { uuid: head, password: tail };
    },
    getUserinfoParts: ({ uuid, password }) => [uuid, password],
    readOptions: ({ uuid, password }) =>
      uuid && !password ? VERSION_4_PROBLEM : null,
  },
  clash: { types: ['tuic'], readOptions: rejectToken },
  conf: {
    types: ['tuic', 'tuic-v5'],
    positionals: [],
    readOptions: rejectToken,
  },
  toOutbound(server) {
    // QUIC needs an ALPN, and TUIC servers conventionally use h3.
    const params = { alpn: ['h3'], ...server.params };
    return buildSingBoxOutbound(
      { ...server, params },
      {
        type: 'tuic',
        uuid: params.uuid,
        password: params.password,
        congestion_control: params.congestion,
        udp_relay_mode: params.udpRelayMode,
      },
    );
  },
});
