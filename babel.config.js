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

module.exports = (api) => ({
  // nativewind gives no styles under Jest, and Jest cannot run a real `import()`.
  ...(api.env('test')
    ? { presets: ['babel-preset-expo'], plugins: ['dynamic-import-node'] }
    : {
        presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
        plugins: [withoutPageWording],
      }),
});
