import ipaddr from 'ipaddr.js';
import { parseDestination } from '../formats/rules/destination';
import { DIRECT, REJECT, SELECTED_TARGET, TAILSCALE } from './outcomes';

/** @returns {import('../types/routing').TunnelRule} */
function createBuiltinRule(name, outcome, ...conditions) {
  return { id: `builtin:${name}`, ...outcome, conditions };
}

function createListRule(listId, outcome) {
  return createBuiltinRule(listId, outcome, {
    type: 'ruleSet',
    values: [listId],
  });
}

export const FINAL_CONDITION = { type: 'final' };

export const BUILTIN_RULES = {
  tailnetPeers: createBuiltinRule('tailscale', TAILSCALE, {
    type: 'tailnetPeer',
  }),
  ads: createListRule('ads', REJECT),
  local: createBuiltinRule(
    'local',
    DIRECT,
    { type: 'localDomain' },
    { type: 'localApp' },
    { type: 'localAddress' },
  ),
  streaming: createListRule('streaming', SELECTED_TARGET),
  lan: createListRule('lan', DIRECT),
  tailnetRange: createBuiltinRule('tailscale', TAILSCALE, {
    type: 'tailnetRange',
  }),
  final: createBuiltinRule('final', SELECTED_TARGET, FINAL_CONDITION),
  globalMode: createBuiltinRule('global', SELECTED_TARGET, FINAL_CONDITION),
  directMode: createBuiltinRule('direct', DIRECT, FINAL_CONDITION),
};

/**
 * Sends this app's own requests direct for the hosts of the subscriptions that
 * are marked `fetchDirectly`. Other apps' requests to those hosts are unaffected.
 * @returns {import('../types/routing').TunnelRule[]}
 */
export function compileSubscriptionRules(subscriptions, packageName) {
  return subscriptions
    .filter(subscription => subscription.fetchDirectly)
    .map(subscription => parseDestination(subscription.url))
    .filter(Boolean)
    .map(({ host }) =>
      createBuiltinRule('subscription', DIRECT, {
        type: 'and',
        conditions: [
          { type: 'app', values: [packageName] },
          createHostCondition(host),
        ],
      }),
    );
}

function createHostCondition(host) {
  if (!ipaddr.isValid(host)) {
    return { type: 'domain', values: [host] };
  }
  const prefixLength = host.includes(':') ? 128 : 32;
  return {
    type: 'ipCidr',
    values: [`${host}/${prefixLength}`],
    noResolve: true,
  };
}
