// The allow-list for XHTTP's `extra` JSON. Xray's own schema also accepts keys
// that write files or change sockets, so an unlisted key invalidates the whole.
import { z } from 'zod';
import { isMapping, parseJson } from '../../text';
import { isSingleLine } from './fieldValues';
import { isValidHost, isValidPort } from './hosts';
import { isHostHeader, isValidHeader, isValidPath } from './httpRequest';
import {
  isValidMldsaKey,
  isValidPublicKey,
  isValidShortId,
  isValidSpiderPath,
} from './realityFields';
import { FINGERPRINT_FIELD } from './tlsFields';
import { XHTTP_MODES } from './xhttpModes';

/** Panels still write these keys, which Xray no longer reads. */
const OBSOLETE_KEYS = [
  'scMaxConcurrentPosts',
  'keepAlivePeriod',
  'cMaxLifetimeMs',
];

const singleLine = z.string().refine(isSingleLine);
const token = z.string().regex(/^[\w.-]+$/);
const count = z.int32().min(0);
const range = z.union([count, z.string().regex(/^\d{1,9}(?:-\d{1,9})?$/)]);
const placement = z.enum(['path', 'cookie', 'header', 'query']);
const fingerprint = z.enum(FINGERPRINT_FIELD.choices);

function allowKeys(shape) {
  return z.strictObject(shape).partial();
}

function parseRange(value = 0) {
  return String(value).split('-').map(Number);
}

function isZeroRange(value) {
  return parseRange(value).every(bound => bound === 0);
}

const requestSchema = allowKeys({
  host: singleLine,
  path: z.string().refine(isValidPath),
  mode: z.enum(XHTTP_MODES),
  headers: z
    .record(z.string(), z.string())
    .refine(headers =>
      Object.entries(headers).every(
        header => isValidHeader(header) && !isHostHeader(header),
      ),
    ),
  xPaddingBytes: range.refine(
    value => isZeroRange(value) || !parseRange(value).includes(0),
  ),
  xPaddingObfsMode: z.boolean(),
  xPaddingKey: token,
  xPaddingHeader: token,
  xPaddingPlacement: z.enum(['cookie', 'header', 'query', 'queryInHeader']),
  xPaddingMethod: z.enum(['repeat-x', 'tokenish']),
  uplinkHTTPMethod: token,
  sessionPlacement: placement,
  sessionKey: token,
  seqPlacement: placement,
  seqKey: token,
  uplinkDataPlacement: z.enum(['auto', 'body', 'cookie', 'header']),
  uplinkDataKey: token,
  uplinkChunkSize: range,
  noGRPCHeader: z.boolean(),
  noSSEHeader: z.boolean(),
  scMaxEachPostBytes: range,
  scMinPostsIntervalMs: range,
  scMaxBufferedPosts: count,
  scStreamUpServerSecs: range,
  serverMaxHeaderBytes: count,
  xmux: allowKeys({
    maxConcurrency: range,
    maxConnections: range,
    cMaxReuseTimes: range,
    hMaxRequestTimes: range,
    hMaxReusableSecs: range,
    hKeepAlivePeriod: z.int32(),
  }).refine(
    xmux =>
      isZeroRange(xmux.maxConcurrency) || isZeroRange(xmux.maxConnections),
  ),
});

// Xray panics unless these have an address and XHTTP as their network.
const downloadSchema = allowKeys({
  address: z.string().refine(isValidHost),
  port: z.number().refine(isValidPort),
  network: z.enum(['xhttp', 'splithttp']),
  security: z.enum(['none', 'tls', 'reality']),
  tlsSettings: allowKeys({
    serverName: singleLine,
    alpn: z.array(singleLine),
    fingerprint,
  }),
  realitySettings: allowKeys({
    serverName: singleLine,
    fingerprint,
    publicKey: z.string().refine(isValidPublicKey),
    shortId: z.string().refine(isValidShortId),
    spiderX: z.string().refine(isValidSpiderPath),
    mldsa65Verify: z.string().refine(isValidMldsaKey),
  }).required({ publicKey: true }),
  xhttpSettings: requestSchema.extend({ extra: requestSchema.optional() }),
})
  .required({ address: true, port: true, network: true })
  .refine(stream => stream.security !== 'reality' || stream.realitySettings);

const extraSchema = requestSchema.extend({
  downloadSettings: downloadSchema.optional(),
});

/** A JSON reviver that drops what Xray treats as unset. */
function omitUnsetValue(key, value) {
  const isEmptyMapping = isMapping(value) && Object.keys(value).length === 0;
  const isUnset = value === null || value === '' || value === false;
  return isUnset || isEmptyMapping || OBSOLETE_KEYS.includes(key)
    ? undefined
    : value;
}

/** @returns {string} compact JSON, or `text` itself if it is not JSON */
export function normalizeXhttpExtra(text) {
  // Form-encoding panels write the spaces between JSON tokens as plus signs.
  const json = parseJson(text) === undefined ? text.replaceAll('+', ' ') : text;
  try {
    return JSON.stringify(JSON.parse(json, omitUnsetValue)) ?? '';
  } catch {
    return text;
  }
}

export function isValidXhttpExtra(text, { xhttpMode }) {
  const { data: extra } = extraSchema.safeParse(parseJson(text));
  if (!extra || text.includes('"__proto__"')) {
    return false;
  }
  const needsPacketMode =
    ['cookie', 'header'].includes(extra.uplinkDataPlacement) ||
    extra.uplinkHTTPMethod?.toUpperCase() === 'GET';
  return needsPacketMode
    ? xhttpMode === 'packet-up'
    : !(extra.downloadSettings && xhttpMode === 'stream-one');
}

/** Converts mihomo's kebab-case text values to the JSON that `schema` names. */
function convertClashOptions(options, prefix, schema) {
  const keys = Object.keys(schema.shape);
  return Object.fromEntries(
    options
      .filter(([option]) => option.startsWith(prefix))
      .map(([option, text]) => {
        const name = option.slice(prefix.length).replaceAll('-', '');
        const key = keys.find(candidate => candidate.toLowerCase() === name);
        const isLiteral = /^(?:true|false|0|[1-9]\d*)$/.test(text);
        return [key ?? name, isLiteral ? JSON.parse(text) : text];
      }),
  );
}

/** @returns {string} the `extra` JSON for a Clash entry's `xhttp-opts` */
export function readClashXhttpExtra(options) {
  const reusePrefix = 'xhttp-opts.reuse-settings.';
  const entries = [...options];
  const { host, path, mode, headers, ...extra } = convertClashOptions(
    entries.filter(([option]) => !option.startsWith(reusePrefix)),
    'xhttp-opts.',
    requestSchema,
  );
  const xmuxSchema = requestSchema.shape.xmux.unwrap();
  const xmux = convertClashOptions(entries, reusePrefix, xmuxSchema);
  return JSON.stringify({ ...extra, xmux });
}
