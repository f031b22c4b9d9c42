import {
  getButton,
  getRow,
  goBack,
  openTab,
  pickFile,
} from './support/actions';
import { connectWithTwoServers, expectCarrier } from './support/ruleActions';
import { expect, test } from './support/test';

function getEditor(page) {
  return page.getByRole('textbox', { name: 'Config text' });
}

async function typeConfig(page, lines) {
  await getButton(page, 'Write or paste a config').click();
  await getEditor(page).fill(lines.join('\n'));
}

async function saveConfig(page, lines) {
  await typeConfig(page, lines);
  await getButton(page, 'Save').click();
  await expect(getRow(page, 'Edit the text')).toBeVisible();
}

async function loadConfig(page, url) {
  await getButton(page, 'Load from a URL').click();
  await page.getByRole('textbox', { name: 'Config URL' }).fill(url);
  await getButton(page, 'Load').click();
}

test.beforeEach(async ({ page, testbed }) => {
  await connectWithTwoServers(page, testbed);
  await openTab(page, 'Rules');
  await getButton(page, 'Advanced').click();
});

test('malformed lines block saving and are listed by number', async ({
  page,
  daemon,
}) => {
  await typeConfig(page, [
    '[Rule]',
    'DOMAIN,example.org,DIRECT',
    'DOMAIN-SUFIX,a.example,DIRECT',
    'USER-AGENT,Safari*,DIRECT',
  ]);
  await getButton(page, 'Save').click();
  await expect(getRow(page, 'Error on line 3')).toContainText('DOMAIN-SUFIX');
  await expect(getRow(page, 'Warning on line 4')).toContainText('USER-AGENT');
  await expectCarrier(daemon, 'example.org', 'shadowsocks');
});

test('line numbers stay beside their lines when a line wraps', async ({
  page,
}) => {
  await typeConfig(page, [
    `RULE-SET,https://lists.example/${'a'.repeat(150)},PROXY`,
    'FINAL,DIRECT',
  ]);
  const textBottom = await getEditor(page).evaluate(input => {
    input.style.maxHeight = '0';
    return input.getBoundingClientRect().top + input.scrollHeight;
  });
  const { y, height } = await page
    .getByText('2', { exact: true })
    .boundingBox();
  expect(y + height).toBeCloseTo(textBottom, 0);
});

test('leaving the editor with changes asks first', async ({ page }) => {
  await typeConfig(page, ['FINAL,DIRECT']);
  await goBack(page);
  await getButton(page, 'Keep editing').click();
  await expect(getEditor(page)).toHaveValue('FINAL,DIRECT');
});

test('a config applies only while it is switched on', async ({
  page,
  daemon,
}) => {
  await saveConfig(page, ['rules:', '  - DOMAIN,example.org,trojan']);
  await expectCarrier(daemon, 'example.org', 'trojan');
  await getRow(page, 'Use this config', 'switch').click();
  await expectCarrier(daemon, 'example.org', 'shadowsocks');
});

test("a Select group's choice decides its traffic", async ({
  page,
  daemon,
}) => {
  await saveConfig(page, [
    '[Proxy Group]',
    'Video = select, DIRECT, trojan',
    '[Rule]',
    'DOMAIN,example.org,Video',
  ]);
  await expectCarrier(daemon, 'example.org', 'direct');
  await getRow(page, 'Video').click();
  await getRow(page, 'trojan', 'radio').click();
  await expectCarrier(daemon, 'example.org', 'trojan');
});

test('a direct FINAL gives way until a missing list is downloaded', async ({
  page,
  daemon,
  testbed,
}) => {
  const listUrl = await testbed.serveFile('proxied.list', { status: 503 });
  await saveConfig(page, [`RULE-SET,${listUrl},trojan`, 'FINAL,DIRECT']);
  await expect(page.getByText('error 503')).toBeVisible();
  await expect(getRow(page, '1 list is missing', 'alert')).toContainText(
    'final rule uses the selected server',
  );
  await expectCarrier(daemon, 'other.example', 'shadowsocks');

  await testbed.serveFile('proxied.list', {
    body: 'DOMAIN-SUFFIX,example.org',
  });
  await getButton(page, 'Update now').click();
  await expectCarrier(daemon, 'www.example.org', 'trojan');
  await expectCarrier(daemon, 'other.example', 'direct');
});

test('a remote config updates, and keeps its last good version', async ({
  page,
  daemon,
  testbed,
}) => {
  await loadConfig(
    page,
    await testbed.serveFile('rules.conf', {
      body: 'DOMAIN,example.org,DIRECT',
    }),
  );
  await expectCarrier(daemon, 'example.org', 'direct');

  await testbed.serveFile('rules.conf', { body: 'DOMAIN,example.org,trojan' });
  await getButton(page, 'Update now').click();
  await expectCarrier(daemon, 'example.org', 'trojan');

  await testbed.serveFile('rules.conf', { body: '<html>Sign in</html>' });
  await getButton(page, 'Update now').click();
  await expect(
    getRow(page, 'The config couldn’t be updated', 'alert'),
  ).toContainText('web page');
  await expectCarrier(daemon, 'example.org', 'trojan');
});

test('a URL that fails keeps the form open with the cause', async ({
  page,
  testbed,
}) => {
  await loadConfig(
    page,
    await testbed.serveFile('rules.conf', { status: 404 }),
  );
  await expect(getRow(page, 'Couldn’t load the config', 'alert')).toContainText(
    'error 404',
  );
});

test('a 77,000-line config is edited a page at a time', async ({
  page,
  daemon,
}) => {
  const lines = Array.from(
    { length: 77_000 },
    (_, index) => `DOMAIN-SUFFIX,site${index + 1}.example,REJECT`,
  );
  await getButton(page, 'Write or paste a config').click();
  await getButton(page, 'More options').click();
  await pickFile(page, getRow(page, 'Replace with a file'), lines.join('\n'));
  await expect(page.getByText('Lines 1–100 of 77,000')).toBeVisible();

  await getButton(page, 'More options').click();
  await getRow(page, 'Find a line').click();
  await page.getByRole('searchbox').fill('site54321.');
  await getRow(page, 'Line 54321').click();
  await expect(page.getByText('Lines 54,301–54,400 of 77,000')).toBeVisible();
  const pageText = await getEditor(page).inputValue();
  await getEditor(page).fill(
    pageText.replace('site54321.example,REJECT', 'site54321.example,DIRECT'),
  );
  await getButton(page, 'Save').click();

  await expect(getRow(page, 'Edit the text')).toContainText('77,000 rules');
  await expectCarrier(daemon, 'site54321.example', 'direct');
  await expectCarrier(daemon, 'site77000.example', 'blocked');
});
