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
export function postToDaemon(endpoint, path, callArguments) {
  return postJsonToDaemon(endpoint, path, JSON.stringify(callArguments));
}

/** `postToDaemon` for arguments that are already serialized. */
export async function postJsonToDaemon({ url, token }, path, json) {
  // With the token in the query and an untyped body, a browser sends no
  // preflight. Its network inspector would copy a text body, but not a Blob.
  const response = await fetch(`${url}${path}?token=${token}`, {
    method: 'POST',
    body: new Blob([json]),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(
      `POST ${path} returned status ${response.status}: ${text.trim()}`,
    );
  }
  return text === '' ? undefined : (JSON.parse(text) ?? undefined);
}
