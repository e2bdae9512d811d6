import sections from '../content/sections.json' with { type: 'json' };
import { allEntries } from './dictionary/entries.js';
import { listedWords, wordFromEntry } from './wordLists.js';
import { validateWord } from './wordRules.js';

const word = (hu, en) => ({ id: hu, hu, en });
const section = { id: 'food', words: [word('zab', 'oats'), word('cukor', 'sugar')] };
const ownWords = [word('cékla', 'beetroot'), word('csirke', 'chicken')];

const listed = (request) =>
  listedWords({ section, ownWords, search: '', limit: 9, ...request }).map(({ hu }) => hu);

test('own and curated words interleave in Hungarian order, up to the limit', () => {
  expect(listed()).toEqual(['cékla', 'cukor', 'csirke', 'zab']);
  expect(listed({ limit: 2 })).toEqual(['cékla', 'cukor']);
});

test('a search narrows the curated words in either language', () => {
  expect(listed({ ownWords: [], search: 'ZÁB' })).toEqual(['zab']);
  expect(listed({ ownWords: [], search: 'sug' })).toEqual(['cukor']);
});

test('every dictionary entry makes a valid own word as it stands', () => {
  const faulty = allEntries()
    .map(wordFromEntry)
    .filter((copy) => {
      const { word: checked, errors } = validateWord(copy);
      return Object.keys(errors).length > 0 || checked.hu !== copy.hu || checked.en !== copy.en;
    });
  expect(faulty).toEqual([]);
});

test('numbers, days and months keep their own order, and own words follow them', () => {
  const listedIn = (id, ownWords = []) =>
    listedWords({
      section: sections.find((each) => each.id === id),
      ownWords,
      search: '',
      limit: 99,
    }).map(({ hu }) => hu);
  expect(listedIn('numbers').slice(0, 4)).toEqual(['nulla', 'egy', 'kettő', 'három']);
  expect(listedIn('dates').slice(5, 9)).toEqual(['szombat', 'vasárnap', 'január', 'február']);
  expect(listedIn('numbers', [word('billió', 'trillion')]).at(-1)).toBe('billió');
});
