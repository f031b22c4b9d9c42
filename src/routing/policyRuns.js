import { weakMapMemoize } from 'reselect';

const ADDRESS_TYPES = new Set(['ipCidr', 'geoip']);

/**
 * Consecutive config lines with the same policy, with their lists expanded.
 * @typedef {Object} PolicyRun
 * @prop {import('../types/formats').RulePolicy} policy
 * @prop {import('../types/routing').TunnelCondition[]} conditions
 * @prop {string[]} missingListIds
 */

/**
 * This is the only step that visits every line. It does not depend on servers
 * or settings, so it runs once for each parsed config.
 * @type {(parsedRuleConfig: import('../types/formats').ParsedRuleConfig) => PolicyRun[]}
 */
export const collectPolicyRuns = weakMapMemoize(({ rules, lists }) => {
  const listsById = new Map(lists.map(list => [list.id, list.conditions]));
  const runs = [];
  let run = null;

  function appendCondition(conditions, condition, inheritsNoResolve) {
    const { type, value } = condition;
    const noResolve = inheritsNoResolve || condition.noResolve;
    if (type === 'list') {
      appendList(conditions, value, noResolve);
    } else if (condition.conditions) {
      const operands = condition.conditions.map(operand =>
        compileOperand(operand, noResolve),
      );
      conditions.push({ type, conditions: operands });
    } else {
      appendValue(conditions, condition, noResolve && ADDRESS_TYPES.has(type));
    }
  }

  function appendList(conditions, listId, noResolve) {
    const listConditions = listsById.get(listId);
    if (listConditions) {
      listConditions.forEach(condition =>
        appendCondition(conditions, condition, noResolve),
      );
    } else {
      run.missingListIds.push(listId);
      conditions.push({ type: 'missingList' });
    }
  }

  function compileOperand(operand, noResolve) {
    const conditions = [];
    appendCondition(conditions, operand, noResolve);
    return operand.type === 'list'
      ? { type: 'list', conditions }
      : conditions[0];
  }

  for (const { condition, policy } of rules) {
    if (
      run?.policy.action !== policy.action ||
      run.policy.name !== policy.name
    ) {
      run = { policy, conditions: [], missingListIds: [] };
      runs.push(run);
    }
    appendCondition(run.conditions, condition, false);
  }
  return runs;
});

function appendValue(conditions, { type, value }, noResolve) {
  const last = conditions[conditions.length - 1];
  if (last?.type === type && Boolean(last.noResolve) === Boolean(noResolve)) {
    last.values.push(value);
  } else if (noResolve) {
    conditions.push({ type, values: [value], noResolve: true });
  } else {
    conditions.push({ type, values: [value] });
  }
}
