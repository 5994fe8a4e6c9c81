export const lightColors = {
  background: '#F5F7FB',
  surface: '#FFFFFF',
  surfaceMuted: '#EDF1F7',
  border: '#DCE3EF',
  controlTrack: '#8491AD',
  scrim: '#0D132099',
  textPrimary: '#172033',
  textSecondary: '#55607A',
  accentText: '#2F59D6',
  accentBackground: '#E9EFFF',
  inverseSurface: '#172033',
  inverseSurfaceRaised: '#232F47',
  inverseText: '#FFFFFF',
  inverseTextSecondary: '#A9BBF5',
  inverseSuccess: '#3DD598',
  inverseWarning: '#F5C77E',
  primaryFill: '#2F59D6',
  emergencyFill: '#C9302C',
  emergencyHalo: '#C9302C33',
  warningFill: '#A86400',
  neutralFill: '#5F6B86',
  shieldFill: '#B3261E',
  dangerText: '#A3231F',
  dangerBackground: '#FCEAEA',
  warningText: '#8A560F',
  warningBackground: '#FBEFD9',
  successText: '#0B6B4A',
  successBackground: '#E7F8F1',
  mapLandFill: '#FBFCFE',
  mapForeignLandFill: '#E4E9F2',
  mapBorderStroke: '#B9C3D6',
  mapRoadStroke: '#8D9BB8',
};

export type ColorName = keyof typeof lightColors;
export type ThemeColors = Record<ColorName, string>;

export const darkColors: ThemeColors = {
  ...lightColors,
  background: '#0D1320',
  surface: '#172033',
  surfaceMuted: '#232F47',
  border: '#2E3B57',
  controlTrack: '#5F6F93',
  scrim: '#000000B3',
  textPrimary: '#F2F5FB',
  textSecondary: '#A7B2C8',
  accentText: '#9DB4FA',
  accentBackground: '#22305A',
  inverseSurface: '#1D2A47',
  inverseSurfaceRaised: '#2A3A5E',
  dangerText: '#FFB4AE',
  dangerBackground: '#47201F',
  warningText: '#F5C77E',
  warningBackground: '#3D2E12',
  successText: '#7EE2B8',
  successBackground: '#123528',
  mapLandFill: '#1B263D',
  mapForeignLandFill: '#0D1320',
  mapBorderStroke: '#3B4A6B',
  mapRoadStroke: '#7385AB',
};

export type Tone = 'accent' | 'neutral' | 'success' | 'warning' | 'danger';

/** Foreground and background of each tinted element: badges, icon tiles and alerts. */
export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  accent: { foreground: 'accentText', background: 'accentBackground' },
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  success: { foreground: 'successText', background: 'successBackground' },
  warning: { foreground: 'warningText', background: 'warningBackground' },
  danger: { foreground: 'dangerText', background: 'dangerBackground' },
};

/** Swatches of the vehicle colours. They are the same in both themes. */
export const VEHICLE_SWATCHES = {
  white: '#FFFFFF',
  silver: '#C5CBD3',
  grey: '#757D89',
  black: '#15181D',
  blue: '#2456C8',
  red: '#CC2B26',
  green: '#23814B',
  yellow: '#F4CD2E',
  orange: '#EE7F22',
  brown: '#77492B',
};
