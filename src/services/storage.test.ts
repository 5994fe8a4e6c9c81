import AsyncStorage from '@react-native-async-storage/async-storage';
import { storage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

it('reads back a stored value', async () => {
  await storage.setItem('plate', 'BA-123CD');

  expect(await storage.getItem('plate')).toBe('BA-123CD');
});

it('returns null for a removed key', async () => {
  await storage.setItem('plate', 'BA-123CD');

  await storage.removeItem('plate');

  expect(await storage.getItem('plate')).toBeNull();
});

it('rejects when the disk is full', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));

  await expect(storage.setItem('plate', 'BA-123CD')).rejects.toThrow('disk is full');
});

it('removes every key without clear(), which loses the backup exclusion on iOS', async () => {
  await storage.setItem('vehicles', '[]');
  await storage.setItem('history', '[]');

  await storage.removeAll();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(AsyncStorage.clear).not.toHaveBeenCalled();
});
