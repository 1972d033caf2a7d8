import type { Os } from '../devices';

const members = (owner: string, names: string): string[] =>
  names.split(' ').map((name) => `${owner}.${name}`);

const LACKING = [
  ...'crypto WebAssembly Iterator'.split(' '),
  ...members('Array.prototype', 'toSorted toSpliced'),
  'Object.groupBy',
  'Map.groupBy',
  ...members('Intl', 'Segmenter PluralRules RelativeTimeFormat ListFormat Locale'),
  ...members('Intl', 'DisplayNames DurationFormat supportedValuesOf'),
  ...members('Intl.DateTimeFormat.prototype', 'formatRange formatRangeToParts'),
  ...members('Intl.NumberFormat.prototype', 'formatRange formatRangeToParts'),
];
const LACKING_ON_IOS = ['Intl.NumberFormat.prototype.formatToParts'];
const ITERATOR_HELPERS = 'map filter take drop flatMap reduce toArray forEach some every find';

/** Deletes what V8 has and Hermes has not, so that code which leans on it fails here too. */
export function removeWhatHermesLacks(realm: typeof globalThis, os: Os): void {
  for (const path of [...LACKING, ...(os === 'ios' ? LACKING_ON_IOS : [])]) {
    const names = path.split('.');
    const owner = names.slice(0, -1).reduce<object>((at, name) => Reflect.get(at, name), realm);
    Reflect.deleteProperty(owner, names.at(-1)!);
  }
  const iterators = Object.getPrototypeOf(Object.getPrototypeOf(realm.Array.of().values()));
  for (const name of ITERATOR_HELPERS.split(' ')) Reflect.deleteProperty(iterators, name);
}
