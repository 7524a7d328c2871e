import type { TextStyle } from 'react-native';

const DARK_COLORS = {
  background: '#121212',
  surface: '#1E1E1E',
  surfaceRaised: '#2A2A2A',
  textPrimary: '#FFFFFF',
  textSecondary: '#9E9E9E',
  accent: '#705CE8',
  accentText: '#9C8DFF',
  like: '#FF6B6B',
  danger: '#FF6B6B',
  favorite: '#FFC65C',
  warning: '#FFC65C',
  success: '#4ED39A',
  /** Text and icons on `accent`. */
  onAccent: '#FFFFFF',
  /** Behind text and icons that lie over an image or a video. */
  scrim: '#121212C7',
  ripple: '#80808033',
};

export type ColorName = keyof typeof DARK_COLORS;

export interface Theme {
  colorScheme: 'dark' | 'light';
  colors: Record<ColorName, string>;
}

export const THEMES = {
  dark: { colorScheme: 'dark', colors: DARK_COLORS },
  black: {
    colorScheme: 'dark',
    colors: { ...DARK_COLORS, background: '#000000', surface: '#121212', surfaceRaised: '#1E1E1E' },
  },
  light: {
    colorScheme: 'light',
    colors: {
      ...DARK_COLORS,
      background: '#FFFFFF',
      surface: '#F5F5F5',
      surfaceRaised: '#E9E9EC',
      textPrimary: '#111111',
      textSecondary: '#666666',
      accentText: '#5F4BD8',
      like: '#C93636',
      danger: '#C93636',
      favorite: '#8A5A00',
      warning: '#8A5A00',
      success: '#12794F',
    },
  },
} satisfies Record<string, Theme>;

export type ThemeName = keyof typeof THEMES;

export const TYPOGRAPHY = {
  tabTitle: { fontSize: 32, lineHeight: 40, fontWeight: '700' },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  header: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  secondaryStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  secondary: { fontSize: 14, lineHeight: 20 },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export const MAX_FONT_SCALE = 1.5;
export const RADIUS = { button: 8, card: 12, sheet: 20, pill: 999 };
export const SCREEN_MARGIN = 16;
export const CONTROL_HEIGHT = 48;
export const MIN_TOUCH_SIZE = 44;
export const ANIMATION_DURATION_MS = 200;
