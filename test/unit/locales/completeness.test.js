import { LANGUAGES } from '../../../src/locales';
import { loadTemplates, removePluralSuffix } from './templates';

const ENGLISH_TEMPLATES = loadTemplates('en');
const ENGLISH_KEYS = new Set(
  [...ENGLISH_TEMPLATES.keys()].map(removePluralSuffix),
);

function listExpectedKeys(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  return [...ENGLISH_KEYS].flatMap(key =>
    ENGLISH_TEMPLATES.has(key)
      ? [key]
      : pluralCategories.map(category => `${key}_${category}`),
  );
}

function listPlaceholders(template) {
  return [...template.matchAll(/\{\{(\w+)/g)].map(match => match[1]).sort();
}

/** A plural form maps to English's `other`: Russian's `one` also covers 21. */
function getEnglishTemplate(key) {
  return (
    ENGLISH_TEMPLATES.get(`${removePluralSuffix(key)}_other`) ??
    ENGLISH_TEMPLATES.get(key)
  );
}

test.each(Object.keys(LANGUAGES))(
  '%s has exactly the English keys, in each of its plural categories',
  language => {
    const keys = [...loadTemplates(language).keys()];

    expect(keys.sort()).toEqual(listExpectedKeys(language).sort());
  },
);

describe.each(Object.keys(LANGUAGES).filter(code => code !== 'en'))(
  '%s',
  language => {
    const entries = [...loadTemplates(language)];

    test('has the placeholders of each English template', () => {
      const mismatchedEntries = entries.filter(
        ([key, template]) =>
          listPlaceholders(template).join() !==
          listPlaceholders(getEnglishTemplate(key) ?? '').join(),
      );

      expect(mismatchedEntries).toEqual([]);
    });

    test('has no sentence left in English', () => {
      const untranslatedEntries = entries.filter(([, template]) =>
        /[a-z]+ [a-z]+ [a-z]+/.test(template),
      );

      expect(untranslatedEntries).toEqual([]);
    });
  },
);
