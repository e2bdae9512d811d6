import { misspelt } from '../../../test/spelling.js';
import { cellNamed } from '../../../test/verbs.js';
import { commonVerbs, formsOf, verbFor, WORD_CELLS } from './index.js';

const wordsOf = (id) => WORD_CELLS.flatMap((cell) => formsOf(verbFor(id), cell).slice(0, 1));

test.each([
  ['megír', 'megíró megírt megírandó megírva megírható megírhatatlan megírás'],
  ['süt', 'sütő sütött sütendő sütve süthető süthetetlen sütés'],
  ['érez', 'érző érzett érzendő érezve érezhető érezhetetlen érzés'],
  ['vásárol', 'vásárló vásárolt vásárolandó vásárolva vásárolható vásárolhatatlan vásárlás'],
  ['lő', 'lövő lőtt lövendő lőve lőhető lőhetetlen lövés'],
  ['tesz', 'tevő tett teendő téve tehető tehetetlen tevés'],
  ['iszik', 'ivó ivott ivandó íva iható ihatatlan ivás'],
  ['hisz', 'hívő hitt hiendő híve hihető hihetetlen hivés'],
])('the words of %s are built on its own stems', (id, words) => {
  expect(wordsOf(id).join(' ')).toBe(words);
});

test.each([
  ['megy', 'menő ment menve menés'],
  ['van', 'lévő volt lévén levés'],
  ['ugrik', 'ugró ugrott ugorva ugrás'],
  ['alszik', 'alvó aludt alva alvás'],
  ['növekszik', 'növekvő növekedett növekedve növekedés'],
  ['emlékszik', 'emlékező emlékezett emlékezve emlékezés'],
])('%s has no object, and so no words for what is done to one', (id, words) => {
  expect(wordsOf(id).join(' ')).toBe(words);
});

test('a vowel that seldom drops does so before -ás in some verbs only', () => {
  const nouns = ['rabol', 'szabályoz'].map(
    (id) => formsOf(verbFor(id), cellNamed('verbalNoun'))[0],
  );
  expect(nouns).toEqual(['rablás', 'szabályozás']);
});

test('the words of the commonest verbs are spelt rightly', async () => {
  const words = commonVerbs()
    .slice(0, 300)
    .flatMap(({ id }) => wordsOf(id));
  // The spelling dictionary garbles some nouns in -ás, and lacks a few rare words that are regular.
  const unlisted = `jövés látás vevés vivés játszás hivés hallás tetszés érdeklés rakás ugrás növés
    látszás evendő megevendő ivandó megivandó viendő elviendő hallandó érzendő érdeklendő kellve
    edzhetetlen`.split(/\s+/);
  expect((await misspelt(words)).filter((word) => !unlisted.includes(word))).toEqual([]);
});
