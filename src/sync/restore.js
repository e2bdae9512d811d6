import {
  currentGeneration,
  HISTORY_TYPES,
  readCovered,
  splitByReset,
} from '../storage/attempts.js';
import { getRecords, readRecordsAfter, saveRecords, shareRecords } from '../storage/records.js';
import { RECORD_TYPES } from '../storage/recordTypes.js';
import { unitedAmong } from '../storage/twins.js';
import { inBatches, LINES_AT_ONCE } from './batches.js';
import { encode } from './format.js';
import { askForMending, mendSome } from './mend.js';
import { mergeLines, mergeRecords } from './merge.js';

// A restore merges as a pull does, but passes on what it changes, removes nothing, and brings back
// what has been deleted or reset.

/** Every record on the device as a line, for a backup. */
export async function readAllLines(tx) {
  const batches = [];
  for (const [type, { keyField }] of Object.entries(RECORD_TYPES)) {
    let key = '';
    while (key !== undefined) {
      const records = await readRecordsAfter(tx, type, key, LINES_AT_ONCE);
      batches.push(records.map((record) => encode({ type, record })));
      key = records.at(-1)?.[keyField];
    }
  }
  return batches.flat();
}

/** Answers or tallies, as if they came after every reset so far. */
async function pastResets(tx, records) {
  const generation = await currentGeneration(tx);
  return records.map((record) => ({ ...record, generation }));
}

async function restoreHistory(tx, type, records) {
  const { keyField } = RECORD_TYPES[type];
  const { covered, spared } = await splitByReset(tx, type, records);
  const back = await getRecords(
    tx,
    type,
    covered.map((record) => record[keyField]),
  );
  const gone = covered.filter((record) => !back.has(record[keyField]));
  await mergeRecords(tx, type, [...spared, ...(await pastResets(tx, gone))], shareRecords);
}

async function shareSparingHistory(tx, resetType, resets) {
  await shareRecords(tx, resetType, resets);
  for (const type of HISTORY_TYPES) {
    await shareRecords(tx, type, await pastResets(tx, await readCovered(tx, type)));
  }
}

/** A record that is live on either side ends up live, as its newest version has it. */
async function restoreDeletable(tx, type, records) {
  const { keyField } = RECORD_TYPES[type];
  const keysOf = (some) => some.map((record) => record[keyField]);
  const before = await getRecords(tx, type, keysOf(records));
  const live = keysOf([...records, ...before.values()].filter((record) => !record.deleted));
  await mergeRecords(tx, type, records, shareRecords);
  const gone = [...(await getRecords(tx, type, live)).values()].filter(({ deleted }) => deleted);
  const united = await unitedAmong(tx, keysOf(gone));
  const revived = gone
    .filter((record) => !united.has(record[keyField]))
    .map((record) => ({ ...record, deleted: false }));
  if (revived.length === 0) return;
  await saveRecords(tx, type, revived);
  await askForMending(tx);
}

function restoreRecords(tx, type, records) {
  if (HISTORY_TYPES.includes(type)) return restoreHistory(tx, type, records);
  if (type === 'historyReset') return mergeRecords(tx, type, records, shareSparingHistory);
  if (RECORD_TYPES[type].fields.deleted) return restoreDeletable(tx, type, records);
  return mergeRecords(tx, type, records, shareRecords);
}

/**
 * Restores a backup's lines, telling `onProgress` the share done. Doing it again changes nothing.
 * It is one transaction, since each commit would write most of a long history's indexes anew.
 */
export const restoreLines = (store, lines, onProgress = () => {}) =>
  store.write(async (tx) => {
    const batches = inBatches(lines, LINES_AT_ONCE);
    for (const [index, batch] of batches.entries()) {
      await mergeLines(tx, batch, restoreRecords);
      onProgress((index + 1) / batches.length);
    }
    while (await mendSome(tx));
  });
