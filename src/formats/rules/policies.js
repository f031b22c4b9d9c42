/** @typedef {import('../../types/formats').RulePolicy} RulePolicy */

export const SELECTED_TARGET_POLICY = { action: 'proxy' };

/** @returns {?RulePolicy} */
function findTerminalPolicy(name) {
  if (/^(direct|compatible)$/i.test(name)) {
    return { action: 'direct' };
  }
  return /^reject(-[a-z\d-]+)?$/i.test(name) ? { action: 'reject' } : null;
}

/** Resolves the policy names of one config, in any letter case. */
export class PolicyResolver {
  policiesByName = new Map();

  /**
   * @param {string[]} groupNames - the config's own groups
   * @param {{name: string, type: string}[]} proxies - the config's own servers
   * @param {string[]} targetNames - the names that exist outside the config
   */
  constructor(groupNames, proxies, targetNames) {
    this.groupNames = new Set(groupNames);
    this.groupNamesByLowerCase = new Map(
      groupNames.map(name => [name.toLowerCase(), name]),
    );
    this.proxyTypesByName = new Map(
      proxies.map(({ name, type }) => [name, type]),
    );
    this.targetNames = new Set(targetNames.map(name => name.toLowerCase()));
  }

  /** @returns {RulePolicy} the same object for each use of `name` */
  resolveRulePolicy(name) {
    if (!this.policiesByName.has(name)) {
      this.policiesByName.set(name, this.resolvePolicy(name));
    }
    return this.policiesByName.get(name);
  }

  /**
   * @param {string} [parentName] - the group that lists `name`, so that
   *   `Proxy = select, PROXY` is no cycle
   * @returns {RulePolicy}
   */
  resolvePolicy(name, parentName) {
    if (this.groupNames.has(name)) {
      return { action: 'proxy', name };
    }
    const terminalPolicy =
      findTerminalPolicy(name) ??
      findTerminalPolicy(this.proxyTypesByName.get(name) ?? '');
    if (terminalPolicy) {
      return terminalPolicy;
    }
    const groupName = this.groupNamesByLowerCase.get(name.toLowerCase());
    if (groupName && groupName !== parentName) {
      return { action: 'proxy', name: groupName };
    }
    return /^proxy$/i.test(name)
      ? SELECTED_TARGET_POLICY
      : { action: 'proxy', name };
  }

  /** @param {RulePolicy} policy */
  isKnownPolicy({ name }) {
    return (
      name === undefined ||
      this.groupNames.has(name) ||
      this.targetNames.has(name.toLowerCase())
    );
  }
}
