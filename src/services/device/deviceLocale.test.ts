import { AppState } from 'react-native';

import { inTimeZone } from '../../__fixtures__/timeZone';
import { createFormats } from '../../domain/formats';
import { readDeviceLocale } from './deviceLocale';
import { onLocaleChange } from './localeChanges';

const mockPhone = { languageTag: '', uses24hourClock: false, timeZone: '' };
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: mockPhone.languageTag, regionCode: null }],
  getCalendars: () => [mockPhone],
}));

const EVENING = '2027-08-10T21:05:00Z';
const shown = (style) =>
  inTimeZone('UTC', () => createFormats(readDeviceLocale()).time(EVENING, style));

beforeEach(() => {
  Object.assign(mockPhone, { languageTag: 'en-US', uses24hourClock: false, timeZone: 'UTC' });
});

test.each([
  ['en-US', true, /21:05$/],
  ['en-US', false, /9:05\sPM$/],
  ['en-GB', false, /9:05\spm$/],
])('%s with the 24-hour setting %s shows the time so', (languageTag, uses24hourClock, time) => {
  Object.assign(mockPhone, { languageTag, uses24hourClock });
  expect(shown('moment')).toMatch(time);
});

test.each([
  ['fa-IR', 'August 2027'],
  ['th-TH', 'August 2027'],
  ['en-TH-u-nu-latn', 'August 2027'],
  ['en-US-u-ca-islamic-umalqura-fw-mon', 'August 2027'],
])('a phone in %s heads August’s days with August', (languageTag, heading) => {
  mockPhone.languageTag = languageTag;
  expect(shown('month')).toBe(heading);
});

test('a return in another zone asks about more dates than Hermes remembers, then says so', () => {
  const resume = () => jest.mocked(AppState.addEventListener).mock.lastCall[1]('active');
  const asked = jest.spyOn(Date.prototype, 'getTimezoneOffset');
  const changes = [];
  onLocaleChange(({ timeZone }) => changes.push([timeZone, asked.mock.calls.length > 32]));
  resume();
  mockPhone.timeZone = 'Asia/Tokyo';
  resume();
  resume();
  expect(changes).toEqual([['Asia/Tokyo', true]]);
  asked.mockRestore();
});
