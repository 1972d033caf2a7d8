import { translationProblems } from './translations';

const english = {
  home: { hello: 'Hello, {{name}}' },
  days_one: 'a day',
  days_other: '{{count}} days',
};
const polish = {
  home: { hello: 'Cześć, {{name}}' },
  days_one: '{{count}} dzień',
  days_few: '{{count}} dni',
  days_many: '{{count}} dni',
  days_other: '{{count}} dnia',
};

test('a whole translation has no problems', () => {
  expect(translationProblems(english, polish, 'pl')).toEqual([]);
});

test.each([
  [{ home: {} }, 'home.hello is missing: "Hello, {{name}}"'],
  [{ days_few: ' ' }, 'days_few is missing: "{{count}} days"'],
  [{ days_many: 'dni' }, 'days_many lacks {{count}}'],
  [{ home: { hello: 'Cześć' } }, 'home.hello lacks {{name}}'],
  [{ home: { hello: '{{name}} {{imię}}' } }, 'home.hello has an unknown {{imię}}'],
  [{ home: { hello: '{{name}}}' } }, 'home.hello has an unknown }'],
  [{ days_two: '{{count}} dni' }, 'days_two is not used'],
])('%j is found', (change, problem) => {
  expect(translationProblems(english, { ...polish, ...change }, 'pl')).toEqual([problem]);
});

test('English that lacks a plural form is found too', () => {
  const partial = { days_other: '{{count}} days' };
  expect(translationProblems(partial, partial, 'en')).toEqual([
    'days_one is missing: "{{count}} days"',
  ]);
});
