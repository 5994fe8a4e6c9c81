import * as Linking from 'expo-linking';
import { Platform, Share } from 'react-native';
import type { LinkOpener } from './types';

export const linkOpener: LinkOpener = {
  async openUrl(url) {
    await Linking.openURL(url);
  },

  openAppSettings: () => Linking.openSettings(),

  openLocationSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),

  async shareText(text) {
    await Share.share({ message: text });
  },
};
