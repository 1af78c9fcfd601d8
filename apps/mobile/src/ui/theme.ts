import { useColorScheme, useWindowDimensions, type TextStyle } from 'react-native';

const LIGHT_COLORS = {
  page: '#FDFBF6',
  surface: '#F2EFE6',
  text: '#1E2433',
  muted: '#5A6173',
  rule: '#D3DEEC',
  border: '#8590A5',
  margin: '#E9A59C',
  accent: '#22449C',
  accentSurface: '#E7EDFA',
  error: '#B3261E',
  errorSurface: '#FBEAE7',
  success: '#1C6B43',
  successSurface: '#E4F2E8',
  highlight: '#FCEBA4',
  backdrop: '#1E243380',
  roseSurface: '#FAEBE2',
  sandSurface: '#F9F1D8',
  sageSurface: '#E9F1E1',
  lilacSurface: '#F0EAF8',
  rose: '#EC9A8F',
  apricot: '#F4BE85',
  sand: '#F5DE94',
  sage: '#A9CF9F',
  sky: '#AEC8F0',
  lilac: '#C7B3E4',
  clay: '#C9A385',
  stone: '#D5D7DC',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

const DARK_COLORS: Colors = {
  page: '#181B22',
  surface: '#242934',
  text: '#EFEBE1',
  muted: '#A6ADBD',
  rule: '#303849',
  border: '#6C768C',
  margin: '#74423F',
  accent: '#9DB8FA',
  accentSurface: '#222D49',
  error: '#FF9D92',
  errorSurface: '#3A2323',
  success: '#7ED3A2',
  successSurface: '#1B3228',
  highlight: '#50461C',
  backdrop: '#000000A0',
  roseSurface: '#312628',
  sandSurface: '#2D2A25',
  sageSurface: '#222D23',
  lilacSurface: '#2A263B',
  rose: '#A2524A',
  apricot: '#A3682F',
  sand: '#8F7930',
  sage: '#467549',
  sky: '#3F5C96',
  lilac: '#675293',
  clay: '#75553C',
  stone: '#4E5567',
};

export const PALETTES = { light: LIGHT_COLORS, dark: DARK_COLORS };

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

const LARGE_FONT_SCALE = 1.4;

/** True when the phone's text size leaves no room for two things on one line. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}

const MIN_SPACIOUS_HEIGHT = 740;

/** False on a short phone or with large text, where a screen leaves out what is only helpful. */
export function useHasSpareHeight(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height >= MIN_SPACIOUS_HEIGHT && fontScale < LARGE_FONT_SCALE;
}

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

/** The largest text in a header, a footer or a row of tabs, which must leave most of a small phone to the page. */
export const MAX_BAR_FONT_SIZE = 22;
export const MARGIN_WIDTH = 52;
export const CORNER_RADIUS = 6;
export const MIN_TARGET_SIZE = 44;

export const typography = {
  display: { fontFamily: 'Literata_600SemiBold', fontSize: 34, lineHeight: 44 },
  title: { fontFamily: 'Literata_600SemiBold', fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: 'Literata_400Regular', fontSize: 22, lineHeight: 31 },
  reading: { fontFamily: 'Literata_400Regular', fontSize: 18, lineHeight: 28 },
  body: { fontSize: 16, lineHeight: 23 },
  label: { fontSize: 16, lineHeight: 23, fontWeight: '600' },
  caption: { fontSize: 14, lineHeight: 20 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
