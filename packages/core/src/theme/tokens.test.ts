import { THEMES } from './tokens';

function getLuminance(color) {
  const [red, green, blue] = [...Buffer.from(color.slice(1), 'hex')]
    .map((byte) => byte / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(foreground, background) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.values(THEMES))('$colorScheme theme', ({ colors, channelColors }) => {
  it.each(['background', 'surface', 'surfaceRaised'])(
    'gives every channel colour a contrast of 4.5 on %s',
    (token) => {
      const lowContrastColors = Object.entries(channelColors).filter(
        ([, color]) => getContrastRatio(color, colors[token]) < 4.5,
      );

      expect(lowContrastColors).toEqual([]);
    },
  );
});
