import { collectAdDomains } from '../../../scripts/rule-data/adDomains';

function createRule(type, urlFilter, conditions = {}) {
  return { action: { type }, condition: { urlFilter, ...conditions } };
}

function collectActions(adGuardRules, options) {
  return Object.fromEntries(
    collectAdDomains({
      adGuardRules,
      extraDomains: [],
      allowedDomains: [],
      siteDomains: new Set(),
      ...options,
    }),
  );
}

test.each([
  ['a whole-domain rule', {}],
  ['a third-party rule', { domainType: 'thirdParty' }],
])('%s blocks', (_, conditions) => {
  expect(
    collectActions([createRule('block', '||ads.com^', conditions)]),
  ).toEqual({ 'ads.com': 'block' });
});

test.each([
  ['a path', createRule('block', '||news.com/ads^')],
  [
    'an initiator',
    createRule('block', '||imgur.com^', { initiatorDomains: ['a.com'] }),
  ],
  [
    'a resource type',
    createRule('allow', '||ads.com^', { resourceTypes: ['image'] }),
  ],
  ['an address', createRule('block', '||20.0.0.1^')],
  ['a shared CDN', createRule('block', '||cloudfront.net^')],
])('a rule for %s is ignored', (_, rule) => {
  expect(collectActions([rule])).toEqual({});
});

test('a third-party rule does not block a listed site', () => {
  const rules = [
    createRule('block', '||shop.com^', { domainType: 'thirdParty' }),
  ];
  expect(collectActions(rules, { siteDomains: new Set(['shop.com']) })).toEqual(
    {},
  );
});

test('an exception overrides the blocks under it', () => {
  const rules = [
    createRule('allow', '||bank.com^'),
    createRule('block', '||tms.bank.com^'),
  ];
  expect(collectActions(rules)).toEqual({ 'bank.com': 'allow' });
});

test('our own lists override AdGuard', () => {
  const rules = [
    createRule('block', '||t.co^'),
    createRule('allow', '||tracker.com^'),
  ];
  expect(
    collectActions(rules, {
      allowedDomains: ['t.co'],
      extraDomains: ['tracker.com'],
    }),
  ).toEqual({
    't.co': 'allow',
    'tracker.com': 'block',
  });
});
