import { sendSMSAsync } from 'expo-sms';
import { Platform } from 'react-native';
import { smsComposer } from './smsComposer';
import type { SmsResult } from './types';

jest.mock('expo-sms', () => ({ sendSMSAsync: jest.fn() }));

const RECIPIENT = '+421900000000';
const TEXT = 'HELP breakdown GPS 48.30213,17.52867 ±8m';
const PLATFORM_RESULTS: SmsResult[] = Platform.OS === 'ios' ? ['sent', 'cancelled'] : ['unknown'];

it('opens the composer with the recipient and the unchanged text', async () => {
  jest.mocked(sendSMSAsync).mockResolvedValueOnce({ result: 'unknown' });

  await smsComposer.compose(RECIPIENT, TEXT);

  expect(sendSMSAsync).toHaveBeenLastCalledWith(RECIPIENT, TEXT);
});

it.each(PLATFORM_RESULTS)('resolves with the result %s', async (result) => {
  jest.mocked(sendSMSAsync).mockResolvedValueOnce({ result });

  expect(await smsComposer.compose(RECIPIENT, TEXT)).toBe(result);
});

it('rejects when the device cannot send texts', async () => {
  jest.mocked(sendSMSAsync).mockRejectedValueOnce(new Error('SMS service is not available'));

  await expect(smsComposer.compose(RECIPIENT, TEXT)).rejects.toThrow('not available');
});
