import { STATUS_COLORS } from '../src/utils/theme';
import { connectTunnel, getButton, getField, openTab } from './support/actions';
import {
  addSubscription,
  getTargetRow,
  openAddAction,
  saveAndOpenServers,
} from './support/serverActions';
import { expect, test } from './support/test';

const GIGABYTE = 2 ** 30;
const DAY_SECONDS = 86_400;
const SERVER_NAMES = [
  'trojan',
  'vmess',
  'shadowsocks',
  'hysteria2',
  'vless-reality',
];

function serveSubscription(testbed, serverNames, options) {
  const links = serverNames.map(name => testbed.servers[name].link);
  const body = Buffer.from(links.join('\n')).toString('base64');
  return testbed.serveFile('subscription', { body, ...options });
}

async function subscribeToServers(page, testbed, serverNames, options) {
  return addSubscription(
    page,
    await serveSubscription(testbed, serverNames, options),
    'Acme',
  );
}

function createUsageHeaders(daysUntilExpiry) {
  const expire = Math.floor(Date.now() / 1000) + daysUntilExpiry * DAY_SECONDS;
  return {
    'Subscription-Userinfo': `upload=${GIGABYTE / 2}; download=${GIGABYTE * 1.5}; total=${GIGABYTE * 10}; expire=${expire}`,
  };
}

function toCssColor(hexColor) {
  return `rgb(${Buffer.from(hexColor.slice(1), 'hex').join(', ')})`;
}

test('acceptance 4: the card shows usage, and a near expiry in amber', async ({
  page,
  testbed,
}) => {
  const card = await subscribeToServers(page, testbed, ['trojan']);
  await serveSubscription(testbed, ['trojan'], {
    headers: createUsageHeaders(2),
  });

  await getButton(card, 'Refresh').click();

  await expect(card.getByText('2 GB / 10 GB')).toBeVisible();
  await expect(card.getByText(/^Expires soon/).locator('..')).toHaveCSS(
    'background-color',
    toCssColor(STATUS_COLORS.light.warningContainer),
  );
});

test('a past expiry is named in words', async ({ page, testbed }) => {
  const card = await subscribeToServers(page, testbed, ['trojan'], {
    headers: createUsageHeaders(-1),
  });
  await expect(card.getByText(/^Expired/)).toBeVisible();
});

test('acceptance 5: a failed refresh keeps the servers and shows an error', async ({
  page,
  testbed,
}) => {
  const card = await subscribeToServers(page, testbed, SERVER_NAMES);
  const url = await testbed.serveFile('subscription', { fault: 'offline' });

  await getButton(card, 'Refresh').click();

  await expect(card.getByRole('alert')).toContainText('Couldn’t reach');
  await expect(card).not.toContainText(new URL(url).pathname);
  await expect(card).toContainText('5 servers');
  for (const name of SERVER_NAMES) {
    await expect(getTargetRow(page, name)).toBeVisible();
  }
});

test('"Fetch directly" refreshes past a dead selected server', async ({
  page,
  testbed,
}) => {
  const card = await subscribeToServers(page, testbed, ['trojan']);
  await connectTunnel(page);
  await testbed.setServerFault('trojan', 'stopped');
  await serveSubscription(testbed, ['trojan', 'vmess']);
  await openTab(page, 'Servers');

  await getButton(card, 'Refresh').click();
  await getButton(card, 'Fetch directly').click();

  await expect(getTargetRow(page, 'vmess')).toBeVisible();
  await expect(card.getByRole('alert')).toBeHidden();
});

test('a dropped selected server is marked stale and keeps its connections', async ({
  page,
  testbed,
  daemon,
}) => {
  const card = await subscribeToServers(page, testbed, ['trojan', 'vmess']);
  await connectTunnel(page);
  const download = await daemon.openDownload('https://example.org/stream');
  await serveSubscription(testbed, ['shadowsocks']);
  await openTab(page, 'Servers');

  await getButton(card, 'Refresh').click();

  await expect(getTargetRow(page, 'trojan')).toContainText('Stale');
  await expect(getTargetRow(page, 'vmess')).toBeHidden();
  // A latency of the new server proves that the core has the new config.
  await getButton(page, 'Test all').click();
  await expect(getTargetRow(page, 'shadowsocks')).toContainText(/\d+ ms/);
  expect(download.isOpen()).toBe(true);
  download.close();
});

test('a refresh waits while offline and runs when the network returns', async ({
  page,
  testbed,
  daemon,
}) => {
  const card = await subscribeToServers(page, testbed, ['trojan']);
  await serveSubscription(testbed, ['trojan', 'vmess']);

  await daemon.setNetwork({ online: false });
  await getButton(card, 'Refresh').click();
  await expect(card).toContainText('Waiting for a network');
  await daemon.setNetwork({ online: true });

  await expect(getTargetRow(page, 'vmess')).toBeVisible();
});

test('an edited User-Agent and the device ID reach the provider', async ({
  page,
  testbed,
}) => {
  const url = await serveSubscription(testbed, [], { status: 403 });
  const card = await addSubscription(page, url, 'Acme');
  await expect(card.getByRole('alert')).toContainText('403');
  await serveSubscription(testbed, ['trojan']);

  await getButton(card, 'Edit').click();
  await page.getByRole('switch', { name: 'Send a device ID' }).click();
  await getField(page, 'User-Agent').fill('clash.meta');
  await saveAndOpenServers(page);

  await expect(getTargetRow(page, 'trojan')).toBeChecked();
  const requests = await testbed.getRequests(new URL(url).hostname);
  expect(requests[0].headers['user-agent']).toMatch(/^Wayfork\/\d/);
  expect(requests.at(-1).headers).toMatchObject({
    'user-agent': 'clash.meta',
    'x-hwid': expect.stringMatching(/^[\da-f-]{36}$/),
  });
});

test('the editor refuses text that is no URL', async ({ page }) => {
  await openAddAction(page, 'Add subscription');
  await getField(page, 'Subscription URL').fill('my provider');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Enter a full address')).toBeVisible();
});

test('deleting a subscription deletes its servers', async ({
  page,
  testbed,
}) => {
  const card = await subscribeToServers(page, testbed, ['trojan', 'vmess']);

  await getButton(card, 'Actions for Acme').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('Its 2 servers are deleted too.')).toBeVisible();
  await getButton(page, 'Delete').click();

  await expect(page.getByText('Add your first server')).toBeVisible();
});
