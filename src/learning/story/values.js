// Reads one field as it was typed or filed. A reader gives { value } or { problem }.

import { capitalise, fold, tidy } from '../../grammar/text.js';
import { readDate } from './dates.js';
import { LATIN, readPlace } from './places.js';

export const LONGEST_TEXT = 80;

const NAME = /^\p{L}[\p{L}\p{M} .'’-]*$/u;
const ANSWERS = { true: true, yes: true, false: false, no: false };
const LISTED_IN_FULL = 12;

export const isBlank = (raw) =>
  raw == null ||
  (typeof raw === 'object' ? Object.values(raw).every(isBlank) : tidy(String(raw)) === '');

function readText(raw) {
  const value = tidy(String(raw));
  return value.length > LONGEST_TEXT
    ? { problem: `Use up to ${LONGEST_TEXT} characters.` }
    : { value };
}

const WORD = /[\p{L}\p{M}]+/gu;
const NUMERAL = /^(?:II|III|IV)$/;

/** McDonald, Szűcs, III */
function withCapitals(word) {
  if (NUMERAL.test(word)) return word;
  return capitalise(word.toLowerCase()).replace(/^Mc(.)/, (_, next) => `Mc${next.toUpperCase()}`);
}

/** A name typed in small letters gets its capitals, and a word in a passport's capitals loses the rest. */
function readName(raw) {
  const { value, problem } = readText(raw);
  if (problem) return { problem };
  if (!NAME.test(value))
    return { problem: 'A name has only letters, spaces, hyphens and apostrophes.' };
  if (!LATIN.test(value)) return { problem: 'Use Latin letters, as your passport does.' };
  const needsMending = (word) => value === value.toLowerCase() || word === word.toUpperCase();
  return { value: value.replace(WORD, (word) => (needsMending(word) ? withCapitals(word) : word)) };
}

function readNumber(raw, { least, most }) {
  const value = Number(raw);
  const isRight = /^\d+$/.test(tidy(String(raw))) && value >= least && value <= most;
  return isRight ? { value } : { problem: `Give a whole number from ${least} to ${most}.` };
}

function readYesNo(raw) {
  const value = ANSWERS[fold(String(raw))];
  return typeof value === 'boolean' ? { value } : { problem: 'Say true or false.' };
}

const keyOf = (text) => fold(text).replace(/’/g, "'");

const namesOf = ({ value, label, names = [] }) => [value, label, ...names].map(keyOf);

/** The options with a word that begins so, those that begin so themselves first. */
export function findOptions(options, text) {
  const key = keyOf(text);
  const begins = (option) => namesOf(option).some((name) => name.startsWith(key));
  const holds = (option) => [...namesOf(option), fold(option.hu ?? '')].join(' ').includes(key);
  return [...options.filter(begins), ...options.filter((each) => !begins(each) && holds(each))];
}

function readOne(raw, field) {
  const options = field.options();
  const value =
    options.find((option) => option.value === raw) ??
    options.find((option) => namesOf(option).includes(keyOf(String(raw))));
  if (value) return { value };
  const near = options.length > LISTED_IN_FULL ? findOptions(options, String(raw)) : options;
  const hint = near.slice(0, LISTED_IN_FULL).map((option) => `"${option.value}"`);
  const advice = hint.length > 0 ? `Try ${hint.join(', ')}.` : 'Pick the nearest, or leave it out.';
  return { problem: `"${String(raw).slice(0, LONGEST_TEXT)}" is not listed. ${advice}` };
}

function readSeveral(raw, field) {
  const typed = [...new Set([raw].flat())].filter((each) => !isBlank(each));
  if (typed.length > field.most) return { problem: `Pick up to ${field.most}.` };
  const read = typed.map((each) => readOne(each, field));
  const failed = read.find(({ problem }) => problem);
  if (failed) return failed;
  const value = [...new Set(read.map((each) => each.value))];
  const sole = value.length > 1 && value.find(({ isSole }) => isSole);
  return sole ? { problem: `"${sole.value}" goes with nothing else.` } : { value };
}

const READERS = {
  name: readName,
  text: readText,
  number: readNumber,
  yesNo: readYesNo,
  one: readOne,
  several: readSeveral,
  place: readPlace,
  date: (raw, _, today) => readDate(raw, today),
  year: (raw, _, today) => readDate(raw, today),
};

/** The parts that a value of each type may have. */
const PARTS = {
  date: ['year', 'month', 'day'],
  year: ['year'],
  place: ['name', 'country', 'where'],
};

function fitsType(raw, type) {
  const isPlain = (value) => value === null || typeof value !== 'object';
  if (isPlain(raw)) return typeof raw !== 'boolean' || type === 'yesNo';
  if (Array.isArray(raw)) return type === 'several' && raw.every(isPlain);
  return Object.entries(raw).every(([key, part]) => PARTS[type]?.includes(key) && isPlain(part));
}

export function readValue(raw, field, today) {
  if (fitsType(raw, field.type)) return READERS[field.type](raw, field, today);
  const parts = PARTS[field.type] ? `, or its ${PARTS[field.type].join(', ')}` : '';
  return { problem: `Give ${field.type === 'several' ? 'a list of names' : 'one value'}${parts}.` };
}
