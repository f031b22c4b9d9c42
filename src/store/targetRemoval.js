import { saveChange } from './configuration';
import { loadParsedRuleConfig } from './parsedRuleConfig';
import { selectConfiguration } from './selectors';

/**
 * @typedef {import('../types/configuration').Group} Group
 *
 * @typedef {Object} Removal - the record that the user deletes
 * @prop {'servers'|'groups'|'subscriptions'} collection
 * @prop {string} id
 *
 * @typedef {Object} RemovalImpact
 * @prop {number} serverCount - the servers that are deleted
 * @prop {boolean} isSelected - the selected target is deleted
 * @prop {string[]} groupNames - the groups that lose a member
 * @prop {number} ruleCount - the user's and the rule config's rules that lose their target
 */

/**
 * @param {Removal} removal
 * @returns a thunk that resolves to the {@link RemovalImpact}
 */
export function findRemovalImpact(removal) {
  return async (dispatch, getState) => {
    const parsedRuleConfig = await dispatch(loadParsedRuleConfig());
    const configuration = selectConfiguration(getState());
    const targets = findRemovedTargets(configuration, removal);
    const ids = new Set(targets.map(target => target.id));
    const names = new Set(targets.map(target => target.name));
    const userRules = configuration.rules.filter(rule =>
      ids.has(rule.targetId),
    );
    const configRules = (parsedRuleConfig?.rules ?? [])
      .concat(parsedRuleConfig?.finalRule ?? [])
      .filter(rule => names.has(rule.policy.name));
    return {
      serverCount: removal.collection === 'groups' ? 0 : targets.length,
      isSelected: ids.has(configuration.settings.selectedTargetId),
      groupNames: removeGroupMembers(configuration.groups, ids).map(
        group => group.name,
      ),
      ruleCount: userRules.length + configRules.length,
    };
  };
}

/**
 * Deletes a server, a group, or a subscription with its servers. A deleted
 * selection gets no replacement: the core refuses proxied traffic until the
 * user selects another target. Rules keep their `targetId`, so Rules marks them.
 * @param {Removal} removal
 */
export function applyRemoval(removal) {
  return (dispatch, getState) => {
    const configuration = selectConfiguration(getState());
    const targets = findRemovedTargets(configuration, removal);
    const ids = new Set(targets.map(target => target.id));
    const change = {
      groups: { upsert: removeGroupMembers(configuration.groups, ids) },
    };
    if (removal.collection === 'groups') {
      change.groups.remove = [removal.id];
    } else {
      change.servers = { remove: [...ids] };
    }
    if (removal.collection === 'subscriptions') {
      change.subscriptions = { remove: [removal.id] };
    }
    if (ids.has(configuration.settings.selectedTargetId)) {
      change.settings = { selectedTargetId: null };
    }
    return dispatch(saveChange(change));
  };
}

/**
 * @param {Group[]} groups
 * @param {Set<string>} removedIds
 * @returns {Group[]} only the groups that change, without those members
 */
export function removeGroupMembers(groups, removedIds) {
  return groups
    .filter(group => group.memberIds.some(id => removedIds.has(id)))
    .map(group => ({
      ...group,
      memberIds: group.memberIds.filter(id => !removedIds.has(id)),
      selectedId: removedIds.has(group.selectedId) ? null : group.selectedId,
    }));
}

function findRemovedTargets(configuration, { collection, id }) {
  return collection === 'subscriptions'
    ? configuration.servers.filter(server => server.subscriptionId === id)
    : configuration[collection].filter(target => target.id === id);
}
