/** What the fake tunnel derives from a TunnelConfig. It matches no rules. */
import { FAKE_LATENCIES_MS } from './fakeTunnelData';

function getActiveMemberId(group) {
  return (group.type === 'select' && group.selectedId) || group.memberIds[0];
}

export function resolveServer(config, targetId) {
  const group = config.groups.find(({ id }) => id === targetId);
  return group
    ? resolveServer(config, getActiveMemberId(group))
    : config.servers.find(({ id }) => id === targetId);
}

export function getGroupStates(config) {
  return config.groups.map(group => ({
    id: group.id,
    memberId: getActiveMemberId(group),
    serverId: resolveServer(config, group.id)?.id ?? '',
    allFailed: false,
  }));
}

export function getCountryState({ country }) {
  const source = ['pinned', 'sim', 'locale'].find(key => country[key]);
  return source
    ? { code: country[source], source }
    : { code: '', source: 'none' };
}

export function getLatencyResult(config, memberId) {
  const server = config && resolveServer(config, memberId);
  const testedAt = Date.now();
  if (!server) {
    const failure = { code: 'no-target', detail: `unknown id ${memberId}` };
    return { memberId, latencyMs: null, failure, testedAt };
  }
  const serverIndex = config.servers.indexOf(server);
  const latencyMs = FAKE_LATENCIES_MS[serverIndex % FAKE_LATENCIES_MS.length];
  return { memberId, latencyMs, failure: null, testedAt };
}

/** The route of a host that no rule matches. */
export function getFinalRoute(config) {
  const isDirect = config.mode === 'direct';
  const server = isDirect
    ? undefined
    : resolveServer(config, config.selectedTargetId);
  return {
    action: isDirect ? 'direct' : 'proxy',
    ruleId: config.mode === 'rule' ? 'builtin:final' : `builtin:${config.mode}`,
    ruleText: 'FINAL',
    serverId: server?.id ?? '',
    serverName: server?.name ?? '',
  };
}
