import { compileRuleConfig } from './configRules';
import { isRuleTargetMissing } from './userRules';

/** @returns {import('../types/routing').RoutingProblems} */
export function findRoutingProblems({ configuration, parsedRuleConfig }) {
  const { unknownPolicyNames, missingListIds, isFinalOverridden } =
    compileRuleConfig(configuration, parsedRuleConfig);
  return {
    ruleIdsWithoutTarget: configuration.rules
      .filter(rule => isRuleTargetMissing(configuration, rule))
      .map(rule => rule.id),
    unknownPolicyNames,
    missingListIds,
    isFinalOverridden,
  };
}
