import fc from 'fast-check';
import { misspelt } from '../../../test/spelling.js';
import { allSpoken } from './ways.js';
import { timeWays } from './clock.js';
import { dateInDigits, dateInWords, dateProblem, sayNumber, timeInWords } from './index.js';
import { readTimeWords, wordsToDigits } from './inWords.js';

const ways = (text) => sayNumber(text).words;

test.each([
  ['1987', 'ezerkilencszáznyolcvanhét'],
  ['1 250 000', 'egymillió-kétszázötvenezer'],
  ['12.500', 'tizenkétezer-ötszáz'],
  ['1,000,000', 'egymillió'],
  ['-5', 'mínusz öt'],
  ['3,14', 'három egész tizennégy század'],
  ['0,0005', 'nulla egész öt tízezred'],
  ['2/3', 'kétharmad'],
  ['2%', 'két százalék'],
  ['20%-kal', 'húsz százalékkal'],
  ['27%-os', 'huszonhét százalékos'],
  ['500 Ft-ot', 'ötszáz forintot'],
  ['14.', 'tizennegyedik'],
  ['3.-ban', 'harmadikban'],
  ['XIX.', 'tizenkilencedik'],
  ['1921-ben', 'ezerkilencszázhuszonegyben'],
  ['1956-os', 'ezerkilencszázötvenhatos'],
  ['1956-osok', 'ezerkilencszázötvenhatosok'],
  ['3-szor', 'háromszor'],
  ['3-ik', 'harmadik'],
  ['1921–ben', 'ezerkilencszázhuszonegyben'],
  ['100%-os', 'százszázalékos'],
  ['1,000', 'ezer'],
  ['007', 'nulla nulla hét'],
  ['3-an', 'hárman'],
  ['3-mal', 'hárommal'],
  ['4-gyel', 'néggyel'],
  ['1000-et', 'ezret'],
  ['10.23.', 'október huszonharmadika'],
  ['III. 15.', 'március tizenötödike'],
  ['05.01-jén', 'május elsején'],
  ['10.23', 'tíz óra huszonhárom perc'],
  ['1-jén', 'elsején'],
  ['1-jéig', 'elsejéig'],
  ['2-a', 'másodika'],
  ['15-én', 'tizenötödikén'],
  ['20 éves', 'húszéves'],
  ['22 éves', 'huszonkét éves'],
])('digits are said with their ending: %s', (digits, words) => {
  expect(ways(digits)[0]).toBe(words);
});

test.each([
  ['1848. március 15.', 'ezernyolcszáznegyvennyolc március tizenötödike'],
  ['1848. III. 15.', 'ezernyolcszáznegyvennyolc március tizenötödike'],
  ['2027. 01. 06.', 'kétezer-huszonhét január hatodika'],
  ['2027-01-06', 'kétezer-huszonhét január hatodika'],
  ['2002.02.02-án', 'kétezer-kettő február másodikán'],
  ['március 14-én', 'március tizennegyedikén'],
  [' MARCIUS  14-ÉN ', 'március tizennegyedikén'],
  ['márc. 15-én', 'március tizenötödikén'],
  ['május 2-tól', 'május másodikától'],
  ['május 5-ig', 'május ötödikéig'],
  ['október 23-i', 'október huszonharmadikai'],
  ['1990. május', 'ezerkilencszázkilencven május'],
])('a date is read as people write it: %s', (digits, words) => {
  expect(ways(digits)).toEqual([words]);
});

test.each([
  ['2', 'kettő; két'],
  ['1100', 'ezerszáz; ezeregyszáz'],
  ['1,5', 'egy egész öt tized; egy egész öt; másfél'],
  [
    '14:30',
    'tizennégy óra harminc perc; tizennégy harminc; fél három; délután fél három; két óra harminc perc',
  ],
  ['12:00-kor', 'tizenkét órakor; délben'],
])('there is a row for each way: %s', (digits, words) => {
  expect(ways(digits)).toEqual(words.split('; '));
});

test.each([
  ['16:45-kor', 'háromnegyed ötkor'],
  ['1:15', 'negyed kettő'],
  ['12:30', 'fél egy'],
  ['8.05', 'nyolc nulla öt'],
  ['14:25', 'öt perc múlva fél három'],
  ['14:10', 'tíz perccel múlt két óra'],
  ['9:50-kor', 'tíz óra előtt tíz perccel'],
  ['0:00-kor', 'éjfélkor'],
])('the clock counts towards the next hour: %s', (digits, words) => {
  expect(ways(digits)).toContain(words);
});

test.each([
  ['1921-ban', '1921-ben'],
  ['5-val', '5-tel'],
  ['1956-es', '1956-os'],
  ['3-szer', '3-szor'],
  ['március 2-én', 'március 2-án'],
  ['március 1-én', 'március 1-jén'],
  ['1920-ben születtem', '1920-ban'],
])('an ending that does not suit the sound is refused and mended: %s', (digits, mended) => {
  expect(sayNumber(digits)).toEqual({ problem: expect.stringContaining(mended), mended });
});

test.each([
  ['2027. február 29.', 'February 2027 has 28 days.'],
  ['2027. 13. 01.', 'There is no month 13.'],
  ['15.03.1848', 'A Hungarian date goes year, month, day.'],
  ['25:61', 'No clock shows 25:61.'],
  ['1'.repeat(16), 'Numbers are spelt out up to 999,999,999,999,999.'],
])('what cannot be is named: %s', (digits, problem) => {
  expect(sayNumber(digits).problem).toBe(problem);
});

test.each([
  ['harminckilenc', '39'],
  ['ketezertizenketto', '2012'],
  ['kétezer tizenkét', '2012'],
  ['ötödiket', '5.-et'],
  ['tizennegyedikén', '14-én'],
  ['huszonkettedik', '22.'],
  ['háromnegyed ötkor', '4:45-kor'],
  ['fél három', '2:30'],
  ['este negyed nyolc', '19:15'],
  ['március tizenötödikén', 'március 15-én'],
  ['három egész tizennégy század', '3,14'],
  ['két és fél', '2,5'],
  ['másfél', '1,5'],
  ['egy egész öt század', '1,05'],
  ['éjfélkor', '0:00-kor'],
  ['mínusz húsz százalékkal', '-20%-kal'],
])('words go back to digits: %s', (words, digits) => {
  expect(sayNumber(words).digits).toBe(digits);
});

test.each([
  [
    { year: 1956, month: 10, day: 23 },
    '1956. október 23-án',
    'ezerkilencszázötvenhat október huszonharmadikán',
  ],
  [{ year: 1990, month: 1 }, '1990 januárjában', 'ezerkilencszázkilencven januárjában'],
  [{ year: 2002, month: 9 }, '2002 szeptemberében', 'kétezer-kettő szeptemberében'],
  [{ month: 4 }, 'áprilisban', 'áprilisban'],
  [{ year: 1921 }, '1921-ben', 'ezerkilencszázhuszonegyben'],
])('"when" is on a day but in a month or year: %j', (date, digits, words) => {
  expect([dateInDigits(date, 'when'), dateInWords(date, 'when')]).toEqual([digits, words]);
});

test('a time is said by the dial unless it is official', () => {
  const time = { hour: 18, minute: 30 };
  expect(timeInWords(time, { case: 'temporal' })).toBe('fél hétkor');
  expect(timeInWords(time, { official: true })).toBe('tizennyolc óra harminc perc');
});

const dates = fc
  .record({
    year: fc.integer({ min: 800, max: 2200 }),
    month: fc.integer({ min: 1, max: 12 }),
    day: fc.integer({ min: 1, max: 31 }),
  })
  .filter((date) => !dateProblem(date));
const times = fc.record({ hour: fc.nat(23), minute: fc.nat(59) });

test('every date reads back from its words and from its digits', () => {
  const uses = fc.constantFrom('nominative', 'when', 'ablative', 'terminative');
  fc.assert(
    fc.property(dates, uses, (date, use) => {
      const [digits, words] = [dateInDigits(date, use), dateInWords(date, use)];
      expect(wordsToDigits(words)).toBe(digits);
      expect(ways(digits)).toEqual([words]);
    }),
  );
});

test('every way of saying a time reads back to it', () => {
  fc.assert(
    fc.property(times, (time) => {
      for (const words of allSpoken(timeWays(time))) {
        // Bare numbers are a time only in context.
        if (!/óra|perc|fél|negyed|dél/.test(words)) continue;
        expect([...readTimeWords(words)].map((each) => each.time)).toContainEqual(time);
      }
    }),
    { numRuns: 30 },
  );
});

test('the speller accepts the words of dates and times', async () => {
  const words = [
    ...fc
      .sample(dates, 100)
      .flatMap((date) => [date, { ...date, day: null }])
      .map((date) => dateInWords(date, 'when')),
    ...fc
      .sample(times, 100)
      .flatMap(({ hour, minute }) => ways(`${hour}:${String(minute).padStart(2, '0')}-kor`)),
  ];
  expect(await misspelt(words)).toEqual([]);
});

test('no input throws', () => {
  const pieces = fc.constantFrom(
    ...'0 1 12 2027 . , : / - % ben én fél két ezer óra X márc'.split(' '),
    ' ',
  );
  const texts = fc.oneof(
    fc.string(),
    fc.array(pieces, { maxLength: 7 }).map((each) => each.join('')),
  );
  fc.assert(
    fc.property(texts, (text) => {
      const said = sayNumber(text);
      expect(said === null || !!said.problem || said.words.length > 0).toBe(true);
    }),
    { numRuns: 1000 },
  );
});
