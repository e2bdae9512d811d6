import { pairKey, validateWord } from '../learning/wordRules.js';
import { ensureCards, holdCards } from './flashcards.js';
import { saveRecords } from './records.js';
import { readKeptPairs } from './words.js';

const WORDS_AT_ONCE = 4000;

async function addNew(tx, offered, newIds) {
  const valid = offered.flatMap(({ source = 'custom', sectionId = null, ...fields }) => {
    const { word, errors } = validateWord(fields, Infinity);
    return Object.keys(errors).length === 0
      ? [{ ...word, source, sectionId, key: pairKey(word) }]
      : [];
  });
  const taken = await readKeptPairs(
    tx,
    valid.map(({ key }) => key),
  );
  const createdAt = tx.now();
  const words = valid
    .filter(({ key }) => !taken.has(key) && taken.add(key))
    .map((word, at) => ({ ...word, id: newIds[at], createdAt, deleted: false }));
  const ids = words.map(({ id }) => id);
  await saveRecords(tx, 'word', words);
  await ensureCards(tx, ids);
  return ids;
}

/**
 * Adds those of the `{ hu, en, notes, source, sectionId }` that are valid and not yet among the learner's own,
 * and gives their ids. Their cards come in at the daily rate, in this order.
 */
export async function studyWords(tx, offered, onProgress = () => {}) {
  // In order, so that each table's index is written front to back.
  const newIds = offered.map(() => tx.newId()).sort();
  const ids = [];
  for (let start = 0; start < offered.length; start += WORDS_AT_ONCE) {
    const [words, theirIds] = [offered, newIds].map((all) =>
      all.slice(start, start + WORDS_AT_ONCE),
    );
    ids.push(...(await addNew(tx, words, theirIds)));
    onProgress(Math.min(1, (start + WORDS_AT_ONCE) / offered.length));
  }
  await holdCards(tx, ids, 'queued');
  return ids;
}
