import { compileTunnelConfig, findRoutingProblems } from '../../../src/routing';
import { createRoutingInput } from '../../support/routingInput';

const LIST_URL = 'https://lists.test/media.list';

function compileConfigRules(configRules, listText) {
  const input = createRoutingInput({
    configRules,
    listTextsByUrl: { [LIST_URL]: listText },
  });
  return compileTunnelConfig(input).rules.filter(rule => rule.id === 'config');
}

describe('runs', () => {
  test('consecutive lines of one type and policy share a condition', () => {
    expect(
      compileConfigRules(['DOMAIN,a.test,REJECT', 'DOMAIN,b.test,REJECT']),
    ).toEqual([
      {
        id: 'config',
        action: 'reject',
        conditions: [{ type: 'domain', values: ['a.test', 'b.test'] }],
      },
    ]);
  });

  test('lines are not merged across another policy', () => {
    const rules = compileConfigRules([
      'DOMAIN,a.test,REJECT',
      'DOMAIN,b.test,DIRECT',
      'DOMAIN,b.test,REJECT',
    ]);
    expect(rules.map(rule => rule.action)).toEqual([
      'reject',
      'direct',
      'reject',
    ]);
  });

  test('no-resolve starts a new run', () => {
    const [rule] = compileConfigRules([
      'GEOIP,DE,DIRECT',
      'GEOIP,AT,DIRECT,no-resolve',
    ]);
    expect(rule.conditions).toEqual([
      { type: 'geoip', values: ['DE'] },
      { type: 'geoip', values: ['AT'], noResolve: true },
    ]);
  });

  test('operands of AND stay separate', () => {
    const [rule] = compileConfigRules([
      'AND,((DOMAIN-KEYWORD,a),(DOMAIN-KEYWORD,b)),REJECT',
    ]);
    expect(rule.conditions[0].conditions).toEqual([
      { type: 'keyword', values: ['a'] },
      { type: 'keyword', values: ['b'] },
    ]);
  });

  test('the JSON of a long config is smaller than its text', () => {
    const lines = Array.from(
      { length: 5000 },
      (_, index) => `DOMAIN-SUFFIX,ad${index}.test,REJECT`,
    );
    expect(JSON.stringify(compileConfigRules(lines)).length).toBeLessThan(
      lines.join('\n').length / 2,
    );
  });
});

describe('lists', () => {
  test('a list is expanded in place, and passes no-resolve to its addresses', () => {
    const [rule] = compileConfigRules(
      [`RULE-SET,${LIST_URL},DIRECT,no-resolve`],
      'DOMAIN,a.test\nIP-CIDR,20.0.0.0/8',
    );
    expect(rule.conditions).toEqual([
      { type: 'domain', values: ['a.test'] },
      { type: 'ipCidr', values: ['20.0.0.0/8'], noResolve: true },
    ]);
  });

  test('a list inside a logical rule is one operand', () => {
    const [rule] = compileConfigRules(
      [`NOT,((RULE-SET,${LIST_URL})),DIRECT`],
      'DOMAIN,a.test',
    );
    expect(rule.conditions[0].conditions).toEqual([
      { type: 'list', conditions: [{ type: 'domain', values: ['a.test'] }] },
    ]);
  });

  test("a list's URL, which can hold a token, stays out of the rules", () => {
    const rules = compileConfigRules([`RULE-SET,${LIST_URL},PROXY`]);
    expect(JSON.stringify(rules)).not.toContain('lists.test');
  });
});

describe('FINAL,DIRECT', () => {
  function createInput(listPolicy, listText) {
    return createRoutingInput({
      configRules: [`RULE-SET,${LIST_URL},${listPolicy}`, 'FINAL,DIRECT'],
      listTextsByUrl: { [LIST_URL]: listText },
    });
  }

  test.each([
    [
      "gives way while a proxy rule's list is missing",
      'PROXY',
      undefined,
      'proxy',
    ],
    [
      'applies once that list is downloaded',
      'PROXY',
      'DOMAIN,a.test',
      'direct',
    ],
    [
      "applies while only a reject rule's list is missing",
      'REJECT',
      undefined,
      'direct',
    ],
  ])('%s', (_, listPolicy, listText, expectedAction) => {
    const { rules } = compileTunnelConfig(createInput(listPolicy, listText));
    expect(rules.at(-1).action).toBe(expectedAction);
  });

  test('the override is reported with the missing list', () => {
    expect(findRoutingProblems(createInput('PROXY'))).toMatchObject({
      missingListIds: [LIST_URL],
      isFinalOverridden: true,
    });
  });
});
