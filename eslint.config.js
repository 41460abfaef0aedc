import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const PHONE_FILES = [
  'frontend/src/**/*.js',
  'frontend/modules/**/*.js',
  'frontend/App.js',
  'frontend/index.js',
  'dev/app/**/*.js',
  'dev/fakeNotifier.js',
  'dev/index.js',
];

function restrictImports(files, group) {
  const message = 'Imports point one way: dev to frontend and backend, and those to core.';
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

const TOOLING_MODULES = ['**/dev/**', '**/test/**'];

export default [
  { ignores: ['**/dist/', '**/.expo/', '.data/', 'frontend/{ios,android}/'] },
  js.configs.recommended,
  {
    plugins: { 'import-x': importX },
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    settings: {
      'import-x/resolver-next': [
        createNodeResolver({ conditionNames: ['node', 'import', 'require', 'default'] }),
      ],
      'import-x/ignore': ['node_modules', '\\.(json|png|wav|ttf|css)$'],
    },
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'no-var': 'error',
      'prefer-const': 'error',
      'import-x/default': 'error',
      'import-x/named': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/no-unresolved': 'error',
    },
  },
  { ignores: ['core/src/**', ...PHONE_FILES], languageOptions: { globals: globals.node } },
  { files: ['**/test/**/*.js', 'e2e/**/*.js'], languageOptions: { globals: globals.jest } },
  { files: ['**/*.web.js', 'e2e/**/*.js'], languageOptions: { globals: globals.browser } },
  {
    files: PHONE_FILES,
    languageOptions: {
      globals: {
        ...globals['shared-node-browser'],
        cancelAnimationFrame: 'readonly',
        requestAnimationFrame: 'readonly',
        process: 'readonly',
      },
    },
  },
  {
    files: [...PHONE_FILES, 'frontend/test/**/*.js'],
    plugins: { react, 'react-hooks': reactHooks },
    rules: {
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    // The peers are installed only when a benchmark first runs.
    files: ['bench/**/*.js'],
    rules: { 'import-x/no-unresolved': ['error', { ignore: ['^@turf/', '^@valhallajs/'] }] },
  },
  restrictImports(['core/src/**/*.js'], ['node:*', 'react*', '@cavalcade/*', ...TOOLING_MODULES]),
  restrictImports(['backend/{src,scripts}/**/*.js'], ['@cavalcade/frontend', ...TOOLING_MODULES]),
  restrictImports(
    ['frontend/src/**/*.js', 'frontend/{App,index}.js'],
    ['node:*', '@cavalcade/backend', ...TOOLING_MODULES],
  ),
];
