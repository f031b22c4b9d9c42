import { weakMapMemoize } from 'reselect';

/**
 * @typedef {import('../types/formats').RulePolicy & {label: string, serverId?: string}} GroupMember
 *   `serverId` is set for a server that the group's filters matched
 */

/**
 * Lists a config group's declared members, then the servers that pass its filters.
 * @type {(group: import('../types/formats').ConfigGroup, servers: Object[]) => GroupMember[]}
 */
export const listGroupMembers = weakMapMemoize((group, servers) => {
  if (!group.includeAll) {
    return group.members;
  }
  const filter = compileFilter(group.filter);
  const excludeFilter = compileFilter(group.excludeFilter);
  const matchedMembers = servers
    .filter(
      ({ name }) => (filter?.test(name) ?? true) && !excludeFilter?.test(name),
    )
    .map(({ id, name }) => ({ action: 'proxy', label: name, serverId: id }));
  return [...group.members, ...matchedMembers];
});

/** JavaScript takes as a flag what Clash and Surge write as `(?i)`. */
function compileFilter(source) {
  if (!source) {
    return null;
  }
  const flags = source.includes('(?i)') ? 'i' : '';
  return new RegExp(source.replaceAll('(?i)', ''), flags);
}
