import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/lib/time';
import { getCoordinates, getKmLocation } from '../../../test-support/roadFixtures';
import { buildTrack, createFix, START_TIME } from '../../../test-support/simulatedFixes';
import type { Fix } from './fix';
import { chooseCourse, getTrackRoadPositions, type Track } from './track';

function createD1Fix(km: number, elapsedMs: number, speedKmh: number | null = 90): Fix {
  const coordinates = getCoordinates(getKmLocation('D1', km));
  return createFix({ ...coordinates, speedKmh, timestamp: START_TIME + elapsedMs });
}

function getDirection(track: Track): string | null {
  return getTrackRoadPositions(track)[0]?.direction ?? null;
}

/** Arrives at km 41.2 in direction A at `START_TIME`. */
const ARRIVAL = [createD1Fix(41.1, -4 * SECOND_MS), createD1Fix(41.2, 0)];

describe('the direction', () => {
  it('is unknown after one fix', () => {
    expect(getDirection(buildTrack([createD1Fix(41.2, 0)]))).toBeNull();
  });

  it.each([
    [41.26, 'A'],
    [41.14, 'B'],
    [41.24, null],
  ])('from km 41.2 to km %d is %s', (km, expectedDirection) => {
    const track = buildTrack([createD1Fix(41.2, 0), createD1Fix(km, 3 * SECOND_MS)]);

    expect(getDirection(track)).toBe(expectedDirection);
  });

  it('comes from two fixes that report no speed', () => {
    const track = buildTrack([createD1Fix(41.1, 0, null), createD1Fix(41.2, 4 * SECOND_MS, null)]);

    expect(getDirection(track)).toBe('A');
  });

  it('does not come from one correction of an unsettled fix', () => {
    const unsettledFix = { ...createD1Fix(41.27, 0, null), accuracyM: 20 };
    const track = buildTrack([unsettledFix, createD1Fix(41.2, 2 * SECOND_MS, null)]);

    expect(getDirection(track)).toBeNull();
  });

  it('is not reversed by the first two fixes after a phone call', () => {
    const track = buildTrack([
      createD1Fix(41.1, 0),
      createD1Fix(41.2, 4 * SECOND_MS),
      createD1Fix(41.27, 120 * SECOND_MS, null),
      createD1Fix(41.2, 122 * SECOND_MS, null),
    ]);

    expect(getDirection(track)).toBe('A');
  });

  it('survives a coarse fix after a phone call', () => {
    const coarseFix = { ...createD1Fix(42, 120 * SECOND_MS, null), accuracyM: 1500 };
    const track = buildTrack([createD1Fix(41.1, 0), createD1Fix(41.2, 4 * SECOND_MS), coarseFix]);

    expect(getDirection(track)).toBe('A');
  });

  it('survives a coarse fix from far away while the car is in a tunnel', () => {
    const coarseFix = { ...createD1Fix(211, 300 * SECOND_MS, null), accuracyM: 1500 };
    const track = buildTrack([createD1Fix(204.5, 0), createD1Fix(204.6, 4 * SECOND_MS), coarseFix]);

    expect(getDirection(track)).toBe('A');
  });

  it('does not come from movement at 10 km/h or less', () => {
    const track = buildTrack([
      createD1Fix(41.2, 0, null),
      createD1Fix(41.26, 25 * SECOND_MS, null),
    ]);

    expect(getDirection(track)).toBeNull();
  });

  it('does not come from fixes over 30 s apart', () => {
    const track = buildTrack([createD1Fix(41, 0), createD1Fix(41.2, 31 * SECOND_MS)]);

    expect(getDirection(track)).toBeNull();
  });

  it('does not come from a distance within the accuracy of the fixes', () => {
    const track = buildTrack(ARRIVAL.map((fix) => ({ ...fix, accuracyM: 80 })));

    expect(getDirection(track)).toBeNull();
  });

  it('does not come from one displaced fix of a standing car that reports no speed', () => {
    const fixes = [41.2, 41.2, 41.27, 41.2].map((km, index) =>
      createD1Fix(km, index * 3 * SECOND_MS, null),
    );

    expect(getDirection(buildTrack(fixes))).toBeNull();
  });

  it('reverses when the car drives back', () => {
    expect(getDirection(buildTrack([...ARRIVAL, createD1Fix(41.1, 20 * SECOND_MS)]))).toBe('B');
  });

  it('is not reversed by a fix that is delivered late', () => {
    expect(getDirection(buildTrack([...ARRIVAL, createD1Fix(41.12, -3 * SECOND_MS)]))).toBe('A');
  });
});

describe('an impossible jump', () => {
  it('is ignored when it is single', () => {
    const track = buildTrack([...ARRIVAL, createD1Fix(30, SECOND_MS)]);

    expect(getTrackRoadPositions(track)).toMatchObject([{ km: 41.2, direction: 'A' }]);
  });

  it('is accepted without the direction when the next fix confirms it', () => {
    const jump = [createD1Fix(30, SECOND_MS, 0), createD1Fix(30, 2 * SECOND_MS, 0)];

    const track = buildTrack([...ARRIVAL, ...jump]);

    expect(getTrackRoadPositions(track)).toMatchObject([{ km: 30, direction: null }]);
  });

  it('keeps the direction when it corrects the position by at most 300 m', () => {
    const jump = [createD1Fix(41, SECOND_MS, 0), createD1Fix(41, 2 * SECOND_MS, 0)];

    const track = buildTrack([...ARRIVAL, ...jump]);

    expect(getTrackRoadPositions(track)).toMatchObject([{ km: 41, direction: 'A' }]);
  });
});

describe('when fixes resume', () => {
  it.each([
    ['after a phone call', 41.2, 20 * MINUTE_MS, 'A'],
    ['200 m away', 41, 5 * MINUTE_MS, 'A'],
    ['400 m away', 41.6, 5 * MINUTE_MS, null],
    ['after more than an hour', 41.2, HOUR_MS + SECOND_MS, null],
    ['after the clock was set back', 41.2, -10 * MINUTE_MS, 'A'],
  ])('%s, at km %d after %d ms, the direction is %s', (_, km, elapsedMs, expectedDirection) => {
    const track = buildTrack([...ARRIVAL, createD1Fix(km, elapsedMs, 0)]);

    expect(getDirection(track)).toBe(expectedDirection);
  });

  it.each([
    [192.7, 'A'],
    [193, null],
    [188.8, null],
  ])('at km %d after entering the tunnel that ends at km 191.81, it is %s', (km, expected) => {
    const approach = [createD1Fix(189.3, -4 * SECOND_MS), createD1Fix(189.4, 0)];

    const track = buildTrack([...approach, createD1Fix(km, 2 * MINUTE_MS)]);

    expect(getDirection(track)).toBe(expected);
  });

  it('on another road, the direction is unknown', () => {
    const fix = createFix({
      ...getCoordinates(getKmLocation('R1', 10)),
      timestamp: START_TIME + 20 * MINUTE_MS,
    });

    const positions = getTrackRoadPositions(buildTrack([...ARRIVAL, fix]));

    expect(positions).toMatchObject([{ road: 'R1', direction: null }]);
  });
});

describe("the user's choice", () => {
  const chosenTrack = chooseCourse(buildTrack(ARRIVAL), { road: 'D1', direction: 'B' });

  it('wins while the car stands', () => {
    expect(getDirection(buildTrack([createD1Fix(41.2, SECOND_MS, 0)], chosenTrack))).toBe('B');
  });

  it('ends when the car moves on', () => {
    expect(getDirection(buildTrack([createD1Fix(41.3, 9 * SECOND_MS)], chosenTrack))).toBe('A');
  });

  it('can be the further of two roads', () => {
    const track = buildTrack([createFix(getCoordinates(getKmLocation('D4', 8.8)))]);

    const positions = getTrackRoadPositions(chooseCourse(track, { road: 'R7', direction: null }));

    expect(positions.map(({ road }) => road)).toEqual(['R7', 'D4']);
  });
});

it('accepts a coarse fix that shows the car far beyond the tunnel of its last fix', () => {
  const coarseFix = { ...createD1Fix(250, 40 * MINUTE_MS, null), accuracyM: 500 };

  const track = buildTrack([createD1Fix(204.5, 0), createD1Fix(204.6, 4 * SECOND_MS), coarseFix]);

  expect(track.fixes).toEqual([coarseFix]);
});
