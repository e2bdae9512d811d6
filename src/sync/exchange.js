import { readMeta, writeMeta } from '../storage/meta.js';
import { clearOutbox, queueStored, readOutbox } from '../storage/outbox.js';
import { RECORD_TYPES } from '../storage/records.js';
import { encode } from './format.js';
import { mendSome } from './mend.js';
import { mergeLines, retryKeptAside } from './merge.js';

// Records in one transaction: few enough that a learner's own save never waits long for its turn.
const MERGED_AT_ONCE = 100;
const PUSHED_AT_ONCE = 400;
const QUEUED_AT_ONCE = 1000;

const PULLS_PER_REFRESH = 25;

/**
 * Runs `work(write, refresh)`, where open screens hear of the writes only at `refresh` and at the
 * end. They would otherwise read everything again after each of a first sync's thousand batches.
 */
async function withFewRefreshes(store, work) {
  const changed = new Set();
  const write = (change, ...values) => store.write((tx) => change({ ...tx, changed }, ...values));
  async function refresh() {
    if (changed.size === 0) return;
    await store.write((tx) => changed.forEach((type) => tx.changed.add(type)));
    changed.clear();
  }
  try {
    return await work(write, refresh);
  } finally {
    await refresh();
  }
}

async function pullBatch(store, syncStore, write) {
  const { records, cursor, ...rest } = await syncStore.pull(
    await store.read(readMeta, 'syncCursor'),
  );
  if (!rest.hasMore) return rest;
  let start = 0;
  for (; start + MERGED_AT_ONCE < records.length; start += MERGED_AT_ONCE) {
    await write(mergeLines, records.slice(start, start + MERGED_AT_ONCE));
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
  await syncStore.push(changes.map(encode));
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
  for (const type of Object.keys(RECORD_TYPES)) {
    let key = '';
    while (key !== null) key = await store.write(queueStored, type, key, QUEUED_AT_ONCE);
  }
  await syncStore.join();
}

/** Applies what an earlier release kept aside and this one can read. */
export const applyKeptAside = (store) =>
  withFewRefreshes(store, async (write) => {
    let position = 0;
    while (position !== null) position = await write(retryKeptAside, position, MERGED_AT_ONCE);
  });
