import { screen } from '@testing-library/react-native';
import { MINUTE_MS, SECOND_MS } from '@/lib/time';
import {
  advanceTime,
  arriveAt,
  D1_KM_41,
  deliverFix,
  enterText,
  formatSmsCoordinates,
  getControl,
  getDialledNumbers,
  getRowTexts,
  getScreenText,
  getSmsTexts,
  getStoredRecord,
  launchApp,
  OFF_MOTORWAY,
  press,
  queryControl,
  skipTime,
  type RoadPoint,
} from '../support';

const OFFICIAL_KM: RoadPoint = { road: 'D1', km: 195 };
const UNKNOWN_KM: RoadPoint = { sectionId: 'R2-4', km: 8 };
const OVCIARSKO_PORTAL: RoadPoint = { road: 'D1', km: 189.3 };

beforeEach(async () => {
  await launchApp();
  await press('Call for help');
});

test('the buttons work while no fix has arrived', async () => {
  expect(screen.getByText('Finding your position…')).toBeOnTheScreen();

  await press('Phone the patrol');

  expect(await getStoredRecord('requests')).toMatchObject([
    { lat: null, lon: null, accuracyM: null, road: null, km: null },
  ]);
});

describe('the km', () => {
  test('is "about" on an estimated section, with the neighbouring exits', async () => {
    await arriveAt(D1_KM_41);

    expect(screen.getByRole('heading', { name: 'about km 41.2' })).toBeOnTheScreen();
    expect(screen.getByText('Between exits Senec-východ and Voderady')).toBeOnTheScreen();
  });

  test('is exact on an official section', async () => {
    await arriveAt(OFFICIAL_KM);

    expect(screen.getByLabelText('km 195.0')).toBeOnTheScreen();
  });

  test('is nowhere on an unknown section, and the SMS names the destination', async () => {
    await arriveAt(UNKNOWN_KM);
    expect(getScreenText()).not.toMatch(/km \d/);

    await press('Send SMS', 'Request history');

    expect(getSmsTexts()).toEqual([expect.stringMatching(/±8m R2 smer Lučenec$/)]);
    expect(getRowTexts()).toEqual([expect.stringContaining('R2 | to Lučenec | 48.')]);
  });

  test('is "about" above 100 m accuracy, with a warning that still allows sending', async () => {
    await arriveAt(OFFICIAL_KM);
    await deliverFix(OFFICIAL_KM, { accuracyM: 150 });

    expect(screen.getByLabelText('about km 195.0')).toBeOnTheScreen();
    expect(screen.getByText('Your position is not exact')).toBeOnTheScreen();
    await press('Send SMS');
    expect(getSmsTexts()).toEqual([expect.stringContaining('±150m D1 A km 195.0')]);
  });

  test('and the road are left out above 300 m accuracy', async () => {
    await deliverFix(OFFICIAL_KM, { accuracyM: 400 });

    await press('Send SMS');

    expect(getSmsTexts()).toEqual([`HELP other GPS ${formatSmsCoordinates(OFFICIAL_KM)} ±400m`]);
  });

  test('and the road are left out away from a motorway', async () => {
    await deliverFix(OFF_MOTORWAY);

    await press('Send SMS');

    expect(screen.getByText('Not on a motorway')).toBeOnTheScreen();
    expect(getSmsTexts()).toEqual(['HELP other GPS 48.45000,18.90000 ±8m']);
  });

  test('is dropped once a fix taken while moving is stale', async () => {
    await arriveAt(D1_KM_41, 'A', { speedKmh: 90 });

    await skipTime(40 * SECOND_MS);

    expect(getScreenText()).toMatch(/You have moved since.*GPS · (39|40) s ago/);
    expect(getScreenText()).not.toMatch(/km \d/);
  });
});

test('a fix no longer counts after 10 minutes', async () => {
  await arriveAt(D1_KM_41);

  await skipTime(10.5 * MINUTE_MS);

  expect(screen.getByText('HELP other My location (road, direction, km):')).toBeOnTheScreen();
});

describe('an unknown direction', () => {
  beforeEach(() => deliverFix(D1_KM_41));

  test('is asked at once, and the answer goes into the SMS', async () => {
    expect(screen.getByText('Which way were you driving?')).toBeOnTheScreen();
    expect(getControl('to Trnava')).toBeOnTheScreen();

    await press('to Bratislava', 'Send SMS');

    expect(getSmsTexts()).toEqual([expect.stringContaining('D1 B km 41.2')]);
  });

  test('is asked once more by Send SMS', async () => {
    await press('Send SMS');
    expect(getSmsTexts()).toEqual([]);

    await press('to Trnava');

    expect(getSmsTexts()).toEqual([expect.stringContaining('D1 A km 41.2')]);
  });

  test('is left out of the SMS after "Not sure"', async () => {
    await press('Send SMS', 'Not sure');

    expect(getSmsTexts()).toEqual([expect.stringContaining('D1 km 41.2')]);
  });
});

test('a chosen direction wins until the car moves on', async () => {
  await arriveAt(D1_KM_41);
  await press('Change', 'to Bratislava');

  await advanceTime(5 * SECOND_MS);
  await deliverFix(D1_KM_41);
  expect(screen.getByText('to Bratislava')).toBeOnTheScreen();

  await advanceTime(5 * SECOND_MS);
  await deliverFix({ road: 'D1', km: 41.3 }, { speedKmh: 70 });
  expect(screen.getByText('to Trnava')).toBeOnTheScreen();
});

test('the road can be changed where two roads are close', async () => {
  await arriveAt({ road: 'D1', km: 49.8 });

  await press('Change', 'to Nitra', 'Send SMS');

  expect(getSmsTexts()).toEqual([expect.stringContaining('±8m R1 A km')]);
});

test('a km entered by hand replaces the measured one until "Use GPS"', async () => {
  await arriveAt(D1_KM_41);
  await press('Change', 'Enter the km marker by hand');

  await enterText('Kilometre marker', '42');
  expect(screen.getByText(/^HELP other GPS .* D1 A km 42\.0$/)).toBeOnTheScreen();

  await press('Use GPS');
  expect(screen.getByText(/^HELP other GPS .* D1 A km 41\.2$/)).toBeOnTheScreen();
});

test('a km entered by hand is dropped after the car has moved on', async () => {
  await arriveAt(D1_KM_41);
  await press('Change', 'Enter the km marker by hand');
  await enterText('Kilometre marker', '42');
  await skipTime(20 * MINUTE_MS);

  await arriveAt({ road: 'D1', km: 80 });

  expect(screen.getByText(/^HELP other GPS .* D1 A km 80\.0$/)).toBeOnTheScreen();
});

describe('in a tunnel without fixes', () => {
  beforeEach(async () => {
    await arriveAt(OVCIARSKO_PORTAL, 'A', { speedKmh: 90 });
    await skipTime(20.2 * MINUTE_MS);
  });

  test('the screen names the tunnel and the direction, with the age of the fix', () => {
    expect(getScreenText()).toMatch(/D1 \| to Martin .*Ovčiarsko tunnel.*GPS · 20 min ago/);
  });

  test("the tunnel's safety steps replace the roadside ones", async () => {
    expect(queryControl('Wait behind the barrier')).toBeNull();

    await press('Use the SOS cabin');

    expect(screen.getByText('Never turn round in a tunnel.')).toBeOnTheScreen();
  });

  test('the SMS has the tunnel in place of the km', async () => {
    await press('Send SMS');
    await advanceTime(5 * SECOND_MS);

    expect(getSmsTexts()).toEqual([expect.stringMatching(/AGE 20min D1 A TUNNEL Ovčiarsko$/)]);
  });

  test('the fix no longer counts after an hour', async () => {
    await skipTime(41 * MINUTE_MS);

    expect(screen.queryByText('Ovčiarsko tunnel')).toBeNull();
  });
});

describe("on another operator's section", () => {
  test('the operator is named and its number dials', async () => {
    await arriveAt({ road: 'R7', km: 15 });

    await press('D4R7 runs this section');

    expect(getDialledNumbers()).toEqual(['+421000000201']);
  });

  test('without a number in the contacts, the screen points to the patrol', async () => {
    await arriveAt({ road: 'R1', km: 60 });

    expect(getScreenText()).toContain('PR1BINA runs this section | Phone the patrol, and');
  });
});

test("abroad, 112 replaces the patrol's call and SMS, and the screen says why", async () => {
  await deliverFix({ lat: 48.2082, lon: 16.3738 });

  expect(screen.getByText(/may reach another service outside Slovakia/)).toBeOnTheScreen();
  expect(queryControl('Phone the patrol')).toBeNull();
  expect(queryControl('Send SMS')).toBeNull();
  await press('Call 112');
  expect(getDialledNumbers()).toEqual(['112']);
});
