import fc from 'fast-check';
import { MAX_ROW_COUNT } from '@/lib/feed/parseFeed';
import type { Restriction } from '@/lib/feed/types';
import { createNewsItem, createRestriction } from '../../../test-support/announcedItems';
import { applyTopics, EMPTY_STATE } from './announcementState';
import { findNewNewsItems, findNewRestrictions, MAX_SEEN_ID_COUNT } from './findNewItems';

const NOW = Date.parse('2025-05-01T12:00:00Z');
const SUBSCRIBED_STATE = applyTopics(EMPTY_STATE, ['traffic/D1', 'news']);

/** Returns the ids announced over `responses`, of which the first is the baseline. */
function getAnnouncedIds(responses: Restriction[][]): string[] {
  let state = SUBSCRIBED_STATE;
  return responses.flatMap((response) => {
    const { newItems, nextState } = findNewRestrictions(state, response, NOW);
    state = nextState;
    return newItems.map(({ id }) => id);
  });
}

describe('for any sequence of responses', () => {
  const restrictionArbitrary = fc
    .record({
      index: fc.nat(20),
      status: fc.constantFrom('active' as const, 'ended' as const),
    })
    .map(({ index, status }) =>
      createRestriction(`r-${index}`, { road: index % 3 === 0 ? 'R1' : 'D1', status }),
    );
  const responsesArbitrary = fc.array(
    fc.uniqueArray(restrictionArbitrary, { selector: ({ id }) => id }),
    { minLength: 1 },
  );

  it('announces no restriction twice', () => {
    fc.assert(
      fc.property(responsesArbitrary, (responses) => {
        const ids = getAnnouncedIds(responses);

        expect(ids).toEqual([...new Set(ids)]);
      }),
    );
  });

  it('announces no restriction of the baseline', () => {
    fc.assert(
      fc.property(responsesArbitrary, (responses) => {
        const baselineIds = responses[0]!.map(({ id }) => id);

        expect(getAnnouncedIds(responses).filter((id) => baselineIds.includes(id))).toEqual([]);
      }),
    );
  });

  it('announces exactly the restrictions of a chosen road that are active when first listed', () => {
    fc.assert(
      fc.property(responsesArbitrary, (responses) => {
        const expectedIds = responses
          .flat()
          .filter((row, index, rows) => rows.findIndex(({ id }) => id === row.id) === index)
          .slice(responses[0]!.length)
          .filter(({ road, status }) => road === 'D1' && status === 'active')
          .map(({ id }) => id);

        expect(getAnnouncedIds(responses)).toEqual(expectedIds);
      }),
    );
  });
});

it('does not announce a restriction whose endsAt has passed', () => {
  const restriction = createRestriction('r-1', { endsAt: '2025-05-01T11:50:00.000Z' });

  expect(getAnnouncedIds([[], [restriction]])).toEqual([]);
});

it('announces a planned restriction', () => {
  const restriction = createRestriction('r-1', { startsAt: '2025-05-02T06:00:00.000Z' });

  expect(getAnnouncedIds([[], [restriction]])).toEqual(['r-1']);
});

it('does not take a restrictions response as the baseline of the news', () => {
  const { nextState } = findNewRestrictions(SUBSCRIBED_STATE, [], NOW);

  expect(findNewNewsItems(nextState, [createNewsItem('n-1')]).newItems).toEqual([]);
});

it('announces a news item that shares its id with a restriction', () => {
  const newsBaseline = findNewNewsItems(SUBSCRIBED_STATE, []).nextState;
  const { nextState } = findNewRestrictions(newsBaseline, [createRestriction('1')], NOW);

  expect(findNewNewsItems(nextState, [createNewsItem('1')]).newItems).toHaveLength(1);
});

describe('after more ids than the state holds', () => {
  const createFullResponse = (prefix: string) =>
    Array.from({ length: MAX_ROW_COUNT }, (_, index) => createNewsItem(`${prefix}-${index}`));
  const firstState = findNewNewsItems(SUBSCRIBED_STATE, createFullResponse('old')).nextState;
  const { nextState } = findNewNewsItems(firstState, createFullResponse('current'));

  it('stays bounded', () => {
    expect(nextState.seenIdHashes.news).toHaveLength(MAX_SEEN_ID_COUNT);
  });

  it('still knows every listed item', () => {
    expect(findNewNewsItems(nextState, createFullResponse('current')).newItems).toEqual([]);
  });
});
