import fc from 'fast-check';
import { nounCell, nounForms } from '../../grammar/nouns/index.js';
import { drillNouns } from '../questions/drillNouns.js';
import { fold } from '../../grammar/text.js';
import { sensesOf } from '../meanings.js';
import { allEntries } from './entries.js';
import { glossOf } from './glosses.js';
import { searchDictionary } from './search.js';

const whole = (query) => searchDictionary(query).matches.filter(({ isPartial }) => !isPartial);
const entriesFor = (query) => whole(query).map(({ entry }) => entry);
const headwords = (query) => searchDictionary(query).matches.map(({ entry }) => entry.lemma);

test('every headword comes first in a search for itself', () => {
  expect(allEntries().filter(({ lemma }) => headwords(lemma)[0] !== lemma)).toEqual([]);
});

test('an entry is found without its accents, and by each English sense that can be typed', () => {
  const isFound = (entry) =>
    [fold(entry.lemma), ...sensesOf(glossOf(entry)).filter((sense) => /^[a-z' -]+$/.test(sense))]
      .map(entriesFor)
      .every((entries) => entries.includes(entry));
  fc.assert(fc.property(fc.constantFrom(...allEntries()), isFound), { numRuns: 600 });
});

test('every stored noun is found from its accusative', () => {
  const lost = drillNouns().filter((noun) => {
    const [form] = nounForms(noun, nounCell({ case: 'accusative' }));
    return !entriesFor(form).some(({ lemma }) => lemma === noun.lemma);
  });
  expect(lost).toEqual([]);
});

test.each([
  ['kor', 'kor'],
  ['kór', 'kór'],
  ['KÖR', 'kör'],
  ['haz', 'ház'],
  ['allampolgarsag', 'állampolgárság'],
  ['„alma!”', 'alma'],
  ['ettem', 'eszik'],
  ['meg fogom írni', 'megír'],
  ['olvashatok', 'olvas'],
  ['hazainkban', 'ház'],
  ['apple', 'alma'],
  ['book', 'könyv'],
  ['to book', 'foglal'],
  ['wait', 'vár'],
  ['sun', 'nap'],
  ['kivonat', 'anyakönyvi kivonat'],
  ['honosítá', 'honosítás'],
])('%s finds %s first', (query, headword) => {
  expect(headwords(query)[0]).toBe(headword);
});

test.each(['várnak', 'varnak'])(
  '%s shows the verb and the noun, each with only its own readings',
  (query) => {
    expect(whole(query)).toMatchObject([
      { entry: { partOfSpeech: 'verb' }, form: 'várnak', readings: ['present, indefinite, ők'] },
      { entry: { partOfSpeech: 'noun' }, form: 'várnak', readings: ['dative, singular'] },
    ]);
  },
);

test('a word that could only be guessed at finds nothing', () => {
  expect(searchDictionary('blorkoltam')).toEqual({ problem: null, matches: [] });
});

test.each([
  [' ', /^Type a word/],
  ['a'.repeat(81), /too long/],
  ['50%', /letters only/],
  ['<b>', /letters only/],
  ['🌶️', /letters only/],
  ['...', /letters only/],
])('%j gets a message', (query, message) => {
  expect(searchDictionary(query)).toEqual({ problem: expect.stringMatching(message), matches: [] });
});

test('any input gives a message or a short list with no entry twice', () => {
  const typed = fc.string({ unit: fc.constantFrom(..."aeoőstkn -'.") });
  fc.assert(
    fc.property(fc.oneof(typed, fc.string({ unit: 'binary' })), (query) => {
      const entries = searchDictionary(query).matches.map(({ entry }) => entry);
      return entries.length <= 60 && new Set(entries).size === entries.length;
    }),
    { numRuns: 500 },
  );
});
