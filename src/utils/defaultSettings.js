/** @type {import('../types/configuration').Settings} */
export const DEFAULT_SETTINGS = {
  mode: 'rule',
  selectedTargetId: null,
  alwaysOn: true,
  localDirect: true,
  streamingProxy: true,
  blockAds: false,
  detectedCountry: null,
  pinnedCountry: null,
  resolverUrl: null,
  probeUrl: 'https://checkip.amazonaws.com',
  testUrl: 'https://www.gstatic.com/generate_204',
  refreshIntervalHours: 12,
  automationEnabled: false,
  controlKey: '',
  excludedApps: [],
  tailscaleEnabled: false,
  tailscaleControlUrl: null,
  tailscaleState: 'off',
  language: null,
  sortServersByLatency: false,
  collapsedSectionIds: [],
};

/** @param {import('../types/device').Device} device */
export function getDefaultSettings(device) {
  return { ...DEFAULT_SETTINGS, ...device.defaultSettings };
}
