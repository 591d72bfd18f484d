import {COLORS} from './theme';

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(pair => {
    const value = parseInt(pair, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const values = [first, second].map(color => getLuminance(color) + 0.05);
  return Math.max(...values) / Math.min(...values);
}

const TEXT_PAIRS = [
  ['onPrimary', 'primary'],
  ['onDestructive', 'destructive'],
  ...[
    'textPrimary',
    'textSecondary',
    'lowText',
    'moderateText',
    'highText',
    'criticalText',
  ].flatMap(text =>
    ['background', 'surface', 'controlBackground', 'errorBackground'].map(
      background => [text, background],
    ),
  ),
];

it.each(['dark', 'light'])('gives %s text a contrast of 4.5', scheme => {
  const colors = COLORS[scheme];
  const failingPairs = TEXT_PAIRS.filter(
    ([text, background]) => getContrast(colors[text], colors[background]) < 4.5,
  );
  expect(failingPairs).toEqual([]);
});
