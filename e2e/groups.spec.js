import {
  connectTunnel,
  getButton,
  importFirstServers,
  openTab,
} from './support/actions';
import {
  addGroup,
  chooseMembers,
  getTargetRow,
  openTargetAction,
  saveAndOpenServers,
} from './support/serverActions';
import { expect, test } from './support/test';

const MEMBER_NAMES = ['trojan', 'vmess'];
/** The default test interval of 60 s, the 5 s timeout and a margin. */
const GROUP_TEST_TIMEOUT_MS = 75_000;

test.beforeEach(async ({ page, testbed }) => {
  await importFirstServers(
    page,
    MEMBER_NAMES.map(name => testbed.servers[name].link),
  );
});

/** Connects through a new group of both servers, and returns its row. */
async function connectThroughGroup(page, type) {
  await addGroup(page, { name: 'Pair', type, memberNames: MEMBER_NAMES });
  const groupRow = getTargetRow(page, 'Pair');
  await groupRow.click();
  await connectTunnel(page);
  await openTab(page, 'Servers');
  return groupRow;
}

test('acceptance 7: a Fallback group leaves a stopped server within its interval', async ({
  page,
  testbed,
  daemon,
}) => {
  test.slow();
  const groupRow = await connectThroughGroup(page, 'Fallback');
  await expect(getTargetRow(page, 'trojan')).toContainText(/\d+ ms/);
  await expect(groupRow).toContainText('using trojan');

  await testbed.setServerFault('trojan', 'stopped');

  await expect(groupRow).toContainText('using vmess', {
    timeout: GROUP_TEST_TIMEOUT_MS,
  });
  await expect(getTargetRow(page, 'trojan')).toContainText('timeout');
  await daemon.fetchSite('https://example.org/');
  expect(await testbed.getCarriers('example.org')).toEqual(['vmess']);
});

test('a group warns when all its members have failed', async ({
  page,
  testbed,
  daemon,
}) => {
  const groupRow = await connectThroughGroup(page, 'Fastest');

  await Promise.all(
    MEMBER_NAMES.map(name => testbed.setServerFault(name, 'stopped')),
  );
  await expect(daemon.fetchSite('https://example.org/')).rejects.toThrow();

  await expect(groupRow).toContainText('All members failed');
});

test('a Select group uses the member that the user chooses', async ({
  page,
  testbed,
  daemon,
}) => {
  const groupRow = await connectThroughGroup(page, 'Select');
  const download = await daemon.openDownload('https://example.com/stream');

  await getButton(page, 'Members of Pair').click();
  await page.getByRole('dialog').getByRole('radio', { name: 'vmess' }).click();
  await download.closed;

  await expect(groupRow).toContainText('using vmess');
  await daemon.fetchSite('https://example.org/');
  expect(await testbed.getCarriers('example.org')).toEqual(['vmess']);
});

test('moving a member up changes what a Fallback group uses', async ({
  page,
}) => {
  const groupRow = await connectThroughGroup(page, 'Fallback');

  await openTargetAction(page, 'Pair', 'Edit');
  await getButton(page, 'Move vmess up').click();
  await saveAndOpenServers(page);

  await expect(groupRow).toContainText('using vmess');
});

test('the editor refuses a cycle', async ({ page }) => {
  await addGroup(page, {
    name: 'Inner',
    type: 'Select',
    memberNames: ['trojan'],
  });
  await addGroup(page, {
    name: 'Outer',
    type: 'Select',
    memberNames: ['Inner'],
  });

  await openTargetAction(page, 'Inner', 'Edit');
  await chooseMembers(page, ['Outer']);
  await getButton(page, 'Save').click();

  await expect(page.getByText('A group can’t contain itself.')).toBeVisible();
});
