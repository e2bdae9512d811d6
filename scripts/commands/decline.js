import {
  allNounCells,
  CASES,
  describeNounCell,
  findNouns,
  knownNoun,
  nounCell,
  nounForms,
  NUMBERS,
  OWNER_WORDS,
  OWNERS,
} from '../../src/grammar/nouns/index.js';
import { normalise } from '../../src/grammar/text.js';
import { InputError } from './InputError.js';

function nounFor(input) {
  const noun = knownNoun(normalise(input));
  if (noun) return noun;
  const [near] = findNouns(input);
  const hint = near
    ? ` Did you mean "${near.noun.lemma}" (${near.form}: ${describeNounCell(near.cell)})?`
    : '';
  throw new InputError(
    `This noun is not stored, and a stem cannot be guessed from its spelling.${hint}`,
  );
}

export function rows(input) {
  const noun = nounFor(input);
  return allNounCells().flatMap((cell) =>
    nounForms(noun, cell).map((form) => [cell.case, cell.number, cell.owner ?? '-', form]),
  );
}

export function describe(input) {
  const noun = nounFor(input);
  const line = (label, cell) => [
    label,
    ...NUMBERS.map((number) => nounForms(noun, nounCell({ ...cell, number })).join(', ') || '–'),
  ];
  const table = [
    ['', 'singular', 'plural'],
    ...CASES.map(({ id }) => line(id, { case: id })),
    ...OWNERS.map((owner) => line(OWNER_WORDS[owner], { owner })),
  ];
  const width = (column) => Math.max(...table.map((cells) => cells[column].length)) + 2;
  return [
    `${noun.lemma}: ${noun.gloss} (${noun.harmony}, ${noun.stemClass})`,
    ...table.map(([label, one, many]) => label.padEnd(width(0)) + one.padEnd(width(1)) + many),
  ].join('\n');
}
