import {
  BUILTIN_RULES,
  compileSubscriptionRules,
  FINAL_CONDITION,
} from './builtinRules';
import { compileUserRules } from './userRules';

const { ads, lan, local, streaming, tailnetPeers, tailnetRange } =
  BUILTIN_RULES;

/**
 * Lists the rules of the current mode, in matching order.
 * @param {import('../types/configuration').Configuration} configuration
 * @param {import('./configRules').CompiledRuleConfig} ruleConfig
 * @param {string} packageName - this app's
 * @returns {import('../types/routing').TunnelRule[]}
 */
export function orderRules(configuration, ruleConfig, packageName) {
  return [
    ...compileSubscriptionRules(configuration.subscriptions, packageName),
    ...listModeRules(configuration, ruleConfig).filter(Boolean),
  ];
}

/** A rule that is switched off appears as `false`. */
function listModeRules(configuration, ruleConfig) {
  const { settings } = configuration;
  const peersRule = settings.tailscaleEnabled && tailnetPeers;
  const rangeRule = settings.tailscaleEnabled && tailnetRange;
  switch (settings.mode) {
    case 'direct':
      return [peersRule, rangeRule, BUILTIN_RULES.directMode];
    case 'global':
      return [peersRule, lan, rangeRule, BUILTIN_RULES.globalMode];
    default:
      return [
        ...compileUserRules(configuration),
        peersRule,
        ...ruleConfig.rules,
        settings.blockAds && ads,
        settings.localDirect && local,
        settings.streamingProxy && streaming,
        lan,
        rangeRule,
        createFinalRule(ruleConfig),
      ];
  }
}

function createFinalRule({ finalOutcome }) {
  return finalOutcome
    ? { id: 'config', ...finalOutcome, conditions: [FINAL_CONDITION] }
    : BUILTIN_RULES.final;
}
