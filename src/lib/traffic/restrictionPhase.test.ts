import fc from 'fast-check';
import type { Restriction } from '@/lib/feed/types';
import { MINUTE_MS } from '@/lib/time';
import { createFeedItem } from '../../../test-support/feedItems';
import { getLastPhaseChange, getRestrictionPhase } from './restrictionPhase';

const NOW = Date.parse('2025-05-01T12:00:00Z');

/** Times are in minutes from `NOW`. */
interface Schedule {
  status?: Restriction['status'];
  start?: number;
  end?: number | null;
  update?: number;
}

function createRestriction({
  status = 'active',
  start = -300,
  end = null,
  update = -300,
}: Schedule): Restriction {
  const formatTime = (minutes: number) => new Date(NOW + minutes * MINUTE_MS).toISOString();
  return createFeedItem('restrictions', {
    status,
    startsAt: formatTime(start),
    endsAt: end === null ? null : formatTime(end),
    updatedAt: formatTime(update),
  });
}

it.each<[Schedule, string]>([
  [{}, 'active'],
  [{ end: 1 }, 'active'],
  [{ start: 0 }, 'active'],
  [{ start: 1 }, 'planned'],
  [{ end: 0 }, 'ended'],
  [{ end: -10 }, 'ended'],
  [{ end: -59 }, 'ended'],
  [{ end: -60 }, 'expired'],
  [{ status: 'ended', update: -10 }, 'ended'],
  [{ status: 'ended', update: -61 }, 'expired'],
  [{ status: 'ended', update: -61, end: 120 }, 'expired'],
  [{ status: 'ended', update: -5, end: -61 }, 'expired'],
  [{ status: 'ended', update: 5 }, 'ended'],
  [{ status: 'ended', update: -5, start: 60 }, 'ended'],
])('a restriction with %j is %s', (schedule, expectedPhase) => {
  expect(getRestrictionPhase(createRestriction(schedule), NOW)).toBe(expectedPhase);
});

describe('getLastPhaseChange', () => {
  it('stays the same while no phase changes', () => {
    const restrictions = [createRestriction({ end: -10 })];

    expect(getLastPhaseChange(restrictions, NOW + 49 * MINUTE_MS)).toBe(NOW - 10 * MINUTE_MS);
  });

  it('gives the same phases as now', () => {
    const minutesArbitrary = fc.integer({ min: -130, max: 70 });
    const restrictionArbitrary = fc
      .record({
        status: fc.constantFrom('active' as const, 'ended' as const),
        start: minutesArbitrary,
        end: fc.option(minutesArbitrary),
        update: minutesArbitrary,
      })
      .map(createRestriction);

    fc.assert(
      fc.property(fc.array(restrictionArbitrary), (restrictions) => {
        const getPhases = (time: number) =>
          restrictions.map((restriction) => getRestrictionPhase(restriction, time));

        expect(getPhases(getLastPhaseChange(restrictions, NOW))).toEqual(getPhases(NOW));
      }),
    );
  });
});
