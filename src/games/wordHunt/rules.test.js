import { deal, forEveryDeal } from '../../../test/games.js';
import { spell } from './grid.js';
import { CLUE_COUNT, isCleared, playWordHunt, startWordHunt } from './rules.js';

const CAR = { hu: 'autó', en: 'car' };
const CART = { hu: 'kocsi', en: 'car; cart' };
const HOUSE = { hu: 'ház', en: 'house' };
const ROWS = ['a u t ó h á z', 'a u t ó x x x', 'k o cs i x x x'];
const start = {
  ...deal(startWordHunt),
  words: [CAR, CART, HOUSE],
  letters: ROWS.join(' ').split(' '),
  clues: [
    { word: CAR, line: [0, 1, 2, 3] },
    { word: HOUSE, line: [4, 5, 6] },
  ],
};

const touch = (state, ...cells) =>
  cells.reduce((now, cell) => playWordHunt(now, { type: 'touch', cell }), state);
const hint = (state) => playWordHunt(state, { type: 'hint', clue: 0 });

test('six words are hidden in a full grid, and tracing them ends the game', () =>
  forEveryDeal(startWordHunt, (dealt) => {
    expect(dealt.letters.filter(Boolean)).toHaveLength(42);
    expect(dealt.clues).toHaveLength(CLUE_COUNT);
    const end = dealt.clues.reduce((state, { word, line }) => {
      expect([spell(state.letters, line), isCleared(state)]).toEqual([word.hu, false]);
      return playWordHunt(state, { type: 'trace', from: line[0], to: line.at(-1) });
    }, dealt);
    expect(playWordHunt(end, { type: 'next' }).isOver).toBe(true);
  }));

test('a word is picked by its two ends, in either order, for two points a letter', () => {
  expect(touch(start, 0, 3)).toMatchObject({ score: 8, met: [CAR] });
  expect(touch(start, 6, 4)).toMatchObject({ score: 6, met: [HOUSE] });
});

test('a word that appears twice counts in either place, once', () => {
  const found = touch(start, 7, 10);
  expect(found.clues[0]).toMatchObject({ isFound: true, line: [7, 8, 9, 10] });
  expect(touch(found, 0, 3).score).toBe(8);
});

test('a synonym that the grid happens to spell answers the clue', () => {
  expect(touch(start, 14, 17).clues[0]).toMatchObject({ isFound: true, word: CART });
});

test('a wrong or crooked line finds nothing, and the same cell twice lets go', () => {
  expect(touch(start, 0, 2)).toMatchObject({ anchor: null, last: { outcome: 'nothing' } });
  expect(touch(start, 0, 9).last.outcome).toBe('crooked');
  expect(touch(start, 0, 0)).toMatchObject({ anchor: null, last: null });
});

test('one hint halves the points, and a second gives the word away', () => {
  expect(touch(hint(start), 0, 3).score).toBe(4);
  expect(hint(hint(start))).toMatchObject({ score: 0, last: { outcome: 'shown', word: CAR } });
});
