import { darkPalette, lightPalette, TINT_OPACITY } from '../palettes';

const MIN_CONTRAST = 4.5;
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

function parseChannels(color: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255);
}

function getLuminance(channels: number[]): number {
  return channels
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4))
    .reduce((sum, channel, index) => sum + channel * LUMINANCE_WEIGHTS[index], 0);
}

/** The WCAG contrast of `color` on `surface`, after tinting the surface with `color`. */
function getContrast(color: string, surface: string, tintOpacity = 0): number {
  const foreground = parseChannels(color);
  const background = parseChannels(surface).map(
    (channel, index) => channel + (foreground[index] - channel) * tintOpacity,
  );
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['dark', darkPalette],
  ['light', lightPalette],
])('%s palette', (_name, palette) => {
  it.each(['text', 'textSecondary', 'accentText', 'success', 'error', 'bandOver'] as const)(
    'has legible %s on every surface',
    (name) => {
      const surfaces = [palette.background, palette.surfaceCard, palette.surfaceRaised];
      expect(
        Math.min(...surfaces.map((surface) => getContrast(palette[name], surface))),
      ).toBeGreaterThanOrEqual(MIN_CONTRAST);
    },
  );

  it.each(['bandUnder', 'bandIn', 'bandOver', 'accentText'] as const)(
    'has a legible %s badge on a card',
    (name) => {
      expect(getContrast(palette[name], palette.surfaceCard, TINT_OPACITY)).toBeGreaterThanOrEqual(
        MIN_CONTRAST,
      );
    },
  );

  it('has legible text on the accent', () => {
    expect(getContrast(palette.onAccent, palette.accentGradientEnd)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});
