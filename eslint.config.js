const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const { SHARED_DIRECTORIES } = require('./test/sharedRegistry/listTestPaths');

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const NON_PRODUCTION_FILES = ['dev/**', 'test/**', '*.config.js', 'playwright.config.ts'];

const productionZone = {
  target: '.',
  from: ['./dev', './test'],
  message: 'Production code must not import dev/ or test/.',
};
const componentZone = {
  target: './components',
  from: ['./app', './api/generated.ts'],
  message: 'components/ must not import a feature or an endpoint.',
};

// Node and Chromium have these, so no test would fail on them.
const propertiesMissingInHermes = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Promise', property: 'try' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
].map((restriction) => ({ ...restriction, message: 'Hermes lacks it on Android or iOS.' }));

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'output', 'server', '**/dist', '**/.expo', 'api/generated*']),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      // These parse every imported package, and tsc reports the same errors.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'max-lines': ['error', 350],
      'no-warning-comments': ['error', { terms: ['todo', 'fixme'] }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    ignores: [...NON_PRODUCTION_FILES, ...TEST_FILES],
    rules: {
      'import/no-restricted-paths': ['error', { zones: [productionZone, componentZone] }],
      'no-console': 'error',
      'no-restricted-properties': ['error', ...propertiesMissingInHermes],
    },
  },
  {
    files: ['**/*.config.js', 'test/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  {
    // A jest.mock() factory is hoisted above the imports, so it has to use require().
    files: ['test/**', ...TEST_FILES],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: SHARED_DIRECTORIES.map((directory) => `${directory}/**/*.test.{ts,tsx}`),
    rules: {
      'no-restricted-properties': [
        'error',
        ...['mock', 'doMock', 'resetModules'].map((property) => ({
          object: 'jest',
          property,
          message: 'This file shares its module registry with other files. Use jest.spyOn.',
        })),
      ],
    },
  },
]);
