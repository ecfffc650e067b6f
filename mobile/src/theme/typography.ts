import type { TextStyle } from 'react-native';

export const MAXIMUM_FONT_SCALE = 2;

export const FONT_FAMILIES = {
  serif: 'Fraunces_600SemiBold',
  regular: 'NotoSans_400Regular',
  strong: 'NotoSans_600SemiBold',
} as const;

export const typography = {
  title: { fontFamily: FONT_FAMILIES.serif, fontSize: 30, lineHeight: 36 },
  heading: { fontFamily: FONT_FAMILIES.serif, fontSize: 21, lineHeight: 28 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: FONT_FAMILIES.strong, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 20 },
  labelStrong: { fontFamily: FONT_FAMILIES.strong, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: FONT_FAMILIES.strong, fontSize: 12, lineHeight: 16 },
  eyebrow: {
    fontFamily: FONT_FAMILIES.strong,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
