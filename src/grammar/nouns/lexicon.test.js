import { nounKey } from '../../../test/nouns.js';
import { knownNoun, listedNominals, nounCell, nounForms } from './index.js';

test('the lexicon and the rules give every form of the key, in its order', () => {
  const wrong = nounKey().filter(
    ({ lemma, cell, forms }) => nounForms(knownNoun(lemma), cell).join() !== forms.join(),
  );
  expect(wrong).toEqual([]);
});

test('homonyms decline apart', () => {
  const plurals = listedNominals('szél').map((noun) => [
    noun.id,
    ...nounForms(noun, nounCell({ number: 'pl' })),
  ]);
  expect(plurals).toEqual([
    ['szél', 'szelek'],
    ['szél#edge', 'szélek'],
  ]);
  expect(nounForms(knownNoun('ár#flood'), nounCell({ owner: '3sg' }))).toEqual(['árja']);
});

test('a listed compound follows a correction of its last member', () => {
  expect(nounForms(knownNoun('nagyapa'), nounCell({ owner: '3sg' }))).toEqual(['nagyapja']);
  expect(nounForms(knownNoun('kapa'), nounCell({ owner: '3sg' }))).toEqual(['kapája']);
});

test.each([
  ['regular', 'asztal kert gyümölcs autó Budapest'],
  ['lengthening', 'alma körte Anglia'],
  ['lowering', 'ház könyv föld tej oldal'],
  ['shortening', 'kéz víz út madár híd'],
  ['dropping', 'bokor tükör étterem teher'],
  ['v-stem', 'ló kő tó hó szó mű falu'],
])('the class %s holds %s', (stemClass, lemmas) => {
  const classes = lemmas.split(' ').map((lemma) => knownNoun(lemma).stemClass);
  expect(new Set(classes)).toEqual(new Set([stemClass]));
});

test('a lemma is matched whatever its letter case, but not without its accents', () => {
  expect(knownNoun('budapest').lemma).toBe('Budapest');
  expect(knownNoun('kez')).toBeUndefined();
});
