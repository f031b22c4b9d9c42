import { MAX_RULE_COUNT } from '../../utils/limits';

/** @returns {Map<string, number>} how many conditions name each list */
function countListReferences(rules) {
  const countsById = new Map();
  function visitCondition({ type, value, conditions }) {
    if (type === 'list') {
      countsById.set(value, (countsById.get(value) ?? 0) + 1);
    }
    conditions?.forEach(visitCondition);
  }
  rules.forEach(rule => visitCondition(rule.condition));
  return countsById;
}

/**
 * Gives each list of `parsedConfig` its conditions. A list is expanded wherever
 * it is named, so one that would take the total past MAX_RULE_COUNT stays missing.
 * @param {import('../../types/formats').ParsedRuleConfig} parsedConfig
 * @param {Array<?import('../../types/formats').RuleCondition[]>} conditionsByIndex - in the order of its lists
 * @returns {import('../../types/formats').ParsedRuleConfig}
 */
export function fillRuleLists(parsedConfig, conditionsByIndex) {
  const referenceCounts = countListReferences(parsedConfig.rules);
  let ruleCount = parsedConfig.rules.length;
  const lists = parsedConfig.lists.map((source, index) => {
    const conditions = conditionsByIndex[index];
    const addedCount =
      ((conditions?.length ?? 1) - 1) * (referenceCounts.get(source.id) ?? 0);
    if (ruleCount + addedCount > MAX_RULE_COUNT) {
      return { ...source, conditions: null };
    }
    ruleCount += addedCount;
    return { ...source, conditions };
  });
  return { ...parsedConfig, lists };
}
