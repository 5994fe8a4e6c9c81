import { screen } from '@testing-library/react-native';
import { FEED_ENDPOINTS, type FeedEndpoint } from '@/lib/feed/types';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/lib/time';
import { createNewsItem } from '../../test-support/announcedItems';
import {
  advanceTime,
  getControl,
  getElementText,
  launchApp,
  moveToBackground,
  moveToForeground,
  openTab,
  phone,
  press,
  pullToRefresh,
  restartApp,
  setOnline,
  setUpFeedServer,
  shiftClock,
  skipTime,
  suspendApp,
} from '../support';

const ACTIVE_COUNT = '7 active restrictions';

function getRequestCount(endpoint: FeedEndpoint): number {
  return phone.feed.requestedEndpoints.filter((name) => name === endpoint).length;
}

function getFailureToastCount(): number {
  return phone.system.announcements.filter((text) => text === 'Could not update').length;
}

/** The cache is written at most once a second. */
function waitForCacheWrite(): Promise<void> {
  return advanceTime(2 * SECOND_MS);
}

test('leaving a screen does not cancel the first sync of its list', async () => {
  phone.feed.delayMs = 3 * SECOND_MS;
  await launchApp();

  await press('News', 'Back');
  await advanceTime(4 * SECOND_MS);
  await press('News');

  expect(getControl('Give snow ploughs room')).toBeOnTheScreen();
});

describe('after a successful launch', () => {
  beforeEach(async () => {
    await launchApp();
    await waitForCacheWrite();
  });

  test('each endpoint was requested once, and Home has the count and the time', () => {
    expect([...phone.feed.requestedEndpoints].sort()).toEqual([...FEED_ENDPOINTS].sort());
    expect(getElementText(getControl(ACTIVE_COUNT))).toBe(`${ACTIVE_COUNT} | Updated 10:40`);
  });

  test('the cache survives a failed sync and a restart', async () => {
    phone.feed.scenario = 'server-error';
    phone.feed.bodies.news = [];
    await pullToRefresh();
    await waitForCacheWrite();

    await restartApp(20.5 * MINUTE_MS);

    expect(getControl(ACTIVE_COUNT)).toHaveTextContent(/Last synced 20 min ago/);
  });

  test('a partial sync after a failed read keeps the other stored lists', async () => {
    phone.feed.scenario = 'server-error';
    phone.feed.bodies.news = [];
    const { getItem } = phone.storage;
    phone.storage.getItem = (key) => {
      if (key !== 'cache/feed') return getItem(key);
      phone.storage.getItem = getItem;
      return Promise.reject(new Error('Simulated read failure'));
    };
    await restartApp();
    await waitForCacheWrite();

    await restartApp();

    expect(getControl(ACTIVE_COUNT)).toBeOnTheScreen();
  });

  test('the cache survives a week offline', async () => {
    await setOnline(false);

    await restartApp(7.5 * DAY_MS);
    await restartApp();

    expect(screen.getByText('Last synced 7 days ago')).toBeOnTheScreen();
    await press('News');
    expect(getControl('Give snow ploughs room')).toBeOnTheScreen();
  });

  test('the cache survives a launch at which it cannot be read', async () => {
    const { getItem } = phone.storage;
    phone.storage.getItem = (key) =>
      key === 'cache/feed' ? Promise.reject(new Error('Simulated read failure')) : getItem(key);
    await setOnline(false);
    await restartApp();
    expect(screen.getByText('Traffic not loaded')).toBeOnTheScreen();

    phone.storage.getItem = getItem;
    await restartApp();

    expect(screen.getByText(ACTIVE_COUNT)).toBeOnTheScreen();
  });

  test("Home shows the restrictions' own sync time", async () => {
    phone.feed.bodies.restrictions = new Error('Simulated failure');

    await suspendApp(8.5 * MINUTE_MS);

    expect(screen.getByText('Last synced 8 min ago')).toBeOnTheScreen();
  });

  test('each failed refresh shows one toast', async () => {
    phone.feed.scenario = 'server-error';

    await pullToRefresh();
    expect(screen.getByText('Could not update')).toBeOnTheScreen();
    expect(getFailureToastCount()).toBe(1);

    await advanceTime(6 * SECOND_MS);
    expect(screen.queryByText('Could not update')).toBeNull();
    await pullToRefresh();
    expect(getFailureToastCount()).toBe(2);
  });

  test('a resume syncs only stale lists', async () => {
    await suspendApp(4 * MINUTE_MS);
    expect(getRequestCount('restrictions')).toBe(1);

    await suspendApp(2 * MINUTE_MS);
    expect(getRequestCount('restrictions')).toBe(2);
  });

  test('a reconnect syncs stale lists', async () => {
    await setOnline(false);
    await skipTime(6 * MINUTE_MS);

    await setOnline(true);

    expect(screen.getByText('Updated 10:46')).toBeOnTheScreen();
  });

  test('a refresh still fetches after the clock was set back', async () => {
    shiftClock(-HOUR_MS);
    phone.feed.scenario = 'empty';

    await pullToRefresh();

    expect(screen.getByText('No restrictions reported')).toBeOnTheScreen();
  });
});

test('an oversized list is left out of the stored cache, and the others are kept', async () => {
  const body = 'x'.repeat(1000);
  phone.feed.bodies.news = Array.from({ length: 1600 }, (_, index) =>
    createNewsItem(`news-${index}`, { body }),
  );
  await launchApp();
  await waitForCacheWrite();
  await setOnline(false);

  await restartApp();

  expect(Buffer.byteLength(phone.storage.values.get('cache/feed')!)).toBeLessThan(1_500_000);
  expect(screen.getByText(ACTIVE_COUNT)).toBeOnTheScreen();
  await press('News');
  expect(screen.getByText('You are offline')).toBeOnTheScreen();
});

describe.each([
  { endpoint: 'restrictions', intervalMs: 5 * MINUTE_MS, openScreen: () => openTab('Traffic') },
  { endpoint: 'cameras', intervalMs: MINUTE_MS, openScreen: () => press('Cameras') },
] as const)('polling of $endpoint', ({ endpoint, intervalMs, openScreen }) => {
  beforeEach(async () => {
    phone.feed.scenario = 'empty';
    await launchApp();
    await openScreen();
  });

  test(`requests every ${intervalMs} ms`, async () => {
    await advanceTime(intervalMs - SECOND_MS);
    expect(getRequestCount(endpoint)).toBe(1);

    await advanceTime(2 * SECOND_MS);
    expect(getRequestCount(endpoint)).toBe(2);
  });

  test('stops in the background and catches up on resume', async () => {
    await moveToBackground();
    await advanceTime(intervalMs + SECOND_MS);
    expect(getRequestCount(endpoint)).toBe(1);

    await moveToForeground();
    expect(getRequestCount(endpoint)).toBe(2);
  });

  test('stops under another screen', async () => {
    await press('Call for help');

    await advanceTime(intervalMs + SECOND_MS);

    expect(getRequestCount(endpoint)).toBe(1);
  });
});

describe('against the stand-in server', () => {
  setUpFeedServer();
  beforeEach(() => launchApp());

  test.each(['server-error', 'html-page'] as const)('%s keeps the cache', async (scenario) => {
    phone.feed.scenario = scenario;

    await pullToRefresh();

    expect(screen.getByText('Could not update')).toBeOnTheScreen();
    expect(screen.getByText(ACTIVE_COUNT)).toBeOnTheScreen();
  });

  test('a slow response fails after 10 s and keeps the cache', async () => {
    phone.feed.scenario = 'slow';
    await pullToRefresh();

    await advanceTime(9 * SECOND_MS);
    expect(getFailureToastCount()).toBe(0);
    await advanceTime(SECOND_MS);

    expect(getFailureToastCount()).toBe(1);
    expect(screen.getByText(ACTIVE_COUNT)).toBeOnTheScreen();
  });
});
