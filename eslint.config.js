const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = '**/*.test{,.ios,.android}.{js,jsx}';

/** The directories of src/, highest layer first. None imports from a layer above its own. */
const LAYERS = [
  ['navigation', 'providers'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['api', 'services', 'stores'],
  ['config', 'theme', 'utils'],
].map((directories) => directories.map((directory) => `./src/${directory}`));

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'A layer must not import from a layer above it. See docs/app.md.',
}));

const productionZone = {
  target: ['./src', './index.js'],
  from: ['./dev', './e2e', './test'],
  message: 'Production code must not import development or test code.',
};

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    '**/dist/',
    'coverage/',
    'dev/public/',
    'playwright-report/',
    'server/',
    'src/api/schema.d.ts',
    'test-results/',
  ]),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'parent', ['sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['index.js', 'src/**/*.{js,jsx}'],
    ignores: [TEST_FILES],
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, productionZone] }],
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Pass development behaviour in from dev/index.js.' },
      ],
    },
  },
  {
    files: [TEST_FILES, 'test/**/*.{js,jsx}'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['**/*.config.js', '.ci/**/*.js', 'e2e/**/*.js'],
    languageOptions: { globals: globals.node },
    // Playwright requires a destructuring pattern even in a fixture without dependencies.
    rules: { 'no-empty-pattern': ['warn', { allowObjectPatternsAsParameters: true }] },
  },
]);
