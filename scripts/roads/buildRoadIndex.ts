import KDBush from 'kdbush';
import type { RoadIndex, RoadNetwork } from '@/lib/road/types';

/** Small leaves shorten the linear part of each query, which dominates without a JIT compiler. */
const NODE_SIZE = 16;

/** Sorting the tree takes about 30 ms without a JIT compiler, so it is done here and not at launch. */
export function buildRoadIndex({ latitudes, longitudes }: RoadNetwork): RoadIndex {
  const tree = new KDBush(latitudes.length, NODE_SIZE, Int32Array);
  latitudes.forEach((latitude, pointIndex) => tree.add(longitudes[pointIndex]!, latitude));
  return [...new Int32Array(tree.finish().data)];
}
