import { isMapping, normalizeText } from './text';
import { createFragmentParser } from './yamlFragments';
import { outlineFlowItems, outlineSections } from './yamlOutline';

/**
 * @typedef {Object} YamlSection
 * @prop {number} line - the line of the section's key
 * @prop {*} value - strings, null, arrays and prototype-less objects
 * @prop {number[]} itemLines - for an array `value`, the line of each item
 * @prop {number[]} errorLines - where invalid YAML was left out of `value`
 */

const BATCH_LENGTH = 8192;

/** A list item that YAML reads verbatim: a plain or quoted string, unescaped. */
const LITERAL_ITEM =
  /^ *- +(?:(?!null\b)([\w+.]\S*(?<!:)(?: +[^\s#]\S*(?<!:))*)|'([^'\n]*)'|"([^"\\\n]*)")(?:[ \n]+#[^\n]*(?=\n|$))*[ \n]*$/i;
const ANCHOR = /[\s[{,]&[^\s&]/;

/**
 * Parses only the named top-level sections of a YAML file. Lists are parsed in
 * batches, so that the work yields and an invalid item costs only itself.
 * @param {string} rawText
 * @param {string[]} keys - lower-case
 * @param {{onItemCount?: (count: number) => void}} [options] - `onItemCount` gets
 *   each named list's length before it is parsed, and may throw to refuse it
 * @returns {Generator<number|undefined, Object<string, YamlSection>>} by key
 */
export function* parseYamlSections(rawText, keys, { onItemCount } = {}) {
  const text = normalizeText(rawText);
  const outlines = yield* omitProgress(outlineSections(text));
  const lastOutline = outlines.findLast(({ key }) => keys.includes(key));
  const { parseFragment, defineAnchor } = createFragmentParser();
  const sections = {};
  for (const outline of outlines.slice(0, outlines.indexOf(lastOutline) + 1)) {
    const isRequested = keys.includes(outline.key);
    if (!isRequested && !hasAnchor(text.slice(outline.start, outline.end))) {
      continue;
    }
    if (outline.style === 'flow') {
      outline.items = yield* outlineFlowItems(
        text,
        outline,
        isRequested ? onItemCount : undefined,
      );
    }
    // The lists of a repeated key are joined.
    const section = isRequested
      ? (sections[outline.key] ??= createSection(outline))
      : createSection(outline);
    if (isRequested) {
      onItemCount?.(section.itemLines.length + outline.items.length);
    }
    const context = { text, outline, section, parseFragment };
    if (outline.items.length > 0) {
      yield* parseItems(context);
      if (outline.anchor) {
        defineAnchor(
          outline.anchor,
          section.value,
          outline.end - outline.start,
        );
      }
    } else {
      yield* parseWholeSection(context);
      yield outline.end / text.length;
    }
  }
  return sections;
}

function* omitProgress(steps) {
  let step = steps.next();
  while (!step.done) {
    yield;
    step = steps.next();
  }
  return step.value;
}

function hasAnchor(text) {
  return text.includes('&') && ANCHOR.test(text);
}

function createSection({ line }) {
  return { line, value: null, itemLines: [], errorLines: [] };
}

function appendItem(section, value, line) {
  if (!Array.isArray(section.value)) {
    section.value = [];
  }
  section.value.push(value);
  section.itemLines.push(line);
}

function* parseWholeSection({ text, outline, section, parseFragment }) {
  const mapping = yield* parseFragment(text.slice(outline.start, outline.end));
  if (!isMapping(mapping)) {
    section.errorLines.push(outline.line);
    return;
  }
  const [value] = Object.values(mapping);
  if (Array.isArray(value)) {
    section.value ??= [];
    value.forEach(item => appendItem(section, item, outline.line));
  } else {
    section.value ??= value;
  }
}

function* parseItems(context) {
  const { items } = context.outline;
  let batch = [];
  for (const item of items) {
    if (batch.length > 0 && item.end - batch[0].start > BATCH_LENGTH) {
      yield* parseBatch(context, batch);
      batch = [];
      yield item.start / context.text.length;
    }
    batch.push(item);
  }
  yield* parseBatch(context, batch);
}

/**
 * Rule lists hold up to 200,000 one-line strings, which the library would take
 * many seconds to parse on a phone.
 * @returns {?string[]} null unless every item is a LITERAL_ITEM
 */
function readLiteralItems(text, items) {
  const values = [];
  for (const { start, end } of items) {
    const match =
      end - start <= BATCH_LENGTH && LITERAL_ITEM.exec(text.slice(start, end));
    if (!match) {
      return null;
    }
    values.push(match[1] ?? match[2] ?? match[3]);
  }
  return values;
}

function* parseBatch(context, items) {
  const { text, outline, section, parseFragment } = context;
  const source = text.slice(items[0].start, items[items.length - 1].end);
  const values =
    outline.style === 'flow'
      ? yield* parseFragment(`[${source}]`)
      : (readLiteralItems(text, items) ?? (yield* parseFragment(source)));
  if (Array.isArray(values) && values.length === items.length) {
    values.forEach((value, index) =>
      appendItem(section, value, items[index].line),
    );
  } else if (items.length > 1) {
    for (const item of items) {
      yield* parseBatch(context, [item]);
      yield;
    }
  } else {
    section.errorLines.push(items[0].line);
  }
}
