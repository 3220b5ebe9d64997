const ACCENT = '#F5B942';
const ACCENT_GRADIENT_END = '#F0A830';
const SLATE = '#1F282D';

export const darkPalette = {
  isDark: true,
  background: SLATE,
  surfaceCard: '#2A353C',
  surfaceRaised: '#37444D',
  border: '#47565F',
  text: '#FBF5E6',
  textSecondary: '#BAC5C9',
  accent: ACCENT,
  accentGradientEnd: ACCENT_GRADIENT_END,
  onAccent: SLATE,
  accentText: ACCENT,
  success: '#5FD39A',
  error: '#FF9A90',
  bandIn: '#5FD39A',
  bandUnder: '#FF9A90',
  bandOver: '#86C3F7',
  switchThumb: '#FFFFFF',
  scrim: '#000000A6',
  shadow: '#00000066',
};

export type Palette = typeof darkPalette;

export const lightPalette: Palette = {
  isDark: false,
  background: '#F7F2E7',
  surfaceCard: '#FFFFFF',
  surfaceRaised: '#E9E1CE',
  border: '#D9D0BC',
  text: SLATE,
  textSecondary: '#4A585F',
  accent: ACCENT,
  accentGradientEnd: ACCENT_GRADIENT_END,
  onAccent: SLATE,
  accentText: '#845500',
  success: '#146B45',
  error: '#B3261E',
  bandIn: '#146B45',
  bandUnder: '#B3261E',
  bandOver: '#175C9F',
  switchThumb: '#FFFFFF',
  scrim: '#1F282D80',
  shadow: '#1F282D33',
};

export type ColorName = Exclude<keyof Palette, 'isDark'>;

export const BAND_COLOR_NAMES = { under: 'bandUnder', in: 'bandIn', over: 'bandOver' } as const;

/** The opacity of a colour used as the background of text or an icon in that colour. */
export const TINT_OPACITY = 0.14;

/** `color` is "#RRGGBB" and `opacity` is from 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  return `${color}${Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0')}`;
}
