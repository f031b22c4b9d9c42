/**
 * @typedef {Object} DaemonEndpoint
 * @prop {string} url - the origin of the dev daemon's control port
 * @prop {string} token - this run's bearer token
 */

/**
 * Posts `callArguments` to `path` on the dev daemon's control port.
 * @param {DaemonEndpoint} endpoint
 * @param {string} path
 * @param {Array} callArguments
 * @returns {Promise<*>} the decoded result; undefined when the call has none
 */
export async function postToDaemon({ url, token }, path, callArguments) {
  // With the token in the query and a text body, a browser sends no preflight.
  const response = await fetch(`${url}${path}?token=${token}`, {
    method: 'POST',
    body: JSON.stringify(callArguments),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(
      `POST ${path} returned status ${response.status}: ${text.trim()}`,
    );
  }
  return text === '' ? undefined : (JSON.parse(text) ?? undefined);
}
