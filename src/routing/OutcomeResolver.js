import { listGroupMembers } from './groupMembers';
import { createProxyOutcome, SELECTED_TARGET } from './outcomes';
import {
  findSelectedTargetId,
  findTargetIdByName,
  isUsableTarget,
} from './targets';

const DEFAULT_INTERVAL_SEC = 60;
const DEFAULT_TOLERANCE_MS = 50;

/** @typedef {import('../types/routing').RuleOutcome} RuleOutcome */

export function getConfigGroupId(groupName) {
  return `config:${groupName}`;
}

/**
 * Resolves a rule config's policies to outcomes. A Select group can hold DIRECT
 * or REJECT, so it resolves to its choice. Only the Fastest and Fallback groups
 * that a resolved policy reaches become tunnel groups.
 */
export class OutcomeResolver {
  /** @type {import('../types/tunnel').TunnelGroup[]} */
  tunnelGroups = [];

  /** The names that matched nothing, and fell back to the selected target. */
  unknownNames = new Set();

  outcomesByGroupName = new Map();

  /**
   * @param {import('../types/configuration').Configuration} configuration
   * @param {import('../types/formats').ConfigGroup[]} configGroups
   */
  constructor(configuration, configGroups) {
    const activeConfig = configuration.ruleConfigs.find(({ active }) => active);
    this.configuration = configuration;
    this.groupsByName = new Map(configGroups.map(group => [group.name, group]));
    this.selections = new Map(
      Object.entries(activeConfig?.groupSelections ?? {}),
    );
  }

  /** @returns {RuleOutcome} */
  resolvePolicy(policy) {
    const outcome = this.findOutcome(policy);
    if (!outcome && !this.groupsByName.has(policy.name)) {
      this.unknownNames.add(policy.name);
    }
    return outcome ?? SELECTED_TARGET;
  }

  /**
   * A saved choice that is gone does not fall back to the first member, which
   * is often DIRECT.
   * @returns {import('./groupMembers').GroupMember|undefined}
   */
  findSelectedMember(group) {
    const members = listGroupMembers(group, this.configuration.servers);
    const savedLabel = this.selections.get(group.name);
    return savedLabel === undefined
      ? members[0]
      : members.find(member => member.label === savedLabel);
  }

  /** @returns {?RuleOutcome} null for an unknown name or an empty group */
  findOutcome({ action, name, serverId }) {
    if (action !== 'proxy') {
      return { action };
    }
    if (!name) {
      return createProxyOutcome(serverId);
    }
    if (this.groupsByName.has(name)) {
      return this.findGroupOutcome(this.groupsByName.get(name));
    }
    const targetId = findTargetIdByName(this.configuration, name);
    return isUsableTarget(this.configuration, targetId)
      ? createProxyOutcome(targetId)
      : null;
  }

  findGroupOutcome(group) {
    if (!this.outcomesByGroupName.has(group.name)) {
      // A member that leads back to this group sees it as empty.
      this.outcomesByGroupName.set(group.name, null);
      this.outcomesByGroupName.set(
        group.name,
        group.type === 'select'
          ? this.resolveSelectGroup(group)
          : this.resolveTestedGroup(group),
      );
    }
    return this.outcomesByGroupName.get(group.name);
  }

  resolveSelectGroup(group) {
    const member = this.findSelectedMember(group);
    return member ? this.resolvePolicy(member) : null;
  }

  /** DIRECT members are dropped, so that a dead server never fails over to direct. */
  resolveTestedGroup(group) {
    const { servers, settings } = this.configuration;
    const members = listGroupMembers(group, servers);
    if (
      !group.includeAll &&
      members.every(({ action }) => action !== 'proxy')
    ) {
      return members.length > 0 ? this.findOutcome(members[0]) : null;
    }
    const memberIds = members
      .map(member => this.findMemberTargetId(member))
      .filter(Boolean);
    if (memberIds.length === 0) {
      return null;
    }
    const id = getConfigGroupId(group.name);
    this.tunnelGroups.push({
      id,
      name: group.name,
      type: group.type,
      memberIds: [...new Set(memberIds)],
      selectedId: null,
      testUrl: group.testUrl ?? settings.testUrl,
      intervalSec: group.intervalSec ?? DEFAULT_INTERVAL_SEC,
      toleranceMs: group.toleranceMs ?? DEFAULT_TOLERANCE_MS,
    });
    return createProxyOutcome(id);
  }

  findMemberTargetId(member) {
    const outcome = this.findOutcome(member);
    if (outcome?.action !== 'proxy') {
      return null;
    }
    return outcome.targetId ?? findSelectedTargetId(this.configuration);
  }
}
