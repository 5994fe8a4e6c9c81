import type { AssistanceRequest, VehicleProfile } from '@/lib/records/types';

const CREATED_AT = '2026-05-01T08:10:00.000Z';

export const FIVE_VEHICLES: VehicleProfile[] = [
  { plate: 'BA-123CD', description: 'Škoda Octavia', colour: 'blue' },
  { plate: 'TT-456EF', description: 'Fiat Ducato', colour: 'white' },
  { plate: 'WW-WWW WWW', description: 'Mercedes-Benz Sprinter with a trailer', colour: 'silver' },
  { plate: 'KE-1', description: '', colour: '' },
  { plate: 'ZA-789GH', description: 'Kia Ceed', colour: 'red' },
].map((fields, index) => ({
  ...fields,
  id: `vehicle-${index}`,
  isDefault: index === 0,
  createdAt: CREATED_AT,
}));

const smsRequest: AssistanceRequest = {
  id: 'request-sms',
  channel: 'sms',
  recipient: '+421000000199',
  incidentType: 'breakdown',
  lat: 48.30012,
  lon: 17.53041,
  accuracyM: 8,
  road: 'D1',
  direction: 'A',
  destination: 'Trnava',
  km: 41.2,
  isKmApproximate: true,
  tunnelName: null,
  vehicleId: 'vehicle-0',
  plate: 'BA-123CD',
  createdAt: CREATED_AT,
  status: 'cancelled',
};

const callWithoutPosition: AssistanceRequest = {
  ...smsRequest,
  id: 'request-call',
  channel: 'phone',
  recipient: '112',
  incidentType: 'accident',
  lat: null,
  lon: null,
  accuracyM: null,
  road: null,
  direction: null,
  destination: null,
  km: null,
  status: 'opened',
};

export const SAMPLE_RECORDS = {
  vehicles: FIVE_VEHICLES.slice(0, 2),
  requests: [smsRequest, callWithoutPosition],
};
