import { listGroupMembers } from './groupMembers';
import { getConfigGroupId, OutcomeResolver } from './OutcomeResolver';

/** @returns {import('../types/routing').ResolvedConfigGroup[]} */
export function resolveConfigGroups({ configuration, parsedRuleConfig }) {
  const groups = parsedRuleConfig?.groups ?? [];
  const resolver = new OutcomeResolver(configuration, groups);
  return groups.map(group => {
    const members = listGroupMembers(group, configuration.servers);
    const selectedMember =
      group.type === 'select' ? resolver.findSelectedMember(group) : null;
    return {
      id: getConfigGroupId(group.name),
      name: group.name,
      type: group.type,
      memberLabels: [...new Set(members.map(member => member.label))],
      selectedLabel: selectedMember?.label ?? null,
    };
  });
}
