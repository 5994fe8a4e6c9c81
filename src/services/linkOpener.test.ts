import * as Linking from 'expo-linking';
import { Platform, Share } from 'react-native';
import { linkOpener } from './linkOpener';

jest.mock('expo-linking', () => ({
  openURL: jest.fn(),
  canOpenURL: async () => false,
  openSettings: jest.fn(),
  sendIntent: jest.fn(),
}));

const MAPS_URL = 'geo:0,0?q=48.3,17.5';

beforeEach(() => jest.clearAllMocks());

it('opens a URL whose scheme the manifest does not list', async () => {
  await linkOpener.openUrl(MAPS_URL);

  expect(Linking.openURL).toHaveBeenCalledWith(MAPS_URL);
});

it('rejects when no app handles the URL', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No Activity found'));

  await expect(linkOpener.openUrl(MAPS_URL)).rejects.toThrow('No Activity found');
});

it('opens the settings page of the app', async () => {
  await linkOpener.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

it('opens the GPS switch on Android and the settings page of the app on iOS', async () => {
  const isAndroid = Platform.OS === 'android';

  await linkOpener.openLocationSettings();

  expect(jest.mocked(Linking.sendIntent).mock.calls).toEqual(
    isAndroid ? [['android.settings.LOCATION_SOURCE_SETTINGS']] : [],
  );
  expect(Linking.openSettings).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
});

it('passes text to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await linkOpener.shareText('D1 km 41.2');

  expect(share).toHaveBeenCalledWith({ message: 'D1 km 41.2' });
});
