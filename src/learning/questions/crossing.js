// Wrong choices among which the answer is not central: two features crossed, or four of a kind.

import { shuffle } from '../random.js';
import { fairestOf, threesOf } from './fairness.js';
import { CHOICE_COUNT } from './question.js';

const KIND_OF_FEATURE = { object: 'definiteness', order: 'wordOrder' };

// Enough sets to find a fair hand among, and few enough to start a drill at once.
const SETS_OF_A_SHAPE = 4;
const OFF_FOCUS_COST = 3;

/** völgyben, völgybe, völgyban, völgyba: the answer and a rival, each also misbuilt in the same way. */
function* withMistakes(rivals, mistakesAfter) {
  const ofAnswer = mistakesAfter({});
  const ofKind = (mistakes, { kind }) => mistakes.filter((each) => each.kind === kind);
  for (const rival of ofAnswer.length > 0 ? rivals : []) {
    const ofRival = mistakesAfter(rival.change);
    for (const mistake of ofAnswer) {
      const alike = ofKind(ofRival, mistake);
      const both = alike[ofKind(ofAnswer, mistake).indexOf(mistake)] ?? alike[0];
      if (both) yield { wrong: [rival, mistake, { ...both, rival }] };
    }
  }
}

const areApart = (change, other) => Object.keys(change).every((feature) => !(feature in other));

/** kérek, kérem, kérünk, kérjük: two changes, alone and together. */
function* crossed(rivals, choiceFor) {
  for (const [at, second] of rivals.entries()) {
    for (const first of rivals
      .slice(0, at)
      .filter(({ change }) => areApart(change, second.change))) {
      yield { wrong: [first, second, choiceFor({ ...first.change, ...second.change })] };
    }
  }
}

/** kérek, kérsz, kérünk, kérnek */
const ofOneKind = (rivals) =>
  [...new Set(rivals.map(({ kind }) => kind))].flatMap((kind) =>
    threesOf(rivals.filter((rival) => rival.kind === kind)),
  );

/**
 * Three wrong choices for an `answer` to a `prompt`. None is among the `rights`.
 * - `changes` lead to its rivals, such as { case: 'illative' }. The first feature names the mistake.
 * - `formAfter(change)` is that rival's text, if it has one, and `noteAfter(change)` its own note.
 * - `mistakesAfter(change)` is the ways to misbuild it, as [{ text, kind }]. `{}` is no change.
 * - `focus` lists the kinds of mistake that the topic is about.
 */
export function crossedChoices(options, random) {
  const {
    answer,
    rights,
    changes,
    formAfter,
    noteAfter,
    mistakesAfter = () => [],
    focus,
  } = options;
  function choiceFor(change) {
    const [feature] = Object.keys(change);
    const kind = KIND_OF_FEATURE[feature] ?? feature;
    return { text: formAfter(change), kind, note: noteAfter?.(change), change };
  }
  const isWrong = ({ text }) => Boolean(text) && text !== answer && !rights.includes(text);
  const isSound = ({ wrong }) =>
    wrong.every(isWrong) && new Set(wrong.map(({ text }) => text)).size === CHOICE_COUNT - 1;
  const isOnFocus = ({ wrong }) => !focus || wrong.some(({ kind }) => focus.includes(kind));

  /** The first few sound sets, those on focus before the others. No more are made than that takes. */
  function firstOf(sets) {
    const [on, off] = [[], []];
    for (const set of sets) {
      if (!isSound(set)) continue;
      if (!isOnFocus(set)) off.push({ ...set, cost: OFF_FOCUS_COST });
      else if (on.push(set) === SETS_OF_A_SHAPE) break;
    }
    return [...on, ...off].slice(0, SETS_OF_A_SHAPE);
  }

  const rivals = shuffle(changes, random).map(choiceFor).filter(isWrong);
  const fair = [
    crossed(rivals, choiceFor),
    shuffle(ofOneKind(rivals), random),
    // Last, so that where all else is equal no choice can be put aside for being no word.
    withMistakes(rivals, mistakesAfter),
  ].flatMap(firstOf);
  // A defective word may have too few forms to cross.
  const sets = fair.length > 0 ? fair : firstOf(threesOf([...rivals, ...mistakesAfter({})]));
  return fairestOf(sets, options, random);
}
