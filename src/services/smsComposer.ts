import { sendSMSAsync } from 'expo-sms';
import type { SmsComposer } from './types';

export const smsComposer: SmsComposer = {
  async compose(recipient, text) {
    const { result } = await sendSMSAsync(recipient, text);
    return result;
  },
};
