import { randomUUID } from 'node:crypto';
import { pairKey } from '../src/learning/wordRules.js';

/**
 * Locks the revision until the transaction ends, and returns the next one. Revisions therefore
 * commit in order, so a client that has seen one has seen every earlier one.
 */
export async function reserveRevision(transaction) {
  const { revision } = await transaction
    .updateTable('catalogue')
    .set((row) => ({ revision: row.ref('revision') }))
    .returning('revision')
    .executeTakeFirstOrThrow();
  return revision + 1;
}

export function publishRevision(transaction, revision) {
  return transaction.updateTable('catalogue').set({ revision }).execute();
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

export async function addApprovedWord(transaction, { sectionId, hu, en }) {
  const revision = await reserveRevision(transaction);
  const order = { approvedIn: revision, position: 0 };
  if (!(await insertWord(transaction, sectionId, { id: randomUUID(), hu, en }, order))) return;
  await transaction
    .updateTable('sections')
    .set({ version: revision })
    .where('id', '=', sectionId)
    .execute();
  await publishRevision(transaction, revision);
}

async function changesSince(db, since) {
  // One statement reads one moment, so the revision and the sections always agree.
  const rows = await db
    .selectFrom('catalogue')
    .leftJoin('sections', (join) => join.on('sections.version', '>', since))
    .leftJoin('words', 'words.sectionId', 'sections.id')
    .select(['revision', 'sections.id as section', 'title', 'version', 'words.id', 'hu', 'en'])
    .orderBy('sections.position')
    .orderBy('words.approvedIn')
    .orderBy('words.position')
    .execute();

  const sections = new Map();
  for (const { section, title, version, id, hu, en } of rows) {
    if (section === null) continue;
    if (!sections.has(section)) sections.set(section, { id: section, title, version, words: [] });
    if (id !== null) sections.get(section).words.push({ id, hu, en });
  }
  return { version: rows[0].revision, sections: [...sections.values()] };
}

/**
 * Answers `since` from a copy in memory, since every new install asks for every word. Each call
 * first brings the copy up to date, so it also sees what another process has approved.
 */
export function sectionsReader(db) {
  const empty = { version: 0, sections: new Map() };
  let copy = empty;

  return async function sectionsSince(since) {
    const base = copy;
    const { version, sections: changed } = await changesSince(db, base.version);
    if (version < base.version) {
      // The database was restored from a backup.
      copy = empty;
      return sectionsSince(since);
    }
    const sections = new Map([...base.sections, ...changed.map((one) => [one.id, one])]);
    copy = { version, sections };
    return { version, sections: [...sections.values()].filter((one) => one.version > since) };
  };
}
