const path = require('node:path');

const rootDir = path.resolve(__dirname, '../..');

// Package name prefixes that ship ES modules or Flow, which Jest's CommonJS runtime cannot load.
const UNTRANSPILED_PACKAGES = [
  '@expo',
  '@mapbox',
  '@react-native',
  '@sentry/react-native',
  'd3-',
  'expo',
  'geodesy',
  'lucide-react-native',
  'ofetch',
  'p-limit',
  'pbf',
  'react-native',
  'standard-navigation',
  'yocto-queue',
];

function createProject(directory, platform) {
  const babelOptions = {
    presets: ['babel-preset-expo'],
    plugins: [
      require.resolve('./require-context-plugin'),
      '@babel/plugin-transform-dynamic-import',
    ],
    caller: { name: 'metro', bundler: 'metro', platform },
  };
  return {
    rootDir,
    roots: ['<rootDir>/apps', '<rootDir>/dev', '<rootDir>/packages', '<rootDir>/test'],
    testMatch: [`<rootDir>/test/${directory}/**/*.test.{ts,tsx}`],
    transform: {
      '\\.[jt]sx?$': ['babel-jest', babelOptions],
      '\\.mjs$': ['babel-jest', babelOptions],
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/test/support/seed-properties.js'],
  };
}

/** Runs `test/<directory>` in plain Node. */
function createNodeProject(directory) {
  return { ...createProject(directory, 'ios'), displayName: directory, testEnvironment: 'node' };
}

/** Runs `test/native` under jest-expo's preset for `platform`. */
function createNativeProject(platform) {
  return {
    ...createProject('native', platform),
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/native/setup.ts'],
  };
}

module.exports = { createNativeProject, createNodeProject };
