import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '@/lib/time';
import {
  arriveAt,
  D1_KM_41,
  getControl,
  getRowTexts,
  getRowTitles,
  launchApp,
  openTab,
  phone,
  press,
  pressChip,
  pullToRefresh,
  queryControl,
  setOnline,
  setUpFeedServer,
  skipTime,
} from '../support';

setUpFeedServer();

test('check 6: offline traffic', async () => {
  await launchApp();
  await setOnline(false);
  await skipTime(12 * MINUTE_MS);
  expect(screen.getByText('Offline')).toBeOnTheScreen();

  await openTab('Traffic');

  expect(screen.getByText('Left lane closed. Form an emergency corridor.')).toBeOnTheScreen();
  expect(screen.getByText('Offline. Showing what was saved at 10:40.')).toBeOnTheScreen();
  expect(screen.getByText(/Last synced 1[12] min ago/)).toBeOnTheScreen();
});

test('check 7: ended restriction', async () => {
  const description = 'Right lane closed for pothole repairs.';
  await launchApp();
  await openTab('Traffic');

  // The restriction has the status `active`, and its `endsAt` is 10 minutes ago.
  phone.feed.scenario = 'ended-restriction';
  await pullToRefresh();

  expect(getControl(description)).toHaveTextContent(/Ended/);
  await skipTime(49 * MINUTE_MS);
  expect(getControl(description)).toHaveTextContent(/Ended/);
  await skipTime(2 * MINUTE_MS);
  expect(queryControl(description)).toBeNull();
});

test('check 8: camera age', async () => {
  phone.feed.scenario = 'old-images';
  await launchApp();

  await press('Cameras', 'Senec');

  expect(screen.getByText('Old image')).toBeOnTheScreen();
  expect(screen.getByText(/^Taken 20 min ago/)).toBeOnTheScreen();
});

test.each([
  {
    direction: 'A',
    ahead: ['Hrádok', 'Sverepec', 'Ivachnová', 'Štrba', 'Janovík'],
    behind: ['Červeník', 'Zeleneč', 'Zlaté piesky'],
    firstDistance: '19 km',
  },
  {
    direction: 'B',
    ahead: ['Červeník'],
    behind: ['Hrádok', 'Zamarovce', 'Hybe', 'Malý Šariš', 'Janovík'],
    firstDistance: '13 km',
  },
] as const)(
  'check 9: rest area filter, direction $direction',
  async ({ direction, ahead, behind, firstDistance }) => {
    await launchApp();
    await arriveAt({ road: 'D1', km: 80 }, direction);

    await press('Rest areas');
    await pressChip('EV charging');

    expect(getRowTitles()).toEqual([...ahead, 'Behind you', ...behind]);
    expect(getRowTexts()[0]).toContain(`${firstDistance} | ahead`);
  },
);

test('check 10: motion overlay', async () => {
  await launchApp();
  await press('Cameras');

  await arriveAt(D1_KM_41, 'A', { speedKmh: 50 });
  expect(screen.getByText('For passengers only')).toBeOnTheScreen();

  await press('Call for help');
  expect(screen.queryByText('For passengers only')).toBeNull();
  expect(getControl('Phone the patrol')).toBeOnTheScreen();
});
