import { screen } from '@testing-library/react-native';
import { VALID_FEED_ROWS } from '../../test-support/feedRows';
import {
  arriveAt,
  D1_KM_41,
  getDialledNumbers,
  getMapContent,
  getRowTexts,
  getScreenText,
  getStoredRecord,
  launchApp,
  phone,
  press,
  setOnline,
} from '../support';

const UNOFFICIAL = 'This built-in list is unofficial and may be incomplete.';

describe('on a first launch without a network', () => {
  beforeEach(async () => {
    phone.connectivity.setOnline(false);
    await launchApp();
  });

  test('Charged sections lists and draws the bundled sections', async () => {
    await press('Charged sections');

    expect(getRowTexts()[0]).toBe(
      'D1 | Bratislava-východ – Hričovské Podhradie | km 15.3–187.3 · Vignette · up to 3.5 t',
    );
    expect(getMapContent().lines.length).toBeGreaterThanOrEqual(getRowTexts().length);
  });

  test("the bundled sections are called unofficial until the feed's replace them", async () => {
    await press('Charged sections');
    expect(screen.getByText(UNOFFICIAL)).toBeOnTheScreen();

    await setOnline(true);

    expect(screen.queryByText(UNOFFICIAL)).toBeNull();
  });

  test('the weight switch changes the list and the charge at the position', async () => {
    await arriveAt(D1_KM_41);
    await press('Charged sections');
    expect(screen.getByText('You need a vignette here')).toBeOnTheScreen();

    await press('Over 3.5 t');

    expect(screen.getByText('You pay e-toll here')).toBeOnTheScreen();
    expect(getRowTexts().filter((text) => !text.includes('E-toll'))).toEqual([]);
  });

  test('an unlisted section is never called free', async () => {
    await arriveAt({ road: 'D1', km: 8 });

    await press('Charged sections');

    expect(screen.getByText('No charge listed here. Follow the signs.')).toBeOnTheScreen();
    expect(getScreenText()).not.toMatch(/\bfree\b/i);
  });

  test("the official seller's site opens", async () => {
    await press('Charged sections', 'Official site: eznamka.sk');

    expect(phone.apps.launches).toEqual([{ app: 'url', target: 'https://eznamka.sk' }]);
  });

  test('Contacts has the bundled numbers in groups, with the toll-free marker', async () => {
    await press('Contacts');

    expect(getScreenText()).toContain(
      'Patrol | Motorway patrol, 24 hours | 0800 100 007 | Toll-free | Emergency | European',
    );
  });

  test('the safety guide opens from News', async () => {
    await press('News', 'Safety guide', 'Speed limits');

    expect(screen.getByText('90 km/h on motorways in towns.')).toBeOnTheScreen();
  });
});

describe('Contacts from the feed', () => {
  test('dial the bare number and make no record', async () => {
    await launchApp();

    await press('Contacts', 'Jarovce crossing (Austria)');

    expect(getDialledNumbers()).toEqual(['+421000000301']);
    expect(await getStoredRecord('requests')).toEqual([]);
  });

  test('cannot remove 112 or the patrol, and keep an unknown group as received', async () => {
    phone.feed.bodies.contacts = [
      { ...VALID_FEED_ROWS.contacts, group: 'towing', label: 'Tow truck', phone: '+421000000500' },
    ];
    await launchApp();

    await press('Contacts');

    expect(getScreenText()).toMatch(/0800 100 007.*\| 112 \|.*towing \| Tow truck/);
  });
});

test('News lists dated articles newest first, and each opens', async () => {
  const newsItem = VALID_FEED_ROWS.news;
  phone.feed.bodies.news = [
    { ...newsItem, id: 'older', title: 'Fog', publishedAt: '2027-01-03T13:00:00Z' },
    { ...newsItem, id: 'newer', title: 'Snow', publishedAt: '2027-01-09T13:00:00Z' },
  ];
  await launchApp();

  await press('News');
  expect(getRowTexts()).toEqual([
    '9 Jan 2027, 14:00 | Snow | Slow down.',
    '3 Jan 2027, 14:00 | Fog | Slow down.',
  ]);

  await press('Fog');
  expect(screen.getByRole('heading', { name: 'Fog' })).toBeOnTheScreen();
});
