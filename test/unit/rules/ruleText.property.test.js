import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { parseRuleConfig, parseRuleValue } from '../../../src/formats/rules';
import {
  ERROR_REASONS,
  WARNING_REASONS,
} from '../../../src/formats/rules/problems';
import translations from '../../../src/locales/en/rules.json';
import { runToCompletion } from '../../../src/utils/timeSlicing';

fc.configureGlobal({ seed: 7, numRuns: 200 });

const FIXTURE_TEXTS = ['surge.conf', 'clash.yaml'].map(fileName =>
  readFileSync(`test/fixtures/rules/${fileName}`, 'utf8'),
);

const ruleArbitrary = fc
  .tuple(
    fc.oneof(
      fc.domain().map(value => ['DOMAIN', 'domain', value]),
      fc.domain().map(value => ['DOMAIN-SUFFIX', 'domainSuffix', value]),
      fc
        .tuple(fc.ipV4(), fc.nat(32))
        .map(parts => ['IP-CIDR', 'ipCidr', parts.join('/')]),
      fc
        .integer({ min: 1, max: 65535 })
        .map(port => ['DST-PORT', 'port', `${port}`]),
    ),
    fc.constantFrom('proxy', 'direct', 'reject'),
    fc.constantFrom(',', ', ', ' , '),
    fc.constantFrom('', ' ', ' # comment'),
  )
  .map(([[kind, type, value], action, separator, suffix]) => ({
    text: [kind, value, action.toUpperCase()].join(separator) + suffix,
    expected: { condition: { type, value }, policy: { action } },
  }));

const dialectArbitrary = fc.constantFrom(
  { header: '[Rule]', prefix: '' },
  { header: 'rules:', prefix: '  - ' },
);

function parseText(text) {
  return runToCompletion(parseRuleConfig(text));
}

function formatConfig({ header, prefix }, lineTexts) {
  return [header, ...lineTexts.map(text => prefix + text)].join('\n');
}

test('generated rules read back with their lines, in either dialect', () => {
  fc.assert(
    fc.property(dialectArbitrary, fc.array(ruleArbitrary), (dialect, rules) => {
      const text = formatConfig(
        dialect,
        rules.map(rule => rule.text),
      );
      expect(parseText(text).rules).toEqual(
        rules.map(({ expected }, index) => ({ line: index + 2, ...expected })),
      );
    }),
  );
});

test('a malformed line is reported at its position and nowhere else', () => {
  fc.assert(
    fc.property(
      dialectArbitrary,
      fc.array(ruleArbitrary),
      fc.nat(),
      (dialect, rules, seed) => {
        const index = seed % (rules.length + 1);
        const lineTexts = rules.map(rule => rule.text);
        lineTexts.splice(index, 0, 'IP-CIDR,10.0.0.0/99,DIRECT');
        const { errors } = parseText(formatConfig(dialect, lineTexts));
        expect(errors.map(error => error.line)).toEqual([index + 2]);
      },
    ),
  );
});

test('corrupted text yields only known problems on existing lines', () => {
  const noise = fc.string({
    unit: fc.constantFrom(...'a1,()[]{}"\':=-#*&!\\/ \t\né'),
  });
  fc.assert(
    fc.property(
      fc.constantFrom(...FIXTURE_TEXTS),
      fc.nat(),
      fc.nat(20),
      noise,
      (original, seed, removedLength, inserted) => {
        const offset = seed % original.length;
        const text =
          original.slice(0, offset) +
          inserted +
          original.slice(offset + removedLength);
        const { errors, warnings } = parseText(text);
        for (const { line, reason } of [...errors, ...warnings]) {
          expect([...ERROR_REASONS, ...WARNING_REASONS]).toContain(reason);
          expect(text.split('\n')[line - 1].trim()).not.toBe('');
        }
      },
    ),
    { numRuns: 600 },
  );
});

test('a normalized user value normalizes to itself', () => {
  const matchTypes = fc.constantFrom(
    'domain',
    'domainSuffix',
    'keyword',
    'ipCidr',
  );
  const texts = fc.oneof(
    fc.webUrl(),
    fc.ipV6(),
    fc.string({ unit: 'grapheme' }),
  );
  fc.assert(
    fc.property(matchTypes, texts, (matchType, text) => {
      const { value } = parseRuleValue(matchType, text);
      fc.pre(value !== undefined);
      expect(parseRuleValue(matchType, value)).toEqual({ value });
    }),
  );
});

test('every problem has a message', () => {
  expect(Object.keys(translations.problems)).toEqual(
    expect.arrayContaining([...ERROR_REASONS, ...WARNING_REASONS]),
  );
});
