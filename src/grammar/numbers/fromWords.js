// From words to numbers: the pieces propose a value, and its spelling confirms it.

import { readAs } from '../analyser/readAs.js';
import { lettersOf } from '../keys.js';
import { filedAlong, filedUnder, newNode } from '../letterTree.js';
import { isBare } from '../nouns/cells.js';
import { withoutAccents } from '../text.js';
import { allLeads, beforeNoun, counting, isSpellable, splitCardinal, VALUES } from './cardinals.js';
import { numberWords } from './lastWords.js';
import { KIND_NAMES, numeral } from './numerals.js';
import { likeliestFirst } from './ways.js';

const OTHER_STEMS = { els: 1, elősz: 1, másod: 2, egg: 1, négg: 4, húss: 20 };
// Nothing that is said of one number is longer.
const LONGEST = 260;
// An ending can look like more of the number, but only briefly: öt-öt, het-ven-en.
const MOST_PROPOSALS = 3;

const VOWELS = { a: '[aá]', e: '[eé]', i: '[ií]', o: '[oóöő]', u: '[uú]' };

let known;

/** A tree of the stems as { stem, value }, and a pattern for any of them. */
function listStems() {
  const stems = new Map([...VALUES, ...Object.entries(OTHER_STEMS)]);
  for (const { word, label, fraction } of numberWords()) {
    for (const { stem } of [label, fraction]) stems.set(stem, VALUES.get(word));
  }
  const plain = new Map([...stems].map(([stem, value]) => [withoutAccents(stem), value]));
  const anyStem = [...plain.keys()].join('|').replace(/[aeiou]/g, (vowel) => VOWELS[vowel]);
  const tree = newNode();
  for (const [stem, value] of plain) filedUnder(tree, stem).push({ stem, value });
  return { tree, start: new RegExp(`^(?:${anyStem})`, 'i') };
}

/** One test, which nearly every other word fails. */
export const mayBeNumber = (word) => (known ??= listStems()).start.test(word);

/** The sum so far with one more word: a scale multiplies the group before it. */
function add({ total, group }, value) {
  if (value >= 1000) return { total: total + (group || 1) * value, group: 0 };
  return { total, group: value === 100 ? (group || 1) * 100 : group + value };
}

/**
 * The longest numbers that the word may begin with, as { number, at, before, own }. The last word
 * of each starts at `at` and has the value `own`, and `before` is the number up to there.
 */
function proposals(word) {
  if (word.length > LONGEST || !mayBeNumber(word)) return [];
  const { codes } = lettersOf(word);
  const found = [];
  let sum = { total: 0, group: 0 };
  for (let at = 0; ;) {
    const fits = filedAlong(known.tree, codes, at).reverse();
    if (fits.length === 0) return found.slice(0, MOST_PROPOSALS);
    for (const own of new Set(fits.map(({ value }) => value))) {
      const { total, group } = add(sum, own);
      const number = total + group;
      if (isSpellable(number)) found.unshift({ number, at, before: sum.total + sum.group, own });
    }
    sum = add(sum, fits[0].value);
    at += fits[0].stem.length;
    if (word[at] === '-') at += 1;
  }
}

const loosely = (text) => withoutAccents(text).replaceAll('-', '');

/** The right spelling of what stands before the last word. Without accents, hyphens may lack too. */
function confirmedLead(typed, leads, blind) {
  return leads.find((lead) => lead === typed || (blind && loosely(lead) === loosely(typed)));
}

// A word's last letters may change before an ending: hárm-at, eg-gyel, elsejé-n.
const steadyPart = ({ word, kind }) => word.slice(0, kind === 'cardinal' ? 1 : -2);

function readLast(rest, last, options) {
  if (!last) return [];
  const start = steadyPart(last);
  const mayBe = options?.blind
    ? withoutAccents(rest).startsWith(withoutAccents(start))
    : rest.startsWith(start);
  return mayBe ? readAs(rest, last.nominal, options) : [];
}

function wholeReadings(word, { number, at }, options) {
  const usual = splitCardinal(number);
  const typed = word.slice(0, at);
  // Alone, millió and milliárd need no egy.
  const isUsual = typed === usual.lead || at === 0;
  const lead = isUsual ? typed : confirmedLead(typed, allLeads(number), options?.blind);
  if (lead === undefined) return [];
  const rest = word.slice(at);
  return KIND_NAMES.flatMap((kind) => {
    const last = numeral(usual.last, kind, number);
    // Nobody owns a one: egyem and egyedül are other words.
    const isOne = number === 1 && kind === 'cardinal';
    const readings = readLast(rest, last, options).filter(({ cell }) => !isOne || isBare(cell));
    return readings.map((reading) => ({ number, kind, lead, numeral: last, reading }));
  });
}

/** kétharmad, háromnegyede */
function fractionReadings(word, { at, before, own }, options) {
  if (before === 0 || before >= own || own > 10) return [];
  const lead = confirmedLead(word.slice(0, at), [counting(before)], options?.blind);
  if (lead === undefined) return [];
  const last = numeral(splitCardinal(own).last, 'fraction', own);
  const found = { number: own, numerator: before, kind: 'fraction', lead, numeral: last };
  return readLast(word.slice(at), last, options).map((reading) => ({ ...found, reading }));
}

/**
 * A lower-case word as numbers: [{ number, kind, lead, numeral, reading, numerator }], where the
 * reading is that of the last word alone.
 */
export function readNumberWord(word, options) {
  const found = proposals(word).flatMap((proposal) => [
    ...wholeReadings(word, proposal, options),
    ...fractionReadings(word, proposal, options),
  ]);
  return likeliestFirst(found);
}

/** Where a cardinal, a fraction or an ordinal at the start of the word may end. */
export function numeralEnds(word) {
  const ends = proposals(word).flatMap(({ number, at }) => {
    const { last } = splitCardinal(number);
    const others = ['fraction', 'ordinal'].map((kind) => numeral(last, kind, number)?.word);
    return [beforeNoun(last), ...others].filter(Boolean).map(({ length }) => at + length);
  });
  return [...new Set(ends)];
}

/** The whole numbers that a word is or begins with, in any form and unconfirmed. */
export const numbersHinted = (word) => proposals(word).map(({ number }) => number);
