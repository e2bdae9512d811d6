import { cellNamed } from '../../../test/verbs.js';
import { verbFor } from '../../grammar/verbs/index.js';
import { plainWords } from './plainWords.js';

test.each([
  ['olvas', 'present indefinite 1sg', 'én', 'I read'],
  ['olvas', 'present definite 3sg', 'Ön', 'you (polite) read (it)'],
  ['tanít', 'present indefinite 3sg', 'ő', 'she teaches'],
  ['kezdődik', 'present indefinite 3sg', 'ő', expect.stringMatching(/^it \w+s$/)],
  ['lát', 'past you 1sg', 'én', 'I saw (you)'],
  ['van', 'past indefinite 1pl', 'mi', 'we were'],
  ['megy', 'past indefinite 1sg', 'én', 'I went'],
  ['mutat', 'past indefinite 1sg', 'én', 'I showed'],
  ['olvas', 'past indefinite 3sg', 'ő', 'she read'],
  ['utazik', 'past indefinite 3pl', 'ők', 'they travelled'],
  ['próbál', 'past indefinite 2sg', 'te', 'you tried'],
  ['ír', 'conditional indefinite 2pl', 'ti', 'you (plural) would write'],
  ['ír', 'imperative indefinite 3sg', 'Ön', 'write! (polite)'],
  ['megy', 'imperative indefinite 1pl', 'mi', 'let us go'],
  ['megy', 'personalInfinitive 1sg', 'én', 'I have to go'],
])('%s in the %s, for %s, is said plainly', (id, cell, pronoun, english) => {
  expect(plainWords(verbFor(id), cellNamed(cell), pronoun)).toEqual(english);
});
