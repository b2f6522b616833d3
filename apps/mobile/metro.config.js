require('tsx/cjs');

const { getDefaultConfig } = require('expo/metro-config');

const { assertReleaseApiUrl } = require('./release-check');

const NON_INLINED_REQUIRES = [
  // Metro's defaults, which this option replaces.
  'react',
  'react/jsx-dev-runtime',
  'react/jsx-runtime',
  'react-native',
  // Some inlined imports resolve to its CommonJS build, which would be bundled beside the ES build.
  '@sentry/core',
];

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const config = getDefaultConfig(__dirname);

// Translations ship as assets. Metro would compile a file named `.json` into the bundle.
config.resolver.assetExts.push('jsonc');

// Metro's cache key omits the variables that it inlines, so a changed value would be ignored.
config.cacheVersion = JSON.stringify([apiUrl, process.env.EXPO_PUBLIC_SENTRY_DSN]);

config.transformer.getTransformOptions = async (_entryPoints, { dev }) => {
  // Every release bundle passes through here, whether EAS, Xcode, Gradle or the CLI started it.
  if (!dev) assertReleaseApiUrl(apiUrl);
  return {
    transform: {
      experimentalImportSupport: true,
      // A module is evaluated when it is first used, not at start-up.
      inlineRequires: true,
      nonInlinedRequires: NON_INLINED_REQUIRES,
    },
  };
};

module.exports = config;
