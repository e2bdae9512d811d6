import { tilesOf, wordsOfLength } from './letterTiles.js';

test('a digraph is one tile', () => {
  expect(tilesOf('gyümölcs')).toEqual(['gy', 'ü', 'm', 'ö', 'l', 'cs']);
  expect(wordsOfLength([{ hu: 'szív' }, { hu: 'alma' }], 3, 3)).toEqual([{ hu: 'szív' }]);
});

test.each(['asszony', 'könnyű', 'igazság', 'község', 'vízszint', 'nyolcszor'])(
  '%s is not made into tiles, which would misspell it or show a false digraph',
  (word) => expect(tilesOf(word)).toEqual([]),
);
