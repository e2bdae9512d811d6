import { applyResets, rebuildStats } from '../storage/attempts.js';
import { keepAside, readKeptAside, releaseKeptAside } from '../storage/keptAside.js';
import { getRecords, keyFieldOf, putRecords, RECORD_TYPES } from '../storage/records.js';
import { decode } from './format.js';
import { askForMending } from './mend.js';

const RANKED_BY = ['updatedAt', 'moves', 'deleted', 'deviceId'];

/** Of two versions of a record, the newest wins, then a deletion, then the higher device id. */
function beats(record, other) {
  const decider = RANKED_BY.find((name) => record[name] !== other[name]);
  if (decider) return record[decider] > other[decider];
  // A backup restored to a second phone copies the device id, so even that can tie.
  return JSON.stringify(record) > JSON.stringify(other);
}

/** The records that beat what is stored, and what they replace. */
async function winnersAmong(tx, type, records) {
  const keyField = keyFieldOf(type);
  const stored = await getRecords(
    tx,
    type,
    records.map((record) => record[keyField]),
  );
  const winners = new Map();
  for (const record of records) {
    const key = record[keyField];
    const rival = winners.get(key) ?? stored.get(key);
    if (!rival || beats(record, rival)) winners.set(key, record);
  }
  return {
    winners: [...winners.values()],
    replaced: [...winners.keys()].flatMap((key) => stored.get(key) ?? []),
  };
}

async function notYetReset(tx, attempts) {
  const resets = await tx.all('SELECT generation, resetAt FROM historyResets');
  return attempts.filter(
    ({ generation, answeredAt }) =>
      !resets.some((reset) => generation < reset.generation && answeredAt <= reset.resetAt),
  );
}

async function mergeType(tx, type, records) {
  const offered = type === 'attempt' ? await notYetReset(tx, records) : records;
  const { winners, replaced } = await winnersAmong(tx, type, offered);
  if (winners.length === 0) return;
  await putRecords(tx, type, winners);
  await askForMending(tx);
  if (type === 'historyReset') await applyResets(tx);
  if (type === 'attempt') {
    await rebuildStats(
      tx,
      [...winners, ...replaced].map((attempt) => attempt.questionKey),
    );
  }
}

async function mergeChanges(tx, changes) {
  for (const type of Object.keys(RECORD_TYPES)) {
    const records = changes.filter((change) => change?.type === type).map(({ record }) => record);
    if (records.length > 0) await mergeType(tx, type, records);
  }
}

/** Applies pulled lines. The outcome is the same in any order, however often a line comes. */
export async function mergeLines(tx, lines) {
  const changes = lines.map(decode);
  await mergeChanges(tx, changes);
  const unread = lines.filter((_, index) => !changes[index]);
  if (unread.length > 0) await keepAside(tx, unread);
}

/** Applies those of the next kept-aside lines that can be read by now. Gives null at the end. */
export async function retryKeptAside(tx, afterPosition, limit) {
  const rows = await readKeptAside(tx, afterPosition, limit);
  if (rows.length === 0) return null;
  const changes = rows.map((row) => decode(row.line));
  await mergeChanges(tx, changes);
  await releaseKeptAside(
    tx,
    rows.filter((_, index) => changes[index]).map((row) => row.position),
  );
  return rows.at(-1).position;
}
