// Finds a YAML file's top-level sections and their list items without parsing.
import { CST, Lexer } from 'yaml';
import { visitLines } from './text';
import { LEXEMES_PER_STEP, MAX_NESTING_DEPTH } from './yamlFragments';

/**
 * @typedef {{line: number, start: number, end: number}} TextRange
 *
 * @typedef {Object} SectionFields
 * @prop {string} key - lower-case
 * @prop {string} [anchor] - the name of the value's anchor
 * @prop {number} valueStart - the offset after the key's colon
 * @prop {?('block'|'flow'|'other')} style - 'block' and 'flow' are sequences;
 *   null is an empty section
 * @prop {TextRange[]} items - of a block sequence
 *
 * @typedef {TextRange & SectionFields} SectionOutline
 */

const SECTION_KEY = /^(["']?)([^\s"'#:{[-][^"':]{0,255})\1 *:(?=\s|$)/;
const ANCHOR_AND_COMMENT = /^\s*(?:&(\S+)\s*)?(?:#.*)?/;
const CONTROL_TOKENS = new Set([CST.DOCUMENT, CST.FLOW_END, CST.SCALAR]);

/** Bounds the outline's memory. Both lie past every limit of the app. */
const MAX_SECTION_COUNT = 100_000;
const MAX_ITEM_COUNT = 1_000_000;

function isBlockItem(content) {
  return content === '-' || content.startsWith('- ');
}

function detectInlineStyle(content) {
  return content.startsWith('[') ? 'flow' : 'other';
}

function closeLastRange(ranges, end) {
  if (ranges.length > 0) {
    ranges[ranges.length - 1].end = end;
  }
}

function appendRange(ranges, range) {
  closeLastRange(ranges, range.start);
  ranges.push(range);
}

/**
 * @param {string} text - with LF line endings
 * @returns {Generator<number, SectionOutline[]>}
 */
export function* outlineSections(text) {
  const sections = [];
  let section = null;
  let sectionIndent = Infinity;
  let itemIndent = 0;
  let itemCount = 0;

  yield* visitLines(text, (lineText, line, start) => {
    const content = lineText.trimStart();
    if (content === '' || content[0] === '#') {
      return;
    }
    const indent = lineText.length - content.length;
    if (indent <= sectionIndent && sections.length < MAX_SECTION_COUNT) {
      const isDocumentMarker = content === '---' || content === '...';
      const match = isDocumentMarker ? null : SECTION_KEY.exec(content);
      if (match || isDocumentMarker) {
        const keyLength = match ? match[0].length : content.length;
        const [properties, anchor] = ANCHOR_AND_COMMENT.exec(
          content.slice(keyLength),
        );
        const value = content.slice(keyLength + properties.length);
        section = {
          key: match ? match[2].trim().toLowerCase() : '',
          anchor,
          line,
          start,
          end: text.length,
          valueStart: start + indent + keyLength,
          style: value ? detectInlineStyle(value) : null,
          items: [],
        };
        sectionIndent = match ? indent : Infinity;
        appendRange(sections, section);
        return;
      }
    }
    if (section?.style === null) {
      section.style = isBlockItem(content)
        ? 'block'
        : detectInlineStyle(content);
      itemIndent = indent;
    }
    if (
      section?.style === 'block' &&
      indent <= itemIndent &&
      isBlockItem(content) &&
      itemCount++ < MAX_ITEM_COUNT
    ) {
      appendRange(section.items, { line, start, end: text.length });
    }
  });
  for (const { items, end } of sections) {
    closeLastRange(items, end);
  }
  return sections;
}

/**
 * Finds the items of a section written as `key: [a, b]`.
 * @param {(count: number) => void} [onItemCount] - called for each new item
 * @returns {Generator<undefined, TextRange[]>} no items if it is never closed
 */
export function* outlineFlowItems(text, section, onItemCount) {
  const items = [];
  let item = null;
  let { line, valueStart: offset } = section;
  let depth = 0;
  let lexemeCount = 0;
  for (const token of new Lexer().lex(text.slice(offset, section.end))) {
    if (++lexemeCount % LEXEMES_PER_STEP === 0) {
      yield;
    }
    if (CONTROL_TOKENS.has(token)) {
      continue;
    }
    if (depth > MAX_NESTING_DEPTH) {
      break;
    }
    const end = offset + token.length;
    if (depth === 1 && token === ']') {
      return items;
    }
    if (depth === 1 && token === ',' && items.length < MAX_ITEM_COUNT) {
      item = null;
    } else if (depth > 0 && token.trim() !== '' && token[0] !== '#') {
      if (!item) {
        item = { line, start: offset, end };
        items.push(item);
        onItemCount?.(items.length);
      }
      item.end = end;
    }
    if (token === '[' || token === '{') {
      depth++;
    } else if (token === ']' || token === '}') {
      depth--;
    } else if (token.includes('\n')) {
      line += token.split('\n').length - 1;
    }
    offset = end;
  }
  return [];
}
