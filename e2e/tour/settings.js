import fs from 'node:fs/promises';
import {
  getButton,
  getRow,
  goBack,
  openTab,
  pickFile,
} from '../support/actions';
import { enableTailscale, submitAuthKey } from '../support/tailscaleActions';
import { visitSheet } from './sheets';

const BACKUP_PATH = 'test/fixtures/version-1/backup.json';

async function tourBackup({ page, visitView }) {
  await getRow(page, 'Back up').click();
  await visitView('backup', getButton(page, 'Create backup'));
  await getButton(page, 'Cancel').click();
  await pickFile(page, getRow(page, 'Restore'), await fs.readFile(BACKUP_PATH));
  await visitView('restore', getButton(page, 'Replace'));
  await getButton(page, 'Cancel').click();
}

async function tourTailscale(context) {
  const { page, testbed, visitView } = context;
  const { authKey, peerName } = await enableTailscale(page, testbed);
  const keyButton = getButton(page, 'Use an auth key');
  await visitView('tailscale-sign-in', keyButton);
  await visitSheet(context, 'tailscale-key', keyButton);
  await submitAuthKey(page, authKey);
  await visitView('tailscale', getRow(page, peerName));
}

/** @param {import('.').TourContext} context */
export async function tourSettings(context) {
  const { page, visitView } = context;
  await openTab(page, 'Settings');
  await visitView('settings', getRow(page, 'Kill switch'));
  await visitSheet(context, 'mode-picker', getRow(page, 'Routing mode'));
  await visitSheet(context, 'probe-url', getRow(page, 'Exit IP probe'));
  await visitSheet(context, 'language-picker', getRow(page, 'Language'));

  for (const [title, expectedText] of [
    ['Apps', 'com.example.browser'],
    ['Automation', 'Allow other apps'],
    ['About', 'IP Geolocation by DB-IP'],
  ]) {
    await getRow(page, title).click();
    await visitView(title.toLowerCase(), page.getByText(expectedText));
    await goBack(page);
  }
  await tourBackup(context);
  await tourTailscale(context);
}
