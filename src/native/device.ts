import NetInfo from '@react-native-community/netinfo';
import { AppState, Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { getLocales } from 'react-native-localize';
import type { DeviceService } from '../services/device';

export function createDeviceService(): DeviceService {
  // By default NetInfo polls a Google server on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    getTime: () => Date.now(),
    getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
    onResume(handler) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') {
          handler();
        }
      });
      return () => subscription.remove();
    },
    onReconnect(handler) {
      let wasOffline = false;
      return NetInfo.addEventListener(({ isConnected }) => {
        if (isConnected === false) {
          wasOffline = true;
        } else if (isConnected && wasOffline) {
          wasOffline = false;
          handler();
        }
      });
    },
    hideSplashScreen: () => BootSplash.hide({ fade: true }),
    async openUrl(url) {
      await Linking.openURL(url);
    },
    openSystemSettings: () => Linking.openSettings(),
  };
}
