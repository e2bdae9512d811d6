import { statOf } from '../learning/scoring.js';
import { putRecords, recordFrom, replaceRows, saveRecords } from './records.js';

export const currentGeneration = async (tx) =>
  (await tx.first('SELECT coalesce(max(generation), 0) AS value FROM historyResets')).value;

/** Works the stats of these questions out again from their attempts. */
export async function rebuildStats(tx, questionKeys) {
  const keys = JSON.stringify(questionKeys);
  const rows = await tx.all(
    `SELECT questionKey, group_concat(correct, '' ORDER BY answeredAt, id) AS answers FROM attempts
     WHERE questionKey IN (SELECT value FROM json_each(?)) GROUP BY questionKey`,
    keys,
  );
  const stats = rows.map(({ questionKey, answers }) => {
    const { wrongCount, rightStreak, weight } = statOf([...answers].map((bit) => bit === '1'));
    return [questionKey, wrongCount, rightStreak, weight];
  });
  await tx.run(
    'DELETE FROM questionStats WHERE questionKey IN (SELECT value FROM json_each(?))',
    keys,
  );
  await replaceRows(
    tx,
    'questionStats',
    ['questionKey', 'wrongCount', 'rightStreak', 'weight'],
    stats,
  );
}

/** Leaves the stats of these questions for later, so that a long history is counted only once. */
export const markStale = (tx, questionKeys) =>
  tx.run(
    'INSERT OR IGNORE INTO staleStats SELECT value FROM json_each(?)',
    JSON.stringify(questionKeys),
  );

/** Rebuilds up to `limit` of the stats that were left for later, and gives their number. */
export async function rebuildStaleStats(tx, limit) {
  const rows = await tx.all('SELECT questionKey FROM staleStats ORDER BY 1 LIMIT ?', limit);
  if (rows.length === 0) return 0;
  const keys = rows.map((row) => row.questionKey);
  await rebuildStats(tx, keys);
  await tx.run('DELETE FROM staleStats WHERE questionKey <= ?', keys.at(-1));
  tx.changed.add('attempt');
  return keys.length;
}

export async function saveAttempt(tx, { id, questionKey, correct, sessionId }) {
  // The order of a question's answers decides its weight, so it must survive a clock set back.
  const { latest } = await tx.first(
    'SELECT coalesce(max(answeredAt), 0) AS latest FROM attempts WHERE questionKey = ?',
    questionKey,
  );
  const answeredAt = Math.max(tx.now(), latest + 1);
  const generation = await currentGeneration(tx);
  await saveRecords(tx, 'attempt', [
    { id, questionKey, correct, answeredAt, sessionId, generation },
  ]);
  await rebuildStats(tx, [questionKey]);
}

/** The weights above the default of 1 among questions whose key starts with `prefix`, by key. */
export async function readWeights(tx, prefix = '') {
  const { weights } = await tx.first(
    `SELECT json_group_array(json_array(questionKey, weight)) AS weights FROM questionStats
     WHERE questionKey >= ?1 AND questionKey < ?1 || char(0x10FFFF) AND weight > 1`,
    prefix,
  );
  return new Map(JSON.parse(weights));
}

// A reset covers the answers given before it, on a device that had not heard of it. An answer from
// a device that had is kept, however slow its clock.
const COVERED = `EXISTS (SELECT 1 FROM historyResets AS reset
  WHERE attempts.generation < reset.generation AND attempts.answeredAt <= reset.resetAt)`;

/** The stored answers that a reset covers. */
export const readCovered = async (tx) =>
  (await tx.all(`SELECT * FROM attempts WHERE ${COVERED}`)).map((row) =>
    recordFrom('attempt', row),
  );

/** These answers, which need not be stored, as those that a reset `covered` and those it `spared`. */
export async function splitByReset(tx, attempts) {
  if ((await currentGeneration(tx)) === 0) return { covered: [], spared: attempts };
  const { places } = await tx.first(
    `SELECT json_group_array(key) AS places FROM (
       SELECT key, value ->> 0 AS generation, value ->> 1 AS answeredAt FROM json_each(?)
     ) AS attempts WHERE ${COVERED}`,
    JSON.stringify(attempts.map(({ generation, answeredAt }) => [generation, answeredAt])),
  );
  const covered = new Set(JSON.parse(places).map((place) => attempts[place]));
  return { covered: [...covered], spared: attempts.filter((attempt) => !covered.has(attempt)) };
}

/** Removes the answers that a reset covers. */
export async function applyResets(tx) {
  if (!(await tx.first(`SELECT 1 FROM attempts WHERE ${COVERED} LIMIT 1`))) return;
  // Few answers outlive a reset, and emptying a table is far quicker than deleting row by row.
  const kept = await tx.all(`SELECT * FROM attempts WHERE NOT ${COVERED}`);
  await tx.run('DELETE FROM attempts');
  await tx.run('DELETE FROM questionStats');
  await putRecords(tx, 'attempt', kept);
  await tx.run(`DELETE FROM outbox WHERE type = 'attempt' AND id NOT IN (SELECT id FROM attempts)`);
  await rebuildStats(
    tx,
    kept.map((attempt) => attempt.questionKey),
  );
}

export async function resetHistory(tx) {
  const { latest } = await tx.first('SELECT coalesce(max(answeredAt), 0) AS latest FROM attempts');
  const generation = (await currentGeneration(tx)) + 1;
  const resetAt = Math.max(tx.now(), latest);
  await saveRecords(tx, 'historyReset', [{ id: tx.newId(), generation, resetAt }]);
  await applyResets(tx);
}
