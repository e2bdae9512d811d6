import { readMeta, writeMeta } from '../storage/meta.js';
import { clearOutbox, hasChanges, queueStored, readOutbox } from '../storage/outbox.js';
import { SYNCING_TYPES } from '../storage/recordTypes.js';
import { inBatches, LINES_AT_ONCE, withFewRefreshes } from './batches.js';
import { encode } from './format.js';
import { mendSome } from './mend.js';
import { mergeLines, retryKeptAside } from './merge.js';
import { offerSummary } from './summary.js';

const PULLS_PER_REFRESH = 5;
// Pulled answers land all over a long history's indexes, so a commit writes a page for nearly each.
const MERGED_AT_ONCE = LINES_AT_ONCE / 2;

const readCursor = (store) => store.read(readMeta, 'syncCursor');

async function pullBatch(store, syncStore, write) {
  const { records, cursor, ...rest } = await syncStore.pull(await readCursor(store));
  if (!rest.hasMore) return rest;
  const batches = inBatches(records, MERGED_AT_ONCE);
  const last = batches.pop() ?? [];
  for (const batch of batches) await write(mergeLines, batch);
  // The cursor moves with the last records, so an interrupted batch comes again.
  await write(async (tx) => {
    await mergeLines(tx, last);
    await writeMeta(tx, 'syncCursor', cursor);
  });
  return rest;
}

async function summarise(store, syncStore) {
  const offer = (take, sizes) => offerSummary(store, take, sizes);
  const cursor = await syncStore.summarise(await readCursor(store), offer);
  await store.write(writeMeta, 'syncCursor', cursor);
}

async function pushAll(store, syncStore) {
  for (;;) {
    const { changes, position } = await store.read(readOutbox, LINES_AT_ONCE);
    if (position === undefined) return;
    await syncStore.push(changes.map((change) => encode(change)));
    await store.write(clearOutbox, position);
  }
}

/** Pulls and pushes by turns until neither has more. Gives what the last pull said is yet to come. */
export const exchange = (store, syncStore, mayPush) =>
  withFewRefreshes(store, async (write, refresh) => {
    for (let pulls = 1; ; pulls++) {
      const { hasMore, needsSummary, needsRoom, ...rest } = await pullBatch(
        store,
        syncStore,
        write,
      );
      if (pulls % PULLS_PER_REFRESH === 0) await refresh();
      if (hasMore) continue;
      while (await write(mendSome));
      await refresh();
      // Idle devices leave two summaries alone, or each would go on replacing the other's.
      const willPush = mayPush && (await store.read(hasChanges));
      if (needsSummary || (needsRoom && willPush)) await summarise(store, syncStore);
      if (!willPush) return rest;
      await pushAll(store, syncStore);
    }
  });

/** Queues all that this device knows, whoever wrote it, since the account may have none of it. */
export async function joinAccount(store, syncStore) {
  for (const type of SYNCING_TYPES) {
    let key = '';
    while (key !== null) key = await store.write(queueStored, type, key, LINES_AT_ONCE);
  }
  await syncStore.join();
}

/** Applies what an earlier release kept aside and this one can read. */
export const applyKeptAside = (store) =>
  withFewRefreshes(store, async (write) => {
    let position = 0;
    while (position !== null) position = await write(retryKeptAside, position, LINES_AT_ONCE);
    while (await write(mendSome));
  });
