import type { HelpReport } from '@/lib/help/buildSmsText';
import { getHelpLocation } from '@/lib/help/helpLocation';
import type { ManualLocation } from '@/lib/help/manualLocation';
import type { Fix } from '@/lib/position/fix';
import { getPosition, type Position } from '@/lib/position/getPosition';
import { chooseCourse } from '@/lib/position/track';
import type { IncidentType, VehicleProfile } from '@/lib/records/types';
import type { Direction, RoadLocation } from '@/lib/road/types';
import { getCoordinates, getKmLocation } from './roadFixtures';
import { buildTrack, createFix, START_TIME } from './simulatedFixes';

export function createVehicle(overrides: Partial<VehicleProfile> = {}): VehicleProfile {
  return {
    id: 'v-1',
    plate: 'AB-123CD',
    description: '',
    colour: 'red',
    isDefault: true,
    createdAt: new Date(START_TIME).toISOString(),
    ...overrides,
  };
}

interface PositionOptions extends Partial<Fix> {
  location?: RoadLocation;
  direction?: Direction | null;
  ageMs?: number;
}

/** The position of a stationary car, at D1 km 41.2 in direction A unless overridden. */
export function createPosition({
  location = getKmLocation('D1', 41.2),
  direction = 'A',
  ageMs = 0,
  ...fixOverrides
}: PositionOptions = {}): Position | null {
  const fix = createFix({ ...getCoordinates(location), ...fixOverrides });
  const track = chooseCourse(buildTrack([fix]), { road: location.road, direction });
  return getPosition(track, 'granted', fix.timestamp + ageMs);
}

interface ReportOptions {
  position?: Position | null;
  manual?: ManualLocation | null;
  incidentType?: IncidentType | null;
  vehicle?: VehicleProfile | null;
}

export function createReport({
  position = createPosition(),
  manual = null,
  incidentType = 'breakdown',
  vehicle = createVehicle(),
}: ReportOptions = {}): HelpReport {
  return { location: getHelpLocation(position, manual), incidentType, vehicle };
}
