import isEqual from 'fast-deep-equal';
import { compileTunnelConfig } from '../routing';
import { AppError } from '../utils/AppError';
import { createTaskQueue } from '../utils/createTaskQueue';
import { loadParsedRuleConfig } from './parsedRuleConfig';
import { selectConfiguration } from './selectors';

/** Per-store state that orders the configs sent to the tunnel. */
export function createTunnelSync() {
  return { enqueueTask: createTaskQueue(), appliedConfig: null };
}

function buildTunnelConfig() {
  return async (dispatch, getState, { device: { system } }) => {
    const environment = {
      simCountry: await system.getSimCountry(),
      localeCountry: system.getLocales()[0].regionCode,
      packageName: system.getAppInfo().packageName,
    };
    const configuration = selectConfiguration(getState());
    const parsedRuleConfig = await dispatch(loadParsedRuleConfig());
    return compileTunnelConfig({
      configuration,
      parsedRuleConfig,
      environment,
    });
  };
}

async function sendConfig(tunnel, config, appliedConfig) {
  // The large parts are memoized, so they compare by identity.
  const changedKeys = Object.keys(config).filter(
    key => !isEqual(config[key], appliedConfig?.[key]),
  );
  const isSelectionOnly = isEqual(changedKeys, ['selectedTargetId']);
  if (isSelectionOnly && config.selectedTargetId) {
    await tunnel.switchTarget(config.selectedTargetId);
  } else if (changedKeys.length > 0) {
    await tunnel.setConfig(config);
  }
}

/** Brings the tunnel up to date with the configuration, connected or not. */
export function syncTunnelConfig() {
  return (dispatch, getState, { device, tunnelSync }) =>
    tunnelSync.enqueueTask(async () => {
      try {
        const config = await dispatch(buildTunnelConfig());
        await sendConfig(device.tunnel, config, tunnelSync.appliedConfig);
        tunnelSync.appliedConfig = config;
      } catch {
        tunnelSync.appliedConfig = null;
        throw new AppError('errors.applyFailed');
      }
    });
}

export function startTunnel() {
  return (dispatch, getState, { device, tunnelSync }) =>
    tunnelSync.enqueueTask(async () => {
      const config = await dispatch(buildTunnelConfig());
      tunnelSync.appliedConfig = null;
      await device.tunnel.start(config);
      tunnelSync.appliedConfig = config;
    });
}
