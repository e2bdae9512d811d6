import { allTopicPages } from '../topicPages.js';
import { search } from './index.js';
import { pagesFor } from './pages.js';

const idsFor = (text, matches) => pagesFor(text, matches).map(({ id }) => id);

test.each([
  ['comparative', 'comparison'],
  ['compar', 'comparison'],
  ['  Word  Order ', 'word-order'],
  ['the past tense', 'verbs-past'],
  ['conditional', 'verbs-conditional'],
  ['accusative case', 'case-accusative'],
  ['postposition', 'postpositions'],
  ['-ban', 'case-inessive'],
  ['-hat/-het', 'verbs-potential'],
  ['-sag', 'word-building'],
  ['leg-', 'comparison'],
])('“%s” finds %s first', (text, id) => {
  expect(idsFor(text)[0]).toBe(id);
});

test('every page is found by its title', () => {
  const lost = allTopicPages().filter(({ id, title }) => !idsFor(title).includes(id));
  expect(lost.map(({ id }) => id)).toEqual([]);
});

test.each(['', '-', 'ház', 'hat', 'meg', 'comp', 'house'])('“%s” names no page', (text) => {
  expect(idsFor(text)).toEqual([]);
});

test('a page that an ending among the matches leads to is not offered twice', () => {
  expect(idsFor('-ban', search('-ban').matches)).toEqual([]);
});
