import { normalizeCidr } from './addresses';
import { parseCidr, parseDomain, parseDomainSuffix } from './conditionValues';
import { ListRegistry } from './ListRegistry';
import { isStepEnd } from './progress';
import { parseRuleLine } from './ruleLine';

/**
 * Reads the entries of a list. A policy inside an entry is ignored.
 * @param {import('./ruleDocument').NumberedText[]} entries
 * @param {import('../../types/formats').RuleListSource['behavior']} behavior
 * @returns {Generator<number, import('../../types/formats').RuleCondition[]>}
 */
export function* parseListEntries(entries, behavior, problems) {
  const conditions = [];
  for (let index = 0; index < entries.length; index++) {
    const condition = parseListEntry(entries[index].text, behavior);
    if (condition.reason) {
      problems.add(entries[index].line, condition);
    } else {
      conditions.push(condition);
    }
    if (isStepEnd(index, entries[index].text)) {
      yield index / entries.length;
    }
  }
  return conditions;
}

/** Configs often mislabel a list, so the entry's shape outranks `behavior`. */
function parseListEntry(text, behavior) {
  if (text.includes(',')) {
    return parseClassicalEntry(text);
  }
  if (behavior === 'ipcidr' || (/[\d:]$/.test(text) && normalizeCidr(text))) {
    return parseCidr(text);
  }
  if (/^\+?\.[^*]+$/.test(text)) {
    return parseDomainSuffix(text);
  }
  // A lone word or JSON is more likely an error response than a domain.
  return text.includes('.') && !text.startsWith('{')
    ? parseDomain(text.replace(/^\+?\./, '*.'))
    : { reason: 'not-a-rule' };
}

function parseClassicalEntry(text) {
  const nestedLists = new ListRegistry();
  const { condition } = parseRuleLine(text, nestedLists);
  return condition && nestedLists.sourcesById.size === 0
    ? condition
    : { reason: 'unsupported-rule-type', detail: text.split(',')[0] };
}
