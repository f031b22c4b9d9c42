const { defineConfig } = require('@playwright/test');
const testConfig = require('../../playwright.config');

module.exports = defineConfig(testConfig, {
  testDir: '.',
  testMatch: 'capture.js',
  globalSetup: require.resolve('../../e2e/support/globalSetup'),
  // The overview needs the other screenshots, so it runs last.
  fullyParallel: false,
  timeout: 300_000,
  use: { deviceScaleFactor: 1.5 },
});
