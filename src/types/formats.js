/** What the parsers return. They report problems as data, which screens word. */

/**
 * The serializable form of an `AppError`.
 * @typedef {Object} ErrorData
 * @prop {string} code - a translation key, such as 'errors.download.timeout'
 * @prop {Object} [values] - interpolation values, never a secret
 */

/**
 * @typedef {Object} LineProblem
 * @prop {number} line - starts at 1
 * @prop {string} reason - a kebab-case code, such as 'invalid-port'
 * @prop {string} [detail] - the offending option or value, never a secret
 */

/**
 * @typedef {Object} ParsedServerList
 * @prop {import('./configuration').ServerDraft[]} servers - in input order, without duplicates
 * @prop {LineProblem[]} skipped
 * @prop {{url: string, name: ?string}[]} subscriptions - subscription URLs in the text
 * @prop {Object<string, string>} headers - leading `#name: value` comments, by lower-case name
 * @prop {'links'|'yaml'|'conf'|'html'|'json'|'empty'|'unknown'} format
 */

/**
 * @typedef {Object} RuleCondition
 * @prop {'domain'|'domainSuffix'|'keyword'|'domainWildcard'|'domainRegex'|'ipCidr'|'geoip'|'port'|'sourcePort'|'network'|'app'|'ruleSet'|'list'|'and'|'or'|'not'} type
 * @prop {string} [value] - normalized: a lower-case ASCII domain, a CIDR with its
 *   prefix length, an upper-case country, '443' or '1000-2000', 'tcp' or 'udp', a
 *   package name, a bundled list's id ('ruleSet') or a `RuleListSource.id` ('list')
 * @prop {boolean} [noResolve] - never resolve a name for this address condition
 * @prop {RuleCondition[]} [conditions] - the operands of 'and', 'or' and 'not'
 */

/**
 * @typedef {Object} RulePolicy
 * @prop {'proxy'|'direct'|'reject'} action
 * @prop {string} [name] - for 'proxy': a config group's name as declared, or else a
 *   stored server's or group's name. Absent means the selected target
 */

/**
 * @typedef {Object} ConfigGroup
 * @prop {number} line
 * @prop {string} name
 * @prop {'select'|'fastest'|'fallback'} type
 * @prop {(RulePolicy & {label: string})[]} members - `label` is the key in `groupSelections`
 * @prop {boolean} includeAll - stored servers that pass the filters are members too
 * @prop {?string} filter - a regular expression on server names
 * @prop {?string} excludeFilter - a regular expression on server names
 * @prop {?string} testUrl
 * @prop {?number} intervalSec
 * @prop {?number} toleranceMs
 */

/**
 * @typedef {Object} RuleListSource
 * @prop {string} id - the URL, or the provider's name for an inline list
 * @prop {?string} url
 * @prop {'classical'|'domain'|'ipcidr'} behavior
 * @prop {?number} intervalHours
 * @prop {?RuleCondition[]} conditions - null while a remote list is not downloaded
 */

/**
 * @typedef {Object} ParsedRuleConfig
 * @prop {{line: number, condition: RuleCondition, policy: RulePolicy}[]} rules
 * @prop {?{line: number, policy: RulePolicy}} finalRule
 * @prop {ConfigGroup[]} groups
 * @prop {RuleListSource[]} lists
 * @prop {LineProblem[]} warnings
 * @prop {LineProblem[]} errors
 */

export {};
