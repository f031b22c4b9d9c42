import { expect } from '@playwright/test';
import { getButton, getRow, openTab } from './actions';

export function getTailscaleSwitch(page) {
  return page.getByRole('switch', { name: /Use Tailscale/ });
}

/** Turns Tailscale on against the testbed's control server, and returns that tailnet. */
export async function enableTailscale(page, testbed) {
  const tailnet = await testbed.startTailnet();
  await openTab(page, 'Settings');
  await getRow(page, 'Tailscale').click();
  await getRow(page, 'Control server').click();
  await page.getByRole('textbox', { name: 'URL' }).fill(tailnet.controlUrl);
  await getButton(page, 'Save').click();
  await expect(getRow(page, 'Control server')).toContainText(
    tailnet.controlUrl,
  );
  await getTailscaleSwitch(page).click();
  await expect(getTailscaleSwitch(page)).toContainText('Sign-in needed');
  return tailnet;
}

export async function submitAuthKey(page, authKey) {
  await getButton(page, 'Use an auth key').click();
  await page.getByLabel('Auth key', { exact: true }).fill(authKey);
  await getButton(page, 'Sign in').click();
}

export async function joinTailnet(page, testbed) {
  const tailnet = await enableTailscale(page, testbed);
  await submitAuthKey(page, tailnet.authKey);
  await expect(getTailscaleSwitch(page)).toContainText('Running');
  return tailnet;
}
