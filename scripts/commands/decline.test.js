import { describe as describeNoun, rows } from './decline.js';
import { InputError } from './InputError.js';

test('rows hold case, number, owner and form, for 18 cases × 2 numbers × 7 owners', () => {
  const table = rows('Ház');
  expect(table).toHaveLength(252);
  expect(table[0]).toEqual(['nominative', 'sg', '-', 'ház']);
  expect(table).toContainEqual(['inessive', 'pl', '1sg', 'házaimban']);
});

test('each variant has its own row, the one to learn first', () => {
  const plurals = rows('falu').filter((row) => row.slice(0, 3).join() === 'nominative,pl,-');
  expect(plurals.map((row) => row[3])).toEqual(['falvak', 'faluk']);
});

test('the readable table names the gloss, the harmony and the stem class', () => {
  expect(describeNoun('kéz')).toMatch(/^kéz: hand \(front, shortening\)\n/);
  expect(describeNoun('kéz')).toMatch(/accusative +kezet +kezeket/);
});

test('a noun that is not stored is refused, with a hint where there is one', () => {
  expect(() => rows('zsiráf')).toThrow(InputError);
  expect(() => rows('zsiráf')).toThrow('not stored');
  expect(() => rows('kezet')).toThrow('Did you mean "kéz" (kezet: accusative, singular)?');
});
