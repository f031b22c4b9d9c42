const LOCAL_URL_PATTERN =
  /^(blob:|data:|http:\/\/(localhost|127\.0\.0\.1)[:/])/;

/**
 * Opens the app in `page`, connected to `daemon`.
 * @returns {Promise<string[]>} a list that collects thrown errors and
 *   requests to any address but loopback
 */
export async function openApp(page, { daemon, testbed }) {
  const problems = [];
  page.on('pageerror', error => problems.push(error.stack ?? error.message));
  // React logs an error that the error boundary caught instead of rethrowing it.
  page.on('console', message => {
    if (message.type() === 'error' && /^\w*Error: /.test(message.text())) {
      problems.push(message.text());
    }
  });
  page.context().on('request', request => {
    if (!LOCAL_URL_PATTERN.test(request.url())) {
      problems.push(`Request outside the testbed: ${request.url()}`);
    }
  });
  await page.addInitScript(
    settings => {
      window.wayforkDev = { ...window.wayforkDev, ...settings };
    },
    {
      daemon: { url: daemon.url, token: daemon.token },
      probeUrl: testbed.probeUrl,
      testUrl: testbed.testUrl,
    },
  );
  await page.goto(process.env.WAYFORK_APP_URL, { timeout: 0 });
  await page.getByTestId('tunnel-status').waitFor();
  return problems;
}
