// The cells that a verb does not use.

/** Why the verb leaves this cell empty: 'object', 'tense' or 'person'. Null if it does not. */
export function gapIn({ transitivity, tenses, persons }, { tense, object, person }) {
  if (transitivity === 'none' && (object === 'definite' || object === 'you')) return 'object';
  if (tenses && !tenses.includes(tense)) return 'tense';
  if (persons && person && !persons.includes(person)) return 'person';
  return null;
}

// These say what is done to something: olvasandó, olvasható.
const PASSIVE = ['futureParticiple', 'possible', 'impossible', 'undone'];

/** True where the rules give a form that is seldom or never wanted: menendő. */
export const isMarginal = ({ transitivity }, { tense }) =>
  transitivity !== 'normal' && PASSIVE.includes(tense);

/** Marked text for a cell that has no form. */
export function whyEmpty(verb, cell) {
  const gap = gapIn(verb, cell);
  if (gap === 'object')
    return `*${verb.id}* takes no object, so it has no definite or *-lak* forms.`;
  if (gap) return verb.note;
  return `The stem **${verb.inflection.stem}** ends in consonants that this ending cannot follow, so there is no settled form. Hungarians say it another way.`;
}
