import { PASSWORD_FIELD, PASSWORD_USERINFO } from './shared/credentials';
import { defineProtocol } from './shared/defineProtocol';
import { buildSingBoxOutbound } from './shared/singBoxOutbound';
import {
  SECURITY_FIELDS,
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
  key: 'trojan',
  label: 'Trojan',
  shortLabel: 'TJ',
  fields: [
    PASSWORD_FIELD,
    ...TRANSPORT_FIELDS,
    // Clash, Surge and Loon use TLS for Trojan whatever their `tls` key says.
    { ...TLS_FIELD, defaultValue: true, clash: [], conf: [] },
    ...SECURITY_FIELDS,
  ],
  link: {
    ...STREAM_LINK,
    ...PASSWORD_USERINFO,
    schemes: ['trojan'],
    defaultPorts: { trojan: 443 },
  },
  clash: {
    ...STREAM_CLASH,
    types: ['trojan'],
    handledOptions: TLS_FIELD.clash,
  },
  conf: {
    ...STREAM_CONF,
    types: ['trojan'],
    positionals: ['password'],
    handledOptions: [...STREAM_CONF.handledOptions, ...TLS_FIELD.conf],
  },
  adjustParams: adjustStreamParams,
  findConflict: findStreamConflict,
  toOutbound(server) {
    const { password } = server.params;
    return needsXray(server.params)
      ? buildXrayOutbound(server, { password })
      : buildSingBoxOutbound(server, { type: 'trojan', password });
  },
});
