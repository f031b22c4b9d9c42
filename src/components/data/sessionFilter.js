/**
 * @typedef {Object} SessionFilter
 * @prop {'all'|'failed'|import('../../types/tunnel').Route['action']} kind
 * @prop {string} searchText - part of a host or an IP address
 */

/** @type {SessionFilter} */
export const NO_FILTER = { kind: 'all', searchText: '' };

function isOfKind(session, kind) {
  return (
    kind === 'all' ||
    (kind === 'failed' ? Boolean(session.failure) : session.action === kind)
  );
}

/** @param {SessionFilter} filter */
export function filterSessions(sessions, { kind, searchText }) {
  const query = searchText.trim().toLowerCase();
  return sessions.filter(
    session =>
      isOfKind(session, kind) &&
      (session.host.includes(query) || session.ip.includes(query)),
  );
}
