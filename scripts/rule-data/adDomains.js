import { parse as parseDomain } from 'tldts';
import { isCoveredBy } from './domainSuffixes';
import { ADGUARD_PACKAGE, readPackageJson } from './sources';

/** Base, Tracking Protection, Mobile Ads, Russian and Chinese. */
const RULESET_IDS = [2, 3, 11, 1, 224];
const WHOLE_DOMAIN_FILTER = /^\|\|([a-z\d_-]+(?:\.[a-z\d_-]+)+)\^$/;

/** @returns {Object[]} declarativeNetRequest rules */
export function readAdGuardRules() {
  return RULESET_IDS.flatMap(id =>
    readPackageJson(
      ADGUARD_PACKAGE,
      `dist/filters/declarative/ruleset_${id}/ruleset_${id}.json`,
    ),
  );
}

/**
 * @param {Object} input
 * @param {Object[]} input.adGuardRules
 * @param {string[]} input.extraDomains - blocked whatever AdGuard says
 * @param {string[]} input.allowedDomains - never blocked by an AdGuard rule for
 *   the same domain or a parent
 * @param {Set<string>|Map<string, *>} input.siteDomains - sites that people open
 * @returns {Map<string, 'block'|'allow'>} by domain; the longest suffix decides
 */
export function collectAdDomains({
  adGuardRules,
  extraDomains,
  allowedDomains,
  siteDomains,
}) {
  const blocked = new Set();
  const excepted = new Set();
  for (const { action, condition } of adGuardRules) {
    const { urlFilter, domainType, ...otherConditions } = condition;
    const domain = WHOLE_DOMAIN_FILTER.exec(urlFilter)?.[1];
    if (!domain || Object.keys(otherConditions).length > 0) {
      continue;
    }
    // A proxy cannot tell a third-party request from a visit to the site itself.
    const isThirdPartyHost =
      domainType === 'thirdParty' && !siteDomains.has(domain);
    if (action.type === 'block' && (!domainType || isThirdPartyHost)) {
      blocked.add(domain);
    } else if (action.type === 'allow' && !domainType) {
      excepted.add(domain);
    }
  }
  // AdGuard's exceptions also override its blocks of their subdomains.
  const blockedDomains = [...blocked].filter(
    domain => isRegistrable(domain) && !isCoveredBy(domain, excepted),
  );
  return new Map([
    ...blockedDomains.map(domain => [domain, 'block']),
    ...[...excepted, ...allowedDomains].map(domain => [domain, 'allow']),
    ...extraDomains.map(domain => [domain, 'block']),
  ]);
}

/** False for an IP address, and for a public suffix such as `com.ru`. */
function isRegistrable(domain) {
  return parseDomain(domain, { allowPrivateDomains: true }).domain !== null;
}
