import { splitFields } from './fields';
import {
  FINAL_KINDS,
  isRuleKind,
  LOGIC_KINDS,
  VALUE_PARSERS_BY_KIND,
} from './ruleKinds';

const MAX_RULE_LENGTH = 16_384;
const MAX_LOGIC_DEPTH = 16;
const ADDRESS_CONDITION_TYPES = ['ipCidr', 'geoip', 'ruleSet', 'list'];
const OPTION =
  /^(no-resolve|extended-matching|pre-matching|force-remote-dns|dns-failed|src|[a-z-]+=.*)$/i;

/**
 * Reads `TYPE,value,policy,options…` or `FINAL,policy`.
 * @param {import('./ListRegistry').ListRegistry} lists
 * @returns {{condition: ?import('./conditionValues').ConditionResult, policyName: string, unknownOption?: string}}
 *   `condition` is null for a final rule, and `policyName` is '' when the line has none
 */
export function parseRuleLine(text, lists) {
  if (text.length > MAX_RULE_LENGTH) {
    return { condition: { reason: 'line-too-long' }, policyName: '' };
  }
  const fields = splitFields(text);
  const isFinal = FINAL_KINDS.has(fields[0].toUpperCase());
  const policyIndex = isFinal ? 1 : 2;
  const policyField = fields[policyIndex] ?? '';
  return {
    condition: isFinal ? null : parseCondition(fields, lists, 0),
    policyName: OPTION.test(policyField) ? '' : policyField,
    unknownOption: findUnknownOption(fields, policyIndex + 1),
  };
}

function findUnknownOption(fields, startIndex) {
  return fields.length > startIndex
    ? fields.slice(startIndex).find(field => field && !OPTION.test(field))
    : undefined;
}

/** @returns {import('./conditionValues').ConditionResult} */
function parseCondition(fields, lists, depth) {
  const kind = fields[0].toUpperCase();
  const parseValue = VALUE_PARSERS_BY_KIND.get(kind);
  if (!parseValue && !isRuleKind(kind)) {
    return fields.length > 1 && /^[A-Z][\w-]*$/.test(kind)
      ? { reason: 'unknown-rule-type', detail: fields[0] }
      : { reason: 'not-a-rule' };
  }
  if (!fields[1]) {
    return { reason: 'missing-value' };
  }
  if (parseValue) {
    return applyOptions(parseValue(fields[1], lists), fields);
  }
  return LOGIC_KINDS.has(kind)
    ? parseLogic(kind, fields[1], lists, depth + 1)
    : { reason: 'unsupported-rule-type', detail: kind };
}

function applyOptions(condition, fields) {
  if (!ADDRESS_CONDITION_TYPES.includes(condition.type)) {
    return condition;
  }
  const options = fields.slice(2).map(field => field.toLowerCase());
  // With `src`, mihomo matches the source address instead of the destination.
  if (options.includes('src')) {
    return { reason: 'unsupported-rule-type', detail: `${fields[0]},src` };
  }
  return options.includes('no-resolve')
    ? { ...condition, noResolve: true }
    : condition;
}

/** Reads the operands `((TYPE,value),(TYPE,value))` of AND, OR or NOT. */
function parseLogic(kind, text, lists, depth) {
  const operandTexts = depth <= MAX_LOGIC_DEPTH ? splitOperands(text) : null;
  if (!operandTexts || (kind === 'NOT' && operandTexts.length > 1)) {
    return { reason: 'invalid-logic', detail: kind };
  }
  const conditions = operandTexts.map(operandText =>
    parseCondition(splitFields(operandText), lists, depth),
  );
  const problem = conditions.find(condition => condition.reason);
  return problem ?? { type: kind.toLowerCase(), conditions };
}

/** @returns {?string[]} null unless every operand is in parentheses */
function splitOperands(text) {
  const innerText = removeParentheses(text);
  if (!innerText) {
    return null;
  }
  // A lone operand also occurs in one pair of parentheses: NOT,(DOMAIN,a.com).
  if (!innerText.startsWith('(')) {
    return splitFields(innerText).length === 2 ? [innerText] : null;
  }
  const operandTexts = splitFields(innerText).map(removeParentheses);
  return operandTexts.every(Boolean) ? operandTexts : null;
}

function removeParentheses(text) {
  return /^\((.*)\)$/.exec(text)?.[1].trim();
}
