import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createFeedItem } from '../../test-support/feedItems';
import {
  arriveAt,
  createFavourite,
  D1_KM_41,
  fireElementEvent,
  getMap,
  getMapContent,
  getRowTexts,
  getRowTitles,
  getScreenText,
  launchApp,
  phone,
  press,
  pressChip,
  queryControl,
} from '../support';

const NAVIGATION_URL_PREFIX =
  Platform.OS === 'ios' ? 'https://maps.apple.com/?daddr=' : 'geo:0,0?q=';

describe('Rest areas', () => {
  beforeEach(() => launchApp());

  test("start at the road's start without a position", async () => {
    await press('Rest areas');

    expect(screen.getByText('From the start of the road')).toBeOnTheScreen();
    expect(getRowTitles().slice(0, 3)).toEqual(['Zlaté piesky', 'Čataj', 'Zeleneč']);
  });

  test('combine the filters with AND, in the list and on the map', async () => {
    await press('Rest areas');

    await pressChip('Shower');
    await pressChip('Restaurant');

    expect(getRowTitles()).toEqual(['Červeník']);
    expect(getMapContent().pins).toMatchObject([{ id: 'rest-area-cervenik-a' }]);
  });

  test('can be reversed from the position', async () => {
    await arriveAt(D1_KM_41);

    await press('Rest areas', 'Reverse direction');

    expect(getRowTitles().slice(0, 4)).toEqual(['Čataj', 'Zlaté piesky', 'Behind you', 'Zeleneč']);
  });

  test('mark a distance across the gap in the D1 as approximate', async () => {
    await arriveAt({ road: 'D1', km: 220 });

    await press('Rest areas');

    expect(getRowTexts().slice(0, 2)).toEqual([
      expect.stringMatching(/^Turčianska Štiavnička .*\| 3\.6 km \| ahead/),
      expect.stringMatching(/^Ivachnová .*\| ≈38 km \| ahead/),
    ]);
  });
});

describe("a rest area's detail", () => {
  beforeEach(async () => {
    await launchApp();
    await press('Rest areas');
    await fireElementEvent(getMap(), 'pinPress', 'rest-area-zelenec-a');
  });

  test('has the km, direction, opening, services, following stops and camera', () => {
    const text = getScreenText();

    expect(text).toContain(
      'Zeleneč | D1 | km 47.8 · to Trnava | Open 24 h | Fuel | EV charging | Restaurant | Toilets',
    );
    expect(text).toContain('Next rest area | Červeník | 21 km');
    expect(text).toContain('Camera at this rest area | Zeleneč rest area');
  });

  test("Navigate opens the platform's maps URL", async () => {
    await press('Navigate');

    expect(phone.apps.launches).toEqual([
      { app: 'url', target: `${NAVIGATION_URL_PREFIX}48.32550,17.60931` },
    ]);
  });

  test('Navigate shows the coordinates when no maps app opens', async () => {
    phone.apps.isFailing = true;

    await press('Navigate');

    expect(getScreenText()).toMatch(/No maps app opened.*48\.32550, 17\.60931/);
  });
});

test('a rest area shows an unknown service as received', async () => {
  phone.feed.bodies['rest-areas'] = [createFeedItem('rest-areas', { services: ['playground'] })];
  await launchApp();

  await press('Rest areas', 'Zeleneč');

  expect(screen.getByText('playground')).toBeOnTheScreen();
});

test('a sight with no image and no coordinates opens, without Navigate', async () => {
  phone.feed.bodies.sites = [createFeedItem('sites', { imageUrl: null })];
  await launchApp();

  await press('Tourism', 'Beckov Castle');

  expect(screen.getByText('Ruins on a cliff.')).toBeOnTheScreen();
  expect(queryControl('Navigate')).toBeNull();
});

describe('Tourism', () => {
  beforeEach(() => launchApp());

  test('without a position has no distances and no distance filter', async () => {
    await press('Tourism');

    expect(screen.getByText('Distances need your position')).toBeOnTheScreen();
    expect(queryControl('Any distance')).toBeNull();
    expect(getRowTexts()[0]).toBe('Bratislava Castle | Castle');
  });

  test('filters by category and distance, nearest first', async () => {
    await arriveAt({ road: 'D1', km: 110 });
    await press('Tourism');

    await pressChip('Castle');
    await press('Any distance', 'Within 25 km');

    expect(getRowTitles()).toEqual(['Beckov Castle', 'Čachtice Castle', 'Trenčín Castle']);
  });

  test('a detail has the nearest exit, a pin and Navigate', async () => {
    await press('Tourism', 'Beckov Castle', 'Navigate');

    expect(getScreenText()).toContain('Nearest exit | D1 106 Nové Mesto nad Váhom');
    expect(getMapContent().pins).toMatchObject([{ lat: 48.7906, lon: 17.8983 }]);
    expect(phone.apps.launches).toEqual([
      { app: 'url', target: `${NAVIGATION_URL_PREFIX}48.79060,17.89830` },
    ]);
  });
});

test('a favourite rest area on another route is listed with its road and direction', async () => {
  phone.feed.bodies['rest-areas'] = [
    createFeedItem('rest-areas', {
      id: 'sekule',
      name: 'Sekule',
      road: 'D2',
      direction: 'B',
      km: 12,
      lat: null,
      lon: null,
    }),
  ];
  await launchApp({ favourites: [createFavourite('rest_area', 'sekule')] });

  await press('Rest areas', 'Favourites');

  expect(getRowTexts()).toEqual([
    'Other roads and directions',
    expect.stringContaining('D2 | to Brno'),
  ]);
});
