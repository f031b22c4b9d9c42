/**
 * The user's configuration, as SQLite and the store hold it. Times are Unix
 * milliseconds, and an absent value is null.
 */

/**
 * @typedef {Object} ServerDraft - a parsed server that is not stored yet
 * @prop {string} name
 * @prop {string} protocol - a key of `PROTOCOLS` in src/formats/protocols
 * @prop {string} host
 * @prop {number} port
 * @prop {Object} params - the fields that the protocol declares
 */

/**
 * @typedef {Object} StoredServerFields
 * @prop {string} id
 * @prop {?string} subscriptionId - null for a manual server
 * @prop {number} position - sort key within its subscription or Manual
 * @prop {boolean} stale - its subscription dropped it while it was selected
 *
 * @typedef {ServerDraft & StoredServerFields} Server
 */

/**
 * A server's last test. SQLite keeps it in the server's row. The store keeps it
 * apart, so that a test result does not recompile the tunnel config.
 * @typedef {Object} ServerLatency
 * @prop {?number} latencyMs
 * @prop {number} lastTestedAt
 * @prop {boolean} alive
 */

/**
 * @typedef {Object} Subscription
 * @prop {string} id
 * @prop {string} name
 * @prop {string} url
 * @prop {?number} intervalHours - null follows `Settings.refreshIntervalHours`
 * @prop {?number} lastRefreshAt - the last successful refresh
 * @prop {?number} lastAttemptAt - the last refresh, successful or not
 * @prop {?number} uploadBytes
 * @prop {?number} downloadBytes
 * @prop {?number} totalBytes - null means unlimited
 * @prop {?number} expiresAt
 * @prop {?import('./formats').ErrorData} lastError
 * @prop {'ok'|'refreshing'|'failed'} status - 'refreshing' is never stored
 * @prop {boolean} fetchDirectly - the app's own fetch bypasses the proxy
 * @prop {?string} userAgent - null sends the app's own
 * @prop {?string} deviceId - sent as `x-hwid` when set
 */

/**
 * @typedef {Object} Group
 * @prop {string} id
 * @prop {string} name
 * @prop {'select'|'fastest'|'fallback'} type
 * @prop {string[]} memberIds - server or group ids, in order
 * @prop {?string} selectedId - a Select group's choice; null means the first member
 * @prop {string} testUrl
 * @prop {number} intervalSec
 * @prop {number} toleranceMs
 */

/**
 * @typedef {Object} Rule
 * @prop {string} id
 * @prop {number} order - lower matches first; may be negative
 * @prop {'domain'|'domainSuffix'|'keyword'|'ipCidr'|'geoip'|'app'|'ruleSet'} matchType
 * @prop {string} value - for 'ruleSet', the id of a bundled list
 * @prop {'proxy'|'direct'|'reject'} action
 * @prop {?string} targetId - null means the selected target
 * @prop {'user'|'builtin'|'config'} source - only 'user' rules are stored
 */

/**
 * @typedef {Object} RuleConfig
 * @prop {string} id
 * @prop {string} text
 * @prop {?string} remoteUrl
 * @prop {?number} autoUpdateHours - null turns automatic updates off
 * @prop {?number} lastFetchedAt - the last successful fetch
 * @prop {?number} lastAttemptAt - the last fetch, successful or not
 * @prop {?import('./formats').ErrorData} lastError
 * @prop {boolean} active - true for at most one config
 * @prop {Object<string, string>} groupSelections - member name by Select group name
 */

/**
 * The last good download of a list that a rule config refers to.
 * @typedef {Object} RuleList
 * @prop {string} id - the list's URL
 * @prop {?string} text - null until a fetch succeeds
 * @prop {?number} lastFetchedAt
 * @prop {?number} lastAttemptAt
 * @prop {?import('./formats').ErrorData} lastError
 */

/**
 * @typedef {Object} Settings
 * @prop {'rule'|'global'|'direct'} mode
 * @prop {?string} selectedTargetId
 * @prop {boolean} alwaysOn
 * @prop {boolean} localDirect
 * @prop {boolean} streamingProxy
 * @prop {boolean} blockAds
 * @prop {?string} detectedCountry - ISO 3166-1 alpha-2, as the core last reported it
 * @prop {?string} pinnedCountry - overrides detection
 * @prop {?string} resolverUrl - DNS-over-HTTPS resolver for address rules
 * @prop {string} probeUrl
 * @prop {string} testUrl
 * @prop {number} refreshIntervalHours
 * @prop {boolean} automationEnabled
 * @prop {string} controlKey - this install's key for control links; never backed up
 * @prop {string[]} excludedApps - package names kept out of the VPN
 * @prop {boolean} tailscaleEnabled
 * @prop {?string} tailscaleControlUrl - null means Tailscale's own
 * @prop {import('./tunnel').TailscaleStatus} tailscaleState - as the core last reported it
 * @prop {?('en'|'zh'|'ru'|'fa')} language - null follows the system
 * @prop {boolean} sortServersByLatency
 * @prop {string[]} collapsedSectionIds - collapsed sections of the Servers tab
 */

/**
 * @typedef {Object} Configuration
 * @prop {Server[]} servers
 * @prop {Subscription[]} subscriptions
 * @prop {Group[]} groups
 * @prop {Rule[]} rules
 * @prop {RuleConfig[]} ruleConfigs
 * @prop {RuleList[]} ruleLists
 * @prop {Settings} settings
 */

/**
 * @typedef {Object} CollectionChange
 * @prop {Object[]} [upsert] - whole records; new ones are appended
 * @prop {string[]} [remove] - ids
 */

/**
 * One atomic edit of the configuration.
 * @typedef {Object} ConfigurationChange
 * @prop {CollectionChange} [servers]
 * @prop {CollectionChange} [subscriptions]
 * @prop {CollectionChange} [groups]
 * @prop {CollectionChange} [rules]
 * @prop {CollectionChange} [ruleConfigs]
 * @prop {CollectionChange} [ruleLists]
 * @prop {Partial<Settings>} [settings]
 */

export {};
