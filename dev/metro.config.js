const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// expo-sqlite's browser build is WebAssembly. Translations are assets, as in the phone's build.
config.resolver.assetExts.push('wasm', 'jsonc');
// As in the phone's build: a module is evaluated when it is first used, not at start-up.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
