import { DARK_COLORS, LIGHT_COLORS } from './colors';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map(offset => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map(channel =>
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio({ foreground, background }) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('every text colour of the %s theme meets WCAG AA', (_themeName, colors) => {
  const textColors = [
    colors.text,
    colors.secondaryText,
    colors.accent,
    colors.danger,
    colors.success,
    colors.warning,
  ];
  const pairs = [
    ...textColors.flatMap(foreground =>
      [colors.background, colors.card, colors.fill].map(background => ({
        foreground,
        background,
      })),
    ),
    ...Object.values(colors.tones),
    { foreground: colors.onAccent, background: colors.accent },
  ];

  expect(pairs.filter(pair => getContrastRatio(pair) < 4.5)).toEqual([]);
});
