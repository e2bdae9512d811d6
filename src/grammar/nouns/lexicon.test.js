import { knownNoun, STEM_CLASSES, storedNouns } from './index.js';

const TAGS = 'person role kin animal thing place in on time language name mass owned several'.split(
  ' ',
);

test('at least 550 nouns are stored, each once', () => {
  const lemmas = storedNouns().map(({ lemma }) => lemma.toLowerCase());
  expect(lemmas.length).toBeGreaterThanOrEqual(550);
  expect(new Set(lemmas).size).toBe(lemmas.length);
});

test('each noun has a gloss, its stored forms, a stem class and only known tags', () => {
  const isComplete = (noun) =>
    noun.gloss !== '' &&
    noun.accusative.length > 0 &&
    noun.superessive.length > 0 &&
    (noun.tags.includes('name') || (noun.plural.length > 0 && noun.possessive.length > 0)) &&
    STEM_CLASSES.includes(noun.stemClass) &&
    noun.tags.every((tag) => TAGS.includes(tag));
  expect(storedNouns().filter((noun) => !isComplete(noun))).toEqual([]);
});

test.each([
  ['regular', 'asztal kert gyümölcs autó Budapest'],
  ['lengthening', 'alma körte Anglia'],
  ['lowering', 'ház könyv föld tej oldal'],
  ['shortening', 'kéz víz út madár híd'],
  ['dropping', 'bokor tükör étterem teher'],
  ['v-stem', 'ló kő tó hó szó mű falu'],
])('the stored forms show the class %s in %s', (stemClass, lemmas) => {
  const classes = lemmas.split(' ').map((lemma) => knownNoun(lemma).stemClass);
  expect(new Set(classes)).toEqual(new Set([stemClass]));
});

test('a lemma is matched whatever its letter case, but not without its accents', () => {
  expect(knownNoun('budapest').lemma).toBe('Budapest');
  expect(knownNoun('kez')).toBeUndefined();
});
