import * as v from 'valibot';
import type { Coordinates, Polyline } from '@/lib/geo/coordinates';

export const MAP_PIN_ICONS = {
  ionicons: [
    'car-outline',
    'ban-outline',
    'rainy-outline',
    'warning-outline',
    'cafe-outline',
    'leaf-outline',
    'water-outline',
    'business-outline',
    'location-outline',
  ],
  lucide: ['construction', 'traffic-cone', 'castle', 'landmark'],
} as const;

export type MapPinIcon = (typeof MAP_PIN_ICONS)[keyof typeof MAP_PIN_ICONS][number];

/** In ascending priority: a cluster takes the highest tone of its pins, and its line is on top. */
export const MAP_TONES = ['neutral', 'accent', 'warning', 'danger'] as const;
export type MapTone = (typeof MAP_TONES)[number];

export interface MapPin extends Coordinates {
  id: string;
  icon: MapPinIcon;
  tone: MapTone;
}

export interface MapLine {
  id: string;
  polyline: Polyline;
  tone: MapTone;
}

export interface MapContent {
  pins: MapPin[];
  lines: MapLine[];
  /** What a fit covers. Without it, a fit covers the pins and lines, or else all of Slovakia. */
  focus?: Coordinates[];
}

/** The theme colours that the map document reads. */
export type MapColors = Record<
  | 'mapLandFill'
  | 'mapForeignLandFill'
  | 'mapBorderStroke'
  | 'mapRoadStroke'
  | 'surface'
  | 'textPrimary'
  | 'textSecondary'
  | 'inverseText'
  | 'accentText'
  | 'dangerText'
  | 'warningText'
  | 'shieldFill'
  | 'primaryFill'
  | 'emergencyFill'
  | 'warningFill'
  | 'neutralFill',
  string
>;

/** From the app to the map document. */
export type MapCommand =
  | { type: 'setColors'; colors: MapColors }
  | { type: 'setUserPosition'; position: Coordinates | null }
  | { type: 'setContent'; content: MapContent }
  | { type: 'fitContent' }
  | { type: 'centerOnUser' }
  | { type: 'ping' };

const mapEventSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.variant('type', [
    v.object({ type: v.literal('ready') }),
    v.object({ type: v.literal('pong') }),
    v.object({ type: v.literal('pinPress'), id: v.string() }),
  ]),
);

/** From the map document to the app. */
export type MapEvent = v.InferOutput<typeof mapEventSchema>;

export function serializeMapMessage(message: MapCommand | MapEvent): string {
  return JSON.stringify(message);
}

/** Returns null when `message` is not a serialised `MapEvent`. */
export function parseMapEvent(message: string): MapEvent | null {
  const result = v.safeParse(mapEventSchema, message);
  return result.success ? result.output : null;
}
