import { MAX_SERVER_COUNT } from '../../utils/limits';

const SCHEME_AT_END = /[a-z][a-z\d+-]*$/i;
const SCHEME = /^[a-z][a-z\d+-]*$/i;
const MAX_SCHEME_LENGTH = 24;

/** Whitespace, or a list separator, then perhaps a label or quote, then a link. */
const NEXT_LINK =
  /(?:\s(?:[^\s=/]{0,24}?[:：])?["'`(<[“‘「（]?|[,;|，；](?!https?:))(?=[a-z][a-z\d+-]{0,23}:\/\/)/gi;

/** Whitespace, CJK punctuation, or the invisible marks that chat apps add. */
const LINK_END = /[\s。，；！\u200b-\u200f\u202a-\u202e\u2066-\u2069]/;
const SENTENCE_PUNCTUATION = '.,;!';
const CLOSING_DELIMITERS = new Map(
  ['""', "''", '``', '()', '<>', '[]', '“”', '‘’', '「」', '（）'].map(pair => [
    ...pair,
  ]),
);

/** A link ends at whitespace, but its name runs to the end of `text`. */
function trimProse(text) {
  const end = text.search(LINK_END);
  const word = end < 0 ? text : text.slice(0, end);
  if (word.includes('#')) {
    return text;
  }
  return SENTENCE_PUNCTUATION.includes(word.slice(-1))
    ? word.slice(0, -1)
    : word;
}

function extractLink(segment) {
  const separatorIndex = segment.indexOf('://');
  const prefix = segment.slice(0, Math.max(separatorIndex, 0));
  const scheme = SCHEME.test(prefix)
    ? prefix
    : SCHEME_AT_END.exec(prefix.slice(-MAX_SCHEME_LENGTH))?.[0];
  if (!scheme) {
    return null;
  }
  const text = segment.slice(separatorIndex + '://'.length);
  const delimiter = CLOSING_DELIMITERS.get(prefix.at(-scheme.length - 1));
  const end = delimiter ? text.lastIndexOf(delimiter) : -1;
  return {
    scheme: scheme.toLowerCase(),
    body: trimProse(end < 0 ? text : text.slice(0, end)),
  };
}

/**
 * Finds the links on one line, alone, side by side or inside prose.
 * @returns {{scheme: string, body: string}[]} `body` is what follows `://`
 */
export function findLinks(lineText) {
  const segments = [];
  let start = 0;
  if (lineText.includes('://', lineText.indexOf('://') + 1)) {
    for (const match of lineText.matchAll(NEXT_LINK)) {
      segments.push(lineText.slice(start, match.index));
      start = match.index + 1;
      if (segments.length > MAX_SERVER_COUNT) {
        break;
      }
    }
  }
  segments.push(lineText.slice(start));
  return segments.map(extractLink).filter(Boolean);
}
