export type ColorScheme = 'light' | 'dark';

// The interface is monochrome, so a color always means a measurement or a state.
const DARK_COLORS = {
  navigationBackground: '#000000',
  background: '#0d0d0d',
  surface: '#171717',
  controlBackground: '#222222',
  separator: '#242424',
  outline: '#3a3a3a',
  backdrop: '#000000b3',
  textPrimary: '#f2f2f2',
  textSecondary: '#9a9a9a',
  primary: '#f2f2f2',
  onPrimary: '#000000',
  destructive: '#dc2626',
  onDestructive: '#ffffff',
  switchThumb: '#ffffff',
  errorBackground: '#2a1414',
  lowText: '#34d399',
  lowFill: '#10b981',
  moderateText: '#facc15',
  moderateFill: '#facc15',
  highText: '#fb923c',
  highFill: '#fb923c',
  criticalText: '#f87171',
  criticalFill: '#ef4444',
};

export type Colors = typeof DARK_COLORS;
export type ColorName = keyof Colors;

const LIGHT_COLORS: Colors = {
  navigationBackground: '#ffffff',
  background: '#f4f4f4',
  surface: '#ffffff',
  controlBackground: '#ececec',
  separator: '#e8e8e8',
  outline: '#d0d0d0',
  backdrop: '#00000066',
  textPrimary: '#111111',
  textSecondary: '#666666',
  primary: '#111111',
  onPrimary: '#ffffff',
  destructive: '#dc2626',
  onDestructive: '#ffffff',
  switchThumb: '#ffffff',
  errorBackground: '#fdeeee',
  lowText: '#047857',
  lowFill: '#10b981',
  moderateText: '#826300',
  moderateFill: '#eab308',
  highText: '#b93d0a',
  highFill: '#f97316',
  criticalText: '#c8102e',
  criticalFill: '#ef4444',
};

export const COLORS: Record<ColorScheme, Colors> = {
  dark: DARK_COLORS,
  light: LIGHT_COLORS,
};

/**
 * Weights are selected by font file. The JetBrains Mono files have their `calt`
 * feature removed: it joins the "::" of an IPv6 address, and React Native cannot
 * turn it off on iOS.
 */
export const FONTS = {
  text: {regular: 'Inter-Regular', semiBold: 'Inter-SemiBold'},
  mono: {regular: 'JetBrainsMono-Regular', semiBold: 'JetBrainsMono-SemiBold'},
};

export const TEXT_SIZES = {
  caption: {fontSize: 11, lineHeight: 15},
  small: {fontSize: 13, lineHeight: 18},
  body: {fontSize: 15, lineHeight: 20},
  large: {fontSize: 17, lineHeight: 22},
  title: {fontSize: 22, lineHeight: 28},
  display: {fontSize: 46, lineHeight: 54},
};

export type TextSize = keyof typeof TEXT_SIZES;

/** The limit for numbers and control labels, which sit in fixed columns. */
export const MAX_DENSE_FONT_SCALE = 1.3;

export const METRICS = {
  pageMargin: 12,
  cardGap: 8,
  cardPadding: 14,
  radius: 12,
  pillRadius: 999,
  controlHeight: 48,
  touchTarget: 44,
  maxContentWidth: 620,
};

export const MOTION_DURATION_MS = 180;
