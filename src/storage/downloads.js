import { getRecords, replaceRows } from './records.js';
import { saveWord } from './words.js';

// What the server's sections add to the bundled ones: `{ id, title, version, stamp, words }`.
// It is a copy and no record, but listeners hear of a change as of the type `download`.

export async function readDownloads(tx) {
  const rows = await tx.all('SELECT * FROM downloadedSections ORDER BY id');
  return rows.map((row) => ({ ...row, words: JSON.parse(row.words) }));
}

export async function readStamps(tx) {
  const rows = await tx.all('SELECT id, stamp FROM downloadedSections');
  return new Map(rows.map(({ id, stamp }) => [id, stamp]));
}

export async function keepOnlyDownloads(tx, sectionIds) {
  await tx.run(
    'DELETE FROM downloadedSections WHERE id NOT IN (SELECT value FROM json_each(?))',
    JSON.stringify(sectionIds),
  );
  tx.changed.add('download');
}

export async function saveDownloads(tx, sections) {
  await replaceRows(
    tx,
    'downloadedSections',
    ['id', 'title', 'version', 'stamp', 'words'],
    sections.map(({ id, title, version, stamp, words }) => [
      id,
      title,
      version,
      stamp,
      JSON.stringify(words),
    ]),
  );
  tx.changed.add('download');
}

/** Makes own words of those that have a card. They keep their ids, and so their cards and history. */
export async function keepStudied(tx, words) {
  const ids = words.map(({ id }) => id);
  const cards = await getRecords(tx, 'flashcard', ids);
  const own = await getRecords(tx, 'word', ids);
  for (const word of words) {
    if (cards.get(word.id)?.deleted === false && !own.has(word.id)) await saveWord(tx, word);
  }
}
