import { getDomain } from 'tldts';
import { parseRuleValue } from './userRuleValue';

/**
 * Lists what a lasting rule for one connection can cover, the default first.
 * Private suffixes count, so that `ada.github.io` is a site and `github.io` is not.
 * @param {{host: string, ip?: string, appPackage?: string}} connection
 * @returns {{matchType: 'domainSuffix'|'domain'|'ipCidr'|'app', value: string}[]}
 */
export function listRuleScopes({ host, ip = '', appPackage = '' }) {
  const domain = parseRuleValue('domain', host).value;
  return [
    {
      matchType: 'domainSuffix',
      value: domain && getDomain(domain, { allowPrivateDomains: true }),
    },
    { matchType: 'domain', value: domain },
    {
      matchType: 'ipCidr',
      value: !domain && parseRuleValue('ipCidr', ip || host).value,
    },
    { matchType: 'app', value: parseRuleValue('app', appPackage).value },
  ].filter(scope => scope.value);
}
