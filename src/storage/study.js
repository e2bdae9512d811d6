import { pairKey } from '../learning/wordRules.js';
import { PACE } from './deck.js';
import { ensureCards, holdCards } from './flashcards.js';
import { getRecords, saveRecords } from './records.js';
import { remembered } from './remembered.js';
import { readKeptPairs } from './words.js';

// A studied curated word is copied, so that its card needs no section, and a backup no server.

const copyOf = ({ id, hu, en }, sectionId) => ({ id, hu, en, sectionId });

async function readSectionIds(tx, sectionId, paces) {
  const { ids } = await tx.first(
    `SELECT json_group_array(wordId) AS ids FROM (
       SELECT wordId FROM deck WHERE sectionId = ? AND ownPace IN (${paces}) ORDER BY position)`,
    sectionId,
  );
  return JSON.parse(ids);
}

/** Starts or resumes a section or list. Its new cards come in at the daily rate, in its order. */
export async function studySection(tx, { id, words }) {
  const present = new Set(await readSectionIds(tx, id, Object.values(PACE)));
  const lacking = words.filter((word) => !present.has(word.id));
  const wordIds = lacking.map((word) => word.id);
  const queued = [...(await readSectionIds(tx, id, [PACE.stopped])), ...wordIds];
  if (queued.length === 0) return;
  await saveRecords(
    tx,
    'studiedWord',
    lacking.map((word) => copyOf(word, id)),
  );
  await ensureCards(tx, wordIds);
  await holdCards(tx, queued, 'queued');
}

/** Takes a section's or list's cards out of review. They keep their schedules. */
export const stopSection = async (tx, id) =>
  holdCards(tx, await readSectionIds(tx, id, [PACE.queued, PACE.free]), 'stopped');

/** For each section or list with cards, by its id: how many are `active`, `started` and `stopped`. */
export const readStudies = remembered(async (tx) => {
  const rows = await tx.all(
    `SELECT deck.sectionId, total(deck.ownPace != ${PACE.stopped}) AS active,
       total(deck.ownPace = ${PACE.stopped}) AS stopped,
       total(iif(deck.leadId = deck.wordId, deck.lastRating,
         (SELECT lastRating FROM deck AS lead WHERE lead.wordId = deck.leadId)) IS NOT NULL) AS started
     FROM deck WHERE deck.sectionId IS NOT NULL GROUP BY deck.sectionId`,
  );
  return new Map(rows.map(({ sectionId, ...counts }) => [sectionId, counts]));
});

/** The words whose cards are set aside. */
export const readAside = (tx) =>
  tx.all(
    `SELECT wordId AS id, coalesce(own.hu, copy.hu) AS hu, coalesce(own.en, copy.en) AS en FROM deck
     LEFT JOIN words AS own ON own.id = wordId LEFT JOIN studiedWords AS copy ON copy.id = wordId
     WHERE pace = ${PACE.aside} ORDER BY heldAt DESC`,
  );

/** Release 1.0 studied a section without the words that the learner had as their own. */
async function coverOwnTwins(tx, words) {
  const cards = await getRecords(
    tx,
    'flashcard',
    words.map(({ id }) => id),
  );
  const lacking = words.filter(({ id }) => !cards.has(id));
  const kept = await readKeptPairs(tx, lacking.map(pairKey));
  const twins = lacking.filter((word) => kept.has(pairKey(word)));
  await ensureCards(
    tx,
    twins.map(({ id }) => id),
  );
  return twins;
}

/** Copies the curated words whose cards came from elsewhere, and follows the sections' corrections. */
export async function copyStudiedWords(tx, sections) {
  const { rows } = await tx.first(
    `SELECT json_group_array(json_array(wordId, sectionId, hu, en)) AS rows FROM flashcards
     LEFT JOIN studiedWords ON id = wordId
     WHERE NOT deleted AND NOT EXISTS (SELECT 1 FROM words WHERE words.id = wordId)`,
  );
  const copies = new Map(JSON.parse(rows).map(([id, ...fields]) => [id, fields]));
  if (copies.size === 0) return;
  for (const { id: sectionId, words } of sections) {
    const outdated = words.filter(({ id, hu, en }) => {
      const copy = copies.get(id);
      return copy && (copy[0] !== sectionId || copy[1] !== hu || copy[2] !== en);
    });
    if (outdated.length === 0) continue;
    const isArriving = outdated.some(({ id }) => copies.get(id)[0] === null);
    const twins = isArriving ? await coverOwnTwins(tx, words) : [];
    await saveRecords(
      tx,
      'studiedWord',
      [...outdated, ...twins].map((word) => copyOf(word, sectionId)),
    );
  }
}
