// Spells out the numbers in running text, which voices otherwise read with the wrong endings.

import { isVowel } from '../sounds.js';
import { capitalise, fold, tidy } from '../text.js';
import { AMOUNT } from './amounts.js';
import { beforeNoun, cardinal, counted } from './cardinals.js';
import { MONTHS } from './dates.js';
import { DATES, readDigits } from './inDigits.js';
import { spoken } from './ways.js';

const ENDING = '(?:\\.?-\\p{L}+|\\.)?';
// Saves trying every word before a number as a month.
const MONTH_START =
  '(?=(?:\\d{3,4}\\.? ?)?(?:[Jj][auú]|[Ff]eb|[Mm][aá][rj]|[AaÁá][pu]|[Ss]z|[Oo]k|[Nn]o|[Dd]e))';
// Tried in this order at each place where a number may begin.
const SHAPES = [
  DATES[0],
  MONTH_START + DATES[1],
  '\\d{1,2}[:.]\\d\\d(?![\\d%]|[.,]\\d)',
  `[-−+]?${AMOUNT}`,
  '[IVXL]+(?=\\.)',
].map((shape) => new RegExp(shape + ENDING, 'uy'));
const TELEPHONE = /(?:\+\d{1,3}|06)(?:[ /-]\d{1,4}){3,5}(?!\d)/y;
const GOES_ON = /^(?:[,)]| \p{Ll})/u;
const LOOK_AHEAD = 40;
const MAY_BEGIN = /[\p{L}\d]+|[-−+](?=\d)/gu;
// After these a number counts nothing, and so stays kettő.
const NO_NOUN =
  /^(?:a|az|és|vagy|meg|de|is|sem|nem|volt|van|lesz|óta|után|előtt|között|közül|körül|alatt|felett|fölött|helyett|plusz|mínusz|per)$/;
const FIRST_YEAR = 1000;
const LAST_YEAR = 2100;

const digitByDigit = (digits) => [...digits].map((digit) => cardinal(Number(digit))).join(' ');

const isMonth = (word) => MONTHS.some((month) => fold(word).startsWith(fold(month).slice(0, 4)));

/** Whether the full stop after a number makes an ordinal, and ends neither a sentence nor a year. */
function makesOrdinal(token, before, after) {
  if (/^\d{3,4}\.$/.test(token) && isMonth(after)) return false;
  return GOES_ON.test(after) || /(?:^| )az? $/i.test(before) || /^[IVXL]/.test(token);
}

/** Before what it counts, kettő is két, and a number of one word joins a measure. */
function sayAmount({ value, ways, digits }, words, after) {
  const [, range, next] = /^([-–]\d+)? (\p{Ll}+)/u.exec(after) ?? [];
  const isYear = /^\d+$/.test(digits) && value >= FIRST_YEAR && value <= LAST_YEAR;
  if (isYear || !next || NO_NOUN.test(next)) return { words };
  const joins = !range && ways[0].number !== null && !counted(value, next).includes(' ');
  return { words: beforeNoun(words), joins };
}

/** One token as { words, joins }, or null if it is no number. */
function sayToken(token, before, after) {
  const hasStop = token.endsWith('.');
  const isOrdinal = /^(?:\d+|[IVXL]+)\.$/.test(token) && makesOrdinal(token, before, after);
  const bare = hasStop && !isOrdinal ? token.slice(0, -1) : token;
  const expression = readDigits(bare);
  if (!expression?.uses) return null;
  const words = expression.ways.map((way) => spoken(way, expression.uses[0])).find(Boolean);
  if (hasStop) {
    const goesOn = GOES_ON.test(after) || (isOrdinal && /^ \p{L}/u.test(after));
    return { words: goesOn ? words : `${words}.` };
  }
  const isBare = expression.type === 'amount' && bare === expression.digits;
  return isBare ? sayAmount(expression, words, after) : { words };
}

/** The digits of what is no expression, such as a code, a telephone number or a wrong ending. */
function sayAnyway(text) {
  const sayDigits = (digits) =>
    /^[1-9]\d{0,14}$/.test(digits) ? cardinal(Number(digits)) : digitByDigit(digits);
  return tidy(text.replace(/\d+/g, (digits) => ` ${sayDigits(digits)} `).replace('+', 'plusz'));
}

function matchAt(pattern, text, at) {
  pattern.lastIndex = at;
  return pattern.exec(text)?.[0];
}

/** The number at this place in the text as { words, end }, or null. */
function sayAt(text, at, word) {
  const before = text.slice(Math.max(0, at - 4), at);
  if (/^[-−+]$/.test(word) && /[\p{L}\d.]$/u.test(before)) return null;
  const telephone = matchAt(TELEPHONE, text, at);
  if (telephone)
    return { words: sayAnyway(telephone.replace(/[-/]/g, ' ')), end: at + telephone.length };
  for (const shape of SHAPES) {
    const token = matchAt(shape, text, at);
    if (!token) continue;
    const end = at + token.length;
    const after = text.slice(end, end + LOOK_AHEAD);
    const isWhole = token.endsWith('.') || !/^[\p{L}\d]/u.test(after);
    const said = isWhole && sayToken(token, before, after);
    if (!said) continue;
    const words = /^\p{Lu}\p{Ll}/u.test(token) ? capitalise(said.words) : said.words;
    return { words, end: said.joins ? end + 1 : end };
  }
  return /\d/.test(word) ? { words: sayAnyway(word), end: at + word.length } : null;
}

/** In 16.30 óráig the word only carries the time's ending, and is not said twice. */
const withoutHourWord = (text) =>
  text.replace(/(\d[:.]\d\d) ór[aá](kor|ig|tól|ra|)(?!\p{L})/gu, (_, time, ending) =>
    ending ? `${time}-${ending}` : time,
  );

/** Laws are cited as 4. §, which is said negyedik paragrafus. */
const withSectionWord = (text) => text.replace(/(\d\.) ?§(?:-(?=\p{L}))?/gu, '$1 paragrafus');

function spellLine(line) {
  if (!/\d|[IVXL]\./.test(line)) return line;
  const text = withSectionWord(withoutHourWord(tidy(line)));
  let [said, from] = ['', 0];
  for (const { 0: word, index } of text.matchAll(MAY_BEGIN)) {
    const number = index >= from && sayAt(text, index, word);
    if (!number) continue;
    said += text.slice(from, index) + number.words;
    from = number.end;
  }
  return said + text.slice(from);
}

/** The text with every number, date and time in words. Lines without one are left as they are. */
export const spellOut = (text) => text.split('\n').map(spellLine).join('\n');

/** 'a' or 'az', by the sound of what follows: az 5., a 11., az 1956-os, az I. */
export function articleFor(text) {
  return isVowel(spellOut(tidy(text).slice(0, LOOK_AHEAD))[0]?.toLowerCase()) ? 'az' : 'a';
}
