import { splitIntoBatches } from './splitIntoBatches';

const ITEMS_PER_STEP = 100;

function* stringifyArray(items) {
  const batchTexts = [];
  for (const batch of splitIntoBatches(items, ITEMS_PER_STEP)) {
    batchTexts.push(JSON.stringify(batch).slice(1, -1));
    yield;
  }
  return `[${batchTexts.join()}]`;
}

/**
 * `JSON.stringify` for an object whose properties include long arrays.
 * @returns {Generator<undefined, string>}
 */
export function* stringifyInSteps(object) {
  const members = [];
  for (const [key, value] of Object.entries(object)) {
    const json = Array.isArray(value)
      ? yield* stringifyArray(value)
      : JSON.stringify(value);
    if (json !== undefined) {
      members.push(`${JSON.stringify(key)}:${json}`);
    }
  }
  return `{${members.join()}}`;
}
