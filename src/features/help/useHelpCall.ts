import { useRef } from 'react';
import { useStores } from '@/context/AppContext';
import { useExternalApps } from '@/hooks/useExternalApps';
import { useRequestLog } from './useRequestLog';

const DOUBLE_TAP_INTERVAL_MS = 1500;

/** Returns a function that records a call and dials. A repeated tap on the same number is ignored. */
export function useHelpCall(): (phoneNumber: string) => void {
  const { dialNumber } = useExternalApps();
  const { helpDraft } = useStores();
  const requestLog = useRequestLog();
  const lastCall = useRef({ phoneNumber: '', time: 0 });

  return (phoneNumber) => {
    const time = Date.now();
    const isRepeated =
      phoneNumber === lastCall.current.phoneNumber &&
      Math.abs(time - lastCall.current.time) < DOUBLE_TAP_INTERVAL_MS;
    if (isRepeated) return;
    lastCall.current = { phoneNumber, time };
    // A composer must not open during the call.
    helpDraft.setState({ smsAttempt: null });
    requestLog.addRequest(requestLog.getCurrentReport(), 'phone', phoneNumber);
    dialNumber(phoneNumber);
  };
}
