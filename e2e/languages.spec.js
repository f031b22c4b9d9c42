import { getButton, openTab, setClipboardText } from './support/actions';
import { addSubscription } from './support/serverActions';
import { expect, test } from './support/test';

const GIGABYTE = 2 ** 30;

/** Names match as substrings, because Persian ones have bidirectional controls. */
function getTab(page, name) {
  return page.getByRole('tab', { name });
}

async function chooseLanguage(page, languageName) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: languageName }).click();
}

/** @returns {Promise<number>} the left edge of `text`, as drawn in `locator` */
function getTextLeft(locator, text) {
  return locator.evaluate(({ firstChild: textNode }, substring) => {
    const startIndex = textNode.data.indexOf(substring);
    const range = document.createRange();
    range.setStart(textNode, startIndex);
    range.setEnd(textNode, startIndex + substring.length);
    return range.getBoundingClientRect().left;
  }, text);
}

for (const [locale, expectedTitle] of [
  ['zh-CN', '还没有服务器'],
  ['ru-RU', 'Серверов пока нет'],
  ['fa-IR', 'هنوز سروری ندارید'],
  ['de-DE', 'No servers yet'],
]) {
  test.describe(`with the system locale ${locale}`, () => {
    test.use({ locale });

    test(`the first screen says "${expectedTitle}"`, async ({ page }) => {
      await expect(page.getByText(expectedTitle)).toBeVisible();
    });
  });
}

test('the language chosen in Settings applies and survives a reload', async ({
  page,
  testbed,
}) => {
  await chooseLanguage(page, 'Русский');
  // Writes are ordered, so a confirmed import implies a stored language.
  await setClipboardText(page, testbed.servers.trojan.link);
  await openTab(page, 'Главная');
  await getButton(page, 'Вставить ссылку').click();
  await getButton(page, 'Сохранить').click();
  await expect(page.getByText('Добавлен 1 сервер')).toBeVisible();

  await page.reload();

  await expect(page.getByTestId('tunnel-status')).toHaveText('Не подключено');
});

test('Settings can return to the system language', async ({ page }) => {
  await chooseLanguage(page, '简体中文');

  await page.getByRole('button', { name: '语言' }).click();
  await page.getByRole('radio', { name: '跟随系统' }).click();

  await expect(getTab(page, 'Settings')).toBeVisible();
});

test('Persian lays the tabs out right to left', async ({ page }) => {
  await chooseLanguage(page, 'فارسی');

  const homeBox = await getTab(page, 'خانه').boundingBox();
  const settingsBox = await getTab(page, 'تنظیمات').boundingBox();

  expect(homeBox.x).toBeGreaterThan(settingsBox.x);
});

test('Persian shows usage right to left, and each size left to right', async ({
  page,
  testbed,
}) => {
  const url = await testbed.serveFile('subscription', {
    body: testbed.servers.trojan.link,
    headers: {
      'Subscription-Userinfo': `download=${GIGABYTE / 2}; total=${GIGABYTE * 10}`,
    },
  });
  const card = await addSubscription(page, url, 'Acme');
  await chooseLanguage(page, 'فارسی');
  await openTab(page, 'سرورها');

  const usage = card.getByText('۱۰ GB');
  const leftEdges = await Promise.all(
    ['۱۰', 'GB', 'از', '۵۱۲', 'MB'].map(text => getTextLeft(usage, text)),
  );

  expect(leftEdges).toEqual(
    leftEdges.toSorted((first, second) => first - second),
  );
});
