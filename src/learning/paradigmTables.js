// Expands a line such as {{conjugate past indefinite: vár, kér}} into a Markdown table, so that
// pages and lessons show the engines' forms and never a typed copy.
import {
  CASES,
  caseNamed,
  nounCell,
  nounForms,
  NUMBERS,
  OWNER_WORDS,
  OWNERS,
  PLACE_GRID,
} from '../grammar/nouns/index.js';
import {
  describeCell,
  explain,
  formsOf,
  knownVerb,
  PERSONS,
  potentialOf,
  PRONOUNS,
  TENSE_NAMES,
} from '../grammar/verbs/index.js';
import { verbGloss } from './dictionary/glosses.js';
import { NUMBER_TABLES } from './pageTables/numbers.js';
import { firstForm, hungarian, lines, required, withMeaning } from './pageTables/text.js';
import { WORD_TABLES } from './pageTables/words.js';
import { drillNoun, nounGloss } from './questions/drillNouns.js';

const PLACEHOLDER = /^\{\{(.+): (.+)\}\}$/gm;

const verbNamed = (id) => required(knownVerb(id), `the verb ${id}`);
const nounNamed = (lemma) => required(drillNoun(lemma), `the noun ${lemma}`);
const declined = (lemma, part) => firstForm(nounForms(nounNamed(lemma), nounCell(part)), lemma);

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

/** A column named "inessive", "inessive.pl" or "nominative.1sg". */
function nounColumn(name) {
  const [id, detail] = name.split('.');
  const part = detail === 'pl' ? { case: id, number: 'pl' } : { case: id, owner: detail ?? null };
  const meaning = id !== 'nominative' && caseNamed(id).meaning;
  return { heading: lines([meaning, detail === 'pl' ? 'plural' : OWNER_WORDS[detail]]), part };
}

// Each takes the words before the colon and those after it, and gives rows of cells.
const TABLES = {
  ...NUMBER_TABLES,
  ...WORD_TABLES,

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

  decline(names, lemmas) {
    const columns = names.map(nounColumn);
    return [
      ['noun', ...columns.map(({ heading }) => heading)],
      ...lemmas.map((lemma) => [
        withMeaning(lemma, nounGloss(nounNamed(lemma))),
        ...columns.map(({ part }) => declined(lemma, part)),
      ]),
    ];
  },

  possess: ([number], lemmas) => [
    ['whose', ...lemmas.map((lemma) => withMeaning(lemma, nounGloss(nounNamed(lemma))))],
    ...OWNERS.map((owner) => [
      OWNER_WORDS[owner],
      ...lemmas.map((lemma) => declined(lemma, { number, owner })),
    ]),
  ],

  // The essive is left out: few nouns have a natural one.
  cases: (_, [lemma]) => [
    ['case', 'singular', 'plural'],
    ...CASES.filter(({ id }) => id !== 'essive').map(({ id, meaning }) => [
      meaning,
      ...NUMBERS.map((number) => declined(lemma, { case: id, number })),
    ]),
  ],

  // A place name has one row of the grid, which its entry stores. Any other noun has all three.
  places: (_, lemmas) => [
    ['place', 'where?', 'where to?', 'where from?'],
    ...lemmas.flatMap((lemma) => {
      const { tags } = nounNamed(lemma);
      return Object.entries(PLACE_GRID)
        .filter(([row]) => !tags.includes('name') || tags.includes(row))
        .map(([row, ids]) => [row, ...ids.map((id) => declined(lemma, { case: id }))]);
    }),
  ],
};

function markdownTable([headings, ...rows]) {
  const rule = headings.map(() => '---');
  return [headings, rule, ...rows].map((cells) => `| ${cells.join(' | ')} |`).join('\n');
}

export const expandTables = (markdown) =>
  markdown.replace(PLACEHOLDER, (_, request, words) => {
    const [name, ...options] = request.split(' ');
    return markdownTable(required(TABLES[name], `the layout ${name}`)(options, words.split(', ')));
  });
