import { readMeta, writeMeta } from '../storage/meta.js';
import { clearOutbox, queueStored, readOutbox } from '../storage/outbox.js';
import { SYNCING_TYPES } from '../storage/recordTypes.js';
import { LINES_AT_ONCE, withFewRefreshes } from './batches.js';
import { encode } from './format.js';
import { mendSome } from './mend.js';
import { mergeLines, retryKeptAside } from './merge.js';

const PUSHED_AT_ONCE = 400;
const QUEUED_AT_ONCE = 1000;

const PULLS_PER_REFRESH = 25;

async function pullBatch(store, syncStore, write) {
  const { records, cursor, ...rest } = await syncStore.pull(
    await store.read(readMeta, 'syncCursor'),
  );
  if (!rest.hasMore) return rest;
  let start = 0;
  for (; start + LINES_AT_ONCE < records.length; start += LINES_AT_ONCE) {
    await write(mergeLines, records.slice(start, start + LINES_AT_ONCE));
  }
  // The cursor moves with the last records, so an interrupted batch comes again.
  await write(async (tx) => {
    await mergeLines(tx, records.slice(start));
    await writeMeta(tx, 'syncCursor', cursor);
  });
  return rest;
}

/** Tells whether there was anything to push. */
async function pushBatch(store, syncStore) {
  const { changes, position } = await store.read(readOutbox, PUSHED_AT_ONCE);
  if (position === undefined) return false;
  await syncStore.push(changes.map((change) => encode(change)));
  await store.write(clearOutbox, position);
  return true;
}

/** Pulls and pushes by turns until neither has more. Tells whether some records are yet to come. */
export const exchange = (store, syncStore) =>
  withFewRefreshes(store, async (write, refresh) => {
    for (let pulls = 1; ; pulls++) {
      const { hasMore, isWaiting } = await pullBatch(store, syncStore, write);
      if (!hasMore) while (await write(mendSome));
      if (!(await pushBatch(store, syncStore)) && !hasMore) return isWaiting;
      if (pulls % PULLS_PER_REFRESH === 0) await refresh();
    }
  });

/** Queues all that this device knows, whoever wrote it, since the account may have none of it. */
export async function joinAccount(store, syncStore) {
  for (const type of SYNCING_TYPES) {
    let key = '';
    while (key !== null) key = await store.write(queueStored, type, key, QUEUED_AT_ONCE);
  }
  await syncStore.join();
}

/** Applies what an earlier release kept aside and this one can read. */
export const applyKeptAside = (store) =>
  withFewRefreshes(store, async (write) => {
    let position = 0;
    while (position !== null) position = await write(retryKeptAside, position, LINES_AT_ONCE);
  });
