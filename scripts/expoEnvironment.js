/** Expo's CLI contacts its servers unless all three are set. */
const EXPO_OFFLINE_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

module.exports = { EXPO_OFFLINE_ENVIRONMENT };
