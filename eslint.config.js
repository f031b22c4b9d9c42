const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');
const globals = require('globals');

const HERMES_GLOBALS = {
  atob: false,
  btoa: false,
  TextDecoder: false,
  TextEncoder: false,
};

const DEV = ['**/dev/**'];
const DEVICE = ['**/device', '**/device/**', '**/modules/**'];
const APP = ['**/App', '**/screens/**'];
const UI = [...APP, '**/components/**', '**/hooks/**'];
const STORE = ['**/store', '**/store/**'];
const DATABASE = ['**/db', '**/db/**'];
const FRAMEWORKS = ['react', 'react-*', 'expo', 'expo-*', '@expo/*'];

/** Forbids `files` to import `patterns`, the device adapters or dev/. */
function restrictImports(files, patterns) {
  const group = [...DEV, ...DEVICE, ...patterns];
  const message = 'Imports point down the layers in docs/architecture.md.';
  return {
    files,
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
    },
  };
}

module.exports = [
  {
    ignores: [
      '**/build/',
      '**/dist/',
      '**/target/',
      '**/.expo/',
      'android/',
      'playwright-report/',
      'test-results/',
    ],
  },
  ...reactNativeConfig,
  {
    files: ['**/*.{js,jsx,mjs}'],
    languageOptions: { globals: { ...globals.es2021, ...HERMES_GLOBALS } },
    plugins: { import: importPlugin },
    settings: {
      'import/extensions': ['.js', '.jsx', '.mjs'],
      'import/ignore': ['node_modules'],
      'import/resolver': { node: { extensions: ['.js', '.jsx'] } },
    },
    rules: {
      // Without a type checker, nothing else finds an import of a missing export.
      'import/default': 'error',
      'import/named': 'error',
      'no-undef': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // React Native Paper takes icons and accessories as render props.
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
    },
  },
  {
    files: ['*.js', '{bench,dev,e2e,plugins,scripts,test}/**/*.{js,jsx,mjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['{bench,dev,e2e}/**/*.{js,jsx,mjs}'],
    languageOptions: { globals: globals.browser },
  },
  { files: ['test/**/*.{js,jsx}'], languageOptions: { globals: globals.jest } },
  {
    files: ['src/**/*.{js,jsx}'],
    rules: {
      // React Compiler would cache the results that these rules find.
      'react-hooks/globals': 'error',
      'react-hooks/immutability': 'error',
      'react-hooks/incompatible-library': 'error',
      'react-hooks/purity': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'CallExpression[callee.name=/^(useDeferredValue|useTransition|startTransition)$/]',
          message:
            'An interrupted render breaks FlashList. Use useNextFrameValue.',
        },
      ],
    },
  },
  restrictImports(['src/**/*.{js,jsx}'], []),
  restrictImports(['src/{components,hooks}/**/*.{js,jsx}'], APP),
  restrictImports(['src/store/**/*.js'], UI),
  restrictImports(['src/db/**/*.js'], [...UI, ...STORE]),
  restrictImports(
    ['src/{formats,routing,utils}/**/*.js'],
    [...UI, ...STORE, ...DATABASE, ...FRAMEWORKS],
  ),
  {
    files: ['src/device/**/*.{js,jsx}'],
    rules: { 'no-restricted-imports': ['error', { patterns: DEV }] },
  },
];
