// Texts pasted into the Reader. They never sync, so deleting one leaves nothing behind.

import { getRecord, saveRecords } from './records.js';

const OPENING = 120;

/** [{ id, opening, length, createdAt }], the newest first. */
export const readPastedTexts = (tx) =>
  tx.all(
    `SELECT id, substr(text, 1, ${OPENING}) AS opening, length(text) AS length, createdAt
     FROM pastedTexts ORDER BY createdAt DESC, id`,
  );

export const readPastedText = async (tx, id) => (await getRecord(tx, 'pastedText', id)) ?? null;

/** Gives the text's id. The same text pasted again is still one text. */
export async function savePastedText(tx, text) {
  const twin = await tx.first('SELECT id FROM pastedTexts WHERE text = ?', text);
  const id = twin?.id ?? tx.newId();
  await saveRecords(tx, 'pastedText', [{ id, text, createdAt: tx.now() }]);
  return id;
}

export async function deletePastedTexts(tx, ids) {
  await tx.run(
    'DELETE FROM pastedTexts WHERE id IN (SELECT value FROM json_each(?))',
    JSON.stringify(ids),
  );
  tx.changed.add('pastedText');
}
