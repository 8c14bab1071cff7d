const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
config.resolver.sourceExts.push('sql');
// A module is evaluated on first use, so a launch runs only what the first screen needs.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// NativeWind's default rem is 14 points; 16 keeps Tailwind's spacing in steps of 4.
module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
