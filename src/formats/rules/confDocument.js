import { visitConfLines } from '../confSections';
import { splitOnce } from '../text';
import { hasMatchingLine } from '../textChunks';
import { splitFields, unquote } from './fields';
import { isRuleKind } from './ruleKinds';
import { assertRuleCount } from './ruleLimit';

const RULE_SECTIONS = ['rule', 'rules', 'filter_local'];
const MAX_GROUP_LENGTH = 1_000_000;
const INLINE_LIST_PREFIX = 'ruleset ';
const SECTION_START = /^[ \t]*\[[^\]=\n]{1,200}\]/m;
const GROUP_OPTION = /^([a-z][a-z-]*) *=(.*)$/i;

/**
 * Reads the Surge and Shadowrocket dialect. Text without any section header is
 * read as the body of `[Rule]`.
 * @returns {Generator<number, import('./ruleDocument').RuleDocument>}
 */
export function* readConfDocument(text, problems) {
  const hasSections = yield* hasMatchingLine(text, SECTION_START);
  const document = {
    ruleLines: [],
    hasRuleSection: hasSections,
    groups: [],
    providers: [],
    proxies: [],
  };
  let otherLineCount = 0;
  yield* visitConfLines(text, (lineText, line, section) => {
    if (!hasSections || RULE_SECTIONS.includes(section)) {
      document.ruleLines.push({ line, text: removeListMarker(lineText) });
      assertRuleCount(document.ruleLines.length);
      return;
    }
    assertRuleCount(++otherLineCount);
    const reason = readOtherLine(document, { line, text: lineText }, section);
    if (reason) {
      problems.add(line, { reason });
    }
  });
  return document;
}

/** Lines copied out of a Clash file keep their YAML list marker. */
function removeListMarker(lineText) {
  return lineText.startsWith('- ') ? unquote(lineText.slice(2)) : lineText;
}

/** @returns {string|undefined} the reason, if the line has a problem */
function readOtherLine(document, { line, text }, section) {
  if (text.startsWith('[') && !text.includes(']')) {
    return 'invalid-section';
  }
  if (section.startsWith(INLINE_LIST_PREFIX)) {
    const name = section.slice(INLINE_LIST_PREFIX.length);
    if (document.providers.at(-1)?.name !== name) {
      document.providers.push({ name, options: {}, payload: [] });
    }
    document.providers.at(-1).payload.push({ line, text });
  } else if (section === 'proxy group') {
    if (text.length > MAX_GROUP_LENGTH) {
      return 'line-too-long';
    }
    const group = readGroupLine(text);
    if (!group) {
      return 'invalid-group';
    }
    document.groups.push({ line, ...group });
  } else if (isRuleKind(splitOnce(text, ',').head.trim().toUpperCase())) {
    return 'outside-section';
  } else if (section === 'proxy') {
    const { head, tail } = splitOnce(text, '=');
    const type = splitOnce(tail, ',').head.trim();
    document.proxies.push({ name: unquote(head), type });
  }
}

/** Reads `Name = type, member…, option=value…`. */
function readGroupLine(text) {
  const { head, tail } = splitOnce(text, '=');
  const name = unquote(head);
  const [type, ...fields] = splitFields(tail);
  if (!name || !type || splitFields(head).length > 1) {
    return null;
  }
  const memberNames = [];
  const options = {};
  for (const field of fields.filter(Boolean)) {
    const option = GROUP_OPTION.exec(field);
    if (option) {
      options[option[1].toLowerCase()] = unquote(option[2]);
    } else {
      memberNames.push(field);
    }
  }
  return { name, type, memberNames, options };
}
