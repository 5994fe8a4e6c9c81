import { setImmediate as flushPromises } from 'node:timers/promises';
import { impactAsync } from 'expo-haptics';
import { Image } from 'expo-image';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { deviceService } from './deviceService';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));
jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'sk' }, { languageCode: null }, { languageCode: 'de' }],
}));

const activeTags = new Set<string | undefined>();

beforeEach(() => {
  activeTags.clear();
  jest.mocked(activateKeepAwakeAsync).mockImplementation(async (tag) => void activeTags.add(tag));
  jest.mocked(deactivateKeepAwake).mockImplementation(async (tag) => {
    if (!activeTags.delete(tag)) throw new Error(`Tag ${tag} is not active`);
  });
});

it('lists the language codes in order and skips a null one', () => {
  expect(deviceService.getLanguageCodes()).toEqual(['sk', 'de']);
});

it('creates a different UUID on each call', () => {
  expect(deviceService.createUuid()).not.toBe(deviceService.createUuid());
});

it('lets the screen sleep after the release', async () => {
  deviceService.keepScreenAwake()();
  await flushPromises();

  expect(activeTags.size).toBe(0);
});

it('keeps the screen awake while another caller holds a lock', async () => {
  deviceService.keepScreenAwake();

  deviceService.keepScreenAwake()();
  await flushPromises();

  expect(activeTags.size).toBe(1);
});

it('ignores a lock that the system refuses', async () => {
  jest.mocked(activateKeepAwakeAsync).mockRejectedValue(new Error('No current activity'));

  deviceService.keepScreenAwake()();
  await flushPromises();

  expect(activeTags.size).toBe(0);
});

it('ignores a device without haptics', async () => {
  jest.mocked(impactAsync).mockRejectedValue(new Error('Haptics are not available'));

  deviceService.playHaptic();
  await flushPromises();

  expect(impactAsync).toHaveBeenCalledTimes(1);
});

it('clears the disk cache although clearing the memory cache fails', async () => {
  jest.mocked(Image.clearMemoryCache).mockRejectedValue(new Error('No current activity'));

  await deviceService.clearImageCache();

  expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
});
