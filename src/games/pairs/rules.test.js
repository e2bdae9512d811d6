import { deal, forEveryDeal } from '../../../test/games.js';
import { shareMeaning } from '../../learning/meanings.js';
import { faceOf, playPairs, startPairs } from './rules.js';

const start = deal(startPairs);
const wordsOf = (cards) => [...new Set(cards.map((card) => card.word))];
const [first, second, third] = wordsOf(start.boards[0]);

const placeOf = (state, word, language) =>
  state.boards[state.index].findIndex((card) => card.word === word && card.language === language);
const turn = (state, word, language) =>
  playPairs(state, { type: 'turn', place: placeOf(state, word, language) });
const tryPair = (state, hungarian, english = hungarian) =>
  turn(turn(state, hungarian, 'hu'), english, 'en');

test('two boards hold twelve words, and no two of them share a meaning', () =>
  forEveryDeal(startPairs, ({ boards }) => {
    expect(boards.map((cards) => cards.length)).toEqual([12, 12]);
    const words = wordsOf(boards.flat());
    expect(words).toHaveLength(12);
    for (const word of words) {
      expect(words.filter((other) => shareMeaning(word.en, other.en))).toEqual([word]);
    }
  }));

test('a pair stays face up, and each pair in a row is worth more', () => {
  const state = tryPair(tryPair(start, first), second);
  expect(state).toMatchObject({ score: 50, met: [first, second] });
  expect(faceOf(state, placeOf(state, first, 'en'))).toBe('matched');
  expect(turn(state, first, 'hu')).toBe(state);
});

test('a wrong pair tells what the Hungarian means, and stays up until the next tap', () => {
  const missed = turn(turn(start, second, 'en'), first, 'hu');
  expect(missed.last).toMatchObject({ isRight: false, word: first });
  expect(faceOf(missed, placeOf(start, first, 'hu'))).toBe('missed');
  expect(faceOf(turn(missed, third, 'hu'), placeOf(start, first, 'hu'))).toBe('down');
});

test('a guess is free, but passing over a partner already seen costs five', () => {
  const guessed = tryPair(tryPair(start, first), second, third);
  expect(guessed.score).toBe(20);
  expect(tryPair(guessed, third, second).score).toBe(15);
});

test('the second card must be in the other language', () => {
  const state = turn(start, first, 'hu');
  expect(turn(state, first, 'hu')).toBe(state);
  expect(turn(state, second, 'hu')).toBe(state);
});

test('the game ends after both boards are cleared, and not before', () => {
  const next = (state) => playPairs(state, { type: 'next' });
  const clear = (state) =>
    wordsOf(state.boards[state.index]).reduce((now, word) => tryPair(now, word), state);
  expect(next(start)).toBe(start);
  expect(next(clear(start))).toMatchObject({ index: 1, isOver: false });
  expect(next(clear(next(clear(start))))).toMatchObject({ score: 900, isOver: true });
});
