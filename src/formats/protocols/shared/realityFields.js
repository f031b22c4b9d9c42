import { isValidPath } from './httpRequest';
import { usesTls } from './tlsFields';

const PUBLIC_KEY = /^[\w-]{43}$/;
const SHORT_ID = /^(?:[\da-f]{2}){0,8}$/i;
const MLDSA_PUBLIC_KEY = /^[\w-]{2603}$/;

export function isValidPublicKey(key) {
  return PUBLIC_KEY.test(key);
}

export function isValidShortId(shortId) {
  return SHORT_ID.test(shortId);
}

export function isValidMldsaKey(key) {
  return MLDSA_PUBLIC_KEY.test(key);
}

/** Xray panics on a `spiderX` that Go's `url.Parse` rejects. */
export function isValidSpiderPath(path) {
  return path[0] === '/' && path[1] !== '/' && isValidPath(path);
}

function usesReality(params) {
  return params.tls && params.reality;
}

function toBase64Url(key) {
  return key.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

export const REALITY_FIELDS = [
  { key: 'reality', kind: 'boolean', appliesTo: usesTls },
  {
    key: 'publicKey',
    kind: 'text',
    link: ['pbk', 'publicKey'],
    clash: ['reality-opts.public-key'],
    conf: ['public-key', 'pbk', 'publicKey'],
    required: true,
    appliesTo: usesReality,
    normalize: toBase64Url,
    isValid: isValidPublicKey,
    invalidReason: 'public-key',
  },
  {
    key: 'shortId',
    kind: 'text',
    link: ['sid', 'shortId'],
    clash: ['reality-opts.short-id'],
    conf: ['short-id', 'sid', 'shortId'],
    appliesTo: usesReality,
    isValid: isValidShortId,
    invalidReason: 'short-id',
  },
  {
    key: 'spiderX',
    kind: 'text',
    link: ['spx'],
    appliesTo: usesReality,
    isValid: isValidSpiderPath,
    invalidReason: 'path',
  },
  {
    key: 'mldsa65Verify',
    kind: 'text',
    link: ['pqv'],
    appliesTo: usesReality,
    isValid: isValidMldsaKey,
  },
];
