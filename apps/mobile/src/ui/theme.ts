import type { Verdict } from '@seasick/core';
import { createContext, use } from 'react';

const NAVY = '#0A1E2E';
const WHITE = '#FFFFFF';

const LIGHT_COLORS = {
  background: '#F4F1E8',
  card: WHITE,
  text: NAVY,
  secondary: '#384C5C',
  action: '#0A4A78',
  onAction: WHITE,
  /** A quiet fill: tags, water in drawings. */
  tint: '#E1EDF5',
  outline: '#66798A',
  divider: '#D5DADF',
  error: '#96160F',
  onError: WHITE,
  banner: '#FFE9B0',
  night: '#D9DEE6',
  scrim: '#06131EB3',
  meterGreen: '#0B7A5A',
  meterAmber: '#B87400',
  meterRed: '#8A1010',
  /** The green of a sick face, in drawings. */
  queasy: '#A9C24A',
  chartWater: '#EDF6F9',
  chartShore: '#C9E4F1',
  chartLand: '#F1E2B3',
  chartCoast: '#5D5A48',
  v1: '#D3F2EA',
  v2: '#7CCBD0',
  v3: '#E39A2B',
  v4: '#B5402A',
  v5: '#4F1238',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

const DARK_COLORS: Colors = {
  background: '#06131E',
  card: '#102536',
  text: '#F2F6F8',
  secondary: '#AFC2D0',
  action: '#86CDF5',
  onAction: '#06131E',
  tint: '#15324A',
  outline: '#71899C',
  divider: '#2B4254',
  error: '#FFA69A',
  onError: '#06131E',
  banner: '#3D2E05',
  night: '#020A11',
  scrim: '#000000B3',
  meterGreen: '#8CF0CE',
  meterAmber: '#F0A928',
  meterRed: '#EE5050',
  queasy: '#86A02C',
  chartWater: '#081A2A',
  chartShore: '#0F3049',
  chartLand: '#383D35',
  chartCoast: '#9A9C84',
  v1: '#C4EDE3',
  v2: '#70C2C9',
  v3: '#DB9226',
  v4: '#B5402A',
  v5: '#721F52',
};

export const COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS };
export type ColorScheme = keyof typeof COLORS;

/** The colour of text on each comfort fill, in both schemes. */
export const ON_VERDICT_COLORS: Record<Verdict, string> = {
  v1: NAVY,
  v2: NAVY,
  v3: NAVY,
  v4: WHITE,
  v5: WHITE,
};

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24 };
export const RADIUS = { tag: 6, control: 12, card: 16 };
export const TOUCH_SIZE = { min: 44, comfortable: 56 };
export const CONTROL_BORDER_WIDTH = 1.5;
export const MAX_CONTENT_WIDTH = 640;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;

export const FONT_FAMILIES = { ltr: 'IBM Plex Sans', rtl: 'IBM Plex Sans Arabic' };
export const MAX_FONT_SCALE = 2;
/** Text in a pinned header or footer grows less, to leave room for the content. */
export const MAX_PINNED_FONT_SCALE = 1.3;

export const TEXT_VARIANTS = {
  countdown: { fontSize: 96, lineHeight: 112, fontWeight: '600' },
  score: { fontSize: 72, lineHeight: 84, fontWeight: '600' },
  title: { fontSize: 28, lineHeight: 36, fontWeight: '600' },
  heading: { fontSize: 22, lineHeight: 30, fontWeight: '600' },
  body: { fontSize: 18, lineHeight: 26, fontWeight: '400' },
  caption: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  /** Tab labels and chart axes. */
  small: { fontSize: 12, lineHeight: 18, fontWeight: '400' },
} as const;

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
  direction: 'ltr' | 'rtl';
  fontFamily: string;
}

export function createTheme(colorScheme: ColorScheme, direction: Theme['direction']): Theme {
  return {
    colorScheme,
    colors: COLORS[colorScheme],
    direction,
    fontFamily: FONT_FAMILIES[direction],
  };
}

export const ThemeContext = createContext(createTheme('light', 'ltr'));

export function useTheme(): Theme {
  return use(ThemeContext);
}
