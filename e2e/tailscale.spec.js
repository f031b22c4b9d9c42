import {
  connectTunnel,
  getButton,
  getClipboardText,
  getRow,
  goBack,
  importFirstServers,
  openTab,
} from './support/actions';
import { getSessionRows } from './support/ruleActions';
import {
  enableTailscale,
  getTailscaleSwitch,
  joinTailnet,
  submitAuthKey,
} from './support/tailscaleActions';
import { expect, test } from './support/test';

test.describe('while connected', () => {
  test.beforeEach(async ({ page, testbed }) => {
    await importFirstServers(page, [testbed.servers.trojan.link]);
    await joinTailnet(page, testbed);
    await goBack(page);
    await connectTunnel(page);
    await openTab(page, 'Data');
  });

  test('acceptance 12: http://nas routes via Tailscale', async ({
    page,
    testbed,
    daemon,
  }) => {
    await daemon.fetchSite('http://nas/');
    await daemon.fetchSite('https://example.org/');

    expect(await testbed.getCarriers('nas')).toEqual(['tailscale']);
    expect(await testbed.getCarriers('example.org')).toEqual(['trojan']);
    await expect(getSessionRows(page, 'nas')).toContainText('Tailscale');
  });

  test('an unknown tailnet name fails without a DNS query', async ({
    page,
    testbed,
    daemon,
  }) => {
    const { tailscale } = await daemon.tunnel.getState();
    const host = tailscale.peers[0].dnsName.replace(/^[^.]+/, 'unknown');

    await expect(daemon.fetchSite(`http://${host}/`)).rejects.toThrow();

    await expect(getSessionRows(page, host)).toContainText(
      'No such Tailscale device',
    );
    expect(JSON.stringify(await testbed.getDnsQueries())).not.toContain(host);
  });

  test('an unknown tailnet address fails inside Tailscale', async ({
    page,
    daemon,
  }) => {
    await expect(daemon.fetchSite('http://100.99.99.99/')).rejects.toThrow();

    await expect(getSessionRows(page, '100.99.99.99')).toContainText(
      'No such Tailscale device',
    );
  });
});

test('a tap on a peer copies its address', async ({ page, testbed }) => {
  const { peerName, peerAddress } = await joinTailnet(page, testbed);

  await getRow(page, peerName).click();

  await expect.poll(() => getClipboardText(page)).toBe(peerAddress);
});

test('browser sign-in opens the login page, and approval there connects', async ({
  page,
  request,
  testbed,
}) => {
  await enableTailscale(page, testbed);

  await getButton(page, 'Sign in with browser').click();
  const loginUrl = await page.waitForFunction(() => window.openedUrls[0]);
  await request.get(await loginUrl.jsonValue());

  await expect(getTailscaleSwitch(page)).toContainText('Running');
});

test('a wrong auth key is reported', async ({ page, testbed }) => {
  await enableTailscale(page, testbed);

  await submitAuthKey(page, 'tskey-auth-wrong');

  await expect(page.getByText('That auth key was rejected')).toBeVisible();
});

test('after signing out, Tailscale needs a new sign-in', async ({
  page,
  testbed,
}) => {
  await joinTailnet(page, testbed);

  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();

  await expect(getTailscaleSwitch(page)).toContainText('Off');
  await getTailscaleSwitch(page).click();
  await expect(getTailscaleSwitch(page)).toContainText('Sign-in needed');
});
