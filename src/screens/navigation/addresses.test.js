import fc from 'fast-check';
import { EXISTS, SCREENS } from '../catalogue.js';
import { ROUTES, TABS } from '../routes.js';
import { addressOf, placeAt } from './addresses.js';

const PLACES = { ...TABS, ...ROUTES };
const idsOf = (path) => [...path.matchAll(/:(\w+)/g)].map(([, id]) => id);

test('the catalogue has a screen for every route but the first tab, and for no other', () => {
  expect(['Reference', ...Object.keys(SCREENS)].sort()).toEqual(Object.keys(PLACES).sort());
  expect(Object.keys(ROUTES)).toEqual(expect.arrayContaining(Object.keys(EXISTS)));
});

test('every place comes back from its address, whatever its ids hold', () => {
  const id = fc.string({ minLength: 1, unit: fc.constantFrom(...'aőŰ1 #/?%:&+-.') });
  const linkable = Object.keys(PLACES).filter((name) => !PLACES[name].linkOpens);
  fc.assert(
    fc.property(id, (value) => {
      for (const name of linkable) {
        const params = Object.fromEntries(idsOf(PLACES[name].path).map((key) => [key, value]));
        expect(placeAt(addressOf({ name, params }))).toEqual({ name, params });
      }
    }),
    { numRuns: 30 },
  );
});

test('an address holds the ids of its path, and nothing else', () => {
  const cell = { tense: 'past' };
  expect(addressOf({ name: 'Conjugation', params: { verbId: 'ír', cell } })).toBe('/verb/%C3%ADr');
  expect(addressOf({ name: 'WordList', params: { sectionId: null } })).toBe('/list');
  expect(addressOf({ name: 'Reference' })).toBe('/');
});

test.each([
  ['/verb/i\u0301r/', 'Conjugation', { verbId: 'ír' }],
  ['/rule/harmony?isOverDrill=true', 'Topic', { pageId: 'harmony' }],
  ['/drill?kind=lesson&lessonId=plurals', 'DrillSetup', {}],
  ['/verb', 'NotFound', {}],
  ['/verb/%C3', 'NotFound', {}],
  ['/Drill', 'NotFound', {}],
  ['/constructor', 'NotFound', {}],
])('%s leads to %s', (address, name, params) => {
  expect(placeAt(address)).toEqual({ name, params });
});
