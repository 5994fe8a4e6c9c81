import { screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/lib/time';
import {
  advanceTime,
  arriveAt,
  createFavourite,
  createRequest,
  D1_KM_41,
  DEFAULT_VEHICLE,
  deliverFix,
  getControl,
  getDialledNumbers,
  getScreenText,
  getStoredRecord,
  launchApp,
  openTab,
  phone,
  press,
  restartApp,
  shiftClock,
  startApp,
  storeRecords,
  suspendApp,
} from './support';

// The fonts never load in this file, because dialling must not wait for them either.
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [false, null],
}));

const RECORDS = {
  vehicles: [DEFAULT_VEHICLE],
  requests: [createRequest('saved-request')],
  favourites: [createFavourite('camera', 'camera-senec')],
};

async function expectPatrolIsDialled(): Promise<void> {
  await press('Call for help', 'Phone the patrol');
  expect(getDialledNumbers()).toEqual(['0800100007']);
}

/** The storage has all of `RECORDS`, and `newRequestCount` requests before the saved one. */
async function expectRecordsAreKept(newRequestCount: number): Promise<void> {
  expect(await getStoredRecord('vehicles')).toEqual(RECORDS.vehicles);
  expect(await getStoredRecord('favourites')).toEqual(RECORDS.favourites);
  expect((await getStoredRecord('requests')).slice(newRequestCount)).toEqual(RECORDS.requests);
}

describe('Call for help still dials and no saved record is lost', () => {
  test('when every feed endpoint fails', async () => {
    phone.feed.scenario = 'server-error';
    await launchApp(RECORDS);

    await expectPatrolIsDialled();

    await expectRecordsAreKept(1);
  });

  test('when storage reads fail', async () => {
    phone.storage.faults.read = true;
    await launchApp(RECORDS);
    expect(screen.getByText('Could not read your saved data')).toBeOnTheScreen();
    await press('I understand');

    await expectPatrolIsDialled();

    phone.storage.faults.read = false;
    await suspendApp(MINUTE_MS);
    await expectRecordsAreKept(1);
  });

  test('when storage reads never finish', async () => {
    const { getItem } = phone.storage;
    phone.storage.getItem = () => new Promise(() => undefined);
    await launchApp(RECORDS);
    await advanceTime(SECOND_MS);
    await press('I understand');

    await expectPatrolIsDialled();

    phone.storage.getItem = getItem;
    await expectRecordsAreKept(0);
  });

  test('when storage writes fail', async () => {
    await launchApp(RECORDS);
    phone.storage.faults.write = true;

    await expectPatrolIsDialled();

    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    await expectRecordsAreKept(0);
    phone.storage.faults.write = false;
    await press('Request history', 'Try again');
    await expectRecordsAreKept(1);
  });

  test('when the permission is revoked while the app is open', async () => {
    await launchApp(RECORDS);
    await arriveAt(D1_KM_41);
    phone.location.access = 'denied';
    await advanceTime(5 * SECOND_MS);

    await expectPatrolIsDialled();

    expect(screen.getByText('Location is off')).toBeOnTheScreen();
    expect(getScreenText()).not.toContain('41.2');
    await expectRecordsAreKept(1);
  });

  test.each([
    ['forwards', HOUR_MS],
    ['back', -HOUR_MS],
  ])('when the clock jumps an hour %s', async (_name, offsetMs) => {
    await launchApp(RECORDS);
    await arriveAt(D1_KM_41);
    shiftClock(offsetMs);
    await deliverFix(D1_KM_41);

    await expectPatrolIsDialled();

    expect(getScreenText()).toMatch(/km 41\.2 .*GPS · now/);
    await expectRecordsAreKept(1);
  });

  test('when the app is killed while the composer is open', async () => {
    phone.apps.composerResult = 'pending';
    await launchApp(RECORDS);
    await arriveAt(D1_KM_41);
    await press('Call for help', 'Send SMS');
    await restartApp();

    await expectPatrolIsDialled();

    expect((await getStoredRecord('requests'))[1]).toMatchObject({
      channel: 'sms',
      status: 'opened',
    });
    await expectRecordsAreKept(2);
  });

  test('when a stored record is corrupt, which is set aside', async () => {
    const corruptValue = '{"version":1,"data":[{"plate":';
    await storeRecords(RECORDS);
    phone.storage.values.set('user/vehicles', corruptValue);
    await startApp();
    expect(screen.getByText('Some saved data is damaged')).toBeOnTheScreen();

    await expectPatrolIsDialled();

    expect([...phone.storage.values.values()]).toContain(corruptValue);
    expect((await getStoredRecord('requests')).slice(1)).toEqual(RECORDS.requests);
  });

  test('when the stored cache is corrupt', async () => {
    phone.storage.values.set('cache/feed', '{"buster":');
    await launchApp(RECORDS);
    expect(screen.getByText('7 active restrictions')).toBeOnTheScreen();

    await expectPatrolIsDialled();

    await expectRecordsAreKept(1);
  });

  test('before the cache is restored', async () => {
    const { getItem } = phone.storage;
    phone.storage.getItem = (key) =>
      key === 'cache/feed' ? new Promise(() => undefined) : getItem(key);
    await launchApp(RECORDS);
    expect(screen.getByText('Checking traffic')).toBeOnTheScreen();

    await expectPatrolIsDialled();

    await expectRecordsAreKept(1);
  });
});

describe('after a rendering error', () => {
  const renderError = new Error('Simulated rendering error');

  function ThrowingMapHost(): ReactNode {
    throw renderError;
  }

  beforeEach(async () => {
    await storeRecords(RECORDS);
    await startApp({ MapHost: ThrowingMapHost });
    // React reports every error that a boundary catches.
    const errorLog = jest.spyOn(console, 'error').mockImplementation();
    await openTab('Traffic');
    const loggedArguments = errorLog.mock.calls;
    errorLog.mockRestore();
    expect(loggedArguments).toEqual([expect.arrayContaining([renderError])]);
  });

  test('the fallback dials the patrol and 112', async () => {
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    await press('Phone the patrol', 'Injury or fire: 112');

    expect(getDialledNumbers()).toEqual(['0800100007', '112']);
  });

  test('Restart returns to Home with the saved records', async () => {
    await press('Restart the app', 'Call for help');

    expect(getControl('AB-123CD')).toBeOnTheScreen();
  });
});
