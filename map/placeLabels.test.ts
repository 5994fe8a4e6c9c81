import { createBox, type Point } from './geometry';
import { placeLabels, type LabelCandidate, type LabelSurface } from './placeLabels';

const surface: LabelSurface = {
  viewport: [0, 0, 400, 200],
  markerBoxes: [],
  controlBoxes: [],
  countRoadPoints: () => 0,
};
const surfaceWithMarker = { ...surface, markerBoxes: [createBox([100, 100], 30, 30)] };

function createTown(repeatKey: string, anchor: Point): LabelCandidate {
  return { anchor, repeatKey, symbolSize: [6, 6], textSize: [50, 14], isSymbolOptional: true };
}

function createShield(anchor: Point): LabelCandidate {
  return { anchor, repeatKey: 'D1', symbolSize: [24, 18], textSize: null, isSymbolOptional: false };
}

describe('placeLabels', () => {
  it('keeps the earlier of two labels that collide', () => {
    const towns = [createTown('Bratislava', [100, 100]), createTown('Wien', [98, 100])];
    expect(placeLabels(towns, surface).map(({ candidate }) => candidate)).toEqual([towns[0]]);
  });

  it('moves text to the left at the right edge', () => {
    const [placement] = placeLabels([createTown('Košice', [380, 100])], surface);
    expect(placement?.textOffset).toEqual([-31, 0]);
  });

  it('prefers the side without a road', () => {
    const [placement] = placeLabels([createTown('Nitra', [100, 100])], {
      ...surface,
      countRoadPoints: ([, , maxX]) => (maxX > 100 ? 5 : 0),
    });
    expect(placement?.textOffset).toEqual([-31, 0]);
  });

  it('keeps the name of a town that is under a marker', () => {
    expect(placeLabels([createTown('Žilina', [100, 100])], surfaceWithMarker)).toMatchObject([
      { hasSymbol: false, textOffset: [47, 0] },
    ]);
  });

  it('drops a shield that is under a marker', () => {
    expect(placeLabels([createShield([100, 100])], surfaceWithMarker)).toEqual([]);
  });

  it('repeats a shield only at a distance', () => {
    const shields = [50, 120, 300].map((x) => createShield([x, 100]));
    expect(placeLabels(shields, surface).map(({ candidate }) => candidate.anchor[0])).toEqual([
      50, 300,
    ]);
  });
});
