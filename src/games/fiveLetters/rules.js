import { pick } from '../../learning/random.js';
import { wordsOfLength } from '../letterTiles.js';

export const WORD_LENGTH = 5;
export const TRIES = 6;
export const TRIES_BEFORE_CLUE = 2;

/** The Hungarian QWERTZ layout, with the accented vowels gathered on top. */
export const KEY_ROWS = ['áéíóöőúüű', 'qwertzuiop', 'asdfghjkl', 'yxcvbnm'].map((row) => [...row]);

/** Words with a digraph are left out, so that a letter is always one key. */
export const secretsIn = (words) =>
  wordsOfLength(words, WORD_LENGTH, WORD_LENGTH).filter((word) => word.hu.length === WORD_LENGTH);

/** Marks each letter placed, elsewhere or absent. A letter of the secret answers for one only. */
export function markGuess(guess, secret) {
  const unplaced = [...secret].filter((letter, index) => letter !== guess[index]);
  return [...guess].map((letter, index) => {
    if (letter === secret[index]) return { letter, mark: 'placed' };
    if (!unplaced.includes(letter)) return { letter, mark: 'absent' };
    unplaced.splice(unplaced.indexOf(letter), 1);
    return { letter, mark: 'elsewhere' };
  });
}

/** The best mark that a letter has had, for its key. */
export const markOfKey = (rows, letter) =>
  ['placed', 'elsewhere', 'absent'].find((mark) =>
    rows.some((row) => row.some((cell) => cell.letter === letter && cell.mark === mark)),
  );

/** Fewer tries make a higher score, and 0 is a word not found. */
export const triesTaken = (score) => TRIES + 1 - score;

export function startFiveLetters({ words }, random) {
  const secret = pick(secretsIn(words), random);
  return { secret, rows: [], typed: '', outcome: null, score: 0, met: [secret], isOver: false };
}

function enter(state) {
  const rows = [...state.rows, markGuess(state.typed, state.secret.hu)];
  const entered = { ...state, rows, typed: '' };
  if (state.typed === state.secret.hu) {
    return { ...entered, outcome: 'found', score: TRIES + 1 - rows.length };
  }
  return rows.length === TRIES ? { ...entered, outcome: 'missed' } : entered;
}

export function playFiveLetters(state, move) {
  if (state.outcome) return move.type === 'next' ? { ...state, isOver: true } : state;
  const isFull = state.typed.length === WORD_LENGTH;
  if (move.type === 'type' && !isFull) return { ...state, typed: state.typed + move.letter };
  if (move.type === 'erase') return { ...state, typed: state.typed.slice(0, -1) };
  return move.type === 'enter' && isFull ? enter(state) : state;
}
