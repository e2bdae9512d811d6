import { cellsOf } from '../grammar/verbs/index.js';
import { isNatural } from '../learning/questions/verbQuestions.js';

/** The cells of a tense that the games ask for: six persons, indefinite and definite. */
export const cellsToAsk = (tense) => cellsOf(tense).filter((cell) => cell.object !== 'you');

/** Whether the verb is natural in the cell, and one word there: olvasd el is two. */
export const suitsCell = (verb, cell) =>
  !verb.impersonal &&
  !verb.note &&
  isNatural(verb, cell) &&
  !(verb.prefix && cell.tense === 'imperative');
