// The add-subscription links of Wayfork and of other clients.
import { decodeBase64, decodePercent, parseQuery } from './encodings';
import { splitOnce } from './text';

const WEB_URL = /^https?:\/\/[^\s/?#]\S*$/i;
const URL_PARAMETER = /[?&](?:amp;)?(?:url|nodelist|sub)=/i;
const NAME_PARAMETER = /&(?:amp;)?name=/i;
const PATH_ACTION = /^\/?(?:import|add)\/(?!\?)/i;
const RAW_URL = /^[a-z][a-z\d]*:\/\//i;

export function isWebUrl(text) {
  return WEB_URL.test(text);
}

function readName(query) {
  const values = parseQuery(query);
  return values.get('name') ?? values.get('remark') ?? values.get('remarks');
}

/** `base64(URL)?remark=…` */
function readBase64Target(target) {
  const { head, tail } = splitOnce(target, '?');
  return { url: decodeBase64(head) ?? '', name: readName(tail) };
}

/** `import/URL`, where the URL is raw, percent-encoded or a `sub://` link. */
function readPathTarget(target) {
  const url = RAW_URL.test(target) ? target : decodePercent(target);
  return /^sub:\/\//i.test(url)
    ? readBase64Target(splitOnce(url, '://').tail)
    : { url };
}

/** `action?url=…&name=…`. A raw URL keeps its own `&` parameters. */
function readQueryTarget(target) {
  const match = URL_PARAMETER.exec(target);
  const value = match ? target.slice(match.index + match[0].length) : '';
  return {
    url: RAW_URL.test(value)
      ? value.split(NAME_PARAMETER)[0]
      : decodePercent(splitOnce(value, '&').head),
    name: readName(splitOnce(target, '?').tail),
  };
}

function readTarget(scheme, target) {
  if (scheme === 'sub') {
    return readBase64Target(target);
  }
  return PATH_ACTION.test(target)
    ? readPathTarget(target.replace(PATH_ACTION, ''))
    : readQueryTarget(target);
}

/**
 * @param {string} scheme - one of importLinkSchemes.json
 * @param {string} body - what follows `://`
 * @returns {{url: string, name: ?string}} `url` is unchecked, and '' if absent
 */
export function parseImportLink(scheme, body) {
  const { head: target, tail: fragment } = splitOnce(body, '#');
  const { url, name = decodePercent(fragment) } = readTarget(scheme, target);
  return { url: url.trim(), name: name.trim() || null };
}
