import { getNavigationUrl, getShareUrl } from './mapUrls';

const TARGET = { lat: 48.302134, lon: 17.5 };

it.each([
  ['ios', 'https://maps.apple.com/?daddr=48.30213,17.50000'],
  ['android', 'geo:0,0?q=48.30213,17.50000'],
])('opens the maps app of %s', (platform, expectedUrl) => {
  expect(getNavigationUrl(TARGET, platform)).toBe(expectedUrl);
});

it('shares a link with a marker at the point', () => {
  expect(getShareUrl(TARGET)).toContain('?mlat=48.30213&mlon=17.50000');
});
