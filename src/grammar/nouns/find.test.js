import fc from 'fast-check';

import { fold } from '../text.js';
import { allNounCells, findNouns, nounForms, storedNouns } from './index.js';

const readings = (query) =>
  findNouns(query).map(({ noun, cell }) =>
    [noun.lemma, cell.case, cell.number, cell.owner].filter(Boolean).join(' '),
  );

test.each([
  ['házaimban', 'ház inessive pl 1sg'],
  ['lovat', 'ló accusative sg'],
  ['terhek', 'teher nominative pl'],
  ['busszal', 'busz instrumental sg'],
  ['öccse', 'öcs nominative sg 3sg'],
  ['  SZULEIM ', 'szülő nominative pl 1sg'],
  ['budapesten', 'Budapest superessive sg'],
])('%s is read first as %s', (query, reading) => {
  expect(readings(query)[0]).toBe(reading);
});

test('an exact spelling ranks above an accent-blind match', () => {
  expect(readings('haza')[0]).toBe('haza nominative sg');
  expect(readings('háza')[0]).toBe('ház nominative sg 3sg');
});

test.each(['', '   ', 'xyz', 'házben', '?!'])('%j finds nothing', (query) => {
  expect(findNouns(query)).toEqual([]);
});

test('any form leads back to its noun and cell, even without its accents', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...storedNouns()),
      fc.constantFrom(...allNounCells()),
      (noun, cell) => {
        for (const form of nounForms(noun, cell)) {
          expect(findNouns(fold(form))).toContainEqual({ noun, cell, form });
        }
      },
    ),
  );
});
