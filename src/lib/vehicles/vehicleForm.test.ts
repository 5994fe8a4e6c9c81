import { parseVehicleForm, type VehicleFields } from './vehicleForm';

const FORM: VehicleFields = { plate: 'ab-123cd', description: '', colour: '', isDefault: false };

it('needs only a plate', () => {
  expect(parseVehicleForm(FORM)).toEqual({ fields: { ...FORM, plate: 'AB-123CD' } });
});

it('collapses the whitespace of the description', () => {
  const { fields } = parseVehicleForm({ ...FORM, description: ' Škoda\n Octavia ' });

  expect(fields?.description).toBe('Škoda Octavia');
});

it.each([
  [' Red ', 'red'],
  ['Tmavo modrá', 'Tmavo modrá'],
])('stores the typed colour %j as %j', (colour, expectedColour) => {
  expect(parseVehicleForm({ ...FORM, colour }).fields?.colour).toBe(expectedColour);
});

it('rejects a long description beside a valid plate', () => {
  const result = parseVehicleForm({ ...FORM, description: 'x'.repeat(61) });

  expect(result).toEqual({ errors: { description: 'length' } });
});

it('reports every invalid field at once', () => {
  const form = { ...FORM, plate: 'A', description: 'x'.repeat(61), colour: 'x'.repeat(25) };

  expect(parseVehicleForm(form)).toEqual({
    errors: { plate: 'length', description: 'length', colour: 'length' },
  });
});
