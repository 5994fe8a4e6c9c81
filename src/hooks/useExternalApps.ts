import { useMemo } from 'react';
import { useServices, useStores } from '@/context/AppContext';
import { formatPhoneNumber } from '@/lib/contacts/formatPhoneNumber';

export interface ExternalApps {
  dialNumber(phoneNumber: string): void;
  openWebsite(url: string): void;
  openAppSettings(): void;
  openLocationSettings(): void;
}

/** Opens other apps, and shows a toast that says what to do when nothing opens. */
export function useExternalApps(): ExternalApps {
  const { dialer, linkOpener, device } = useServices();
  const { overlay } = useStores();
  return useMemo(() => {
    const showSettingsFailure = (): void => overlay.showToast('externalApps.settingsFailed');
    return {
      dialNumber(phoneNumber) {
        // iOS also rejects when the user cancels, so the toast gives the number and reports no error.
        dialer.dial(phoneNumber).catch(() =>
          overlay.showToast('externalApps.dialYourself', {
            number: formatPhoneNumber(phoneNumber),
          }),
        );
        device.playHaptic();
      },
      openWebsite: (url) =>
        void linkOpener
          .openUrl(url)
          .catch(() => overlay.showToast('externalApps.websiteFailed', { url })),
      openAppSettings: () => void linkOpener.openAppSettings().catch(showSettingsFailure),
      openLocationSettings: () => void linkOpener.openLocationSettings().catch(showSettingsFailure),
    };
  }, [dialer, linkOpener, device, overlay]);
}
