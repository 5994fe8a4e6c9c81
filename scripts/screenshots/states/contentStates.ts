import type { AppState, Label, Step } from './types';

const openTraffic: Step = { tap: 'traffic.title' };
const openCameras: Step = { tap: 'cameras.title' };
const openRestAreas: Step = { tap: 'restAreas.title' };
const openCharges: Step = { tap: 'charges.title' };
const openContacts: Step = { tap: 'contacts.title' };
const openAhead: Step = { tap: 'tabs.Ahead' };
const waitForSync: Step = { waitFor: 'feed.updated' };
const goOffline: Step = { set: { network: 'offline' } };
const firstRestArea: Label = { text: 'Zeleneč' };

/** The states of the content screens beyond those that every feed list has. */
export const CONTENT_STATES: AppState[] = [
  {
    name: 'traffic--map-expanded',
    steps: [waitForSync, openTraffic, { tap: 'map.expand' }],
    expected: 'map.fit',
  },
  {
    name: 'traffic--road-sheet',
    steps: [openTraffic, { tap: 'traffic.allRoads' }],
    expected: 'road.road',
  },
  {
    name: 'traffic--server-error',
    controls: { feed: 'server-error' },
    steps: [openTraffic],
    expected: 'feed.notLoadedTitle',
  },
  {
    name: 'traffic--sync-failed',
    steps: [waitForSync, openTraffic, { resync: 'server-error' }],
    expected: 'feed.failedCache',
  },
  {
    name: 'traffic--invalid-rows',
    controls: { feed: 'invalid-rows' },
    steps: [openTraffic],
    expected: 'feed.rejectedItems',
  },
  {
    name: 'cameras--old-images',
    controls: { feed: 'old-images' },
    steps: [openCameras],
    expected: 'cameras.oldImage',
  },
  {
    name: 'camera--image-failed',
    controls: { feed: 'broken-images' },
    steps: [openCameras, { tap: { text: 'Senec' } }],
    expected: 'cameras.hint.imageFailed',
  },
  {
    name: 'camera--offline',
    steps: [openCameras, { tap: { text: 'Senec' } }, goOffline],
    expected: 'cameras.hint.phoneOffline',
  },
  {
    name: 'rest-areas--favourites',
    records: {
      favourites: ['rest-area-sekule-b', 'rest-area-malacky-a'].map((targetId) => ({
        id: targetId,
        targetType: 'rest_area',
        targetId,
        createdAt: new Date(0).toISOString(),
      })),
    },
    steps: [openRestAreas, { tap: 'favourites.filter' }],
    expected: 'restAreas.group.otherRoutes',
  },
  {
    name: 'rest-areas--map-expanded',
    steps: [openRestAreas, { waitFor: firstRestArea }, { tap: 'map.expand' }],
    expected: 'map.fit',
  },
  {
    name: 'rest-area--no-maps-app',
    controls: { externalApps: 'failure' },
    steps: [openRestAreas, { tap: firstRestArea }, { tap: 'common.navigate' }],
    expected: 'externalApps.mapsFailedTitle',
  },
  {
    name: 'sites--no-position',
    controls: { locationAccess: 'denied' },
    steps: [{ tap: 'sites.title' }],
    expected: 'sites.noPosition',
  },
  {
    name: 'sites--distance-sheet',
    steps: [{ tap: 'sites.title' }, { tap: 'sites.anyDistance' }],
    expected: 'sites.distanceHint',
  },
  { name: 'charges', steps: [waitForSync, openCharges], expected: 'charges.neededHere.vignette' },
  {
    name: 'charges--heavy',
    settings: { vehicleClass: 'heavy' },
    steps: [waitForSync, openCharges],
    expected: 'charges.neededHere.e_toll',
  },
  {
    name: 'charges--bundled',
    controls: { network: 'offline' },
    steps: [openCharges],
    expected: 'charges.unofficial',
  },
  {
    name: 'charges--end',
    steps: [waitForSync, openCharges, { scrollTo: 'charges.audience.e_toll' }],
    expected: 'charges.whoPays',
  },
  { name: 'contacts', steps: [waitForSync, openContacts], expected: 'contacts.tollFree' },
  {
    name: 'contacts--offline',
    steps: [waitForSync, openContacts, goOffline],
    expected: 'feed.offlineCache',
  },
  {
    name: 'contacts--long-text',
    controls: { feed: 'long-text' },
    steps: [waitForSync, openContacts, { scrollTo: 'contacts.abroadNote' }],
    expected: 'contacts.abroadNote',
  },
  { name: 'ahead', steps: [openAhead], expected: 'ahead.restArea' },
  {
    name: 'ahead--loading',
    controls: { feed: 'slow' },
    steps: [openAhead],
    expected: 'ahead.loading',
  },
  {
    name: 'ahead--empty',
    controls: { feed: 'empty' },
    steps: [waitForSync, openAhead],
    expected: 'ahead.exit',
  },
  {
    name: 'ahead--no-match',
    controls: { feed: 'empty' },
    steps: [openAhead, { tap: 'ahead.filter.stops' }],
    expected: 'ahead.emptyTitle',
  },
  {
    name: 'ahead--offline',
    steps: [waitForSync, openAhead, goOffline],
    expected: 'feed.offlineCache',
  },
  {
    name: 'ahead--never-loaded',
    controls: { network: 'offline' },
    steps: [openAhead],
    expected: 'ahead.notLoaded',
  },
  {
    name: 'ahead--long-text',
    controls: { feed: 'long-text' },
    steps: [openAhead],
    expected: 'ahead.restArea',
  },
  {
    name: 'ahead--tunnel',
    controls: { position: 'tunnel' },
    steps: [waitForSync, openAhead],
    expected: 'road.tunnel',
  },
  {
    name: 'ahead--no-km',
    controls: { road: 'R2', km: '3' },
    steps: [waitForSync, openAhead],
    expected: 'ahead.noKm',
  },
  {
    name: 'ahead--unlocated',
    controls: { road: 'R2', km: '3', feed: 'no-coordinates' },
    steps: [waitForSync, openAhead],
    expected: 'ahead.unlocated',
  },
  {
    name: 'ahead--route-sheet',
    steps: [openAhead, { tap: 'road.towards' }],
    expected: 'route.roadQuestion',
  },
];
