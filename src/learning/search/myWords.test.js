import { search } from './index.js';
import { draftFrom, keptIds, wordFromMatch } from './myWords.js';

const matches = (text) => search(text, { wholeOnly: true }).matches;

test('a kept word is known by its lemma, however it was glossed', () => {
  expect([...keptIds(matches('ablak'), [{ hu: 'Ablak', en: 'casement' }])]).toEqual(['noun:ablak']);
});

test.each([
  ['castle', 'noun:vár'],
  ['to hang about', 'verb:vár'],
])('of homonyms, the one glossed "%s" is %s alone', (en, id) => {
  expect([...keptIds(matches('vár'), [{ hu: 'vár', en }])]).toEqual([id]);
});

test('a place is kept with its English, and a word with no entry is left for the learner to finish', () => {
  expect(wordFromMatch(matches('Košice')[0])).toMatchObject({ hu: 'Kassa', source: 'dictionary' });
  expect(wordFromMatch(search('blorgban').matches[0])).toEqual({ hu: 'blorg', en: '' });
});

test('what was typed goes on the side of its language', () => {
  expect([' csülök ', 'kupak', 'whippersnapper'].map(draftFrom)).toEqual([
    { hu: 'csülök' },
    { hu: 'kupak' },
    { en: 'whippersnapper' },
  ]);
});
