import { THEMES } from './tokens';

function toLinearIntensity(hexByte: string) {
  const value = parseInt(hexByte, 16) / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

/** WCAG's relative luminance of a `#RRGGBB` colour. */
function getLuminance(color: string) {
  const red = toLinearIntensity(color.slice(1, 3));
  const green = toLinearIntensity(color.slice(3, 5));
  const blue = toLinearIntensity(color.slice(5, 7));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(foreground: string, background: string) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.values(THEMES))('$colorScheme theme', ({ colors, channelColors }) => {
  it.each(['background', 'surface', 'surfaceRaised'] as const)(
    'gives every channel colour a contrast of 4.5 on %s',
    (token) => {
      const lowContrastColors = Object.entries(channelColors).filter(
        ([, color]) => getContrastRatio(color, colors[token]) < 4.5,
      );

      expect(lowContrastColors).toEqual([]);
    },
  );
});
