import * as SMS from 'expo-sms';
import type { SmsComposer } from './types';

export const smsComposer: SmsComposer = {
  async compose(recipient, text) {
    const { result } = await SMS.sendSMSAsync(recipient, text);
    return result;
  },
};
