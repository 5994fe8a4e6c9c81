import { screen } from '@testing-library/react-native';
import { MINUTE_MS, SECOND_MS } from '@/lib/time';
import {
  advanceTime,
  arriveAt,
  createRequest,
  D1_KM_41,
  DEFAULT_VEHICLE,
  formatSmsCoordinates,
  getControl,
  getDialledNumbers,
  getRowTexts,
  getRowTitles,
  getScreenText,
  getSmsTexts,
  getStoredRecord,
  launchApp,
  openTab,
  phone,
  press,
  pressHardwareBack,
  queryControl,
  resetApp,
  restartApp,
  setOnline,
  startApp,
  suspendApp,
} from './support';

describe('Request history', () => {
  beforeEach(async () => {
    await launchApp({
      requests: [
        createRequest('newer', { createdAt: '2027-01-05T17:30:00.000Z', recipient: '0800100007' }),
        createRequest('older'),
      ],
    });
    await openTab('Settings');
    await press('Request history');
  });

  test('lists the channel, local time, position and status, newest first', () => {
    expect(getRowTexts()).toEqual([
      'Call to 0800 100 007 | 5 Jan 2027, 18:30 | No GPS position | Opened | Other',
      'Call to 112 | 2 Jan 2027, 12:00 | No GPS position | Opened | Other',
    ]);
  });

  test('deletes one request after a confirmation', async () => {
    await press('Delete the request of 5 Jan 2027, 18:30', 'Delete');

    expect(getRowTitles()).toEqual(['Call to 112']);
    expect(await getStoredRecord('requests')).toMatchObject([{ id: 'older' }]);
  });

  test('clears all requests after a confirmation', async () => {
    await press('Clear all', 'Delete');

    expect(screen.getByText('No requests yet')).toBeOnTheScreen();
    expect(await getStoredRecord('requests')).toEqual([]);
  });

  test('keeps all requests when hardware back closes the confirmation', async () => {
    await press('Clear all');

    await pressHardwareBack();

    expect(getRowTexts()).toHaveLength(2);
  });
});

describe('the language', () => {
  test.each([
    [['sk', 'en'], 'Privolať pomoc'],
    [['ja'], 'Call for help'],
  ])('follows the device languages %j', async (languageCodes, helpLabel) => {
    phone.device.languageCodes = languageCodes;

    await launchApp();

    expect(getControl(helpLabel)).toBeOnTheScreen();
  });

  test('follows a change of the device language on resume', async () => {
    await launchApp();

    phone.device.languageCodes = ['sk'];
    await suspendApp(MINUTE_MS);

    expect(getControl('Privolať pomoc')).toBeOnTheScreen();
  });

  test('follows a change of the device language between two launches', async () => {
    await launchApp();

    phone.device.languageCodes = ['sk'];
    await restartApp();

    expect(getControl('Privolať pomoc')).toBeOnTheScreen();
  });

  test('of the device is stored for the first frame of the next launch', async () => {
    phone.device.languageCodes = ['sk', 'en'];

    await launchApp();

    expect(phone.storage.values.get('cache/device-languages')).toBe('sk,en');
  });

  test('can be chosen, applies at once and lasts across a restart', async () => {
    await launchApp();
    await openTab('Settings');

    await press('Language', 'Slovenčina');
    expect(screen.getByRole('heading', { name: 'Nastavenia' })).toBeOnTheScreen();

    await restartApp();
    expect(getControl('Privolať pomoc')).toBeOnTheScreen();
  });

  test('changes the decimal mark on screen but not in the SMS', async () => {
    await launchApp({ settings: { language: 'sk' }, vehicles: [DEFAULT_VEHICLE] });
    await arriveAt(D1_KM_41);

    await press('Privolať pomoc', 'Poslať SMS');

    expect(screen.getByLabelText('asi km 41,2')).toBeOnTheScreen();
    expect(getSmsTexts()).toEqual([
      `HELP other GPS ${formatSmsCoordinates(D1_KM_41)} ±8m D1 A km 41.2 VEH AB-123CD red`,
    ]);
  });
});

test('miles apply to distances, while km markers and the SMS stay metric', async () => {
  await launchApp();
  await arriveAt(D1_KM_41);
  await openTab('Settings');

  await press('Units', 'Miles');
  await openTab('Home');

  expect(getScreenText()).toContain('km 41.2 | Next exit Voderady, 1.5 mi');
  await press('Call for help', 'Send SMS');
  expect(getSmsTexts()).toEqual([expect.stringContaining('±8m D1 A km 41.2')]);
});

test('Settings shows the version, and leads to the privacy statement and the attribution', async () => {
  await launchApp();
  await openTab('Settings');
  expect(screen.getByText(/^Version \d+\.\d+\.\d+$/)).toBeOnTheScreen();

  await press('Privacy and data');

  expect(getScreenText()).toMatch(/collects no personal data.*OpenStreetMap contributors/);
});

test('a sheet also closes with animations on', async () => {
  phone.system.isMotionReduced = false;
  await launchApp();
  await openTab('Settings');

  await press('Units', 'Close');
  await advanceTime(SECOND_MS);

  expect(queryControl('Miles')).toBeNull();
  expect(getControl('Units')).toBeOnTheScreen();
});

describe('the safety notice', () => {
  test('phones the patrol without a record', async () => {
    await startApp();

    await press('Need help now? Phone the patrol');

    expect(getDialledNumbers()).toEqual(['0800100007']);
    expect(await getStoredRecord('requests')).toEqual([]);
  });

  test('does not show again after a restart', async () => {
    await startApp();
    await press('I understand');

    await restartApp();

    expect(getControl('Call for help')).toBeOnTheScreen();
  });
});

describe('Reset', () => {
  test('deletes nothing when it is cancelled', async () => {
    await launchApp({ vehicles: [DEFAULT_VEHICLE] });
    await openTab('Settings');

    await press('Reset app', 'Cancel');

    expect(await getStoredRecord('vehicles')).toEqual([DEFAULT_VEHICLE]);
  });

  test('removes the content and image caches, and no pending write restores them', async () => {
    await launchApp();

    await resetApp();
    await advanceTime(5 * SECOND_MS);

    expect([...phone.storage.values.keys()]).toEqual([]);
    expect(phone.device.imageCacheClearCount).toBe(1);
  });

  test('during a sync leaves nothing behind and shows no error', async () => {
    phone.feed.delayMs = 3 * SECOND_MS;
    await launchApp();

    await resetApp();
    await advanceTime(4 * SECOND_MS);

    expect([...phone.storage.values.keys()]).toEqual([]);
    expect(phone.system.announcements).not.toContain('Could not update');
    await setOnline(false);
    await press('I understand');
    expect(screen.getByText('Traffic not loaded')).toBeOnTheScreen();
  });

  test('forgets the position', async () => {
    await launchApp();
    await arriveAt(D1_KM_41);

    await resetApp();
    await press('I understand');

    expect(screen.getByText('Locating…')).toBeOnTheScreen();
  });

  test('reports a storage that cannot be emptied', async () => {
    phone.storage.removeAll = () => Promise.reject(new Error('Simulated removeAll failure'));
    await launchApp();

    await resetApp();

    expect(screen.getByText(/^Could not delete everything/)).toBeOnTheScreen();
  });
});
