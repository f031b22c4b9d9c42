import { LANGUAGES } from '../../../src/locales';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

function flattenEntries(translation, prefix = '') {
  return Object.entries(translation).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenEntries(value, `${prefix}${name}.`),
  );
}

/** @returns {Map<string, string>} by full key, such as 'import.added_one' */
export function loadTemplates(language) {
  return new Map(flattenEntries(LANGUAGES[language].loadTranslation()));
}

export function removePluralSuffix(key) {
  return key.replace(PLURAL_SUFFIX_PATTERN, '');
}
