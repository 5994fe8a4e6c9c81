import * as Linking from 'expo-linking';
import { dialer } from './dialer';

jest.mock('expo-linking', () => ({ openURL: jest.fn(), canOpenURL: async () => false }));

it.each([
  ['0800 100 007', 'tel:0800100007'],
  ['+421 (2) 123-456', 'tel:+4212123456'],
  ['112', 'tel:112'],
])('dials %s as %s', async (phoneNumber, expectedUrl) => {
  await dialer.dial(phoneNumber);

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

it('rejects when no dialer opens', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('Unable to open URL'));

  await expect(dialer.dial('112')).rejects.toThrow('Unable to open URL');
});
