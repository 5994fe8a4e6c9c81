import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices, useStores } from '@/context/AppContext';
import { usePatrolNumbers } from '@/hooks/useContacts';
import { buildSmsText } from '@/lib/help/buildSmsText';
import { SmsPreview } from './SmsPreview';
import { useDirectionOptions } from './useDirectionOptions';
import { useRequestLog } from './useRequestLog';

interface HelpSms {
  sendSms(): void;
  /** Stops an SMS that is still waiting for a fresh position. */
  cancelPendingSms(): void;
  isLocating: boolean;
}

export function useHelpSms(callNumber: (phoneNumber: string) => void): HelpSms {
  const { t } = useTranslation();
  const { smsComposer, device } = useServices();
  const { position, overlay, system } = useStores();
  const { phoneNumber, smsNumber } = usePatrolNumbers();
  const requestLog = useRequestLog();
  const getDirectionOptions = useDirectionOptions();
  const [isLocating, setIsLocating] = useState(false);
  const activeAttempt = useRef<symbol | null>(null);

  function cancelPendingSms(): void {
    activeAttempt.current = null;
    setIsLocating(false);
  }

  useEffect(() => {
    // Android may never settle the composer's promise, so a return to the app also ends the attempt.
    const stopResume = system.onResume(cancelPendingSms);
    return () => {
      stopResume();
      activeAttempt.current = null;
    };
  }, [system]);

  async function openComposer(): Promise<void> {
    const report = requestLog.getCurrentReport();
    if (report.location.isAbroad) return;
    const text = buildSmsText(report, t('help.sms.locationPrompt'));
    const requestId = requestLog.addRequest(report, 'sms', smsNumber);
    try {
      const result = await smsComposer.compose(smsNumber, text);
      if (result === 'cancelled') requestLog.cancelRequest(requestId);
    } catch {
      requestLog.deleteRequest(requestId);
      overlay.showSheet({
        title: t('help.sms.failedTitle'),
        message: t('help.sms.failedMessage'),
        content: <SmsPreview text={text} recipient={smsNumber} />,
        actions: [
          {
            label: t('help.phonePatrol'),
            variant: 'emergency',
            onPress: () => callNumber(phoneNumber),
          },
        ],
      });
    }
  }

  async function refreshAndCompose(): Promise<void> {
    if (activeAttempt.current) return;
    const attempt = Symbol();
    activeAttempt.current = attempt;
    device.playHaptic();
    setIsLocating(true);
    await position.refreshPosition();
    if (activeAttempt.current !== attempt) return;
    setIsLocating(false);
    await openComposer();
    if (activeAttempt.current === attempt) activeAttempt.current = null;
  }

  function sendSms(): void {
    if (activeAttempt.current) return;
    const { helpRoad } = requestLog.getCurrentReport().location;
    if (!helpRoad || helpRoad.direction) return void refreshAndCompose();

    const directionOptions = getDirectionOptions(helpRoad).map(({ label, onSelect }) => ({
      label,
      onSelect: () => {
        onSelect();
        void refreshAndCompose();
      },
    }));
    overlay.showSheet({
      title: t('help.directionQuestion'),
      options: [
        ...directionOptions,
        { label: t('help.notSure'), onSelect: () => void refreshAndCompose() },
      ],
    });
  }

  return { sendSms, cancelPendingSms, isLocating };
}
