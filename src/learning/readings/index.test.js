import { textOf } from '../../grammar/form.js';
import { decline, nounCell } from '../../grammar/nouns/index.js';
import { allEntries } from '../dictionary/entries.js';
import { membersOfReading, rankedReadings, rankedRows } from './index.js';
import { nominalsToDecline } from './nominals.js';

const first = (word, options) => rankedReadings(word, options)[0];

test.each([
  ['a far commoner word beats a lemma', 'ment', 'megy'],
  ['a lemma beats a form', 'állam', 'állam'],
  ['a listed derived word is its own lemma', 'barátságot', 'barátság'],
  ['so is an unlisted one', 'elfogadásával', 'elfogadás'],
  ['and a participle in -ó', 'ugráló', 'ugráló'],
  ['a suffixed verb that is a headword', 'lehetett', 'lehet'],
  ['a participle in -va is its verb’s', 'írva', 'ír'],
  ['an owner beats an adjective in -i', 'olvasóit', 'olvasó'],
  ['a common word beats a name', 'levelek', 'levél'],
  ['a pronoun beats a rare noun', 'ebben', 'ez'],
  ['a noun beats a made-up causative', 'áramlatok', 'áramlat'],
  ['a degree belongs to its adjective', 'magasabb', 'magas'],
  ['a family word has its own stem', 'nagybátyám', 'nagybácsi'],
  ['an adverb beats a case of a number', 'egyre', 'egyre'],
  ['a conjunction beats a rare case', 'minél', 'minél'],
  ['a word of quantity takes an object', 'eleget', 'elég'],
])('%s: %s is %s', (_, word, lemma) => {
  expect(first(word).lemma).toBe(lemma);
});

test.each([
  ['ereztem', 'éreztem'],
  ['hazainkban', 'házainkban'],
  ['mer', 'mer'],
  ['őrül', 'őrül'],
  ['szélét', 'szélét'],
])('blind to accents, %s is first taken for %s', (typed, text) => {
  expect(first(typed, { blind: true })).toMatchObject({ text, isExact: text === typed });
});

test('a number in -kor is an hour', () => {
  expect(first('hétkor').partOfSpeech).toBe('numeral');
});

test('a homonym is known by how it declines', () => {
  expect(first('szélét').nominal.id).toBe('szél#edge');
  expect(first('szelét').nominal.id).toBe('szél');
});

test('each part has its meaning', () => {
  expect(first('házaimban').parts.map(({ meaning }) => meaning)).toEqual([
    expect.stringContaining('house'),
    'several things',
    'my',
    'in',
  ]);
});

test('a word with no entry has its members’ meanings, listed or not', () => {
  expect(first('kutyaiskolában').meaning).toMatch(/^dog.* \+ school/);
  expect(first('pihenőház')).toMatchObject({
    source: 'listed',
    meaning: expect.stringMatching(/ \+ house/),
  });
  expect(membersOfReading(first('pihenőház')).map(({ text }) => text)).toEqual(['pihenő', 'ház']);
});

test('twin verbs agree with each other, and have both meanings', () => {
  const verbs = rankedReadings('jött-ment').filter(({ verb }) => verb);
  expect(new Set(verbs.map(({ lemma }) => lemma))).toEqual(new Set(['jön-megy']));
  expect(verbs[0].meaning).toBe('to come + to go');
});

test.each([
  ['ki-be', 'out and in'],
  ['le-fel', 'down and up'],
  ['nyolc-tíz', 'eight to ten'],
  ['öt-hatszor', 'five to six times'],
  ['8-10', '8 to 10'],
])('the pair %s means “%s”', (word, meaning) => expect(first(word).meaning).toBe(meaning));

test('a noun that the lexicon has only as a participle is not chopped into a compound', () => {
  const [wizard] = nominalsToDecline('varázsló');
  expect(decline(wizard, nounCell({ case: 'accusative' })).map(textOf)).toEqual(['varázslót']);
});

test('a word whose only entry is of another class has that entry’s meaning', () => {
  expect(first('hátulját').meaning).toBe(first('hátul').meaning);
  expect(first('hátulját').meaning).not.toBe('');
});

test('a word that Hunspell lists twice is read once', () => {
  expect(rankedReadings('semmit').filter(({ lemma }) => lemma === 'semmi')).toHaveLength(1);
});

const oneWordEntries = () =>
  allEntries().filter(
    ({ lemma, partOfSpeech }) => partOfSpeech !== 'phrase' && /^[\p{L}-]+$/u.test(lemma),
  );

test('every headword of the dictionary has a reading', () => {
  const lost = oneWordEntries().filter(({ lemma }) => rankedRows(lemma).length === 0);
  expect(lost.map(({ id }) => id)).toEqual([]);
});

test('every noun of the dictionary is found in its forms, listed in the lexicon or not', () => {
  const isFound = ({ lemma }) => {
    const [nominal] = nominalsToDecline(lemma);
    const [form] = nominal ? decline(nominal, nounCell({ case: 'delative' })) : [];
    return (
      form &&
      rankedRows(textOf(form)).some(
        ({ reading }) => reading.lemma.toLowerCase() === lemma.toLowerCase(),
      )
    );
  };
  const nouns = oneWordEntries().filter(({ partOfSpeech }) => partOfSpeech === 'noun');
  expect(nouns.filter((noun) => !isFound(noun)).map(({ id }) => id)).toEqual([]);
});
