export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const SCREEN_GUTTER = spacing.xl;
export const CARD_PADDING = 14;

export const radii = { control: 8, card: 12, sheet: 16, hero: 24, full: 999 } as const;

export const sizes = {
  touchTarget: 48,
  button: 52,
  callButton: 72,
  roundHelpButton: 112,
  iconTile: 40,
} as const;

/** Below this window height, maps and headers take their compact size. */
export const SHORT_SCREEN_HEIGHT = 700;

export const TRANSITION_DURATION_MS = 220;

export const textStyles = {
  marker: { fontSize: 44, lineHeight: 52, letterSpacing: -1 },
  display: { fontSize: 34, lineHeight: 41, letterSpacing: -0.7 },
  title: { fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  heading: { fontSize: 18, lineHeight: 24 },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 17 },
  overline: { fontSize: 12, lineHeight: 16, letterSpacing: 1.2, textTransform: 'uppercase' },
} as const;

export type TextVariant = keyof typeof textStyles;

/** Limit of the system text scale in bars that stay on screen, so that they do not hide the content. */
export const MAX_BAR_FONT_SCALE = 1.3;
