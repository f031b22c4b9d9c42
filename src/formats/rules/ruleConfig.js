import { filterUsableGroups, parseGroups } from './configGroups';
import { ListRegistry } from './ListRegistry';
import { PolicyResolver, SELECTED_TARGET_POLICY } from './policies';
import { isErrorReason, ProblemList } from './problems';
import { isStepEnd, scaleProgress } from './progress';
import { parseProviders } from './providers';
import { readRuleDocument } from './ruleDocument';
import { parseRuleLine } from './ruleLine';

/** @typedef {import('../../types/formats').ParsedRuleConfig} ParsedRuleConfig */

/**
 * Reads a rule config in the Surge or the Clash dialect.
 * @param {string} text
 * @param {{targetNames?: string[]}} [options] - the stored servers and groups,
 *   by default the servers that `text` declares. It affects only the warnings
 * @returns {Generator<number|undefined, ParsedRuleConfig>}
 * @throws {AppError} past the limit on size or on the number of rules
 */
export function* parseRuleConfig(text, { targetNames } = {}) {
  const problems = new ProblemList();
  const document = yield* scaleProgress(
    readRuleDocument(text, problems, { needsProxies: !targetNames }),
    0,
    0.5,
  );
  const groupEntries = filterUsableGroups(document.groups, problems);
  const policies = new PolicyResolver(
    groupEntries.map(group => group.name),
    document.proxies,
    targetNames ?? document.proxies.map(proxy => proxy.name),
  );
  const groups = yield* parseGroups(groupEntries, policies, problems);
  const lists = new ListRegistry(
    yield* scaleProgress(
      parseProviders(document.providers, problems),
      0.5,
      0.5,
    ),
  );
  const { rules, finalRule } = yield* scaleProgress(
    parseRules(document, { lists, policies, problems }),
    0.5,
    1,
  );
  return {
    rules,
    finalRule,
    groups,
    lists: [...lists.sourcesById.values()],
    ...problems.sortByLine(),
  };
}

/**
 * Counts the rules that can apply, the final rule included.
 * @param {ParsedRuleConfig} parsedConfig
 */
export function countRules({ rules, finalRule, warnings }) {
  const unavailableCount = warnings.filter(
    warning => warning.reason === 'unknown-list',
  ).length;
  return rules.length - unavailableCount + (finalRule ? 1 : 0);
}

function* parseRules({ ruleLines, hasRuleSection }, context) {
  const { lists, problems } = context;
  const isList = !hasRuleSection && isRuleSetFile(ruleLines);
  if (isList) {
    problems.add(ruleLines[0].line, { reason: 'no-policies' });
  }
  const rules = [];
  let finalRule = null;
  for (let index = 0; index < ruleLines.length; index++) {
    const { line, text } = ruleLines[index];
    // The lists of unreachable rules must not be downloaded.
    const parsedLine = parseRuleLine(
      text,
      finalRule ? new ListRegistry() : lists,
    );
    const problem =
      findLineProblem(parsedLine, isList) ??
      (finalRule && { reason: 'after-final' });
    if (problem) {
      problems.add(line, problem);
    } else if (parsedLine.condition) {
      const policy = resolveLinePolicy(parsedLine, line, context);
      rules.push({ line, condition: parsedLine.condition, policy });
    } else {
      finalRule = {
        line,
        policy: resolveLinePolicy(parsedLine, line, context),
      };
    }
    if (isStepEnd(index, text)) {
      yield index / ruleLines.length;
    }
  }
  return { rules, finalRule };
}

/** A rule-set file names no policies. As a config, it lists what to proxy. */
function isRuleSetFile(ruleLines) {
  if (ruleLines.length === 0) {
    return false;
  }
  return [ruleLines[0], ruleLines.at(-1)].every(({ text }) => {
    const { condition, policyName } = parseRuleLine(text, new ListRegistry());
    return condition && !isErrorReason(condition.reason) && !policyName;
  });
}

/** @returns {?{reason: string, detail?: string}} why the line yields no rule */
function findLineProblem({ condition, policyName }, isList) {
  if (condition?.reason && isErrorReason(condition.reason)) {
    return condition;
  }
  if (!policyName && !isList) {
    return { reason: 'missing-policy' };
  }
  // mihomo's PASS skips the rule, which leaving it out does too.
  if (policyName === 'PASS') {
    return { reason: 'unsupported-rule-type', detail: policyName };
  }
  return condition?.reason ? condition : null;
}

/** Also reports the warnings of a line that does yield a rule. */
function resolveLinePolicy(parsedLine, line, { lists, policies, problems }) {
  const { condition, policyName, unknownOption } = parsedLine;
  const policy = policyName
    ? policies.resolveRulePolicy(policyName)
    : SELECTED_TARGET_POLICY;
  const unavailableId = condition && lists.findUnavailableId(condition);
  if (unavailableId) {
    problems.add(line, { reason: 'unknown-list', detail: unavailableId });
  } else if (!policies.isKnownPolicy(policy)) {
    problems.add(line, { reason: 'unknown-policy', detail: policyName });
  } else if (unknownOption) {
    problems.add(line, { reason: 'unknown-option', detail: unknownOption });
  }
  return policy;
}
