/** @typedef {import('../types/routing').RuleOutcome} RuleOutcome */

export const SELECTED_TARGET = { action: 'proxy' };
export const DIRECT = { action: 'direct' };
export const REJECT = { action: 'reject' };
export const TAILSCALE = { action: 'tailscale' };

/**
 * @param {?string} targetId - a missing target falls back to the selected one
 * @returns {RuleOutcome}
 */
export function createProxyOutcome(targetId) {
  return targetId ? { action: 'proxy', targetId } : SELECTED_TARGET;
}
