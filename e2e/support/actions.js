import { expect } from '@playwright/test';

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Finds a control by its title, whatever its subtitle. */
export function getRow(page, title, role = 'button') {
  return page
    .getByRole(role)
    .filter({ has: page.getByText(title, { exact: true }) });
}

export function getConnectSwitch(page) {
  return page.getByRole('switch', { name: 'Connect', exact: true });
}

export async function openTab(page, name) {
  await page.getByRole('tab', { name }).click();
}

export async function goBack(page) {
  await getButton(page, 'Back').click();
}

export async function setClipboardText(page, text) {
  await page.evaluate(value => navigator.clipboard.writeText(value), text);
}

export function getClipboardText(page) {
  return page.evaluate(() => navigator.clipboard.readText());
}

/** Delivers `url` as another app would. */
export async function openLink(page, url) {
  await page.waitForFunction(() => window.openLink);
  await page.evaluate(value => window.openLink(value), url);
}

/** Answers the file picker that a tap on `trigger` opens. */
export async function pickFile(page, trigger, contents) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    trigger.click(),
  ]);
  await chooser.setFiles({
    name: 'picked-file',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(contents),
  });
}

/** Imports `links` from the empty Home screen. The first becomes the selected server. */
export async function importFirstServers(page, links) {
  await setClipboardText(page, links.join('\n'));
  await getButton(page, 'Paste link').click();
  await page.getByRole('button', { name: /^Save/ }).click();
  await expect(getConnectSwitch(page)).toBeEnabled();
}

export async function connectTunnel(page) {
  await openTab(page, 'Home');
  await getConnectSwitch(page).click();
  await expect(page.getByTestId('tunnel-status')).toHaveText('Connected');
}
