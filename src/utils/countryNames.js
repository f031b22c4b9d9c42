// Hermes has no Intl.DisplayNames. Only the language in use is evaluated.
const LOADERS_BY_LANGUAGE = {
  en: () => require('cldr-localenames-full/main/en/territories.json').main.en,
  fa: () => require('cldr-localenames-full/main/fa/territories.json').main.fa,
  ru: () => require('cldr-localenames-full/main/ru/territories.json').main.ru,
  zh: () => require('cldr-localenames-full/main/zh/territories.json').main.zh,
};

/** @param {string} countryCode - upper-case ISO 3166-1 alpha-2 */
export function getCountryName(countryCode, language) {
  const loadLocale = LOADERS_BY_LANGUAGE[language] ?? LOADERS_BY_LANGUAGE.en;
  const { territories } = loadLocale().localeDisplayNames;
  return territories[countryCode] ?? countryCode;
}
