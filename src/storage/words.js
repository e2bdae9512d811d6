import { fold } from '../grammar/text.js';
import { comparable, isAmong, pairKey } from '../learning/wordRules.js';
import { ensureCards, removeCards, resumeCards } from './flashcards.js';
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

export const ALL = Number.MAX_SAFE_INTEGER;

/**
 * The first `limit` words in Hungarian order that contain `search` in either language. One that was
 * saved here since `searchedAt` is among them too, or it would seem lost.
 */
export function readWords(tx, { sectionId, search, searchedAt = ALL, limit }) {
  const [clause, ...values] = wordsIn(sectionId);
  return tx.all(
    `SELECT id, hu, en, notes, sectionId, source FROM words
     WHERE ${clause} AND (pairKey GLOB ? OR (updatedAt > ? AND updatedAt <= ? AND deviceId = ?))
     ORDER BY sortKey, id LIMIT ?`,
    ...values,
    globFor(search),
    searchedAt,
    tx.now(),
    tx.deviceId,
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
    JSON.stringify(sections.filter(({ words }) => words.length > 0).map(({ id }) => id)),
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
 * Adds or edits a validated word and sees that it has its card. It gives the word, or null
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
  if (stored && stored.sectionId !== word.sectionId) await resumeCards(tx, [id]);
  return word;
}

/** The records stay as tombstones, for sync and so that `restoreWords` can bring both back. */
export async function deleteWords(tx, ids) {
  const words = [...(await getRecords(tx, 'word', ids)).values()];
  await saveRecords(
    tx,
    'word',
    words.map((word) => ({ ...word, deleted: true })),
  );
  await removeCards(tx, ids);
}

/** Brings back, with their cards, those of the words whose section has not gained the same pair. */
export async function restoreWords(tx, ids) {
  const gone = [...(await getRecords(tx, 'word', ids)).values()].filter(({ deleted }) => deleted);
  const live = await readWordsSpelt(
    tx,
    gone.map(({ hu }) => hu),
  );
  const placeOf = (word) => `${word.sectionId}\n${pairKey(word)}`;
  const taken = new Set(live.map(placeOf));
  const words = gone
    .filter((word) => !taken.has(placeOf(word)))
    .map((word) => ({ ...word, deleted: false }));
  await saveRecords(tx, 'word', words);
  await ensureCards(
    tx,
    words.map(({ id }) => id),
  );
  return words;
}
