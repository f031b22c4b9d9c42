import { listRuleScopes } from '../../../src/formats/rules';

test.each([
  [
    { host: 'www.bbc.co.uk' },
    ['domainSuffix bbc.co.uk', 'domain www.bbc.co.uk'],
  ],
  [
    { host: 'www.ada.github.io' },
    ['domainSuffix ada.github.io', 'domain www.ada.github.io'],
  ],
  [{ host: 'github.io' }, ['domain github.io']],
  [{ host: 'nas' }, ['domain nas']],
  [{ host: '', ip: '203.0.113.7' }, ['ipCidr 203.0.113.7/32']],
  [{ host: '2001:db8::1' }, ['ipCidr 2001:db8::1/128']],
  [
    { host: 'nas', appPackage: 'com.example.files' },
    ['domain nas', 'app com.example.files'],
  ],
])('lists the scopes of %j', (connection, expected) => {
  const scopes = listRuleScopes(connection);
  expect(scopes.map(({ matchType, value }) => `${matchType} ${value}`)).toEqual(
    expected,
  );
});
