const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');
const typescript = require('typescript-eslint');

const NOT_IN_HERMES = 'Hermes lacks this API; Node and Chromium hide that.';

module.exports = defineConfig(
  globalIgnores(['**/.build', '**/.expo', 'apps/mobile/android', 'apps/mobile/ios']),
  expo,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        { 'newlines-between': 'always', groups: ['builtin', ['external', 'internal']] },
      ],
      // tsc and dependency-cruiser check these, much faster.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: Object.assign({}, ...typescript.configs.strict.map((config) => config.rules)),
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
    },
  },
  {
    files: ['apps/mobile/src/**', 'packages/core/src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Inject it through Services.' },
      ],
      'no-restricted-properties': [
        'error',
        ...[
          'DisplayNames',
          'DurationFormat',
          'ListFormat',
          'Locale',
          'RelativeTimeFormat',
          'Segmenter',
        ].map((property) => ({ object: 'Intl', property, message: NOT_IN_HERMES })),
        ...['formatToParts', 'formatRange', 'toSorted'].map((property) => ({
          property,
          message: NOT_IN_HERMES,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name="signDisplay"]', message: NOT_IN_HERMES },
        { selector: 'Literal[value=/^Etc.GMT/]', message: NOT_IN_HERMES },
        {
          selector: 'JSXText[value=/\\w/]',
          message: 'User-visible text must come from an i18next key.',
        },
        {
          selector: 'Property[key.name=/^(margin|padding|border)(Left|Right)/]',
          message: 'Use the Start or End property, which mirrors in right-to-left layouts.',
        },
      ],
    },
  },
  {
    // Only Metro inlines `process.env`.
    ignores: ['apps/mobile/**', 'dev/index.ts', 'dev/browser/**'],
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
);
