import fc from 'fast-check';
import { analyse } from '../analyser/index.js';
import { CASES } from '../nouns/index.js';
import { LARGEST } from './cardinals.js';
import { numberInWords } from './index.js';
import { numberReadings } from './readings.js';
import { englishFor, KIND_NAMES } from './numerals.js';

const summary = ({ lemma, meaning, parts }) =>
  `${lemma}: ${meaning}: ${parts.map(({ text }) => text).join('+')}`;

test.each([
  ['harminckilenc', 'harminckilenc: 39: harminckilenc'],
  ['Hármat', 'három: 3: hárm+at'],
  ['tizenkét', 'tizenkét: 12: tizenkét'],
  ['tizennegyedikén', 'tizennegyedike: 14th: tizennegy+ediké+n'],
  ['hárman', 'hárman: 3 people, 3 of us, you or them: hárm+an'],
  ['kétharmada', 'kétharmad: 2/3: kétharmad+a'],
  ['millióval', 'millió: 1000000: millió+val'],
  ['kettőszáz', 'kettőszáz: 200: kettőszáz'],
  ['1921-ben', '1921: 1921: 1921-+ben'],
  ['14-én', '14.: 14th: 14-+é+n'],
  ['XIX.', 'XIX.: 19th: XIX.'],
])('a number is read with its meaning and parts: %s', (word, expected) => {
  expect(summary(numberReadings(word)[0])).toBe(expected);
});

test.each(
  'ház egyedül egyetem hatalom tizen hatvanben háromat tizenelső kétezertizenkettő egyegy 1921-ban 5-al 2-én 32-én IIII'.split(
    ' ',
  ),
)('%s is no number', (word) => {
  expect(numberReadings(word)).toEqual([]);
});

test.each([
  ['huszonkétszobás', 'huszonkét'],
  ['hetedrangúak', 'het'],
  ['tizenhétnapos', 'tizenhét'],
])('a compound may begin with a number: %s', (word, first) => {
  expect(analyse(word).map(({ parts }) => parts[0].text)).toContain(first);
});

test('the analyser reads digits and refuses their wrong endings', () => {
  expect(analyse('1921-ben')).toMatchObject([{ lemma: '1921', cell: { case: 'inessive' } }]);
  expect(analyse('1921-ban')).toEqual([]);
});

test('with no accents or hyphens, the reading has the right spelling', () => {
  const [{ text }] = numberReadings('ketezertizenkettoben', { blind: true });
  expect(text).toBe('kétezer-tizenkettőben');
});

test('every numeral reads back from its words and its digits, and its parts join up', () => {
  const numbers = fc.oneof(fc.nat(31), fc.nat(3000), fc.integer({ min: 0, max: LARGEST }));
  const cases = fc.constantFrom(...CASES.map(({ id }) => id));
  fc.assert(
    fc.property(numbers, fc.constantFrom(...KIND_NAMES), cases, (number, kind, caseId) => {
      const words =
        numberInWords(number, { kind, case: caseId }) ?? numberInWords(number, { kind });
      fc.pre(words !== null);
      const meaning = englishFor(number, kind);
      const reading = numberReadings(words).find((each) => each.meaning === meaning);
      expect(reading.parts.map(({ text }) => text).join('')).toBe(words);
      if (kind === 'fraction') return;
      const said = numberReadings(reading.number.digits).flatMap((each) => each.number.words);
      expect(said).toContain(words);
    }),
    { numRuns: 500 },
  );
});
