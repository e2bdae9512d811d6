import fc from 'fast-check';

import { anyCell, anyVerb, cellNamed } from '../../../test/verbs.js';
import { acceptableForms, formsOf, mistakesFor, verbFor } from './index.js';

const mistakes = (id, name) => mistakesFor(verbFor(id), cellNamed(name));

test.each([
  ['olvas', 'present indefinite 2sg', 'olvassz', 'sibilant'],
  ['olvas', 'present definite 3sg', 'olvasja', 'assimilation'],
  ['szeret', 'imperative indefinite 2sg', 'szeretj', 'assimilation'],
  ['tanít', 'infinitive', 'tanítni', 'linkingVowel'],
  ['lakik', 'present indefinite 3sg', 'lak', 'ik'],
  ['alszik', 'past indefinite 3sg', 'alszott', 'stem'],
  ['ír', 'present indefinite 1sg', 'írek', 'harmony'],
  ['megír', 'imperative definite 2sg', 'írj meg', 'definiteness'],
])('the likeliest mistake for %s in the %s is %s', (id, name, text, kind) => {
  expect(mistakes(id, name)[0]).toEqual({ text, kind });
});

test.each([
  ['hullik', 'present indefinite 3sg', 'hull'],
  ['sugároz', 'present indefinite 1sg', 'sugárzom'],
  ['pisil', 'present indefinite 1sg', 'pisilok'],
  ['old', 'infinitive', 'oldni'],
])('%s in the %s never calls its variant %s wrong', (id, name, variant) => {
  expect(mistakes(id, name).map(({ text }) => text)).not.toContain(variant);
});

test('a cell has at least three distinct mistakes, none of them acceptable', () => {
  fc.assert(
    fc.property(anyVerb(), anyCell(), (verb, cell) => {
      fc.pre(formsOf(verb, cell).length > 0);
      const texts = mistakesFor(verb, cell).map(({ text }) => text);
      expect(new Set(texts).size).toBe(texts.length);
      expect(texts.length).toBeGreaterThanOrEqual(3);
      expect(texts.filter((text) => acceptableForms(verb, cell).includes(text))).toEqual([]);
    }),
    { numRuns: 2000 },
  );
});
