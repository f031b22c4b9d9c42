import { PASSWORD_FIELD, PASSWORD_USERINFO } from './shared/credentials';
import { defineProtocol } from './shared/defineProtocol';
import { buildSingBoxOutbound } from './shared/singBoxOutbound';
import {
  FINGERPRINT_FIELD,
  FIXED_TLS_FIELD,
  TLS_OPTION_FIELDS,
} from './shared/tlsFields';

export default defineProtocol({
  key: 'anytls',
  label: 'AnyTLS',
  shortLabel: 'AT',
  fields: [
    PASSWORD_FIELD,
    FIXED_TLS_FIELD,
    ...TLS_OPTION_FIELDS,
    FINGERPRINT_FIELD,
  ],
  link: {
    ...PASSWORD_USERINFO,
    schemes: ['anytls'],
    defaultPorts: { anytls: 443 },
  },
  clash: { types: ['anytls'] },
  conf: { types: ['anytls'], positionals: ['password'] },
  toOutbound(server) {
    const { password } = server.params;
    return buildSingBoxOutbound(server, { type: 'anytls', password });
  },
});
