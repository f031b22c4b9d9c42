import {
  COMPANY_LISTS,
  getCountryListId,
  GLOBAL_LIST_ID,
  SERVICES,
} from '../../src/formats/bundledLists';
import { COUNTRY_CODES } from '../../src/formats/countries';
import { readBrandDomains } from './brandDomains';
import { listNationalSuffixes } from './countryTlds';
import { isCoveredBy } from './domainSuffixes';
import { listCountriesWithFile, readListFile } from './listFiles';

const ENTRY_KINDS = ['domains', 'ranges', 'apps'];

/**
 * For each kind of entry, the ids of the lists that contain each entry.
 * @typedef {Object<'domains'|'ranges'|'apps', Map<string, Set<string>>>} Memberships
 */

/** @returns {Memberships} every bundled list but the ad list */
export function collectMemberships() {
  const memberships = {
    domains: new Map(),
    ranges: new Map(),
    apps: new Map(),
  };
  for (const service of SERVICES) {
    const list = readListFile(`services/${service.id}`);
    addList(memberships, list, listServiceListIds(service, list));
  }
  addList(memberships, readListFile('global'), [GLOBAL_LIST_ID]);
  addList(memberships, readListFile('censored'), [GLOBAL_LIST_ID]);
  for (const name of ['anycast', 'browsers', 'lan']) {
    addList(memberships, readListFile(name), [name]);
  }
  addCountries(memberships);
  return memberships;
}

function listServiceListIds(service, { homeCountries }) {
  const companyListIds = Object.keys(COMPANY_LISTS).filter(listId =>
    COMPANY_LISTS[listId].includes(service.id),
  );
  return [
    service.id,
    service.category,
    GLOBAL_LIST_ID,
    ...companyListIds,
    ...homeCountries.map(getCountryListId),
  ];
}

function addCountries(memberships) {
  for (const countryCode of COUNTRY_CODES) {
    const domains = listNationalSuffixes(countryCode);
    addList(memberships, { domains }, [getCountryListId(countryCode)]);
  }
  for (const countryCode of listCountriesWithFile()) {
    const list = readListFile(`countries/${countryCode.toLowerCase()}`);
    addList(memberships, list, [getCountryListId(countryCode)]);
  }
  // Our own lists and the national suffixes take precedence over the brand index.
  const brandDomains = [...readBrandDomains()].filter(
    ([domain]) => !isCoveredBy(domain, memberships.domains),
  );
  for (const [domain, countryCodes] of brandDomains) {
    const listIds = countryCodes.map(getCountryListId);
    addList(memberships, { domains: [domain] }, listIds);
  }
}

function addList(memberships, list, listIds) {
  for (const kind of ENTRY_KINDS) {
    for (const entry of list[kind] ?? []) {
      const previousIds = memberships[kind].get(entry) ?? [];
      memberships[kind].set(entry, new Set([...previousIds, ...listIds]));
    }
  }
}
