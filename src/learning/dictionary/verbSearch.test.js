import { searchVerbs } from './verbSearch.js';

const best = (query) => searchVerbs(query).matches[0];

test('English finds a verb, with or without "to"', () => {
  expect(best('to read')).toMatchObject({ verb: { id: 'olvas' }, via: 'english', cells: [] });
  expect(best('sleep').verb.id).toBe('alszik');
  expect(best('to be').verb.id).toBe('van');
});
