/** A language's file also holds the wording of the server's pages, which the app never shows. */
const withoutPageWording = () => ({
  visitor: {
    ExportNamedDeclaration(statement, { filename }) {
      if (!/[\\/]src[\\/]i18n[\\/]locales[\\/]/.test(filename)) return;
      const { declaration, specifiers } = statement.node;
      const exported = declaration?.declarations?.[0].id ?? specifiers[0]?.exported;
      if (exported?.name === 'pages') statement.remove();
    },
  },
});

/** On phones, a language's file brings its own rules for the polyfill in `pluralRules.ts`. */
const withPluralRules = ({ template }) => ({
  visitor: {
    Program(program, { filename }) {
      const [, code] = /[\\/]src[\\/]i18n[\\/]locales[\\/](\w+)\.ts$/.exec(filename) ?? [];
      if (!code) return;
      const rules = `@formatjs/intl-pluralrules/locale-data/${code}.js`;
      program.unshiftContainer('body', template.statement.ast(`import '${rules}';`));
    },
  },
});

module.exports = (api) => {
  const isPhone = api.caller((caller) => ['ios', 'android'].includes(caller?.platform));
  const forPhones = isPhone ? [withPluralRules] : [];
  // nativewind gives no styles under Jest, and Jest cannot run a real `import()`.
  return api.env('test')
    ? { presets: ['babel-preset-expo'], plugins: ['dynamic-import-node', ...forPhones] }
    : {
        presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
        plugins: [withoutPageWording, ...forPhones],
      };
};
