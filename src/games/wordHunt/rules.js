import { shareMeaning } from '../../learning/meanings.js';
import { dueFirst } from '../dueFirst.js';
import { wordsOfLength } from '../letterTiles.js';
import { firstUnrelated } from '../unrelatedWords.js';
import { hideWords, lineBetween, ROWS, spell } from './grid.js';

export const CLUE_COUNT = 6;
const SHORTEST = 3;
const LONGEST_CLUE = 20;
const SPARE_WORDS = 30;

export function startWordHunt({ words, due }, random) {
  const fitting = wordsOfLength(words, SHORTEST, ROWS).filter(
    ({ en }) => en.length <= LONGEST_CLUE,
  );
  const chosen = firstUnrelated(dueFirst(fitting, due, random), SPARE_WORDS);
  const { letters, hidden } = hideWords(chosen, CLUE_COUNT, random);
  const clues = hidden.map((clue) => ({ ...clue, isSpelt: false, isFound: false }));
  return {
    words,
    letters,
    clues,
    anchor: null,
    last: null,
    score: 0,
    answers: [],
    met: [],
    isOver: false,
  };
}

export const isCleared = (state) => state.clues.every((clue) => clue.isFound);

const replaceClue = (state, clue, changes) =>
  state.clues.map((other) => (other === clue ? { ...clue, ...changes } : other));

const strikeOff = (state, clue, { word, line, points }) => ({
  ...state,
  clues: replaceClue(state, clue, { word, line, isFound: true }),
  anchor: null,
  last: { outcome: points > 0 ? 'found' : 'shown', word, points },
  score: state.score + points,
  answers: [...state.answers, { correct: points > 0, mistakeKind: 'gaveUp' }],
  met: [...state.met, word],
});

// A line is judged by what it spells, so a second copy of a word, or a synonym, counts too.
function trace(state, from, to) {
  for (const line of [lineBetween(from, to), lineBetween(to, from)]) {
    const text = spell(state.letters, line);
    const word = state.words.find(({ hu }) => hu === text);
    const clue =
      word && state.clues.find((open) => !open.isFound && shareMeaning(open.word.en, word.en));
    if (clue) {
      return strikeOff(state, clue, { word, line, points: line.length * (clue.isSpelt ? 1 : 2) });
    }
  }
  const isStraight = lineBetween(from, to).length > 0;
  return {
    ...state,
    anchor: null,
    last: { outcome: isStraight ? 'nothing' : 'crooked' },
    answers: [...state.answers, { correct: false, isGuess: true }],
  };
}

function touch(state, cell) {
  if (state.anchor === null) return { ...state, anchor: cell, last: null };
  return state.anchor === cell ? { ...state, anchor: null } : trace(state, state.anchor, cell);
}

// The first hint spells the word, for half the points; the second gives it away.
function hint(state, clue) {
  if (clue.isFound) return state;
  if (clue.isSpelt) return strikeOff(state, clue, { ...clue, points: 0 });
  const clues = replaceClue(state, clue, { isSpelt: true });
  return { ...state, clues, last: { outcome: 'spelt', word: clue.word, start: clue.line[0] } };
}

export function playWordHunt(state, move) {
  if (isCleared(state)) return move.type === 'next' ? { ...state, isOver: true } : state;
  if (move.type === 'touch') return touch(state, move.cell);
  if (move.type === 'trace') return trace(state, move.from, move.to);
  return move.type === 'hint' ? hint(state, state.clues[move.clue]) : state;
}
