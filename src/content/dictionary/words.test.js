import { misspelt } from '../../../test/spelling.js';
import { sortKey } from '../../grammar/alphabet.js';
import { tidy } from '../../grammar/text.js';
import core from './core.json' with { type: 'json' };
import further from './further.json' with { type: 'json' };
import official from './official.json' with { type: 'json' };
import places from './places.json' with { type: 'json' };
import words from './words.js';

const PARTS_OF_SPEECH = [
  ...['noun', 'adjective', 'adverb', 'pronoun', 'numeral', 'conjunction', 'postposition'],
  ...['article', 'prefix', 'particle', 'interjection', 'phrase'],
];

// Hunspell lacks the first five, and knows the abbreviations only with their full stops.
const BEYOND_HUNSPELL = [
  ...['légyszi', 'Muravidék', 'nej', 'Partium', 'viszonthallásra'],
  ...['dr.', 'kb.', 'pl.', 'stb.'],
];

const headwords = words.map(([headword]) => headword);
const illustrated = words.filter((row) => row.length === 5);
const examples = illustrated.map(([, , , example]) => example);

const repeatsIn = (list) => {
  const seen = new Set();
  return list.filter((item) => seen.has(item) || !seen.add(item));
};

describe('entries', () => {
  test('there are at least 3,800 distinct headwords', () => {
    expect(new Set(headwords).size).toBeGreaterThanOrEqual(3800);
  });

  test('a row is three or five tidy texts', () => {
    const isText = (text) => text !== '' && text === tidy(text);
    expect(words.filter((row) => ![3, 5].includes(row.length) || !row.every(isText))).toEqual([]);
  });

  test('every part of speech is a known one, and none is a verb', () => {
    const used = new Set(words.map(([, partOfSpeech]) => partOfSpeech));
    expect(used).toEqual(new Set(PARTS_OF_SPEECH));
  });

  test('no headword has the same part of speech twice', () => {
    expect(repeatsIn(words.map((row) => row.slice(0, 2).join()))).toEqual([]);
  });

  test('a gloss splits into whole senses and fits the 80 characters of a saved word', () => {
    const isSense = (sense) => /^[^;()]+(\([^;()]+\)[^;()]*)*$/.test(sense);
    const isGloss = (gloss) => gloss.length <= 80 && gloss.split('; ').every(isSense);
    expect(words.filter(([, , gloss]) => !isGloss(gloss))).toEqual([]);
  });

  test('every headword is spelt correctly', async () => {
    expect(await misspelt(headwords.filter((word) => !BEYOND_HUNSPELL.includes(word)))).toEqual([]);
  });

  test.each(Object.entries({ core, official, further, places }))(
    'the %s file is in Hungarian alphabetical order',
    (_name, rows) => {
      const keys = rows.map(([headword]) => sortKey(headword));
      expect(rows.filter((_row, index) => keys[index] < keys[index - 1])).toEqual([]);
    },
  );

  test.each([
    ['vár', 'castle'],
    ['fog', 'tooth'],
    ['nő', 'woman'],
    ['ég', 'sky'],
    ['nyúl', 'rabbit'],
    ['légy', 'fly'],
  ])('%s, which is also a verb form, is there as the noun "%s"', (noun, meaning) => {
    const [, , gloss] = words.find((row) => row[0] === noun && row[1] === 'noun');
    expect(gloss).toMatch(new RegExp(`^${meaning}`));
  });
});

describe('examples', () => {
  test('at least 1,500 entries have one, and they come first', () => {
    expect(illustrated.length).toBeGreaterThanOrEqual(1500);
    expect(words.slice(0, illustrated.length)).toEqual(illustrated);
  });

  test.each([
    'honosítás',
    'állampolgárság',
    'anyakönyvi kivonat',
    'kérelem',
    'lakcímkártya',
    'eskü',
    'felmenő',
  ])('the official term %s has one', (term) => {
    expect(illustrated.map(([headword]) => headword)).toContain(term);
  });

  test('an example and its translation are short, whole sentences', () => {
    const isSentence = (text) => /^\p{Lu}.{1,78}[.?!]$/u.test(text);
    expect(illustrated.filter((row) => !row.slice(3).every(isSentence))).toEqual([]);
  });

  test('a question is translated as a question', () => {
    const asks = (text) => text.endsWith('?');
    expect(illustrated.filter(([, , , hu, en]) => asks(hu) !== asks(en))).toEqual([]);
  });

  test('no example is used twice', () => {
    expect(repeatsIn(examples)).toEqual([]);
  });

  test('every example is spelt correctly', async () => {
    expect(await misspelt(examples)).toEqual([]);
  });

  test('the article is az before a vowel and a before a consonant', () => {
    // Az before a consonant is right only as the pronoun "that", which these sentences use.
    const usesPronoun = /\baz a /i;
    const wrongArticle = /(^|\s)(a [aáeéiíoóöőuúüű]|az [^aáeéiíoóöőuúüű])/i;
    expect(examples.filter((text) => wrongArticle.test(text) && !usesPronoun.test(text))).toEqual(
      [],
    );
  });
});
