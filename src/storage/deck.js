import { groupsOfOneMeaning } from '../learning/meanings.js';

// The deck is a cache with a row for each card that has its word. Triggers note what goes stale.
// Each word keeps a card record of its own, as release 1.0 expects. Where several are one word
// (macska in Animals and in My words), one card leads and the others are never counted or shown.

/** How a card takes part. One word takes the highest `pace` among its cards. */
export const PACE = { follows: 0, stopped: 1, queued: 2, free: 3, aside: 4 };

export const DECK_TYPES = ['word', 'studiedWord', 'flashcard', 'cardHold', 'rating'];

// A curated card with no hold is from release 1.0, where it came with its whole section.
const OWN_PACE = `CASE coalesce(hold.reason, iif(own.id IS NULL, 'queued', 'free'))
  WHEN 'stopped' THEN ${PACE.stopped} WHEN 'queued' THEN ${PACE.queued}
  WHEN 'aside' THEN ${PACE.aside} ELSE ${PACE.free} END`;

const PAIR = 'coalesce(own.pairKey, copy.pairKey)';
const STALE = 'SELECT wordId FROM staleCards';
const STALE_SPELLINGS = `SELECT spelling FROM deck WHERE wordId IN (${STALE})`;

const INSERT_STALE = `INSERT INTO deck
  SELECT card.wordId, card.wordId, iif(own.id IS NULL, copy.sectionId, own.sectionId),
    rtrim(substr(${PAIR}, 1, instr(${PAIR}, char(10)) - 1), '.!?'), ${OWN_PACE}, ${OWN_PACE},
    card.lastRating, card.dueDate, card.intervalDays, card.updatedAt,
    coalesce(hold.heldAt, 0), coalesce(hold.position, card.rowid)
  FROM staleCards CROSS JOIN flashcards AS card USING (wordId)
  LEFT JOIN words AS own ON own.id = card.wordId
  LEFT JOIN studiedWords AS copy ON copy.id = card.wordId
  LEFT JOIN cardHolds AS hold ON hold.wordId = card.wordId
  WHERE NOT card.deleted AND coalesce(NOT own.deleted, copy.id IS NOT NULL)`;

// Sorted so that the card rated last leads, on every device alike.
const SPELT_ALIKE = `SELECT deck.wordId, spelling, ownPace, coalesce(own.en, copy.en) AS en FROM deck
  LEFT JOIN words AS own ON own.id = deck.wordId
  LEFT JOIN studiedWords AS copy ON copy.id = deck.wordId
  WHERE spelling IN (
    SELECT spelling FROM deck WHERE spelling IN (${STALE_SPELLINGS})
    GROUP BY spelling HAVING count(*) > 1)
  ORDER BY lastRating IS NULL, iif(lastRating IS NULL, 0, coalesce(
    (SELECT max(ratedAt) FROM ratings WHERE ratings.wordId = deck.wordId AND NOT ratings.deleted),
    deck.updatedAt)) DESC, ownPace DESC, deck.wordId`;

async function chooseLeads(tx) {
  const bySpelling = new Map();
  for (const row of await tx.all(SPELT_ALIKE)) {
    if (!bySpelling.has(row.spelling)) bySpelling.set(row.spelling, []);
    bySpelling.get(row.spelling).push(row);
  }
  if (bySpelling.size === 0) return;
  const changes = [...bySpelling.values()].flatMap(groupsOfOneMeaning).flatMap((cards) => {
    const pace = cards.reduce((highest, card) => Math.max(highest, card.ownPace), 0);
    return cards.map(({ wordId }, at) => [wordId, cards[0].wordId, at ? PACE.follows : pace]);
  });
  await tx.run(
    `UPDATE deck SET leadId = value ->> 1, pace = value ->> 2 FROM json_each(?)
     WHERE wordId = value ->> 0`,
    JSON.stringify(changes),
  );
}

/** Brings the deck up to date. The store does so at the end of each write. */
export async function refreshDeck(tx) {
  if (!(await tx.first(`${STALE} LIMIT 1`))) return;
  await tx.run(
    `INSERT OR IGNORE INTO staleCards SELECT wordId FROM deck WHERE spelling IN (${STALE_SPELLINGS})`,
  );
  await tx.run(`DELETE FROM deck WHERE wordId IN (${STALE})`);
  await tx.run(INSERT_STALE);
  await chooseLeads(tx);
  await tx.run('DELETE FROM staleCards');
}

/** The deck's `{ wordId, leadId }` for these words, and for all that share a card with one of them. */
export const readSharers = (tx, wordIds) =>
  tx.all(
    `SELECT DISTINCT other.wordId, other.leadId FROM json_each(?)
     CROSS JOIN deck AS one ON one.wordId = value
     CROSS JOIN deck AS other ON other.spelling = one.spelling AND other.leadId = one.leadId
     ORDER BY other.wordId`,
    JSON.stringify(wordIds),
  );
