const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const globals = require('globals');

// A layer may import only the layers after it.
const LAYERS = [
  'App.js',
  'navigation',
  'screens',
  'components',
  'hooks',
  'sync',
  'store',
  'helpers',
];
const toSourcePath = (name) => `./src/${name}`;

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: toSourcePath(layer),
    from: LAYERS.slice(0, index + 1).map(toSourcePath),
  })),
  { target: LAYERS.map(toSourcePath), from: './src/services' },
  { target: ['sync', 'store', 'helpers'].map(toSourcePath), from: './src/theme.js' },
  { target: './src/services', from: LAYERS.slice(0, -1).map(toSourcePath) },
  { target: ['./src', './index.js', './functions'], from: './dev' },
];

const message = 'Hermes does not implement this API.';
const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...['crypto', 'window', 'document', 'navigator', 'localStorage'].map((name) => ({
      name,
      message,
    })),
  ],
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message },
    { object: 'Object', property: 'groupBy', message },
    { object: 'Map', property: 'groupBy', message },
    { object: 'Array', property: 'fromAsync', message },
    { object: 'Intl', property: 'Segmenter', message },
    { object: 'Intl', property: 'RelativeTimeFormat', message },
    { object: 'Intl', property: 'PluralRules', message },
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector: 'Literal[regex.flags=/v/]',
      message: 'Hermes does not implement the RegExp v flag.',
    },
    {
      selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
      message: 'Code that only the browser preview needs belongs in dev/.',
    },
  ],
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', '.emulator-data', 'test-results']),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  { ignores: ['src/**', 'index.js'], languageOptions: { globals: globals.node } },
  { files: ['src/**', 'index.js'], rules: hermesRules },
  {
    files: ['src/**'],
    ignores: ['src/services/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['firebase', 'firebase/*'] }] },
  },
  {
    files: ['e2e/**'],
    languageOptions: { globals: globals.browser },
    rules: { 'no-empty-pattern': 'off' },
  },
  {
    files: ['__tests__/**/*.js'],
    extends: [jestPlugin.configs['flat/recommended']],
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'assert*', 'fc.assert'] }],
    },
  },
]);
