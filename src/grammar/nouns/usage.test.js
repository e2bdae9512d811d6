import { ABSOLUTE, GRADED, SORTING } from '../../content/nouns/degrees.js';
import { wordsIn } from '../../content/nouns/words.js';
import { misspelt } from '../../../test/spelling.js';
import { analyse } from '../analyser/index.js';
import { nounCell, nounForms } from './index.js';

/** The first form of each word that has one. A word may be listed, derived or a compound. */
const shown = (partOfSpeech, lemmas, part) =>
  wordsIn(lemmas)
    .flatMap((lemma) => {
      const { nominal } = analyse(lemma).find(
        (reading) => reading.lemma === lemma && reading.partOfSpeech === partOfSpeech,
      );
      return nounForms(nominal, nounCell(part)).slice(0, 1);
    })
    .join(' ');

const comparatives = (lemmas) => shown('adjective', lemmas, { degree: 'comparative' });
const adverbs = (lemmas, degree) => shown('adjective', lemmas, { case: 'adverb', degree });

test.each([
  ['in -i', 'megyei tegnapi közötti hétköznapi gyakori', 'hétköznapibb gyakoribb'],
  ['of a people', 'angol német lett magyar', 'magyarabb'],
  ['of a measure', 'hároméves kétszobás literes téves', 'tévesebb'],
  ['of a kind', 'sokféle újfajta nukleáris veszélyes', 'veszélyesebb'],
  ['from a verb', 'érkező tartalmazó pácolt ijesztő olvasható', 'ijesztőbb olvashatóbb'],
  ['in -ú or -ű', 'című típusú szomorú', 'szomorúbb'],
  ['listed as a participle', 'acélozott korrózióálló ismert olcsó', 'ismertebb olcsóbb'],
  ['of learning', 'bilabiális baricentrikus metodista logikus', 'logikusabb'],
  ['of a shade', 'almazöld hollófekete zöld', 'zöldebb'],
  ['of what is undone', 'kapálatlan váratlan felülmúlhatatlan', 'váratlanabb felülmúlhatatlanabb'],
  ['of what a thing has', 'kétatomos citromos tartalmas', 'citromosabb tartalmasabb'],
  ['in a degree', 'legfelső jobb felső', 'felsőbb'],
])('an adjective %s has degrees only if it tells what a thing is like', (_, lemmas, expected) => {
  expect(comparatives(lemmas)).toBe(expected);
});

test('an adjective with no degrees may have an adverb', () => {
  expect(adverbs('ingyenes húszéves angol követő kétágyas osztrák lévő')).toBe(
    'ingyenesen húszévesen angolul követően',
  );
});

test('a usual adverb or degree is shown, whatever the adjective’s kind', () => {
  expect(adverbs('köszönhető kapcsolatos fekete-fehér genetikai elveszett')).toBe(
    'köszönhetően kapcsolatosan fekete-fehéren genetikailag elveszetten',
  );
  expect(comparatives('illetékes érintett belső')).toBe('illetékesebb érintettebb belsőbb');
});

test('an adverb has degrees only if it is shown, and is none in -lag', () => {
  expect(adverbs('gyors kicsi fő nagy korai', 'comparative')).toBe('gyorsabban');
});

test('a form that is not in use is still read', () => {
  const lemmas = ['megyeibb', 'angolabb', 'Budapestem'].map((word) => analyse(word)[0].lemma);
  expect(lemmas).toEqual(['megyei', 'angol', 'Budapest']);
});

test('a noun or a pronoun has no degrees', () => {
  expect(shown('noun', 'forma', { degree: 'comparative' })).toBe('');
  expect(shown('pronoun', 'efféle miféle', { degree: 'comparative' })).toBe('');
});

test('few pronouns and numerals can be owned', () => {
  expect(shown('pronoun', 'mi semmi efféle ennyi', { owner: '3sg' })).toBe('mije semmije');
  expect(shown('numeral', 'öt száz ezer', { owner: '3sg', number: 'pl' })).toBe('százai ezrei');
});

test('"one of you" and "some of us" are shown as people say them', () => {
  expect(shown('pronoun', 'egyik melyik', { owner: '2pl' })).toBe('egyikőtök melyikőtök');
  expect(shown('pronoun', 'néhány', { owner: '1pl' })).toBe('néhányunk');
  expect(shown('pronoun', 'néhány', { owner: '1sg' })).toBe('');
});

test('no pronoun, numeral or name takes -ul', () => {
  const cell = { case: 'essive' };
  expect(shown('pronoun', 'az ki', cell) + shown('numeral', 'öt', cell)).toBe('');
  expect(shown('name', 'Anna', cell)).toBe('');
});

test('each exception is spelt right, and stands in one list', async () => {
  const words = [GRADED, ABSOLUTE, SORTING].flatMap(wordsIn);
  expect(words.filter((word, at) => words.indexOf(word) !== at)).toEqual([]);
  expect(await misspelt(words)).toEqual([]);
});
