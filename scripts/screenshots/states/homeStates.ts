import type { AppState } from './types';

export const HOME_STATES: AppState[] = [
  { name: 'notice', settings: { safetyAccepted: false }, expected: 'notice.accept' },
  { name: 'home', expected: 'home.aheadCount' },
  {
    name: 'home--end',
    steps: [{ waitFor: 'home.aheadCount' }, { scrollTo: 'news.title' }],
    expected: 'news.title',
  },
  { name: 'home--locating', controls: { position: 'no-fix' }, expected: 'home.locatingHint' },
  {
    name: 'home--off-motorway',
    controls: { position: 'off-motorway' },
    expected: 'position.offMotorway',
  },
  { name: 'home--abroad', controls: { position: 'abroad' }, expected: 'position.abroad' },
  { name: 'home--tunnel', controls: { position: 'tunnel' }, expected: 'position.tunnelNoSignal' },
  { name: 'home--no-km', controls: { road: 'R2', km: '3' }, expected: 'road.noKm' },
  {
    name: 'home--direction-unknown',
    controls: { direction: 'unknown' },
    expected: 'road.directionUnknown',
  },
  { name: 'home--stale-fix', controls: { fixAge: '4-minutes' }, expected: 'age.minutes' },
  { name: 'home--location-off', controls: { locationAccess: 'denied' }, expected: 'location.off' },
  {
    name: 'home--approximate',
    controls: { locationAccess: 'approximate' },
    expected: 'location.approximate',
  },
  { name: 'home--loading', controls: { feed: 'slow' }, expected: 'home.checkingTraffic' },
  { name: 'home--no-restrictions', controls: { feed: 'empty' }, expected: 'traffic.emptyTitle' },
  { name: 'home--never-loaded', controls: { network: 'offline' }, expected: 'home.trafficUnknown' },
  {
    name: 'home--offline',
    steps: [{ waitFor: 'home.aheadCount' }, { set: { network: 'offline' } }],
    expected: 'feed.offline',
  },
  { name: 'home--toast', controls: { feed: 'server-error' }, expected: 'feed.syncFailed' },
  { name: 'passenger-overlay', controls: { speedKmh: '50' }, expected: 'passenger.title' },
  {
    name: 'crash-fallback',
    steps: [{ set: { rendering: 'crash' } }, { tap: 'tabs.Settings' }],
    expected: 'crash.title',
  },
];
