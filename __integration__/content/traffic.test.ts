import { screen } from '@testing-library/react-native';
import { HOUR_MS, MINUTE_MS } from '@/lib/time';
import { createRestriction } from '../../test-support/announcedItems';
import {
  fireElementEvent,
  getControl,
  getMap,
  getMapContent,
  getRowTexts,
  getRowTitles,
  getScreenText,
  launchApp,
  openTab,
  phone,
  press,
  pressChip,
  pressHardwareBack,
  queryControl,
  setOnline,
  skipTime,
  START_TIME,
  suspendApp,
} from '../support';

const ACCIDENT = 'Left lane closed. Form an emergency corridor.';

function getTimeFromStart(offsetMs: number): string {
  return new Date(START_TIME + offsetMs).toISOString();
}

function getPinIds(): string[] {
  return getMapContent()
    .pins.map(({ id }) => id)
    .sort();
}

async function openTraffic(restrictions?: unknown[]): Promise<void> {
  phone.feed.bodies.restrictions = restrictions;
  await launchApp();
  await openTab('Traffic');
}

describe('with the sample feed', () => {
  beforeEach(() => openTraffic());

  test('an item has the type, section, direction, description, start and expected end', () => {
    expect(getRowTexts()[0]).toBe(
      `Accident | High | D1 | km 64.0–66.5 · to Trenčín | ${ACCIDENT} | Since 10:12 · end not known`,
    );
  });

  test('active items come first, then planned, then ended', () => {
    const phases = getRowTexts().map((text) => /Planned|Ended/.exec(text)?.[0] ?? 'Active');

    expect(phases).toEqual([
      ...Array(7).fill('Active'),
      ...Array(4).fill('Planned'),
      ...Array(2).fill('Ended'),
    ]);
  });

  test('the road and severity filters apply to the list and the map, without a reload', async () => {
    const map = getMap();

    await press('All roads', 'D1');
    await pressChip('High');

    expect(getRowTitles()).toEqual(['Accident', 'Road closed']);
    expect(getPinIds()).toEqual(['r-1033', 'r-1042']);
    expect(getMap() === map).toBe(true);
  });

  test('a filter that matches nothing does not claim that the roads are clear', async () => {
    await press('All roads', 'R6');

    expect(screen.getByText('Nothing matches')).toBeOnTheScreen();
    expect(screen.queryByText('No restrictions reported')).toBeNull();
  });

  test('a pin opens the detail, with its own pin and section on the map', async () => {
    await fireElementEvent(getMap(), 'pinPress', 'r-1042');

    expect(screen.getByText(ACCIDENT)).toBeOnTheScreen();
    expect(getMapContent()).toMatchObject({
      pins: [{ id: 'r-1042', tone: 'danger' }],
      lines: [{ tone: 'danger' }],
    });
  });

  test('the detail lists nearby cameras by distance, and each opens', async () => {
    await press(ACCIDENT);
    expect(getScreenText()).toMatch(/Nearby cameras.*Hlohovec.*Červeník rest area.*Trnava/);

    await press('Hlohovec');

    expect(screen.getByRole('heading', { name: 'Hlohovec' })).toBeOnTheScreen();
  });

  test('the list works when the map cannot load', async () => {
    await fireElementEvent(getMap(), 'error');
    expect(screen.getByText('The map could not load.')).toBeOnTheScreen();

    await press(ACCIDENT);

    expect(screen.getByRole('heading', { name: 'Restriction' })).toBeOnTheScreen();
  });

  test('the map gets its content again after its process ends', async () => {
    const map = getMap();

    await fireElementEvent(map, 'terminate');

    expect(getMap() === map).toBe(false);
    expect(getPinIds()).toHaveLength(13);
  });

  test('hardware back shrinks the expanded map', async () => {
    await press('Expand the map');
    expect(queryControl(ACCIDENT)).toBeNull();

    await pressHardwareBack();

    expect(getControl(ACCIDENT)).toBeOnTheScreen();
  });
});

test('the phase changes with the clock and on resume, with no request', async () => {
  const startsAt = getTimeFromStart(MINUTE_MS);
  await openTraffic([createRestriction('r', { startsAt, endsAt: getTimeFromStart(HOUR_MS) })]);
  await setOnline(false);
  expect(getScreenText()).toMatch(/No restrictions reported.*Planned/);

  await skipTime(2 * MINUTE_MS);
  expect(screen.getByText(/^1 active/)).toBeOnTheScreen();

  await suspendApp(HOUR_MS);
  expect(getRowTexts()).toEqual([expect.stringContaining('Ended')]);
});

test('"No restrictions reported" names the time of the sync', async () => {
  await openTraffic([]);

  expect(getScreenText()).toContain('No restrictions reported | As of 10:40.');
});

test('a rejected row rules out "No restrictions reported"', async () => {
  await openTraffic([createRestriction('r', { status: 'ended' }), { id: 'no-fields' }]);

  expect(screen.getByText('Traffic list is incomplete')).toBeOnTheScreen();
  await openTab('Home');
  expect(screen.getByText('Traffic list is incomplete')).toBeOnTheScreen();
});

test('a row with 0,0 coordinates is listed and has no pin', async () => {
  await openTraffic([createRestriction('r', { lat: 0, lon: 0 })]);

  expect(getRowTexts()).toHaveLength(1);
  expect(getPinIds()).toEqual([]);
});

test("markup in the feed's text is shown as text", async () => {
  const description = '</script><img src=x> {{count}} $t(app.name)';

  await openTraffic([createRestriction('r', { description })]);

  expect(screen.getByText(description)).toBeOnTheScreen();
});
