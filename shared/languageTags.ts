/** In any address of the app or of the hosted pages. */
export const LANGUAGE_PARAMETER = 'lang';

export const languageOf = (tag: string): string => tag.toLowerCase().replace(/[^a-z].*/s, '');

/** The first of the wanted tags, such as `de-CH`, whose language is on offer. */
export function firstOffered<Language extends string>(
  wanted: readonly unknown[],
  offered: readonly Language[]
): Language | undefined {
  return wanted
    .filter((tag) => typeof tag === 'string')
    .flatMap((tag) => offered.filter((language) => language === languageOf(tag)))[0];
}

/** Where a browser keeps the language that was picked in it. */
export const BROWSER_LANGUAGE_KEY = 'impulse-spending-pause/language';
