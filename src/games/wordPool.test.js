import { misspelt } from '../../test/spelling.js';
import { mergeHomographs, wordPool } from './wordPool.js';

test('homographs become one word with both meanings, and a repeated meaning is told once', () => {
  const words = [
    { hu: 'vár', en: 'to wait' },
    { hu: 'vár', en: 'castle' },
    { hu: 'vár', en: 'castle' },
  ];
  expect(mergeHomographs(words)).toEqual([{ hu: 'vár', en: 'to wait; castle' }]);
});

test('the pool holds verbs and section words, all single, lower case and well spelt', async () => {
  const spellings = wordPool().words.map((word) => word.hu);
  expect(spellings).toEqual(expect.arrayContaining(['olvas', 'kenyér']));
  expect(spellings.filter((hu) => /[^\p{Ll}]/u.test(hu))).toEqual([]);
  expect(await misspelt(spellings)).toEqual([]);
});

test('a learner’s due words join the pool, unless misspelt, vulgar or more than one word', () => {
  const words = ['Anyakönyv', 'hatosag', 'szar', 'jó napot'].map((hu) => ({ hu, en: '*my* own' }));
  const own = wordPool({ words }).words.filter(({ en }) => en.includes('own') && en.includes('my'));
  expect(own).toEqual([{ hu: 'anyakönyv', en: expect.stringMatching(/^my own/) }]);
});
