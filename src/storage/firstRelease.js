// What release 1.0 stored differently, and SQL alone cannot migrate.
import { pairKey } from '../learning/wordRules.js';
import { saveBests } from './bests.js';
import { readStamps, saveDownloads } from './downloads.js';
import { readMeta, writeMeta } from './meta.js';
import { textOf } from './proposals.js';
import { getRecords, putRecords, recordFrom, saveRecords } from './records.js';

/** Its keys counted invisible characters. */
async function renewPairKeys(tx) {
  if (await readMeta(tx, 'hasRenewedPairKeys')) return;
  const rows = await tx.all(`SELECT * FROM words WHERE pairKey GLOB '*[^' || char(10) || '-ž]*'`);
  const outdated = rows.filter((row) => row.pairKey !== pairKey(row));
  if (outdated.length > 0)
    await putRecords(
      tx,
      'word',
      outdated.map((row) => recordFrom('word', row)),
    );
  await writeMeta(tx, 'hasRenewedPairKeys', true);
}

async function recordOf(
  tx,
  { wordKey = '', createdAt, reason = null, isRefused = false, ...proposal },
) {
  const word = await tx.first('SELECT * FROM words WHERE NOT deleted AND pairKey = ?', wordKey);
  return {
    ...proposal,
    reason,
    isRefused,
    wordId: word?.id ?? null,
    wordText: word && textOf(word),
    createdAt: Date.parse(createdAt) || tx.now(),
    deleted: false,
  };
}

async function adopt(tx, proposals, sections, bests) {
  const stored = await getRecords(
    tx,
    'proposal',
    proposals.map(({ id }) => id),
  );
  for (const proposal of proposals.filter(({ id }) => !stored.has(id))) {
    await saveRecords(tx, 'proposal', [await recordOf(tx, proposal)]);
  }
  if (sections.length > 0 && (await readStamps(tx)).size === 0) {
    await saveDownloads(
      tx,
      sections.map((section) => ({ ...section, stamp: null })),
    );
  }
  await saveBests(tx, bests);
  await renewPairKeys(tx);
}

/** Moves its proposals, sections and bests into the database. It may be cut short at any point. */
export async function adoptFirstRelease(store, preferences) {
  const proposals = preferences.get('proposals');
  const { sections } = preferences.get('sectionDownload');
  const bests = preferences.get('gameBests');
  await store.write(adopt, proposals, sections, bests);
  if (Object.keys(bests).length > 0) await preferences.set('gameBests', null);
  if (proposals.length > 0) await preferences.set('proposals', null);
  if (sections.length > 0) await preferences.set('sectionDownload', null);
}
