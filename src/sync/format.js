import { MAX_INTERVAL, MIN_EASE, RATINGS } from '../learning/scheduling.js';
import { validateWord } from '../learning/wordRules.js';
import { RECORD_TYPES } from '../storage/records.js';

// A record travels as one line of JSON: [format, type, ...its fields in order].
const FORMAT = 1;

const END_OF_9999 = 253_402_300_800_000;

const KINDS = {
  string: (value) => typeof value === 'string',
  boolean: (value) => typeof value === 'boolean',
  number: Number.isFinite,
  integer: (value) => Number.isInteger(value) && value >= 0 && value < END_OF_9999,
  // Some engines read 30 February as 2 March, so the date must also read back the same.
  date: (value) => KINDS.string(value) && new Date(value).toJSON()?.slice(0, 10) === value,
};

const MAKES_SENSE = {
  word: (word) =>
    ['custom', 'dictionary'].includes(word.source) &&
    Object.keys(validateWord(word).errors).length === 0,
  wordMerge: (merge) => merge.id !== merge.intoId,
  flashcard: (card) =>
    card.ease >= MIN_EASE &&
    card.intervalDays <= MAX_INTERVAL &&
    (card.lastRating === null || RATINGS.includes(card.lastRating)),
  rating: ({ rating }) => RATINGS.includes(rating),
  session: (session) =>
    ['lesson', 'drill', 'vocab'].includes(session.kind) &&
    session.score <= 100 &&
    (!session.passed || (session.endedAt !== null && session.activeDate !== null)),
};

const fits = (value, kind) =>
  kind.endsWith('?') ? value === null || KINDS[kind.slice(0, -1)](value) : KINDS[kind](value);

/** The array in a line of JSON, or null if the line holds anything else. */
export function arrayIn(line) {
  try {
    const value = JSON.parse(line);
    return Array.isArray(value) ? value : null;
  } catch {
    return null;
  }
}

export const encode = ({ type, record }) =>
  JSON.stringify([
    FORMAT,
    type,
    ...Object.keys(RECORD_TYPES[type].fields).map((name) => record[name]),
  ]);

/** `{ type, record }`, or null for a line that is damaged or comes from a newer release. */
export function decode(line) {
  const [format, type, ...values] = arrayIn(line) ?? [];
  if (format !== FORMAT || !Object.keys(RECORD_TYPES).includes(type)) return null;
  const fields = Object.entries(RECORD_TYPES[type].fields);
  const isWellFormed =
    values.length === fields.length &&
    values[0] !== '' &&
    fields.every(([, kind], index) => fits(values[index], kind));
  if (!isWellFormed) return null;
  const record = Object.fromEntries(fields.map(([name], index) => [name, values[index]]));
  return (MAKES_SENSE[type]?.(record) ?? true) ? { type, record } : null;
}
