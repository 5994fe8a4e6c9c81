import { screen } from '@testing-library/react-native';
import { MINUTE_MS, SECOND_MS } from '@/lib/time';
import {
  advanceTime,
  arriveAt,
  createFix,
  D1_KM_41,
  DEFAULT_VEHICLE,
  deliverFix,
  formatSmsCoordinates,
  getControl,
  getDialledNumbers,
  getRowTexts,
  getScreenText,
  getSmsTexts,
  getStoredRecord,
  launchApp,
  phone,
  press,
  pressTwice,
  skipTime,
  suspendApp,
} from '../support';

beforeEach(async () => {
  await launchApp({ vehicles: [DEFAULT_VEHICLE] });
  await arriveAt(D1_KM_41);
  await press('Call for help');
});

describe('a call', () => {
  test('dials the patrol and is recorded with the position', async () => {
    await press('Obstacle', 'Phone the patrol');

    expect(getDialledNumbers()).toEqual(['0800100007']);
    expect(phone.device.hapticCount).toBeGreaterThan(1);
    expect(await getStoredRecord('requests')).toMatchObject([
      { channel: 'phone', incidentType: 'obstacle', road: 'D1', direction: 'A', km: 41.2 },
    ]);
  });

  test('to 112 is recorded too', async () => {
    await press('Injury or fire: 112');

    expect(getDialledNumbers()).toEqual(['112']);
    expect(await getStoredRecord('requests')).toMatchObject([{ recipient: '112' }]);
  });

  test('makes one request for a double tap', async () => {
    await pressTwice('Phone the patrol');

    expect(getDialledNumbers()).toHaveLength(1);
    expect(await getStoredRecord('requests')).toHaveLength(1);
  });

  test('that the dialer rejects shows the number to dial', async () => {
    phone.apps.isFailing = true;

    await press('Phone the patrol');

    expect(screen.getByText('You can also dial 0800 100 007 yourself.')).toBeOnTheScreen();
  });

  test('leaves the road, direction and km readable afterwards', async () => {
    await press('Phone the patrol');
    await suspendApp(3 * MINUTE_MS);

    expect(getScreenText()).toMatch(/D1 \| to Trnava .*about \| km 41\.2 .*GPS · 3 min ago/);
  });

  test('does not lose the direction when the fixes resume', async () => {
    await press('Phone the patrol');
    await suspendApp(12 * MINUTE_MS);

    await deliverFix(D1_KM_41);

    expect(screen.getByText('to Trnava')).toBeOnTheScreen();
    expect(screen.queryByText('Which way were you driving?')).toBeNull();
  });
});

describe('an SMS', () => {
  test('has the text of its preview and goes to the smsCapable contact', async () => {
    await press('Send SMS');

    expect(phone.apps.launches).toMatchObject([{ app: 'composer', target: '+421000000100' }]);
    expect(screen.getByText(getSmsTexts()[0]!)).toBeOnTheScreen();
  });

  test('makes one request for a double tap', async () => {
    phone.apps.composerResult = 'pending';

    await pressTwice('Send SMS');
    await press('Send SMS');

    expect(getSmsTexts()).toHaveLength(1);
    expect(await getStoredRecord('requests')).toMatchObject([{ channel: 'sms', status: 'opened' }]);
  });

  test('can be sent again after a composer that never reported a result', async () => {
    phone.apps.composerResult = 'pending';
    await press('Send SMS');
    await suspendApp(5 * SECOND_MS);

    await press('Send SMS');

    expect(getSmsTexts()).toHaveLength(2);
  });

  test('is marked as cancelled when the composer reports that', async () => {
    phone.apps.composerResult = 'cancelled';

    await press('Send SMS', 'Request history');

    expect(getRowTexts()).toEqual([expect.stringContaining('Cancelled')]);
  });

  test('that cannot open keeps no record, and shows the text, the number and the call', async () => {
    phone.apps.composerResult = 'failure';

    await press('Send SMS');

    expect(getScreenText()).toMatch(/did not go through.*SMS to \+421 000 000 100 \| HELP other/);
    expect(await getStoredRecord('requests')).toEqual([]);
    await press('Phone the patrol');
    expect(getDialledNumbers()).toEqual(['0800100007']);
  });
});

describe('with a fix that is 4 minutes old', () => {
  beforeEach(() => skipTime(4 * MINUTE_MS));

  test('the SMS uses the refreshed fix', async () => {
    phone.location.currentFix = createFix(D1_KM_41, { accuracyM: 5 });

    await press('Send SMS');

    expect(getSmsTexts()).toEqual([expect.stringContaining('±5m D1 A km 41.2')]);
  });

  test('a call from "What to say" stops the SMS that is waiting', async () => {
    await press('Send SMS', 'What to say', 'Phone the patrol');

    await advanceTime(6 * SECOND_MS);

    expect(getSmsTexts()).toEqual([]);
  });

  test('the SMS waits 5 s for a request that never resolves, then states the age', async () => {
    await press('Send SMS');
    await advanceTime(4.9 * SECOND_MS);
    expect(getControl('Locating…')).toBeBusy();
    expect(getSmsTexts()).toEqual([]);

    await advanceTime(0.2 * SECOND_MS);

    expect(getSmsTexts()).toEqual([expect.stringContaining('±8m AGE 4min D1 A km 41.2')]);
  });

  test('a call dials at once and replaces an SMS that is still waiting', async () => {
    await press('Send SMS', 'Phone the patrol');
    expect(getDialledNumbers()).toEqual(['0800100007']);

    await advanceTime(6 * SECOND_MS);

    expect(getSmsTexts()).toEqual([]);
  });

  test('leaving the screen drops an SMS that is still waiting', async () => {
    await press('Send SMS', 'Back');
    await advanceTime(6 * SECOND_MS);

    expect(getSmsTexts()).toEqual([]);
  });
});

test('the screen stays awake only while Call for help is open', async () => {
  expect(phone.device.keepAwakeCount).toBe(1);

  await press('Back');

  expect(phone.device.keepAwakeCount).toBe(0);
});

test('choosing Accident puts 112 first and asks about injuries', async () => {
  await press('Accident');

  expect(getScreenText()).toMatch(/Call 112 \| Is anyone hurt\?.*Send SMS \| Phone the patrol$/);
  await press('Call 112');
  expect(getDialledNumbers()).toEqual(['112']);
});

test('the incident type does not carry over to the next visit', async () => {
  await press('Obstacle', 'Back', 'Call for help');

  expect(getControl('Obstacle')).not.toBeChecked();
});

test('the position is shared as text with the road, km and coordinates', async () => {
  await press('Share my position');

  const text = phone.apps.launches[0]?.text;
  expect(text).toMatch(/D1 to Trnava, about km\s41\.2/);
  expect(text).toContain(formatSmsCoordinates(D1_KM_41).replace(',', ', '));
});

test('"What to say" gives the Slovak script in order, with the translation', async () => {
  await press('Breakdown', 'What to say');

  expect(getScreenText()).toContain(
    [
      'Som na ceste D1. | I am on the D1.',
      'Smer Trnava. | Direction Trnava.',
      'Asi na kilometri 41,2. | At about kilometre 41.2.',
      'Mám poruchu na vozidle. | My vehicle has broken down.',
      "Farba vozidla je červená. | The vehicle's colour is red.",
      'Evidenčné číslo je AB-123CD. | The number plate is AB-123CD.',
    ].join(' | '),
  );
});

test('the safety guide opens from Call for help, with the corridor diagram', async () => {
  await press('Safety guide', 'Emergency corridor');

  expect(screen.getByRole('img', { name: /^Three lanes/ })).toBeOnTheScreen();
  expect(screen.getByText('In the leftmost lane, move to the left.')).toBeOnTheScreen();
});
