import { failures, pageOf } from '../src/api/protocol.js';
import { pairKey } from '../src/learning/wordRules.js';
import { addApprovedWord } from './sections.js';

function findProposal(db, id) {
  return db.selectFrom('proposals').selectAll().where('id', '=', id).executeTakeFirst();
}

async function objectionTo(db, proposal) {
  const section = await db
    .selectFrom('sections')
    .leftJoin('words', (join) =>
      join.onRef('words.sectionId', '=', 'sections.id').on('pairKey', '=', pairKey(proposal)),
    )
    .select('words.id as twin')
    .where('sections.id', '=', proposal.sectionId)
    .executeTakeFirst();
  if (!section) return failures.unknownSection(proposal.sectionId);
  return section.twin === null ? null : failures.duplicate();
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
  if (!stored) throw objection;
  if (stored.contributorId !== proposal.contributorId) throw failures.idTaken();
  return { stored, isNew: inserted !== undefined };
}

export async function listProposals(db, { status, after, limit }) {
  const rows = await db
    .selectFrom('proposals')
    .selectAll()
    .where('status', '=', status)
    .where('position', '>', after)
    .orderBy('position')
    .limit(limit + 1)
    .execute();
  return pageOf(rows, limit);
}

export function decideProposal(db, id, status) {
  return db.transaction().execute(async (transaction) => {
    // Of simultaneous decisions only one finds the proposal still pending.
    const decided = await transaction
      .updateTable('proposals')
      .set({ status })
      .where('id', '=', id)
      .where('status', '=', 'pending')
      .returningAll()
      .executeTakeFirst();
    if (decided?.status === 'approved') await addApprovedWord(transaction, decided);

    const proposal = decided ?? (await findProposal(transaction, id));
    if (!proposal) throw failures.unknownProposal();
    if (proposal.status !== status) throw failures.alreadyDecided(proposal.status);
    return proposal;
  });
}
