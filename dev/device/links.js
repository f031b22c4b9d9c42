/** What the app asked Android to open, for tests and the console. */
window.openedUrls = [];

/**
 * `openLink('vless://…')` in the console delivers a link as another app would.
 * @type {import('../../src/types/device').Links}
 */
export const links = {
  subscribe(listener) {
    window.openLink = listener;
    return () => delete window.openLink;
  },
  async openUrl(url) {
    console.info(`Android would open ${url}`);
    window.openedUrls.push(url);
  },
  openAppSettings: () => links.openUrl('app-settings:'),
};
