import { putRecords, recordFrom, saveRecords } from './records.js';
import { RECORD_TYPES } from './recordTypes.js';
import { remembered } from './remembered.js';
import { countAnswers, rebuildStats } from './stats.js';

export const currentGeneration = async (tx) =>
  (await tx.first('SELECT coalesce(max(generation), 0) AS value FROM historyResets')).value;

export async function saveAttempt(tx, { id, questionKey, correct, mistakeKind, sessionId }) {
  // The order of a question's answers decides its weight, so it must survive a clock set back.
  const [before] = await countAnswers(tx, [questionKey]);
  const answeredAt = Math.max(tx.now(), (before?.answeredAt ?? 0) + 1);
  const generation = await currentGeneration(tx);
  await saveRecords(tx, 'attempt', [
    { id, questionKey, correct, answeredAt, sessionId, generation },
  ]);
  if (!correct && mistakeKind) {
    await saveRecords(tx, 'mistake', [
      { id, questionKey, kind: mistakeKind, answeredAt, generation },
    ]);
  }
  await rebuildStats(tx, [questionKey]);
}

/** The weights above the default of 1 among questions whose key starts with `prefix`, by key. */
export const readWeights = remembered(async (tx, prefix = '') => {
  const { weights } = await tx.first(
    `SELECT json_group_array(json_array(questionKey, weight)) AS weights FROM questionStats
     WHERE questionKey >= ?1 AND questionKey < ?1 || char(0x10FFFF) AND weight > 1`,
    prefix,
  );
  return new Map(JSON.parse(weights));
});

// A reset covers the answers given before it, on a device that had not heard of it. An answer from
// a device that had is kept, however slow its clock. A tally goes if any of its answers may.
const ANSWERED_BEFORE = `EXISTS (SELECT 1 FROM historyResets AS reset
  WHERE history.generation < reset.generation AND history.answeredAt <= reset.resetAt)`;
const COVERED = {
  attempt: ANSWERED_BEFORE,
  mistake: ANSWERED_BEFORE,
  answerTally: 'history.generation < (SELECT coalesce(max(generation), 0) FROM historyResets)',
};

/** The types of record that a reset clears. */
export const HISTORY_TYPES = Object.keys(COVERED);

const coveredRows = (type) => `${RECORD_TYPES[type].table} AS history WHERE ${COVERED[type]}`;

/** The stored records that a reset covers. */
export const readCovered = async (tx, type) =>
  (await tx.all(`SELECT * FROM ${coveredRows(type)}`)).map((row) => recordFrom(type, row));

/** These records, which need not be stored, as those that a reset `covered` and those it `spared`. */
export async function splitByReset(tx, type, records) {
  if ((await currentGeneration(tx)) === 0) return { covered: [], spared: records };
  const { places } = await tx.first(
    `SELECT json_group_array(key) AS places FROM (
       SELECT key, value ->> 0 AS generation, value ->> 1 AS answeredAt FROM json_each(?)
     ) AS history WHERE ${COVERED[type]}`,
    JSON.stringify(records.map(({ generation, answeredAt }) => [generation, answeredAt])),
  );
  const covered = new Set(JSON.parse(places).map((place) => records[place]));
  return { covered: [...covered], spared: records.filter((record) => !covered.has(record)) };
}

/** Removes what a reset covers. */
export async function applyResets(tx) {
  await tx.run(`DELETE FROM ${coveredRows('mistake')}`);
  await tx.run(`DELETE FROM outbox WHERE type = 'mistake' AND id NOT IN (SELECT id FROM mistakes)`);
  const { changes } = await tx.run(`DELETE FROM ${coveredRows('answerTally')}`);
  if (changes === 0 && !(await tx.first(`SELECT 1 FROM ${coveredRows('attempt')} LIMIT 1`))) return;
  // Few answers outlive a reset, and emptying a table is far quicker than deleting row by row.
  const kept = await tx.all(`SELECT * FROM attempts AS history WHERE NOT ${COVERED.attempt}`);
  const tallies = await tx.all('SELECT questionKey FROM answerTallies');
  await tx.run('DELETE FROM attempts');
  await tx.run('DELETE FROM questionStats');
  await putRecords(tx, 'attempt', kept);
  await tx.run(`DELETE FROM outbox WHERE type = 'attempt' AND id NOT IN (SELECT id FROM attempts)`);
  await rebuildStats(
    tx,
    [...kept, ...tallies].map((row) => row.questionKey),
  );
}

export async function resetHistory(tx) {
  const { latest } = await tx.first('SELECT coalesce(max(answeredAt), 0) AS latest FROM attempts');
  const generation = (await currentGeneration(tx)) + 1;
  const resetAt = Math.max(tx.now(), latest);
  await saveRecords(tx, 'historyReset', [{ id: tx.newId(), generation, resetAt }]);
  await applyResets(tx);
}
