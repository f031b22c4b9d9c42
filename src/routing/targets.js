import { weakMapMemoize } from 'reselect';
import { toTunnelOutbound } from '../formats/protocols';

const compileServer = weakMapMemoize(server => ({
  id: server.id,
  name: server.name,
  ...toTunnelOutbound(server),
}));

/** @returns {import('../types/tunnel').TunnelServer[]} */
export const compileServers = weakMapMemoize(servers =>
  servers.map(server => compileServer(server)),
);

/** Fills the cache of `compileServers`, one server in each step. */
export function* precompileServers(servers) {
  for (const server of servers) {
    compileServer(server);
    yield;
  }
}

const collectServerIds = weakMapMemoize(
  servers => new Set(servers.map(server => server.id)),
);

/**
 * Drops the members that no longer exist, then the groups that this leaves empty.
 * @returns {Map<string, import('../types/tunnel').TunnelGroup>} by id
 */
export const compileGroups = weakMapMemoize((servers, groups) => {
  const serverIds = collectServerIds(servers);
  const groupsById = new Map(groups.map(group => [group.id, group]));
  const visitedIds = new Set();
  const tunnelGroupsById = new Map();

  function visitGroup(group) {
    if (!group || visitedIds.has(group.id)) {
      return;
    }
    visitedIds.add(group.id);
    group.memberIds.forEach(memberId => visitGroup(groupsById.get(memberId)));
    // An ancestor is not in the map yet, so a member that closes a cycle is dropped.
    const memberIds = group.memberIds.filter(
      memberId => serverIds.has(memberId) || tunnelGroupsById.has(memberId),
    );
    if (memberIds.length > 0) {
      const selectedId = memberIds.includes(group.selectedId)
        ? group.selectedId
        : null;
      tunnelGroupsById.set(group.id, { ...group, memberIds, selectedId });
    }
  }

  groups.forEach(visitGroup);
  return tunnelGroupsById;
});

/** True when `targetId` is a stored server, or a group with a server in it. */
export function isUsableTarget({ servers, groups }, targetId) {
  return (
    collectServerIds(servers).has(targetId) ||
    compileGroups(servers, groups).has(targetId)
  );
}

/** @returns {?string} null when the selection is deleted or an empty group */
export function findSelectedTargetId(configuration) {
  const { selectedTargetId } = configuration.settings;
  return isUsableTarget(configuration, selectedTargetId)
    ? selectedTargetId
    : null;
}

const indexByName = weakMapMemoize((servers, groups) => {
  // A later entry replaces an earlier one, so the first group wins a name.
  const targets = [...groups, ...servers].reverse();
  return {
    exact: new Map(targets.map(({ id, name }) => [name, id])),
    lowerCase: new Map(targets.map(({ id, name }) => [name.toLowerCase(), id])),
  };
});

/** @returns {string|undefined} the id of the stored group or server called `name` */
export function findTargetIdByName({ servers, groups }, name) {
  const { exact, lowerCase } = indexByName(servers, groups);
  return exact.get(name) ?? lowerCase.get(name.toLowerCase());
}
