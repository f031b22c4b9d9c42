const { getDefaultConfig } = require('expo/metro-config');

/** The Metro config that the app and its browser preview share. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.transformer.getTransformOptions = async () => ({
    transform: {
      experimentalImportSupport: true,
      // A module is evaluated on first use, so launch skips the other screens,
      // the parsers and their libraries.
      inlineRequires: true,
    },
  });
  return config;
}

module.exports = { createMetroConfig };
