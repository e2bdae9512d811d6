import fc from 'fast-check';

import { formsOf, guessVerb, knownVerb, verbIds } from '../../src/grammar/verbs/index.js';
import { cellColumns } from './cellColumns.js';
import { bytesOf, CELLS } from './conjugateTsv.js';

const byEngine = (input, verb) =>
  CELLS.flatMap((cell) =>
    formsOf(verb, cell).map((form) => `${[input, ...cellColumns(cell), form].join('\t')}\n`),
  ).join('');

const differs = (verb, input = verb.id) => String(bytesOf(input, verb)) !== byEngine(input, verb);

test('a template gives each listed verb the rows that the engine gives it', () => {
  const isUnusual = ({ inflection }) => inflection.secondStem || inflection.forms;
  const verbs = verbIds()
    .map(knownVerb)
    .filter((verb, at) => at < 200 || at % 16 === 0 || isUnusual(verb));
  expect(verbs.filter((verb) => differs(verb)).map(({ id }) => id)).toEqual([]);
});

test('so it does for any word whose class is guessed', () => {
  const piece = (list) => fc.constantFrom(...list.split(','));
  const [vowel, consonant] = [piece('a,e,í,o,ö,ő,ú'), piece(',c,d,g,gy,l,n,p,r,s,sz,t,z')];
  const word = fc.tuple(piece(',meg'), piece('k,bor'), vowel, consonant, consonant, piece(',ik'));
  fc.assert(
    fc.property(word, (pieces) => !differs(guessVerb(pieces.join('')))),
    { numRuns: 1000 },
  );
});

test('the first column is the input, however long', () => {
  expect(differs(knownVerb('megír'), `„Írd${' '.repeat(5000)}meg!”`)).toBe(false);
});
