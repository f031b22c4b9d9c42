/** The rules that src/routing compiles and the core's `rules` package matches. */

/**
 * @typedef {Object} TunnelCondition
 * @prop {TunnelConditionType} type
 * @prop {string[]} [values] - a run of alternatives, one for each source line,
 *   normalized like `RuleCondition.value`
 * @prop {boolean} [noResolve] - never resolve a name for this address condition
 * @prop {TunnelCondition[]} [conditions] - the operands of 'and', 'or' and
 *   'not', or the content of a 'list' that is itself an operand
 */

/**
 * The types of `RuleCondition`, and these, which take no values:
 * - 'localDomain', 'localApp', 'localAddress': domestic in the current country
 * - 'tailnetPeer': a known peer, or an address in a subnet route
 * - 'tailnetRange': any other tailnet address or name
 * - 'missingList': an operand that cannot be evaluated, even under 'not'
 * - 'final': every connection
 * @typedef {import('./formats').RuleCondition['type']|'localDomain'|'localApp'|'localAddress'|'tailnetPeer'|'tailnetRange'|'missingList'|'final'} TunnelConditionType
 */

/**
 * @typedef {Object} RuleOutcome
 * @prop {'proxy'|'direct'|'reject'|'tailscale'} action
 * @prop {string} [targetId] - for 'proxy'; absent means the selected target
 */

/**
 * Consecutive config lines with the same policy share one rule.
 * @typedef {Object} TunnelRuleFields
 * @prop {string} id - becomes `Route.ruleId`
 * @prop {TunnelCondition[]} conditions - alternatives; the first value that
 *   matches becomes `Route.ruleText`
 *
 * @typedef {RuleOutcome & TunnelRuleFields} TunnelRule
 */

/**
 * @typedef {Object} RoutingProblems
 * @prop {string[]} ruleIdsWithoutTarget - user rules whose server is gone or
 *   whose group is empty; they use the selected target
 * @prop {string[]} unknownPolicyNames - they use the selected target
 * @prop {string[]} missingListIds - lists that a rule names and that are not downloaded
 * @prop {boolean} isFinalOverridden - a direct FINAL uses the selected target,
 *   because a proxy rule's list is missing
 */

/**
 * A rule config's group, with its members as they are now.
 * @typedef {Object} ResolvedConfigGroup
 * @prop {string} id - for a Fastest or Fallback group, its `GroupState.id`
 * @prop {string} name
 * @prop {'select'|'fastest'|'fallback'} type
 * @prop {string[]} memberLabels
 * @prop {?string} selectedLabel - a Select group's choice; null when the group is
 *   empty or the chosen member is gone, and it uses the selected target
 */

export {};
