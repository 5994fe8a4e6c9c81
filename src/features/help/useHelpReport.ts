import { useStore } from 'zustand';
import { useStores } from '@/context/AppContext';
import type { HelpDraft } from '@/context/stores/helpDraftStore';
import { usePosition } from '@/hooks/usePosition';
import { useRecord } from '@/hooks/useRecords';
import type { HelpReport } from '@/lib/help/buildSmsText';
import { getHelpLocation } from '@/lib/help/helpLocation';
import type { Position } from '@/lib/position/getPosition';
import type { VehicleProfile } from '@/lib/records/types';
import { getRequestVehicle } from '@/lib/vehicles/vehicleList';

export function buildHelpReport(
  position: Position | null,
  draft: HelpDraft,
  vehicles: VehicleProfile[],
): HelpReport {
  return {
    location: getHelpLocation(position, draft.manualLocation),
    incidentType: draft.incidentType,
    vehicle: getRequestVehicle(vehicles, draft.vehicleId),
  };
}

export function useHelpReport(): HelpReport {
  return buildHelpReport(usePosition(), useStore(useStores().helpDraft), useRecord('vehicles'));
}
