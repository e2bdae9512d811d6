import {
  describeCell,
  explain,
  formsOf,
  knownVerb,
  PERSONS,
  potentialOf,
  PRONOUNS,
  TENSE_NAMES,
} from '../../grammar/verbs/index.js';
import { verbGloss } from '../dictionary/glosses.js';
import { firstForm, hungarian, lines, required, withMeaning } from './text.js';

const verbNamed = (id) => required(knownVerb(id), `the verb ${id}`);

/** The form to learn, and under it any other with its label: kérj, kérjél (long). */
function withVariants(id, cell) {
  const [first, ...others] = explain(verbNamed(id), cell);
  return lines([
    hungarian(required(first, `a form of ${id}`).text),
    ...others.map(({ text, label }) => hungarian(text) + (label ? ` (${label})` : '')),
  ]);
}

/** A column named "past.indefinite.3sg", "infinitive" or "potential". */
function verbColumn(name) {
  if (name === 'potential') return { heading: 'may', formsFor: (verb) => [potentialOf(verb)?.id] };
  const [tense, object = null, person = null] = name.split('.');
  const who = object === 'you' ? 'I → you' : person && hungarian(PRONOUNS[person]);
  return {
    heading: lines([
      TENSE_NAMES[tense] ?? describeCell({ tense }),
      object === 'definite' && object,
      who,
    ]),
    formsFor: (verb) => formsOf(verb, { tense, object, person }),
  };
}

export const VERB_TABLES = {
  conjugate([tense, ...objects], ids) {
    const comparesObjects = objects.length > 1;
    const columns = ids.flatMap((id) =>
      (objects.length > 0 ? objects : [null]).map((object) => ({ id, object })),
    );
    return [
      comparesObjects ? [hungarian(ids[0]), ...objects] : ['who', ...ids.map(hungarian)],
      ...PERSONS.map((person) => [
        hungarian(PRONOUNS[person]),
        ...columns.map(({ id, object }) => withVariants(id, { tense, object, person })),
      ]),
    ];
  },

  forms(names, ids) {
    const columns = names.map(verbColumn);
    return [
      ['verb', ...columns.map(({ heading }) => heading)],
      ...ids
        .map(verbNamed)
        .map((verb) => [
          withMeaning(verb.id, verbGloss(verb)),
          ...columns.map(({ formsFor }) => firstForm(formsFor(verb), verb.id)),
        ]),
    ];
  },
};
