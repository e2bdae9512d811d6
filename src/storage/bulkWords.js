import { pairKey, validateWord } from '../learning/wordRules.js';
import { ensureCards, holdCards } from './flashcards.js';
import { saveRecords } from './records.js';
import { readKeptPairs } from './words.js';

const WORDS_AT_ONCE = 4000;

/** The valid words that the learner lacks, each once in a section. */
async function newAmong(tx, offered) {
  const valid = offered.flatMap(({ source = 'custom', sectionId = null, ...fields }) => {
    const { word, errors } = validateWord(fields, Infinity);
    return Object.keys(errors).length === 0
      ? [{ ...word, source, sectionId, key: pairKey(word) }]
      : [];
  });
  const kept = await readKeptPairs(
    tx,
    valid.map(({ key }) => key),
  );
  const places = new Set();
  const isFirstIn = (place) => !places.has(place) && places.add(place);
  return valid.filter(({ key, sectionId }) => !kept.has(key) && isFirstIn(`${sectionId} ${key}`));
}

/**
 * Adds those of the `{ hu, en, notes, source, sectionId }` that are valid and not yet among the
 * learner's own, and gives their ids. Their cards come in at the daily rate, in this order.
 */
export async function studyWords(tx, offered, onProgress = () => {}) {
  const fresh = await newAmong(tx, offered);
  // In order, so that each table's index is written front to back.
  const ids = fresh.map(() => tx.newId()).sort();
  const createdAt = tx.now();
  const words = fresh.map((word, at) => ({ ...word, id: ids[at], createdAt, deleted: false }));
  for (let start = 0; start < words.length; start += WORDS_AT_ONCE) {
    const end = Math.min(start + WORDS_AT_ONCE, words.length);
    await saveRecords(tx, 'word', words.slice(start, end));
    await ensureCards(tx, ids.slice(start, end));
    onProgress(end / words.length);
  }
  await holdCards(tx, ids, 'queued');
  return ids;
}
