import {
  getButton,
  getConnectSwitch,
  getField,
  getRow,
  importFirstServers,
  openLink,
  pickFile,
  setClipboardText,
} from './support/actions';
import {
  getTargetRow,
  pasteText,
  renameLink,
  saveAndOpenServers,
} from './support/serverActions';
import { expect, test } from './support/test';

test('acceptance 2: a pasted REALITY link is previewed and saved under Manual', async ({
  page,
  testbed,
}) => {
  await pasteText(page, testbed.servers['vless-reality'].link);
  await expect(page.getByText('1 server', { exact: true })).toBeVisible();
  await expect(page.getByRole('checkbox')).toContainText('VLESS · REALITY');

  await saveAndOpenServers(page);

  await expect(getRow(page, 'Manual')).toContainText('1');
  await expect(getTargetRow(page, 'vless-reality')).toBeChecked();
});

test('acceptance 3: without camera access, Paste still works', async ({
  page,
  testbed,
}) => {
  await setClipboardText(page, testbed.servers.trojan.link);

  await getButton(page, 'Scan QR').click();
  await expect(page.getByText('Camera access off')).toBeVisible();
  await getButton(page, 'Open settings').click();
  expect(await page.evaluate(() => window.openedUrls)).toEqual([
    'app-settings:',
  ]);

  await getButton(page, 'Paste').click();
  await saveAndOpenServers(page);
  await expect(getTargetRow(page, 'trojan')).toBeVisible();
});

for (const kind of ['server link', 'subscription URL']) {
  test(`three taps lead from first launch to connected with a ${kind} on the clipboard`, async ({
    page,
    testbed,
    daemon,
  }) => {
    const { link } = testbed.servers.trojan;
    const url = await testbed.serveFile('subscription', { body: link });
    await setClipboardText(page, kind === 'server link' ? link : url);

    await getButton(page, 'Paste link').tap();
    await getButton(page, 'Save').tap();
    await getConnectSwitch(page).tap();

    await expect(page.getByTestId('tunnel-status')).toHaveText('Connected');
    await daemon.fetchSite('https://example.org/');
    expect(await testbed.getCarriers('example.org')).toEqual(['trojan']);
  });
}

test('only checked rows are saved', async ({ page, testbed }) => {
  const { trojan, vmess } = testbed.servers;
  await pasteText(page, `${trojan.link}\n${vmess.link}`);

  await getRow(page, 'trojan', 'checkbox').click();
  await saveAndOpenServers(page);

  await expect(getTargetRow(page, 'vmess')).toBeVisible();
  await expect(getTargetRow(page, 'trojan')).toBeHidden();
});

test('each skipped line and duplicate has its reason', async ({
  page,
  testbed,
}) => {
  const { trojan, vmess } = testbed.servers;
  await importFirstServers(page, [trojan.link]);
  const lines = [
    vmess.link,
    'trojan://secret@127.0.0.1:70000',
    renameLink(trojan.link, 'Copy'),
  ];

  await pasteText(page, lines.join('\n'));
  await getButton(page, 'skipped (2)').click();

  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText(/Line 2\s*The port must be/);
  await expect(sheet).toContainText(
    /Copy\s*You already have this, as “trojan”/,
  );
});

test('editing the text updates the preview', async ({ page, testbed }) => {
  await pasteText(page, 'not a link');
  await expect(page.getByText('Nothing to add')).toBeVisible();
  await expect(getButton(page, 'Save')).toBeDisabled();

  await getField(page, 'Links or server list').fill(testbed.servers.vmess.link);
  await saveAndOpenServers(page);

  await expect(getTargetRow(page, 'vmess')).toBeVisible();
});

test('a Clash file with a byte-order mark is imported', async ({ page }) => {
  const yaml =
    '\uFEFFproxies:\r\n  - {name: Office, type: socks5, server: 127.0.0.1, port: 1080}\r\n';
  await getButton(page, 'Scan QR').click();

  await pickFile(page, getButton(page, 'File'), yaml);

  await expect(getRow(page, 'Office', 'checkbox')).toBeChecked();
});

test("another client's link opens the preview and downloads nothing before Save", async ({
  page,
  testbed,
}) => {
  const url = await testbed.serveFile('subscription', {
    body: testbed.servers.trojan.link,
  });

  await openLink(
    page,
    `clash://install-config?url=${encodeURIComponent(url)}&name=Acme`,
  );
  await expect(getRow(page, 'Acme', 'checkbox')).toBeChecked();
  expect(await testbed.getRequests(new URL(url).hostname)).toEqual([]);

  await saveAndOpenServers(page);
  await expect(page.getByRole('group', { name: 'Acme' })).toContainText(
    '1 server',
  );
});
