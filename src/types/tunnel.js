/**
 * What crosses the tunnel interface (modules/tunnel/index.js), as JSON. Times
 * are Unix milliseconds. The core sends '' for an absent string.
 */

/**
 * @typedef {Object} TunnelServer
 * @prop {string} id
 * @prop {string} name
 * @prop {'sing-box'|'xray'} engine
 * @prop {Object} outbound - that engine's own outbound object, without a tag
 */

/**
 * @typedef {Object} TunnelGroup
 * @prop {string} id
 * @prop {string} name
 * @prop {'select'|'fastest'|'fallback'} type
 * @prop {string[]} memberIds - never empty
 * @prop {?string} selectedId
 * @prop {string} testUrl
 * @prop {number} intervalSec
 * @prop {number} toleranceMs
 */

/**
 * @typedef {Object} TunnelConfig
 * @prop {1} version
 * @prop {TunnelServer[]} servers
 * @prop {TunnelGroup[]} groups
 * @prop {?string} selectedTargetId
 * @prop {'rule'|'global'|'direct'} mode - picks the exit probe's path; `rules` decide traffic
 * @prop {import('./routing').TunnelRule[]} rules - the first match wins
 * @prop {{pinned: ?string, sim: ?string, locale: ?string}} country
 * @prop {?string} resolverUrl - DNS over HTTPS, asked only through the selected target
 * @prop {string} probeUrl
 * @prop {string} testUrl
 * @prop {boolean} alwaysOn
 * @prop {boolean} automationEnabled
 * @prop {string[]} excludedApps
 * @prop {?string} language - of native notices; null follows the system
 * @prop {{enabled: boolean, controlUrl: ?string}} tailscale
 */

/**
 * @typedef {Object} Failure
 * @prop {ConnectionFailureCode|TunnelFailureCode} code
 * @prop {string} detail - technical text, never a secret
 *
 * @typedef {'timeout'|'refused'|'unreachable'|'dns'|'tls'|'certificate'|'authentication'|'closed'|'invalid-server'|'udp-unsupported'|'no-target'|'offline'|'unknown-peer'|'other'} ConnectionFailureCode
 * @typedef {'permission'|'revoked'|'no-config'|'engine'} TunnelFailureCode
 */

/**
 * @typedef {Object} TunnelStatus
 * @prop {'disconnected'|'connecting'|'connected'|'reconnecting'|'error'} status
 * @prop {?Failure} failure - why the tunnel is reconnecting, in error or was stopped
 * @prop {?Failure} targetFailure - why the selected target carries nothing
 * @prop {boolean} enabled - the user wants the tunnel on; true in an error state that blocks traffic
 * @prop {boolean} online
 * @prop {string} exitIp
 * @prop {string} exitCountry
 */

/**
 * @typedef {Object} GroupState
 * @prop {string} id
 * @prop {string} memberId - the direct member in use
 * @prop {string} serverId - the server that member resolves to
 * @prop {boolean} allFailed
 */

/**
 * @typedef {Object} LatencyResult
 * @prop {string} memberId
 * @prop {?number} latencyMs - null when the test failed
 * @prop {?Failure} failure
 * @prop {number} testedAt
 */

/**
 * @typedef {Object} CountryState
 * @prop {string} code - ISO 3166-1 alpha-2
 * @prop {'pinned'|'address'|'sim'|'locale'|'none'} source
 */

/**
 * @typedef {'off'|'needsLogin'|'connecting'|'running'|'error'} TailscaleStatus
 *
 * @typedef {Object} TailscaleState
 * @prop {TailscaleStatus} status
 * @prop {string} loginUrl
 * @prop {''|'invalid-key'|'control-unreachable'|'awaiting-approval'|'expired'|'other'} problem
 * @prop {string} address - this phone's tailnet address
 * @prop {{name: string, dnsName: string, address: string, online: boolean}[]} peers
 */

/**
 * Each property is also an event of that name, with the same payload.
 * @typedef {Object} TunnelState
 * @prop {TunnelStatus} status
 * @prop {GroupState[]} groups
 * @prop {LatencyResult[]} latency - as an event, a batch of new results; in
 *   `getState()`, the last results of the members of groups in use
 * @prop {CountryState} country
 * @prop {TailscaleState} tailscale
 */

/**
 * @typedef {Object} Route
 * @prop {'proxy'|'direct'|'reject'|'tailscale'} action
 * @prop {string} ruleId - a user rule's id, 'config', or one of 'builtin:ads',
 *   'builtin:local', 'builtin:streaming', 'builtin:lan', 'builtin:tailscale',
 *   'builtin:subscription', 'builtin:global', 'builtin:direct' and 'builtin:final'
 * @prop {string} ruleText - the condition as rule text, such as 'DOMAIN-SUFFIX,example.org'
 * @prop {string} serverId
 * @prop {string} serverName
 */

/**
 * @typedef {Object} SessionFields
 * @prop {string} id - unique across restarts; a later record replaces an earlier one
 * @prop {number} startedAt
 * @prop {'tcp'|'udp'} network
 * @prop {string} host
 * @prop {string} ip - never a fake address
 * @prop {number} port
 * @prop {string} appPackage
 * @prop {number} upBytes
 * @prop {number} downBytes
 * @prop {number} durationMs
 * @prop {boolean} open
 * @prop {?Failure} failure
 *
 * @typedef {Route & SessionFields} Session - one connection
 */

/**
 * @typedef {Object} SessionPage
 * @prop {Session[]} sessions - opened, changed or closed since the cursor, oldest first
 * @prop {string} cursor - opaque; '' reads from the start of the journal
 * @prop {boolean} hasMore
 */

/**
 * @typedef {Object} Tunnel
 * @prop {(config: TunnelConfig) => Promise<void>} start - progress and failure arrive as `status` events
 * @prop {() => Promise<void>} stop
 * @prop {(config: TunnelConfig) => Promise<void>} setConfig - saves the config and applies it live
 * @prop {(id: string) => Promise<void>} switchTarget - saves the selection and applies it live
 * @prop {() => Promise<{upRate: number, downRate: number}>} stats - bytes per second
 * @prop {(memberId: string, url: string, timeoutMs: number) => Promise<LatencyResult>} testLatency
 * @prop {(memberIds: string[], url: string, timeoutMs: number) => Promise<void>} testLatencies -
 *   streams `latency` events, and resolves when all are tested or the run is cancelled
 * @prop {() => Promise<void>} cancelLatencyTests
 * @prop {() => Promise<TunnelState>} getState
 * @prop {(cursor: string) => Promise<SessionPage>} readSessions
 * @prop {() => Promise<void>} clearSessions
 * @prop {(host: string, port: number) => Promise<Route>} explainRoute
 * @prop {(authKey: string) => Promise<void>} signInTailscale - '' asks for a `loginUrl`
 * @prop {() => Promise<void>} signOutTailscale
 * @prop {() => Promise<boolean>} requestPermission - only on a user's action: it can displace another VPN
 * @prop {(command: ControlCommand) => Promise<void>} runCommand - as the tile does: from the saved
 *   config, with a notice when VPN permission is missing
 * @prop {(command: ControlCommand) => Promise<boolean>} pinShortcut - false if the launcher cannot
 * @prop {() => Promise<{packageName: string, label: string}[]>} listApps
 * @prop {() => Promise<void>} openVpnSettings
 * @prop {(eventName: keyof TunnelState, listener: Function) => {remove: () => void}} addListener
 *
 * @typedef {'start'|'stop'|'toggle'} ControlCommand
 */

export {};
