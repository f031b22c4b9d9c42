const NESTING_CHARACTERS = /["([{]/;

/**
 * Splits `text` at its commas, except those inside double quotes or brackets.
 * Brackets that never close, as in a server's name, protect nothing.
 * @returns {string[]} trimmed and unquoted
 */
export function splitFields(text) {
  if (!NESTING_CHARACTERS.test(text)) {
    return /\s/.test(text) ? text.split(',').map(unquote) : text.split(',');
  }
  return (splitOutsideBrackets(text) ?? text.split(',')).map(unquote);
}

/** Trims `text` and removes one pair of quotes around it. */
export function unquote(text) {
  return text.trim().replace(/^(["'])(.*)\1$/, '$2');
}

/** @returns {?string[]} null if a quote or bracket stays open */
function splitOutsideBrackets(text) {
  const fields = [];
  let fieldStart = 0;
  let depth = 0;
  let isQuoted = false;
  for (const { 0: token, index } of text.matchAll(/\\.|["()[\]{},]/g)) {
    if (token === '"') {
      isQuoted = !isQuoted;
    } else if (isQuoted) {
      continue;
    } else if ('([{'.includes(token)) {
      depth += 1;
    } else if (')]}'.includes(token)) {
      depth = Math.max(depth - 1, 0);
    } else if (token === ',' && depth === 0) {
      fields.push(text.slice(fieldStart, index));
      fieldStart = index + 1;
    }
  }
  return depth > 0 || isQuoted ? null : [...fields, text.slice(fieldStart)];
}
