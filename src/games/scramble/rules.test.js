import { deal, forEveryDeal } from '../../../test/games.js';
import { tilesOf } from '../letterTiles.js';
import { playScramble, startScramble, WORD_LENGTHS } from './rules.js';

const PLAY = { hu: 'játszik', en: 'to play' };
const UP = { hu: 'felé', en: 'towards' };

const withWord = (word, anagrams = []) => ({
  ...deal(startScramble),
  rounds: [{ word, tiles: tilesOf(word.hu).reverse(), anagrams: [word, ...anagrams] }],
});

const lay = (start, text) =>
  tilesOf(text).reduce((state, letter) => {
    const place = state.rounds[state.index].tiles.findIndex(
      (tile, at) => tile === letter && !state.placed.includes(at),
    );
    return playScramble(state, { type: 'lay', place });
  }, start);

const laid = (state) => state.placed.map((place) => state.rounds[0].tiles[place]).join('');

test('eight different words grow longer, and none is dealt already solved', () =>
  forEveryDeal(startScramble, ({ rounds }) => {
    expect(rounds.map((round) => round.tiles.length)).toEqual(WORD_LENGTHS);
    expect(new Set(rounds.map((round) => round.word)).size).toBe(WORD_LENGTHS.length);
    for (const { word, tiles } of rounds) expect(tiles.join('')).not.toBe(word.hu);
  }));

test('every deal can be solved for a point a tile', () =>
  forEveryDeal(startScramble, (start) => {
    const end = start.rounds.reduce(
      (state, { word }) => playScramble(lay(state, word.hu), { type: 'next' }),
      start,
    );
    expect(end).toMatchObject({ score: 45, isOver: true });
  }));

test('an anagram with the same meaning is right', () => {
  const spoon = { hu: 'kanál', en: 'spoon' };
  const dialect = { hu: 'kalán', en: 'spoon (dialect)' };
  expect(lay(withWord(spoon, [dialect]), 'kalán').last).toMatchObject({ outcome: 'right' });
});

test('an anagram with another meaning is named, and costs nothing', () => {
  const half = { hu: 'féle', en: 'kind of' };
  const state = lay(withWord(UP, [half]), 'féle');
  expect(state.last).toEqual({ outcome: 'otherWord', word: half });
  expect(lay(state, 'felé').score).toBe(4);
});

test('one slip gives the first letter; a second shows the word and earns nothing', () => {
  const slipped = lay(withWord(UP), 'léfe');
  expect([slipped.last.outcome, laid(slipped)]).toEqual(['slip', 'f']);
  const missed = lay(slipped, 'lée');
  expect([missed.last.outcome, laid(missed), missed.score]).toEqual(['missed', 'felé', 0]);
});

test('a hint lays the next letter for good, and that letter earns nothing', () => {
  const hinted = playScramble(lay(withWord(PLAY), 'k'), { type: 'hint' });
  expect(laid(hinted)).toBe('j');
  expect(playScramble(hinted, { type: 'lift', slot: 0 })).toBe(hinted);
  expect(lay(hinted, 'átszik').score).toBe(5);
});

test.each([
  ['emlék', 'emléksz', 7],
  ['emék', 'eml', 7],
  ['emlékszi', 'emlékszik', 7],
])('after %s a hint keeps what is right, and makes it %s for a point', (before, after, score) => {
  const word = { hu: 'emlékszik', en: 'to remember' };
  const hinted = playScramble(lay(withWord(word), before), { type: 'hint' });
  expect(laid(hinted)).toBe(after);
  expect(lay(hinted, word.hu.slice(after.length)).score).toBe(score);
});

test('a laid tile can be lifted again, and cannot be laid twice', () => {
  const state = lay(withWord(PLAY), 'jk');
  expect(laid(playScramble(state, { type: 'lift', slot: 1 }))).toBe('j');
  expect(playScramble(state, { type: 'lay', place: state.placed[0] })).toBe(state);
});
