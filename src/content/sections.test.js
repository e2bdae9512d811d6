import { misspelt } from '../../test/spelling.js';
import { normalise, tidy } from '../grammar/text.js';
import { glossFor } from '../learning/dictionary/glosses.js';
import { shareMeaning } from '../learning/meanings.js';
import sections from './sections.json' with { type: 'json' };

const UUID = /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/;
const PART_OF_SPEECH =
  /^(noun|verb|adjective|adverb|pronoun|numeral|conjunction|postposition|phrase)$/;

const words = sections.flatMap((section) => section.words);

test('there are at least 18 sections and 650 words and phrases', () => {
  expect(sections.length).toBeGreaterThanOrEqual(18);
  expect(words.length).toBeGreaterThanOrEqual(650);
});

test('a section has an id, a title, a version and a group', () => {
  for (const section of sections) {
    expect(section).toEqual({
      id: expect.stringMatching(/^[a-z]+(-[a-z]+)*$/),
      title: expect.stringMatching(/^[A-Z]/),
      version: 1,
      group: expect.stringMatching(/^(everyday|exam)$/),
      words: expect.any(Array),
    });
  }
});

test('the exam group covers what a naturalisation interview asks about', () => {
  const examIds = sections.filter(({ group }) => group === 'exam').map(({ id }) => id);
  expect(examIds).toEqual([
    'personal-data',
    'family',
    'work',
    'numbers',
    'dates',
    'holidays',
    'state',
    'application',
    'interview-questions',
    'interview-answers',
  ]);
});

test('a word has a uuid, a part of speech, and tidy texts of 1 to 80 characters', () => {
  for (const word of words) {
    expect(word).toEqual({
      id: expect.stringMatching(UUID),
      hu: expect.stringMatching(/^.{1,80}$/),
      en: expect.stringMatching(/^.{1,80}$/),
      partOfSpeech: expect.stringMatching(PART_OF_SPEECH),
    });
    expect([word.hu, word.en]).toEqual([tidy(word.hu), tidy(word.en)]);
  }
});

test.each([
  ['section id', sections.map(({ id }) => id)],
  ['section title', sections.map(({ title }) => title)],
  ['word id', words.map(({ id }) => id)],
  ['Hungarian word', words.map(({ hu }) => normalise(hu))],
  ['English gloss', words.map(({ en }) => normalise(en))],
])('no %s appears twice', (_, values) => {
  expect(values).toEqual([...new Set(values)]);
});

test('a section has four words of each part of speech that it uses, enough for a question', () => {
  for (const section of sections) {
    const parts = section.words.map(({ partOfSpeech }) => partOfSpeech);
    const scarce = parts.filter((part) => parts.filter((other) => other === part).length < 4);
    expect({ id: section.id, scarce }).toEqual({ id: section.id, scarce: [] });
  }
});

test('a verb in a section means what it means in its conjugation table', () => {
  const verbs = words.filter(({ partOfSpeech }) => partOfSpeech === 'verb');
  expect(verbs.filter(({ hu, en }) => !shareMeaning(glossFor(hu, 'verb'), en))).toEqual([]);
});

test('every word is spelt correctly', async () => {
  expect(await misspelt(words.map(({ hu }) => hu))).toEqual([]);
});
