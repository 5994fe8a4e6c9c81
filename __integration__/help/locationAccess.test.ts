import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { MINUTE_MS, SECOND_MS } from '@/lib/time';
import {
  arriveAt,
  D1_KM_41,
  enterText,
  getDialledNumbers,
  getScreenText,
  getSmsTexts,
  launchApp,
  moveToBackground,
  moveToForeground,
  phone,
  press,
  startApp,
  suspendApp,
} from '../support';

describe('the location watch', () => {
  test('runs every second on Call for help and less often elsewhere', async () => {
    await launchApp();
    const homeIntervalMs = phone.location.watchIntervalMs;
    expect(homeIntervalMs).toBeGreaterThan(SECOND_MS);

    await press('Call for help');
    expect(phone.location.watchIntervalMs).toBe(SECOND_MS);

    await press('Back');
    expect(phone.location.watchIntervalMs).toBe(homeIntervalMs);
  });

  test('runs in the foreground only', async () => {
    await launchApp();

    await moveToBackground();
    expect(phone.location.watchIntervalMs).toBeNull();

    await moveToForeground();
    expect(phone.location.watchIntervalMs).not.toBeNull();
  });

  test('does not run before the safety notice is accepted', async () => {
    await startApp();

    expect(phone.location.watchIntervalMs).toBeNull();
  });

  test('starts when the user returns from the settings with the permission', async () => {
    phone.location.access = 'denied';
    await launchApp();
    expect(screen.getByText('Position unknown')).toBeOnTheScreen();

    phone.location.access = 'granted';
    await suspendApp(MINUTE_MS);
    await arriveAt(D1_KM_41);

    expect(screen.getByLabelText('about km 41.2')).toBeOnTheScreen();
    expect(screen.queryByText('Location is off')).toBeNull();
  });
});

test('a location prompt that never answers does not keep the user from Home', async () => {
  phone.location.access = 'undetermined';
  phone.location.requestAccess = () => new Promise(() => undefined);
  await startApp();

  await press('I understand', 'Call for help', 'Phone the patrol');

  expect(getDialledNumbers()).toEqual(['0800100007']);
});

test.each([
  ['denied', 'appSettings'],
  ['disabled', 'locationSettings'],
] as const)('with access %s, the banner opens %s', async (access, app) => {
  phone.location.access = access;
  await launchApp();

  await press('Call for help', 'Open settings');

  expect(phone.apps.launches).toEqual([{ app }]);
});

test('with the GPS off, only iOS gets the path to the switch', async () => {
  phone.location.access = 'disabled';

  await launchApp();

  expect(getScreenText().includes('Location Services')).toBe(Platform.OS === 'ios');
});

test('approximate access warns and gives no road or km', async () => {
  phone.location.access = 'approximate';
  await launchApp();
  await arriveAt(D1_KM_41);

  await press('Call for help', 'Send SMS');

  expect(screen.getByText('Precise location is off')).toBeOnTheScreen();
  expect(getSmsTexts()).toEqual([expect.not.stringContaining('D1')]);
});

describe('without a position', () => {
  beforeEach(async () => {
    phone.location.access = 'denied';
    await launchApp();
    await press('Call for help');
  });

  test('a road, direction and km entered by hand replace the prompt', async () => {
    await press('Road', 'D1');
    await enterText('Kilometre marker', '41,5');
    await press('Towards', 'to Bratislava', 'Send SMS');

    expect(getSmsTexts()).toEqual(['HELP other D1 B km 41.5']);
  });

  test('km 999 is accepted on a road that is shorter', async () => {
    await press('Road', 'R6');

    await enterText('Kilometre marker', '999');

    expect(screen.getByText('HELP other R6 km 999.0')).toBeOnTheScreen();
  });

  test('a km above 999 shows an error and keeps the prompt', async () => {
    await press('Road', 'D1');

    await enterText('Kilometre marker', '1000');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a number up to 999, such as 41.5.');
    expect(screen.getByText('HELP other D1 My location (road, direction, km):')).toBeOnTheScreen();
  });
});

test("the SMS prompt is in the user's language", async () => {
  phone.location.access = 'denied';
  await launchApp({ settings: { language: 'sk' } });

  await press('Privolať pomoc', 'Poslať SMS');

  expect(getSmsTexts()).toEqual(['HELP other Moja poloha (cesta, smer, km):']);
});

test('offline on first launch, the SMS goes to the configured number', async () => {
  phone.connectivity.setOnline(false);
  await launchApp();
  await arriveAt(D1_KM_41);

  await press('Call for help', 'Send SMS');

  expect(phone.apps.launches).toMatchObject([
    { target: '+421000000199', text: expect.stringContaining('D1 A km 41.2') },
  ]);
});
