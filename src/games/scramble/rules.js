import { shareMeaning } from '../../learning/meanings.js';
import { shuffle } from '../../learning/random.js';
import { dueFirst } from '../dueFirst.js';
import { tilesOf, wordsOfLength } from '../letterTiles.js';

export const WORD_LENGTHS = [4, 4, 5, 5, 6, 6, 7, 8];

const signatureOf = (word) => [...word].sort().join('');

function makeRound(word, words, random) {
  const signature = signatureOf(word.hu);
  const anagrams = words.filter(
    (other) => other.hu.length === word.hu.length && signatureOf(other.hu) === signature,
  );
  const isSolved = (order) => anagrams.some((other) => other.hu === order.join(''));
  let tiles = shuffle(tilesOf(word.hu), random);
  while (isSolved(tiles)) tiles = shuffle(tiles, random);
  return { word, tiles, anagrams };
}

// `placed` lists the tiles laid, by their place in the rack; the first `given` of them are fixed.
const FRESH_WORD = { placed: [], given: 0, hints: 0, hasSlipped: false, last: null };

export function startScramble({ words, due }, random) {
  const rounds = [];
  for (const length of WORD_LENGTHS) {
    const unused = wordsOfLength(words, length, length).filter((word) =>
      rounds.every((round) => round.word !== word),
    );
    rounds.push(makeRound(dueFirst(unused, due, random)[0], words, random));
  }
  return { rounds, index: 0, ...FRESH_WORD, score: 0, answers: [], met: [], isOver: false };
}

export const isSettled = (state) => ['right', 'missed'].includes(state.last?.outcome);

/** The places in the rack of the word's first `count` letters. */
function openingOf({ word, tiles }, count) {
  const places = [];
  for (const letter of tilesOf(word.hu).slice(0, count)) {
    places.push(tiles.findIndex((tile, place) => tile === letter && !places.includes(place)));
  }
  return places;
}

const MISSPELT = { correct: false, mistakeKind: 'spelling' };

const fixLetters = (state, given) => ({
  ...state,
  given,
  placed: openingOf(state.rounds[state.index], given),
});

function loseWord(state) {
  const { word, tiles } = state.rounds[state.index];
  return {
    ...fixLetters(state, tiles.length),
    last: { outcome: 'missed', word },
    answers: [...state.answers, MISSPELT],
    met: [...state.met, word],
  };
}

/** Keeps the letters that are right so far, and adds the next. */
function giveHint(state) {
  const { word, tiles } = state.rounds[state.index];
  const right = tilesOf(word.hu).findIndex((letter, slot) => letter !== tiles[state.placed[slot]]);
  const hinted = { ...fixLetters(state, right + 1), hints: state.hints + 1 };
  if (hinted.hints === tiles.length) return loseWord(hinted);
  return hinted.given === tiles.length ? judge(hinted) : hinted;
}

function judge(state) {
  const round = state.rounds[state.index];
  const built = state.placed.map((place) => round.tiles[place]).join('');
  const word = round.anagrams.find((anagram) => anagram.hu === built);
  if (word && shareMeaning(word.en, round.word.en)) {
    const points = round.tiles.length - state.hints;
    return {
      ...state,
      last: { outcome: 'right', word, points },
      score: state.score + points,
      answers: [...state.answers, { correct: true }],
      met: [...state.met, word],
    };
  }
  // A real word with another meaning is no slip.
  if (word) return { ...fixLetters(state, state.given), last: { outcome: 'otherWord', word } };
  if (state.hasSlipped) return loseWord(state);
  const answers = [...state.answers, MISSPELT];
  return giveHint({ ...state, answers, hasSlipped: true, last: { outcome: 'slip' } });
}

/** A word is judged when its last tile is laid. One slip costs a hint; a second loses the word. */
export function playScramble(state, move) {
  if (state.isOver) return state;
  if (isSettled(state)) {
    if (move.type !== 'next') return state;
    return state.index + 1 < state.rounds.length
      ? { ...state, ...FRESH_WORD, index: state.index + 1 }
      : { ...state, isOver: true };
  }
  if (move.type === 'hint') return giveHint({ ...state, last: null });
  if (move.type === 'lift' && move.slot >= state.given) {
    return { ...state, placed: state.placed.filter((_, slot) => slot !== move.slot) };
  }
  if (move.type !== 'lay' || state.placed.includes(move.place)) return state;
  const laid = { ...state, placed: [...state.placed, move.place] };
  return laid.placed.length === state.rounds[state.index].tiles.length ? judge(laid) : laid;
}
