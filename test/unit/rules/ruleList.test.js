import { parseRuleList } from '../../../src/formats/rules';
import { runToCompletion } from '../../../src/utils/timeSlicing';

function parseList(text, behavior = 'classical') {
  return runToCompletion(parseRuleList(text, behavior));
}

test('ignores the policy inside an entry', () => {
  expect(
    parseList('HOST-SUFFIX,a.com,Proxy\nIP-CIDR,10.0.0.0/8,no-resolve')
      .conditions,
  ).toEqual([
    { type: 'domainSuffix', value: 'a.com' },
    { type: 'ipCidr', value: '10.0.0.0/8', noResolve: true },
  ]);
});

test('reads the prefixes of a domain set', () => {
  expect(
    parseList('a.com\n.b.com\n+.c.com\n*.d.com', 'domain').conditions,
  ).toEqual([
    { type: 'domain', value: 'a.com' },
    { type: 'domainSuffix', value: 'b.com' },
    { type: 'domainSuffix', value: 'c.com' },
    { type: 'domainWildcard', value: '*.d.com' },
  ]);
});

test('reads a YAML payload', () => {
  expect(parseList("payload:\n  - '10.0.0.0/8'", 'ipcidr').conditions).toEqual([
    { type: 'ipCidr', value: '10.0.0.0/8' },
  ]);
});

test('skips a malformed entry with a warning', () => {
  expect(parseList('DOMAIN,a.com\nIP-CIDR,nonsense')).toMatchObject({
    conditions: [{ value: 'a.com' }],
    warnings: [{ line: 2, reason: 'invalid-cidr' }],
  });
});

test('skips an entry that names another list', () => {
  expect(
    parseList('DOMAIN,a.com\nRULE-SET,https://a.example/x').conditions,
  ).toHaveLength(1);
});

test.each([
  ['<html><body>Sign in</body></html>', 'rules.errors.html'],
  ['404: Not Found', 'rules.errors.noRules'],
  ['Forbidden', 'rules.errors.noRules'],
  ['{"message":"See docs.example.com"}', 'rules.errors.noRules'],
  ['{"error":"token.expired"}', 'rules.errors.noRules'],
  ['', 'rules.errors.noRules'],
])('refuses the body %j', (text, code) => {
  expect(() => parseList(text, 'domain')).toThrow(code);
});
