import fc from 'fast-check';
import { misspelt } from '../../../test/spelling.js';
import { cardinal, counted, LARGEST } from './cardinals.js';
import { numberInWords } from './index.js';
import { KIND_NAMES } from './numerals.js';
import { fromRoman, toRoman } from './roman.js';

test.each([
  [0, 'nulla'],
  [12, 'tizenkettő'],
  [20, 'húsz'],
  [29, 'huszonkilenc'],
  [100, 'száz'],
  [222, 'kétszázhuszonkettő'],
  [1001, 'ezeregy'],
  [1987, 'ezerkilencszáznyolcvanhét'],
  [2000, 'kétezer'],
  [2001, 'kétezer-egy'],
  [12_000, 'tizenkétezer'],
  [101_100, 'százegyezer-száz'],
  [1_000_000, 'egymillió'],
  [7_490_530, 'hétmillió-négyszázkilencvenezer-ötszázharminc'],
  [2_000_000_002, 'kétmilliárd-kettő'],
])('a number is one word up to 2,000 and hyphenated beyond: %d', (number, words) => {
  expect(cardinal(number)).toBe(words);
});

test.each([-1, 1.5, LARGEST + 1, NaN])('%d has no words', (number) => {
  expect(() => cardinal(number)).toThrow(RangeError);
});

test.each([
  [1, 'első elseje elsejei egyes - egyszer egyszeres először - elsős egyféle'],
  [
    2,
    'második másodika másodikai kettes ketten kétszer kétszeres másodszor ketted másodikos kétféle',
  ],
  [
    3,
    'harmadik harmadika harmadikai hármas hárman háromszor háromszoros harmadszor harmad harmadikos háromféle',
  ],
  [5, 'ötödik ötödike ötödikei ötös öten ötször ötszörös ötödször ötöd ötödikes ötféle'],
  [
    20,
    'huszadik huszadika huszadikai húszas húszan hússzor hússzoros huszadszor huszad - húszféle',
  ],
  [1000, 'ezredik - - ezres ezren ezerszer ezerszeres ezredszer ezred - ezerféle'],
])('each kind of numeral has its own stem: %d', (number, words) => {
  const made = KIND_NAMES.slice(1).map((kind) => numberInWords(number, { kind }) ?? '-');
  expect(made.join(' ')).toBe(words);
});

test.each([
  [11, { kind: 'ordinal' }, 'tizenegyedik'],
  [22, { kind: 'day', case: 'superessive' }, 'huszonkettedikén'],
  [1, { kind: 'day', case: 'terminative' }, 'elsejéig'],
  [5, { kind: 'ordinal', case: 'accusative' }, 'ötödiket'],
  [3, { case: 'accusative' }, 'hármat'],
  [7, { case: 'accusative' }, 'hetet'],
  [7, { case: 'superessive' }, 'héten'],
  [40, { case: 'accusative' }, 'negyvenet'],
  [2000, { case: 'accusative' }, 'kétezret'],
  [2002, { case: 'allative' }, 'kétezer-kettőhöz'],
  [1930, { case: 'inessive' }, 'ezerkilencszázharmincban'],
  [1979, { case: 'inessive' }, 'ezerkilencszázhetvenkilencben'],
  [1961, { case: 'inessive' }, 'ezerkilencszázhatvanegyben'],
  [1967, { case: 'inessive' }, 'ezerkilencszázhatvanhétben'],
  [110, { case: 'inessive' }, 'száztízben'],
  [21, { case: 'instrumental' }, 'huszoneggyel'],
])('only the last word decides the ending: %d %j', (number, use, words) => {
  expect(numberInWords(number, use)).toBe(words);
});

test.each([
  [2, 'gyerek', 'két gyerek'],
  [40, 'éves', 'negyvenéves'],
  [42, 'éves', 'negyvenkét éves'],
  [3, 'szobás', 'háromszobás'],
])('a number of one word joins a measure: %d %s', (number, word, words) => {
  expect(counted(number, word)).toBe(words);
});

test('the speller accepts every kind of numeral, bare and as an object', async () => {
  const numbers = [...Array(32).keys(), 40, 50, 60, 70, 80, 90, 100, 1000].slice(1);
  const words = numbers.flatMap((number) =>
    KIND_NAMES.flatMap((kind) =>
      ['nominative', 'accusative'].map((id) => numberInWords(number, { kind, case: id }) ?? ''),
    ),
  );
  // Hunspell has tizenegyedikén but not tizenegyedike, and lacks tizenkettedszer.
  const lacking = /tizenegyedike|kettedszer/;
  expect(await misspelt(words.filter((word) => !lacking.test(word)))).toEqual([]);
});

test('Roman numerals read back, and ill-formed ones do not', () => {
  fc.assert(fc.property(fc.integer({ min: 1, max: 3999 }), (n) => fromRoman(toRoman(n)) === n));
  expect(toRoman(1848)).toBe('MDCCCXLVIII');
  expect(['IIII', 'VX', 'IC', '', 'xi'].map(fromRoman)).toEqual(Array(5).fill(null));
});
