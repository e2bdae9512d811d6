import fc from 'fast-check';
import { pairKey, validateWord } from './wordRules.js';

const INVISIBLES = [
  ...'\u200b\u200c\u200d\u200e\u2060\u3164\uffa0\u115f\u034f\ufe0f\u2800\u{e0041}',
];

const errorsFor = (fields) => validateWord({ hu: 'alma', en: 'apple', ...fields }).errors;

describe('validateWord', () => {
  test('trims and composes the fields, and keeps the line breaks of notes', () => {
    expect(validateWord({ hu: ' jo\u0301  napot\n', en: '\thello ', notes: ' a\r\nb ' })).toEqual({
      word: { hu: 'jó napot', en: 'hello', notes: 'a\nb' },
      errors: {},
    });
  });

  test.each(INVISIBLES)('an invisible %j is dropped, so that ő still composes', (mark) => {
    const { word } = validateWord({ hu: `${mark} fo${mark}\u030bz`, en: `cook${mark}` });
    expect(word).toMatchObject({ hu: 'főz', en: 'cook' });
  });

  test.each(['', '   ', ...INVISIBLES, '\u0301', undefined, null, 7])(
    '%j is not a word',
    (value) => {
      expect(errorsFor({ hu: value, en: value })).toEqual({
        hu: 'Enter the Hungarian',
        en: 'Enter the English',
      });
    },
  );

  test.each(['a', 'o\u030b', '🍎'])('a side holds 80 of %s and no more', (character) => {
    expect(errorsFor({ hu: character.repeat(80) })).toEqual({});
    expect(errorsFor({ hu: character.repeat(81) })).toEqual({
      hu: 'Hungarian can have at most 80 characters',
    });
  });

  test('notes hold 500 characters and no more', () => {
    expect(errorsFor({ notes: 'ő'.repeat(500) })).toEqual({});
    expect(errorsFor({ notes: 'ő'.repeat(501) })).toEqual({
      notes: 'Notes can have at most 500 characters',
    });
  });

  test.each(['a\u0000b', 'a\ud83c', 'a\u202eb'])('%j is refused as unprintable', (en) => {
    expect(errorsFor({ en })).toEqual({ en: 'English cannot contain control characters' });
  });

  test('quotes, markup and joined emoji are ordinary text', () => {
    const word = { hu: `"100%" <b>'`, en: '👩‍🏫 👩🏽‍🏫 ❤️‍🔥', notes: '' };
    expect(validateWord(word)).toEqual({ word, errors: {} });
  });

  test('the server reaches the same verdict on what the form has tidied', () => {
    const text = fc.string({ unit: 'binary', maxLength: 90 });
    fc.assert(
      fc.property(fc.record({ hu: text, en: text, notes: text }), (input) => {
        const verdict = validateWord(input);
        expect(validateWord(verdict.word)).toEqual(verdict);
      }),
    );
  });
});

describe('pairKey', () => {
  test('ignores letter case and spacing', () => {
    expect(pairKey({ hu: ' ŐSZ', en: 'Autumn ' })).toBe(pairKey({ hu: 'ősz', en: 'autumn' }));
  });

  test.each(INVISIBLES)('ignores an invisible %j', (mark) => {
    const disguised = { hu: `al${mark}ma`, en: `apple ${mark}` };
    expect(pairKey(disguised)).toBe(pairKey({ hu: 'alma', en: 'apple' }));
  });

  test('tells accents apart', () => {
    expect(new Set(['kor', 'kór', 'kör'].map((hu) => pairKey({ hu, en: 'x' }))).size).toBe(3);
  });

  test('tells where the Hungarian ends', () => {
    expect(pairKey({ hu: 'a b', en: 'c' })).not.toBe(pairKey({ hu: 'a', en: 'b c' }));
  });
});
