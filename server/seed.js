import { createHash } from 'node:crypto';
import { insertWord, publish, withNextRevision } from './sections.js';

function digestOf({ title, words }) {
  const content = [title, words.map(({ id, hu, en }) => [id, hu, en])];
  return createHash('sha256').update(JSON.stringify(content)).digest('hex');
}

async function replaceBundledWords(transaction, { id: sectionId, words }) {
  const inSection = transaction.deleteFrom('words').where('sectionId', '=', sectionId);
  await inSection.where('approvedIn', '=', 0).execute();
  for (const [position, word] of words.entries()) {
    // A release may take an approved word into the bundle, under the id that it already has.
    await inSection.where('id', '=', word.id).execute();
    await insertWord(transaction, sectionId, word, { approvedIn: 0, position });
  }
}

/** Makes the bundled part of every section match this release. Approved words stay. */
export function seedSections(db, bundled) {
  return withNextRevision(db, async (transaction, version) => {
    const stored = await transaction.selectFrom('sections').selectAll().orderBy('id').execute();
    const dropped = stored
      .filter(({ id }) => !bundled.some((section) => section.id === id))
      .map(({ id, title }) => ({ id, title, words: [] }));

    for (const [position, section] of [...bundled, ...dropped].entries()) {
      const bundleDigest = digestOf(section);
      if (stored.find(({ id }) => id === section.id)?.bundleDigest === bundleDigest) continue;
      const fields = { title: section.title, version, position, bundleDigest };
      await transaction
        .insertInto('sections')
        .values({ id: section.id, ...fields })
        .onConflict((conflict) => conflict.column('id').doUpdateSet(fields))
        .execute();
      await replaceBundledWords(transaction, section);
      await publish(transaction, version, [section.id]);
    }
  });
}
