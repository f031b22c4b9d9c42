const COMMENT_LINE = /\s{0,4096}(?:#|\/\/)(.*)/y;
const HEADER = /^ *([a-z][a-z\d-]*) *:(?!\/\/)(.*)/i;
const MANAGED_INTERVAL = /^!MANAGED-CONFIG\s.*\binterval *= *(\d+)/i;
const MAX_HEADER_LINE_COUNT = 1000;
const SECONDS_PER_HOUR = 3600;

/**
 * Static files repeat response headers as leading `#name: value` comments.
 * @returns {{headers: Object<string, string>, body: string}} `body` is the text
 *   after those comments
 */
export function readCommentHeaders(text) {
  const entries = [];
  let bodyStart = 0;
  for (let count = 0; count < MAX_HEADER_LINE_COUNT; count++) {
    COMMENT_LINE.lastIndex = bodyStart;
    const comment = COMMENT_LINE.exec(text)?.[1];
    if (comment === undefined) {
      break;
    }
    bodyStart = COMMENT_LINE.lastIndex;
    const header = HEADER.exec(comment);
    const intervalSec = MANAGED_INTERVAL.exec(comment)?.[1];
    if (header) {
      entries.push([header[1].toLowerCase(), header[2].trim()]);
    } else if (intervalSec) {
      entries.push([
        'profile-update-interval',
        `${intervalSec / SECONDS_PER_HOUR}`,
      ]);
    }
  }
  return { headers: Object.fromEntries(entries), body: text.slice(bodyStart) };
}
