import { isBundledListId } from '../bundledLists';
import { normalizeAddress, normalizeCidr } from './addresses';
import {
  parseCountry,
  parseKeyword,
  parsePackageName,
} from './conditionValues';
import { parseDestination } from './destination';

const VALUE_PARSERS = {
  domain: parseHostName,
  domainSuffix: text => parseHostName(text.replace(/^[*+]?\./, '')),
  keyword: parseKeyword,
  ipCidr: parseAddressRange,
  geoip: parseCountry,
  app: parsePackageName,
  ruleSet: text =>
    isBundledListId(text) ? { value: text } : { reason: 'unknown-list' },
};

/**
 * Normalizes the value of a user rule. It accepts what people paste: a whole
 * URL, a Unicode domain, `*.example.org`, or an address without a prefix length.
 * @param {import('../../types/configuration').Rule['matchType']} matchType
 * @returns {{value: string}|{reason: string}}
 */
export function parseRuleValue(matchType, text) {
  if (text.trim() === '') {
    return { reason: 'missing-value' };
  }
  const { value, reason } = VALUE_PARSERS[matchType](text.trim());
  return reason ? { reason } : { value };
}

function parseHostName(text) {
  const host = parseDestination(text)?.host;
  if (!host) {
    return { reason: 'invalid-domain' };
  }
  return normalizeAddress(host)
    ? { reason: 'address-as-domain' }
    : { value: host };
}

function parseAddressRange(text) {
  const address = text.includes('://') ? parseDestination(text)?.host : text;
  const value = address && normalizeCidr(address);
  return value ? { value } : { reason: 'invalid-cidr' };
}
