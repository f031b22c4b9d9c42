import {
  getButton,
  getConnectSwitch,
  openLink,
  openTab,
  setClipboardText,
} from '../support/actions';
import { createSampleLinks } from './sampleData';
import { visitSheet } from './sheets';

/** @param {import('.').TourContext} context */
export async function tourFirstRun(context) {
  const { page, testbed, daemon, visitView } = context;
  await visitView('first-run', page.getByText('No servers yet'));
  await openTab(page, 'Servers');
  await visitView('servers-empty', page.getByText('Add your first server'));
  await openTab(page, 'Data');
  await visitView('data-empty', page.getByText('No connections yet'));

  await openTab(page, 'Home');
  await getButton(page, 'Scan QR').click();
  await visitView('camera-denied', page.getByText('Camera access off'));
  const lines = [...createSampleLinks(testbed), 'trojan://key@example.com:0'];
  await setClipboardText(page, lines.join('\n'));
  await getButton(page, 'Paste').click();
  await visitView('import', page.getByText('6 servers'));
  await visitSheet(context, 'skipped-lines', getButton(page, 'skipped (1)'));
  await getButton(page, 'Save').click();

  await daemon.setPermission(false);
  await getConnectSwitch(page).click();
  await visitView('vpn-denied', page.getByText('VPN permission needed'));
  await openLink(page, 'wayfork://start');
  await visitView('control-link', getButton(page, 'Allow'));
}
