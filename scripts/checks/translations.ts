export interface Wording {
  readonly [key: string]: string | Wording;
}

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const COUNT = '{{count}}';

function flatten(wording: Wording, prefix = ''): [key: string, text: string][] {
  return Object.entries(wording).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flatten(value, `${prefix}${name}.`)
  );
}

/** With any stray brace, so that a mistyped placeholder shows as an unknown one. */
const placeholdersIn = (text: string): string[] => text.match(/\{\{[^{}]*\}\}|[{}]/g) ?? [];

/** Each key that the language needs, with the English that it stands for. */
function neededKeys(english: Map<string, string>, language: string): Map<string, string> {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const needed = new Map(english);
  for (const [key, text] of english) {
    if (!PLURAL_SUFFIX.test(key)) continue;
    const stem = key.replace(PLURAL_SUFFIX, '');
    for (const form of pluralCategories) {
      const formKey = `${stem}_${form}`;
      needed.set(formKey, english.get(formKey) ?? english.get(`${stem}_other`) ?? text);
    }
  }
  return needed;
}

function problemsWithText(key: string, text: string | undefined, english: string): string[] {
  if (!text?.trim()) return [`is missing: "${english}"`];
  const [wanted, found] = [placeholdersIn(english), placeholdersIn(text)];
  const allowed = PLURAL_SUFFIX.test(key) ? [...wanted, COUNT] : wanted;
  return [
    ...wanted.filter((name) => !found.includes(name)).map((name) => `lacks ${name}`),
    ...found.filter((name) => !allowed.includes(name)).map((name) => `has an unknown ${name}`),
  ];
}

/** What keeps a translation from standing in for the English: keys, plural forms, placeholders. */
export function translationProblems(
  english: Wording,
  translation: Wording,
  language: string
): string[] {
  const needed = neededKeys(new Map(flatten(english)), language);
  const texts = new Map(flatten(translation));
  return [
    ...[...needed].flatMap(([key, source]) =>
      problemsWithText(key, texts.get(key), source).map((problem) => `${key} ${problem}`)
    ),
    ...[...texts.keys()].filter((key) => !needed.has(key)).map((key) => `${key} is not used`),
  ];
}
