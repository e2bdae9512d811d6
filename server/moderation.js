// What a curator does to a proposal. Approved duplicates share one word, and so share its fate.
import { randomUUID } from 'node:crypto';
import { failures } from '../src/api/protocol.js';
import { pairKey } from '../src/learning/wordRules.js';
import { findProposal, objectionTo } from './proposals.js';
import { insertWord, publish, twinOf, withNextRevision } from './sections.js';

/** Runs one curator's work at a time, and gives the proposal as it then is. */
const moderate = (db, id, work) =>
  withNextRevision(db, async (transaction, revision) => {
    // An update, so that the contributor cannot withdraw it meanwhile.
    const proposal = await transaction
      .updateTable('proposals')
      .set({ id })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirst();
    if (!proposal) throw failures.unknownProposal();
    await work(transaction, proposal, revision);
    return findProposal(transaction, id);
  });

function updateWithTwins(transaction, { id, wordId }, fields) {
  const update = transaction.updateTable('proposals').set(fields);
  return (wordId ? update.where('wordId', '=', wordId) : update.where('id', '=', id)).execute();
}

/** Narrows an update or deletion to a proposal's word, and fails if that word is a bundled one. */
async function changeWord(query, { sectionId, wordId }) {
  const changed = await query
    .where((row) => row.and({ sectionId, id: wordId }))
    .where('approvedIn', '>', 0)
    .returning('id')
    .execute();
  if (changed.length === 0) throw failures.bundled();
}

async function addWord(transaction, { sectionId, hu, en }, revision) {
  const word = { id: randomUUID(), hu, en };
  await insertWord(transaction, sectionId, word, { approvedIn: revision, position: 0 });
  await publish(transaction, revision, [sectionId]);
  return word.id;
}

export const decideProposal = (db, id, status) =>
  moderate(db, id, async (transaction, proposal, revision) => {
    if (proposal.status === status) return;
    if (proposal.status !== 'pending') throw failures.alreadyDecided(proposal.status);
    const wordId =
      status === 'approved'
        ? ((await twinOf(transaction, proposal)) ??
          (await addWord(transaction, proposal, revision)))
        : null;
    await updateWithTwins(transaction, proposal, { status, wordId });
  });

/** Takes a decision back. An approved word leaves its section. */
export const reopenProposal = (db, id) =>
  moderate(db, id, async (transaction, proposal, revision) => {
    if (proposal.status === 'approved') {
      await changeWord(transaction.deleteFrom('words'), proposal);
      await publish(transaction, revision, [proposal.sectionId]);
    }
    await updateWithTwins(transaction, proposal, { status: 'pending', wordId: null });
  });

/** An approved word keeps its id, and with it every learner's card. */
export const correctProposal = (db, id, offer) =>
  moderate(db, id, async (transaction, proposal, revision) => {
    if (proposal.status === 'rejected') throw failures.alreadyDecided(proposal.status);
    if (Object.keys(offer).every((field) => offer[field] === proposal[field])) return;
    const objection = await objectionTo(transaction, offer, proposal.wordId);
    if (objection) throw objection;
    if (proposal.status === 'approved') {
      const word = { ...offer, pairKey: pairKey(offer) };
      await changeWord(transaction.updateTable('words').set(word), proposal);
      await publish(transaction, revision, [proposal.sectionId, offer.sectionId]);
    }
    await updateWithTwins(transaction, proposal, offer);
  });
