import { AppState, Linking } from 'react-native';
import { getCurrencies, getLocales } from 'react-native-localize';
import type { OperatingSystem } from '../../types/device';

export const operatingSystem: OperatingSystem = {
  getLanguageTag: () => getLocales()[0]?.languageTag ?? 'en',

  getCurrency: () => getCurrencies()[0] ?? null,

  subscribeToLinks(listener) {
    let isSubscribed = true;
    Linking.getInitialURL().then(url => {
      if (url && isSubscribed) {
        listener(url);
      }
    });
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  },

  subscribeToForeground(listener) {
    // iOS reports `inactive` under a system dialog, where the app is still in the foreground.
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'inactive') {
        listener(state === 'active');
      }
    });
    return () => subscription.remove();
  },

  openAppSettings: () => Linking.openSettings(),

  openUrl: url => Linking.openURL(url),
};
