import { decodeLongBase64 } from '../../../src/formats/encodings';
import { parseServerList } from '../../../src/formats/servers';
import { normalizeLongText } from '../../../src/formats/text';
import { CHUNK_LENGTH, hasMatchingLine } from '../../../src/formats/textChunks';
import { runToCompletion } from '../../../src/utils/timeSlicing';

/** Each offset moves the chunk boundaries to other positions within a sequence. */
const OFFSETS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

test.each([
  ['standard', base64 => base64],
  ['URL-safe', base64 => Buffer.from(base64, 'base64').toString('base64url')],
  ['line-wrapped', base64 => base64.replace(/.{76}/g, '$&\n')],
  ['percent-encoded', encodeURIComponent],
])('long %s base64 decodes across chunk boundaries', (name, convertBase64) => {
  for (const offset of OFFSETS) {
    const text = 'x'.repeat(offset) + 'я東😀??'.repeat(CHUNK_LENGTH / 4);
    const base64 = convertBase64(Buffer.from(text).toString('base64'));

    expect(runToCompletion(decodeLongBase64(base64)) === text).toBe(true);
  }
});

test('a CRLF across a chunk boundary is one line ending', () => {
  const firstLine = 'x'.repeat(CHUNK_LENGTH - 1);

  const text = runToCompletion(normalizeLongText(`${firstLine}\r\nsecond`));

  expect(text.split('\n')).toHaveLength(2);
});

test('a line across a chunk boundary matches', () => {
  const text = `${'\n'.repeat(CHUNK_LENGTH - 3)}proxies:\n`;

  expect(runToCompletion(hasMatchingLine(text, /^proxies:/m))).toBe(true);
});

test('a chunk boundary is not the start of a line', () => {
  const text = `${'x'.repeat(CHUNK_LENGTH)}proxies:\n`;

  expect(runToCompletion(hasMatchingLine(text, /^proxies:/m))).toBe(false);
});

test('JSON with millions of values is skipped without being parsed', () => {
  const text = `[${'{},'.repeat(1_000_000)}{}]`;

  const { skipped } = runToCompletion(parseServerList(text));

  expect(skipped).toEqual([{ line: 1, reason: 'too-long' }]);
});
