import { parseDestination, parseRuleValue } from '../../../src/formats/rules';

test.each([
  ['domain', ' https://user@WWW.Example.org:8443/a?b#c ', 'www.example.org'],
  ['domain', 'bücher.example', 'xn--bcher-kva.example'],
  ['domainSuffix', '*.example.org', 'example.org'],
  ['domainSuffix', 'example.org/path', 'example.org'],
  ['keyword', 'Bank', 'bank'],
  ['ipCidr', '10.1.2.3', '10.1.2.3/32'],
  ['ipCidr', 'http://[2001:db8::1]:8080/', '2001:db8::1/128'],
  ['geoip', 'de', 'DE'],
  ['app', 'com.Example.app', 'com.Example.app'],
  ['ruleSet', 'netflix', 'netflix'],
])('normalizes the %s value %j', (matchType, text, value) => {
  expect(parseRuleValue(matchType, text)).toEqual({ value });
});

test.each([
  ['domain', ' ', 'missing-value'],
  ['domain', 'a.com,b.com', 'invalid-domain'],
  ['domain', '10.0.0.1', 'address-as-domain'],
  ['keyword', 'two words', 'invalid-keyword'],
  ['ipCidr', 'example.org', 'invalid-cidr'],
  ['geoip', 'Germany', 'unknown-country'],
  ['app', 'My App', 'invalid-app'],
  ['ruleSet', 'unheard-of', 'unknown-list'],
])('refuses the %s value %j', (matchType, text, reason) => {
  expect(parseRuleValue(matchType, text)).toEqual({ reason });
});

test.each([
  ['example.org', { host: 'example.org', port: 443 }],
  ['http://nas/', { host: 'nas', port: 80 }],
  ['10.0.0.1:22', { host: '10.0.0.1', port: 22 }],
  ['2001:db8::1', { host: '2001:db8::1', port: 443 }],
  ['example.org:70000', null],
  ['two words', null],
  ['', null],
])('reads the destination %j', (text, expected) => {
  expect(parseDestination(text)).toEqual(expected);
});
