import { readdirSync } from 'node:fs';
import { rulesBrokenBy } from '../../../test/dictionary.js';
import { trulyMisspelt } from '../../../test/spelling.js';
import { analyse } from '../../grammar/analyser/index.js';
import { allEntries, allLines, entriesFor } from '../../learning/dictionary/entries.js';
import { glossFor, isVulgar } from '../../learning/dictionary/glosses.js';
import { tokensOf } from '../../learning/search/query.js';
import { readSentence } from '../../learning/search/sentences.js';
import FILES from './index.js';

const entries = allEntries();
const examples = entries.flatMap(({ example }) => example?.hu ?? []);

const repeatsIn = (list) => {
  const seen = new Set();
  return list.filter((item) => seen.has(item) || !seen.add(item));
};

test('every file is listed, and is whole lines', () => {
  const names = readdirSync('src/content/dictionary').filter((name) => !name.startsWith('index.'));
  expect(FILES).toHaveLength(names.length);
  expect(FILES.filter((file) => !file.startsWith('\n') || !file.endsWith('\n'))).toEqual([]);
});

test('there are 20,000 headwords, 600 set phrases, and 800 words with the ending they take', () => {
  const takesEnding = ({ partOfSpeech, senses }) =>
    ['verb', 'adjective'].includes(partOfSpeech) &&
    senses.some(({ takes }) => takes.flat().some((taken) => taken.case !== 'accusative'));
  expect(new Set(entries.map(({ lemma }) => lemma)).size).toBeGreaterThanOrEqual(20_000);
  expect(entries.filter(({ partOfSpeech }) => partOfSpeech === 'phrase').length).toBeGreaterThan(
    600,
  );
  expect(entries.filter(takesEnding).length).toBeGreaterThan(800);
});

test('each of the 5,000 commonest words has a level and an example, unless it is vulgar', () => {
  const lacking = entries.slice(0, 5000).filter(({ level, example }) => !level || !example);
  expect(lacking.filter((entry) => !isVulgar(entry)).map(({ id }) => id)).toEqual([]);
});

test('every example holds its headword, as it stands or by the analyser’s reading', () => {
  function holdsHeadword({ id, lemma, example }) {
    const tokens = tokensOf(example.hu);
    const spelling = lemma.toLowerCase();
    if (` ${tokens.join(' ').toLowerCase()} `.includes(` ${spelling} `)) return true;
    const isOfIt = (reading) =>
      reading.lemma.split('#')[0].toLowerCase() === spelling || reading.verb?.id === spelling;
    // Most have it in one word that begins as it does, which spares reading the rest.
    const alike = tokens.filter((token) => token.toLowerCase().startsWith(spelling.slice(0, 2)));
    if (alike.some((token) => analyse(token).some(isOfIt))) return true;
    const { units, phrases } = readSentence(tokens);
    return (
      units.some(({ readings = [] }) => readings.some(isOfIt)) ||
      phrases.some(({ entry }) => entry.id === id)
    );
  }
  const without = entries.filter((entry) => entry.example && !holdsHeadword(entry));
  expect(without.map(({ id }) => id)).toEqual([]);
});

test('every line keeps the rules of the format', () => {
  const faults = allLines().flatMap((line) =>
    rulesBrokenBy(line).map((rule) => `${line}: ${rule}`),
  );
  expect(faults).toEqual([]);
});

test.each([
  ['entry', entries.map(({ id }) => id)],
  [
    'example of a part of speech',
    entries.flatMap(({ partOfSpeech, example }) => (example ? partOfSpeech + example.hu : [])),
  ],
])('no %s appears twice', (_, values) => {
  expect(repeatsIn(values)).toEqual([]);
});

test('every lemma and example is spelt correctly', async () => {
  expect(await trulyMisspelt([...entries.map(({ lemma }) => lemma), ...examples])).toEqual([]);
});

test.each([
  ['vár', 'castle'],
  ['fog', 'tooth'],
  ['nő', 'woman'],
  ['ég', 'sky'],
  ['nyúl', 'rabbit'],
  ['légy', 'fly'],
])('%s, which is also a verb form, is there as the noun "%s"', (noun, meaning) => {
  expect(glossFor(noun, 'noun')).toMatch(new RegExp(`^${meaning}`));
});

test.each([
  ['honosítás', 'noun'],
  ['állampolgárság', 'noun'],
  ['anyakönyvi kivonat', 'phrase'],
  ['kérelem', 'noun'],
  ['lakcímkártya', 'noun'],
  ['eskü', 'noun'],
  ['felmenő', 'noun'],
])('the official term %s has an example', (term, partOfSpeech) => {
  expect(entriesFor(term, partOfSpeech)[0].example).not.toBeNull();
});
