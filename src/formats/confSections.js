import { normalizeText, visitLines } from './text';

const SECTION_HEADER = /^\[([^\]=]+)\]$/;
const COMMENT_START = /(?:^|\s)(?:#|;|\/\/)/;
const QUOTED_TEXT_OR_COMMENT_START =
  /[=,] *"(?:[^"\\]|\\.)*"|((?:^|\s)(?:#|;|\/\/))/g;
const QUOTED_TEXT_OR_COMMA = /(?<=^|[=,]) *"(?:[^"\\]|\\.)*"|,/g;

/** Longer lines are left whole: they would overflow the regex engine's stack. */
export const MAX_LINE_LENGTH = 65_536;

/** Trims `lineText` and removes its comment. Double quotes protect `#`. */
export function stripComment(lineText) {
  if (lineText.length <= MAX_LINE_LENGTH && COMMENT_START.test(lineText)) {
    for (const match of lineText.matchAll(QUOTED_TEXT_OR_COMMENT_START)) {
      if (match[1]) {
        return lineText.slice(0, match.index).trim();
      }
    }
  }
  return lineText.trim();
}

/**
 * Calls `visitLine` for each line of a Surge-style .conf that is not blank, a
 * comment or a section header, and yields its progress in between.
 * @param {string} text
 * @param {(lineText: string, line: number, section: string) => void} visitLine -
 *   `lineText` is trimmed and has no comment; `section` is the lower-case
 *   section name, or '' before the first header
 */
export function* visitConfLines(text, visitLine) {
  let section = '';
  yield* visitLines(normalizeText(text), (rawText, line) => {
    const lineText = stripComment(rawText);
    const header = lineText[0] === '[' && SECTION_HEADER.exec(lineText);
    if (header) {
      section = header[1].trim().toLowerCase();
    } else if (lineText) {
      visitLine(lineText, line, section);
    }
  });
}

/** Splits at commas outside double quotes, and trims each part. */
export function splitConfValues(text) {
  const values = [];
  let start = 0;
  for (const match of text.matchAll(QUOTED_TEXT_OR_COMMA)) {
    if (match[0] === ',') {
      values.push(text.slice(start, match.index).trim());
      start = match.index + 1;
    }
  }
  values.push(text.slice(start).trim());
  return values;
}

/** Removes enclosing double quotes and the escapes `\"` and `\\` inside them. */
export function unquoteConfValue(value) {
  return value.length >= 2 && value.startsWith('"') && value.endsWith('"')
    ? value.slice(1, -1).replace(/\\(["\\])/g, '$1')
    : value;
}
