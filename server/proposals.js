import { sql } from 'kysely';
import { failures, MAX_PAGE_SIZE, pageOf } from '../src/api/protocol.js';
import { twinOf } from './sections.js';

export function findProposal(db, id) {
  return db.selectFrom('proposals').selectAll().where('id', '=', id).executeTakeFirst();
}

/** Why a section cannot take this word, or null. A word is no duplicate of itself. */
export async function objectionTo(db, offer, wordId = null) {
  const twin = await twinOf(db, offer);
  if (twin === undefined) return failures.unknownSection(offer.sectionId);
  return twin === null || twin === wordId ? null : failures.duplicate();
}

function insertIfNew(db, proposal) {
  return db
    .insertInto('proposals')
    .values({ ...proposal, status: 'pending', createdAt: new Date().toISOString() })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirst();
}

/** Stores a new proposal, or finds the one stored under its id. */
export async function submitProposal(db, proposal) {
  const objection = await objectionTo(db, proposal);
  const inserted = objection ? undefined : await insertIfNew(db, proposal);
  // A repeat outranks an objection: an approved proposal is a duplicate of its own word.
  const stored = inserted ?? (await findProposal(db, proposal.id));
  if (!stored) throw objection ?? failures.unknownProposal();
  if (stored.contributorId !== proposal.contributorId) throw failures.idTaken();
  return { stored, isNew: inserted !== undefined };
}

/** Removes a contributor's own proposal, while it is undecided. */
export async function withdrawProposal(db, id, contributorId) {
  const removed = await db
    .deleteFrom('proposals')
    .where((row) => row.and({ id, contributorId, status: 'pending' }))
    .returningAll()
    .executeTakeFirst();
  if (removed) return removed;
  const stored = await findProposal(db, id);
  if (!stored) throw failures.unknownProposal();
  if (stored.contributorId !== contributorId) throw failures.idTaken();
  throw failures.alreadyDecided(stored.status);
}

/** A page of the proposals that have these fields, oldest first. */
export async function listProposals(db, { after, limit = MAX_PAGE_SIZE, ...fields }) {
  const rows = await db
    .selectFrom('proposals')
    .selectAll()
    .where((row) => row.and(fields))
    .where('position', '>', after)
    .orderBy('position')
    .limit(limit + 1)
    .execute();
  return pageOf(rows, limit);
}

/** A page of the proposals whose word a curator can still change, newest first. */
export async function listApprovals(db, { search, after, limit }) {
  const pattern = `%${search.replace(/[!%_]/g, '!$&')}%`;
  const rows = await db
    .selectFrom('proposals')
    .innerJoin('words', (join) =>
      join.onRef('words.sectionId', '=', 'proposals.sectionId').onRef('words.id', '=', 'wordId'),
    )
    .selectAll('proposals')
    .where('status', '=', 'approved')
    .where('approvedIn', '>', 0)
    .where('pairKey', 'like', sql`${pattern} escape '!'`)
    .where('proposals.position', '<', after)
    .orderBy('proposals.position', 'desc')
    .limit(limit + 1)
    .execute();
  return pageOf(rows, limit);
}
