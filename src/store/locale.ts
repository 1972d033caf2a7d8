import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { firstOffered } from '../../shared/languageTags';
import { createFormats, type DeviceLocale, type Formats } from '../domain/formats';
import { loadLanguage, switchLanguage } from '../i18n';
import { LANGUAGE_CODES, languageFor, type Language } from '../i18n/languages';
import type { LanguageChoice } from '../services/device/language/languageChoice';

export interface LocaleParts {
  device: DeviceLocale;
  onDeviceChange(listener: (device: DeviceLocale) => void): () => void;
  choice: LanguageChoice;
  announce(language: Language): void;
}

export interface LocaleState {
  phase: 'loading' | 'loaded' | 'failed';
  /** Null follows the device. */
  chosen: Language | null;
  /** New whenever the language or the device's settings change. */
  formats: Formats;
}

/** The app's language, and the formats that follow from it and from the device. */
export interface Locale {
  store: StoreApi<LocaleState>;
  /** Call it again to retry. */
  load(): Promise<void>;
  /** Rejects, changing nothing, if the language cannot be fetched. */
  choose(language: Language | null): Promise<void>;
  /** Follows the device, links and other tabs until the returned function is called. */
  start(): () => void;
}

const nothing = (): null => null;

async function firstThatLoads(languages: Language[]): Promise<Language | null> {
  for (const language of new Set(languages)) {
    if (await loadLanguage(language).then(() => true, nothing)) return language;
  }
  return null;
}

export function createLocale({ choice, announce, ...parts }: LocaleParts): Locale {
  let { device } = parts;
  let shown: { language: Language; device: DeviceLocale } | undefined;
  const oneAtATime = new Mutex();
  const store = createStore<LocaleState>(() => ({
    phase: 'loading',
    chosen: null,
    formats: createFormats(device),
  }));

  const wantedWith = (chosen: Language | null): Language =>
    languageFor([chosen, device.languageTag, ...(device.otherLanguages ?? [])]);

  function show(language: Language, chosen: Language | null): void {
    if (shown?.language === language && shown.device === device) return store.setState({ chosen });
    shown = { language, device };
    const formats = createFormats(device, language);
    switchLanguage(language, formats.number);
    store.setState({ phase: 'loaded', chosen, formats });
    announce(language);
  }

  // Storage that refuses must not keep the app from having a language.
  const follow = (askedTag: Promise<string | null> | string | null): Promise<void> =>
    oneAtATime.runExclusive(async () => {
      const [tag, stored] = await Promise.all([askedTag, choice.read().catch(nothing)]);
      const asked = firstOffered([tag], LANGUAGE_CODES);
      if (asked) await choice.write(asked).catch(nothing);
      const chosen = firstOffered([asked, stored], LANGUAGE_CODES) ?? null;
      // Offline, a browser has only the language that it last used.
      const language = await firstThatLoads([
        wantedWith(chosen),
        shown?.language ?? 'en',
        ...LANGUAGE_CODES,
      ]);
      if (language) show(language, chosen);
      else store.setState({ phase: 'failed' });
    });

  return {
    store,
    load: () => follow(choice.takeAsked()),
    choose: (chosen) =>
      oneAtATime.runExclusive(async () => {
        const language = wantedWith(chosen);
        await loadLanguage(language);
        await choice.write(chosen);
        show(language, chosen);
      }),
    start() {
      const stops = [
        choice.onAsked((tag) => void follow(tag)),
        parts.onDeviceChange((changed) => {
          device = changed;
          void follow(null);
        }),
      ];
      return () => stops.forEach((stop) => stop());
    },
  };
}
