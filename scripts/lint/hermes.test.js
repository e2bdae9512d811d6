import { Linter } from 'eslint';
import missing from './hermes.js';

const faultsIn = (code) =>
  new Linter().verify(code, { rules: { 'no-restricted-syntax': ['error', ...missing] } });

test.each([
  'words.toSorted()',
  'Object.groupBy(words, first)',
  'known.union(learnt)',
  'cards.values().map(front)',
  'text.matchAll(/a/g).toArray()',
  'new Intl.Segmenter("hu")',
  'Buffer.from(text)',
  'new Worker(url)',
  '/[a--b]/v',
])('%s is refused, since Hermes lacks it', (code) => {
  expect(faultsIn(code)).toMatchObject([{ message: 'Hermes lacks this built-in.' }]);
});

test.each([
  '[...words].sort()',
  'Object.values(cards).map(front)',
  '[...cards.values()].map(front)',
])('%s is allowed', (code) => expect(faultsIn(code)).toEqual([]));
