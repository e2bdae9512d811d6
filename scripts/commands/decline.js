import { LONGEST_WORD } from '../../src/grammar/analyser/index.js';
import {
  allNounCells,
  CASES,
  DEGREES,
  describeNounCell,
  nounCell,
  nounForms,
  NUMBERS,
  OWNER_WORDS,
  OWNERS,
} from '../../src/grammar/nouns/index.js';
import { DIRECTIONS, placeForms, placeNominal } from '../../src/grammar/places/index.js';
import { tidy } from '../../src/grammar/text.js';
import { BY_RULE_MARK } from '../../src/grammar/verbs/verb.js';
import { entryOf } from '../../src/learning/readings/headwords.js';
import { meaningOf } from '../../src/learning/readings/meanings.js';
import { nominalsToDecline } from '../../src/learning/readings/nominals.js';
import { placesToDecline } from '../../src/learning/readings/places.js';
import { rankedReadings } from '../../src/learning/readings/index.js';
import { InputError } from './InputError.js';
import { aligned } from './plainText.js';

// An adjective's further rows, by the name that stands for their case.
const ADJECTIVE_CELLS = {
  ...Object.fromEntries(DEGREES.map((degree) => [degree, nounCell({ degree })])),
  adverb: nounCell({ case: 'adverb' }),
};

/** { nominals, places }. The places are those of the nominals, in the same order, or none. */
function wordsFor(input) {
  const word = tidy(input);
  if (word.length > LONGEST_WORD) {
    throw new InputError(`Give one word of up to ${LONGEST_WORD} letters.`);
  }
  const known = nominalsToDecline(word);
  const places = placesToDecline(word, known);
  const nominals = places.length > 0 ? places.map(placeNominal) : known;
  if (nominals.length > 0) return { nominals, places };
  const near = rankedReadings(word, { blind: true }).find(({ cell }) => cell?.case);
  const hint = near
    ? ` Did you mean "${near.lemma}" (${near.text}: ${describeNounCell(near.cell)})?`
    : '';
  throw new InputError(`This is not the dictionary form of a noun, adjective or pronoun.${hint}`);
}

const TSV_CELLS = [
  ...allNounCells().map((cell) => [cell.case, cell]),
  ...Object.entries(ADJECTIVE_CELLS),
];

/** Words of one spelling share the rows, the commonest first: szelek (winds), szélek (edges). */
const sharedForms = (words, formsOf) =>
  words.length === 1 ? formsOf(words[0]) : new Set(words.flatMap(formsOf));

/** case, number, owner, form */
export function rows(input) {
  const { nominals, places } = wordsFor(input);
  const table = [];
  for (const [name, cell] of TSV_CELLS) {
    for (const form of sharedForms(nominals, (nominal) => nounForms(nominal, cell))) {
      table.push([name, cell.number, cell.owner ?? '-', form]);
    }
  }
  for (const direction of DIRECTIONS) {
    for (const form of sharedForms(places, (place) => placeForms(place)[direction])) {
      table.push([direction, 'sg', '-', form]);
    }
  }
  return table;
}

function headingOf(nominal, place) {
  const meaning = place?.english ?? meaningOf({ ...nominal, nominal }, entryOf(nominal));
  const facts = nominal.facts.table ? [] : [nominal.harmony, nominal.stemClass];
  const kind = nominal.partOfSpeech === 'noun' ? [] : [nominal.partOfSpeech];
  const warning = nominal.source === 'rule' ? `\n${BY_RULE_MARK}` : '';
  return `${nominal.lemma}${meaning && `: ${meaning}`} (${[...kind, ...facts].join(', ')})${warning}`;
}

function doubtsAbout({ isListed, isSetKnown, isSoundKnown }) {
  return [
    !isListed && 'This is not listed as a place.',
    !isSetKnown && 'Its set of endings is not known, so both are shown.',
    !isSoundKnown && 'Its sound is not known, and the endings follow the sound.',
  ].filter(Boolean);
}

function tableOf(nominal, place) {
  const formsIn = (cell) => nounForms(nominal, nounCell(cell)).join(', ');
  const line = (label, cell) => [label, ...NUMBERS.map((number) => formsIn({ ...cell, number }))];
  const table = [
    ['', 'singular', 'plural'],
    ...CASES.map(({ id }) => line(id, { case: id })),
    ...OWNERS.map((owner) => line(OWNER_WORDS[owner], { owner })),
    ...Object.entries(ADJECTIVE_CELLS).map(([name, cell]) => line(name, cell)),
    ...Object.entries(place ? placeForms(place) : {}).map(([name, forms]) => [
      name,
      forms.join(', '),
    ]),
  ].filter(([, one, many]) => one || many);
  return [
    headingOf(nominal, place),
    ...(place ? doubtsAbout(place) : []),
    ...aligned(
      table.map(([label, one, many]) => [label, one || '–', many || '–']),
      2,
    ),
  ].join('\n');
}

export function describe(input) {
  const { nominals, places } = wordsFor(input);
  return nominals.map((nominal, at) => tableOf(nominal, places[at])).join('\n\n');
}
