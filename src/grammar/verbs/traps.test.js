import { readKey } from '../../../scripts/accuracy/key.js';
import { cellKey } from './cells.js';
import { acceptableForms, formsOf, mistakesFor, verbFor } from './index.js';

// Hard cells, model-written. Hunspell lacks a few (utánzom, tojott). The usual form comes first.
const traps = readKey('src/grammar/verbs/traps.tsv').rows.map((row) => [
  `${row.lemma}, ${cellKey(row.cell)}`,
  row,
]);

test.each(traps)('%s leads with the usual form, and no variant is called wrong', (_, row) => {
  const { lemma, cell, accepted, tolerated } = row;
  const verb = verbFor(lemma);
  // The table gives a prefixed command as one word.
  const shown = formsOf(verb, cell).filter(
    (form) => cell.tense !== 'imperative' || !form.includes(' '),
  );
  const variants = [...accepted, ...tolerated];
  expect(shown[0]).toBe(accepted[0]);
  expect(shown.filter((form) => tolerated.includes(form))).toEqual([]);
  expect(acceptableForms(verb, cell)).toEqual(expect.arrayContaining(variants));
  expect(mistakesFor(verb, cell).filter(({ text }) => variants.includes(text))).toEqual([]);
});
