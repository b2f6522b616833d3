// Tests and browser adapters must load the very copies that the app pins, so only it lists them.
const APP_DEPENDENCIES = [
  /^(@expo-google-fonts|@mapbox|@react-native-community|@sentry|@tanstack)\//,
  /^(expo|react-native)-/,
];

module.exports = {
  workspaces: {
    '.': {
      entry: [
        'bench/suites/*.ts',
        'bench/server/baseline-server.ts',
        'tools/*.ts',
        'test/**/*.{test,spec}.{ts,tsx}',
        'test/*/jest*.config.js',
      ],
      // Each of these is a package of its own, outside the workspaces.
      ignore: ['tools/geo/**', 'bench/bare-app/**'],
      ignoreDependencies: [
        ...APP_DEPENDENCIES,
        'babel-jest',
        'drizzle-orm',
        'ofetch',
        'xlsx',
        'xstate',
      ],
    },
    'packages/core': { includeEntryExports: true },
    'apps/mobile': { entry: ['src/app/**/*.tsx'] },
    dev: { entry: ['server/{main,live}.ts'], ignoreDependencies: APP_DEPENDENCIES },
  },
  ignoreExportsUsedInFile: { interface: true, type: true },
};
