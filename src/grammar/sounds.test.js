import { doubleFinalConsonant, finalConsonant, harmonise, harmonyOf } from './sounds.js';

test('harmony follows the last vowel, looking past i, í and é for a back one', () => {
  const words = ['vár', 'tanít', 'kávé', 'kér', 'ölel', 'ürít', 'visz', 'ül', 'sofőr'];
  expect(words.map(harmonyOf).join(' ')).toBe(
    'back back back front front front front rounded rounded',
  );
});

test('a rounded word takes the front variant of a two-way ending', () => {
  const endings = [['tok', 'tek', 'tök'], ['nak', 'nek'], ['ig']];
  expect(endings.map((variants) => harmonise(variants, 'rounded'))).toEqual(['tök', 'nek', 'ig']);
});

test('a digraph is one consonant, which doubles its first letter and never triples', () => {
  const words = ['kéz', 'kulcs', 'busz', 'bridzs', 'toll', 'meggy', 'alma'];
  expect(words.map(finalConsonant)).toEqual(['z', 'cs', 'sz', 'dzs', 'l', 'gy', '']);
  expect(words.map(doubleFinalConsonant).join(' ')).toBe(
    'kézz kulccs bussz briddzs toll meggy alma',
  );
});
