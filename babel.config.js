module.exports = function createBabelConfig(api) {
  api.cache(true);
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    // Drizzle's migrations are .sql files, imported as strings.
    plugins: [['inline-import', { extensions: ['.sql'] }]],
  };
};
