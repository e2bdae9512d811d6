import { PALETTES } from './palettes.js';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

// Inks, and the grounds that any of them may be put on.
const PAIRINGS = [
  [
    'text mutedText heading ending right wrong primary',
    'taskPage tabPage card sheet field tile rightTile wrongTile hintTile disabled',
  ],
  ['accent emblem idle', 'card'],
  ['onFill', 'header pill menu feature banner rightFill wrongFill notice spent'],
  ['highlight', 'notice wrongFill'],
  ['onPrimary', 'primary control'],
];

test.each(Object.entries(PALETTES))(
  'in the %s theme, every ink reads on its grounds',
  (_, colors) => {
    const pairs = PAIRINGS.flatMap(([inks, grounds]) =>
      inks.split(' ').flatMap((ink) => grounds.split(' ').map((ground) => [ink, ground])),
    );
    expect(pairs.filter(([ink, ground]) => contrast(colors[ink], colors[ground]) < 4.5)).toEqual(
      [],
    );
  },
);
