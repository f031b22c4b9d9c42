import { LOGIN_FIELDS, LOGIN_USERINFO } from './shared/credentials';
import { defineProtocol } from './shared/defineProtocol';
import { buildSingBoxOutbound } from './shared/singBoxOutbound';
import {
  TLS_FIELD,
  TLS_OPTION_FIELDS,
  createTlsReader,
} from './shared/tlsFields';

const readTls = createTlsReader('socks5-tls');

export default defineProtocol({
  key: 'socks5',
  label: 'SOCKS5',
  shortLabel: 'S5',
  fields: [...LOGIN_FIELDS, TLS_FIELD, ...TLS_OPTION_FIELDS],
  link: {
    ...LOGIN_USERINFO,
    schemes: ['socks5', 'socks', 'socks5h'],
    handledOptions: ['security'],
    readOptions: readTls,
  },
  clash: { types: ['socks5'] },
  conf: {
    types: ['socks5', 'socks5-tls'],
    positionals: ['username', 'password'],
    readOptions: readTls,
  },
  toOutbound(server) {
    const { username, password } = server.params;
    return buildSingBoxOutbound(server, { type: 'socks', username, password });
  },
});
