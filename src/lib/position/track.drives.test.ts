import fc from 'fast-check';
import { getOppositeDirection, ROADS } from '@/lib/road/network';
import { getContinuousSpans, getSpanEnds } from '@/lib/road/spans';
import { getRoadTunnels } from '@/lib/road/tunnels';
import { DIRECTIONS, type Direction, type RoadLocation } from '@/lib/road/types';
import { MINUTE_MS, SECOND_MS } from '@/lib/time';
import { getKmLocation, getLocationInSection } from '../../../test-support/roadFixtures';
import {
  addNoise,
  buildTrack,
  simulateMovement,
  simulateStandstill,
  type MovementOptions,
} from '../../../test-support/simulatedFixes';
import { addFix, EMPTY_TRACK, getTrackRoadPositions } from './track';

/** Some roads begin on top of another one, and can be told from it only after they diverge. */
const SETTLING_DISTANCE_KM = 1;
const MAX_KM_ERROR = 0.1;

/** The chainages at which a drive along one road reports a wrong road, direction or location. */
function findDriveErrors(from: RoadLocation, to: RoadLocation, options: MovementOptions): number[] {
  const expectedDirection = from.chainage < to.chainage ? 'A' : 'B';
  const errorChainages: number[] = [];
  let track = EMPTY_TRACK;
  for (const fix of simulateMovement(from, to, options)) {
    track = addFix(track, fix);
    const [position] = getTrackRoadPositions(track);
    const isCorrect =
      position?.road === from.road &&
      position.direction === expectedDirection &&
      Math.abs(position.chainage - fix.chainage) <= MAX_KM_ERROR;
    const isSettled = Math.abs(fix.chainage - from.chainage) > SETTLING_DISTANCE_KM;
    if (isSettled && !isCorrect) errorChainages.push(fix.chainage);
  }
  return errorChainages;
}

function moveAlong(location: RoadLocation, direction: Direction, km: number): RoadLocation {
  return { ...location, chainage: location.chainage + (direction === 'A' ? km : -km) };
}

describe.each([1, 3])('with a noisy fix every %d s', (intervalSeconds) => {
  const options = { intervalMs: intervalSeconds * SECOND_MS, noiseM: 10 };

  it.each(ROADS)('follows all of %s in both directions', (road) => {
    const errors = getContinuousSpans(road).flatMap(({ start, end }) => [
      ...findDriveErrors(start, end, options),
      ...findDriveErrors(end, start, options),
    ]);

    expect(errors).toEqual([]);
  });

  it.each([
    ['D1', 185, 189, 'beside D3'],
    ['D4', 7, 11, 'across R7'],
    ['R1', 37, 41, 'past R1a'],
    ['R1', 140, 144, 'past R2'],
  ])('stays on %s in a queue from km %d to %d, %s', (road, fromKm, toKm) => {
    const [start, end] = [getKmLocation(road, fromKm), getKmLocation(road, toKm)];

    expect(findDriveErrors(start, end, { ...options, speedKmh: 20 })).toEqual([]);
    expect(findDriveErrors(end, start, { ...options, speedKmh: 20 })).toEqual([]);
  });

  it('follows a drive on which the device reports no speed', () => {
    const [start, end] = [getKmLocation('D1', 20), getKmLocation('D1', 60)];

    expect(findDriveErrors(start, end, { ...options, reportsSpeed: false })).toEqual([]);
  });

  it.each<[string, RoadLocation, RoadLocation, RoadLocation, Direction]>([
    [
      'D1 to D3',
      getKmLocation('D1', 187.3),
      getLocationInSection('D3-1', 0),
      getKmLocation('D3', 0.5),
      'A',
    ],
    ['D4 to R7', getKmLocation('D4', 9), getKmLocation('R7', 6.25), getKmLocation('R7', 7), 'A'],
    [
      'D2 to D4',
      getKmLocation('D2', 71.2),
      getKmLocation('D4', 2.3),
      getKmLocation('D4', 1.5),
      'B',
    ],
  ])('changes from %s at their interchange', (_, turnOff, joinAt, end, expectedDirection) => {
    const firstLeg = simulateMovement(moveAlong(turnOff, 'A', -2), turnOff, options);
    const startTime = firstLeg.at(-1)!.timestamp + 10 * SECOND_MS;
    const secondLeg = simulateMovement(joinAt, end, { ...options, startTime });

    const { course } = buildTrack([...firstLeg, ...secondLeg]);

    expect(course).toEqual({ road: end.road, direction: expectedDirection });
  });
});

describe('through a tunnel without fixes', () => {
  const tunnelCases = ROADS.flatMap(getRoadTunnels).flatMap((tunnel) =>
    DIRECTIONS.map((direction) => ({ tunnel, direction })),
  );

  it.each(tunnelCases)('keeps direction $direction at $tunnel.name', ({ tunnel, direction }) => {
    const { near, far } = getSpanEnds(tunnel, direction);
    const approach = simulateMovement(moveAlong(near, direction, -0.5), near);
    const startTime = approach.at(-1)!.timestamp + 10 * MINUTE_MS;
    const [firstFix] = simulateMovement(far, moveAlong(far, direction, 0.2), { startTime });

    expect(buildTrack([...approach, firstFix!]).course).toEqual({ road: tunnel.road, direction });
  });
});

describe('after a stop', () => {
  const stopArbitrary = fc.record({
    location: fc.integer({ min: 2, max: 227 }).map((km) => getKmLocation('D1', km)),
    direction: fc.constantFrom(...DIRECTIONS),
    intervalMs: fc.constantFrom(SECOND_MS, 3 * SECOND_MS),
    noiseM: fc.nat(12),
    reportsSpeed: fc.boolean(),
  });

  it('keeps the direction while the car stands', () => {
    fc.assert(
      fc.property(stopArbitrary, ({ location, direction, ...options }) => {
        const drive = simulateMovement(moveAlong(location, direction, -1), location);
        const standstill = simulateStandstill(drive.at(-1)!, 2 * MINUTE_MS, options);

        expect(buildTrack([...drive, ...standstill]).course).toEqual({ road: 'D1', direction });
      }),
    );
  });

  it('never reverses the direction while the user walks back', () => {
    const speedArbitrary = fc.integer({ min: 3, max: 7 });

    fc.assert(
      fc.property(
        stopArbitrary,
        speedArbitrary,
        ({ location, direction, ...options }, speedKmh) => {
          const drive = simulateMovement(moveAlong(location, direction, -1), location);
          const startTime = drive.at(-1)!.timestamp + 5 * SECOND_MS;
          const triangle = moveAlong(location, getOppositeDirection(direction), 0.15);
          const walk = simulateMovement(location, triangle, { ...options, speedKmh, startTime });

          expect(buildTrack([...drive, ...walk]).course).toEqual({ road: 'D1', direction });
        },
      ),
    );
  });

  it('keeps the direction through one displaced fix', () => {
    const jumpArbitrary = fc.record({ index: fc.nat(18), distanceM: fc.nat(600) });

    fc.assert(
      fc.property(stopArbitrary, jumpArbitrary, ({ location, direction, ...options }, jump) => {
        const drive = simulateMovement(moveAlong(location, direction, -1), location);
        const standstill = simulateStandstill(drive.at(-1)!, MINUTE_MS, options).map(
          (fix, index) => (index === jump.index ? addNoise(fix, jump.distanceM) : fix),
        );

        expect(buildTrack([...drive, ...standstill]).course).toEqual({ road: 'D1', direction });
      }),
      { numRuns: 500 },
    );
  });
});
