import { recordFrom, shareRecords } from './records.js';

// Twins are one word added twice. One is `gone`, and the `kept` one has its notes, card and answers.

// A merge holds until its word changes again, as when another device had edited it. It leads to a
// later word, and waits for that version to arrive, or two merges could lead round in a circle.
export const MERGES = `wordMerges AS merged
  CROSS JOIN words AS gone ON gone.id = merged.id AND gone.updatedAt = merged.updatedAt
    AND gone.deleted
  CROSS JOIN words AS kept ON kept.id = merged.intoId
    AND (kept.updatedAt, kept.id) > (gone.updatedAt, gone.id)`;

/** Which of these words are gone because they became another word, which is still there. */
export async function unitedAmong(tx, wordIds) {
  const rows = await tx.all(
    `SELECT gone.id FROM ${MERGES}
     WHERE NOT kept.deleted AND merged.id IN (SELECT value FROM json_each(?))`,
    JSON.stringify(wordIds),
  );
  return new Set(rows.map((row) => row.id));
}

/** The lines of a twin's notes that these notes lack. */
export function linesLacking(notes, twinNotes) {
  const lines = new Set(notes.split('\n'));
  return twinNotes.split('\n').filter((line) => line.trim() !== '' && !lines.has(line));
}

/** Before a learner rewrites a word's notes: its twins give theirs up, or they would come back. */
export async function releaseTwinNotes(tx, word) {
  const rows = await tx.all(
    `SELECT gone.* FROM ${MERGES} WHERE merged.intoId = ? AND gone.notes != ''`,
    word.id,
  );
  for (const twin of rows.map((row) => recordFrom('word', row))) {
    if (linesLacking(word.notes, twin.notes).length > 0) continue;
    // A new stamp would end the merge, and a longer device id is enough to win.
    await shareRecords(tx, 'word', [{ ...twin, notes: '', deviceId: `${twin.deviceId}~` }]);
    await releaseTwinNotes(tx, twin);
  }
}
