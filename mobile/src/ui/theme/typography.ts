import type { TextStyle } from 'react-native';

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

const { regular, semibold, bold } = FONT_FAMILIES;

export const TEXT_VARIANTS = {
  display: { fontFamily: bold, fontSize: 72, lineHeight: 80, letterSpacing: -2 },
  figure: { fontFamily: bold, fontSize: 36, lineHeight: 42, letterSpacing: -1 },
  title: { fontFamily: bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.7 },
  heading: { fontFamily: bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  subheading: { fontFamily: semibold, fontSize: 17, lineHeight: 22 },
  input: { fontFamily: regular, fontSize: 17 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: semibold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: semibold, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Large text stops scaling at this size, so that a reading still fits on one line. */
const MAX_SCALED_FONT_SIZE = 44;

export function getMaxFontScale(fontSize: number): number {
  return Math.max(1, MAX_SCALED_FONT_SIZE / fontSize);
}
