import { misspelt } from '../../../test/spelling.js';
import { normalise } from '../../grammar/text.js';
import examples from '../dictionary/verbExamples.json' with { type: 'json' };
import glosses from './glosses.json' with { type: 'json' };

const lemmas = glosses.map(([lemma]) => lemma);
const rowOf = (lemma) => glosses.find((row) => row[0] === lemma);
const repeatsIn = (list) => list.filter((item, index) => list.indexOf(item) !== index);

describe('verb glosses', () => {
  test('at least 1,700 verbs are glossed, each once', () => {
    expect(lemmas.length).toBeGreaterThanOrEqual(1700);
    expect(repeatsIn(lemmas)).toEqual([]);
  });

  test('a lemma is one normalised word, with fel- rather than föl-', () => {
    const isStandard = (lemma) => lemma === normalise(lemma) && /^(?!föl)\p{L}+$/u.test(lemma);
    expect(lemmas.filter((lemma) => !isStandard(lemma))).toEqual([]);
  });

  test('every lemma is spelt correctly', async () => {
    expect(await misspelt(lemmas)).toEqual([]);
  });

  test('a gloss lists English infinitives and fits the 80 characters of a saved word', () => {
    const isSense = (sense) => /^to [a-z][^;()]*(\([^;()]+\)[^;()]*)*$/.test(sense);
    const isGloss = (gloss) => gloss.length <= 80 && gloss.split('; ').every(isSense);
    expect(glosses.filter(([, gloss]) => !isGloss(gloss))).toEqual([]);
  });

  test('a row ends with its kind of object, then "it" if the subject is not a person', () => {
    const labels = /^(person|thing|rare|none)(,it)?$/;
    expect(glosses.filter((row) => !labels.test(row.slice(2).join()))).toEqual([]);
  });

  test.each([
    ['szeret', ['person']],
    ['olvas', ['thing']],
    ['alszik', ['rare']],
    ['megy', ['none']],
    ['tetszik', ['none']],
    ['havazik', ['none', 'it']],
    ['érdekel', ['person', 'it']],
    ['tévézik', ['none']],
  ])('%s is labelled %j', (lemma, labels) => {
    expect(rowOf(lemma).slice(2)).toEqual(labels);
  });

  test('verbs with hardly any forms stay out of the 700 that are drilled', () => {
    const drilled = lemmas.slice(0, 700);
    expect(['nincs', 'sincs', 'szabad'].filter((lemma) => drilled.includes(lemma))).toEqual([]);
  });
});

describe('verb examples', () => {
  const illustrated = examples.map(([lemma]) => lemma);

  test('each of the 700 most useful verbs has an example', () => {
    expect(lemmas.slice(0, 700).filter((lemma) => !illustrated.includes(lemma))).toEqual([]);
  });

  test('an example belongs to one glossed verb, and no verb has two', () => {
    expect(illustrated.filter((lemma) => !rowOf(lemma))).toEqual([]);
    expect(repeatsIn(illustrated)).toEqual([]);
    expect(repeatsIn(examples.map(([, example]) => example))).toEqual([]);
  });

  test('an example and its translation are short, whole sentences', () => {
    const isSentence = (text) => /^\p{Lu}.{1,78}[.?!]$/u.test(text);
    const isWellFormed = ([, ...texts]) => texts.length === 2 && texts.every(isSentence);
    expect(examples.filter((row) => !isWellFormed(row))).toEqual([]);
  });

  test('every example is spelt correctly', async () => {
    expect(await misspelt(examples.map(([, example]) => example))).toEqual([]);
  });
});
