import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

/** Each layer may import only from those after it. */
const LAYERS = ['app', 'components', 'hooks', 'contexts', 'services', 'domain'];
const APP = [...LAYERS.slice(0, -1), 'config', 'constants', 'utils', 'index.js'];
const TESTS = ['**/test/**', 'e2e/**'];

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1) })),
  { target: [...APP, 'domain'], from: 'server' },
  { target: ['server', 'domain'], from: APP },
  { target: [...APP, 'domain', 'server', 'scripts'], from: 'dev' },
];

export default defineConfig([
  globalIgnores(['**/dist', '**/.cache', '**/.expo', 'test-results', 'ios', 'android']),
  js.configs.recommended,
  expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    settings: { 'import/resolver': { typescript: { project: './jsconfig.json' } } },
    rules: {
      // With no type checker, nothing else catches a misspelt import.
      'import/named': 'error',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  { ignores: TESTS, rules: { 'import/no-restricted-paths': ['error', { zones }] } },
  { files: ['services/**', 'domain/**'], rules: { 'no-restricted-imports': ['error', 'react'] } },
  {
    files: ['{bench,dev,scripts,server}/**', '**/*.cjs', ...TESTS],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
]);
