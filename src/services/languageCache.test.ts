import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import { createLanguageCache } from './languageCache';

function setUpCache(storage = createFakeStorage()) {
  const device = { getLanguageCodes: jest.fn(() => ['de']) };
  return { storage, device, cache: createLanguageCache({ storage, device }) };
}

it('returns the codes of the previous launch without querying the device', async () => {
  const previousLaunch = setUpCache();
  previousLaunch.cache.save(['sk', 'en']);
  const { cache, device } = setUpCache(previousLaunch.storage);

  await cache.restore();

  expect(cache.getLanguageCodes()).toEqual(['sk', 'en']);
  expect(device.getLanguageCodes).not.toHaveBeenCalled();
});

it('queries the device when nothing is stored', async () => {
  const { cache } = setUpCache();

  await cache.restore();

  expect(cache.getLanguageCodes()).toEqual(['de']);
});

it('queries the device when the read fails', async () => {
  const { cache, storage } = setUpCache();
  storage.faults.read = true;

  await cache.restore();

  expect(cache.getLanguageCodes()).toEqual(['de']);
});
