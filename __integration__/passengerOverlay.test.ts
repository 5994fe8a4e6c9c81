import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '@/lib/time';
import {
  D1_KM_41,
  deliverFix,
  getControl,
  launchApp,
  openTab,
  phone,
  press,
  pressHardwareBack,
  queryControl,
  restartApp,
  startApp,
  suspendApp,
} from './support';

const TITLE = 'For passengers only';

function emitSpeed(speedKmh: number | null): Promise<void> {
  return deliverFix(D1_KM_41, { speedKmh });
}

test('it does not cover the safety notice', async () => {
  await startApp();

  await emitSpeed(90);

  expect(getControl('I understand')).toBeOnTheScreen();
});

describe('after the safety notice', () => {
  beforeEach(() => launchApp());

  test.each([10, null])('it does not show at a speed of %s', async (speedKmh) => {
    await emitSpeed(speedKmh);

    expect(screen.queryByText(TITLE)).toBeNull();
  });

  test('it hides the screen below from screen readers, until the car stops', async () => {
    await emitSpeed(11);
    expect(phone.system.announcements).toContain(TITLE);
    expect(queryControl('Cameras')).toBeNull();

    await emitSpeed(0);

    expect(getControl('Cameras')).toBeOnTheScreen();
  });

  test('it blocks hardware back', async () => {
    await press('Contacts');
    await emitSpeed(90);

    await pressHardwareBack();
    await press("I'm a passenger");

    expect(screen.getByRole('heading', { name: 'Contacts' })).toBeOnTheScreen();
  });

  test('it covers an open sheet', async () => {
    await openTab('Settings');
    await press('Units');

    await emitSpeed(90);

    expect(queryControl('Miles')).toBeNull();
    expect(getControl("I'm a passenger")).toBeOnTheScreen();
  });

  test('it does not cover a screen opened from Call for help, and returns afterwards', async () => {
    await emitSpeed(90);

    await press('Call for help', 'Request history');
    expect(screen.queryByText(TITLE)).toBeNull();

    await press('Back', 'Back');
    expect(screen.getByText(TITLE)).toBeOnTheScreen();
  });

  describe('the confirmation', () => {
    beforeEach(async () => {
      await emitSpeed(90);
      await press("I'm a passenger");
    });

    test('holds through a stop and 14 minutes in the background', async () => {
      await emitSpeed(0);
      await suspendApp(14 * MINUTE_MS);

      await emitSpeed(90);

      expect(screen.queryByText(TITLE)).toBeNull();
    });

    test('ends after 15 minutes in the background', async () => {
      await suspendApp(15 * MINUTE_MS);

      await emitSpeed(90);

      expect(screen.getByText(TITLE)).toBeOnTheScreen();
    });

    test('ends with a restart', async () => {
      await restartApp();

      await emitSpeed(90);

      expect(screen.getByText(TITLE)).toBeOnTheScreen();
    });
  });
});
