import { shuffle } from '../../learning/random.js';
import { dueFirst } from '../dueFirst.js';
import { firstUnrelated } from '../unrelatedWords.js';

export const BOARDS = 2;
const PAIRS_PER_BOARD = 6;
const MATCH_POINTS = 20;
const RUN_POINTS = 10;
const LAPSE_POINTS = 5;

// A card is a third of a small phone wide.
const LONGEST_WORD = 9;
const LONGEST_GLOSS = 24;

const fitsCard = ({ hu, en }) =>
  en.length <= LONGEST_GLOSS &&
  `${hu} ${en}`.split(' ').every((word) => word.length <= LONGEST_WORD);

const cardsOf = (words) =>
  words.flatMap((word) => [
    { word, language: 'hu' },
    { word, language: 'en' },
  ]);

const FRESH_BOARD = { turned: [], seen: [], matched: [], last: null };

export function startPairs(pool, random) {
  const fitting = dueFirst(pool.words.filter(fitsCard), pool.due, random);
  const words = firstUnrelated(fitting, BOARDS * PAIRS_PER_BOARD);
  const boards = Array.from({ length: BOARDS }, (_, board) =>
    shuffle(cardsOf(words.filter((_word, index) => index % BOARDS === board)), random),
  );
  return {
    boards,
    index: 0,
    ...FRESH_BOARD,
    run: 0,
    score: 0,
    answers: [],
    met: [],
    isOver: false,
  };
}

export const isCleared = (state) => state.matched.length === state.boards[state.index].length;

export function faceOf({ matched, turned }, place) {
  if (matched.includes(place)) return 'matched';
  if (!turned.includes(place)) return 'down';
  return turned.length === 2 ? 'missed' : 'up';
}

/** The second card of a turn has to be in the other language. */
export function canTurn(state, place) {
  const cards = state.boards[state.index];
  if (state.matched.includes(place)) return false;
  return state.turned.length !== 1 || cards[state.turned[0]].language !== cards[place].language;
}

function turnSecond(state, second) {
  const cards = state.boards[state.index];
  const [first] = state.turned;
  const { word } = cards[first];
  const seen = [...state.seen, first, second];
  if (cards[second].word === word) {
    const points = MATCH_POINTS + RUN_POINTS * state.run;
    return {
      ...state,
      turned: [],
      seen,
      matched: [...state.matched, first, second],
      last: { isRight: true, word, points },
      run: state.run + 1,
      score: state.score + points,
      answers: [...state.answers, { correct: true }],
      met: [...state.met, word],
    };
  }
  // Bad luck is free. It costs only to pass over a partner that has been face up.
  const isLapse = state.seen.some((place) => place !== first && cards[place].word === word);
  const cost = isLapse ? Math.min(LAPSE_POINTS, state.score) : 0;
  const hungarian = cards[first].language === 'hu' ? word : cards[second].word;
  return {
    ...state,
    turned: [first, second],
    seen,
    last: { isRight: false, word: hungarian, points: -cost },
    run: 0,
    score: state.score - cost,
    answers: [...state.answers, { correct: false, isGuess: !isLapse, mistakeKind: 'forgotten' }],
  };
}

/** A wrong pair stays face up until the next tap, so nobody has to read against a timer. */
export function playPairs(state, move) {
  if (state.isOver) return state;
  if (move.type === 'next') {
    if (!isCleared(state)) return state;
    return state.index + 1 < BOARDS
      ? { ...state, ...FRESH_BOARD, index: state.index + 1 }
      : { ...state, isOver: true };
  }
  if (!canTurn(state, move.place)) return state;
  return state.turned.length === 1
    ? turnSecond(state, move.place)
    : { ...state, turned: [move.place], last: null };
}
