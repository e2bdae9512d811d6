// The cells that a verb does not use.

import { looksIntransitive } from './shape.js';
import { rootVerb } from './verb.js';

/** Why the verb leaves this cell empty: 'object', 'tense' or 'person'. Null if it does not. */
export function gapIn({ transitivity, tenses, persons }, { tense, object, person }) {
  if (transitivity === 'none' && (object === 'definite' || object === 'you')) return 'object';
  if (tenses && !tenses.includes(tense)) return 'tense';
  if (persons && person && !persons.includes(person)) return 'person';
  return null;
}

// These say what is done to something: olvasandó, olvasható.
const PASSIVE = ['futureParticiple', 'possible', 'impossible'];

/** The rare object of a verb such as esküszik or lakik is never a person. A guess cannot tell. */
const lacksYou = ({ transitivity, byRule, inflection }, { object }) =>
  object === 'you' && transitivity === 'rare' && !byRule && looksIntransitive(inflection.lemma);

/** True where the rules give a form that is seldom wanted: menendő, esküszlek, and most in -atlan. */
export function isMarginal(verb, cell) {
  if (cell.tense === 'undone') return true;
  if (verb.transitivity === 'normal' || verb.objectBySense) return false;
  return cell.object ? lacksYou(rootVerb(verb), cell) : PASSIVE.includes(cell.tense);
}

/** Marked text on a verb's definite forms, unless it takes an object as most do. */
export function objectNote({ id, transitivity, objectBySense }) {
  if (transitivity === 'normal') return null;
  if (transitivity === 'none')
    return `*${id}* takes no object, so it has no definite or *-lak* forms.`;
  return objectBySense
    ? `*${id}* takes an object in some of its meanings only. The definite and *-lak* forms belong to those.`
    : `*${id}* rarely takes an object, and hardly ever a person, so its definite forms are seldom needed.`;
}

/** Marked text for a cell that has no form to show. */
export function whyEmpty(verb, cell) {
  const gap = gapIn(verb, cell);
  if (gap === 'object') return objectNote(verb);
  if (gap) return verb.note;
  if (isMarginal(verb, cell)) {
    return cell.object
      ? `*${verb.id}* never has a person as its object, so it has no *-lak* form.`
      : `Hungarians hardly ever make this word from *${verb.id}*.`;
  }
  return `The stem **${verb.inflection.stem}** ends in consonants that this ending cannot follow, so there is no settled form. Hungarians say it another way.`;
}
