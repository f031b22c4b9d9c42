import {
  connectTunnel,
  getButton,
  getField,
  getRow,
  goBack,
  importFirstServers,
  openTab,
} from './support/actions';
import {
  addSubscription,
  getTargetRow,
  openAddAction,
  openTargetAction,
  saveAndOpenServers,
} from './support/serverActions';
import { expect, test } from './support/test';

async function chooseOption(page, title, option) {
  await getRow(page, title).click();
  await page.getByRole('radio', { name: option, exact: true }).click();
}

test('a server that is entered by hand carries traffic', async ({
  page,
  testbed,
  daemon,
}) => {
  const { outbound } = testbed.servers.shadowsocks.config;
  await openAddAction(page, 'Enter manually');

  await getField(page, 'Address').fill(outbound.server);
  await getField(page, 'Port').fill(String(outbound.server_port));
  await chooseOption(page, 'Protocol', 'Shadowsocks');
  await chooseOption(page, 'Cipher', outbound.method);
  await getField(page, 'Password').fill(outbound.password);
  await saveAndOpenServers(page);

  await connectTunnel(page);
  await daemon.fetchSite('https://example.org/');
  expect(await testbed.getCarriers('example.org')).toEqual(['shadowsocks']);
});

test('fields follow the switches, and each error is at its field', async ({
  page,
}) => {
  await openAddAction(page, 'Enter manually');
  await expect(getField(page, 'Public key')).toBeHidden();
  await page.getByRole('switch', { name: 'TLS', exact: true }).click();
  await page.getByRole('switch', { name: 'REALITY' }).click();
  await getField(page, 'Public key').fill('short');
  await getField(page, 'Port').fill('70000');

  await getButton(page, 'Save').click();

  await expect(page.getByText('Enter a port from 1 to 65535.')).toBeVisible();
  await expect(page.getByText('Enter the server’s public key')).toBeVisible();
  await expect(getField(page, 'Address')).toBeFocused();
});

test('leaving asks first only when something has changed', async ({
  page,
  testbed,
}) => {
  await importFirstServers(page, [testbed.servers['vless-reality'].link]);
  await openTab(page, 'Servers');
  await openTargetAction(page, 'vless-reality', 'Edit');
  await goBack(page);

  await openTargetAction(page, 'vless-reality', 'Edit');
  await chooseOption(page, 'Protocol', 'VMess');
  await goBack(page);
  await getButton(page, 'Discard').click();

  await expect(getTargetRow(page, 'vless-reality')).toContainText('VLESS');
});

test("an edit of a subscription's server outlasts a refresh", async ({
  page,
  testbed,
  daemon,
}) => {
  const url = await testbed.serveFile('subscription', {
    body: testbed.servers['vless-reality'].link,
  });
  const card = await addSubscription(page, url, 'Acme');

  await openTargetAction(page, 'vless-reality', 'Edit');
  await getField(page, 'Name (optional)').fill('Mine');
  await saveAndOpenServers(page);
  await getButton(card, 'Refresh').click();

  await expect(getTargetRow(page, 'vless-reality')).toBeVisible();
  await expect(getTargetRow(page, 'Mine')).toBeChecked();
  await connectTunnel(page);
  await daemon.fetchSite('https://example.org/');
  expect(await testbed.getCarriers('example.org')).toEqual(['vless-reality']);
});
