import { expect } from '@playwright/test';
import { connectTunnel, getButton, importFirstServers } from './actions';

/** Connects with 'shadowsocks' selected and 'trojan' as a second server. */
export async function connectWithTwoServers(page, { servers }) {
  await importFirstServers(page, [
    servers.shadowsocks.link,
    servers.trojan.link,
  ]);
  await connectTunnel(page);
}

/**
 * Waits until a request to `host` arrives at the testbed by `expectedCarrier`.
 * @param {string} expectedCarrier - a server's name, 'direct' or 'blocked'
 */
export async function expectCarrier(
  daemon,
  host,
  expectedCarrier,
  requestOptions,
) {
  function requestCarrier() {
    return daemon.fetchSite(`https://${host}/`, requestOptions).then(
      ({ body }) => body.trim().split(' via ')[1],
      () => 'blocked',
    );
  }
  await expect.poll(requestCarrier).toBe(expectedCarrier);
}

/** Finds a control by its title, whatever its subtitle. */
export function getRow(page, title, role = 'button') {
  return page
    .getByRole(role)
    .filter({ has: page.getByText(title, { exact: true }) });
}

export function getSessionRows(page, host) {
  return page.getByTestId('session-row').filter({ hasText: host });
}

export async function goBack(page) {
  await getButton(page, 'Back').click();
}
