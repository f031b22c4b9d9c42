import { getTlsServerName } from '../../../src/formats/protocols';
import cases from '../../fixtures/formats/cases.json';
import { parseText } from './serverHelpers';

const ABSENT_VALUES = {
  alterId: 0,
  flow: '',
  insecure: false,
  password: '',
  shortId: '',
  tls: false,
  username: '',
};

function flattenServer(server) {
  const { params, ...address } = server;
  const sni = getTlsServerName(server);
  return { ...ABSENT_VALUES, ...address, ...params, sni };
}

test.each(cases)('$id: $why', ({ input, servers, skipped }) => {
  const result = parseText(input);

  expect(result.servers.map(flattenServer)).toMatchObject(servers);
  expect(result.skipped).toHaveLength(skipped);
});
