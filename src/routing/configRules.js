import { OutcomeResolver } from './OutcomeResolver';
import { collectPolicyRuns } from './policyRuns';

/**
 * @typedef {Object} CompiledRuleConfig
 * @prop {import('../types/routing').TunnelRule[]} rules
 * @prop {?import('../types/routing').RuleOutcome} finalOutcome - null keeps the app's final match
 * @prop {import('../types/tunnel').TunnelGroup[]} groups
 * @prop {string[]} unknownPolicyNames
 * @prop {string[]} missingListIds
 * @prop {boolean} isFinalOverridden
 */

const EMPTY_RULE_CONFIG = { rules: [], finalRule: null, groups: [], lists: [] };

/**
 * @param {import('../types/configuration').Configuration} configuration
 * @param {?import('../types/formats').ParsedRuleConfig} parsedRuleConfig
 * @returns {CompiledRuleConfig}
 */
export function compileRuleConfig(configuration, parsedRuleConfig) {
  const ruleConfig = parsedRuleConfig ?? EMPTY_RULE_CONFIG;
  const resolver = new OutcomeResolver(configuration, ruleConfig.groups);
  const runs = collectPolicyRuns(ruleConfig);
  const rules = runs.map(({ policy, conditions }) => ({
    id: 'config',
    ...resolver.resolvePolicy(policy),
    conditions,
  }));
  const declaredFinalOutcome =
    ruleConfig.finalRule && resolver.resolvePolicy(ruleConfig.finalRule.policy);
  // The sites of a missing list would otherwise fall through and go direct.
  const isFinalOverridden =
    declaredFinalOutcome?.action === 'direct' &&
    runs.some(
      (run, index) =>
        run.missingListIds.length > 0 && rules[index].action === 'proxy',
    );
  return {
    rules,
    finalOutcome: isFinalOverridden ? null : declaredFinalOutcome,
    groups: resolver.tunnelGroups,
    unknownPolicyNames: [...resolver.unknownNames],
    missingListIds: [...new Set(runs.flatMap(run => run.missingListIds))],
    isFinalOverridden,
  };
}
