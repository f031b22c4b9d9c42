import { parse as parseDomain } from 'tldts';
import { COUNTRY_CODES } from '../../src/formats/countries';
import { BRANDS_PACKAGE, readPackageJson } from './sources';

const WIKIDATA_TAGS_BY_TREE = {
  brands: 'brand:wikidata',
  operators: 'operator:wikidata',
  transit: 'network:wikidata',
};
const BANK_CATEGORY = 'brands/amenity/bank';
/** British banks, for example, also list Jersey and the Isle of Man. */
const MAX_BANK_COUNTRY_COUNT = 3;
const COUNTRY_ALIASES = new Map([
  ['fx', 'FR'],
  ['uk', 'GB'],
  ['conus', 'US'],
  ['mainland china', 'CN'],
]);
/** A UN M49 code, such as 001 for the world or 150 for Europe. */
const MULTINATIONAL_LOCATION = /^\d{3}$/;

/** @returns {Map<string, string[]>} see `collectBrandDomains` */
export function readBrandDomains() {
  return collectBrandDomains(
    readPackageJson(BRANDS_PACKAGE, 'dist/json/nsi.min.json').nsi,
    readPackageJson(BRANDS_PACKAGE, 'dist/wikidata/wikidata.min.json').wikidata,
  );
}

/**
 * Finds the sites of the brands that trade in one country only.
 * @returns {Map<string, string[]>} country codes by domain
 */
export function collectBrandDomains(categories, wikidata) {
  const usesByDomain = new Map();
  for (const [category, { items }] of Object.entries(categories)) {
    const wikidataTag = WIKIDATA_TAGS_BY_TREE[category.split('/')[0]];
    for (const { tags, locationSet } of items) {
      const websites = wikidata[tags[wikidataTag]]?.officialWebsites ?? [];
      for (const domain of websites.map(findRootUrlDomain).filter(Boolean)) {
        const uses = usesByDomain.get(domain) ?? [];
        uses.push({ category, locations: locationSet.include ?? [] });
        usesByDomain.set(domain, uses);
      }
    }
  }
  return new Map(
    [...usesByDomain]
      .map(([domain, uses]) => [domain, findHomeCountries(uses)])
      .filter(([, countryCodes]) => countryCodes.length > 0),
  );
}

/** A URL with a path is often a page on another company's site. */
function findRootUrlDomain(url) {
  const hostname = /^https?:\/\/(?:www\d?\.)?([a-z\d.-]+)\/?$/i.exec(url)?.[1];
  const { domain, isIcann } = parseDomain(hostname ?? '');
  return domain && isIcann ? hostname.toLowerCase() : null;
}

function findHomeCountries(uses) {
  const locations = uses.flatMap(use => use.locations).map(String);
  if (locations.some(location => MULTINATIONAL_LOCATION.test(location))) {
    return [];
  }
  const countryCodes = new Set(locations.map(findCountryCode).filter(Boolean));
  const isBank = uses.some(use => use.category === BANK_CATEGORY);
  const maxCountryCount = isBank ? MAX_BANK_COUNTRY_COUNT : 1;
  return countryCodes.size <= maxCountryCount ? [...countryCodes] : [];
}

/** @param {string} location - such as 'de', 'gb-eng' or 'us-or.geojson' */
function findCountryCode(location) {
  const [prefix] = location.split('-');
  const countryCode = COUNTRY_ALIASES.get(prefix) ?? prefix.toUpperCase();
  return COUNTRY_CODES.includes(countryCode) ? countryCode : null;
}
