// Without a JIT, one regex over 20 MB blocks for seconds. These generators work
// on one chunk of the text in each step.

/** A multiple of 4, so that each chunk of base64 decodes by itself. */
export const CHUNK_LENGTH = 65_536;

/**
 * @param {string} text
 * @param {(chunk: string) => string} transformChunk
 * @param {RegExp} [unfinishedEnd] - matches the start of a sequence, up to 3
 *   characters long, that a chunk's end would cut. It moves to the next chunk
 * @returns {Generator<undefined, string>} the joined results
 */
export function* transformChunks(text, transformChunk, unfinishedEnd) {
  const results = [];
  let start = 0;
  while (text.length - start > CHUNK_LENGTH) {
    const maxEnd = start + CHUNK_LENGTH;
    const match = unfinishedEnd?.exec(text.slice(maxEnd - 3, maxEnd));
    const end = maxEnd - (match?.[0].length ?? 0);
    results.push(transformChunk(text.slice(start, end)));
    start = end;
    yield;
  }
  results.push(transformChunk(text.slice(start)));
  return results.join('');
}

/**
 * @param {string} text - with LF line endings
 * @param {RegExp} lineStart - with the `m` flag. It sees at least the first
 *   CHUNK_LENGTH characters of each line
 * @returns {Generator<undefined, boolean>}
 */
export function* hasMatchingLine(text, lineStart) {
  for (let start = 0; start < text.length;) {
    const newlineIndex = text.indexOf('\n', start + CHUNK_LENGTH);
    const end = newlineIndex < 0 ? text.length : newlineIndex;
    const maxEnd = start + 2 * CHUNK_LENGTH;
    if (lineStart.test(text.slice(start, Math.min(end, maxEnd)))) {
      return true;
    }
    start = end + 1;
    yield;
  }
  return false;
}
