import { getTranslator } from '@/i18n';
import { createFormatter } from '@/i18n/createFormatter';
import { getColourLabel } from '@/i18n/labels';
import type { Language } from '@/i18n/languages';
import { formatCoordinates } from '@/lib/geo/coordinates';
import type { HelpReport } from '@/lib/help/buildSmsText';
import { getHelpDestination, type HelpLocation } from '@/lib/help/helpLocation';
import { getStaleAgeMinutes } from '@/lib/position/getPosition';
import { findNearestExit } from '@/lib/road/exits';
import { MINUTE_MS } from '@/lib/time';

function getLocationLines(
  { helpRoad, position }: HelpLocation,
  language: Language,
): (string | null)[] {
  const t = getTranslator(language);
  const gpsLine = position && t('script.gps', { coordinates: formatCoordinates(position.fix) });
  if (!helpRoad) return [gpsLine ?? t('script.positionUnknown')];

  const { road, km, isKmApproximate, tunnelName } = helpRoad;
  const destination = getHelpDestination(helpRoad);
  const roadLines = [
    t('script.road', { road }),
    destination && t('script.direction', { destination }),
  ];
  if (tunnelName) return [...roadLines, t('script.tunnel', { name: tunnelName })];
  if (km !== null) {
    const kmText = createFormatter(language, 'metric').formatKmValue(km);
    return [
      ...roadLines,
      t(isKmApproximate ? 'script.approximateKm' : 'script.km', { km: kmText }),
    ];
  }
  const isCurrentRoad = position?.roadPosition?.road === road && !position.isOutdated;
  const exit =
    isCurrentRoad && position.roadPosition ? findNearestExit(position.roadPosition) : null;
  return [...roadLines, exit && t('script.nearExit', { name: exit.name }), gpsLine];
}

/** The age of a stale fix, unless the script gives a tunnel or a km entered by hand. */
function getAgeLine({ helpRoad, position }: HelpLocation, language: Language): string | null {
  const ageMinutes = position && getStaleAgeMinutes(position);
  if (!ageMinutes || helpRoad?.tunnelName) return null;
  const km = helpRoad?.km ?? null;
  if (km !== null && km !== position.roadPosition?.km) return null;
  const age = createFormatter(language, 'metric').formatAge(ageMinutes * MINUTE_MS);
  return getTranslator(language)('script.age', { age });
}

/**
 * The sentences for the dispatcher, in the order asked: road, direction, km, incident, vehicle.
 * The same report gives the same number of lines in every language.
 */
export function buildScript(
  { location, incidentType, vehicle }: HelpReport,
  language: Language,
): string[] {
  const t = getTranslator(language);
  return [
    ...getLocationLines(location, language),
    getAgeLine(location, language),
    t(`script.incident.${incidentType ?? 'other'}`),
    vehicle?.colour ? t('script.colour', { colour: getColourLabel(t, vehicle.colour) }) : null,
    vehicle && t('script.plate', { plate: vehicle.plate }),
  ].filter((line) => line !== null);
}
