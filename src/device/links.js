import * as Linking from 'expo-linking';

/** @type {import('../types/device').Links} */
export const links = {
  subscribe(listener) {
    let isSubscribed = true;
    Linking.getInitialURL().then(url => {
      if (url && isSubscribed) {
        listener(url);
      }
    });
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url),
    );
    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  },
  openUrl: Linking.openURL,
  openAppSettings: Linking.openSettings,
};
