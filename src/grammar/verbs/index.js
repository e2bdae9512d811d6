import { isShown, mapped, textOf } from '../form.js';
import { allForms } from './conjugate.js';

export {
  ALL_CELLS,
  cellsOf,
  describeCell,
  PERSONS,
  PRONOUNS,
  TENSE_NAMES,
  TENSES,
  WORD_CELLS,
} from './cells.js';
export { verbFor } from './derived.js';
export { verbIds } from './entries.js';
export { explain, tableForms } from './explain.js';
export { objectNote, whyEmpty } from './gaps.js';
export { guessVerb } from './guess.js';
export { commonVerbs, knownVerb } from './lexicon.js';
export { mistakesFor } from './mistakes.js';
export { verbPhrases } from './phrases.js';
export { potentialOf } from './potential.js';
export { verbReadings } from './readings.js';
export { badgesOf, BY_RULE_MARK } from './verb.js';

/** The forms to show, the one to learn first. */
export function formsOf(verb, cell) {
  const forms = allForms(verb, cell);
  return mapped(forms.every(isShown) ? forms : forms.filter(isShown), textOf);
}

/** The shown forms, and the dated or marginal ones that are never marked wrong. */
export const acceptableForms = (verb, cell) => [...new Set(allForms(verb, cell).map(textOf))];
