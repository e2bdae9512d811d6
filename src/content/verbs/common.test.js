import { misspelt } from '../../../test/spelling.js';
import { normalise } from '../../grammar/text.js';
import { entriesFor } from '../../learning/dictionary/entries.js';
import { isVulgar } from '../../learning/dictionary/glosses.js';
import common from './common.json' with { type: 'json' };

const lemmas = common.map(([lemma]) => lemma);
const drilled = lemmas.slice(0, 700);

test('at least 1,700 verbs are common, each once', () => {
  expect(lemmas.length).toBeGreaterThanOrEqual(1700);
  expect(new Set(lemmas).size).toBe(lemmas.length);
});

test('a lemma is one normalised word, with fel- rather than föl-, and spelt correctly', async () => {
  const isStandard = (lemma) => lemma === normalise(lemma) && /^(?!föl)\p{L}+$/u.test(lemma);
  expect(lemmas.filter((lemma) => !isStandard(lemma))).toEqual([]);
  expect(await misspelt(lemmas)).toEqual([]);
});

test('a row ends with its kind of object, then "it" if the subject is not a person', () => {
  const labels = /^(person|thing|sometimes|rare|none)(,it)?$/;
  expect(common.filter((row) => !labels.test(row.slice(1).join()))).toEqual([]);
});

test.each([
  ['szeret', 'person'],
  ['olvas', 'thing'],
  ['kerül', 'sometimes'],
  ['alszik', 'rare'],
  ['megy', 'none'],
  ['tetszik', 'none'],
  ['havazik', 'none,it'],
  ['érdekel', 'person,it'],
  ['tévézik', 'none'],
])('%s is labelled %s', (lemma, labels) => {
  expect(common[lemmas.indexOf(lemma)].slice(1).join()).toBe(labels);
});

test('verbs with hardly any forms stay out of the 700 that are drilled', () => {
  expect(['nincs', 'sincs', 'szabad'].filter((lemma) => drilled.includes(lemma))).toEqual([]);
});

test('a common verb has an entry, and none is vulgar, since drills and games draw on them', () => {
  const isDecent = (entry) => entry && !isVulgar(entry);
  expect(lemmas.filter((lemma) => !isDecent(entriesFor(lemma, 'verb')[0]))).toEqual([]);
});

test('each drilled verb has an example', () => {
  expect(drilled.filter((lemma) => !entriesFor(lemma, 'verb')[0].example)).toEqual([]);
});
