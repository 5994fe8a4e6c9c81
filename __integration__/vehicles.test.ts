import { screen } from '@testing-library/react-native';
import type { VehicleProfile } from '@/lib/records/types';
import {
  createVehicle,
  DEFAULT_VEHICLE,
  enterText,
  getControl,
  getElementText,
  getRowTexts,
  getSmsTexts,
  getStoredRecord,
  launchApp,
  openTab,
  phone,
  press,
  pressHardwareBack,
  pressTwice,
  queryControl,
  restartApp,
} from './support';

const SECOND_VEHICLE = createVehicle('BB-222BB', { createdAt: '2027-01-03T11:00:00.000Z' });
const THIRD_VEHICLE = createVehicle('CC-333CC', { createdAt: '2027-01-04T11:00:00.000Z' });

async function openVehicles(vehicles: VehicleProfile[]): Promise<void> {
  await launchApp({ vehicles });
  await openTab('Settings');
  await press('Vehicles');
}

async function getDefaultPlates(): Promise<string[]> {
  const vehicles = await getStoredRecord('vehicles');
  return vehicles.filter(({ isDefault }) => isDefault).map(({ plate }) => plate);
}

describe('the form', () => {
  beforeEach(async () => {
    await openVehicles([DEFAULT_VEHICLE]);
    await press('Add vehicle');
  });

  test('saves the normalised plate, the description and the key of a swatch', async () => {
    await enterText('Number plate', ' mü–ab 12 ');
    await enterText('Make and model (optional)', 'Škoda Octavia');
    await press('blue', 'Save vehicle');

    expect(getElementText(getControl('MÜ-AB 12'))).toBe('MÜ-AB 12 | Škoda Octavia · blue');
    expect((await getStoredRecord('vehicles'))[1]).toMatchObject({ colour: 'blue' });
  });

  test('saves a typed colour', async () => {
    await enterText('Number plate', 'BA1');
    await enterText('Colour (optional)', 'Dark teal');
    await press('Save vehicle');

    expect((await getStoredRecord('vehicles'))[1]).toMatchObject({ colour: 'Dark teal' });
  });

  test('announces a plate error and removes it after the correction', async () => {
    const error = 'Use letters and digits, with only spaces or dashes between them.';
    await enterText('Number plate', 'BA#1');
    await press('Save vehicle');
    expect(phone.system.announcements).toContain(error);

    await enterText('Number plate', 'BA1');

    expect(screen.queryByText(error)).toBeNull();
  });

  test('saves one vehicle for a double tap', async () => {
    await enterText('Number plate', 'BA1');

    await pressTwice('Save vehicle');

    expect(await getStoredRecord('vehicles')).toHaveLength(2);
    expect(screen.getByRole('heading', { name: 'Vehicles' })).toBeOnTheScreen();
  });

  test('moves the default to the new vehicle when asked', async () => {
    await enterText('Number plate', 'BA1');

    await press('Use as default', 'Save vehicle');

    expect(await getDefaultPlates()).toEqual(['BA1']);
  });

  test('asks before Back discards typed text, and keeps it on Cancel', async () => {
    await enterText('Number plate', 'BA1');

    await press('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    await press('Cancel');

    expect(screen.getByLabelText('Number plate')).toHaveDisplayValue('BA1');
  });

  test('asks on hardware back too, and saves nothing on Discard', async () => {
    await enterText('Number plate', 'BA1');

    await pressHardwareBack();
    await press('Discard');

    expect(screen.getByRole('heading', { name: 'Vehicles' })).toBeOnTheScreen();
    expect(await getStoredRecord('vehicles')).toEqual([DEFAULT_VEHICLE]);
  });

  test('closes without a question when nothing was typed', async () => {
    await press('Back');

    expect(screen.getByRole('heading', { name: 'Vehicles' })).toBeOnTheScreen();
  });
});

test('an edited vehicle shows in the list and after a restart', async () => {
  await openVehicles([DEFAULT_VEHICLE]);
  await press('AB-123CD');
  await enterText('Number plate', 'za-999xy');

  await press('Save vehicle');
  expect(getControl('ZA-999XY')).toBeOnTheScreen();

  await restartApp();
  await press('Call for help');
  expect(getElementText(getControl('ZA-999XY'))).toBe('ZA-999XY | red');
});

test('five vehicles replace the Add button with the limit', async () => {
  await openVehicles([
    DEFAULT_VEHICLE,
    ...['B2', 'C3', 'D4', 'E5'].map((plate) => createVehicle(plate)),
  ]);

  expect(queryControl('Add vehicle')).toBeNull();
  expect(screen.getByText(/You can keep up to 5 vehicles/)).toBeOnTheScreen();
});

test('deleting the default vehicle promotes the oldest', async () => {
  await openVehicles([DEFAULT_VEHICLE, SECOND_VEHICLE, THIRD_VEHICLE]);

  await press('AB-123CD', 'Delete vehicle', 'Delete');

  expect(queryControl('AB-123CD')).toBeNull();
  expect(await getDefaultPlates()).toEqual(['BB-222BB']);
});

describe('on Call for help', () => {
  beforeEach(() => {
    phone.location.access = 'denied';
  });

  test('choosing a vehicle for one request does not change the default', async () => {
    await launchApp({ vehicles: [DEFAULT_VEHICLE, SECOND_VEHICLE] });

    await press('Call for help', 'AB-123CD', 'BB-222BB', 'Send SMS');

    expect(getSmsTexts()).toEqual([expect.stringContaining('VEH BB-222BB')]);
    expect(await getDefaultPlates()).toEqual(['AB-123CD']);
  });

  test('the first vehicle can be added without losing the incident type', async () => {
    await launchApp();
    await press('Call for help', 'Breakdown', 'Add your vehicle so the patrol can find you');

    await enterText('Number plate', 'BA1');
    await press('Save vehicle', 'Send SMS');

    expect(getSmsTexts()).toEqual([expect.stringContaining('HELP breakdown VEH BA1')]);
  });

  test('a request keeps its plate after the vehicle is deleted', async () => {
    await launchApp({ vehicles: [DEFAULT_VEHICLE] });
    await press('Call for help', 'Phone the patrol', 'AB-123CD', 'Manage vehicles');

    await press('AB-123CD', 'Delete vehicle', 'Delete', 'Back', 'Request history');

    expect(getRowTexts()).toEqual([expect.stringContaining('AB-123CD')]);
  });
});
