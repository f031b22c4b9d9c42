import { LOGIN_FIELDS, LOGIN_USERINFO } from './shared/credentials';
import { defineProtocol } from './shared/defineProtocol';
import { HEADERS_FIELD, toHeaderObject } from './shared/httpRequest';
import { buildSingBoxOutbound } from './shared/singBoxOutbound';
import {
  TLS_FIELD,
  TLS_OPTION_FIELDS,
  createTlsReader,
} from './shared/tlsFields';

const readTls = createTlsReader('https');

export default defineProtocol({
  key: 'http',
  label: 'HTTP',
  shortLabel: 'HT',
  fields: [
    ...LOGIN_FIELDS,
    { ...HEADERS_FIELD, clash: ['headers'], conf: ['headers'] },
    TLS_FIELD,
    ...TLS_OPTION_FIELDS,
  ],
  link: {
    ...LOGIN_USERINFO,
    schemes: ['http', 'https'],
    defaultPorts: { http: 80, https: 443 },
    getScheme: params => (params.tls ? 'https' : 'http'),
    handledOptions: ['security'],
    readOptions: readTls,
    writeOptions: (params, options) => options.delete('tls'),
  },
  clash: { types: ['http', 'https'], readOptions: readTls },
  conf: {
    types: ['http', 'https'],
    positionals: ['username', 'password'],
    readOptions: readTls,
  },
  toOutbound(server) {
    const { username, password, headers } = server.params;
    return buildSingBoxOutbound(server, {
      type: 'http',
      username,
      password,
      headers: headers && toHeaderObject(headers),
    });
  },
});
