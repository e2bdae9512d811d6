import { applyResets, HISTORY_TYPES, splitByReset } from '../storage/attempts.js';
import { keepAside, readKeptAside, releaseKeptAside } from '../storage/keptAside.js';
import { getRecords, putRecords } from '../storage/records.js';
import { RECORD_TYPES } from '../storage/recordTypes.js';
import { markStale } from '../storage/stats.js';
import { decode } from './format.js';
import { askForMending } from './mend.js';

function beats(record, other, rankedBy) {
  const decider = rankedBy.find((name) => record[name] !== other[name]);
  if (decider) return record[decider] > other[decider];
  // A backup restored to a second phone copies the device id, so even that can tie.
  return JSON.stringify(record) > JSON.stringify(other);
}

/** The records that beat what is stored, and what they replace. */
async function winnersAmong(tx, type, records) {
  const { keyField, rankedBy } = RECORD_TYPES[type];
  const stored = await getRecords(
    tx,
    type,
    records.map((record) => record[keyField]),
  );
  const winners = new Map();
  for (const record of records) {
    const key = record[keyField];
    const rival = winners.get(key) ?? stored.get(key);
    if (!rival || beats(record, rival, rankedBy)) winners.set(key, record);
  }
  return {
    winners: [...winners.values()],
    replaced: [...winners.keys()].flatMap((key) => stored.get(key) ?? []),
  };
}

/** Stores, by `put`, those of the records that beat what is stored. `mendSome` is due afterwards. */
export async function mergeRecords(tx, type, records, put = putRecords) {
  const isHistory = HISTORY_TYPES.includes(type);
  const offered = isHistory ? (await splitByReset(tx, type, records)).spared : records;
  const { winners, replaced } = await winnersAmong(tx, type, offered);
  if (winners.length === 0) return;
  await put(tx, type, winners);
  await askForMending(tx);
  if (type === 'historyReset') await applyResets(tx);
  if (isHistory) {
    await markStale(
      tx,
      [...winners, ...replaced].map((record) => record.questionKey),
    );
  }
}

/** Applies the lines that can be read, type by type, and gives the others. */
async function applyReadable(tx, lines, merge) {
  const changes = lines.map((line) => decode(line));
  for (const type of Object.keys(RECORD_TYPES)) {
    const records = changes.filter((change) => change?.type === type).map(({ record }) => record);
    if (records.length > 0) await merge(tx, type, records);
  }
  return lines.filter((_, index) => !changes[index]);
}

/** Applies lines. The outcome is the same in any order, however often a line comes. */
export async function mergeLines(tx, lines, merge = mergeRecords) {
  const unread = await applyReadable(tx, lines, merge);
  if (unread.length > 0) await keepAside(tx, unread);
}

/** Applies those of the next kept-aside lines that can be read by now. Gives null at the end. */
export async function retryKeptAside(tx, afterPosition, limit) {
  const rows = await readKeptAside(tx, afterPosition, limit);
  if (rows.length === 0) return null;
  const lines = rows.map((row) => row.line);
  const unread = new Set(await applyReadable(tx, lines, mergeRecords));
  await releaseKeptAside(
    tx,
    rows.filter((row) => !unread.has(row.line)).map((row) => row.position),
  );
  return rows.at(-1).position;
}
