export type Point = [x: number, y: number];
export type Box = [minX: number, minY: number, maxX: number, maxY: number];

export function createBox([x, y]: Point, width: number, height: number): Box {
  return [x - width / 2, y - height / 2, x + width / 2, y + height / 2];
}

export function intersectsBox(first: Box, second: Box, gap = 0): boolean {
  return (
    first[0] - gap < second[2] &&
    first[2] + gap > second[0] &&
    first[1] - gap < second[3] &&
    first[3] + gap > second[1]
  );
}

export function containsBox(outer: Box, inner: Box): boolean {
  return (
    outer[0] <= inner[0] && outer[1] <= inner[1] && outer[2] >= inner[2] && outer[3] >= inner[3]
  );
}

export function isWithinDistance(first: Point, second: Point, distance: number): boolean {
  return (first[0] - second[0]) ** 2 + (first[1] - second[1]) ** 2 < distance ** 2;
}
