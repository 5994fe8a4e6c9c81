import { screen, within } from '@testing-library/react-native';
import { MINUTE_MS, SECOND_MS } from '@/lib/time';
import {
  advanceTime,
  arriveAt,
  D1_KM_41,
  deliverFix,
  getControl,
  launchApp,
  phone,
  press,
  pullToRefresh,
  setOnline,
  suspendApp,
} from '../support';

const LISTS = [
  {
    title: 'Traffic',
    tile: 'Map and list',
    item: /^Left lane closed\./,
    empty: 'No restrictions reported',
  },
  { title: 'Cameras', tile: 'Cameras', item: 'Senec', empty: 'No cameras listed' },
  { title: 'Rest areas', tile: 'Rest areas', item: 'Čataj', empty: 'No rest areas listed' },
  { title: 'Tourism', tile: 'Tourism', item: 'Devín Castle', empty: 'No sights listed' },
  { title: 'News', tile: 'News', item: 'Give snow ploughs room', empty: 'No news yet' },
];

describe.each(LISTS)('$title', ({ tile, item, empty }) => {
  test('shows a skeleton while loading, then the content and the count of rejected rows', async () => {
    phone.feed.scenario = 'invalid-rows';
    phone.feed.delayMs = 2 * SECOND_MS;
    await launchApp();
    await press(tile);
    expect(screen.getByRole('progressbar', { name: 'Loading…' })).toBeOnTheScreen();

    await advanceTime(2 * SECOND_MS);

    expect(getControl(item)).toBeOnTheScreen();
    expect(screen.getByText('3 items could not be shown.')).toBeOnTheScreen();
  });

  test('offers a retry when it has never loaded, and says when the result is empty', async () => {
    phone.feed.scenario = 'server-error';
    await launchApp();
    await press(tile);
    expect(screen.getByText('Could not load this')).toBeOnTheScreen();
    expect(screen.queryByText(empty)).toBeNull();

    phone.feed.scenario = 'empty';
    await press('Try again');

    expect(screen.getByText(empty)).toBeOnTheScreen();
  });

  test('shows the cache with its time when offline', async () => {
    await launchApp();
    await setOnline(false);

    await press(tile);

    expect(getControl(item)).toBeOnTheScreen();
    expect(screen.getByText('Offline. Showing what was saved at 10:40.')).toBeOnTheScreen();
  });

  test('says that an open item is no longer available once the feed drops it', async () => {
    await launchApp();
    await press(tile, item);

    phone.feed.scenario = 'empty';
    await suspendApp(6 * MINUTE_MS);
    expect(screen.getByText('No longer available')).toBeOnTheScreen();

    await press('Go back');
    expect(screen.getByText(empty)).toBeOnTheScreen();
  });
});

describe.each(LISTS.filter(({ title }) => ['Cameras', 'Rest areas', 'Tourism'].includes(title)))(
  'the favourites of $title',
  ({ tile, item }) => {
    beforeEach(async () => {
      await launchApp();
      await press(tile);
    });

    test('filter to nothing at first, and "Show all" restores the list', async () => {
      await press('Favourites');
      expect(screen.getByText('Nothing matches')).toBeOnTheScreen();

      await press('Show all');

      expect(getControl(item)).toBeOnTheScreen();
    });

    test("survive their target's absence from the feed", async () => {
      await press(item, 'Favourite', 'Back', 'Favourites');
      phone.feed.scenario = 'empty';
      await pullToRefresh();

      phone.feed.scenario = 'normal';
      await pullToRefresh();

      expect(screen.getAllByLabelText('Favourite')).toHaveLength(1);
      expect(within(getControl(item)).getByLabelText('Favourite')).toBeOnTheScreen();
    });
  },
);

test.each(LISTS.slice(0, 2))(
  'a position update renders no row of $title',
  async ({ tile, item }) => {
    await launchApp();
    await arriveAt(D1_KM_41);
    await press(tile);
    // Each render of a row gives its elements new props objects.
    const previousProps = getControl(item).props;

    await deliverFix({ road: 'D1', km: 41.26 });
    expect(getControl(item).props === previousProps).toBe(true);
  },
);

test('a clock tick that changes no label renders no row of Traffic', async () => {
  const { tile, item } = LISTS[0]!;
  await launchApp();
  await press(tile);
  const previousProps = getControl(item).props;

  await advanceTime(10 * SECOND_MS);

  expect(getControl(item).props === previousProps).toBe(true);
});
