import { nounCell } from '../nouns/index.js';
import { fold, normalise, tidy } from '../text.js';
import { beforeNoun } from './cardinals.js';
import {
  dateInDigits,
  dateInEnglish,
  dateInWords,
  dateProblem,
  monthNamed,
  MONTHS,
} from './dates.js';
import { readDigits } from './inDigits.js';
import { wordsToDigits } from './inWords.js';
import { spellOut } from './speech.js';
import { allSpoken, spoken, wayFor } from './ways.js';

const LONGEST = 2000;
const WITH_ENDING = /\d[.%]?-\p{L}+/u;
const MONTH_AND_DAY = /^(\d{1,2}|[IVX]{1,4})\. ?(\d{1,2})(\.|-j?[áé]n)$/;

/** A number as a kind of numeral in a case: (1921, { case: 'inessive' }), (3, { kind: 'times' }). */
export const numberInWords = (number, { kind = 'cardinal', ...cell } = {}) =>
  spoken(wayFor(number), { kind, cell: nounCell(cell) });

/** A bare number that ends in kettő has its form before a noun too. */
function waysOf({ type, ways, uses: [use] }) {
  const words = allSpoken(ways, use);
  const counts = type === 'amount' && ways[0].number !== null && use.kind === 'cardinal';
  return counts ? [...new Set([...words, ...words.map(beforeNoun)])] : words;
}

/** Words as they are spelt, or else without their accents, hyphens and spaces. */
function digitsFor(text) {
  const words = normalise(text).replace(/(^|[^ieé])k[eé]t$/, '$1kettő');
  return (
    wordsToDigits(words) ??
    wordsToDigits(words, { blind: true }) ??
    wordsToDigits(words.replaceAll(' ', ''), { blind: true })
  );
}

/** Alone, 10.23. and 10.23-án are a date, though 10.23 is a time. */
const withMonthNamed = (text) =>
  text.replace(MONTH_AND_DAY, (all, written, day, ending) => {
    const month = monthNamed(written);
    const isDate = month && !dateProblem({ month, day: Number(day) });
    return isDate ? `${MONTHS[month - 1]} ${Number(day)}${ending}` : all;
  });

/** A month of a year, plain or with its "in": 1990. május, 1990 májusában. */
function sayMonth(text) {
  const [, year, word] = /^([1-9]\d{3})\.? (\p{L}+)$/u.exec(text) ?? [];
  const month = word && MONTHS.findIndex((name) => fold(word).startsWith(fold(name))) + 1;
  if (!month) return null;
  const date = { year: Number(year), month };
  const isTyped = (use) => fold(dateInDigits(date, use)).endsWith(` ${fold(word)}`);
  const use = ['nominative', 'when'].find(isTyped);
  if (!use) return null;
  const english = `${use === 'when' ? 'in ' : ''}${dateInEnglish(date)}`;
  return {
    type: 'date',
    digits: dateInDigits(date, use),
    english,
    words: [dateInWords(date, use)],
  };
}

function refusal({ problem, mended }) {
  return { problem: mended ? `${problem} Write ${mended}.` : problem, mended: mended ?? null };
}

/** A sentence is spelt out whole, unless one of its numbers has the wrong ending. */
function saySentence(text) {
  const faulty = text
    .split(' ')
    .filter((word) => WITH_ENDING.test(word))
    .map((word) => readDigits(word.replace(/^[^\d]+|[^\p{L}]+$/gu, '')))
    .find((each) => each?.problem);
  if (faulty) return refusal(faulty);
  const words = spellOut(text);
  return words === text ? null : { type: 'text', digits: text, english: null, words: [words] };
}

/**
 * A number, date or time, in digits or in words, as { type, digits, english, words }, where `words`
 * has each way of saying it. One that cannot be right gives { problem, mended }, and any other
 * text null.
 */
export function sayNumber(input) {
  if (input.length > LONGEST) return { problem: `Give at most ${LONGEST} characters.` };
  // An ending may come after a dash, a space or nothing: 1921–ben, 1921ben.
  const text = tidy(input).replace(/^(\d+)(?: ?[-–‑] ?)?(\p{L}{1,3})$/u, (all, number, ending) =>
    readDigits(all)?.uses ? all : `${number}-${ending}`,
  );
  const digits = /\d|^[IVXLCDM]+(?:\.|$)/.test(text) ? withMonthNamed(text) : digitsFor(text);
  const expression = digits && readDigits(digits);
  if (!expression) return sayMonth(text) ?? saySentence(digits ?? text);
  if (expression.problem) return refusal(expression);
  return { type: expression.type, digits, english: expression.english, words: waysOf(expression) };
}
