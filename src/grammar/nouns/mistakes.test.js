import fc from 'fast-check';

import { keyNouns } from '../../../test/nouns.js';
import { allNounCells, knownNoun, nounCell, nounForms, nounMistakes } from './index.js';

const mistakes = (lemma, part) => nounMistakes(knownNoun(lemma), nounCell(part));

test.each([
  ['házben', 'harmony', 'ház', { case: 'inessive' }],
  ['hídhez', 'harmony', 'híd', { case: 'allative' }],
  ['buszval', 'assimilation', 'busz', { case: 'instrumental' }],
  ['házok', 'linkingVowel', 'ház', { number: 'pl' }],
  ['asztalot', 'linkingVowel', 'asztal', { case: 'accusative' }],
  ['almaban', 'stem', 'alma', { case: 'inessive' }],
  ['kézek', 'stem', 'kéz', { number: 'pl' }],
  ['bokorok', 'stem', 'bokor', { number: 'pl' }],
  ['házja', 'stem', 'ház', { owner: '3sg' }],
])('%s is a mistake of %s', (text, kind, lemma, part) => {
  expect(mistakes(lemma, part)).toContainEqual({ text, kind });
});

test.each([
  ['bokoron', 'bokor', { case: 'superessive' }],
  ['oldalat', 'oldal', { case: 'accusative' }],
  ['fotelban', 'fotel', { case: 'inessive' }],
  ['útlevelet', 'útlevél', { case: 'accusative', owner: '3sg' }],
])('%s is in real use, so it is never a mistake', (text, lemma, part) => {
  expect(mistakes(lemma, part).map((mistake) => mistake.text)).not.toContain(text);
});

test('the mistakes in a cell differ from each other and from its forms', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...keyNouns()),
      fc.constantFrom(...allNounCells()),
      (noun, cell) => {
        const texts = [
          ...nounForms(noun, cell),
          ...nounMistakes(noun, cell).map(({ text }) => text),
        ];
        expect(new Set(texts).size).toBe(texts.length);
      },
    ),
  );
});
