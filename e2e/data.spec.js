import { setTimeout as sleep } from 'node:timers/promises';
import {
  getButton,
  getConnectSwitch,
  getRow,
  openTab,
} from './support/actions';
import {
  connectWithTwoServers,
  expectCarrier,
  getSessionRows,
} from './support/ruleActions';
import { expect, test } from './support/test';

const BROWSER = { appPackage: 'com.example.browser' };

/** FlashList recycles its rows, so their order on screen is not the DOM's. */
function readVisibleHosts(page) {
  return page.getByTestId('session-row').evaluateAll(rows =>
    rows
      .map(row => ({
        top: row.getBoundingClientRect().top,
        host: /[\w.-]+\.\w+/.exec(row.innerText)[0],
      }))
      .filter(({ top }) => top > 0 && top < window.innerHeight)
      .sort((first, second) => first.top - second.top)
      .map(({ host }) => host),
  );
}

async function sendConnections(daemon, prefix, count) {
  const requests = [];
  for (let index = 0; index < count; index++) {
    requests.push(daemon.fetchSite(`http://${prefix}${index}.example.org/`));
    if (index % 20 === 19) {
      await sleep(100);
    }
  }
  await Promise.all(requests);
}

test('an empty log says what to do', async ({ page }) => {
  await openTab(page, 'Data');
  await expect(page.getByText('No connections yet')).toBeVisible();
  await getButton(page, 'Go to Home').click();
  await expect(getConnectSwitch(page)).toBeVisible();
});

test.describe('while connected', () => {
  test.beforeEach(async ({ page, testbed }) => {
    await connectWithTwoServers(page, testbed);
    await openTab(page, 'Data');
  });

  test('acceptance 8: Always block rejects the next request by a user rule', async ({
    page,
    daemon,
    testbed,
  }) => {
    await expectCarrier(daemon, 'example.org', 'shadowsocks');
    await getSessionRows(page, 'example.org').click();
    await getRow(page, 'Always block').click();
    await expect(page.getByText('example.org is now blocked')).toBeVisible();

    await expect(daemon.fetchSite('https://example.org/')).rejects.toThrow();
    await expect(getSessionRows(page, 'Blocked')).toContainText(
      'Your rule: DOMAIN-SUFFIX,example.org',
    );
    expect(await testbed.getCarriers('example.org')).toEqual(['shadowsocks']);
  });

  test('a row shows the time, host, app, rule, action, server and bytes', async ({
    page,
    daemon,
  }) => {
    await daemon.fetchSite('https://example.org/bytes/1048576', BROWSER);
    const row = getSessionRows(page, 'example.org');
    for (const text of [
      /\d\d:\d\d:\d\d/,
      'Browser',
      'Everything else',
      'Proxy · shadowsocks',
      '↓ 1 MB',
    ]) {
      await expect(row).toContainText(text);
    }
  });

  test('a second choice for a site replaces the first', async ({
    page,
    daemon,
  }) => {
    await expectCarrier(daemon, 'www.example.org', 'shadowsocks');
    await getSessionRows(page, 'www.example.org').click();
    await getRow(page, 'Always direct').click();
    await expectCarrier(daemon, 'cdn.example.org', 'direct');

    await getSessionRows(page, 'www.example.org').click();
    await getRow(page, 'Always proxy through…').click();
    await getRow(page, 'trojan', 'radio').click();
    await expectCarrier(daemon, 'cdn.example.org', 'trojan');
    await openTab(page, 'Rules');
    await expect(page.getByTestId('rule-row')).toHaveText([
      /example\.org.*Proxy · trojan/,
    ]);
  });

  test('a choice for one host leaves the rest of the site alone', async ({
    page,
    daemon,
  }) => {
    await expectCarrier(daemon, 'ads.example.org', 'shadowsocks');
    await getSessionRows(page, 'ads.example.org').click();
    await getRow(page, 'This host', 'radio').click();
    await getRow(page, 'Always block').click();
    await expectCarrier(daemon, 'ads.example.org', 'blocked');
    await expectCarrier(daemon, 'www.example.org', 'shadowsocks');
  });

  test('a choice for an app covers its other sites and no other app', async ({
    page,
    daemon,
  }) => {
    await expectCarrier(daemon, 'example.org', 'shadowsocks', BROWSER);
    await getSessionRows(page, 'example.org').click();
    await getRow(page, 'This app', 'radio').click();
    await getRow(page, 'Always direct').click();
    await expectCarrier(daemon, 'example.net', 'direct', BROWSER);
    await expectCarrier(daemon, 'example.org', 'shadowsocks');
  });

  test('the action filter and the search narrow the list', async ({
    page,
    daemon,
  }) => {
    for (const host of ['one.example.org', 'printer.lan', 'two.example.org']) {
      await daemon.fetchSite(`http://${host}/`);
    }
    await getRow(page, 'Direct', 'radio').click();
    await expect.poll(() => readVisibleHosts(page)).toEqual(['printer.lan']);
    await getRow(page, 'All', 'radio').click();
    await page.getByRole('searchbox', { name: 'Search hosts' }).fill('EXAMPLE');
    await expect
      .poll(() => readVisibleHosts(page))
      .toEqual(['two.example.org', 'one.example.org']);
  });

  test('filter changes that overtake rendering do not crash the list', async ({
    page,
    daemon,
  }) => {
    test.slow();
    for (const host of ['one.example.org', 'printer.lan', 'two.example.org']) {
      await daemon.fetchSite(`http://${host}/`);
    }
    await expect(getSessionRows(page, 'two.example.org')).toBeVisible();
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setCPUThrottlingRate', { rate: 4 });
    await page.getByRole('searchbox', { name: 'Search hosts' }).focus();
    const chips = {
      direct: await getRow(page, 'Direct', 'radio').elementHandle(),
      all: await getRow(page, 'All', 'radio').elementHandle(),
    };

    // Playwright's own actions wait for each render, so these run in the page.
    await page.evaluate(async ({ direct, all }) => {
      const actions = [
        () => direct.click(),
        () => all.click(),
        () => document.execCommand('insertText', false, 'x'),
        () => document.execCommand('delete'),
      ];
      for (let index = 0; index < 240; index++) {
        actions[index % actions.length]();
        await new Promise(resolve => setTimeout(resolve, (index % 9) ** 2));
      }
    }, chips);

    await expect.poll(() => readVisibleHosts(page)).toHaveLength(3);
  });

  test('a failed connection says why', async ({ page, daemon, testbed }) => {
    await testbed.setServerFault('shadowsocks', 'stopped');
    await expect(daemon.fetchSite('https://example.org/')).rejects.toThrow();
    await expect(getSessionRows(page, 'example.org')).toContainText(
      'Connection refused',
    );
  });

  test('connections made while the app was closed are listed', async ({
    page,
    daemon,
  }) => {
    const appUrl = page.url();
    await page.goto('about:blank');
    await daemon.fetchSite('https://unseen.example.org/');
    await page.goto(appUrl);
    await openTab(page, 'Data');
    await expect(getSessionRows(page, 'unseen.example.org')).toBeVisible();
  });

  test('cleared connections stay gone after a restart', async ({
    page,
    daemon,
  }) => {
    await daemon.fetchSite('https://example.org/');
    await getButton(page, 'Clear the list').click();
    await getButton(page, 'Clear').click();
    await expect(page.getByText('No connections yet')).toBeVisible();
    await page.reload();
    await openTab(page, 'Data');
    await expect(page.getByText('No connections yet')).toBeVisible();
    expect((await daemon.tunnel.readSessions('')).sessions).toEqual([]);
  });

  test('200 connections a second do not move the rows under a reader', async ({
    page,
    daemon,
  }) => {
    await sendConnections(daemon, 'old', 60);
    await daemon.fetchSite('http://last.example.org/');
    await getSessionRows(page, 'last.example.org').hover();
    await page.mouse.wheel(0, 300);
    await expect(getSessionRows(page, 'last.example.org')).not.toBeInViewport();
    await daemon.fetchSite('http://first-new.example.org/');
    await expect(getButton(page, '1 new connection')).toBeVisible();
    const expectedHosts = await readVisibleHosts(page);

    await sendConnections(daemon, 'new', 600);
    await expect(getButton(page, '601 new connections')).toBeVisible();
    expect(await readVisibleHosts(page)).toEqual(expectedHosts);

    await getButton(page, '601 new connections').click();
    await expect
      .poll(async () => (await readVisibleHosts(page))[0])
      .toMatch(/^new/);
  });
});
