// What a question `asks` for, a { verb, cell } or a { noun, cell }, and how other cells differ from it.

import { readAs } from '../../grammar/analyser/readAs.js';
import { textOf } from '../../grammar/form.js';
import { OWNER_MEANINGS } from '../../grammar/nouns/cells.js';
import { allNounForms } from '../../grammar/nouns/decline.js';
import { caseNamed, nounForms, nounMistakes } from '../../grammar/nouns/index.js';
import {
  acceptableForms,
  ALL_CELLS,
  formsOf,
  mistakesFor,
  PRONOUNS,
  TENSE_NAMES,
} from '../../grammar/verbs/index.js';

export const shownForms = ({ verb, noun, cell }) =>
  verb ? formsOf(verb, cell) : nounForms(noun, cell);

/** With the dated and marginal ones. */
export const rightForms = ({ verb, noun, cell }) =>
  verb ? acceptableForms(verb, cell) : allNounForms(noun, cell).map(textOf);

export const misbuiltForms = ({ verb, noun, cell }) =>
  verb ? mistakesFor(verb, cell) : nounMistakes(noun, cell);

const OBJECTS = {
  indefinite: 'the indefinite form',
  definite: 'the definite form',
  you: 'the “I … you” form',
};

function describeCase(id) {
  const meaning = id !== 'nominative' && caseNamed(id)?.meaning;
  return meaning ? `the ${id} (${meaning})` : 'the form with no case ending';
}

// [feature, the kind of mistake, what to call a form that has this value], the gravest first.
const FEATURES = [
  ['tense', 'tense', (tense) => `the ${TENSE_NAMES[tense]}`],
  ['object', 'definiteness', (object) => OBJECTS[object]],
  ['person', 'person', (person) => person && `the form for *${PRONOUNS[person]}*`],
  ['case', 'case', describeCase],
  [
    'owner',
    'owner',
    (id) => (id ? `the form for “${OWNER_MEANINGS[id]}”` : 'the form with no owner'),
  ],
  ['number', 'number', (number) => (number === 'pl' ? 'the plural' : 'the singular')],
];

const differences = (cell, wanted) =>
  FEATURES.filter(([name]) => (cell[name] ?? null) !== (wanted[name] ?? null))
    .map(([name, kind, describe]) => ({ kind, phrase: describe(cell[name]) }))
    .filter(({ phrase }) => phrase);

function cellsSpelt(text, { verb, noun }) {
  if (verb) return ALL_CELLS.filter((cell) => acceptableForms(verb, cell).includes(text));
  return readAs(text, noun).flatMap(({ cell }) => cell ?? []);
}

/** If the text is another form of the word: `[{ kind, phrase }]` for the nearest cell that it fills. */
export const otherCellOf = (text, asks) =>
  cellsSpelt(text, asks)
    .map((cell) => differences(cell, asks.cell))
    .filter((found) => found.length > 0)
    .sort((a, b) => a.length - b.length)[0];
