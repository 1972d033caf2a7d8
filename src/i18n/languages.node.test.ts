import { readdirSync } from 'node:fs';
import path from 'node:path';

import { readDays } from '../domain/categories/readDays';
import { pickedDayIn } from '../domain/days/dayFields';
import { columnsWithKnownHeadings } from '../domain/files/columns';
import { readStatus } from '../domain/files/tableWords';
import { createFormats } from '../domain/formats';
import { emojiForName } from './categoryEmoji';
import { loadLanguage, switchLanguage, t } from './index';
import { LANGUAGE_CODES, languageFor, LANGUAGES } from './languages';

const wordsIn = async (language) => (await LANGUAGES[language].load()).app;

async function speak(language, number = String) {
  await loadLanguage(language);
  switchLanguage(language, number);
}

test('every language file is offered', () => {
  const files = readdirSync(path.join(__dirname, 'locales')).filter((name) => name.endsWith('.ts'));
  expect(files.sort()).toEqual(LANGUAGE_CODES.map((code) => `${code}.ts`).sort());
});

test.each([
  [['de-CH'], 'de'],
  [['cs-CZ', 'PL', 'de'], 'pl'],
  [[null, 'sv_SE.UTF-8'], 'sv'],
  [['fry', 'C', ''], 'en'],
])('someone who reads %j gets %s', (tags, language) => {
  expect(languageFor(tags)).toBe(language);
});

test('a number in a sentence is in the device’s format, whatever the language', async () => {
  await speak('en', new Intl.NumberFormat('de-DE').format);
  expect(t('time.days', { count: 1200 })).toBe('1.200 days');
});

test.each([
  ['pl-PL', 'PL', 'pl', '9 sty 2027'],
  ['pl-PL', 'PL', 'en', '9 Jan 2027'],
  ['es-US', 'US', 'en', 'Jan 9, 2027'],
  ['en-GB', 'GB', 'fr', '9 janv. 2027'],
  ['en-AT', 'AT', 'de', '9. Jän. 2027'],
])('a device in %s (%s), with the app in %s, writes %j', (languageTag, region, language, date) => {
  const formats = createFormats({ languageTag, region }, language);
  expect(formats.time(new Date(2027, 0, 9).getTime(), 'date')).toBe(date);
});

test.each([
  ['de', 'vor 3 Tagen', 'um 18.30 Uhr'],
  ['en', '3 days ago', 'at 6:30 pm'],
  ['es', 'hace 3 dias', 'a las 18:30'],
  ['fr', 'Il y a 3 jours', 'à 18 h 30'],
  ['it', '3 gg. fa', 'alle ore 18.30'],
  ['nl', '3 dagen geleden', '18u30'],
  ['pl', '3 dni temu', 'o godz. 18:30'],
  ['sv', 'för 3 dagar sedan', 'kl. 18.30'],
])('in %s, %j and %j can be typed', async (language, days, timeOfDay) => {
  const { typedWords } = await wordsIn(language);
  expect(readDays(days, typedWords.dayCount)).toBe(3);
  expect(readDays('3 days', typedWords.dayCount)).toBe(3);
  expect(pickedDayIn({ day: '2027-01-01', timeOfDay }, typedWords).timeOfDay).toBe(18 * 60 + 30);
});

test.each(['3 Wochen', 'Tage', '3 Tage 100'])('%j is no count of days', async (typed) => {
  expect(readDays(typed, (await wordsIn('de')).typedWords.dayCount)).toBeNull();
});

test.each(LANGUAGE_CODES)('in %s, a starter’s name finds its emoji', async (language) => {
  await speak(language);
  const names = Object.values((await wordsIn(language)).categories.suggested);
  expect(names.map(emojiForName)).toEqual(['☕', '👕', '🥡', '🎧', '💄', '📚']);
});

// A file is read the same way whatever the app's language, so these words are in tableWords.ts.
test.each(['de', 'en', 'es', 'fr', 'it', 'nl', 'pl', 'sv'])(
  'import knows the column labels and status words of %s',
  async (language) => {
    const { importing, urge } = await wordsIn(language);
    const fields = 'name price currency link category note status parkedAt decidedAt'.split(' ');
    expect(columnsWithKnownHeadings(fields.map((field) => importing.columns[field]))).toEqual(
      Object.fromEntries(fields.map((field, column) => [field, column]))
    );
    expect(Object.values(urge.status).map(readStatus)).toEqual(Object.keys(urge.status));
  }
);
