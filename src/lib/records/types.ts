import * as v from 'valibot';
import { DIRECTIONS } from '@/lib/road/types';

export const INCIDENT_TYPES = ['breakdown', 'accident', 'obstacle', 'other'] as const;
export type IncidentType = (typeof INCIDENT_TYPES)[number];

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

const timestampSchema = v.pipe(v.string(), v.isoTimestamp());

const vehicleSchema = v.object({
  id: v.string(),
  plate: v.string(),
  description: v.string(),
  colour: v.string(),
  isDefault: v.boolean(),
  createdAt: timestampSchema,
});

const requestSchema = v.object({
  id: v.string(),
  channel: v.picklist(['phone', 'sms']),
  recipient: v.string(),
  incidentType: v.picklist(INCIDENT_TYPES),
  lat: v.nullable(v.number()),
  lon: v.nullable(v.number()),
  accuracyM: v.nullable(v.number()),
  /** Present only if the fix was stale when the request was made. */
  fixAgeMinutes: v.optional(v.number()),
  road: v.nullable(v.string()),
  direction: v.nullable(v.picklist(DIRECTIONS)),
  destination: v.nullable(v.string()),
  km: v.nullable(v.number()),
  isKmApproximate: v.boolean(),
  tunnelName: v.nullable(v.string()),
  vehicleId: v.nullable(v.string()),
  plate: v.nullable(v.string()),
  createdAt: timestampSchema,
  status: v.picklist(['opened', 'cancelled']),
});

const favouriteSchema = v.object({
  id: v.string(),
  targetType: v.picklist(['camera', 'rest_area', 'site']),
  targetId: v.string(),
  createdAt: timestampSchema,
});

const settingsSchema = v.object({
  /** A language code, or `system` to follow the device. */
  language: v.string(),
  units: v.picklist(UNIT_SYSTEMS),
  vehicleClass: v.picklist(['light', 'heavy']),
  notificationsEnabled: v.boolean(),
  notifyNews: v.boolean(),
  notifyRoads: v.array(v.string()),
  safetyAccepted: v.boolean(),
});

export type VehicleProfile = v.InferOutput<typeof vehicleSchema>;
export type AssistanceRequest = v.InferOutput<typeof requestSchema>;
export type Favourite = v.InferOutput<typeof favouriteSchema>;
export type FavouriteType = Favourite['targetType'];
export type Settings = v.InferOutput<typeof settingsSchema>;

export interface UserRecords {
  vehicles: VehicleProfile[];
  /** Newest first. */
  requests: AssistanceRequest[];
  favourites: Favourite[];
  settings: Settings;
}

export type RecordName = keyof UserRecords;

export const RECORD_SCHEMAS: { [Name in RecordName]: v.GenericSchema<UserRecords[Name]> } = {
  vehicles: v.array(vehicleSchema),
  requests: v.array(requestSchema),
  favourites: v.array(favouriteSchema),
  settings: settingsSchema,
};

export const INITIAL_RECORDS: UserRecords = {
  vehicles: [],
  requests: [],
  favourites: [],
  settings: {
    language: 'system',
    units: 'metric',
    vehicleClass: 'light',
    notificationsEnabled: false,
    notifyNews: true,
    notifyRoads: [],
    safetyAccepted: false,
  },
};
