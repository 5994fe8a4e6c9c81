import { screen } from '@testing-library/react-native';
import type { Camera } from '@/lib/feed/types';
import { MINUTE_MS, SECOND_MS } from '@/lib/time';
import { VALID_FEED_ROWS } from '../../test-support/feedRows';
import {
  advanceTime,
  fireElementEvent,
  getControl,
  getElementText,
  getScreenText,
  getStoredRecord,
  launchApp,
  phone,
  press,
  setOnline,
  skipTime,
  type ScreenElement,
} from '../support';

function serveCamera(ageMs: number, overrides: Partial<Camera> = {}): void {
  const capturedAt = new Date(Date.now() - ageMs).toISOString();
  phone.feed.bodies.cameras = [{ ...VALID_FEED_ROWS.cameras, capturedAt, ...overrides }];
}

/** The image on screen first, then a newer one that is loading. */
function getImages(): ScreenElement[] {
  return screen.queryAllByLabelText(/^View from the camera/);
}

function finishImageRequest(eventName: 'load' | 'error'): Promise<void> {
  return fireElementEvent(getImages().at(-1)!, eventName, { nativeEvent: {} });
}

async function openCamera(ageMs: number, overrides?: Partial<Camera>): Promise<void> {
  serveCamera(ageMs, overrides);
  await launchApp();
  await press('Cameras', 'Trnava');
}

describe('when a refresh brings a newer capture', () => {
  beforeEach(async () => {
    await openCamera(20 * MINUTE_MS);
    await finishImageRequest('load');
    serveCamera(-MINUTE_MS);
    await advanceTime(61 * SECOND_MS);
  });

  test('the old image and its age stay until the new one has loaded', async () => {
    const [oldUrl, newUrl] = getImages().map((image) => image.props.source[0].uri);
    expect(newUrl).not.toBe(oldUrl);
    expect(getScreenText()).toMatch(/Old image.*Taken 2[01] min ago/);

    await finishImageRequest('load');

    expect(getImages().map((image) => image.props.source[0].uri)).toEqual([newUrl]);
    expect(screen.getByText(/^Taken just now/)).toBeOnTheScreen();
    expect(screen.queryByText('Old image')).toBeNull();
  });

  test('the old image and its age stay when the new one fails', async () => {
    await finishImageRequest('error');

    expect(getImages()).toHaveLength(1);
    expect(getScreenText()).toMatch(/Old image.*Taken 2[01] min ago/);
  });
});

test('a capture time in the future gives no negative age', async () => {
  await openCamera(-10 * MINUTE_MS);

  expect(screen.getByText(/^Taken just now/)).toBeOnTheScreen();
});

test('an offline camera says so and requests no image', async () => {
  await openCamera(0, { online: false });

  expect(screen.getByText('Camera offline')).toBeOnTheScreen();
  expect(getImages()).toHaveLength(0);
});

test('an offline phone says so, and the image returns with the connection', async () => {
  await openCamera(0);

  await setOnline(false);
  expect(screen.getByText('You are offline')).toBeOnTheScreen();

  await setOnline(true);
  expect(getImages()).toHaveLength(1);
});

test('a failed image says so, has no age, and can be retried', async () => {
  await openCamera(0);

  await finishImageRequest('error');
  expect(screen.getByText('Image did not load')).toBeOnTheScreen();
  expect(screen.queryByText(/^Taken/)).toBeNull();

  await press('Try again');
  expect(getImages()).toHaveLength(1);
});

test('a favourite can be removed again', async () => {
  await openCamera(0);

  await press('Favourite');
  expect(getControl('Favourite')).toBeChecked();

  await press('Favourite');
  expect(await getStoredRecord('favourites')).toEqual([]);
});

test('a thumbnail is marked old once its image is over 15 minutes old', async () => {
  serveCamera(14 * MINUTE_MS);
  await launchApp();
  await press('Cameras');
  expect(getElementText(getControl('Trnava'))).toBe('Trnava | km 49.8 · 14 min ago');

  await skipTime(1.5 * MINUTE_MS);

  expect(getElementText(getControl('Trnava'))).toBe('Old image | Trnava | km 49.8 · 15 min ago');
});

test('Next and Previous follow the road', async () => {
  await launchApp();
  await press('Cameras', 'Senec');

  await press(/^Next camera/);
  expect(screen.getByRole('heading', { name: 'Zeleneč rest area' })).toBeOnTheScreen();

  await press(/^Previous camera/);
  expect(screen.getByRole('heading', { name: 'Senec' })).toBeOnTheScreen();
});

test('of 300 cameras, only those near the viewport request a thumbnail', async () => {
  phone.feed.scenario = 'tenfold';
  await launchApp();

  await press('Cameras');

  expect(getImages().length).toBeGreaterThan(0);
  expect(getImages().length).toBeLessThan(50);
});
