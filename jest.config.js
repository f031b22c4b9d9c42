const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@devvie',
  '@expo',
  '@material',
  '@pchmn',
  '@reduxjs',
  '@shopify',
  'expo',
  'immer',
  'react-redux',
  'standard-navigation',
  'yaml',
];

/** Metro identifies itself to Babel like this, which turns on React Compiler. */
const BABEL_CALLER = {
  name: 'metro',
  bundler: 'jest',
  platform: 'android',
  supportsReactCompiler: true,
};

/** A project that runs `test/<name>` on Node, without React Native. */
function defineNodeProject(name, options = {}) {
  return {
    displayName: name,
    testEnvironment: 'node',
    roots: [`<rootDir>/test/${name}`],
    testMatch: ['**/*.test.js'],
    transform: { '\\.m?js$': 'babel-jest' },
    ...options,
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    defineNodeProject('unit'),
    defineNodeProject('integration', {
      globalSetup: '<rootDir>/test/integration/globalSetup.js',
    }),
    defineNodeProject('android'),
    {
      displayName: 'ui',
      preset: 'jest-expo/android',
      roots: ['<rootDir>/test/ui'],
      testMatch: ['**/*.test.jsx'],
      setupFiles: ['<rootDir>/test/ui/setup.js'],
      transform: { '\\.[jt]sx?$': ['babel-jest', { caller: BABEL_CALLER }] },
      transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')}))`],
    },
  ],
};
