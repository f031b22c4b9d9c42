import { readFileSync } from 'node:fs';
import { countRules, parseRuleConfig } from '../../../src/formats/rules';
import { MAX_INPUT_BYTES, MAX_RULE_COUNT } from '../../../src/utils/limits';
import { runToCompletion } from '../../../src/utils/timeSlicing';

const SURGE_TEXT = readFileSync('test/fixtures/rules/surge.conf', 'utf8');
const CLASH_TEXT = readFileSync('test/fixtures/rules/clash.yaml', 'utf8');

function parseText(text, options) {
  return runToCompletion(parseRuleConfig(text, options));
}

function parseGroupLines(...lines) {
  return parseText(['[Proxy Group]', ...lines].join('\n'));
}

function createGroupChain(depth) {
  return Array.from({ length: depth }, (_, index) =>
    index === depth - 1
      ? `G${index} = select, DIRECT`
      : `G${index} = select, G${index + 1}`,
  );
}

describe('the Surge dialect', () => {
  const parsedConfig = parseText(SURGE_TEXT);

  test('resolves each policy', () => {
    expect(
      parsedConfig.rules.map(({ line, policy }) => [line, policy]),
    ).toEqual([
      [15, { action: 'reject' }],
      [16, { action: 'proxy', name: 'Video' }],
      [17, { action: 'direct' }],
      [19, { action: 'direct' }],
      [20, { action: 'reject' }],
      [21, { action: 'proxy', name: 'Video' }],
    ]);
  });

  test('reads PROXY as the selected target', () => {
    expect(parsedConfig.finalRule).toEqual({
      line: 22,
      policy: { action: 'proxy' },
    });
  });

  test('reads the options of a group', () => {
    expect(parsedConfig.groups[1]).toEqual({
      line: 11,
      name: 'Auto',
      type: 'fastest',
      members: [],
      includeAll: true,
      filter: '(?i)tokyo|osaka',
      excludeFilter: null,
      testUrl: 'https://test.example/204',
      intervalSec: 600,
      toleranceMs: 100,
    });
  });

  test('warns only about the line that cannot apply', () => {
    expect([...parsedConfig.errors, ...parsedConfig.warnings]).toEqual([
      { line: 18, reason: 'unsupported-rule-type', detail: 'USER-AGENT' },
    ]);
  });

  test('reads bare lines as rules', () => {
    expect(countRules(parseText('DOMAIN,a.com,DIRECT\n- MATCH,PROXY'))).toBe(2);
  });

  test('reads an inline rule set', () => {
    const { lists } = parseText(
      '[Rule]\nRULE-SET,Work,DIRECT\n[Ruleset Work]\nDOMAIN,a.com',
    );
    expect(lists[0].conditions).toEqual([{ type: 'domain', value: 'a.com' }]);
  });

  test('warns about a rule in a section that is ignored', () => {
    expect(parseText('[General]\nDOMAIN,a.com,DIRECT').warnings).toEqual([
      { line: 2, reason: 'outside-section' },
    ]);
  });

  test('refuses an unclosed section header', () => {
    expect(parseText('[General]\n[Rule\nFINAL,DIRECT').errors).toEqual([
      { line: 2, reason: 'invalid-section' },
    ]);
  });
});

describe('the Clash dialect', () => {
  const parsedConfig = parseText(CLASH_TEXT);

  test('numbers rules by their lines in the file', () => {
    expect(parsedConfig.rules.map(rule => rule.line)).toEqual([
      28, 29, 31, 32, 33,
    ]);
  });

  test('reads load-balance as a Fastest group with its filters', () => {
    expect(parsedConfig.groups[1]).toMatchObject({
      line: 10,
      type: 'fastest',
      includeAll: true,
      filter: 'tokyo|osaka',
      excludeFilter: 'expired',
    });
  });

  test('lists only the providers that a rule uses', () => {
    expect(parsedConfig.lists).toMatchObject([
      {
        url: 'https://lists.example/video.yaml',
        behavior: 'domain',
        intervalHours: 24,
        conditions: null,
      },
      { id: 'office', conditions: [{ type: 'ipCidr', value: '10.1.0.0/16' }] },
    ]);
  });

  test('reports invalid YAML on its own line', () => {
    const { errors } = parseText(
      'rules:\n  - DOMAIN,a.com,DIRECT\n  - "DOMAIN,b.com\n  - MATCH,DIRECT',
    );
    expect(errors).toEqual([{ line: 3, reason: 'invalid-yaml' }]);
  });

  test('replaces a binary provider with the bundled list of its name', () => {
    const { rules } = parseText(
      'rule-providers:\n  tv: {format: mrs, url: "https://a.example/netflix.mrs"}\nrules:\n  - RULE-SET,tv,PROXY',
    );
    expect(rules[0].condition).toEqual({ type: 'ruleSet', value: 'netflix' });
  });
});

describe('policies', () => {
  test('warns about a name that is neither a group nor a stored target', () => {
    const { warnings } = parseText('DOMAIN,a.com,Home\nDOMAIN,b.com,Away', {
      targetNames: ['home'],
    });
    expect(warnings).toEqual([
      { line: 2, reason: 'unknown-policy', detail: 'Away' },
    ]);
  });

  test('skips rules after the final rule', () => {
    expect(
      parseText('FINAL,DIRECT\nRULE-SET,https://a.example/x,PROXY'),
    ).toMatchObject({
      rules: [],
      lists: [],
      warnings: [{ line: 2, reason: 'after-final' }],
    });
  });

  test('keeps a list that the app lacks as a missing list', () => {
    expect(parseText('GEOSITE,unheard-of,PROXY')).toMatchObject({
      lists: [{ id: 'geosite:unheard-of', url: null, conditions: null }],
      warnings: [{ line: 1, reason: 'unknown-list' }],
    });
  });

  test('proxies the entries of a rule-set file', () => {
    expect(
      parseText('# List\nDOMAIN,a.com\nIP-CIDR,10.0.0.0/8,no-resolve'),
    ).toMatchObject({
      rules: [{ policy: { action: 'proxy' } }, { policy: { action: 'proxy' } }],
      warnings: [{ line: 2, reason: 'no-policies' }],
      errors: [],
    });
  });
});

describe('groups', () => {
  test.each([
    [['A = select, B', 'B = select, a'], 2, 'group-cycle'],
    [['A = select, A'], 2, 'group-cycle'],
    [['A = select, DIRECT', 'A = select, REJECT'], 3, 'duplicate-group'],
    [['A = selct, DIRECT'], 2, 'unknown-group-type'],
    [['A select, DIRECT'], 2, 'invalid-group'],
    [['A = url-test, PROXY, interval=soon'], 2, 'invalid-group-option'],
    [['A = url-test, policy-regex-filter=*HK'], 2, 'invalid-group-option'],
  ])('refuses %j', (lines, line, reason) => {
    expect(parseGroupLines(...lines).errors).toMatchObject([{ line, reason }]);
  });

  test('reads PROXY inside a group named Proxy as the selected target', () => {
    expect(parseGroupLines('Proxy = select, PROXY').groups[0].members).toEqual([
      { action: 'proxy', label: 'PROXY' },
    ]);
  });

  test('puts the default choice first', () => {
    const { groups } = parseGroupLines(
      'A = select, DIRECT, PROXY, policy-select-name=PROXY',
    );
    expect(groups[0].members.map(member => member.label)).toEqual([
      'PROXY',
      'DIRECT',
    ]);
  });

  test('accepts nesting 16 deep', () => {
    expect(parseGroupLines(...createGroupChain(16)).errors).toEqual([]);
  });

  test('refuses nesting 17 deep', () => {
    expect(parseGroupLines(...createGroupChain(17)).errors).toMatchObject([
      { reason: 'group-too-deep' },
    ]);
  });
});

describe('input', () => {
  test.each([
    ['Surge', SURGE_TEXT],
    ['Clash', CLASH_TEXT],
  ])('reads %s text saved on Windows', (_, text) => {
    expect(parseText(`\ufeff${text.replaceAll('\n', '\r\n')}`)).toEqual(
      parseText(text),
    );
  });

  test('reads text inside a Markdown fence', () => {
    const { finalRule } = parseText('```yaml\nrules:\n  - MATCH,DIRECT\n```');
    expect(finalRule).toEqual({ line: 3, policy: { action: 'direct' } });
  });

  test('refuses a web page', () => {
    expect(parseText('<!DOCTYPE html>\n<p>Sign in</p>').errors).toEqual([
      { line: 1, reason: 'html' },
    ]);
  });

  test('accepts the largest number of rules', () => {
    const text = 'DOMAIN,a.com,DIRECT\n'.repeat(MAX_RULE_COUNT);
    expect(countRules(parseText(text))).toBe(MAX_RULE_COUNT);
  });

  test.each([
    ['[Rule]\n', 'DOMAIN,a.com,DIRECT\n'],
    ['rules:\n', '- DOMAIN,a.com,DIRECT\n'],
  ])('refuses one rule too many under %j', (header, lineText) => {
    expect(() =>
      parseText(header + lineText.repeat(MAX_RULE_COUNT + 1)),
    ).toThrow('errors.limit.ruleCount');
  });

  test('refuses text past the size limit', () => {
    expect(() => parseText('#'.repeat(MAX_INPUT_BYTES + 1))).toThrow(
      'errors.limit.inputSize',
    );
  });
});
