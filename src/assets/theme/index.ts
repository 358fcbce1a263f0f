import type { TextStyle } from 'react-native';

const dark = {
  accent: '#5C7AEA',
  bad: '#FF7A8E',
  button: '#4A66DB',
  card: '#16213E',
  /** Kept for duress alone, so that this red always means one thing. */
  duress: '#D92D20',
  good: '#3DDC97',
  line: '#2C3E50',
  link: '#8FA6FF',
  onFill: '#FFFFFF',
  page: '#1A1A2E',
  quiet: '#B0BEC5',
  text: '#FFFFFF',
  warning: '#F6B94A',
};

export type Colors = typeof dark;

const light: Colors = {
  ...dark,
  accent: '#0F3460',
  bad: '#B42318',
  button: '#0F3460',
  card: '#FFFFFF',
  good: '#067647',
  line: '#E0E0E0',
  link: '#0F3460',
  page: '#F9F7FF',
  quiet: '#5B677B',
  text: '#141938',
  warning: '#93600B',
};

export type Tone = 'bad' | 'duress' | 'good' | 'link' | 'onFill' | 'quiet' | 'text' | 'warning';

export interface Theme {
  colors: Colors;
  dark: boolean;
  /** A wash and an edge in the tone's color, faint enough for text of that tone to stay legible. */
  tint(tone: Tone): { backgroundColor: string; borderColor: string };
}

function themeOf(colors: Colors, washAlpha: string): Theme {
  return {
    colors,
    dark: colors === dark,
    tint: (tone) => ({
      backgroundColor: colors[tone] + washAlpha,
      borderColor: `${colors[tone]}66`,
    }),
  };
}

export const themes = { dark: themeOf(dark, '22'), light: themeOf(light, '10') };

export const fonts = {
  bold: 'Montserrat-Bold',
  medium: 'Montserrat-Medium',
  regular: 'Montserrat-Regular',
  semiBold: 'Montserrat-SemiBold',
};

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 32 },
  figure: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28 },
  title: { fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 24 },
  heading: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.medium,
    fontSize: 12,
    letterSpacing: 0.4,
    lineHeight: 16,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { card: 16, field: 8, round: 999 };
export const TOUCH_TARGET = 44;
/** Past this width, lines get too long to read, so a page centers its content. */
export const READING_WIDTH = 720;
