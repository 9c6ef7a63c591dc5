import type { TextStyle } from 'react-native';
import type { Language } from '../types/settings';

const POPPINS_FAMILIES = { 400: 'Poppins-Regular', 500: 'Poppins-Medium', 600: 'Poppins-SemiBold' };

const TEXT_VARIANTS = {
  display: { fontSize: 28, lineHeight: 36, fontWeight: 600 },
  title: { fontSize: 24, lineHeight: 32, fontWeight: 600 },
  subtitle: { fontSize: 20, lineHeight: 28, fontWeight: 600 },
  heading: { fontSize: 16, lineHeight: 24, fontWeight: 600 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: 500 },
  body: { fontSize: 14, lineHeight: 20, fontWeight: 400 },
  badge: { fontSize: 12, lineHeight: 17, fontWeight: 500 },
  caption: { fontSize: 12, lineHeight: 17, fontWeight: 400 },
} as const;

const NUMBER_SIZES = { small: 12, medium: 16, large: 20, title: 28, dial: 40, hero: 44 };

export type TextVariant = keyof typeof TEXT_VARIANTS;
export type NumberSize = keyof typeof NUMBER_SIZES;

/**
 * Poppins has no Korean, Chinese or Japanese glyphs. A bundled font is chosen by its file name
 * alone, because Android falls back to the system font when `fontWeight` is set as well.
 */
export function getTextStyle(variant: TextVariant, language: Language): TextStyle {
  const { fontSize, lineHeight, fontWeight } = TEXT_VARIANTS[variant];
  const font: TextStyle =
    language === 'en'
      ? { fontFamily: POPPINS_FAMILIES[fontWeight] }
      : { fontWeight: `${fontWeight}` };
  // Without flexShrink, text in a row overflows instead of wrapping.
  return { ...font, fontSize, lineHeight, includeFontPadding: false, flexShrink: 1 };
}

/** Outfit has tabular digits, so a changing value does not move sideways. */
export function getNumberStyle(size: NumberSize): TextStyle {
  const fontSize = NUMBER_SIZES[size];
  return {
    fontSize,
    lineHeight: fontSize * 1.25,
    fontFamily: 'Outfit-SemiBold',
    fontVariant: ['tabular-nums'],
    includeFontPadding: false,
  };
}
