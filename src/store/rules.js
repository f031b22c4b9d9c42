import { assertRuleCount } from '../formats/rules/ruleLimit';
import { saveChange } from './configuration';
import { showMessage } from './messages';
import { selectRules } from './selectors';
import { syncTunnelConfig } from './tunnelConfig';

/**
 * @typedef {Pick<import('../types/configuration').Rule, 'matchType'|'value'|'action'|'targetId'>} RuleDraft
 */

function selectRule(state, ruleId) {
  return selectRules(state).find(rule => rule.id === ruleId) ?? null;
}

export function hasSameMatch(first, second) {
  return first.matchType === second.matchType && first.value === second.value;
}

function toRule({ matchType, value, action, targetId }, { id, order }) {
  return {
    id,
    order,
    matchType,
    value,
    action,
    targetId: action === 'proxy' ? (targetId ?? null) : null,
    source: 'user',
  };
}

/**
 * Puts a new rule above all others, in place of any rule with the same match.
 * @param {RuleDraft} draft
 * @param {Object} [options]
 * @param {Pick<RuleDraft, 'matchType'|'value'>[]} [options.replacedMatches] - further rules to replace
 * @param {import('./messages').Message} [options.message] - shown with Undo
 */
export function addRule(draft, { replacedMatches = [], message } = {}) {
  return async (dispatch, getState, { device }) => {
    const rules = selectRules(getState());
    const replacedRules = rules.filter(rule =>
      [draft, ...replacedMatches].some(match => hasSameMatch(rule, match)),
    );
    assertRuleCount(rules.length - replacedRules.length + 1);
    const order = (rules[0]?.order ?? 1) - 1;
    const rule = toRule(draft, { id: device.createId(), order });
    const remove = replacedRules.map(({ id }) => id);
    await dispatch(saveChange({ rules: { upsert: [rule], remove } }));
    if (message) {
      const undoChange = {
        rules: { upsert: replacedRules, remove: [rule.id] },
      };
      dispatch(showMessage({ ...message, undoChange }));
    }
  };
}

/** Edits a rule in its position. @param {Partial<RuleDraft>} patch */
export function updateRule(ruleId, patch) {
  return (dispatch, getState) => {
    const storedRule = selectRule(getState(), ruleId);
    const rule = toRule({ ...storedRule, ...patch }, storedRule);
    return dispatch(saveChange({ rules: { upsert: [rule] } }));
  };
}

export function moveRule(fromIndex, toIndex) {
  return (dispatch, getState) => {
    const rules = [...selectRules(getState())];
    const firstOrder = rules[0].order;
    const [movedRule] = rules.splice(fromIndex, 1);
    rules.splice(toIndex, 0, movedRule);
    const upsert = rules.flatMap((rule, index) => {
      const order = firstOrder + index;
      return rule.order === order ? [] : { ...rule, order };
    });
    return dispatch(saveChange({ rules: { upsert } }));
  };
}

export function deleteRule(rule) {
  return async dispatch => {
    await dispatch(saveChange({ rules: { remove: [rule.id] } }));
    const undoChange = { rules: { upsert: [rule] } };
    dispatch(showMessage({ code: 'rules.deleted', undoChange }));
  };
}

/** @returns a thunk that resolves to the Route that the core's matcher picks */
export function explainRoute({ host, port }) {
  return async (dispatch, getState, { device }) => {
    await dispatch(syncTunnelConfig());
    return device.tunnel.explainRoute(host, port);
  };
}
