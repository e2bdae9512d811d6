import { readFileSync } from 'node:fs';

import lexicon from '../src/content/nouns/lexicon.json' with { type: 'json' };
import { correctedWords } from '../src/grammar/nouns/corrections.js';
import { knownNoun, nounCell } from '../src/grammar/nouns/index.js';

// The columns of key.tsv after the lemma.
const CELLS = [
  { number: 'pl' },
  { case: 'accusative' },
  { case: 'superessive' },
  { case: 'allative' },
  { owner: '1sg' },
  { owner: '3sg' },
  { number: 'pl', owner: '1sg' },
  { number: 'pl', owner: '3sg' },
].map(nounCell);

const readRows = () =>
  readFileSync('src/grammar/nouns/key.tsv', 'utf8')
    .trim()
    .split('\n')
    .slice(1)
    .map((line) => line.split('\t'));

/** The forms that have been read, as [{ lemma, cell, forms }]. */
export const nounKey = () =>
  readRows().flatMap(([lemma, ...fields]) =>
    fields.map((field, at) => ({
      lemma,
      cell: CELLS[at],
      forms: field === '-' ? [] : field.split('|'),
    })),
  );

export const keyNouns = () => readRows().map(([lemma]) => knownNoun(lemma));

/** The lemma of every row of the lexicon and of its corrections. */
export const listedLemmas = () => [
  ...Object.values(lexicon.shelves)
    .flatMap((shelf) => shelf.split(' '))
    .map((row) => row.replace(/.*=|:.*/g, '')),
  ...correctedWords().map(([id]) => id),
];
