import type { Position } from '@/lib/position/getPosition';
import { isPositionAbroad } from '@/lib/position/isPositionAbroad';
import { getSection } from '@/lib/road/network';
import type { Direction, RoadOperator } from '@/lib/road/types';
import {
  getManualDestinations,
  locateManualEntry,
  parseKm,
  type ManualLocation,
} from './manualLocation';

export interface HelpRoad {
  road: string;
  direction: Direction | null;
  destinations: Record<Direction, string>;
  /** False where the letters A and B may differ from the ones that the patrol uses. */
  hasOfficialDirection: boolean;
  km: number | null;
  isKmApproximate: boolean;
  tunnelName: string | null;
  operator: RoadOperator | null;
}

/** The location that a call, an SMS and the history report. Either part can be missing. */
export interface HelpLocation {
  position: Position | null;
  helpRoad: HelpRoad | null;
  /** The patrol's number may reach another service there. */
  isAbroad: boolean;
}

function getManualRoad(manual: ManualLocation): HelpRoad | null {
  const destinations = getManualDestinations(manual);
  if (manual.road === null || destinations === null) return null;
  const km = parseKm(manual.kmText);
  const location = locateManualEntry(manual);
  return {
    road: manual.road,
    direction: manual.direction,
    destinations,
    hasOfficialDirection: location !== null,
    km,
    isKmApproximate: false,
    tunnelName: null,
    operator: location && getSection(location.sectionId).operator,
  };
}

function getMeasuredRoad(position: Position | null): HelpRoad | null {
  if (!position?.roadPosition) return null;
  const { road, direction, km, sectionId } = position.roadPosition;
  const section = getSection(sectionId);
  return {
    road,
    direction,
    destinations: section.destinations,
    hasOfficialDirection: section.kmQuality !== 'unknown',
    km,
    isKmApproximate: position.isKmApproximate,
    tunnelName: position.tunnel?.name ?? null,
    operator: section.operator,
  };
}

/** On the measured road, an entry with no km or no direction keeps the measured one. */
function mergeRoads(manual: HelpRoad | null, measured: HelpRoad | null): HelpRoad | null {
  if (!manual) return measured;
  if (manual.road !== measured?.road) return manual;
  const direction = manual.direction ?? measured.direction;
  return { ...(manual.km === null ? measured : manual), direction };
}

/** A road and km entered by hand replace the measured ones. The coordinates always stay. */
export function getHelpLocation(
  position: Position | null,
  manual: ManualLocation | null,
): HelpLocation {
  const helpRoad = mergeRoads(manual && getManualRoad(manual), getMeasuredRoad(position));
  const isAbroad = position !== null && isPositionAbroad(position);
  return { position, helpRoad, isAbroad };
}

export function getHelpDestination({ direction, destinations }: HelpRoad): string | null {
  return direction && destinations[direction];
}
