const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const prettier = require('eslint-config-prettier/flat');

/** Each may import only those after it. */
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'store', 'services', 'domain'];
/** Any layer above domain/ may import these, and they import no layer. */
const LEAVES = ['theme', 'i18n', 'config'];
const ROUTE_TYPES = './routes.ts';

const TESTS = ['**/*.{test,spec,journey,postgres}.*', '**/__fixtures__/**', 'e2e/**/support/**'];

const inSrc = (folder) => `./src/${folder}`;

const oneWayImports = [
  { target: './src', from: ['./backend', './scripts', './bench', './e2e', './App.tsx'] },
  {
    target: [...LAYERS, ...LEAVES].map(inSrc),
    from: ['./src/deviceParts.ts', './src/lazyModules.ts'],
  },
  ...LAYERS.slice(0, -1).map((layer, index) => ({
    target: [...LAYERS.slice(index + 1), ...LEAVES].map(inSrc),
    from: inSrc(layer),
    except: layer === 'navigation' ? [ROUTE_TYPES] : [],
  })),
  {
    target: LAYERS.slice(0, LAYERS.indexOf('store')).map(inSrc),
    from: inSrc('services'),
    message: 'Screens reach a service only through the store.',
  },
  {
    target: inSrc('components/ui'),
    from: ['store', 'domain', 'hooks/data', 'hooks/time'].map(inSrc),
    message: 'A ui/ part reads no app state. Pass it in as a prop.',
  },
  { target: inSrc('components/ui'), from: inSrc('components'), except: ['./ui'] },
  { target: LEAVES.map(inSrc), from: inSrc('domain') },
  { target: inSrc('domain'), from: [...LEAVES, 'navigation'].map(inSrc) },
  { target: './backend', from: ['./scripts', './bench', './e2e'] },
  // A language's file also holds the wording of the hosted pages.
  {
    target: './backend',
    from: './src',
    except: ['./i18n/languages.ts', './i18n/languageFile.ts', './i18n/locales'],
  },
  { target: './shared', from: ['./src', './backend', './scripts', './bench', './e2e'] },
];

const PURE = 'The rules know nothing of React, storage, the network or the clock.';
const PURE_LIBRARIES = 'bignumber\\.js|date-fns|papaparse|unicode-segmenter|zod';

/** Props whose value is never shown or spoken. Text in any other must come from `t`. */
const UNWORDED_PROPS = [
  '(.*C|c)lassName|style|key|(.*T|t)estID|role|kind|(.*V|v)ariant|tone|size|look|mark|mode',
  'name|next|on[A-Z].*|subject|decision|purpose|unit|dateStyle|textAlignVertical',
  'inputMode|auto[A-Z].*|keyboard[A-Z].*|enterKeyHint|aria-live|pointerEvents|animationType',
].map((names) => `(${names})`);

module.exports = defineConfig([
  globalIgnores(['dist', 'ios', 'android', '.expo', 'coverage', 'test-results']),
  expo,
  prettier,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // Many libraries export the same thing both ways.
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-extraneous-dependencies': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: oneWayImports }],
    },
  },
  {
    files: ['src/domain/**', 'shared/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: `^(?!\\.|(${PURE_LIBRARIES})(/|$))`, message: PURE }] },
      ],
      'no-restricted-globals': [
        'error',
        ...['fetch', 'XMLHttpRequest', 'localStorage', 'indexedDB', 'window', 'navigator'].map(
          (name) => ({ name, message: PURE })
        ),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'MemberExpression[object.name="Date"][property.name="now"]', message: PURE },
        {
          selector:
            'NewExpression[callee.name="Date"][arguments.length=0]:not([property.name="getTimezoneOffset"] > *)',
          message: PURE,
        },
      ],
    },
  },
  {
    files: ['App.tsx', 'src/**/*.tsx'],
    ignores: TESTS,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          message: 'Wording belongs in src/i18n/locales',
          'jsx-attributes': { exclude: UNWORDED_PROPS },
          words: { exclude: [/^\P{L}*$/u] },
          callees: { exclude: ['t', 'formats.time', 'explain', 'decidedAtFor', 'lazyScreens'] },
          'object-properties': { exclude: ['role', 'to'] },
          'should-validate-template': true,
        },
      ],
    },
  },
  {
    // These run in Node, where Expo does not inline the environment.
    files: ['{backend,bench,e2e,scripts}/**'],
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  { files: ['*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
