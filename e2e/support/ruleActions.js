import { expect } from '@playwright/test';
import { connectTunnel, importFirstServers } from './actions';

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

export function getSessionRows(page, host) {
  return page.getByTestId('session-row').filter({ hasText: host });
}
