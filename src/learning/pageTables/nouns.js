import {
  CASES,
  caseNamed,
  nounCell,
  nounForms,
  NUMBERS,
  OWNER_WORDS,
  OWNERS,
  PLACE_GRID,
} from '../../grammar/nouns/index.js';
import { drillNoun, nounGloss } from '../questions/drillNouns.js';
import { firstForm, lines, required, withMeaning } from './text.js';

const nounNamed = (lemma) => required(drillNoun(lemma), `the noun ${lemma}`);
const declined = (lemma, part) => firstForm(nounForms(nounNamed(lemma), nounCell(part)), lemma);
const glossed = (lemma) => withMeaning(lemma, nounGloss(nounNamed(lemma)));

/** A column named "inessive", "inessive.pl" or "nominative.1sg". */
function nounColumn(name) {
  const [id, detail] = name.split('.');
  const part = detail === 'pl' ? { case: id, number: 'pl' } : { case: id, owner: detail ?? null };
  const meaning = id !== 'nominative' && caseNamed(id).meaning;
  return { heading: lines([meaning, detail === 'pl' ? 'plural' : OWNER_WORDS[detail]]), part };
}

export const NOUN_TABLES = {
  decline(names, lemmas) {
    const columns = names.map(nounColumn);
    return [
      ['noun', ...columns.map(({ heading }) => heading)],
      ...lemmas.map((lemma) => [
        glossed(lemma),
        ...columns.map(({ part }) => declined(lemma, part)),
      ]),
    ];
  },

  possess: ([number], lemmas) => [
    ['whose', ...lemmas.map(glossed)],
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
