import {
  INITIAL_RECORDS,
  type AssistanceRequest,
  type Favourite,
  type FavouriteType,
  type RecordName,
  type Settings,
  type UserRecords,
  type VehicleProfile,
} from '@/lib/records/types';
import { readRecord, writeRecord } from '@/services/userRecordStorage';
import { phone } from './phone';

const CREATED_AT = '2027-01-02T11:00:00.000Z';

export type StoredRecords = Partial<Omit<UserRecords, 'settings'>> & {
  settings?: Partial<Settings>;
};

export function createVehicle(
  plate: string,
  overrides: Partial<VehicleProfile> = {},
): VehicleProfile {
  const fields = { description: '', colour: '', isDefault: false, createdAt: CREATED_AT };
  return { id: `vehicle-${plate}`, plate, ...fields, ...overrides };
}

export const DEFAULT_VEHICLE = createVehicle('AB-123CD', { colour: 'red', isDefault: true });

/** A call to 112 without a position. */
export function createRequest(
  id: string,
  overrides: Partial<AssistanceRequest> = {},
): AssistanceRequest {
  return {
    id,
    channel: 'phone',
    recipient: '112',
    incidentType: 'other',
    lat: null,
    lon: null,
    accuracyM: null,
    road: null,
    direction: null,
    destination: null,
    km: null,
    isKmApproximate: false,
    tunnelName: null,
    vehicleId: null,
    plate: null,
    createdAt: CREATED_AT,
    status: 'opened',
    ...overrides,
  };
}

export function createFavourite(targetType: FavouriteType, targetId: string): Favourite {
  return { id: `favourite-${targetId}`, targetType, targetId, createdAt: CREATED_AT };
}

/** Stores `records` with the safety notice accepted. */
export async function storeRecords({ settings, ...lists }: StoredRecords): Promise<void> {
  const records = {
    ...lists,
    settings: { ...INITIAL_RECORDS.settings, safetyAccepted: true, ...settings },
  };
  for (const [name, data] of Object.entries(records)) {
    await writeRecord(phone.storage, name as RecordName, data);
  }
}

export async function getStoredRecord<Name extends RecordName>(
  name: Name,
): Promise<UserRecords[Name]> {
  return (await readRecord(phone.storage, name)).data;
}
