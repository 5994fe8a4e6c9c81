import { joinParts, truncateText } from '@/lib/format/text';
import { formatCoordinates } from '@/lib/geo/coordinates';
import { getStaleAgeMinutes, type Position } from '@/lib/position/getPosition';
import type { IncidentType, VehicleProfile } from '@/lib/records/types';
import { getHelpDestination, type HelpLocation, type HelpRoad } from './helpLocation';

const MAX_SMS_LENGTH = 160;
/** A fifth digit would push the km out of the first SMS segment. */
const MAX_ACCURACY_IN_METRES = 9999;

export interface HelpReport {
  location: HelpLocation;
  incidentType: IncidentType | null;
  vehicle: VehicleProfile | null;
}

function joinWords(words: (string | null | undefined | false)[]): string {
  return joinParts(words, ' ');
}

function formatAccuracy(accuracyM: number): string {
  return accuracyM <= MAX_ACCURACY_IN_METRES
    ? `±${Math.ceil(accuracyM)}m`
    : `±${Math.ceil(accuracyM / 1000)}km`;
}

function formatGps(position: Position): string {
  const { fix } = position;
  const ageMinutes = getStaleAgeMinutes(position);
  return joinWords([
    `GPS ${formatCoordinates(fix, ',')}`,
    fix.accuracyM !== null && formatAccuracy(fix.accuracyM),
    ageMinutes !== undefined && `AGE ${ageMinutes}min`,
  ]);
}

function formatRoad(helpRoad: HelpRoad): string {
  const { road, direction, km, tunnelName } = helpRoad;
  const marker = tunnelName ? `TUNNEL ${tunnelName}` : km !== null && `km ${km.toFixed(1)}`;
  if (helpRoad.hasOfficialDirection) return joinWords([road, direction, marker]);

  // A destination can be long, so it follows the km, which must fit in the first SMS segment.
  const destination = direction && `smer ${getHelpDestination(helpRoad)}`;
  return joinWords(km === null ? [road, destination, marker] : [road, marker, destination]);
}

/**
 * The text for the patrol, at most 160 UTF-16 code units. `locationPrompt` ends the text when it has
 * neither coordinates nor a km.
 */
export function buildSmsText(
  { location: { position, helpRoad }, incidentType, vehicle }: HelpReport,
  locationPrompt: string,
): string {
  const head = joinWords([
    `HELP ${incidentType ?? 'other'}`,
    position && formatGps(position),
    helpRoad && formatRoad(helpRoad),
    vehicle && `VEH ${vehicle.plate}`,
  ]);
  const hasLocation = position !== null || typeof helpRoad?.km === 'number';
  const tail = hasLocation ? null : locationPrompt;

  // The description comes last, so it is truncated before the colour.
  const availableLength = MAX_SMS_LENGTH - joinWords([head, tail]).length - ' '.length;
  const vehicleText = truncateText(
    joinWords([vehicle?.colour, vehicle?.description]),
    availableLength,
  );
  return joinWords([head, vehicleText, tail]);
}
