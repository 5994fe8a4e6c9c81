import { useTranslation } from 'react-i18next';
import { useServices, useStores } from '@/context/AppContext';
import { useFormatter } from '@/context/LanguageProvider';
import { getKmLabel } from '@/i18n/labels';
import { joinParts } from '@/lib/format/text';
import { formatCoordinates } from '@/lib/geo/coordinates';
import { getShareUrl } from '@/lib/geo/mapUrls';
import { getHelpDestination, type HelpLocation, type HelpRoad } from '@/lib/help/helpLocation';
import type { Position } from '@/lib/position/getPosition';

/** Returns a function that opens the system share sheet with the location as text. */
export function useSharePosition(): (location: HelpLocation) => void {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { linkOpener } = useServices();
  const { overlay } = useStores();

  function describeRoad(helpRoad: HelpRoad): string {
    const { road, km, isKmApproximate, tunnelName } = helpRoad;
    const destination = getHelpDestination(helpRoad);
    return joinParts(
      [
        joinParts([road, destination && t('road.towards', { destination })], ' '),
        tunnelName && t('road.tunnel', { name: tunnelName }),
        km !== null && getKmLabel(t, formatter, km, isKmApproximate),
      ],
      ', ',
    );
  }

  function describeFix({ fix, ageMs, isStale }: Position): string {
    return joinParts([
      `${t('position.gps')} ${formatCoordinates(fix)}`,
      fix.accuracyM !== null && formatter.formatAccuracy(fix.accuracyM),
      isStale && formatter.formatAge(ageMs),
    ]);
  }

  return ({ position, helpRoad }) => {
    const lines = [
      t('help.share.intro'),
      helpRoad && describeRoad(helpRoad),
      position && describeFix(position),
      position && getShareUrl(position.fix),
    ];
    linkOpener
      .shareText(joinParts(lines, '\n'))
      .catch(() => overlay.showToast('externalApps.shareFailed'));
  };
}
