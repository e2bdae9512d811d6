import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';
import hermesLacks from './scripts/lint/hermes.js';
import theme from './scripts/lint/theme.js';

// A layer may import only the layers after it.
const LAYERS = [
  'screens',
  'games',
  'components',
  'state',
  'backup',
  'sync',
  'api',
  'storage',
  'device',
  'learning',
  'grammar',
  'content',
];

const layerZones = LAYERS.map((layer, index) => ({
  target: `./src/${layer}`,
  from: [
    ...LAYERS.slice(0, index).map((higher) => `./src/${higher}`),
    './App.js',
    './server',
    './scripts',
    './test',
  ],
  message: 'Imports point down the layers, never up.',
}));

const TESTS = ['**/*.test.js', 'test/**'];

export default [
  { ignores: ['dist/', '.expo/', 'test-results/'] },
  ...expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    settings: {
      'import/ignore': ['node_modules', '\\.json$'],
      'import/resolver': { node: { extensions: ['.js', '.ios.js', '.web.js', '.json'] } },
    },
    rules: {
      'import/named': 'error',
      'import/default': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: TESTS,
    rules: { 'import/no-restricted-paths': ['error', { zones: layerZones }] },
  },
  {
    files: ['App.js', 'src/**'],
    ignores: [...TESTS, '**/*.web.js'],
    rules: { 'no-restricted-syntax': ['error', ...hermesLacks] },
  },
  {
    files: ['App.js', 'src/{screens,games,components}/**'],
    ignores: TESTS,
    plugins: { theme },
    rules: { 'theme/roles': 'error' },
  },
  {
    files: ['src/{learning,grammar,content}/**', 'src/games/*/rules.js'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(@?react|@?expo|node:)', message: 'This module is pure.' }] },
      ],
      'no-restricted-globals': ['error', 'Intl'],
      'no-restricted-properties': [
        'error',
        { object: 'Math', property: 'random', message: 'Take the random source as an argument.' },
        { object: 'Date', property: 'now', message: 'Take the clock as an argument.' },
      ],
    },
  },
  {
    files: ['server/**', 'scripts/**', 'e2e/**', '*.config.*', ...TESTS],
    languageOptions: { globals: globals.node },
  },
  { files: TESTS, languageOptions: { globals: globals.jest } },
];
