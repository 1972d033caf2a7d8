const plugin = require('tailwindcss/plugin');
const tsx = require('tsx/cjs/api');

const { paletteFor } = tsx.require(`${__dirname}/shared/palette.ts`, __dirname);

const light = paletteFor('lime', 'light');
const dark = paletteFor('lime', 'dark');

// Used or not, these put some fifty variables on every element of the page, slowing each restyle.
const COSTLY_UTILITIES = [
  'backdropFilter',
  'borderSpacing',
  'contain',
  'filter',
  'fontVariantNumeric',
  'gradientColorStops',
  'ringWidth',
  'scrollSnapType',
  'touchAction',
  'transform',
];

// Type is in rem, so it follows the browser's text size. Spacing is in px, so that it does not.
const type = (size, lineHeight) => [`${size / 16}rem`, `${lineHeight / 16}rem`];

// On phones a rem is fixed, and only type is scaled. These sizes are made to grow with it there too.
const isForPhones = (process.env.NATIVEWIND_OS ?? 'web') !== 'web';
const SIZES = isForPhones
  ? { flexBasis: 'basis', width: 'w', minWidth: 'min-w', minHeight: 'min-h' }
  : {};
const withTextSize = (size) =>
  size.endsWith('rem') ? `fontScale(${parseFloat(size) * 16})` : size;
const sizesThatFollowText = plugin(({ matchUtilities, theme }) => {
  for (const [property, prefix] of Object.entries(SIZES)) {
    const utility = (size) => ({ [property]: withTextSize(size) });
    matchUtilities({ [prefix]: utility }, { values: theme(property) });
  }
});

// The page has the app's colours before the app is drawn, so that loading does not flash.
const beforeTheApp = ({ page, card, raised, accent }) => ({
  body: { background: page },
  '#frame': { '--card': card, '--raised': raised, '--accent': accent },
});
const pageColors = plugin(({ addBase }) =>
  addBase({ ...beforeTheApp(light), '@media (prefers-color-scheme: dark)': beforeTheApp(dark) })
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [
    './src/{components,screens,navigation}/**/*.tsx',
    ...(isForPhones ? [] : ['./public/index.html']),
  ],
  presets: [require('nativewind/preset')],
  corePlugins: Object.fromEntries(
    [...COSTLY_UTILITIES, ...Object.keys(SIZES)].map((name) => [name, false])
  ),
  plugins: isForPhones ? [sizesThatFollowText] : [pageColors],
  theme: {
    // ThemeScope sets these variables from shared/palette.ts.
    colors: {
      ...Object.fromEntries(Object.keys(light).map((name) => [name, `var(--${name})`])),
      // Tailwind's base styles colour placeholders with this one.
      gray: { 400: 'var(--outline)' },
      transparent: 'transparent',
    },
    spacing: { 0: '0px', xs: '4px', sm: '8px', md: '16px', lg: '24px', xl: '32px', touch: '48px' },
    borderRadius: { badge: '4px', button: '8px', card: '12px', pill: '9999px' },
    fontSize: {
      display: type(32, 40),
      title: type(24, 32),
      heading: type(20, 28),
      body: type(16, 24),
      caption: type(14, 20),
      small: type(12, 16),
    },
    extend: {
      // As a ground, the accent is its bright shade.
      backgroundColor: { accent: 'var(--accentFill)' },
      maxWidth: { column: '640px', dialog: '420px' },
    },
  },
};
