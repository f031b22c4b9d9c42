import { compileRuleConfig } from './configRules';
import { orderRules } from './ruleOrder';
import { compileGroups, compileServers, findSelectedTargetId } from './targets';

/**
 * Servers and the parsed config are memoized by identity, so an edit costs only
 * what it changed.
 * @param {Object} input
 * @param {import('../types/configuration').Configuration} input.configuration
 * @param {?import('../types/formats').ParsedRuleConfig} input.parsedRuleConfig -
 *   the active config, with its downloaded lists filled in
 * @param {{simCountry: ?string, localeCountry: ?string, packageName: string}} input.environment
 * @returns {import('../types/tunnel').TunnelConfig}
 */
export function compileTunnelConfig({
  configuration,
  parsedRuleConfig,
  environment,
}) {
  const { servers, groups, settings } = configuration;
  const ruleConfig = compileRuleConfig(
    configuration,
    settings.mode === 'rule' ? parsedRuleConfig : null,
  );
  return {
    version: 1,
    servers: compileServers(servers),
    groups: [...compileGroups(servers, groups).values(), ...ruleConfig.groups],
    selectedTargetId: findSelectedTargetId(configuration),
    mode: settings.mode,
    rules: orderRules(configuration, ruleConfig, environment.packageName),
    country: {
      pinned: settings.pinnedCountry,
      sim: environment.simCountry,
      locale: environment.localeCountry,
    },
    resolverUrl: settings.resolverUrl,
    probeUrl: settings.probeUrl,
    testUrl: settings.testUrl,
    alwaysOn: settings.alwaysOn,
    automationEnabled: settings.automationEnabled,
    excludedApps: settings.excludedApps,
    language: settings.language,
    tailscale: {
      enabled: settings.tailscaleEnabled,
      controlUrl: settings.tailscaleControlUrl,
    },
  };
}
