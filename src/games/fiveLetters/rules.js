import { dueFirst } from '../dueFirst.js';
import { wordsOfLength } from '../letterTiles.js';

export const WORD_LENGTH = 5;
export const TRIES = 6;
export const TRIES_BEFORE_CLUE = 2;

/** The Hungarian QWERTZ layout, with the accented vowels gathered on top. */
export const KEY_ROWS = ['áéíóöőúüű', 'qwertzuiop', 'asdfghjkl', 'yxcvbnm'].map((row) => [...row]);

/** Words with a digraph are left out, so that a letter is always one key. */
export const secretsIn = (words) =>
  wordsOfLength(words, WORD_LENGTH, WORD_LENGTH).filter((word) => word.hu.length === WORD_LENGTH);

/**
 * Marks each letter placed, elsewhere or absent. A letter of the secret answers for one only, and
 * a further copy of it is spare.
 */
export function markGuess(guess, secret) {
  const unplaced = [...secret].filter((letter, index) => letter !== guess[index]);
  return [...guess].map((letter, index) => {
    if (letter === secret[index]) return { letter, mark: 'placed' };
    if (!secret.includes(letter)) return { letter, mark: 'absent' };
    if (!unplaced.includes(letter)) return { letter, mark: 'spare' };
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

export function startFiveLetters({ words, due }, random) {
  const [secret] = dueFirst(secretsIn(words), due, random);
  return {
    secret,
    rows: [],
    typed: '',
    outcome: null,
    score: 0,
    answers: [],
    met: [secret],
    isOver: false,
  };
}

function enter(state) {
  const rows = [...state.rows, markGuess(state.typed, state.secret.hu)];
  const correct = state.typed === state.secret.hu;
  const isLastTry = rows.length === TRIES;
  const answer = correct || isLastTry ? { correct } : { correct, isGuess: true };
  const entered = { ...state, rows, typed: '', answers: [...state.answers, answer] };
  if (correct) return { ...entered, outcome: 'found', score: TRIES + 1 - rows.length };
  return isLastTry ? { ...entered, outcome: 'missed' } : entered;
}

export function playFiveLetters(state, move) {
  if (state.outcome) return move.type === 'next' ? { ...state, isOver: true } : state;
  const isFull = state.typed.length === WORD_LENGTH;
  if (move.type === 'type') {
    const letter = move.letter.toLowerCase();
    const fits = !isFull && KEY_ROWS.some((keys) => keys.includes(letter));
    return fits ? { ...state, typed: state.typed + letter } : state;
  }
  if (move.type === 'erase') return { ...state, typed: state.typed.slice(0, -1) };
  return move.type === 'enter' && isFull ? enter(state) : state;
}
