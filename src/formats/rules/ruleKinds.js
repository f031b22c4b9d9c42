import { findListIdForGeosite } from '../bundledLists';
import {
  parseCidr,
  parseCountry,
  parseDomain,
  parseDomainRegex,
  parseDomainSuffix,
  parseDomainWildcard,
  parseKeyword,
  parseNetwork,
  parsePackageName,
  parsePorts,
} from './conditionValues';

const parseDestinationPorts = text => parsePorts('port', text);

/**
 * The reader of the value field, by rule type. `lists` is a `ListRegistry`.
 * @type {Map<string, (text: string, lists: Object) => import('./conditionValues').ConditionResult>}
 */
export const VALUE_PARSERS_BY_KIND = new Map([
  ['DOMAIN', parseDomain],
  ['HOST', parseDomain],
  ['DOMAIN-SUFFIX', parseDomainSuffix],
  ['HOST-SUFFIX', parseDomainSuffix],
  ['DOMAIN-KEYWORD', parseKeyword],
  ['HOST-KEYWORD', parseKeyword],
  ['DOMAIN-WILDCARD', parseDomainWildcard],
  ['HOST-WILDCARD', parseDomainWildcard],
  ['DOMAIN-REGEX', parseDomainRegex],
  ['HOST-REGEX', parseDomainRegex],
  ['IP-CIDR', parseCidr],
  ['IP-CIDR6', parseCidr],
  ['IP6-CIDR', parseCidr],
  ['GEOIP', parseGeoip],
  ['DST-PORT', parseDestinationPorts],
  ['DEST-PORT', parseDestinationPorts],
  ['SRC-PORT', text => parsePorts('sourcePort', text)],
  ['NETWORK', parseNetwork],
  ['PROTOCOL', parseNetwork],
  ['PROCESS-NAME', parsePackageName],
  ['GEOSITE', (text, lists) => lists.resolveGeosite(text)],
  ['RULE-SET', (text, lists) => lists.resolveSet(text, 'classical')],
  ['DOMAIN-SET', (text, lists) => lists.resolveSet(text, 'domain')],
]);

export const LOGIC_KINDS = new Set(['AND', 'OR', 'NOT']);

export const FINAL_KINDS = new Set(['FINAL', 'MATCH']);

/** Rule types of Surge, Shadowrocket and mihomo that the core cannot match. */
const UNSUPPORTED_KINDS = new Set([
  'CELLULAR-CARRIER',
  'CELLULAR-RADIO',
  'DEVICE-NAME',
  'DSCP',
  'HOSTNAME-TYPE',
  'IN-NAME',
  'IN-PORT',
  'IN-TYPE',
  'IN-USER',
  'IP-ASN',
  'IP-SUFFIX',
  'IPSET',
  'MAC-ADDRESS',
  'PROCESS-NAME-REGEX',
  'PROCESS-NAME-WILDCARD',
  'PROCESS-PATH',
  'PROCESS-PATH-REGEX',
  'PROCESS-PATH-WILDCARD',
  'SCRIPT',
  'SRC-GEOIP',
  'SRC-IP',
  'SRC-IP-ASN',
  'SRC-IP-CIDR',
  'SRC-IP-SUFFIX',
  'SUB-RULE',
  'SUBNET',
  'UID',
  'URL-REGEX',
  'USER-AGENT',
]);

/** @param {string} kind - upper-case */
export function isRuleKind(kind) {
  return [
    VALUE_PARSERS_BY_KIND,
    LOGIC_KINDS,
    FINAL_KINDS,
    UNSUPPORTED_KINDS,
  ].some(kinds => kinds.has(kind));
}

/** mihomo's GeoIP data also names the private ranges and a few services. */
function parseGeoip(text, lists) {
  if (text.length === 2) {
    return parseCountry(text);
  }
  const listId = /^(lan|private)$/i.test(text)
    ? 'lan'
    : findListIdForGeosite(text);
  return listId
    ? { type: 'ruleSet', value: listId }
    : lists.registerUnavailable(`geoip:${text}`);
}
