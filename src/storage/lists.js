import { sortKey } from '../grammar/alphabet.js';
import { comparable, isAmong, pairKey } from '../learning/wordRules.js';
import { studyWords } from './bulkWords.js';
import { resumeCards } from './flashcards.js';
import { readMeta, writeMeta } from './meta.js';
import { getRecord, getRecords, saveRecords } from './records.js';
import { studySection } from './study.js';
import { countWords, deleteWords, restoreWords } from './words.js';

// A list is a section of the learner's own. A word whose list is gone, or has not arrived, has none.

/** Each `{ id, title }`, in the order of their titles. */
export async function readLists(tx) {
  const lists = await tx.all('SELECT id, title FROM wordLists WHERE NOT deleted ORDER BY id');
  const keyOf = ({ title }) => sortKey(title.replace(/\d+/g, (digits) => digits.padStart(6, '0')));
  return lists.sort((a, b) => (keyOf(a) > keyOf(b)) - (keyOf(a) < keyOf(b)));
}

/** Makes or renames a list, and gives its id, or null if another list has that title. */
export async function saveList(tx, { id = tx.newId(), title }) {
  const namesake = (await readLists(tx)).find(
    (list) => comparable(list.title) === comparable(title),
  );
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
  await resumeCards(
    tx,
    moved.map(({ id }) => id),
  );
  return moved.length;
}

/** The words, each with the `sectionId` that its `list` names, and the lists that must be made. */
async function filed(tx, words, sections) {
  const byTitle = (all) => new Map(all.map((each) => [comparable(each.title), each]));
  const [lists, curated] = [byTitle(await readLists(tx)), byTitle(sections)];
  const newLists = new Map();
  function homeOf(word) {
    const key = comparable(word.list);
    if (lists.has(key)) return lists.get(key);
    if (curated.has(key) && !isAmong(curated.get(key).words, word)) return curated.get(key);
    if (!newLists.has(key)) newLists.set(key, { id: tx.newId(), title: word.list, deleted: false });
    return newLists.get(key);
  }
  return {
    words: words.map((word) => ({ ...word, sectionId: word.list ? homeOf(word).id : null })),
    newLists: [...newLists.values()],
  };
}

/**
 * Adds words to the list with this `title`, or with none each to its own `list`, which may be one of
 * the curated `sections`. A list is made if need be. It gives the `sectionId` that all went to, or
 * null, their `count`, and the `id` that `undoImport` takes.
 */
export async function importWords(tx, offered, title, { sections = [], onProgress } = {}) {
  const { words, newLists } = title
    ? await filed(
        tx,
        offered.map((word) => ({ ...word, list: title })),
        [],
      )
    : await filed(tx, offered, sections);
  await saveRecords(tx, 'wordList', newLists);
  const wordIds = await studyWords(tx, words, onProgress);
  const id = tx.newId();
  await writeMeta(tx, 'lastImport', { id, listIds: newLists.map((list) => list.id), wordIds });
  const [sectionId, ...others] = new Set(words.map((word) => word.sectionId));
  return { id, sectionId: others.length === 0 ? sectionId : null, count: wordIds.length };
}

/** Undoes the last import, and gives the lists that it made and that went too, having no other words. */
export async function undoImport(tx, importId) {
  const { id, listIds, wordIds } = await readMeta(tx, 'lastImport');
  if (id !== importId) throw new Error('Only the last import can be undone.');
  await deleteWords(tx, wordIds);
  const { bySection } = await countWords(tx);
  const emptied = listIds.filter((listId) => !bySection.has(listId));
  for (const listId of emptied) await markDeleted(tx, listId, true);
  return emptied;
}
