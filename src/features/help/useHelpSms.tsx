import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices, useStores } from '@/context/AppContext';
import { usePatrolNumbers } from '@/hooks/useContacts';
import { buildSmsText } from '@/lib/help/buildSmsText';
import type { HelpRoad } from '@/lib/help/helpLocation';
import { SmsPreview } from './SmsPreview';
import { useDirectionOptions } from './useDirectionOptions';
import { useHelpCall } from './useHelpCall';
import { useRequestLog } from './useRequestLog';

interface HelpSms {
  sendSms(): void;
  isLocating: boolean;
}

export function useHelpSms(): HelpSms {
  const { t } = useTranslation();
  const { smsComposer, device } = useServices();
  const { position, overlay, helpDraft } = useStores();
  const { phoneNumber, smsNumber } = usePatrolNumbers();
  const requestLog = useRequestLog();
  const getDirectionOptions = useDirectionOptions();
  const callNumber = useHelpCall();
  const isLocating = useStore(helpDraft, (draft) => draft.smsAttempt?.phase === 'locating');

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

  async function composeSms(): Promise<void> {
    if (helpDraft.getState().smsAttempt) return;
    const composingAttempt = { phase: 'composing' } as const;
    helpDraft.setState({ smsAttempt: composingAttempt });
    await openComposer();
    if (helpDraft.getState().smsAttempt === composingAttempt)
      helpDraft.setState({ smsAttempt: null });
  }

  function showDirectionSheet(helpRoad: HelpRoad): void {
    const directionOptions = getDirectionOptions(helpRoad).map(({ label, onSelect }) => ({
      label,
      onSelect: () => {
        onSelect();
        void composeSms();
      },
    }));
    overlay.showSheet({
      title: t('help.directionQuestion'),
      options: [
        ...directionOptions,
        { label: t('help.notSure'), onSelect: () => void composeSms() },
      ],
    });
  }

  async function refreshAndCompose(): Promise<void> {
    if (helpDraft.getState().smsAttempt) return;
    const locatingAttempt = { phase: 'locating' } as const;
    helpDraft.setState({ smsAttempt: locatingAttempt });
    device.playHaptic();
    await position.refreshPosition();
    if (helpDraft.getState().smsAttempt !== locatingAttempt) return;
    helpDraft.setState({ smsAttempt: null });

    // The check follows the refresh, because a new fix can add a road or drop the direction.
    const { helpRoad } = requestLog.getCurrentReport().location;
    if (helpRoad && !helpRoad.direction) showDirectionSheet(helpRoad);
    else await composeSms();
  }

  return { sendSms: () => void refreshAndCompose(), isLocating };
}
