const path = require('node:path');

/**
 * NativeWind drops a function `style` on iOS and Android, and calendar-kit sizes each event's
 * Pressable with one. Its src/, which the phone bundles use, compiles without NativeWind.
 */
function isCalendarKitFile(filePath = '') {
  return filePath.includes(path.join('@howljs', 'calendar-kit', 'src'));
}

module.exports = function createBabelConfig(api) {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Drizzle's migrations are .sql files, imported as strings.
    plugins: [['inline-import', { extensions: ['.sql'] }]],
    overrides: [
      {
        exclude: isCalendarKitFile,
        presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
      },
    ],
  };
};
