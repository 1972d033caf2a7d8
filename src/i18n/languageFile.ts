import type { Language } from './languages';
import type * as english from './locales/en';

/**
 * For Node: the server, builds and tests. Playwright, which runs the server in phone tests, cannot
 * `import()` TypeScript. esbuild bundles every file that the path can match.
 */
export function languageFile(language: Language): typeof english {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- see above
  return require(`./locales/${language}.ts`);
}
