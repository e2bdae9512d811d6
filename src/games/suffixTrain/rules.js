import { acceptableForms, explain, mistakesFor } from '../../grammar/verbs/index.js';
import { verbGloss } from '../../learning/dictionary/glosses.js';
import { pick, sample, shuffle } from '../../learning/random.js';
import { dueFirst } from '../dueFirst.js';
import { cellsToAsk, suitsCell } from '../verbCells.js';

// The trains grow, from stem and ending to prefix, stem, tense and ending.
export const TIMETABLE = [
  { tenses: ['present'], length: 2, hasPrefix: false },
  { tenses: ['present'], length: 3, hasPrefix: true },
  { tenses: ['past'], length: 3, hasPrefix: false },
  { tenses: ['conditional'], length: 3, hasPrefix: false },
  { tenses: ['imperative'], length: 3, hasPrefix: false },
  { tenses: ['past'], length: 4, hasPrefix: true },
  { tenses: ['conditional'], length: 4, hasPrefix: true },
  { tenses: ['past', 'conditional'], length: 4, hasPrefix: true },
];
const LONGEST_TRAIN = 4;
const YARD_SIZE = 8;
const LONGEST_FORM = 16;
const PREFIXES = ['meg', 'el', 'ki', 'be', 'le', 'át'];
const WAGON_POINTS = 10;
const RUN_POINTS = 5;

/** A linking vowel rides with the suffix after it: tanít, ott, am. */
export function wagonsOf({ parts }) {
  const wagons = [];
  let link = '';
  for (const { role, text } of parts) {
    if (role === 'link') link += text;
    else if (text) {
      wagons.push({ role, text: link + text });
      link = '';
    }
  }
  return wagons;
}

export const spell = (wagons) => wagons.map((wagon) => wagon.text).join('');

/** Every order of wagons that spells the form. */
export function waysToSpell(form, wagons) {
  if (form === '') return [[]];
  return wagons
    .filter((wagon) => form.startsWith(wagon.text))
    .flatMap((wagon) =>
      waysToSpell(
        form.slice(wagon.text.length),
        wagons.filter((other) => other !== wagon),
      ).map((rest) => [wagon, ...rest]),
    );
}

const suffixesOf = (verb, cells) =>
  cells
    .flatMap((cell) => explain(verb, cell).slice(0, 1).flatMap(wagonsOf))
    .filter(({ role }) => role === 'tense' || role === 'ending');

// Real suffixes all: of the other harmony, of another tense, of other persons.
function decoysFor({ verb, cell }, verbs, random) {
  const isOpposite = (other) => (other.harmony === 'back') !== (verb.harmony === 'back');
  const opposite = pick(
    verbs.filter((other) => isOpposite(other) && suitsCell(other, cell)),
    random,
  );
  const otherTense = { ...cell, tense: cell.tense === 'past' ? 'conditional' : 'past' };
  return [
    ...(verb.prefix ? sample(PREFIXES, 1, random).map((text) => ({ role: 'prefix', text })) : []),
    ...suffixesOf(opposite, [cell]),
    ...suffixesOf(verb, [otherTense, ...shuffle(cellsToAsk(cell.tense), random)]),
  ];
}

function fillYard(train, decoys) {
  const yard = [...train.wagons];
  for (const decoy of decoys) {
    if (yard.length === YARD_SIZE) break;
    const isUsable = train.accepted.some((form) =>
      waysToSpell(form, [...yard, decoy]).some((way) => way.includes(decoy)),
    );
    if (!isUsable && yard.every((wagon) => wagon.text !== decoy.text)) yard.push(decoy);
  }
  return yard;
}

function makeTrain({ tenses, length, hasPrefix }, verbs, random) {
  const cells = tenses.flatMap(cellsToAsk);
  for (const verb of verbs) {
    const cell = pick(cells, random);
    if (Boolean(verb.prefix) !== hasPrefix || !suitsCell(verb, cell)) continue;
    const [form] = explain(verb, cell);
    const wagons = form ? wagonsOf(form) : [];
    if (wagons.length !== length || form.text.length > LONGEST_FORM) continue;
    const train = { verb, cell, wagons, accepted: acceptableForms(verb, cell) };
    return { ...train, yard: shuffle(fillYard(train, decoysFor(train, verbs, random)), random) };
  }
  throw new Error(`No verb makes a train of ${length} wagons.`);
}

export function startSuffixTrain({ verbs, due }, random) {
  const trains = [];
  for (const service of TIMETABLE) {
    const unused = verbs.filter((verb) => trains.every((train) => train.verb !== verb));
    trains.push(makeTrain(service, dueFirst(unused, due, random), random));
  }
  return {
    trains,
    index: 0,
    coupled: [],
    last: null,
    run: 0,
    score: 0,
    answers: [],
    met: [],
    isOver: false,
  };
}

function depart(state) {
  const { verb, cell, wagons, accepted } = state.trains[state.index];
  const built = spell(state.coupled);
  const isRight = accepted.includes(built);
  const mistakeKind = mistakesFor(verb, cell).find(({ text }) => text === built)?.kind;
  const form = spell(isRight ? state.coupled : wagons);
  const points = isRight ? WAGON_POINTS * wagons.length + RUN_POINTS * state.run : 0;
  return {
    ...state,
    last: { isRight, form, points },
    run: isRight ? state.run + 1 : 0,
    score: state.score + points,
    answers: [...state.answers, { correct: isRight, mistakeKind }],
    met: [...state.met, { hu: verb.id, en: verbGloss(verb), form }],
  };
}

export function playSuffixTrain(state, move) {
  if (state.isOver) return state;
  const { coupled } = state;
  if (state.last) {
    if (move.type !== 'next') return state;
    return state.index + 1 < state.trains.length
      ? { ...state, index: state.index + 1, coupled: [], last: null }
      : { ...state, isOver: true };
  }
  if (move.type === 'depart' && coupled.length > 0) return depart(state);
  if (move.type === 'uncouple') {
    return { ...state, coupled: coupled.filter((_, slot) => slot !== move.slot) };
  }
  const hasRoom = coupled.length < LONGEST_TRAIN && !coupled.includes(move.wagon);
  return move.type === 'couple' && hasRoom
    ? { ...state, coupled: [...coupled, move.wagon] }
    : state;
}
