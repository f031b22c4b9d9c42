import {
  connectTunnel,
  getButton,
  getClipboardText,
  getRow,
  importFirstServers,
  openTab,
} from './support/actions';
import {
  getTargetRow,
  openAddAction,
  openTargetAction,
} from './support/serverActions';
import { expect, test } from './support/test';

test.beforeEach(async ({ page, testbed }) => {
  const { trojan, vmess } = testbed.servers;
  await importFirstServers(page, [trojan.link, vmess.link]);
  await openTab(page, 'Servers');
});

/** FlashList recycles its elements, so only their coordinates give the order. */
async function getTopServerName(page) {
  const trojanBox = await getTargetRow(page, 'trojan').boundingBox();
  const vmessBox = await getTargetRow(page, 'vmess').boundingBox();
  return trojanBox.y < vmessBox.y ? 'trojan' : 'vmess';
}

test('acceptance 6: switching servers keeps the tunnel connected', async ({
  page,
  testbed,
  daemon,
}) => {
  await connectTunnel(page);
  const download = await daemon.openDownload('https://example.com/stream');
  const statuses = new Set(['connected']);
  const listener = daemon.tunnel.addListener('status', ({ status }) =>
    statuses.add(status),
  );

  await openTab(page, 'Servers');
  await getTargetRow(page, 'vmess').click();
  await download.closed;
  await daemon.fetchSite('https://example.org/');

  expect(await testbed.getCarriers('example.org')).toEqual(['vmess']);
  await openTab(page, 'Data');
  await expect(
    page.getByTestId('session-row').filter({ hasText: 'example.org' }),
  ).toContainText('vmess');
  listener.remove();
  expect([...statuses]).toEqual(['connected']);
  await openTab(page, 'Home');
  await expect(page.getByTestId('tunnel-status')).toHaveText('Connected');
});

test('Test all works with the tunnel off, and sorts when it ends', async ({
  page,
  testbed,
}) => {
  await testbed.setServerFault('trojan', 'stopped');
  await getButton(page, 'Sort by latency').click();

  await getButton(page, 'Test all').click();

  await expect(getTargetRow(page, 'vmess')).toContainText(/\d+ ms/);
  await expect(getTargetRow(page, 'trojan')).toContainText('timeout');
  await expect.poll(() => getTopServerName(page)).toBe('vmess');
});

test('Test all streams results without moving rows, and can be stopped', async ({
  page,
  testbed,
}) => {
  await testbed.setServerFault('trojan', 'silent');
  // On a slow machine, the 5 s timeout would end the run before the assertions.
  await page.evaluate(() => {
    const sendRequest = window.fetch;
    window.fetch = async (url, options) => {
      if (!String(url).includes('/call/testLatencies')) {
        return sendRequest(url, options);
      }
      const [serverIds, testUrl] = await new Response(options.body).json();
      const body = JSON.stringify([serverIds, testUrl, 60_000]);
      return sendRequest(url, { ...options, body });
    };
  });
  await getButton(page, 'Sort by latency').click();

  await getButton(page, 'Test all').click();
  await expect(getTargetRow(page, 'vmess')).toContainText(/\d+ ms/);
  expect(await getTopServerName(page)).toBe('trojan');
  await getButton(page, 'Stop test').click();

  await expect(getButton(page, 'Test all')).toBeVisible();
  await expect(getTargetRow(page, 'trojan')).not.toContainText(
    /testing|timeout/,
  );
});

test('a search finds servers in a collapsed section', async ({ page }) => {
  await getRow(page, 'Manual').click();
  await expect(getTargetRow(page, 'vmess')).toBeHidden();

  await page.getByRole('searchbox').fill('VME');

  await expect(getTargetRow(page, 'vmess')).toBeVisible();
  await expect(getTargetRow(page, 'trojan')).toBeHidden();
});

test('a shared link imports as the same server', async ({ page }) => {
  await openTargetAction(page, 'vmess', 'Share');
  await expect(page.getByRole('img', { name: 'QR code' })).toBeVisible();
  await getButton(page, 'Copy link').click();
  await expect.poll(() => getClipboardText(page)).toMatch(/^vmess:\/\//);

  await openAddAction(page, 'Paste link');

  await expect(
    page.getByText('You already have this, as “vmess”.'),
  ).toBeVisible();
});

test('a failure inside a sheet is reported over that sheet', async ({
  page,
}) => {
  await page.evaluate(() => {
    navigator.clipboard.writeText = () => Promise.reject(new Error('Denied'));
  });
  await openTargetAction(page, 'vmess', 'Share');

  await getButton(page, 'Send link').click();

  await expect(
    page.getByRole('dialog').getByTestId('message-bar'),
  ).toBeVisible();
});

test('deleting the selected server asks first, and no traffic goes direct', async ({
  page,
  testbed,
  daemon,
}) => {
  await connectTunnel(page);
  const download = await daemon.openDownload('https://example.com/stream');
  await openTab(page, 'Servers');

  await openTargetAction(page, 'trojan', 'Delete');
  await expect(
    page.getByText('This deletes your current selection'),
  ).toBeVisible();
  await getButton(page, 'Delete').click();
  await download.closed;

  await expect(page.getByText('Tap one to use it.')).toBeVisible();
  await expect(daemon.fetchSite('https://example.org/')).rejects.toThrow();
  expect(await testbed.getRequests('example.org')).toEqual([]);
});
