import { openSettings, openURL, sendIntent } from 'expo-linking';
import { Platform, Share } from 'react-native';
import type { LinkOpener } from './types';

export const linkOpener: LinkOpener = {
  async openUrl(url) {
    await openURL(url);
  },

  openAppSettings: () => openSettings(),

  openLocationSettings: () =>
    Platform.OS === 'android'
      ? sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : openSettings(),

  async shareText(text) {
    await Share.share({ message: text });
  },
};
