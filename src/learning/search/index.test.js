import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { nounCell, nounForms } from '../../grammar/nouns/index.js';
import { fold } from '../../grammar/text.js';
import { allEntries } from '../dictionary/entries.js';
import { drillNouns } from '../questions/drillNouns.js';
import { search } from './index.js';
import { formsIn, meaningOf, wordsOf } from './wording.js';
import { wordPage } from './wordPage.js';

const whole = (query) => search(query, { wholeOnly: true }).matches;
const lemmas = (query) => search(query).matches.map(({ lemma }) => lemma);

const shownOn = (match) =>
  [
    meaningOf(match),
    ...formsIn(match).map(({ text, description }) => `${text}: ${description}`),
    ...wordsOf(match),
  ].join(' | ');

const LOOKUPS = readFileSync('src/learning/search/lookups.tsv', 'utf8')
  .trim()
  .split('\n')
  .slice(1)
  .map((line) => [...line.split('\t'), ''].slice(0, 3));

test.each(LOOKUPS)('%s finds %s first', (typed, first, says) => {
  const [match] = search(typed).matches;
  expect(first.includes(':') && !/\d/.test(first) ? match.id : match.lemma).toBe(first);
  expect(shownOn(match)).toContain(says);
});

test.each(['eleget', 'amit', 'házban', 'szélét', 'visit', 'hello', 'you', 'a ház', 'Kassán'])(
  'with verbs first, %s still leads with the same word',
  (typed) => expect(search(typed, { verbs: 'first' }).matches[0].id).toBe(whole(typed)[0].id),
);

test.each([
  ['I live', ['él', 'lakik']],
  ['you', ['te', 'ön']],
  ['know', ['tud', 'ismer']],
  ['old', ['régi', 'öreg']],
  ['várnak', ['vár', 'vár']],
  ['1990-ben születtem', ['születik', '1990']],
  ['az Egyesült Államokban élek', ['él', 'Egyesült Államok', 'az']],
  ['március 14-én születtem', ['születik', 'március 14-én']],
])('%s keeps %j in sight', (typed, first) => {
  expect(lemmas(typed).slice(0, first.length)).toEqual(first);
});

test('text with no accents shows each spelling, and a sentence spells its number out', () => {
  expect(formsIn(whole('szeretnek egy kavet')[0]).map(({ text }) => text)).toEqual([
    'szeretnek',
    'szeretnék',
  ]);
  expect(wordsOf(whole('1990-ben születtem')[1])).toEqual(['ezerkilencszázkilencvenben']);
});

test('the sense that English matched comes first, with the note that tells it from its neighbours', () => {
  expect(meaningOf(whole('can')[0])).toMatch(/^can \(/);
  expect(whole('know').slice(0, 2).map(meaningOf)).toEqual([
    expect.stringMatching(/fact/),
    expect.stringMatching(/person/),
  ]);
});

test('an entry is found with or without its accents, and by its first sense', () => {
  const english = ({ senses }) => senses[0].meaning.replace(/ \(.*/, '');
  const isFound = (entry) =>
    [
      entry.lemma,
      fold(entry.lemma),
      ...(/^[a-z ]+$/.test(english(entry)) ? [english(entry)] : []),
    ].every((query) => whole(query).some(({ id }) => id === entry.id));
  fc.assert(fc.property(fc.constantFrom(...allEntries()), isFound), { numRuns: 600 });
});

test('every drilled noun is found from its accusative', () => {
  const lost = drillNouns().filter((noun) => {
    const [form] = nounForms(noun, nounCell({ case: 'accusative' }));
    return !whole(form).some(({ lemma }) => lemma === noun.lemma);
  });
  expect(lost).toEqual([]);
});

test.each([
  ['honosítá', 'honosítás'],
  ['házb', 'ház'],
  ['Marosvás', 'Marosvásárhely'],
  ['citizensh', 'állampolgárság'],
])('the unfinished %s leads to %s', (typed, lemma) => {
  expect(search(typed).matches[0]).toMatchObject({ lemma, via: 'partial' });
});

test('an unknown word is guessed at by its shape', () => {
  expect(whole('blorgban')).toEqual([]);
  expect(search('blorgban').matches[0]).toMatchObject({ id: 'noun:blorg', via: 'guess' });
  expect(search('blorkoltam').matches[0]).toMatchObject({ id: 'verb:blorkol', via: 'guess' });
});

test.each([
  [' ', /^Type a word/],
  ['a'.repeat(81), /at most 80/],
  ['<b>', /letters or digits/],
  ['🌶️', /letters or digits/],
  ['...', /letters or digits/],
])('%j gets a message', (query, message) => {
  expect(search(query)).toMatchObject({ problem: expect.stringMatching(message), matches: [] });
});

test('any input gives a message or a short list with no word twice', () => {
  const pieces = "a|e|o|ő|s|t|k|n| |-|'|.|1|0|:|meg|fog|ban|to|the|I|Kassa|március|fél|!".split(
    '|',
  );
  const typed = fc.string({ unit: fc.constantFrom(...pieces) });
  fc.assert(
    fc.property(fc.oneof(typed, fc.string({ unit: 'binary' })), (query) => {
      const { matches } = search(query);
      matches.forEach(shownOn);
      return matches.length <= 60 && new Set(matches.map(({ id }) => id)).size === matches.length;
    }),
    { numRuns: 1000 },
  );
});

test('a date in another order is told the Hungarian one', () => {
  expect(search('25/06/1985').problem).toBe('A Hungarian date goes year, month, day.');
});

test('a letter is not among the other words of a word’s page', () => {
  expect(lemmas('el')).toContain('l');
  expect(wordPage({ text: 'el' }).others.map(({ lemma }) => lemma)).not.toContain('l');
});
