import { readdirSync, readFileSync } from 'node:fs';
import { rulesBrokenBy } from '../../../test/dictionary.js';
import { misspelt } from '../../../test/spelling.js';
import { allEntries, allLines, entriesFor } from '../../learning/dictionary/entries.js';
import { glossFor } from '../../learning/dictionary/glosses.js';
import FILES from './index.js';

// Right words that npm's Hunspell dictionary rejects.
const BEYOND_HUNSPELL = readFileSync('test/beyondHunspell.txt', 'utf8').split('\n');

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

test('there are at least 7,000 headwords, 2,000 of them with an example', () => {
  expect(new Set(entries.map(({ lemma }) => lemma)).size).toBeGreaterThanOrEqual(7000);
  expect(examples.length).toBeGreaterThanOrEqual(2000);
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
  const rejected = await misspelt([...entries.map(({ lemma }) => lemma), ...examples]);
  expect(rejected.filter((word) => !BEYOND_HUNSPELL.includes(word))).toEqual([]);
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
