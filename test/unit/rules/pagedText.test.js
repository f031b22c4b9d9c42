import fc from 'fast-check';
import {
  editPage,
  joinPages,
  openNextPage,
  openPageAtLine,
  openPreviousPage,
} from '../../../src/utils/pagedText';

function createText(lineCount) {
  return Array.from(
    { length: lineCount },
    (_, index) => `line ${index + 1}`,
  ).join('\n');
}

test('a short text is one page', () => {
  expect(openPageAtLine('a\nb\n', 1)).toEqual({
    before: '',
    page: 'a\nb\n',
    after: '',
    firstLine: 1,
  });
});

test('the opened page holds the requested line at its number', () => {
  const text = createText(1000);
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1000 }), line => {
      const { page, firstLine } = openPageAtLine(text, line);
      expect(page.split('\n')[line - firstLine]).toBe(`line ${line}`);
    }),
    { seed: 7, examples: [[100], [101], [1000]] },
  );
});

test('turning every page loses no text', () => {
  const lineArbitrary = fc.constantFrom(
    '',
    'a',
    'b'.repeat(9000),
    '😀'.repeat(15_000),
    '\n'.repeat(99),
  );
  fc.assert(
    fc.property(fc.array(lineArbitrary), lineTexts => {
      const text = lineTexts.join('\n');
      let pagedText = openPageAtLine(text, 1);
      while (pagedText.after) {
        pagedText = openNextPage(pagedText);
        expect(pagedText.page.isWellFormed()).toBe(true);
      }
      while (pagedText.before) {
        pagedText = openPreviousPage(pagedText);
      }
      expect(joinPages(pagedText)).toBe(text);
    }),
    { seed: 7, numRuns: 50 },
  );
});

test('an edit changes only the open page', () => {
  const text = createText(1000);
  const pagedText = openPageAtLine(text, 500);
  const editedText = editPage(
    pagedText,
    pagedText.page.replace('line 500', 'edited'),
  );
  expect(joinPages(editedText)).toBe(text.replace('line 500', 'edited'));
});

test('a long paste is cut into pages', () => {
  const { page } = editPage(openPageAtLine('', 1), createText(77_000));
  expect(page).toBe(createText(100));
});
