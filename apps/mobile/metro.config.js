require('tsx/cjs');

const { getDefaultConfig } = require('expo/metro-config');

const { assertReleaseApiUrl } = require('./release-check');

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const config = getDefaultConfig(__dirname);

// Metro's cache key omits the variables that it inlines, so a changed value would be ignored.
config.cacheVersion = JSON.stringify([apiUrl, process.env.EXPO_PUBLIC_SENTRY_DSN]);

config.transformer.getTransformOptions = async (_entryPoints, { dev }) => {
  // Every release bundle passes through here, whether EAS, Xcode, Gradle or the CLI started it.
  if (!dev) assertReleaseApiUrl(apiUrl);
  // With inline requires, a module is evaluated when it is first used, not at start-up.
  return { transform: { experimentalImportSupport: true, inlineRequires: true } };
};

module.exports = config;
