// Lines in one transaction: few enough that a learner's own save never waits long for its turn.
export const LINES_AT_ONCE = 2000;

export const inBatches = (items, size) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );

/**
 * Runs `work(write, refresh)`, where open screens hear of the writes only at `refresh` and at the
 * end. They would otherwise read everything again after each of a first sync's many batches.
 */
export async function withFewRefreshes(store, work) {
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
