import { emitFromExpo, type StandIn } from '../engine/nativeModules';

export const standIn: StandIn = (app) => {
  const { settings } = app.phone;
  app.events.on('settings', (changes) => {
    if (changes.locale) emitFromExpo(app, 'ExpoLocalization', 'onLocaleSettingsChanged', {});
    if (changes.locale || changes.timeZone || 'uses24HourClock' in changes) {
      emitFromExpo(app, 'ExpoLocalization', 'onCalendarSettingsChanged', {});
    }
  });

  function getLocales(): object[] {
    const { language, script, region } = new Intl.Locale(settings.locale);
    const parts = new Intl.NumberFormat(settings.locale).formatToParts(12345.6);
    const mark = (kind: string): string | undefined =>
      parts.find(({ type }) => type === kind)?.value;
    return [
      {
        languageTag: settings.locale,
        languageCode: language,
        languageScriptCode: script ?? null,
        regionCode: region ?? null,
        languageRegionCode: region ?? null,
        decimalSeparator: mark('decimal'),
        digitGroupingSeparator: mark('group'),
      },
    ];
  }

  function getCalendars(): object[] {
    const locale = new Intl.Locale(settings.locale);
    // A getter in Node 20, and a method since.
    const week = Reflect.get(locale, 'weekInfo') ?? Reflect.get(locale, 'getWeekInfo').call(locale);
    return [
      {
        calendar: new Intl.DateTimeFormat(settings.locale).resolvedOptions().calendar,
        // Phones count from 1 for Sunday.
        firstWeekday: (week.firstDay % 7) + 1,
        timeZone: settings.timeZone,
        uses24hourClock: settings.uses24HourClock,
      },
    ];
  }

  return { expo: { ExpoLocalization: { getLocales, getCalendars } } };
};
