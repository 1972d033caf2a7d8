module.exports = (api) => ({
  // nativewind gives no styles under Jest, and Jest cannot run a real `import()`.
  ...(api.env('test')
    ? { presets: ['babel-preset-expo'], plugins: ['dynamic-import-node'] }
    : { presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'] }),
});
