import { RECORD_TYPES } from '../storage/recordTypes.js';

// A record travels as one line of JSON: [its type's version, type, ...its fields in order].

const END_OF_9999 = 253_402_300_800_000;

const KINDS = {
  string: (value) => typeof value === 'string',
  boolean: (value) => typeof value === 'boolean',
  number: Number.isFinite,
  integer: (value) => Number.isInteger(value) && value >= 0 && value < END_OF_9999,
  // Some engines read 30 February as 2 March, so the date must also read back the same.
  date: (value) => KINDS.string(value) && new Date(value).toJSON()?.slice(0, 10) === value,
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

/** Written in the earliest version that holds the record, so that most releases can read it. */
export function encode({ type, record }, types = RECORD_TYPES) {
  const { names, lengths } = types[type];
  const values = names.map((name) => record[name] ?? null);
  const index = lengths.findIndex((length) => values.slice(length).every((one) => one === null));
  return JSON.stringify([index + 1, type, ...values.slice(0, lengths[index])]);
}

/** `{ type, record }`, or null for a line that is damaged or comes from a newer release. */
export function decode(line, types = RECORD_TYPES) {
  const [version, type, ...values] = arrayIn(line) ?? [];
  if (!Number.isInteger(version) || !KINDS.string(type) || !Object.hasOwn(types, type)) return null;
  const { names, fields, lengths, isValid } = types[type];
  if (values.length !== lengths[version - 1] || values[0] === '') return null;
  const record = {};
  names.forEach((name, index) => (record[name] = values[index] ?? null));
  const isWellFormed = names.every((name) => fits(record[name], fields[name]));
  return isWellFormed && isValid(record) ? { type, record } : null;
}

/** Whether a line's type, or its version of that type, is one that this release does not have. */
export function isNewer(line) {
  const [version, type] = arrayIn(line) ?? [];
  if (!Number.isInteger(version) || !KINDS.string(type)) return false;
  return !Object.hasOwn(RECORD_TYPES, type) || version > RECORD_TYPES[type].lengths.length;
}
