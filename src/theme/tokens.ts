import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, ms: 12, md: 16, lg: 24, xl: 32, xxl: 48 } as const;
export const radii = { sm: 8, md: 12, lg: 16, xl: 20, full: 999 } as const;

export const MIN_TOUCH_SIZE = 48;
export const BUTTON_HEIGHT = 56;

/** Caps the font scale of text in controls whose size is fixed, such as keys and tabs. */
export const COMPACT_FONT_SCALE = 1.3;

export const textVariants = {
  display: { fontSize: 60, lineHeight: 68, fontWeight: '700', letterSpacing: -1 },
  largeTitle: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.4 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.2 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  detail: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  overline: { fontSize: 12, lineHeight: 16, fontWeight: '700', letterSpacing: 1, textTransform: 'uppercase' },
  button: { fontSize: 16, lineHeight: 22, fontWeight: '700', letterSpacing: 1, textTransform: 'uppercase' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;

/** As on both platforms, large text grows less than body text, which doubles. */
export function getMaxFontScale(variant: TextVariant): number {
  if (variant === 'display') return COMPACT_FONT_SCALE;
  return textVariants[variant].fontSize > textVariants.body.fontSize ? 1.6 : 2;
}
