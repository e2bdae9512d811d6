import { fold } from '../grammar/text.js';
import { comparable, isAmong, pairKey } from '../learning/wordRules.js';
import { ensureCards, removeCards } from './flashcards.js';
import { getRecord, getRecords, saveRecords } from './records.js';
import { releaseTwinNotes } from './twins.js';

// A learner's own words. Curated ones are bundled, and only their flashcards are stored.

// SQLite cannot fold ő, so each vowel becomes a class. So do the marks that GLOB would obey.
const GLOB_CLASSES = { a: 'aá', e: 'eé', i: 'ií', o: 'oóöő', u: 'uúüű' };
const globFor = (search) =>
  `*${fold(search).replace(/[aeiou*?[]/g, (letter) => `[${GLOB_CLASSES[letter] ?? letter}]`)}*`;

/** The words filed in a section, or with null all of them: the clause, then its values. */
const wordsIn = (sectionId) =>
  sectionId === null ? ['NOT deleted'] : ['NOT deleted AND sectionId = ?', sectionId];

/** The first `limit` words in Hungarian order that contain `search` in either language. */
export function readWords(tx, { sectionId, search, limit }) {
  const [clause, ...values] = wordsIn(sectionId);
  return tx.all(
    `SELECT id, hu, en, notes, sectionId, source FROM words
     WHERE ${clause} AND pairKey GLOB ? ORDER BY sortKey, id LIMIT ?`,
    ...values,
    globFor(search),
    limit,
  );
}

export async function readWordIds(tx, sectionId) {
  const [clause, ...values] = wordsIn(sectionId);
  const { ids } = await tx.first(
    `SELECT json_group_array(id) AS ids FROM words WHERE ${clause}`,
    ...values,
  );
  return JSON.parse(ids);
}

/** `{ total, bySection }`, where a section with no own words is missing. */
export async function countWords(tx) {
  const rows = await tx.all(
    'SELECT sectionId, count(*) AS count FROM words WHERE NOT deleted GROUP BY sectionId',
  );
  return {
    total: rows.reduce((sum, { count }) => sum + count, 0),
    bySection: new Map(rows.map(({ sectionId, count }) => [sectionId, count])),
  };
}

/** Which of these pair keys some word has, in whatever section. */
export async function readKeptPairs(tx, keys) {
  const rows = await tx.all(
    'SELECT pairKey FROM words WHERE NOT deleted AND pairKey IN (SELECT value FROM json_each(?))',
    JSON.stringify(keys),
  );
  return new Set(rows.map((row) => row.pairKey));
}

/** The words whose Hungarian is one of these, whatever their English. */
export const readWordsSpelt = (tx, spellings) =>
  tx.all(
    `SELECT words.id, hu, en, sectionId FROM json_each(?) AS spelling CROSS JOIN words INDEXED BY wordsByPair
     WHERE NOT deleted AND pairKey > spelling.value || char(10) AND pairKey < spelling.value || char(11)`,
    JSON.stringify([...new Set(spellings.map(comparable))]),
  );

/** The sections, less each word that the learner has filed there too, as after an approved proposal. */
export async function withoutOwnTwins(tx, sections) {
  const rows = await tx.all(
    'SELECT sectionId, hu, en FROM words WHERE NOT deleted AND sectionId IN (SELECT value FROM json_each(?))',
    JSON.stringify(sections.map(({ id }) => id)),
  );
  return sections.map((section) => {
    const twins = rows.filter((row) => row.sectionId === section.id && isAmong(section.words, row));
    if (twins.length === 0) return section;
    return { ...section, words: section.words.filter((word) => !isAmong(twins, word)) };
  });
}

async function isDuplicate(tx, word, curatedWords) {
  if (isAmong(curatedWords, word)) return true;
  const twin = await tx.first(
    `SELECT id FROM words INDEXED BY wordsByPair
     WHERE NOT deleted AND pairKey = ? AND sectionId IS ? AND id != ?`,
    pairKey(word),
    word.sectionId,
    word.id,
  );
  return twin !== null;
}

/**
 * Adds, edits or restores a validated word and sees that it has its card. It gives the word, or null
 * if its section already has that pair, among own words or among its `curatedWords`.
 */
export async function saveWord(tx, { id = tx.newId(), ...fields }, curatedWords = []) {
  const stored = await getRecord(tx, 'word', id);
  const word = {
    notes: '',
    sectionId: null,
    source: 'custom',
    createdAt: tx.now(),
    ...stored,
    ...fields,
    id,
    deleted: false,
  };
  // A word whose proposal was approved has a curated twin, and its notes can still be edited.
  const staysPut = stored?.sectionId === word.sectionId && pairKey(stored) === pairKey(word);
  if (await isDuplicate(tx, word, staysPut ? [] : curatedWords)) return null;
  if (stored && stored.notes !== word.notes) await releaseTwinNotes(tx, stored);
  await saveRecords(tx, 'word', [word]);
  await ensureCards(tx, [id]);
  return word;
}

/** The records stay as tombstones, for sync and so that `restoreWord` can bring both back. */
export async function deleteWords(tx, ids) {
  const words = [...(await getRecords(tx, 'word', ids)).values()];
  await saveRecords(
    tx,
    'word',
    words.map((word) => ({ ...word, deleted: true })),
  );
  await removeCards(tx, ids);
}

export const deleteWord = (tx, id) => deleteWords(tx, [id]);

export const restoreWord = (tx, id) => saveWord(tx, { id });
