import { getButton, getField, setClipboardText } from './support/actions';
import {
  addGroup,
  getTargetRow,
  openTargetAction,
  pasteText,
  saveAndOpenServers,
} from './support/serverActions';
import { expect, test } from './support/test';

const SERVER_COUNT = 5000;
const MAX_RENDERED_ROW_COUNT = 50;

/** One working server, then servers at its address with a wrong password. */
function createLargeList(testbed) {
  const { link, port } = testbed.servers.socks5;
  const links = Array.from(
    { length: SERVER_COUNT - 1 },
    (_, index) =>
      `socks5://user:wrong-${index}@127.0.0.1:${port}#Node-${index + 2}`,
  );
  return [link, ...links].join('\n');
}

async function importLargeList(page, testbed) {
  await pasteText(page, createLargeList(testbed));
  await saveAndOpenServers(page);
}

test('a long paste into the text field is read whole and replaces the field', async ({
  page,
  testbed,
}) => {
  await pasteText(page, ' ');
  const field = getField(page, 'Links or server list');
  await expect(field).toHaveValue(' ');
  await setClipboardText(page, createLargeList(testbed));

  await field.press('ControlOrMeta+v');

  await expect(page.getByText('5,000 servers')).toBeVisible();
  await expect(field).toBeHidden();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(
    MAX_RENDERED_ROW_COUNT,
  );
});

test('5,000 servers can be scrolled, searched and selected during Test all', async ({
  page,
  testbed,
}) => {
  await importLargeList(page, testbed);

  await getButton(page, 'Test all').click();
  await expect(getTargetRow(page, 'socks5')).toContainText(/\d+ ms/);

  await getTargetRow(page, 'socks5').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1_000_000);
    await expect(getTargetRow(page, 'Node-5000')).toBeInViewport({
      timeout: 1000,
    });
  }).toPass();
  expect(await page.getByRole('radio').count()).toBeLessThan(
    MAX_RENDERED_ROW_COUNT,
  );

  await page.getByRole('searchbox').fill('node-2500');
  await getTargetRow(page, 'Node-2500').click();
  await expect(getTargetRow(page, 'Node-2500')).toBeChecked();
});

test('one tap makes 5,000 servers the members of a group', async ({
  page,
  testbed,
}) => {
  await importLargeList(page, testbed);

  await addGroup(page, {
    name: 'All',
    type: 'Select',
    memberNames: ['Manual'],
  });

  await openTargetAction(page, 'All', 'Edit');
  await expect(page.getByText('Members (5,000)')).toBeVisible();
});
