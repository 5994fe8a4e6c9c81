import { parseRecord, serializeRecord } from '@/lib/records/storageFormat';
import { createPosition, createReport } from '../../../test-support/helpReports';
import { getLocationInSection } from '../../../test-support/roadFixtures';
import { createRequest } from './createRequest';

const ATTEMPT = {
  id: 'q-1',
  channel: 'phone',
  recipient: '112',
  createdAt: '2025-05-01T12:00:00.000Z',
} as const;

it('records the position, the road and the plate as opened', () => {
  const position = createPosition();

  expect(createRequest(createReport({ position }), ATTEMPT)).toMatchObject({
    ...ATTEMPT,
    lat: position?.fix.lat,
    lon: position?.fix.lon,
    accuracyM: 8,
    road: 'D1',
    destination: 'Trnava',
    km: 41.2,
    plate: 'AB-123CD',
    status: 'opened',
  });
});

it('records null coordinates without a position', () => {
  const request = createRequest(createReport({ position: null }), ATTEMPT);

  expect(request).toMatchObject({ lat: null, lon: null, accuracyM: null, road: null, km: null });
});

it('records no km on an unknown section', () => {
  const position = createPosition({ location: getLocationInSection('R2-4', 10) });

  expect(createRequest(createReport({ position }), ATTEMPT)).toMatchObject({
    road: 'R2',
    km: null,
  });
});

it('records no chosen incident type as other', () => {
  expect(createRequest(createReport({ incidentType: null }), ATTEMPT).incidentType).toBe('other');
});

it('gives requests that can be stored and read back', () => {
  const requests = [createReport(), createReport({ position: null, vehicle: null })].map((report) =>
    createRequest(report, ATTEMPT),
  );

  expect(parseRecord('requests', serializeRecord(requests))).toEqual(requests);
});
