import { randomUUID } from 'node:crypto';
import { pairKey } from '../src/learning/wordRules.js';

/**
 * Runs `work(transaction, revision)` with the next revision locked. Changes therefore commit in
 * order, so a client that has seen one revision has seen every earlier one.
 */
export function withNextRevision(db, work) {
  return db.transaction().execute(async (transaction) => {
    const { revision } = await transaction
      .updateTable('catalogue')
      .set((row) => ({ revision: row.ref('revision') }))
      .returning('revision')
      .executeTakeFirstOrThrow();
    return work(transaction, revision + 1);
  });
}

/** A restored database hands out its revisions again, but never a stamp. */
export async function publish(transaction, revision, sectionIds) {
  await transaction
    .updateTable('sections')
    .set({ version: revision, stamp: randomUUID() })
    .where('id', 'in', sectionIds)
    .execute();
  await transaction.updateTable('catalogue').set({ revision }).execute();
}

/** Adds a word unless its section has it already, and says whether it did. */
export async function insertWord(transaction, sectionId, { id, hu, en }, order) {
  const inserted = await transaction
    .insertInto('words')
    .values({ sectionId, id, hu, en, pairKey: pairKey({ hu, en }), ...order })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .execute();
  return inserted.length > 0;
}

/** The id of the section's word with this pair: null without one, undefined without the section. */
export async function twinOf(db, offer) {
  const section = await db
    .selectFrom('sections')
    .leftJoin('words', (join) =>
      join.onRef('words.sectionId', '=', 'sections.id').on('pairKey', '=', pairKey(offer)),
    )
    .select('words.id')
    .where('sections.id', '=', offer.sectionId)
    .executeTakeFirst();
  return section?.id;
}
