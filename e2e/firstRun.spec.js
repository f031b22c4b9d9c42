import {
  connectTunnel,
  getButton,
  getConnectSwitch,
  getRow,
  openTab,
  setClipboardText,
} from './support/actions';
import { getSessionRows } from './support/ruleActions';
import {
  getTargetRow,
  pasteText,
  saveAndOpenServers,
} from './support/serverActions';
import { expect, test } from './support/test';
import { watchAppliedConfig } from './support/watchAppliedConfig';

const PROXIED_HOST = 'example.com';
const DIRECT_HOST = 'example.net';
const BLOCKED_HOST = 'example.org';

test('a new user imports a link, routes three sites and switches servers', async ({
  page,
  testbed,
  daemon,
}) => {
  const firstServer = testbed.servers['vless-reality'];
  const secondServer = testbed.servers.trojan;

  function fetchAllSites() {
    return Promise.allSettled(
      [PROXIED_HOST, DIRECT_HOST, BLOCKED_HOST].map(host =>
        daemon.fetchSite(`https://${host}/`),
      ),
    );
  }

  async function expectCarriers(proxyName) {
    await testbed.reset();
    await fetchAllSites();
    expect(await testbed.getCarriers(PROXIED_HOST)).toEqual([proxyName]);
    expect(await testbed.getCarriers(DIRECT_HOST)).toEqual(['direct']);
    expect(await testbed.getCarriers(BLOCKED_HOST)).toEqual([]);
  }

  function expectSessionRow(host, text) {
    return expect(
      getSessionRows(page, host).filter({ hasText: text }).first(),
    ).toBeVisible();
  }

  async function rerouteSite(host, choice) {
    await getSessionRows(page, host).click();
    const getConfig = await watchAppliedConfig(page);
    await getRow(page, choice).click();
    await expect.poll(() => getConfig().then(JSON.stringify)).toContain(host);
  }

  await test.step('import and connect', async () => {
    await expect(getConnectSwitch(page)).toBeDisabled();
    await setClipboardText(page, firstServer.link);
    await getButton(page, 'Paste link').click();
    await expect(
      page.getByRole('checkbox', { name: firstServer.name }),
    ).toBeChecked();
    await getButton(page, 'Save').click();
    await connectTunnel(page);
    await expect(page.getByTestId('exit-address')).toContainText(
      firstServer.exit.ip,
    );
  });

  await test.step('the rates move', async () => {
    const download = await daemon.openDownload('https://download.test/stream');
    await expect(page.getByTestId('down-rate')).toHaveText(/[KM]B\/s/);
    download.close();
  });

  await test.step('send one site direct and block another', async () => {
    await fetchAllSites();
    await openTab(page, 'Data');
    await rerouteSite(DIRECT_HOST, 'Always direct');
    await rerouteSite(BLOCKED_HOST, 'Always block');
    await expectCarriers(firstServer.name);
    await expectSessionRow(PROXIED_HOST, 'Everything else');
    await expectSessionRow(
      DIRECT_HOST,
      `Your rule: DOMAIN-SUFFIX,${DIRECT_HOST}`,
    );
    await expectSessionRow(
      BLOCKED_HOST,
      `Your rule: DOMAIN-SUFFIX,${BLOCKED_HOST}`,
    );
  });

  await test.step('switch to a second server', async () => {
    await pasteText(page, secondServer.link);
    await saveAndOpenServers(page);
    await Promise.all([
      page.waitForResponse(/switchTarget/),
      getTargetRow(page, secondServer.name).click(),
    ]);
    await expectCarriers(secondServer.name);
    await openTab(page, 'Data');
    await expectSessionRow(PROXIED_HOST, secondServer.name);
  });

  await test.step('a reload loses nothing', async () => {
    await Promise.all([page.waitForResponse(/setConfig/), page.reload()]);
    await expect(page.getByTestId('tunnel-status')).toHaveText('Connected');
    await openTab(page, 'Servers');
    await expect(getTargetRow(page, firstServer.name)).toBeVisible();
    await expect(getTargetRow(page, secondServer.name)).toBeChecked();
    await openTab(page, 'Data');
    await expectSessionRow(PROXIED_HOST, secondServer.name);
    await expectCarriers(secondServer.name);
  });
});
