import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '@/lib/time';
import {
  arriveAt,
  D1_KM_41,
  fireElementEvent,
  getControl,
  getList,
  getRowTexts,
  getScreenText,
  launchApp,
  openTab,
  press,
  pressChip,
  setOnline,
  shiftClock,
} from '../support';

function scrollList(y: number): Promise<void> {
  return fireElementEvent(getList(), 'scroll', { nativeEvent: { contentOffset: { x: 0, y } } });
}

beforeEach(() => launchApp());

test('Home has the next exit, restrictions ahead, next rest area and charge', async () => {
  await arriveAt(D1_KM_41);

  expect(getScreenText()).toMatch(
    /D1 \| to Trnava .*Next exit Voderady, 2\.4 km.*3 ahead of you.*Next in 6\.6 km.*Vignette here/,
  );
});

describe('at D1 km 41.2 towards Trnava', () => {
  beforeEach(async () => {
    await arriveAt(D1_KM_41);
    await openTab('Ahead');
  });

  test('the timeline has every kind of item in driving order, with distances', () => {
    expect(getRowTexts().slice(0, 7)).toEqual([
      expect.stringContaining('2.4 | km | Exit 44 Voderady'),
      expect.stringContaining('6.6 | km | Zeleneč rest area'),
      expect.stringContaining('6.6 | km | Camera Zeleneč rest area'),
      expect.stringContaining('8.6 | km | Exit 50 Trnava'),
      expect.stringContaining('8.6 | km | Camera Trnava'),
      expect.stringContaining('22 | km | Camera Hlohovec'),
      expect.stringContaining('23 | km | Accident'),
    ]);
  });

  test.each([
    ['Traffic', /Accident|Roadworks|Weather/],
    ['Stops', /\| km \| [^|]+ rest area \| km/],
    ['Cameras', /\| Camera /],
    ['Exits', /\| Exit /],
  ])('the chip %s keeps only its kind', async (chipName, pattern) => {
    await pressChip(chipName);

    expect(getRowTexts().length).toBeGreaterThan(2);
    expect(getRowTexts().filter((text) => !pattern.test(text))).toEqual([]);
  });

  test('an item opens its detail', async () => {
    await press('Zeleneč rest area');

    expect(screen.getByRole('heading', { name: 'Rest area' })).toBeOnTheScreen();
  });

  test('it works offline from the cache', async () => {
    await setOnline(false);

    expect(getControl('Accident')).toBeOnTheScreen();
    expect(screen.getByText(/^Offline\. Showing what was saved/)).toBeOnTheScreen();
  });

  test('another road, direction and exit can be chosen, until "Follow my position"', async () => {
    await press(/^Your position/, 'D2', 'to Brno', 'Stupava');
    expect(getScreenText()).toContain('D2 | to Brno | From Stupava');

    await press(/^From Stupava/, 'Follow my position');

    expect(getScreenText()).toContain('D1 | to Trnava | Your position · about km 41.2');
  });

  test.each([
    {
      gesture: 'a touch',
      startGesture: () => fireElementEvent(getList(), 'touchStart'),
      endGesture: () => fireElementEvent(getList(), 'touchEnd'),
    },
    { gesture: 'a scroll', startGesture: () => scrollList(30), endGesture: () => scrollList(0) },
  ])('a passed row keeps its position during $gesture', async ({ startGesture, endGesture }) => {
    await startGesture();
    shiftClock(2 * MINUTE_MS);
    await arriveAt({ road: 'D1', km: 44 });
    expect(getRowTexts()[0]).toContain('Passed | Exit 44 Voderady');

    await endGesture();

    expect(getRowTexts()[0]).toContain('3.8 | km | Zeleneč rest area');
  });
});

test('a restriction that the car is inside comes first', async () => {
  await arriveAt({ road: 'D1', km: 65 });

  await openTab('Ahead');

  expect(getRowTexts()[0]).toMatch(/^Now \| Accident/);
});

test('the timeline shows the gap in the motorway and the end of the charged section', async () => {
  await arriveAt({ road: 'D1', km: 226 });

  await openTab('Ahead');

  expect(getScreenText()).toMatch(
    /vignette section ends.*Gap in the motorway \| Resumes after ≈14/,
  );
});

test('a section without km says so', async () => {
  await arriveAt({ sectionId: 'R2-4', km: 5 });

  await openTab('Ahead');

  expect(screen.getByText(/^This section has no km data/)).toBeOnTheScreen();
});
