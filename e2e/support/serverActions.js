import { expect } from '@playwright/test';
import {
  getButton,
  getField,
  getRow,
  openTab,
  setClipboardText,
} from './actions';

/** A server's or group's row on the Servers tab. */
export function getTargetRow(page, name) {
  return getRow(page, name, 'radio');
}

export function renameLink(link, name) {
  return `${link.split('#')[0]}#${encodeURIComponent(name)}`;
}

/** Chooses an entry of the Servers tab's Add sheet. */
export async function openAddAction(page, label) {
  await openTab(page, 'Servers');
  await getButton(page, 'Add').click();
  await getButton(page.getByRole('dialog'), label).click();
}

/** Chooses an entry of the sheet that a long press on a row opens. */
export async function openTargetAction(page, name, label) {
  await getTargetRow(page, name).hover();
  await page.mouse.down();
  await page.getByRole('dialog').waitFor();
  await page.mouse.up();
  await getButton(page.getByRole('dialog'), label).click();
}

export async function pasteText(page, text) {
  await setClipboardText(page, text);
  await openAddAction(page, 'Paste link');
}

/** Saves an editor or preview, and opens the Servers tab. */
export async function saveAndOpenServers(page) {
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Save')).toBeHidden();
  await openTab(page, 'Servers');
}

export async function addSubscription(page, url, name) {
  await openAddAction(page, 'Add subscription');
  await getField(page, 'Subscription URL').fill(url);
  await getField(page, 'Name (optional)').fill(name);
  await saveAndOpenServers(page);
  return page.getByRole('group', { name });
}

/** Toggles `memberNames` in the open group editor. */
export async function chooseMembers(page, memberNames) {
  await getButton(page, 'Choose members').click();
  for (const name of memberNames) {
    await getRow(page, name, 'checkbox').click();
  }
  await page.getByRole('button', { name: /^Done/ }).click();
}

export async function addGroup(page, { name, type, memberNames }) {
  await openAddAction(page, 'New group');
  await getField(page, 'Name').fill(name);
  await page.getByRole('radio', { name: type, exact: true }).click();
  await chooseMembers(page, memberNames);
  await saveAndOpenServers(page);
}
