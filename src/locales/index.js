// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { enUS } from 'date-fns/locale/en-US';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import en from './en';

const DEFAULT_LANGUAGE = 'en';

/** By language code. Each `name` is in its own language. */
export const LANGUAGES = {
  en: { name: 'English', dateLocale: enUS, translation: en },
};

/** @returns {string} `chosenLanguage`, or else the first system language that the app has */
export function resolveLanguage(chosenLanguage, systemLocales) {
  const candidates = [
    chosenLanguage,
    ...systemLocales.map(locale => locale.languageCode),
  ];
  return candidates.find(code => code in LANGUAGES) ?? DEFAULT_LANGUAGE;
}

export function initializeTranslations(systemLocales) {
  i18next.use(initReactI18next).init({
    lng: resolveLanguage(null, systemLocales),
    fallbackLng: DEFAULT_LANGUAGE,
    resources: Object.fromEntries(
      Object.entries(LANGUAGES).map(([code, { translation }]) => [
        code,
        { translation },
      ]),
    ),
    initAsync: false,
    // React Native renders values as text, never as markup.
    interpolation: { escapeValue: false },
  });
}
