import { screen } from '@testing-library/react-native';
import { MINUTE_MS, SECOND_MS } from '@/lib/time';
import {
  advanceTime,
  arriveAt,
  createFix,
  D1_KM_41,
  deliverFix,
  enterText,
  getRowTexts,
  getSmsTexts,
  launchApp,
  phone,
  press,
  skipTime,
} from '../support';

const D1_KM_52 = { road: 'D1', km: 52 };

beforeEach(async () => {
  await launchApp();
  await press('Call for help');
});

describe('Send SMS asks for the direction', () => {
  test('when the first fix arrives during its refresh', async () => {
    phone.location.currentFix = createFix(D1_KM_41);

    await press('Send SMS', 'to Trnava');

    expect(getSmsTexts()).toEqual([expect.stringContaining('D1 A km 41.2')]);
  });

  test('when the refreshed fix is too far away to keep the known one', async () => {
    await arriveAt(D1_KM_41);
    await skipTime(8 * MINUTE_MS);
    phone.location.currentFix = createFix(D1_KM_52);

    await press('Send SMS', 'to Trenčín');

    expect(getSmsTexts()).toEqual([expect.stringContaining('D1 A km 52.0')]);
  });
});

test('the direction question does not start a second refresh', async () => {
  await deliverFix(D1_KM_41);
  await skipTime(2 * MINUTE_MS);
  await press('Send SMS');
  await advanceTime(5 * SECOND_MS);

  await press('Not sure');

  expect(getSmsTexts()).toEqual([expect.stringContaining('AGE 2min D1 km 41.2')]);
});

describe('a km entered over a stale fix', () => {
  beforeEach(async () => {
    await arriveAt(D1_KM_41);
    await skipTime(8 * MINUTE_MS);
    await press('Change', 'Enter the km marker by hand');
    await enterText('Kilometre marker', '52');
  });

  test('stays while that fix ages', async () => {
    await advanceTime(5 * SECOND_MS);

    expect(screen.getByText(/^HELP other GPS .* D1 A km 52\.0$/)).toBeOnTheScreen();
  });

  test('stays when a new fix agrees with it', async () => {
    await deliverFix(D1_KM_52, { accuracyM: 600 });

    expect(screen.getByText(/^HELP other GPS .* ±600m D1 A km 52\.0$/)).toBeOnTheScreen();
  });
});

describe('a road and direction entered with no km', () => {
  beforeEach(async () => {
    await press('Road', 'D1', 'Towards', 'to Bratislava');
    await deliverFix(D1_KM_41);
  });

  test('take the km of a later fix into the SMS', () => {
    expect(screen.getByText(/^HELP other GPS .* D1 B km 41\.2$/)).toBeOnTheScreen();
  });

  test('show that km as an estimate in the empty field', () => {
    expect(screen.getByPlaceholderText('≈41.2')).toBeOnTheScreen();
  });
});

test('the history gives the age of a fix that was stale at the time of the call', async () => {
  await arriveAt(D1_KM_41);
  await skipTime(8 * MINUTE_MS);

  await press('Phone the patrol', 'Request history');

  expect(getRowTexts()).toEqual([expect.stringContaining('±8 m · measured 8 min earlier')]);
});
