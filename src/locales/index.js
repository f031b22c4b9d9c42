// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { addBidiControls } from './bidiControls';

const DEFAULT_LANGUAGE = 'en';

/**
 * By language code. Each `name` is in its own language. The loaders use
 * `require`, so that startup evaluates only the languages in use.
 */
export const LANGUAGES = {
  en: {
    name: 'English',
    loadTranslation: () => require('./en').default,
    loadDateLocale: () => require('date-fns/locale/en-US').enUS,
  },
  zh: {
    name: '简体中文',
    loadTranslation: () => require('./zh').default,
    loadDateLocale: () => require('date-fns/locale/zh-CN').zhCN,
  },
  ru: {
    name: 'Русский',
    loadTranslation: () => require('./ru').default,
    loadDateLocale: () => require('date-fns/locale/ru').ru,
  },
  fa: {
    name: 'فارسی',
    loadTranslation: () => addBidiControls(require('./fa').default),
    loadDateLocale: () => require('date-fns/locale/fa-IR').faIR,
    // The default pattern cuts Persian month names off mid-word.
    datePattern: 'd MMMM y',
  },
};

/** An i18next backend. It answers synchronously, so no render waits for it. */
const bundledBackend = {
  type: 'backend',
  callbackApi: true,
  read(language, _namespace, callback) {
    callback(null, LANGUAGES[language].loadTranslation());
  },
};

/** @returns {string} `chosenLanguage`, or else the first system language that the app has */
export function resolveLanguage(chosenLanguage, systemLocales) {
  const candidates = [
    chosenLanguage,
    ...systemLocales.map(locale => locale.languageCode),
  ];
  return (
    candidates.find(code => Object.hasOwn(LANGUAGES, code)) ?? DEFAULT_LANGUAGE
  );
}

export function initializeTranslations(systemLocales) {
  i18next
    .use(bundledBackend)
    .use(initReactI18next)
    .init({
      lng: resolveLanguage(null, systemLocales),
      fallbackLng: DEFAULT_LANGUAGE,
      supportedLngs: Object.keys(LANGUAGES),
      initAsync: false,
      // React Native renders values as text, never as markup.
      interpolation: { escapeValue: false },
    });
}
