import { BUTTON_COLORS } from '@/components/ui/Button';
import { darkColors, lightColors, TONE_COLORS, type ColorName } from './colors';

const MIN_CONTRAST_RATIO = 4.5;

interface ColorPair {
  foreground: ColorName;
  background: ColorName;
}

function combineColors(foregrounds: ColorName[], backgrounds: ColorName[]): ColorPair[] {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => ({ foreground, background })),
  );
}

const SURFACES: ColorName[] = ['background', 'surface', 'surfaceMuted'];
const TONES = Object.values(TONE_COLORS);
const TONE_BACKGROUNDS = TONES.map(({ background }) => background);

const COLOR_PAIRS: Record<string, ColorPair[]> = {
  tones: TONES,
  buttons: Object.values(BUTTON_COLORS).flatMap(({ foreground, background }) =>
    combineColors([foreground], background ? [background] : SURFACES),
  ),
  'text on surfaces': combineColors(
    ['textPrimary', ...TONES.map(({ foreground }) => foreground)],
    SURFACES,
  ),
  'text and actions on tinted cards': combineColors(
    ['textPrimary', 'textSecondary', 'accentText'],
    TONE_BACKGROUNDS,
  ),
  'text on inverse surfaces': combineColors(
    ['inverseText', 'inverseTextSecondary', 'inverseWarning', 'inverseSuccess'],
    ['inverseSurface', 'inverseSurfaceRaised'],
  ),
  'text on fills': combineColors(
    ['inverseText'],
    ['primaryFill', 'emergencyFill', 'warningFill', 'neutralFill', 'shieldFill'],
  ),
  'map labels and attribution': combineColors(
    ['textPrimary', 'textSecondary'],
    ['mapLandFill', 'mapForeignLandFill'],
  ),
};

/** Relative luminance of `#RRGGBB`, as defined by WCAG 2. */
function getLuminance(color: string): number {
  const getChannel = (startIndex: number): number => {
    const value = parseInt(color.slice(startIndex, startIndex + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it('computes the known contrast ratio of #767676 on white', () => {
  expect(getContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('in the %s theme', (_, colors) => {
  it.each(Object.entries(COLOR_PAIRS))('%s reach a contrast of 4.5:1', (_, pairs) => {
    const failingPairs = pairs.filter(
      ({ foreground, background }) =>
        getContrastRatio(colors[foreground], colors[background]) < MIN_CONTRAST_RATIO,
    );

    expect(failingPairs).toEqual([]);
  });
});
