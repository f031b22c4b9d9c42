import { splitOnce } from '../../text';
import {
  HEADERS_FIELD,
  formatHeaders,
  isHostHeader,
  isValidHeader,
  isValidPath,
  parseHeaders,
} from './httpRequest';
import { isValidXhttpExtra, normalizeXhttpExtra } from './xhttpExtra';
import { XHTTP_MODES } from './xhttpModes';

export const EARLY_DATA_HEADER = 'Sec-WebSocket-Protocol';

/** The `earlyDataHeader` with which early data is appended to the path. */
export const NO_EARLY_DATA_HEADER = 'none';

const HTTP_TRANSPORTS = new Set(['ws', 'http', 'httpupgrade', 'xhttp']);
const EARLY_DATA_PARAMETER = /^ed=\d{1,9}$/;

export function usesHttpDisguise(params) {
  return params.transport === 'tcp' && params.headerType === 'http';
}

export function usesHttpUpgrade({ transport }) {
  return transport === 'ws' || transport === 'httpupgrade';
}

function sendsHttpRequest(params) {
  return HTTP_TRANSPORTS.has(params.transport) || usesHttpDisguise(params);
}

function matchTransport(transport) {
  return params => params.transport === transport;
}

export const TRANSPORT_FIELDS = [
  {
    key: 'transport',
    kind: 'choice',
    choices: ['tcp', 'ws', 'grpc', 'http', 'httpupgrade', 'xhttp', 'quic'],
    aliases: {
      raw: 'tcp',
      none: 'tcp',
      original: 'tcp',
      websocket: 'ws',
      gun: 'grpc',
      h2: 'http',
      splithttp: 'xhttp',
    },
    defaultValue: 'tcp',
    link: ['type', 'net', 'network'],
    clash: ['network'],
    conf: ['transport'],
    isIdentity: true,
  },
  {
    key: 'headerType',
    kind: 'choice',
    choices: ['http'],
    aliases: { none: '' },
    link: ['headerType'],
    isIdentity: true,
    appliesTo: matchTransport('tcp'),
  },
  {
    key: 'hostHeader',
    kind: 'text',
    link: ['host', 'authority'],
    clash: ['h2-opts.host', 'xhttp-opts.host'],
    conf: ['host', 'obfs-host'],
    isIdentity: true,
    appliesTo: params =>
      params.transport === 'grpc' || sendsHttpRequest(params),
  },
  {
    key: 'path',
    kind: 'text',
    link: ['path', 'wspath'],
    clash: [
      'ws-opts.path',
      'ws-path',
      'h2-opts.path',
      'http-opts.path',
      'xhttp-opts.path',
    ],
    conf: ['path', 'ws-path', 'obfs-uri'],
    isIdentity: true,
    appliesTo: sendsHttpRequest,
    normalize: path => (path.startsWith('/') ? path : `/${path}`),
    isValid: isValidPath,
    invalidReason: 'path',
  },
  {
    ...HEADERS_FIELD,
    clash: [
      'ws-opts.headers',
      'ws-headers',
      'h2-opts.headers',
      'http-opts.headers',
      'xhttp-opts.headers',
    ],
    conf: ['ws-headers'],
    appliesTo: sendsHttpRequest,
  },
  {
    key: 'httpMethod',
    kind: 'text',
    link: ['httpMethod'],
    clash: ['http-opts.method'],
    appliesTo: usesHttpDisguise,
    isValid: method => /^[a-z]+$/i.test(method),
  },
  {
    key: 'earlyData',
    kind: 'number',
    link: ['ed'],
    clash: ['ws-opts.max-early-data'],
    appliesTo: matchTransport('ws'),
    normalize: byteCount => (byteCount === 0 ? '' : byteCount),
  },
  {
    key: 'earlyDataHeader',
    kind: 'text',
    link: ['eh'],
    clash: ['ws-opts.early-data-header-name'],
    appliesTo: params => params.transport === 'ws' && params.earlyData,
    normalize: name =>
      name.toLowerCase() === EARLY_DATA_HEADER.toLowerCase() ? '' : name,
    isValid: name => isValidHeader([name, '']),
  },
  {
    key: 'serviceName',
    kind: 'text',
    link: ['serviceName'],
    clash: ['grpc-opts.grpc-service-name'],
    conf: ['grpc-service-name', 'serviceName'],
    isIdentity: true,
    appliesTo: matchTransport('grpc'),
  },
  {
    key: 'xhttpMode',
    kind: 'choice',
    choices: XHTTP_MODES,
    link: ['mode'],
    clash: ['xhttp-opts.mode'],
    conf: ['mode'],
    appliesTo: matchTransport('xhttp'),
  },
  {
    key: 'xhttpExtra',
    kind: 'text',
    link: ['extra'],
    appliesTo: matchTransport('xhttp'),
    // The wrappers keep zod from loading until a server has this field.
    normalize: text => normalizeXhttpExtra(text),
    isValid: (text, params) => isValidXhttpExtra(text, params),
    invalidReason: 'xhttp-extra',
  },
];

function extractHostHeader(params) {
  const headers = parseHeaders(params.headers);
  const host = headers.find(isHostHeader)?.[1].replaceAll('"', '');
  params.hostHeader ??= host ?? '';
  params.headers = formatHeaders(
    headers.filter(header => !isHostHeader(header)),
  );
}

/** `?ed=2048` in a path configures the client, and is never sent. */
function extractEarlyData(params) {
  const { head: pathname, tail: query } = splitOnce(params.path, '?');
  const pairs = query.split('&');
  const earlyDataPair = pairs.find(pair => EARLY_DATA_PARAMETER.test(pair));
  if (earlyDataPair) {
    const otherPairs = pairs.filter(pair => !EARLY_DATA_PARAMETER.test(pair));
    params.earlyData = Number(splitOnce(earlyDataPair, '=').tail) || '';
    params.path =
      otherPairs.length > 0 ? `${pathname}?${otherPairs.join('&')}` : pathname;
  }
}

/** The inverse of `extractEarlyData`. */
export function formatEarlyDataPath({ path, earlyData }) {
  const separator = path.includes('?') ? '&' : '?';
  return earlyData ? `${path}${separator}ed=${earlyData}` : path;
}

export function adjustTransportParams(params) {
  if (!sendsHttpRequest(params)) {
    return;
  }
  params.path ??= '/';
  if (params.headers) {
    extractHostHeader(params);
  }
  if (usesHttpUpgrade(params) && params.path.includes('ed=')) {
    extractEarlyData(params);
  }
}
