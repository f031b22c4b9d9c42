import { text as readText } from 'node:stream/consumers';
import { startDaemon } from '../dev/harness';
import {
  connectTunnel,
  getButton,
  getRow,
  goBack,
  importFirstServers,
  openTab,
  pickFile,
} from './support/actions';
import { openApp } from './support/openApp';
import { addGroup, getTargetRow } from './support/serverActions';
import { joinTailnet } from './support/tailscaleActions';
import { expect, test } from './support/test';

const SERVER_NAMES = ['vless-reality', 'trojan', 'hysteria2'];

async function createBackup(page) {
  await openTab(page, 'Settings');
  await getRow(page, 'Back up').click();
  await expect(page.getByText('The file holds your passwords')).toBeVisible();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Create backup').click(),
  ]);
  return readText(await download.createReadStream());
}

async function pickBackup(page, backupText) {
  await openTab(page, 'Settings');
  await pickFile(page, getRow(page, 'Restore'), backupText);
}

test.beforeEach(({ page, testbed }) =>
  importFirstServers(
    page,
    SERVER_NAMES.map(name => testbed.servers[name].link),
  ),
);

test('acceptance 11: a backup restores into a new install', async ({
  browser,
  page,
  testbed,
}) => {
  await addGroup(page, {
    name: 'Reliable',
    type: 'Fallback',
    memberNames: SERVER_NAMES,
  });
  const backupText = await createBackup(page);
  const newDaemon = await startDaemon(testbed);
  const newPage = await browser.newPage();
  const problems = await openApp(newPage, { daemon: newDaemon, testbed });
  await expect(newPage.getByText('No servers yet')).toBeVisible();

  await pickBackup(newPage, backupText);
  await expect(
    newPage.getByText(/Servers: 3\s+Subscriptions: 0\s+Groups: 1/),
  ).toBeVisible();
  await getButton(newPage, 'Replace').click();

  await openTab(newPage, 'Servers');
  for (const name of ['Reliable', ...SERVER_NAMES]) {
    await expect(getTargetRow(newPage, name)).toBeVisible();
  }
  await connectTunnel(newPage);
  await newDaemon.fetchSite('https://example.org/');
  expect(await testbed.getCarriers('example.org')).toEqual(['vless-reality']);
  expect(problems).toEqual([]);
  await newPage.close();
  await newDaemon.stop();
});

test('a truncated backup names the cause and changes nothing', async ({
  page,
}) => {
  const backupText = await createBackup(page);

  await pickBackup(page, backupText.slice(0, -100));

  await expect(page.getByText('This backup is cut off')).toBeVisible();
  await getButton(page, 'Close').click();
  expect(await createBackup(page)).toBe(backupText);
});

test('a backup holds no connection log and no Tailscale key', async ({
  page,
  testbed,
  daemon,
}) => {
  const { authKey } = await joinTailnet(page, testbed);
  await goBack(page);
  await connectTunnel(page);
  await daemon.fetchSite('https://visited.example.org/');
  await openTab(page, 'Data');
  await expect(page.getByText('visited.example.org')).toBeVisible();

  const backupText = await createBackup(page);

  for (const secret of ['visited.example.org', authKey, 'privkey:']) {
    expect(backupText).not.toContain(secret);
  }
});
