import { applyTopics, EMPTY_STATE, parseAnnouncementState } from './announcementState';

const VERSION_1_STATE = {
  version: 1 as const,
  subscriptions: [{ topic: 'traffic/D1', hasBaseline: true }],
  seenIdHashes: { restrictions: [3826002220], news: [] },
};

it('reads a stored state of format version 1', () => {
  expect(parseAnnouncementState(JSON.stringify(VERSION_1_STATE))).toEqual(VERSION_1_STATE);
});

it.each([
  ['a missing value', null],
  ['truncated JSON', '{"version":1,'],
  ['another format version', JSON.stringify({ ...VERSION_1_STATE, version: 2 })],
])('starts empty for %s', (_description, json) => {
  expect(parseAnnouncementState(json)).toEqual(EMPTY_STATE);
});

it('keeps the baseline of a topic that stays, and gives an added topic none', () => {
  expect(applyTopics(VERSION_1_STATE, ['traffic/D1', 'news']).subscriptions).toEqual([
    { topic: 'traffic/D1', hasBaseline: true },
    { topic: 'news', hasBaseline: false },
  ]);
});

it('forgets the baseline of a topic that is removed and added again', () => {
  const state = applyTopics(applyTopics(VERSION_1_STATE, []), ['traffic/D1']);

  expect(state.subscriptions).toEqual([{ topic: 'traffic/D1', hasBaseline: false }]);
});
