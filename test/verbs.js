import fc from 'fast-check';

import {
  ALL_CELLS,
  commonVerbs,
  knownVerb,
  potentialOf,
  verbIds,
  WORD_CELLS,
} from '../src/grammar/verbs/index.js';

/** A cell from its name: "past definite 3sg", "personalInfinitive 1sg" or "infinitive". */
export function cellNamed(name) {
  const cell = [...ALL_CELLS, ...WORD_CELLS].find(
    (each) => Object.values(each).filter(Boolean).join(' ') === name,
  );
  if (!cell) throw new Error(`There is no cell "${name}".`);
  return cell;
}

const oneOf = (list) => fc.nat(list.length - 1).map((at) => list[at]);

/** Any known verb, with extra weight on those whose stem changes, and on -hat verbs. */
export function anyVerb() {
  const known = oneOf(verbIds()).map(knownVerb);
  const changes = ({ inflection }) => inflection.secondStem || inflection.forms;
  const changing = oneOf(commonVerbs().filter(changes));
  return fc.oneof(
    known,
    changing,
    fc.oneof(known, changing).map((verb) => potentialOf(verb) ?? verb),
  );
}

export const anyCell = () => oneOf(ALL_CELLS);

/** Anything at all, and strings of Hungarian pieces, which get further into the code. */
export function anyInput() {
  const pieces =
    'meg|újra|föl|-| |ik|ni|hat|sz|t|ll|a|é|ő|lak|fogom|volna|gat|ódik|van|tesz|constructor'.split(
      '|',
    );
  return fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...pieces), maxLength: 5 }),
  );
}
