import { statOf } from '../learning/scoring.js';
import { getRecords, replaceRows } from './records.js';

const AMONG_KEYS = 'questionKey IN (SELECT value FROM json_each(?))';
const NO_ANSWERS = { bits: '', generation: Infinity, latest: 0, spanned: 0 };

/** The stored answers to each question, in order, and how many of them its tally spans. */
async function readAnswers(tx, questionKeys) {
  const rows = await tx.all(
    `SELECT questionKey, group_concat(correct, '' ORDER BY attempts.answeredAt, id) AS bits,
       min(attempts.generation) AS generation, max(attempts.answeredAt) AS latest,
       total(attempts.answeredAt <= tally.answeredAt) AS spanned
     FROM attempts LEFT JOIN answerTallies AS tally USING (questionKey)
     WHERE ${AMONG_KEYS} GROUP BY questionKey`,
    JSON.stringify(questionKeys),
  );
  return new Map(rows.map((row) => [row.questionKey, row]));
}

/**
 * An up-to-date tally, with its `weight`, for each of the questions that was answered.
 * A tally counts in place of the answers that it spans, until as many of those are stored.
 */
export async function countAnswers(tx, questionKeys) {
  const answers = await readAnswers(tx, questionKeys);
  const tallies = await getRecords(tx, 'answerTally', questionKeys);
  return [...new Set([...answers.keys(), ...tallies.keys()])].map((questionKey) => {
    const { bits, generation, latest, spanned } = answers.get(questionKey) ?? NO_ANSWERS;
    const tally = tallies.get(questionKey);
    const standIn = tally?.answerCount > spanned ? tally : undefined;
    const counted = [...bits.slice(standIn ? spanned : 0)].map((bit) => bit === '1');
    return {
      questionKey,
      generation: Math.min(standIn?.generation ?? Infinity, generation),
      answerCount: (standIn?.answerCount ?? 0) + counted.length,
      answeredAt: Math.max(standIn?.answeredAt ?? 0, latest),
      ...statOf(counted, standIn),
    };
  });
}

/** Works the stats of these questions out again from their answers. */
export async function rebuildStats(tx, questionKeys) {
  const columns = ['questionKey', 'wrongCount', 'rightStreak', 'weight'];
  const stats = await countAnswers(tx, questionKeys);
  await tx.run(`DELETE FROM questionStats WHERE ${AMONG_KEYS}`, JSON.stringify(questionKeys));
  await replaceRows(
    tx,
    'questionStats',
    columns,
    stats.map((stat) => columns.map((name) => stat[name])),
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
