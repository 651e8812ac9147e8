import { createContext, use } from 'react';
import { Appearance, StyleSheet, useWindowDimensions, type TextStyle } from 'react-native';

const LIGHT_COLORS = {
  background: '#FBF7F1',
  surface: '#FFFFFF',
  sunken: '#F1EADF',
  raised: '#FFFFFF',
  text: '#241C17',
  muted: '#6B5F55',
  divider: '#E8DFD3',
  fieldBorder: '#8F8275',
  brand: '#B8431F',
  brandFill: '#F9E4D8',
  onBrand: '#FFFFFF',
  good: '#1F6B3A',
  goodFill: '#E3F1E6',
  caution: '#7A5200',
  cautionFill: '#FCF0D3',
  danger: '#A61B1B',
  dangerFill: '#FCE5E2',
  star: '#B7791F',
  switchThumb: '#FFFFFF',
  scrim: '#17131099',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  background: '#171310',
  surface: '#231D19',
  sunken: '#2F2722',
  raised: '#51453C',
  text: '#F5EEE6',
  muted: '#B5A89B',
  divider: '#3A312A',
  fieldBorder: '#85786C',
  brand: '#F08A5D',
  brandFill: '#3F2417',
  onBrand: '#171310',
  good: '#8FD6A4',
  goodFill: '#17301F',
  caution: '#F2C661',
  cautionFill: '#382B0B',
  danger: '#FFA39A',
  dangerFill: '#431714',
  star: '#F2C661',
  switchThumb: '#F5EEE6',
  scrim: '#000000B3',
};

export const TONES = {
  neutral: { color: 'text', fill: 'sunken' },
  good: { color: 'good', fill: 'goodFill' },
  caution: { color: 'caution', fill: 'cautionFill' },
  danger: { color: 'danger', fill: 'dangerFill' },
} as const satisfies Record<string, { color: ColorName; fill: ColorName }>;
export type Tone = keyof typeof TONES;

/** Gaps and paddings, in points. */
export type Space = 0 | 2 | 4 | 8 | 12 | 16 | 20 | 24 | 32;

export const SCREEN_PADDING = 16;
export const HEADER_HEIGHT = 60;
export const MIN_TOUCH_SIZE = 44;
export const RADII = { control: 12, card: 16, sheet: 24, pill: 999 };
export const MAX_WIDTHS = { dialog: 400, sheet: 520, narrow: 640, wide: 1120 };

/** The heading font's family once it has loaded. Phones do not redraw text when a font arrives. */
export const HeadingFontContext = createContext<string | undefined>(undefined);

export const HEADING_SIZES = {
  large: { fontSize: 28, lineHeight: 34 },
  medium: { fontSize: 22, lineHeight: 28 },
  small: { fontSize: 18, lineHeight: 24 },
} satisfies Record<string, TextStyle>;

export const TEXT_SIZES = {
  large: { fontSize: 17, lineHeight: 24 },
  /** Safari on iOS zooms the page when a field's text is smaller than 16 points. */
  control: { fontSize: 16, lineHeight: 22 },
  body: { fontSize: 15, lineHeight: 22 },
  small: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export const MAX_FONT_SCALE = 2;

const DESKTOP_MIN_WIDTH = 900;

export function useIsDesktop(): boolean {
  return useWindowDimensions().width >= DESKTOP_MIN_WIDTH;
}

/** One subscription at the root. On the web, `useColorScheme` adds a media query listener for each caller. */
export const IsDarkThemeContext = createContext(Appearance.getColorScheme() === 'dark');

export function useColors(): Colors {
  return use(IsDarkThemeContext) ? DARK_COLORS : LIGHT_COLORS;
}

/** Builds a style sheet once for each theme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));
  return function useStyles() {
    return use(IsDarkThemeContext) ? darkStyles : lightStyles;
  };
}
