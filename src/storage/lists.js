import { sortKey } from '../grammar/alphabet.js';
import { comparable, isAmong, pairKey } from '../learning/wordRules.js';
import { studyWords } from './bulkWords.js';
import { readMeta, writeMeta } from './meta.js';
import { getRecord, getRecords, saveRecords } from './records.js';
import { studySection } from './study.js';
import { deleteWords, readWordIds, restoreWords } from './words.js';

// A list is a section of the learner's own. A word whose list is gone, or has not arrived, has none.

/** Each `{ id, title }`, in the order of their titles. */
export async function readLists(tx) {
  const lists = await tx.all('SELECT id, title FROM wordLists WHERE NOT deleted ORDER BY id');
  const keyOf = ({ title }) => sortKey(title.replace(/\d+/g, (digits) => digits.padStart(6, '0')));
  return lists.sort((a, b) => (keyOf(a) > keyOf(b)) - (keyOf(a) < keyOf(b)));
}

const listTitled = async (tx, title) =>
  (await readLists(tx)).find((list) => comparable(list.title) === comparable(title));

/** Makes or renames a list, and gives its id, or null if another list has that title. */
export async function saveList(tx, { id = tx.newId(), title }) {
  const namesake = await listTitled(tx, title);
  if (namesake && namesake.id !== id) return null;
  await saveRecords(tx, 'wordList', [{ id, title, deleted: false }]);
  return id;
}

async function markDeleted(tx, id, deleted) {
  const list = await getRecord(tx, 'wordList', id);
  if (list) await saveRecords(tx, 'wordList', [{ ...list, deleted }]);
}

/** Deletes some `wordIds`, a `listId` or both. */
export async function remove(tx, { listId, wordIds }) {
  // Words that outlive a stopped list would have no way back into review.
  if (listId) await studySection(tx, { id: listId, words: [] });
  if (listId) await markDeleted(tx, listId, true);
  await deleteWords(tx, wordIds);
}

/** Undoes `remove`, and gives the number of words that had been added anew in the meantime. */
export async function bringBack(tx, { listId, wordIds }) {
  if (listId) await markDeleted(tx, listId, false);
  return wordIds.length - (await restoreWords(tx, wordIds)).length;
}

/** Files words elsewhere, but for those that are there already, and gives the number moved. */
export async function moveWords(tx, ids, sectionId, curatedWords = []) {
  const there = await tx.all(
    'SELECT pairKey FROM words WHERE NOT deleted AND sectionId IS ?',
    sectionId,
  );
  const taken = new Set(there.map((row) => row.pairKey));
  const moved = [...(await getRecords(tx, 'word', ids)).values()]
    .filter((word) => !word.deleted && !isAmong(curatedWords, word))
    .filter((word) => !taken.has(pairKey(word)) && taken.add(pairKey(word)))
    .map((word) => ({ ...word, sectionId }));
  await saveRecords(tx, 'word', moved);
  return moved.length;
}

/**
 * Adds words to the list with this title, which is made if need be, or with no title to none. It gives
 * the `sectionId` that they went to, their `count`, and the `id` that `undoImport` takes.
 */
export async function importWords(tx, words, title, onProgress) {
  const existing = title ? await listTitled(tx, title) : { id: null };
  const sectionId = existing ? existing.id : await saveList(tx, { title });
  const wordIds = await studyWords(tx, words, sectionId, onProgress);
  const id = tx.newId();
  await writeMeta(tx, 'lastImport', { id, listId: existing ? null : sectionId, wordIds });
  return { id, sectionId, count: wordIds.length };
}

/** Undoes the last import, and tells whether a list that it made went too, having no other words. */
export async function undoImport(tx, importId) {
  const { id, listId, wordIds } = await readMeta(tx, 'lastImport');
  if (id !== importId) throw new Error('Only the last import can be undone.');
  await deleteWords(tx, wordIds);
  const isListEmpty = listId !== null && (await readWordIds(tx, listId)).length === 0;
  if (isListEmpty) await markDeleted(tx, listId, true);
  return isListEmpty;
}
