import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { LocationAlert } from '@/components/position/LocationAlert';
import { InlineAlert } from '@/components/ui/InlineAlert';
import { useStores } from '@/context/AppContext';
import { useLocationAccess } from '@/hooks/usePosition';
import type { HelpLocation } from '@/lib/help/helpLocation';
import { EMPTY_MANUAL_LOCATION } from '@/lib/help/manualLocation';
import { ManualLocationCard } from './ManualLocationCard';
import { MeasuredLocationCard } from './MeasuredLocationCard';

/** The navy card with the measured or entered location, and the alerts that qualify it. */
export function LocationSection({ location }: { location: HelpLocation }): ReactNode {
  const { t } = useTranslation();
  const manual = useStore(useStores().helpDraft, (draft) => draft.manualLocation);
  const access = useLocationAccess();
  const { position, isAbroad } = location;
  const isLocating = position === null && (access === 'granted' || access === null);
  return (
    <>
      {position === null && <LocationAlert message={t('help.stillPossible')} />}
      {isLocating && (
        <InlineAlert
          tone="accent"
          icon="locate-outline"
          title={t('help.locating')}
          message={t('help.stillPossible')}
        />
      )}
      {position && (manual === null || isAbroad) ? (
        <MeasuredLocationCard location={location} position={position} />
      ) : (
        <ManualLocationCard manual={manual ?? EMPTY_MANUAL_LOCATION} location={location} />
      )}
      {position && <LocationAlert message={t('help.inaccurateMessage')} />}
      {position?.isInaccurate && access === 'granted' && (
        <InlineAlert
          icon="warning-outline"
          title={t('help.inaccurateTitle')}
          message={t('help.inaccurateMessage')}
        />
      )}
    </>
  );
}
