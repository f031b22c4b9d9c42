import fc from 'fast-check';
import { parse, stringify } from 'yaml';
import { parseYamlSections } from '../../../src/formats/yamlSections';
import { runToCompletion } from '../../../src/utils/timeSlicing';

function parseList(text) {
  return runToCompletion(parseYamlSections(text, ['list'])).list;
}

test('reads any list as the yaml library reads the whole file', () => {
  const text = fc.string({
    unit: fc.constantFrom(...'ab1 .,:#-*&!\'"[]{}\\'),
  });
  const item = fc.oneof(text, fc.record({ name: text, tags: fc.array(text) }));
  const options = fc.record({
    collectionStyle: fc.constantFrom('block', 'flow'),
    lineWidth: fc.constantFrom(0, 20),
  });

  fc.assert(
    fc.property(fc.array(item), options, (list, stringifyOptions) => {
      const body = stringify(list, stringifyOptions).replace(/^(?=.)/gm, '  ');
      const file = `before: 1\nlist:\n${body}after: 2\n`;
      const expected = parse(file, {
        schema: 'failsafe',
        customTags: ['null'],
      });
      expect(parseList(file).value).toEqual(expected.list);
    }),
    { seed: 20270108, numRuns: 500 },
  );
});

test.each([
  ['block', 'list:\n  - a # first\n\n  # note\n  - b\nafter: 1'],
  ['flow', 'list: [\n  a, # first\n\n  # note\n  b,\n]\nafter: 1'],
])('gives the line of each item of a %s list', (_, text) => {
  expect(parseList(text)).toEqual({
    line: 1,
    value: ['a', 'b'],
    itemLines: [2, 5],
    errorLines: [],
  });
});

test('leaves out only the invalid item', () => {
  expect(parseList('list:\n- {a: 1}\n- {b: "2}\n- {c: 3}')).toMatchObject({
    value: [{ a: '1' }, { c: '3' }],
    errorLines: [3],
  });
});

test('ignores invalid YAML in other sections', () => {
  expect(parseList('dns: {a: [\nlist:\n- a').value).toEqual(['a']);
});

test('reads a file that is indented as a whole', () => {
  expect(parseList('---\n  port: 1\n  list:\n    - a\n').value).toEqual(['a']);
});

test('merges an anchor from an earlier batch', () => {
  const text = `list:\n- &base {a: 1, b: 1}\n${'- {b: 2, <<: *base}\n'.repeat(1000)}`;

  expect(parseList(text).value[1000]).toEqual({ a: '1', b: '2' });
});

test('refuses nesting that would exhaust the stack', () => {
  expect(parseList(`list:\n- ${'['.repeat(60_000)}`).errorLines).toEqual([2]);
});

test('refuses aliases that expand exponentially', () => {
  const levels = Array.from(
    { length: 40 },
    (_, index) =>
      `k${index + 1}: &k${index + 1} {a: *k${index}, b: *k${index}}`,
  );
  const text = ['k0: &k0 a', ...levels, 'list:', '- *k40'].join('\n');

  expect(parseList(text).errorLines).toEqual([43]);
});

test.each([
  ['block', 'base: &base\n  - a\n  - b'],
  ['flow', 'base: &base [a, b]'],
])('resolves an alias of a whole %s list', (_, definition) => {
  expect(parseList(`${definition}\nlist:\n- {tags: *base}`).value).toEqual([
    { tags: ['a', 'b'] },
  ]);
});
