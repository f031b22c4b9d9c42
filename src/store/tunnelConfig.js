import isEqual from 'fast-deep-equal';
import { compileTunnelConfig, precompileServers } from '../routing';
import { AppError } from '../utils/AppError';
import { createTaskQueue } from '../utils/createTaskQueue';
import { runInSlices } from '../utils/timeSlicing';
import { loadParsedRuleConfig, selectRuleConfig } from './parsedRuleConfig';
import { selectConfiguration } from './selectors';

/** Per-store state that orders the configs sent to the tunnel. */
export function createTunnelSync() {
  return {
    enqueueTask: createTaskQueue(),
    /** Orders starts and stops, so that a stop waits for no other config. */
    enqueueCommand: createTaskQueue(),
    appliedConfig: null,
    /** The configuration as loaded at launch, until the first sync ends. */
    launchConfiguration: null,
  };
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
    await runInSlices(precompileServers(configuration.servers));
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
      } finally {
        tunnelSync.launchConfiguration = null;
      }
    });
}

function compileAndStartTunnel() {
  return (dispatch, getState, { device, tunnelSync }) =>
    tunnelSync.enqueueTask(async () => {
      const config = await dispatch(buildTunnelConfig());
      tunnelSync.appliedConfig = null;
      await device.tunnel.start(config);
      tunnelSync.appliedConfig = config;
    });
}

/**
 * After a launch, a large rule config takes seconds to parse. Meanwhile, unless
 * the configuration has changed, the tunnel starts from its saved config, as it
 * does for the tile.
 */
export function startTunnel() {
  return (dispatch, getState, { device, tunnelSync }) =>
    tunnelSync.enqueueCommand(() => {
      const canUseSavedConfig =
        selectRuleConfig(getState())?.active &&
        selectConfiguration(getState()) === tunnelSync.launchConfiguration;
      return canUseSavedConfig
        ? device.tunnel.runCommand('start')
        : dispatch(compileAndStartTunnel());
    });
}
