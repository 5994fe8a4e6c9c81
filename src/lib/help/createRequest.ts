import { getStaleAgeMinutes } from '@/lib/position/getPosition';
import type { AssistanceRequest } from '@/lib/records/types';
import type { HelpReport } from './buildSmsText';
import { getHelpDestination } from './helpLocation';

export function createRequest(
  { location: { position, helpRoad }, incidentType, vehicle }: HelpReport,
  attempt: Pick<AssistanceRequest, 'id' | 'channel' | 'recipient' | 'createdAt'>,
): AssistanceRequest {
  return {
    ...attempt,
    incidentType: incidentType ?? 'other',
    lat: position?.fix.lat ?? null,
    lon: position?.fix.lon ?? null,
    accuracyM: position?.fix.accuracyM ?? null,
    fixAgeMinutes: position ? getStaleAgeMinutes(position) : undefined,
    road: helpRoad?.road ?? null,
    direction: helpRoad?.direction ?? null,
    destination: helpRoad && getHelpDestination(helpRoad),
    km: helpRoad?.km ?? null,
    isKmApproximate: helpRoad?.isKmApproximate ?? false,
    tunnelName: helpRoad?.tunnelName ?? null,
    vehicleId: vehicle?.id ?? null,
    plate: vehicle?.plate ?? null,
    status: 'opened',
  };
}
