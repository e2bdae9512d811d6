// Whole numbers in words. Endings touch only the last word, so a number is a lead and that word.

export const LARGEST = 999_999_999_999_999;

const ONES = ['nulla', 'egy', 'kettő', 'három', 'négy', 'öt', 'hat', 'hét', 'nyolc', 'kilenc'];
const TENS = 'tíz húsz harminc negyven ötven hatvan hetven nyolcvan kilencven'.split(' ');
const TENS_BEFORE_ONES = ['tizen', 'huszon', ...TENS.slice(2)];
const SCALES = [
  [1e12, 'billió'],
  [1e9, 'milliárd'],
  [1e6, 'millió'],
  [1e3, 'ezer'],
  [1, null],
];
const LAST_WITHOUT_HYPHENS = 2000;

/** The value of each word that numbers are made of. */
export const VALUES = new Map([
  ...ONES.map((word, value) => [word, value]),
  ...[TENS, TENS_BEFORE_ONES].flatMap((words) => words.map((word, at) => [word, (at + 1) * 10])),
  ...SCALES.filter(([, word]) => word).map(([value, word]) => [word, value]),
  ['két', 2],
  ['száz', 100],
]);

// Where egy stands before száz and ezer, and how 2 multiplies.
const USUAL = { leadingOne: false, innerOne: false, two: 'két' };
const WITH_INNER_ONE = { ...USUAL, innerOne: true };
// Banks and forms spell everything out, so that nothing is misheard: egyezer, kettőszáz.
const ON_FORMS = [
  { leadingOne: true, innerOne: true, two: 'két' },
  { leadingOne: true, innerOne: true, two: 'kettő' },
  { ...USUAL, two: 'kettő' },
];

function wordsOf(number, { leadingOne, innerOne, two }) {
  const words = [];
  const saysOne = () => (words.length === 0 ? leadingOne : innerOne);
  for (const [scale, name] of SCALES) {
    const group = Math.floor(number / scale) % 1000;
    if (group === 0) continue;
    if (words.length > 0 && number > LAST_WITHOUT_HYPHENS) words.push('-');
    const [hundreds, tens, ones] = [
      Math.floor(group / 100),
      Math.floor(group / 10) % 10,
      group % 10,
    ];
    const isBareThousand = group === 1 && name === 'ezer' && !saysOne();
    if (hundreds > 1 || (hundreds === 1 && saysOne()))
      words.push(hundreds === 2 ? two : ONES[hundreds]);
    if (hundreds > 0) words.push('száz');
    if (tens > 0) words.push((ones > 0 ? TENS_BEFORE_ONES : TENS)[tens - 1]);
    if (ones > 0 && !isBareThousand) words.push(ones === 2 && name ? two : ONES[ones]);
    if (name) words.push(name);
  }
  return words.length > 0 ? words : [ONES[0]];
}

export const isSpellable = (number) => Number.isInteger(number) && number >= 0 && number <= LARGEST;

/** 2012 is { lead: 'kétezer-tizen', last: 'kettő' }. */
export function splitCardinal(number, style = USUAL) {
  if (!isSpellable(number)) throw new RangeError(`${number} is no whole number up to ${LARGEST}`);
  const words = wordsOf(number, style);
  const last = words.pop();
  return { lead: words.join(''), last };
}

const leadsIn = (styles, number) => [
  ...new Set(styles.map((style) => splitCardinal(number, style).lead)),
];

/** The leads of everyday speech, the usual one first: ezer(száz), ezeregy(száz). */
export const usualLeads = (number) => leadsIn([USUAL, WITH_INNER_ONE], number);

/** Every lead that is right. */
export const allLeads = (number) => leadsIn([USUAL, WITH_INNER_ONE, ...ON_FORMS], number);

/** The number as it is said alone: tizenkettő. */
export function cardinal(number) {
  const { lead, last } = splitCardinal(number);
  return lead + last;
}

/** A final kettő is két before what it counts: tizenkét év. */
export const beforeNoun = (words) => words.replace(/kettő$/, 'két');

export const counting = (number) => beforeNoun(cardinal(number));

// Adjectives of measure, perhaps with an ending: éves, évesen, szobás.
const MEASURE =
  /^(?:éves|hónapos|hetes|napos|órás|perces|szobás|emeletes|szintes|gyermekes|gyerekes|tagú|fős|méteres|literes|kilós|forintos|eurós|dolláros|oldalas|részes)/;

/** A number and what it counts. A one-word number joins a measure: húszéves, huszonegy éves. */
export function counted(number, word) {
  const isOneWord = splitCardinal(number).lead === '';
  return counting(number) + (isOneWord && MEASURE.test(word) ? '' : ' ') + word;
}
