import { avatarColors, darkColors, gradients, lightColors } from './colors';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(foreground, background) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const tones = ['primary', 'success', 'warning', 'info', 'danger'];
const surfaces = ['background', 'surface', 'surfaceMuted', 'primarySurface'];
const textPairs = [
  ...['text', 'textSecondary', ...tones].flatMap((text) =>
    surfaces.map((surface) => [text, surface]),
  ),
  ...tones.map((tone) => [tone, `${tone}Surface`]),
  ['textSecondary', 'border'],
  ['onFill', 'primaryFill'],
  ['onFill', 'dangerFill'],
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_name, colors) => {
  it.each(textPairs)('has a contrast of 4.5 for %s on %s', (text, surface) => {
    expect(getContrastRatio(colors[text], colors[surface])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(['inputBorder', 'star'])('has a contrast of 3 for %s on a card', (graphic) => {
    expect(getContrastRatio(colors[graphic], colors.surface)).toBeGreaterThanOrEqual(3);
  });
});

it.each([...avatarColors, ...gradients.primary, ...gradients.hero])(
  'has a contrast of 4.5 for onFill on %s',
  (fill) => {
    expect(getContrastRatio(lightColors.onFill, fill)).toBeGreaterThanOrEqual(4.5);
  },
);
