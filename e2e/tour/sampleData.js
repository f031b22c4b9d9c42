import {
  connectTunnel,
  getButton,
  getField,
  getRow,
  openTab,
} from '../support/actions';
import { expectCarrier } from '../support/ruleActions';
import {
  addGroup,
  addSubscription,
  getTargetRow,
  renameLink,
} from '../support/serverActions';
import { expect } from '../support/test';

const GIGABYTE = 2 ** 30;
const DAY_SECONDS = 86_400;
const BROWSER = 'com.example.browser';
const VIDEO_APP = 'com.example.video';
/** The testbed's probe reports it. Nothing connects to it. */
const DUTCH_EXIT_ADDRESS = '145.100.24.17';

export const SUBSCRIPTION_NAME = 'Northwind Relay';
export const GROUP_NAME = 'Europe';

/** Invented names, by the name of the testbed's server. */
export const SERVER_NAMES = {
  'vless-reality': '🇳🇱 Amsterdam 01',
  hysteria2: '🇫🇮 Helsinki 02',
  trojan: '🇨🇭 Zurich 01',
  'shadowsocks-2022': '🇯🇵 Tokyo 03',
  tuic: '🇸🇬 Singapore 01',
  'vless-grpc': '🇺🇸 Los Angeles 02 | Streaming and AI services ×1.5',
};

/** `[host, byteCount, appPackage]`, oldest first. */
const SAMPLE_REQUESTS = [
  ['github.com', 310_000, BROWSER],
  ['www.bahn.de', 820_000, BROWSER],
  ['web.telegram.org', 96_000, BROWSER],
  ['www.netflix.com', 2_400_000, VIDEO_APP],
  ['ad.doubleclick.net', 0, BROWSER],
  ['www.sparkasse.de', 540_000, BROWSER],
  ['en.wikipedia.org', 180_000, BROWSER],
];

export function createSampleLinks(testbed) {
  return Object.entries(SERVER_NAMES).map(([testbedName, name]) =>
    renameLink(testbed.servers[testbedName].link, name),
  );
}

/** Adds a subscription and a selected group, and ends on the Servers tab. */
export async function addSampleServers({ page, testbed }) {
  const expire = Math.floor(Date.now() / 1000) + 47 * DAY_SECONDS;
  const url = await testbed.serveFile('subscription', {
    body: createSampleLinks(testbed).join('\n'),
    headers: {
      'Subscription-Userinfo': `download=${38 * GIGABYTE}; total=${100 * GIGABYTE}; expire=${expire}`,
    },
  });
  await testbed.setProbeAddress('vless-reality', DUTCH_EXIT_ADDRESS);
  await addSubscription(page, url, SUBSCRIPTION_NAME);
  await addGroup(page, {
    name: GROUP_NAME,
    type: 'Fallback',
    memberNames: ['Amsterdam 01', 'Helsinki 02', 'Zurich 01'],
  });
  await getTargetRow(page, GROUP_NAME).click();
}

async function addSiteRule(page, site, actionLabel) {
  await getButton(page, 'Add rule').click();
  await getField(page, 'Site').fill(site);
  await getRow(page, actionLabel, 'radio').click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Add rule')).toBeVisible();
}

/** Blocks ads and adds two rules, and ends on the Rules tab. */
export async function addSampleRules({ page }) {
  await openTab(page, 'Rules');
  await getRow(page, 'Block ads/trackers', 'switch').click();
  await addSiteRule(page, 'metrics.example.com', 'Block');
  await addSiteRule(page, 'github.com', 'Direct');
}

export async function requestSampleSites(daemon) {
  for (const [host, byteCount, appPackage] of SAMPLE_REQUESTS) {
    // The request to the ad host is rejected.
    await Promise.allSettled([
      daemon.fetchSite(`https://${host}/bytes/${byteCount}`, { appPackage }),
    ]);
  }
}

/** Connects and fills the connection log. It needs the sample servers and rules. */
export async function sendSampleTraffic({ page, daemon }) {
  await connectTunnel(page);
  await expectCarrier(daemon, 'www.google-analytics.com', 'blocked', {
    appPackage: VIDEO_APP,
  });
  await requestSampleSites(daemon);
}
