import { saveRecords } from './records.js';

/** The best score by game. */
export const readBests = async (tx) =>
  Object.fromEntries((await tx.all('SELECT * FROM bests')).map(({ id, score }) => [id, score]));

/** Keeps those of these scores, by game, that are better than the best so far. */
export async function saveBests(tx, scores) {
  const bests = await readBests(tx);
  const better = Object.entries(scores)
    .filter(([id, score]) => score > (bests[id] ?? 0))
    .map(([id, score]) => ({ id, score }));
  if (better.length > 0) await saveRecords(tx, 'best', better);
}
