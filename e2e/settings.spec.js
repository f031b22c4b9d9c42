import {
  connectTunnel,
  getButton,
  getClipboardText,
  getRow,
  importFirstServers,
  openLink,
  openTab,
} from './support/actions';
import { expect, test } from './support/test';
import { watchAppliedConfig } from './support/watchAppliedConfig';

async function openSetting(page, name) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name }).click();
}

test('a ticked app is excluded from the VPN', async ({ page, daemon }) => {
  const [app] = await daemon.tunnel.listApps();
  await openSetting(page, /^Apps/);
  await page.getByRole('searchbox').fill(app.packageName);

  const getConfig = await watchAppliedConfig(page);

  await getRow(page, app.label, 'checkbox').click();

  await expect
    .poll(getConfig)
    .toMatchObject({ excludedApps: [app.packageName] });
});

test('the automation switch reaches the tunnel', async ({ page }) => {
  await openLink(page, 'wayfork://automation');

  const getConfig = await watchAppliedConfig(page);

  await getRow(page, 'Allow other apps', 'switch').click();

  await expect.poll(getConfig).toMatchObject({ automationEnabled: true });
});

test('an invalid probe URL is refused at the field', async ({ page }) => {
  await openSetting(page, /^Exit IP probe/);
  await page.getByRole('textbox', { name: 'URL' }).fill('not a url');

  await getButton(page, 'Save').click();

  await expect(page.getByText('Enter a full address')).toBeVisible();
});

test('a new probe URL supplies the exit address', async ({ page, testbed }) => {
  const probeUrl = await testbed.serveFile('probe', {
    body: '{"ip": "203.0.113.7"}',
  });
  await importFirstServers(page, [testbed.servers.trojan.link]);
  await openSetting(page, /^Exit IP probe/);
  await page.getByRole('textbox', { name: 'URL' }).fill(probeUrl);
  await getButton(page, 'Save').click();

  await connectTunnel(page);

  await expect(page.getByTestId('exit-address')).toContainText('203.0.113.7');
});

test('About shows the version, the privacy statement and the data credits', async ({
  page,
}) => {
  await openSetting(page, /^About/);

  await expect(page.getByText(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
  await expect(
    page.getByText('no account, no ads and no analytics'),
  ).toBeVisible();
  await expect(page.getByText('IP Geolocation by DB-IP')).toBeVisible();
});

test.describe('control links', () => {
  test.beforeEach(async ({ page, testbed }) => {
    await importFirstServers(page, [testbed.servers.trojan.link]);
    await connectTunnel(page);
  });

  test('a link with a wrong key does nothing when the user cancels', async ({
    page,
    daemon,
  }) => {
    await openLink(page, 'wayfork://stop?key=wrong');
    await expect(page.getByText('Turn Wayfork off?')).toBeVisible();

    await getButton(page, 'Cancel').click();

    expect((await daemon.tunnel.getState()).status.status).toBe('connected');
  });

  test('a link without a key works once the user allows it', async ({
    page,
  }) => {
    await openLink(page, 'wayfork://stop');

    await getButton(page, 'Allow').click();

    await expect(page.getByTestId('tunnel-status')).toHaveText('Not connected');
  });

  test('the copied Toggle link works without asking', async ({ page }) => {
    await openSetting(page, /^Automation/);
    await getButton(page, 'Copy Toggle link').click();
    await expect(page.getByText('Copied')).toBeVisible();
    const link = await getClipboardText(page);

    await openLink(page, link);
    await expect(page.getByTestId('tunnel-status')).toHaveText('Not connected');
    await openLink(page, link);
    await expect(page.getByTestId('tunnel-status')).toHaveText('Connected');
  });
});
