import { randomUUID } from 'node:crypto';
import { pairKey } from '../../src/learning/wordRules.js';

const BATCH = 500;

/** Keys no longer count invisible marks. Of two words that now have one key, both stay. */
async function renewPairKeys(db, words) {
  const taken = new Set(words.map((word) => `${word.section_id} ${word.pair_key}`));
  for (const word of words) {
    const key = pairKey(word);
    if (taken.has(`${word.section_id} ${key}`)) continue;
    taken.add(`${word.section_id} ${key}`);
    await db
      .updateTable('words')
      .set({ pair_key: key })
      .where('section_id', '=', word.section_id)
      .where('id', '=', word.id)
      .execute();
  }
}

/** An approved proposal's word is the one with its very text, or else its duplicate. */
async function linkProposals(db, words) {
  const keysOf = (row) =>
    [`text ${row.hu}\n${row.en}`, `pair ${pairKey(row)}`].map((key) => `${row.section_id} ${key}`);
  const ids = new Map(words.flatMap((word) => keysOf(word).map((key) => [key, word.id])));
  const approved = await db
    .selectFrom('proposals')
    .selectAll()
    .where('status', '=', 'approved')
    .execute();
  const linked = approved.map((proposal) => {
    const [text, pair] = keysOf(proposal);
    return { ...proposal, word_id: ids.get(text) ?? ids.get(pair) ?? null };
  });
  for (let start = 0; start < linked.length; start += BATCH) {
    await db
      .insertInto('proposals')
      .values(linked.slice(start, start + BATCH))
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet((row) => ({ word_id: row.ref('excluded.word_id') })),
      )
      .execute();
  }
}

export async function linkWordsAndStampSections(db) {
  await db.schema.alterTable('sections').addColumn('stamp', 'text').execute();
  await db.updateTable('sections').set({ stamp: randomUUID() }).execute();

  await db.schema.alterTable('proposals').addColumn('word_id', 'text').execute();
  const words = await db.selectFrom('words').selectAll().execute();
  await renewPairKeys(db, words);
  await linkProposals(db, words);

  const index = (name, columns) =>
    db.schema.createIndex(name).on('proposals').columns(columns).execute();
  await index('proposals_word', ['word_id']);
  await index('proposals_contributor', ['contributor_id', 'position']);
}
