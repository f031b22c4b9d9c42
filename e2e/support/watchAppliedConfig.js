/**
 * Wraps the page's fetch, because Playwright cannot read a request's Blob body.
 * @returns {Promise<() => Promise<Object>>} a getter of the last config that
 * the core has applied since this call
 */
export async function watchAppliedConfig(page) {
  const record = await page.evaluateHandle(() => {
    const state = { config: {} };
    const sendRequest = window.fetch;
    window.fetch = async (url, options) => {
      const response = await sendRequest(url, options);
      if (response.ok && response.url.includes('/call/setConfig')) {
        [state.config] = await new Response(options.body).json();
      }
      return response;
    };
    return state;
  });
  return () => record.evaluate(({ config }) => config);
}
