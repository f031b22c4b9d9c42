import isEqual from 'fast-deep-equal';
import { assertServerCount } from '../formats/inputLimit';
import { getServerIdentity, normalizeServer } from '../formats/protocols';
import { isNoticeName } from '../formats/servers/notices';
import { AppError } from '../utils/AppError';
import { saveChange } from './configuration';
import {
  selectSelectedTarget,
  selectServers,
  selectServersById,
} from './selectors';

/** @typedef {import('../types/configuration').ServerDraft} ServerDraft */

/**
 * Appends `drafts` to Manual, and selects the first if nothing is selected.
 * @param {ServerDraft[]} drafts - at least one
 */
export function addManualServers(drafts) {
  return async (dispatch, getState, { device }) => {
    const state = getState();
    assertServerCount(selectServers(state).length + drafts.length);
    const firstPosition = getNextManualPosition(state);
    const servers = drafts.map((draft, index) => ({
      ...draft,
      id: device.createId(),
      subscriptionId: null,
      position: firstPosition + index,
      stale: false,
    }));
    await dispatch(
      saveChange({
        servers: { upsert: servers },
        ...createInitialSelection(state, servers),
      }),
    );
  };
}

/**
 * Saves the editor's validated values. A subscription's server, if it changes,
 * keeps its id and moves to Manual, where a refresh cannot overwrite the edit.
 * @param {?string} serverId - null, or a deleted server's id, adds a server
 * @param {ServerDraft} values
 */
export function saveServer(serverId, values) {
  return async (dispatch, getState) => {
    const state = getState();
    const draft = normalizeServer(values);
    const storedServer = selectServersById(state).get(serverId);
    if (!storedServer) {
      assertNotDuplicate(state, draft);
      await dispatch(addManualServers([draft]));
      return;
    }
    if (isEqual({ ...storedServer, ...draft }, storedServer)) {
      return;
    }
    const server = {
      ...draft,
      id: serverId,
      subscriptionId: null,
      position:
        storedServer.subscriptionId === null
          ? storedServer.position
          : getNextManualPosition(state),
      stale: false,
    };
    await dispatch(saveChange({ servers: { upsert: [server] } }));
  };
}

/**
 * The part of a change that selects the first of `servers` that is no
 * provider's notice. It is empty if a target is already selected.
 */
export function createInitialSelection(state, servers) {
  if (selectSelectedTarget(state) || servers.length === 0) {
    return {};
  }
  const server = servers.find(({ name }) => !isNoticeName(name)) ?? servers[0];
  return { settings: { selectedTargetId: server.id } };
}

function assertNotDuplicate(state, draft) {
  const identity = getServerIdentity(draft);
  const duplicate = selectServers(state).find(
    server =>
      server.host === draft.host && getServerIdentity(server) === identity,
  );
  if (duplicate) {
    throw new AppError('servers.errors.duplicateServer', {
      name: duplicate.name,
    });
  }
}

function getNextManualPosition(state) {
  return selectServers(state)
    .filter(server => server.subscriptionId === null)
    .reduce((position, server) => Math.max(position, server.position + 1), 0);
}
