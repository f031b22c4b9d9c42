import { COUNTRY_CODES } from './countries';
import { SERVICE_CATEGORIES, SERVICES } from './services';

export { SERVICE_CATEGORIES, SERVICES };

/** Every named service, and the other worldwide and censored sites. */
export const GLOBAL_LIST_ID = 'global';

/** The lists that a user rule can pick. */
export const BUNDLED_LIST_IDS = [
  ...SERVICES.map(service => service.id),
  ...SERVICE_CATEGORIES.filter(category => category !== 'other'),
  'ads',
  'lan',
];

/** Service ids by list id, for the GEOSITE names that span several services. */
export const COMPANY_LISTS = {
  'company-google': ['google', 'youtube', 'gemini'],
  'company-apple': ['apple', 'appletv', 'applemusic'],
  'company-microsoft': ['microsoft', 'copilot', 'github', 'xbox'],
  'company-meta': ['facebook', 'instagram', 'threads', 'whatsapp'],
};

/** The id of the list of a country's domestic domains and apps. */
export function getCountryListId(countryCode) {
  return `country-${countryCode.toLowerCase()}`;
}

const ALL_LIST_IDS = new Set([
  ...BUNDLED_LIST_IDS,
  ...Object.keys(COMPANY_LISTS),
  ...COUNTRY_CODES.map(getCountryListId),
  GLOBAL_LIST_ID,
]);

const GEOSITE_NAMES_BY_LIST_ID = {
  ads: ['category-ads', 'category-ads-all'],
  lan: ['private'],
  [GLOBAL_LIST_ID]: ['geolocation-!cn', 'gfw', 'greatfire'],
  'country-cn': ['cn', 'geolocation-cn', 'tld-cn'],
  'country-ru': ['ru', 'category-ru', 'tld-ru'],
  'country-ir': ['ir', 'category-ir'],
  'company-google': ['google'],
  'company-apple': ['apple'],
  'company-microsoft': ['microsoft'],
  'company-meta': ['meta'],
  streaming: ['category-entertainment'],
  ai: ['category-ai-!cn', 'category-ai-chat-!cn'],
  messaging: ['category-communication'],
  social: ['category-social-media-!cn'],
  gaming: ['category-games', 'category-games-!cn'],
  anthropic: ['claude'],
  appletv: ['apple-tvplus'],
  applemusic: ['apple-music'],
  discovery: ['discoveryplus'],
  gemini: ['google-gemini', 'google-deepmind'],
  grok: ['xai'],
  pluto: ['plutotv'],
  proton: ['protonmail'],
  twitter: ['x'],
  wikipedia: ['wikimedia'],
};

const LIST_IDS_BY_GEOSITE_NAME = new Map([
  ...BUNDLED_LIST_IDS.map(listId => [listId, listId]),
  ...Object.entries(GEOSITE_NAMES_BY_LIST_ID).flatMap(([listId, names]) =>
    names.map(name => [name, listId]),
  ),
]);

/** Also true for the lists that only a GEOSITE rule can name. */
export function isBundledListId(id) {
  return ALL_LIST_IDS.has(id);
}

/**
 * A name with an attribute, such as `apple@cn`, selects a subset that the
 * bundled lists cannot express, so it has no list.
 * @returns {?string} the id of the bundled list that stands for a GEOSITE name
 */
export function findListIdForGeosite(name) {
  return LIST_IDS_BY_GEOSITE_NAME.get(name.toLowerCase()) ?? null;
}
