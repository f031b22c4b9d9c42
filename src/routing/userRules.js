import { weakMapMemoize } from 'reselect';
import { createProxyOutcome } from './outcomes';
import { isUsableTarget } from './targets';

/** True when the rule names a server that is gone, or a group that is empty. */
export function isRuleTargetMissing(configuration, { action, targetId }) {
  return (
    action === 'proxy' &&
    Boolean(targetId) &&
    !isUsableTarget(configuration, targetId)
  );
}

const compileRulesMemoized = weakMapMemoize((rules, servers, groups) =>
  [...rules]
    .sort((first, second) => first.order - second.order)
    .map(rule => ({
      id: rule.id,
      ...resolveOutcome({ servers, groups }, rule),
      conditions: [{ type: rule.matchType, values: [rule.value] }],
    })),
);

/** @returns {import('../types/routing').TunnelRule[]} */
export function compileUserRules({ rules, servers, groups }) {
  return compileRulesMemoized(rules, servers, groups);
}

function resolveOutcome(configuration, { action, targetId }) {
  return action === 'proxy' && isUsableTarget(configuration, targetId)
    ? createProxyOutcome(targetId)
    : { action };
}
