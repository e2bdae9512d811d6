import { guessVerb, knownVerb, verbIds } from '../../src/grammar/verbs/index.js';
import { bytesOf, rowsOf } from './conjugateTsv.js';

const textOf = (bytes) => Buffer.from(bytes, 'latin1').toString();

test('a pattern gives each verb, listed or guessed, the rows that the engine gives it', () => {
  const isUnusual = ({ inflection }) => inflection.secondStem || inflection.forms;
  const known = verbIds()
    .map(knownVerb)
    .filter((verb, at) => at < 200 || at % 16 === 0 || isUnusual(verb));
  const verbs = [...known, ...verbIds().slice(0, 200).map(guessVerb)];
  const differing = verbs.filter(
    (verb) => textOf(bytesOf(verb.id, verb)) !== rowsOf(verb.id, verb),
  );
  expect(differing.map(({ id }) => id)).toEqual([]);
});
