require('tsx/cjs');

const { getDefaultConfig } = require('expo/metro-config');

const { assertReleaseApiUrl } = require('./release-check');

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const config = getDefaultConfig(__dirname);

// Metro's cache key omits the variables that it inlines, so a changed value would be ignored.
config.cacheVersion = JSON.stringify([apiUrl, process.env.EXPO_PUBLIC_SENTRY_DSN]);

// Every release bundle passes through here, whether EAS, Xcode, Gradle or the CLI started it.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = (entryPoints, options, getDependencies) => {
  if (!options.dev) assertReleaseApiUrl(apiUrl);
  return getTransformOptions(entryPoints, options, getDependencies);
};

module.exports = config;
