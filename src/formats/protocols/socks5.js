import { LOGIN_FIELDS, LOGIN_USERINFO } from './shared/credentials';
import { defineProtocol } from './shared/defineProtocol';
import { buildSingBoxOutbound } from './shared/singBoxOutbound';

export default defineProtocol({
  key: 'socks5',
  label: 'SOCKS5',
  shortLabel: 'S5',
  fields: LOGIN_FIELDS,
  link: { ...LOGIN_USERINFO, schemes: ['socks5', 'socks', 'socks5h'] },
  clash: { types: ['socks5'] },
  conf: { types: ['socks5'], positionals: ['username', 'password'] },
  toOutbound(server) {
    const { username, password } = server.params;
    return buildSingBoxOutbound(server, { type: 'socks', username, password });
  },
});
