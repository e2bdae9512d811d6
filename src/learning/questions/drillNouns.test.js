import { keyNouns } from '../../../test/nouns.js';
import { nounCell } from '../../grammar/nouns/index.js';
import { seededRandom } from '../random.js';
import { drillNoun, drillNouns, nounGloss } from './drillNouns.js';
import { nounFormQuestion } from './nounForms.js';

const TAGS = 'person role kin animal thing place in on time language name mass owned several'.split(
  ' ',
);

test('only nouns whose forms are in the key are drilled, each once', () => {
  const lemmas = (nouns) => nouns.map(({ lemma }) => lemma).sort();
  expect(lemmas(drillNouns())).toEqual(lemmas(keyNouns()));
  expect(drillNoun('zsiráf')).toBeUndefined();
});

test('each has a meaning and only known tags', () => {
  const isComplete = (noun) =>
    nounGloss(noun) !== '' && noun.tags.every((tag) => TAGS.includes(tag));
  expect(drillNouns().filter((noun) => !isComplete(noun))).toEqual([]);
});

test.each([
  ['szótárt', 'szótár', { case: 'accusative' }],
  ['tók', 'tó', { number: 'pl' }],
  ['tüköre', 'tükör', { owner: '3sg' }],
  ['sálom', 'sál', { owner: '1sg' }],
  ['rizset', 'rizs', { case: 'accusative' }],
  ['műhelyet', 'műhely', { case: 'accusative' }],
])('%s is in real use, so it is never a wrong choice', (text, lemma, part) => {
  const random = seededRandom(1);
  const offered = Array.from({ length: 20 }, () =>
    nounFormQuestion(drillNoun(lemma), nounCell(part), { focus: ['stem', 'linkingVowel'] }, random),
  );
  expect(offered.flatMap(({ choices }) => choices)).not.toContain(text);
});
