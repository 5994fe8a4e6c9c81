import fc from 'fast-check';
import type { VehicleProfile } from '@/lib/records/types';
import { createVehicle } from '../../../test-support/helpReports';
import { deleteVehicle, getRequestVehicle, saveVehicle } from './vehicleList';

function createVehicles(...ids: string[]): VehicleProfile[] {
  return ids.map((id) => createVehicle({ id, isDefault: false })).reduce(saveVehicle, []);
}

function getDefaultIds(vehicles: VehicleProfile[]): string[] {
  return vehicles.filter(({ isDefault }) => isDefault).map(({ id }) => id);
}

it('makes the first vehicle the default', () => {
  expect(getDefaultIds(createVehicles('a', 'b'))).toEqual(['a']);
});

it('moves the default to a vehicle that is saved as the default', () => {
  const vehicles = saveVehicle(createVehicles('a', 'b'), createVehicle({ id: 'b' }));

  expect(getDefaultIds(vehicles)).toEqual(['b']);
});

it('promotes the oldest vehicle when the default is deleted', () => {
  const vehicles = saveVehicle(createVehicles('a', 'b', 'c'), createVehicle({ id: 'b' }));

  expect(getDefaultIds(deleteVehicle(vehicles, 'b'))).toEqual(['a']);
});

describe('with five vehicles', () => {
  const vehicles = createVehicles('a', 'b', 'c', 'd', 'e');

  it('adds no sixth', () => {
    expect(saveVehicle(vehicles, createVehicle({ id: 'f' }))).toEqual(vehicles);
  });

  it('edits one at its index', () => {
    const editedVehicle = createVehicle({ id: 'c', plate: 'ZA-1', isDefault: false });

    expect(saveVehicle(vehicles, editedVehicle)[2]).toEqual(editedVehicle);
  });
});

it.each([
  ['b', 'b'],
  [null, 'a'],
  ['deleted', 'a'],
])('for a request with the chosen id %s gives vehicle %s', (chosenId, expectedId) => {
  expect(getRequestVehicle(createVehicles('a', 'b'), chosenId)?.id).toBe(expectedId);
});

it('has at most five vehicles and exactly one default after any operations', () => {
  const operationArbitrary = fc.record({
    kind: fc.constantFrom('save', 'save', 'delete'),
    id: fc.constantFrom(...'abcdefg'),
    isDefault: fc.boolean(),
  });

  fc.assert(
    fc.property(fc.array(operationArbitrary, { maxLength: 30, size: 'max' }), (operations) => {
      const vehicles = operations.reduce<VehicleProfile[]>(
        (list, { kind, id, isDefault }) =>
          kind === 'save'
            ? saveVehicle(list, createVehicle({ id, isDefault }))
            : deleteVehicle(list, id),
        [],
      );

      expect(vehicles.length).toBeLessThanOrEqual(5);
      expect(getDefaultIds(vehicles)).toHaveLength(Math.min(vehicles.length, 1));
    }),
  );
});
