import { describe as describeEntry, rows } from './define.js';
import { InputError } from './InputError.js';

test('a row is headword, part of speech, gloss, example and translation', () => {
  expect(rows('window')).toEqual([
    ['ablak', 'noun', 'window', 'Kinyithatom az ablakot?', 'May I open the window?'],
  ]);
});

test('rows come best first, and keep their columns where there is no example', () => {
  expect(rows('kór')[0]).toEqual(['kór', 'noun', 'disease', '', '']);
  expect(
    rows('kór')
      .map(([headword]) => headword)
      .sort(),
  ).toEqual(['kor', 'kór', 'kör', 'kőr']);
});

test('partial matches are given only when there is no whole one', () => {
  expect(rows('honosítás')).toHaveLength(1);
  expect(rows('honosítá')[0][0]).toBe('honosítás');
});

test('the readable form names the reading of an inflected word, or says that there is no entry', () => {
  expect(describeEntry('házban')).toContain('házban: in (inessive)');
  expect(describeEntry('házben')).toContain('Did you mean házban? The last vowel of ház');
  expect(describeEntry('xqzw')).toContain('No entry found.');
});

test('input that is not a word is refused', () => {
  expect(() => rows('<b>')).toThrow(InputError);
});
