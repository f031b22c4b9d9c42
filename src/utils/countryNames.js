import en from 'cldr-localenames-full/main/en/territories.json';
import fa from 'cldr-localenames-full/main/fa/territories.json';
import ru from 'cldr-localenames-full/main/ru/territories.json';
import zh from 'cldr-localenames-full/main/zh/territories.json';

// Hermes has no Intl.DisplayNames.
const LOCALES = { ...en.main, ...fa.main, ...ru.main, ...zh.main };

/** @param {string} countryCode - upper-case ISO 3166-1 alpha-2 */
export function getCountryName(countryCode, language) {
  const { territories } = (LOCALES[language] ?? LOCALES.en).localeDisplayNames;
  return territories[countryCode] ?? countryCode;
}
