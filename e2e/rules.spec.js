import { getButton, getRow, goBack, openTab } from './support/actions';
import {
  connectWithTwoServers,
  expectCarrier,
  getSessionRows,
} from './support/ruleActions';
import { openTargetAction } from './support/serverActions';
import { expect, test } from './support/test';

async function startRule(page, matchTypeLabel) {
  await getButton(page, 'Add rule').click();
  await getRow(page, 'Match by').click();
  await getRow(page, matchTypeLabel, 'radio').click();
}

async function finishRule(page, actionLabel) {
  await getRow(page, actionLabel, 'radio').click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Add rule')).toBeVisible();
}

async function addSiteRule(page, site, actionLabel) {
  await getButton(page, 'Add rule').click();
  await page.getByRole('textbox').fill(site);
  await finishRule(page, actionLabel);
}

async function pickOption(page, label) {
  await page.getByRole('searchbox').fill(label);
  await getRow(page, label, 'radio').click();
}

async function runRuleCommand(page, ruleTitle, commandLabel) {
  await getButton(page, `Options for ${ruleTitle}`).click();
  await getRow(page, commandLabel).click();
}

test.beforeEach(async ({ page, testbed }) => {
  await connectWithTwoServers(page, testbed);
  await openTab(page, 'Rules');
});

test('acceptance 9: a German bank goes direct in Germany', async ({
  page,
  daemon,
  testbed,
}) => {
  await expect(getRow(page, 'Germany')).toContainText('by IP address');
  await expect(getRow(page, 'Local direct', 'switch')).toBeChecked();
  await daemon.fetchSite('https://www.sparkasse.de/');
  await openTab(page, 'Data');
  await expect(getSessionRows(page, 'www.sparkasse.de')).toContainText(
    /Direct.*Local direct/,
  );
  expect(await testbed.getCarriers('www.sparkasse.de')).toEqual(['direct']);
});

test('each toggle changes its built-in rule', async ({ page, daemon }) => {
  await expectCarrier(daemon, 'www.sparkasse.de', 'direct');
  await getRow(page, 'Local direct', 'switch').click();
  await expectCarrier(daemon, 'www.sparkasse.de', 'shadowsocks');

  await expectCarrier(daemon, 'ad.doubleclick.net', 'shadowsocks');
  await getRow(page, 'Block ads/trackers', 'switch').click();
  await expectCarrier(daemon, 'ad.doubleclick.net', 'blocked');

  const explainNetflix = () => daemon.tunnel.explainRoute('netflix.com', 443);
  expect(await explainNetflix()).toMatchObject({ ruleId: 'builtin:streaming' });
  await getRow(page, 'Streaming via proxy', 'switch').click();
  await expect.poll(explainNetflix).toMatchObject({ ruleId: 'builtin:final' });
});

test('a pinned country replaces the detected one', async ({ page, daemon }) => {
  await getRow(page, 'Germany').click();
  await pickOption(page, 'France');
  await expect(getRow(page, 'France')).toContainText('pinned by you');
  await expectCarrier(daemon, 'www.impots.gouv.fr', 'direct');
  await expectCarrier(daemon, 'www.sparkasse.de', 'shadowsocks');
});

test('with a resolver, an unlisted site at a local address goes direct', async ({
  page,
  daemon,
  testbed,
}) => {
  await testbed.setResolverAnswer(
    'unlisted.example.com',
    testbed.directExit.ip,
  );
  await expectCarrier(daemon, 'unlisted.example.com', 'shadowsocks');
  await getRow(page, 'Resolver').click();
  await getRow(page, 'Custom', 'radio').click();
  await page.getByRole('textbox').fill(testbed.resolverUrl);
  await getButton(page, 'Save').click();
  await expect(getRow(page, 'Resolver')).toContainText('sees the names');
  await expectCarrier(daemon, 'unlisted.example.com', 'direct');
});

test('rules of all seven match types decide routes', async ({
  page,
  daemon,
}) => {
  for (const [matchTypeLabel, text] of [
    ['Site and its subdomains', 'https://site.example/page'],
    ['Exact host', 'host.example'],
    ['Keyword in the host', 'casino'],
    ['IP address or range', '127.9.0.0/16'],
  ]) {
    await startRule(page, matchTypeLabel);
    await page.getByRole('textbox').fill(text);
    await finishRule(page, 'Block');
  }
  for (const [matchTypeLabel, pickerTitle, optionLabel] of [
    ['IP addresses in a country', 'Country', 'Japan'],
    ['App', 'Installed app', 'Video'],
    ['Service or list', 'List', 'TikTok'],
  ]) {
    await startRule(page, matchTypeLabel);
    await getRow(page, pickerTitle).click();
    await pickOption(page, optionLabel);
    await finishRule(page, 'Block');
  }

  for (const host of [
    'www.site.example',
    'host.example',
    'mycasino.example',
    'www.tiktok.com',
  ]) {
    await expectCarrier(daemon, host, 'blocked');
  }
  await expectCarrier(daemon, 'other.example', 'blocked', {
    appPackage: 'com.example.video',
  });
  for (const address of ['127.9.0.1', '133.11.0.1']) {
    expect(await daemon.tunnel.explainRoute(address, 443)).toMatchObject({
      action: 'reject',
    });
  }
  await expectCarrier(daemon, 'www.host.example', 'shadowsocks');
});

test('an invalid value is refused beside its field, and leaving asks first', async ({
  page,
}) => {
  await getButton(page, 'Add rule').click();
  await page.getByRole('textbox').fill('two words');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Enter one name')).toBeVisible();
  await goBack(page);
  await getButton(page, 'Discard').click();
  await expect(page.getByText('No rules of your own yet')).toBeVisible();
});

test('an edited rule takes effect', async ({ page, daemon }) => {
  await addSiteRule(page, 'example.org', 'Block');
  await runRuleCommand(page, 'example.org', 'Edit');
  await finishRule(page, 'Direct');
  await expectCarrier(daemon, 'example.org', 'direct');
});

test('deleting a rule with unsaved edits closes its editor', async ({
  page,
}) => {
  await addSiteRule(page, 'example.org', 'Block');
  await runRuleCommand(page, 'example.org', 'Edit');
  await getRow(page, 'Direct', 'radio').click();

  await getButton(page, 'Delete').click();

  await expect(page.getByText('No rules of your own yet')).toBeVisible();
});

test('Undo restores a deleted rule', async ({ page, daemon }) => {
  await addSiteRule(page, 'example.org', 'Direct');
  await runRuleCommand(page, 'example.org', 'Delete');
  await expect(page.getByText('Rule deleted')).toBeVisible();
  await expect(page.getByTestId('rule-row')).toHaveCount(0);
  await getButton(page, 'Undo').click();
  await expect(page.getByTestId('rule-row')).toHaveCount(1);
  await expectCarrier(daemon, 'example.org', 'direct');
});

test.describe('with two overlapping rules', () => {
  test.beforeEach(async ({ page, daemon }) => {
    await addSiteRule(page, 'www.example.org', 'Direct');
    await addSiteRule(page, 'example.org', 'Block');
    await expectCarrier(daemon, 'www.example.org', 'blocked');
  });

  test('Move up changes which one wins', async ({ page, daemon }) => {
    await runRuleCommand(page, 'www.example.org', 'Move up');
    await expectCarrier(daemon, 'www.example.org', 'direct');
  });

  test('dragging changes which one wins', async ({ page, daemon }) => {
    const handle = page.getByTestId('rule-drag-handle').last();
    await handle.hover();
    const { x, y, width, height } = await handle.boundingBox();

    await page.mouse.down();
    // A row grows once its drag has started.
    await expect
      .poll(async () => (await handle.boundingBox()).height)
      .toBeGreaterThan(height);
    await page.mouse.move(x + width / 2, y - height * 0.7, { steps: 40 });
    await page.mouse.up();
    await expectCarrier(daemon, 'www.example.org', 'direct');
  });
});

test.describe('with Netflix sent to a second server', () => {
  test.beforeEach(async ({ page }) => {
    await getButton(page, 'Services').click();
    await getRow(page, 'Netflix').click();
    await getRow(page, 'Always proxy through…').click();
    await getRow(page, 'trojan', 'radio').click();
    await expect(getRow(page, 'Netflix')).toContainText('Proxy · trojan');
    await goBack(page);
  });

  test('its video hosts use that server', async ({ daemon }) => {
    await expectCarrier(daemon, 'cdn.nflxvideo.net', 'trojan');
    await expectCarrier(daemon, 'www.youtube.com', 'shadowsocks');
  });

  test('"Where does this go?" names the rule and the server', async ({
    page,
  }) => {
    await getButton(page, 'Where does this go?').click();
    await page.getByRole('textbox').fill('https://www.netflix.com/browse');
    await getButton(page, 'Check').click();
    await expect(page.getByRole('status')).toContainText('Proxy · trojan');
    await expect(page.getByText('Your rule: RULE-SET,netflix')).toBeVisible();
  });

  test('deleting that server marks the rule', async ({ page, daemon }) => {
    await openTab(page, 'Servers');
    await openTargetAction(page, 'trojan', 'Delete');
    await getButton(page, 'Delete').click();
    await openTab(page, 'Rules');
    await expect(page.getByTestId('rule-row')).toContainText(
      'Its server is gone',
    );
    await expectCarrier(daemon, 'www.netflix.com', 'shadowsocks');
  });
});

test('a notice leads back to Rule mode', async ({ page, daemon }) => {
  await openTab(page, 'Home');
  await getRow(page, 'Global proxy', 'radio').click();
  await expectCarrier(daemon, 'www.sparkasse.de', 'shadowsocks');
  await openTab(page, 'Rules');
  await getButton(page, 'Switch to Rule mode').click();
  await expectCarrier(daemon, 'www.sparkasse.de', 'direct');
});
