import {
  connectTunnel,
  getButton,
  getConnectSwitch,
  getRow,
  importFirstServers,
  openTab,
} from './support/actions';
import { expect, test } from './support/test';
import { watchAppliedConfig } from './support/watchAppliedConfig';

test('acceptance 1: a fresh install shows the empty state and a disabled switch', async ({
  page,
}) => {
  await expect(page.getByText('No servers yet')).toBeVisible();
  for (const name of ['Scan QR', 'Paste link', 'Add subscription']) {
    await expect(getButton(page, name)).toBeVisible();
  }
  await expect(getConnectSwitch(page)).toBeDisabled();
});

test('a wrong password is named on Home, and nothing goes direct', async ({
  page,
  testbed,
  daemon,
}) => {
  await importFirstServers(page, [testbed.servers.hysteria2.wrongPasswordLink]);
  await connectTunnel(page);

  await expect(daemon.fetchSite('https://example.org/')).rejects.toThrow();

  await expect(page.getByText('It rejected the password or ID')).toBeVisible();
  expect(await testbed.getCarriers('example.org')).toEqual([]);
});

test.describe('with a server', () => {
  test.beforeEach(({ page, testbed }) =>
    importFirstServers(page, [testbed.servers.trojan.link]),
  );

  test('a denied VPN permission shows a banner whose Retry connects', async ({
    page,
    daemon,
  }) => {
    await daemon.setPermission(false);
    await getConnectSwitch(page).click();
    await expect(page.getByText('VPN permission needed')).toBeVisible();
    await expect(getConnectSwitch(page)).not.toBeChecked();

    await daemon.setPermission(true);
    await getButton(page, 'Retry').click();

    await expect(page.getByTestId('tunnel-status')).toHaveText('Connected');
    await expect(page.getByText('VPN permission needed')).toBeHidden();
  });

  test('the server chip leads to Servers', async ({ page }) => {
    await page.getByRole('button', { name: /trojan/ }).click();

    await expect(
      page.getByRole('heading', { name: 'Servers', exact: true }),
    ).toBeVisible();
  });
});

test.describe('while connected', () => {
  test.beforeEach(async ({ page, testbed }) => {
    await importFirstServers(page, [testbed.servers.trojan.link]);
    await connectTunnel(page);
  });

  test('acceptance 10: always-on reconnects within 10 s of the process being killed', async ({
    page,
    testbed,
    daemon,
  }) => {
    const getStatus = async () =>
      (await daemon.tunnel.getState()).status.status;

    await daemon.restartProcess();

    await expect.poll(getStatus, { timeout: 10_000 }).toBe('connected');
    await expect(page.getByTestId('tunnel-status')).toHaveText('Connected');
    await daemon.fetchSite('https://example.org/');
    expect(await testbed.getCarriers('example.org')).toEqual(['trojan']);
  });

  test('an engine failure shows Reconnecting and then Connected', async ({
    page,
    daemon,
  }) => {
    const status = page.getByTestId('tunnel-status');
    const shownStatuses = await status.evaluateHandle(element => {
      const texts = [];
      new MutationObserver(() => texts.push(element.textContent)).observe(
        element,
        { characterData: true, childList: true, subtree: true },
      );
      return texts;
    });

    await daemon.killEngine();

    await expect
      .poll(() => shownStatuses.jsonValue())
      .toEqual(['Reconnecting…', 'Connected']);
  });

  test('without always-on, an engine failure waits for Retry', async ({
    page,
    daemon,
  }) => {
    await openTab(page, 'Settings');
    const getConfig = await watchAppliedConfig(page);
    await getRow(page, 'Always-on', 'switch').click();
    await expect.poll(getConfig).toMatchObject({ alwaysOn: false });
    await openTab(page, 'Home');

    await daemon.killEngine();
    await expect(page.getByTestId('tunnel-status')).toHaveText(
      'Connection error',
    );
    await getButton(page, 'Retry').click();

    await expect(page.getByTestId('tunnel-status')).toHaveText('Connected');
  });

  test('a takeover by another VPN turns the switch off and says why', async ({
    page,
    daemon,
  }) => {
    await daemon.revoke();

    await expect(page.getByText('Another VPN app took over')).toBeVisible();
    await expect(getConnectSwitch(page)).not.toBeChecked();
  });

  test('offline, the tunnel stays up and the exit address returns with the network', async ({
    page,
    testbed,
    daemon,
  }) => {
    const exitAddress = page.getByTestId('exit-address');

    await daemon.setNetwork({ online: false });
    await expect(page.getByText('You’re offline')).toBeVisible();
    await expect(exitAddress).toContainText('—');
    await expect(page.getByTestId('down-rate')).toHaveText('0 B/s');
    await expect(page.getByTestId('tunnel-status')).toHaveText('Connected');

    await daemon.setNetwork({ online: true });
    await expect(exitAddress).toContainText(testbed.servers.trojan.exit.ip);
  });

  test('a stopped server is reported until it carries traffic again', async ({
    page,
    testbed,
    daemon,
  }) => {
    const notice = page.getByText('It refused the connection');
    await testbed.setServerFault('trojan', 'stopped');
    await expect(daemon.fetchSite('https://example.org/')).rejects.toThrow();
    await expect(notice).toBeVisible();

    await testbed.setServerFault('trojan', 'none');
    await daemon.fetchSite('https://example.org/');

    await expect(notice).toBeHidden();
  });

  for (const [mode, label, host, expectedCarrier] of [
    ['direct', 'Direct', 'example.org', 'direct'],
    ['global', 'Global proxy', 'www.sparkasse.de', 'trojan'],
  ]) {
    test(`${label} mode sends ${host} via ${expectedCarrier}`, async ({
      page,
      testbed,
      daemon,
    }) => {
      const getConfig = await watchAppliedConfig(page);
      await getRow(page, label, 'radio').click();
      await expect.poll(getConfig).toMatchObject({ mode });

      await daemon.fetchSite(`https://${host}/`);

      expect(await testbed.getCarriers(host)).toEqual([expectedCarrier]);
    });
  }
});
