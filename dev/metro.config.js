const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const rootDirectory = path.dirname(__dirname);

const config = getDefaultConfig(__dirname);
config.watchFolders = [rootDirectory];
config.resolver.sourceExts.push('sql');
// A module is evaluated on first use, so a launch runs only what the first screen needs.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});
// expo-sqlite runs as WebAssembly in the browser preview.
config.resolver.assetExts.push('wasm');

module.exports = withNativeWind(config, {
  input: path.join(rootDirectory, 'global.css'),
  configPath: path.join(rootDirectory, 'tailwind.config.js'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
