// A text input slows down with its length, so a long text is edited by the page.

const MAX_PAGE_LINES = 100;
const MAX_PAGE_LENGTH = 20_000;
/** A page that grows past this multiple of either limit is cut again. */
const MAX_PAGE_GROWTH = 3;

/**
 * @typedef {Object} PagedText
 * @prop {string} before - the text above the open page
 * @prop {string} page
 * @prop {string} after - the text below it
 * @prop {number} firstLine - the number of the page's first line
 */

export function countLines(text) {
  let lineCount = 1;
  for (
    let index = text.indexOf('\n');
    index >= 0;
    index = text.indexOf('\n', index + 1)
  ) {
    lineCount += 1;
  }
  return lineCount;
}

/** @returns {number} the offset at which line number `line` ends */
function findLineEnd(text, line) {
  let end = -1;
  for (let lineCount = 0; lineCount < line; lineCount++) {
    end = text.indexOf('\n', end + 1);
    if (end < 0) {
      return text.length;
    }
  }
  return end;
}

/** A page ends with a whole line, unless one line exceeds the page. */
function findPageEnd(text, start) {
  const candidate = text.slice(start, start + MAX_PAGE_LENGTH);
  const length = findLineEnd(candidate, MAX_PAGE_LINES);
  if (length < MAX_PAGE_LENGTH) {
    return start + length;
  }
  const lastLineEnd = candidate.lastIndexOf('\n');
  const endsInSurrogatePair = /[\ud800-\udbff]/.test(candidate.at(-1));
  return (
    start +
    (lastLineEnd > 0 ? lastLineEnd : length - Number(endsInSurrogatePair))
  );
}

/** @returns {PagedText} with the page that holds `offset` open */
function openPageAt(text, offset) {
  let start = 0;
  let end = findPageEnd(text, start);
  while (end < Math.min(offset, text.length)) {
    start = text[end] === '\n' ? end + 1 : end;
    end = findPageEnd(text, start);
  }
  const before = text.slice(0, start);
  return {
    before,
    page: text.slice(start, end),
    after: text.slice(end),
    firstLine: countLines(before),
  };
}

export function openPageAtLine(text, line) {
  return openPageAt(text, line === 1 ? 0 : findLineEnd(text, line - 1) + 1);
}

/** @param {PagedText} pagedText */
export function joinPages({ before, page, after }) {
  return before + page + after;
}

export function openNextPage(pagedText) {
  const { before, page } = pagedText;
  return openPageAt(joinPages(pagedText), before.length + page.length + 1);
}

export function openPreviousPage(pagedText) {
  return openPageAt(joinPages(pagedText), pagedText.before.length - 1);
}

/** Replaces the open page's text. After a long paste, the page is cut again. */
export function editPage(pagedText, page) {
  const editedText = { ...pagedText, page };
  const isOversized =
    page.length > MAX_PAGE_LENGTH * MAX_PAGE_GROWTH ||
    countLines(page) > MAX_PAGE_LINES * MAX_PAGE_GROWTH;
  return isOversized
    ? openPageAt(joinPages(editedText), pagedText.before.length + 1)
    : editedText;
}
