import { loadLanguage, switchLanguage, t } from './index';
import { LANGUAGE_CODES } from './languages';

test.each(LANGUAGE_CODES)('%s brings its plural rules to a phone', async (language) => {
  await loadLanguage(language);
  expect(Intl.PluralRules).toHaveProperty('polyfilled', true);
  expect(new Intl.PluralRules(language).resolvedOptions().locale).toBe(language);
});

test('Polish has its three forms for whole numbers', async () => {
  await loadLanguage('pl');
  switchLanguage('pl', String);
  expect([1, 2, 5, 22, 25].map((count) => t('time.hours', { count }))).toEqual([
    '1 godzina',
    '2 godziny',
    '5 godzin',
    '22 godziny',
    '25 godzin',
  ]);
});
