import { partPageId } from './partPages.js';
import { rankedReadings } from './readings/index.js';
import { tokensOf } from './search/query.js';
import { readSentence } from './search/sentences.js';
import { allTopicPages } from './topicPages.js';

const pagesOf = (reading) => reading.parts.map((part) => partPageId(part, reading) ?? '-');

test.each([
  ['házaimban', 'declension-lowering possessives-plural possessives-plural case-inessive'],
  ['legnagyobbat', 'comparison - comparison case-accusative'],
  ['megírhatnám', 'prefixes - verbs-potential verbs-conditional verbs-conditional'],
  ['látlak', '- verbs-lak'],
  ['nyitva', '- participles'],
  ['fizetendő', '- participles'],
  ['olvasás', '- word-building'],
  ['nálam', 'pronouns-endings pronouns-endings'],
  ['mellettem', '- postpositions'],
  ['ebben', 'demonstratives case-inessive'],
  ['gyorsan', '- adverbs'],
  ['ötkor', '- clock'],
  ['15-én', '- dates case-superessive'],
])('the parts of %s lead to %s', (word, pages) => {
  const reading = rankedReadings(word).find(({ parts }) => parts.length > 1);
  expect(pagesOf(reading).join(' ')).toBe(pages);
});

test('in the examples of every page, each part that is no stem leads to a page that exists', () => {
  const pages = allTopicPages();
  const ids = pages.map(({ id }) => id);
  const readings = pages
    .flatMap(({ examples }) => examples)
    .flatMap(([hungarian]) => readSentence(tokensOf(hungarian)).units)
    .flatMap((unit) => unit.readings ?? []);
  const astray = readings.flatMap((reading) =>
    reading.parts
      .map((part) => ({ ...part, pageId: partPageId(part, reading) }))
      .filter(
        ({ role, pageId }) =>
          (pageId || !['stem', 'space'].includes(role)) && !ids.includes(pageId),
      )
      .map(({ text, role }) => `${reading.text}: ${text}, ${role}`),
  );
  expect(readings.length).toBeGreaterThan(1000);
  expect(astray).toEqual([]);
});
