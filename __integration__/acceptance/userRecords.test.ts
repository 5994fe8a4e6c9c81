import { screen } from '@testing-library/react-native';
import {
  arriveAt,
  createFavourite,
  createRequest,
  D1_KM_41,
  DEFAULT_VEHICLE,
  enterText,
  formatSmsCoordinates,
  getControl,
  getDialledNumbers,
  getElementText,
  getRowTexts,
  getSmsTexts,
  getStoredRecord,
  launchApp,
  openTab,
  phone,
  press,
  resetApp,
  startApp,
} from '../support';

test('check 1: first run', async () => {
  phone.location.access = 'undetermined';
  await startApp();
  expect(screen.getByText("Don't use it while driving")).toBeOnTheScreen();
  expect(screen.getByText('Location tells the patrol where you are')).toBeOnTheScreen();
  expect(screen.getByText('Mobile data may cost money')).toBeOnTheScreen();
  expect(phone.location.promptCount).toBe(0);

  await press('I understand');

  expect(phone.location.promptCount).toBe(1);
  expect(getControl('Call for help')).toBeOnTheScreen();
  await openTab('Settings');
  await press('Vehicles');
  expect(screen.getByText('Add your vehicle so the patrol can find you')).toBeOnTheScreen();
  await press('Back', 'Request history');
  expect(screen.getByText('No requests yet')).toBeOnTheScreen();
});

describe('on the Add vehicle form', () => {
  beforeEach(async () => {
    await launchApp();
    await openTab('Settings');
    await press('Vehicles', 'Add vehicle');
  });

  test('check 2: add a vehicle', async () => {
    await enterText('Number plate', 'ab-123cd');
    await press('Save vehicle');

    expect(getElementText(getControl('AB-123CD'))).toBe('AB-123CD | Default');
    expect(await getStoredRecord('vehicles')).toMatchObject([
      { plate: 'AB-123CD', isDefault: true },
    ]);
  });

  test('check 3: invalid plate', async () => {
    await enterText('Number plate', 'A');
    await press('Save vehicle');

    expect(screen.getByText('Enter 2 to 10 characters.')).toBeOnTheScreen();
    expect(await getStoredRecord('vehicles')).toEqual([]);
  });
});

test('check 4: SMS on a motorway', async () => {
  await launchApp({ vehicles: [DEFAULT_VEHICLE] });
  await arriveAt(D1_KM_41);

  await press('Call for help', 'Breakdown', 'Send SMS');

  expect(getSmsTexts()).toEqual([
    `HELP breakdown GPS ${formatSmsCoordinates(D1_KM_41)} ±8m D1 A km 41.2 VEH AB-123CD red`,
  ]);
  expect(getSmsTexts()[0]?.length).toBeLessThanOrEqual(160);
  await press('Request history');
  expect(getRowTexts()).toEqual([
    expect.stringMatching(/^SMS to .*10:40 \| D1 \| to Trnava · about km 41\.2 .*Opened/),
  ]);
});

test('check 5: location denied', async () => {
  phone.location.access = 'denied';
  await launchApp();

  await press('Call for help', 'Phone the patrol', 'Send SMS');

  expect(getDialledNumbers()).toEqual(['0800100007']);
  expect(getSmsTexts()).toEqual(['HELP other My location (road, direction, km):']);
});

test('check 11: reset', async () => {
  await launchApp({
    vehicles: [DEFAULT_VEHICLE],
    requests: [createRequest('request-1')],
    favourites: [createFavourite('camera', 'camera-senec')],
  });

  await resetApp();

  expect(screen.getByText("Don't use it while driving")).toBeOnTheScreen();
  expect(phone.storage.values.size).toBe(0);
  await press('I understand', 'Cameras', 'Favourites');
  expect(screen.getByText('Nothing matches')).toBeOnTheScreen();
  await press('Back');
  await openTab('Settings');
  expect(getControl('Vehicles')).toHaveTextContent(/None added yet/);
  expect(getControl('Request history')).toHaveTextContent(/No requests yet/);
});
