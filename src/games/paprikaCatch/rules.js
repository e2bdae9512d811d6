import { formsOf, mistakesFor } from '../../grammar/verbs/index.js';
import { verbGloss } from '../../learning/dictionary/glosses.js';
import { pick, sample, shuffle } from '../../learning/random.js';
import { dueFirst } from '../dueFirst.js';
import { cellsToAsk, suitsCell } from '../verbCells.js';

export const LANES = 3;
export const LIVES = 3;

// One order, such as "mi, past, definite", holds for a few waves while the verb changes.
const ORDER_TENSES = ['present', 'present', 'past', 'conditional', 'imperative'];
const WAVES_PER_ORDER = 4;
export const WAVE_COUNT = ORDER_TENSES.length * WAVES_PER_ORDER;

const SLOWEST_FALL = 7000;
const FASTEST_FALL = 4000;
const TIME_TO_READ_ORDER = 2000;
export const REST_AFTER_CATCH = 800;
const MOST_POINTS = 3;

// A lane is a third of a small phone wide.
const LONGEST_FORM = 11;
const fitsLane = (form) => form.length <= LONGEST_FORM && !form.includes(' ');

function makeWave(verb, cell, random) {
  const [answer] = formsOf(verb, cell);
  if (!answer || !fitsLane(answer)) return null;
  const mistakes = mistakesFor(verb, cell).filter(({ text }) => fitsLane(text));
  if (mistakes.length < LANES - 1) return null;
  const decoys = sample(mistakes.slice(0, LANES), LANES - 1, random);
  const forms = shuffle([answer, ...decoys.map(({ text }) => text)], random);
  return { verb, cell, answer, decoys, forms };
}

function fallTime(index) {
  const speedUp = ((SLOWEST_FALL - FASTEST_FALL) * index) / (WAVE_COUNT - 1);
  const isNewOrder = index % WAVES_PER_ORDER === 0;
  return Math.round(SLOWEST_FALL - speedUp) + (isNewOrder ? TIME_TO_READ_ORDER : 0);
}

export function startPaprikaCatch({ verbs, due }, random) {
  const waves = [];
  for (const tense of ORDER_TENSES) {
    const isNew = (cell) => cell.person !== waves.at(-1)?.cell.person;
    // The plain ő form of the present is the dictionary form, which is on show.
    const isGiven = (cell) => tense === 'present' && cell.person === '3sg';
    const cell = pick(
      cellsToAsk(tense).filter((other) => isNew(other) && !isGiven(other)),
      random,
    );
    const goal = waves.length + WAVES_PER_ORDER;
    for (const verb of dueFirst(verbs, due, random)) {
      if (waves.length === goal) break;
      if (!suitsCell(verb, cell) || waves.some((wave) => wave.verb === verb)) continue;
      const wave = makeWave(verb, cell, random);
      if (wave) waves.push({ ...wave, fallTime: fallTime(waves.length) });
    }
  }
  return {
    waves,
    index: 0,
    lane: 1,
    elapsed: 0,
    lives: LIVES,
    last: null,
    score: 0,
    answers: [],
    met: [],
    isOver: false,
  };
}

// The higher the paprika, the more it is worth. One that never fell is worth the least.
const pointsFor = (elapsed, wave) =>
  elapsed === 0 ? 1 : Math.max(1, Math.ceil(MOST_POINTS * (1 - elapsed / wave.fallTime)));

function land(state) {
  const wave = state.waves[state.index];
  const mistake = wave.decoys.find(({ text }) => text === wave.forms[state.lane]);
  const isRight = !mistake;
  const points = isRight ? pointsFor(state.elapsed, wave) : 0;
  return {
    ...state,
    elapsed: 0,
    lives: isRight ? state.lives : state.lives - 1,
    last: { isRight, points },
    score: state.score + points,
    answers: [...state.answers, { correct: isRight, mistakeKind: mistake?.kind }],
    met: [...state.met, { hu: wave.verb.id, en: verbGloss(wave.verb), form: wave.answer }],
  };
}

const nextWave = (state) =>
  state.lives > 0 && state.index + 1 < state.waves.length
    ? { ...state, index: state.index + 1, elapsed: 0, last: null }
    : { ...state, isOver: true };

// A catch moves on by itself; a miss waits until the player has read the right answer.
function tick(state, elapsed) {
  if (!state.last) {
    const fallen = { ...state, elapsed };
    return elapsed < state.waves[state.index].fallTime ? fallen : land(fallen);
  }
  if (!state.last.isRight) return state;
  return elapsed < REST_AFTER_CATCH ? { ...state, elapsed } : nextWave(state);
}

/** `steer` moves the basket and waits for the fall; `catch` takes that lane's paprika at once. */
export function playPaprikaCatch(state, move) {
  if (state.isOver) return state;
  if (move.type === 'tick') return tick(state, state.elapsed + move.elapsed);
  if (state.last) return move.type === 'next' ? nextWave(state) : state;
  if (move.type === 'steer') return { ...state, lane: move.lane };
  return move.type === 'catch' ? land({ ...state, lane: move.lane }) : state;
}
