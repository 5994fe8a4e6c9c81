import type { AppState, Label, Step } from './types';

/** A screen that lists one endpoint of the feed, and the detail screen of its items. */
interface FeedList {
  name: string;
  /** The label of its tile on Home. */
  title: Label;
  emptyTitle: Label;
  /** Steps that leave no item. Absent for a list without filters. */
  filterSteps?: Step[];
  detailName: string;
  /** The start of the text of an item near the top. */
  item: Label;
  /** Text of the detail screen. */
  detailText: Label;
}

const tapFavourites: Step = { tap: 'favourites.filter' };

export const FEED_LISTS: FeedList[] = [
  {
    name: 'traffic',
    title: 'traffic.title',
    emptyTitle: 'traffic.emptyTitle',
    filterSteps: [{ tap: 'traffic.allRoads' }, { tap: { text: 'R6' } }],
    detailName: 'restriction',
    item: { text: 'Left lane closed.' },
    detailText: 'traffic.nearbyCameras',
  },
  {
    name: 'cameras',
    title: 'cameras.title',
    emptyTitle: 'cameras.emptyTitle',
    filterSteps: [tapFavourites],
    detailName: 'camera',
    item: { text: 'Senec' },
    detailText: 'cameras.alongRoad',
  },
  {
    name: 'rest-areas',
    title: 'restAreas.title',
    emptyTitle: 'restAreas.emptyTitle',
    filterSteps: [tapFavourites],
    detailName: 'rest-area',
    item: { text: 'Zeleneč' },
    detailText: 'restAreas.following.fuel',
  },
  {
    name: 'sites',
    title: 'sites.title',
    emptyTitle: 'sites.emptyTitle',
    filterSteps: [tapFavourites],
    detailName: 'site',
    item: { text: 'Červený Kameň' },
    detailText: 'sites.nearestExit',
  },
  {
    name: 'news',
    title: 'news.title',
    emptyTitle: 'news.emptyTitle',
    detailName: 'news-item',
    item: { text: 'Višňové tunnel closes' },
    detailText: { text: 'Both tubes' },
  },
];

function createListStates({ name, title, emptyTitle, filterSteps, item }: FeedList): AppState[] {
  const steps: Step[] = [{ tap: title }];
  const loadSteps: Step[] = [...steps, { waitFor: item }];
  const states: AppState[] = [
    { name, steps, expected: item },
    { name: `${name}--loading`, controls: { feed: 'slow' }, steps, expected: 'common.loading' },
    { name: `${name}--empty`, controls: { feed: 'empty' }, steps, expected: emptyTitle },
    {
      name: `${name}--offline`,
      steps: [...loadSteps, { set: { network: 'offline' } }],
      expected: 'feed.offlineCache',
    },
    {
      name: `${name}--never-loaded`,
      controls: { network: 'offline' },
      steps,
      expected: 'feed.offlineTitle',
    },
    { name: `${name}--long-text`, controls: { feed: 'long-text' }, steps, expected: item },
  ];
  if (!filterSteps) return states;
  return [
    ...states,
    {
      name: `${name}--no-match`,
      steps: [...loadSteps, ...filterSteps],
      expected: 'feed.noMatchTitle',
    },
  ];
}

function createDetailStates({ title, detailName, item, detailText }: FeedList): AppState[] {
  const steps: Step[] = [{ tap: title }, { tap: item }];
  return [
    { name: detailName, steps, expected: detailText },
    {
      name: `${detailName}--long-text`,
      controls: { feed: 'long-text' },
      steps,
      expected: detailText,
    },
    {
      name: `${detailName}--removed`,
      steps: [...steps, { resync: 'empty' }],
      expected: 'feed.removedTitle',
    },
  ];
}

export const FEED_LIST_STATES = FEED_LISTS.flatMap((list) => [
  ...createListStates(list),
  ...createDetailStates(list),
]);
