/** A is the direction of increasing km. */
export type Direction = 'A' | 'B';
export const DIRECTIONS = ['A', 'B'] as const;

export const KM_QUALITIES = ['official', 'estimated', 'unknown'] as const;
type KmQuality = (typeof KM_QUALITIES)[number];

export const ROAD_OPERATORS = ['nds', 'pr1bina', 'd4r7'] as const;
export type RoadOperator = (typeof ROAD_OPERATORS)[number];

/**
 * Chainage is the distance from the start of a road, in km, including its gaps. Unlike km markers it
 * is defined on every section and increases over the whole road, so all ordering uses it.
 */
export interface RoadSection {
  id: string;
  road: string;
  /** On an `unknown` section, `kmFrom` and `kmTo` are local distances and must not be displayed. */
  kmFrom: number;
  kmTo: number;
  kmQuality: KmQuality;
  operator: RoadOperator;
  destinations: Record<Direction, string>;
  /** Chainage minus km. */
  chainageOffset: number;
  /** Index of the section's first RoadKm point, which lies at the first multiple of 100 m. */
  firstPointIndex: number;
  pointCount: number;
}

export interface RoadLocation {
  sectionId: string;
  road: string;
  chainage: number;
  /** The km marker value, or null on a section whose markers are unknown. */
  km: number | null;
}

export interface RoadPosition extends RoadLocation {
  direction: Direction | null;
}

export interface RoadExit extends RoadLocation {
  number: string | null;
  name: string;
}

/** Part of one road. `start` has the lower chainage, and equals `end` for a point. */
export interface RoadSpan {
  start: RoadLocation;
  end: RoadLocation;
}

export interface Tunnel extends RoadSpan {
  road: string;
  name: string;
}

/** Shape of the generated road reference. */
export interface RoadNetwork {
  /** The destinations that name each road's directions as a whole. */
  roadDestinations: Record<string, Record<Direction, string>>;
  sections: RoadSection[];
  exits: RoadExit[];
  tunnels: Tunnel[];
  /** RoadKm coordinates, in units of 1 / COORDINATE_SCALE degrees. */
  latitudes: number[];
  longitudes: number[];
}

export const COORDINATE_SCALE = 1e5;
export const POINTS_PER_KM = 10;

/** Shape of the generated list of charged sections. */
export type ChargedRanges = {
  road: string;
  kmFrom: number;
  kmTo: number;
  chargeType: 'vignette' | 'e_toll';
}[];

/** The buffer of a KDBush tree over the RoadKm points, as little-endian 32-bit words. */
export type RoadIndex = number[];
