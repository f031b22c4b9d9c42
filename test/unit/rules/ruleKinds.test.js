import { parseRuleConfig } from '../../../src/formats/rules';
import { runToCompletion } from '../../../src/utils/timeSlicing';

function parseLine(lineText) {
  return runToCompletion(parseRuleConfig(`[Rule]\n${lineText}`));
}

test.each([
  ['DOMAIN,WWW.Example.com.', 'domain', 'www.example.com'],
  ['host,example.com', 'domain', 'example.com'],
  ['DOMAIN,*.example.com', 'domainWildcard', '*.example.com'],
  ['DOMAIN-SUFFIX,.example.com', 'domainSuffix', 'example.com'],
  ['HOST-SUFFIX,пример.рф', 'domainSuffix', 'xn--e1afmkfd.xn--p1ai'],
  ['DOMAIN-KEYWORD,Google', 'keyword', 'google'],
  ['DOMAIN-WILDCARD,cdn?.*.com', 'domainWildcard', 'cdn?.*.com'],
  ['DOMAIN-REGEX,^a{1,3}\\.com$', 'domainRegex', '^a{1,3}\\.com$'],
  ['DOMAIN-REGEX,"(?i)^a,b$"', 'domainRegex', '(?i)^a,b$'],
  ['IP-CIDR,10.0.0.0/8', 'ipCidr', '10.0.0.0/8'],
  ['IP-CIDR,10.0.0.1', 'ipCidr', '10.0.0.1/32'],
  ['IP-CIDR,2001:DB8:0::/48', 'ipCidr', '2001:db8::/48'],
  ['IP-CIDR6,::1', 'ipCidr', '::1/128'],
  ['IP6-CIDR,::/0', 'ipCidr', '::/0'],
  ['GEOIP,cn', 'geoip', 'CN'],
  ['GEOIP,private', 'ruleSet', 'lan'],
  ['DST-PORT,443', 'port', '443'],
  ['DEST-PORT,>=1024', 'port', '1024-65535'],
  ['SRC-PORT,1000-2000', 'sourcePort', '1000-2000'],
  ['NETWORK,UDP', 'network', 'udp'],
  ['PROTOCOL,tcp', 'network', 'tcp'],
  ['PROCESS-NAME,com.UCMobile', 'app', 'com.UCMobile'],
  ['GEOSITE,category-ads-all', 'ruleSet', 'ads'],
  ['RULE-SET,https://a.example/x y', 'list', 'https://a.example/x%20y'],
  ['RULE-SET,LAN', 'ruleSet', 'lan'],
  ['DOMAIN-SET,https://a.example/x', 'list', 'https://a.example/x'],
])('reads %s', (conditionText, type, value) => {
  expect(parseLine(`${conditionText},DIRECT`)).toMatchObject({
    rules: [{ line: 2, condition: { type, value } }],
    warnings: [],
    errors: [],
  });
});

test('reads a list of ports as alternatives', () => {
  expect(parseLine('DST-PORT,80/8000-8080,DIRECT').rules[0].condition).toEqual({
    type: 'or',
    conditions: [
      { type: 'port', value: '80' },
      { type: 'port', value: '8000-8080' },
    ],
  });
});

test('reads nested logic with its options', () => {
  const { rules } = parseLine(
    'AND,((NOT,((GEOIP,CN,no-resolve))), (OR,((DST-PORT,443),(NETWORK,UDP)))),REJECT',
  );
  expect(rules[0].condition).toEqual({
    type: 'and',
    conditions: [
      {
        type: 'not',
        conditions: [{ type: 'geoip', value: 'CN', noResolve: true }],
      },
      {
        type: 'or',
        conditions: [
          { type: 'port', value: '443' },
          { type: 'network', value: 'udp' },
        ],
      },
    ],
  });
});

test.each([
  ['just some words', 'not-a-rule'],
  ['DOMAIN，example.com，DIRECT', 'not-a-rule'],
  ['DOMAIN-SUFIX,example.com,DIRECT', 'unknown-rule-type'],
  ['DOMAIN,,DIRECT', 'missing-value'],
  ['DOMAIN,example.com', 'missing-policy'],
  ['IP-CIDR,10.0.0.0/8,no-resolve', 'missing-policy'],
  ['USER-AGENT,Instagram*', 'missing-policy'],
  ['FINAL', 'missing-policy'],
  ['DOMAIN,two words,DIRECT', 'invalid-domain'],
  ['DOMAIN,https://example.com/,DIRECT', 'invalid-domain'],
  ['IP-CIDR,10.0.0.0/33,DIRECT', 'invalid-cidr'],
  ['IP-CIDR,300.1.1.1/8,DIRECT', 'invalid-cidr'],
  ['IP-CIDR,10.1.1/24,DIRECT', 'invalid-cidr'],
  ['DST-PORT,70000,DIRECT', 'invalid-port'],
  ['DST-PORT,90-80,DIRECT', 'invalid-port'],
  ['DOMAIN-REGEX,(open,DIRECT', 'invalid-regex'],
  ['AND,((DOMAIN,a.com),(NETWORK,UDP),DIRECT', 'invalid-logic'],
  ['NOT,((DOMAIN,a.com),(DOMAIN,b.com)),DIRECT', 'invalid-logic'],
  ['RULE-SET,ftp://a.example/x,DIRECT', 'invalid-url'],
])('refuses the malformed line %s', (lineText, reason) => {
  expect(parseLine(lineText)).toMatchObject({
    rules: [],
    errors: [{ line: 2, reason }],
  });
});

test.each([
  ['USER-AGENT,Instagram*,DIRECT', 'unsupported-rule-type'],
  ['URL-REGEX,^https?://a\\.com/(x|y){1,2},REJECT', 'unsupported-rule-type'],
  ['SCRIPT,check,DIRECT', 'unsupported-rule-type'],
  ['IP-ASN,64496,DIRECT', 'unsupported-rule-type'],
  ['PROTOCOL,QUIC,REJECT', 'unsupported-rule-type'],
  ['IP-CIDR,10.0.0.0/8,DIRECT,src', 'unsupported-rule-type'],
  ['NOT,((USER-AGENT,Safari*)),REJECT', 'unsupported-rule-type'],
  ['DOMAIN-REGEX,^(?!www).*,DIRECT', 'unsupported-regex'],
  ['DOMAIN-SUFFIX,/,PROXY', 'unmatchable-domain'],
  ['GEOIP,ZZ,DIRECT', 'unknown-country'],
  ['PROCESS-NAME,Google Chrome Helper,DIRECT', 'invalid-app'],
])('skips %s with a warning', (lineText, reason) => {
  expect(parseLine(lineText)).toMatchObject({
    rules: [],
    warnings: [{ line: 2, reason }],
    errors: [],
  });
});

test('refuses logic nested past the limit', () => {
  const depth = 17;
  const lineText = `${'NOT,(('.repeat(depth)}DOMAIN,a.com${'))'.repeat(depth)},DIRECT`;
  expect(parseLine(lineText).errors).toMatchObject([
    { reason: 'invalid-logic' },
  ]);
});

test('refuses a line past the length limit', () => {
  const { errors } = parseLine(`DOMAIN-REGEX,${'(a|b)'.repeat(5000)},DIRECT`);
  expect(errors).toEqual([{ line: 2, reason: 'line-too-long' }]);
});

test('keeps the token of a misplaced URL out of the problem', () => {
  const { errors } = parseLine('DOMAIN,https://a.example/?token=secret,DIRECT');
  expect(errors[0].detail).toBe('https://…');
});
