import type { Random } from './random';
import { mixColors } from './svg';

export const LIGHTS = [
  'clear',
  'sunrise',
  'sunset',
  'dusk',
  'autumn',
  'winter',
  'overcast',
  'rain',
  'snow',
] as const;
export type Light = (typeof LIGHTS)[number];

export interface Palette {
  sky: string;
  horizon: string;
  /** Null when the sun is hidden. */
  sun: string | null;
  cloud: string;
  mountain: string;
  ground: string;
  foliage: string[];
  conifer: string;
  /** Objects are mixed with this colour by `ambientRatio`. */
  ambient: string;
  ambientRatio: number;
  hasLightsOn: boolean;
}

export interface Scene {
  palette: Palette;
  random: Random;
}

const clear: Palette = {
  sky: '#5fa8ee',
  horizon: '#e0f1fb',
  sun: '#fffbe6',
  cloud: '#ffffff',
  mountain: '#6f93bd',
  ground: '#8cbf66',
  foliage: ['#4f9a55', '#69ad58', '#3f8a58'],
  conifer: '#2c6b55',
  ambient: '#ffffff',
  ambientRatio: 0,
  hasLightsOn: false,
};

const overcast: Palette = {
  ...clear,
  sky: '#9db1c8',
  horizon: '#e8edf1',
  sun: null,
  cloud: '#f1f4f8',
  mountain: '#7b92a8',
  ground: '#86ad72',
  ambient: '#8b99ab',
  ambientRatio: 0.1,
};

const winter: Palette = {
  ...clear,
  sky: '#78b0e8',
  horizon: '#f3f1f6',
  mountain: '#7d9cc9',
  ground: '#edf3fb',
  foliage: ['#c5d6ea', '#b3c8e0', '#d3e0ef'],
  conifer: '#3d6a72',
};

export const PALETTES: Record<Light, Palette> = {
  clear,
  overcast,
  winter,
  sunrise: {
    ...clear,
    sky: '#8fb6ea',
    horizon: '#ffe6c7',
    cloud: '#fff3ea',
    mountain: '#8b93c2',
    ground: '#a3c06c',
    ambient: '#ffcf9e',
    ambientRatio: 0.1,
  },
  sunset: {
    ...clear,
    sky: '#c585b0',
    horizon: '#ffd194',
    sun: '#fff1c9',
    cloud: '#ffd9c2',
    mountain: '#85679c',
    ground: '#8f9c58',
    foliage: ['#5c7a4c', '#74894a', '#4b6b50'],
    conifer: '#3a5350',
    ambient: '#f09a6b',
    ambientRatio: 0.18,
  },
  dusk: {
    sky: '#27336f',
    horizon: '#e79c96',
    sun: null,
    cloud: '#8d7bb0',
    mountain: '#474a86',
    ground: '#3a5763',
    foliage: ['#2b4858', '#345562', '#273f54'],
    conifer: '#1f3349',
    ambient: '#383c78',
    ambientRatio: 0.42,
    hasLightsOn: true,
  },
  autumn: {
    ...clear,
    sky: '#7dbbd9',
    horizon: '#fbf0d5',
    mountain: '#8496ab',
    ground: '#c0b564',
    foliage: ['#dd8a3a', '#e6b144', '#c2603a'],
    conifer: '#48694f',
    ambient: '#ffd9a0',
    ambientRatio: 0.08,
  },
  rain: {
    ...overcast,
    sky: '#66788f',
    horizon: '#c3cfd8',
    cloud: '#a5b2c2',
    mountain: '#61788c',
    ground: '#638f6a',
    ambient: '#566a82',
    ambientRatio: 0.22,
    hasLightsOn: true,
  },
  snow: {
    ...winter,
    sky: '#a3b3cb',
    horizon: '#e9eef5',
    sun: null,
    cloud: '#e6ebf3',
    mountain: '#93a7c4',
    ambient: '#c3cfe0',
    ambientRatio: 0.14,
    hasLightsOn: true,
  },
};

/** `color` as it looks in the palette's light. */
export function tintColor(palette: Palette, color: string): string {
  return mixColors(color, palette.ambient, palette.ambientRatio);
}

export function getWindowColor(palette: Palette): string {
  return palette.hasLightsOn ? '#ffd98a' : '#46557a';
}
