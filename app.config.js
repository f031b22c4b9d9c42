const semver = require('semver');
const { version } = require('./package.json');
const { ARCHITECTURES, MIN_SDK_VERSION } = require('./scripts/android/targets');
const IMPORT_LINK_SCHEMES = require('./src/formats/importLinkSchemes.json');

const BRAND_COLOR = '#0F6583';

// Never http or https, which would offer the app as a browser.
const SHARE_LINK_SCHEMES = [
  'ss',
  'vmess',
  'vless',
  'trojan',
  'hysteria2',
  'hy2',
  'tuic',
  'anytls',
  'socks',
  'socks5',
  'socks5h',
];

const { major, minor, patch } = semver.parse(version);

module.exports = {
  name: 'Wayfork',
  slug: 'wayfork',
  version,
  platforms: ['android'],
  icon: './src/assets/icon.png',
  scheme: [...IMPORT_LINK_SCHEMES, ...SHARE_LINK_SCHEMES],
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  experiments: { reactCompiler: true },
  android: {
    package: 'app.wayfork',
    versionCode: major * 1_000_000 + minor * 1_000 + patch,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './src/assets/adaptive-icon.png',
      monochromeImage: './src/assets/adaptive-icon-mono.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: [
    'expo-asset',
    'expo-background-task',
    'expo-font',
    'expo-sqlite',
    ['expo-camera', { recordAudioAndroid: false }],
    ['expo-dev-client', { addGeneratedScheme: false }],
    [
      'expo-splash-screen',
      {
        image: './src/assets/adaptive-icon.png',
        imageWidth: 240,
        backgroundColor: BRAND_COLOR,
      },
    ],
    [
      'expo-build-properties',
      {
        android: {
          minSdkVersion: MIN_SDK_VERSION,
          buildArchs: ARCHITECTURES.map(({ abi }) => abi),
          // Some providers serve subscriptions over http://.
          usesCleartextTraffic: true,
          // Compresses the core, which is most of the APK.
          useLegacyPackaging: true,
        },
      },
    ],
    './plugins/withPrivacy',
    './plugins/withReleaseSigning',
    './plugins/withTunnelProcess',
  ],
};
