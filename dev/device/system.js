import packageJson from '../../package.json';

/** @type {import('../../src/types/device').System} */
export const system = {
  getSimCountry: async () => window.wayforkDev?.simCountry ?? null,

  getLocales: () =>
    navigator.languages.map(tag => {
      const [languageCode, regionCode = null] = tag.split(/[-@]/);
      return { languageCode, regionCode };
    }),

  getAppInfo: () => ({
    packageName: 'app.wayfork',
    version: packageJson.version,
    model: 'Browser preview',
    systemVersion: navigator.platform,
  }),

  requestNotificationPermission: async () => {},

  setLayoutDirection(direction) {
    document.documentElement.dir = direction;
    return false;
  },

  reloadApp: async () => window.location.reload(),
};
