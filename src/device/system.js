import { reloadAppAsync } from 'expo';
import { getIsoCountryCodeAsync } from 'expo-cellular';
import { getLocales } from 'expo-localization';
import {
  getPermissionsAsync,
  requestPermissionsAsync,
} from 'expo-notifications';
import { I18nManager } from 'react-native';
import DeviceInfo from 'react-native-device-info';

/** @type {import('../types/device').System} */
export const system = {
  getLocales,
  reloadApp: reloadAppAsync,

  async getSimCountry() {
    const countryCode = await getIsoCountryCodeAsync();
    return countryCode ? countryCode.toUpperCase() : null;
  },

  getAppInfo: () => ({
    packageName: DeviceInfo.getBundleId(),
    version: DeviceInfo.getVersion(),
    model: `${DeviceInfo.getBrand()} ${DeviceInfo.getModel()}`,
    systemVersion: `${DeviceInfo.getSystemName()} ${DeviceInfo.getSystemVersion()}`,
  }),

  async requestNotificationPermission() {
    const { granted, canAskAgain } = await getPermissionsAsync();
    if (!granted && canAskAgain) {
      await requestPermissionsAsync();
    }
  },

  setLayoutDirection(direction) {
    const isRightToLeft = direction === 'rtl';
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);
    return I18nManager.isRTL !== isRightToLeft;
  },
};
