const { CodeGenerator, withAppBuildGradle } = require('expo/config-plugins');

// Gradle reads the variables, so that prebuild writes no password to disk.
const SIGNING_SCRIPT = `android {
    signingConfigs {
        release {
            storeFile = System.getenv('WAYFORK_KEYSTORE_PATH') ? file(System.getenv('WAYFORK_KEYSTORE_PATH')) : null
            storePassword = System.getenv('WAYFORK_KEYSTORE_PASSWORD')
            keyAlias = System.getenv('WAYFORK_KEY_ALIAS')
            keyPassword = System.getenv('WAYFORK_KEY_PASSWORD')
        }
    }
    buildTypes {
        release {
            signingConfig = signingConfigs.release
        }
    }
}`;

/** Replaces the template's public debug key in release builds. */
function withReleaseSigning(config) {
  return withAppBuildGradle(config, mod => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: SIGNING_SCRIPT,
      tag: 'wayfork-release-signing',
      anchor: /^dependencies \{/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });
}

module.exports = withReleaseSigning;
