import i18next from 'i18next';
import { initializeTranslations, resolveLanguage } from '../../../src/locales';

function createLocales(...languageCodes) {
  return languageCodes.map(languageCode => ({ languageCode }));
}

describe('resolveLanguage', () => {
  test.each([
    ['the chosen language', 'fa', ['ru'], 'fa'],
    ['the first supported system language', null, ['de', 'zh', 'en'], 'zh'],
    ['English for unsupported system languages', null, ['de', null], 'en'],
    ['the system language for an unknown choice', 'constructor', ['ru'], 'ru'],
  ])('returns %s', (_title, chosenLanguage, systemCodes, expected) => {
    expect(resolveLanguage(chosenLanguage, createLocales(...systemCodes))).toBe(
      expected,
    );
  });
});

describe('with Russian as the system language', () => {
  beforeEach(() => initializeTranslations(createLocales('ru')));

  test('no unused language is loaded', () => {
    expect(i18next.hasResourceBundle('zh', 'translation')).toBe(false);
  });

  test('a language change applies synchronously', () => {
    i18next.changeLanguage('zh');

    expect(i18next.t('common.save')).toBe('保存');
  });

  test.each([
    [1, '1 сервер'],
    [3, '3 сервера'],
    [11, '11 серверов'],
    [21, '21 сервер'],
  ])('a count of %i selects its plural form', (count, expected) => {
    expect(i18next.t('servers.serverCount', { count })).toBe(expected);
  });
});

describe('bidirectional text', () => {
  test('a Persian sentence is marked right to left and isolates its values', () => {
    initializeTranslations(createLocales('fa'));

    expect(i18next.t('rules.remote.from', { host: '1.example.com' })).toBe(
      '\u200Fاز \u20681.example.com\u2069',
    );
  });

  test('an all-Latin Persian template is isolated left to right', () => {
    initializeTranslations(createLocales('fa'));

    expect(i18next.t('common.units.gigabyte', { value: '۲' })).toBe(
      '\u2066۲ GB\u2069',
    );
  });

  test('English has no bidirectional controls', () => {
    initializeTranslations(createLocales('en'));

    expect(
      i18next.t('servers.subscription.usage', { used: '2 GB', total: '10 GB' }),
    ).toBe('2 GB / 10 GB');
  });
});
