const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } =
  AndroidConfig.Manifest;

const BLOCKED_PERMISSIONS = [
  // From Expo's template and modules, for features that the app does not use.
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_PHONE_STATE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // Firebase Messaging, from expo-notifications.
  'com.google.android.c2dm.permission.RECEIVE',
  // react-native-device-info contacts Play's install referrer at start.
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Launcher badges, from expo-notifications.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

// ML Kit, from expo-camera, uploads metrics through the backend that this
// service names.
const METRICS_SERVICE =
  'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

function editApplication(application) {
  application.$['android:dataExtractionRules'] =
    '@xml/tunnel_data_extraction_rules';
  addMetaDataItemToMainApplication(
    application,
    'firebase_messaging_auto_init_enabled',
    'false',
  );
  application.service = [
    ...(application.service ?? []).filter(
      service => service.$['android:name'] !== METRICS_SERVICE,
    ),
    { $: { 'android:name': METRICS_SERVICE, 'tools:node': 'remove' } },
  ];
}

/** Removes unused permissions, device transfer and the libraries' reporting. */
function withPrivacy(config) {
  const configWithManifest = withAndroidManifest(config, mod => {
    editApplication(getMainApplicationOrThrow(mod.modResults));
    return mod;
  });
  return AndroidConfig.Permissions.withBlockedPermissions(
    configWithManifest,
    BLOCKED_PERMISSIONS,
  );
}

module.exports = withPrivacy;
