import { RE2JS } from 're2js';
import { COUNTRY_CODES } from '../countries';
import {
  normalizeCidr,
  normalizeDomain,
  normalizeDomainSuffix,
} from './addresses';
import { normalizePortRange } from './ports';

/**
 * Each function here reads the value field of one kind of rule.
 * @typedef {import('../../types/formats').RuleCondition|{reason: string, detail?: string}} ConditionResult
 */

const WILDCARD = /^[\w.*?-]+$/;

export function parseDomain(text) {
  const value = normalizeDomain(text);
  return value ? { type: 'domain', value } : parseIrregularDomain(text);
}

export function parseDomainSuffix(text) {
  const value = normalizeDomainSuffix(text);
  return value ? { type: 'domainSuffix', value } : parseIrregularDomain(text);
}

/**
 * Generated public lists hold wildcards and stray values such as `/`, which
 * must not block their updates. A space or a URL is a typing mistake.
 */
function parseIrregularDomain(text) {
  if (/\s|:\/\//.test(text)) {
    return { reason: 'invalid-domain', detail: text };
  }
  return text.includes('*') && WILDCARD.test(text)
    ? parseDomainWildcard(text)
    : { reason: 'unmatchable-domain', detail: text };
}

export function parseKeyword(text) {
  const value = /^[\w.-]+$/.test(text) && text.toLowerCase();
  return toResult('keyword', value, 'invalid-keyword', text);
}

export function parseDomainWildcard(text) {
  const value = WILDCARD.test(text) && text.toLowerCase();
  return toResult('domainWildcard', value, 'invalid-domain', text);
}

/** The core matches with RE2, which has no lookaround and no backreferences. */
export function parseDomainRegex(text) {
  if (canCompile(() => RE2JS.compile(text))) {
    return { type: 'domainRegex', value: text };
  }
  const reason = isValidRegex(text) ? 'unsupported-regex' : 'invalid-regex';
  return { reason, detail: text };
}

export function parseCidr(text) {
  return toResult('ipCidr', normalizeCidr(text), 'invalid-cidr', text);
}

export function parseCountry(text) {
  const code = text.toUpperCase();
  const value = COUNTRY_CODES.includes(code) && code;
  return toResult('geoip', value, 'unknown-country', text);
}

/** @param {'port'|'sourcePort'} type */
export function parsePorts(type, text) {
  const values = text.split('/').map(normalizePortRange);
  if (values.includes(null)) {
    return { reason: 'invalid-port', detail: text };
  }
  const conditions = values.map(value => ({ type, value }));
  return conditions.length === 1 ? conditions[0] : { type: 'or', conditions };
}

/** Surge also names protocols such as QUIC here, which the core does not match. */
export function parseNetwork(text) {
  const value = /^(tcp|udp)$/i.test(text) && text.toLowerCase();
  return toResult(
    'network',
    value,
    'unsupported-rule-type',
    `PROTOCOL,${text}`,
  );
}

export function parsePackageName(text) {
  const value = /^[a-z]\w*(\.[a-z]\w*)*$/i.test(text) && text;
  return toResult('app', value, 'invalid-app', text);
}

/** Ignores `(?i)`, which Clash and Surge accept and JavaScript does not. */
export function isValidRegex(source) {
  return canCompile(() => new RegExp(source.replaceAll('(?i)', '')));
}

function canCompile(compileRegex) {
  try {
    compileRegex();
    return true;
  } catch {
    return false;
  }
}

/** @returns {ConditionResult} */
function toResult(type, value, reason, detail) {
  return value ? { type, value } : { reason, detail };
}
