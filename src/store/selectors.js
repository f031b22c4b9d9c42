import { createSelector } from '@reduxjs/toolkit';

function indexById(records) {
  const recordsById = new Map();
  records.forEach(record => recordsById.set(record.id, record));
  return recordsById;
}

export const selectConfiguration = state => state.configuration;
export const selectSettings = state => state.configuration.settings;
export const selectServers = state => state.configuration.servers;
export const selectGroups = state => state.configuration.groups;
export const selectSubscriptions = state => state.configuration.subscriptions;
export const selectTunnelStatus = state => state.tunnel.status;

/** The user's rules, first match first. */
export const selectRules = createSelector(
  state => state.configuration.rules,
  rules => [...rules].sort((first, second) => first.order - second.order),
);

export const selectServersById = createSelector(selectServers, indexById);
export const selectGroupsById = createSelector(selectGroups, indexById);

/** @returns the server or group with that `id`, or null */
export function selectTarget(state, id) {
  return (
    selectServersById(state).get(id) ?? selectGroupsById(state).get(id) ?? null
  );
}

export function selectSelectedTarget(state) {
  return selectTarget(state, selectSettings(state).selectedTargetId);
}

/** @returns {import('../types/tunnel').GroupState|undefined} */
export function selectGroupState(state, groupId) {
  return state.tunnel.groups.find(group => group.id === groupId);
}

/** The user chooses a Select group's member; the core chooses for the others. */
export function selectMemberIdInUse(state, group) {
  const memberId =
    group.type === 'select'
      ? group.selectedId
      : selectGroupState(state, group.id)?.memberId;
  return group.memberIds.includes(memberId) ? memberId : group.memberIds[0];
}

/** @returns {?string} the id of the server that the selected target resolves to */
export function selectSelectedServerId(state) {
  let target = selectSelectedTarget(state);
  while (target?.memberIds) {
    target = selectTarget(state, selectMemberIdInUse(state, target));
  }
  return target?.id ?? null;
}
