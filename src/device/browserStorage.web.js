// expo-sqlite keeps the database and its journal in a pool of files that it makes beforehand.
const POOL = 'expo-sqlite';
const POOL_SIZE = 6;

/** It fills only an empty pool, so one that a full quota cut short would never open again. */
async function refillPool() {
  const root = await navigator.storage.getDirectory();
  const pool = await root.getDirectoryHandle(POOL, { create: true });
  const names = pool.keys();
  let size = 0;
  while (!(await names.next()).done) size++;
  if (size === 0) return;
  for (; size < POOL_SIZE; size++) await pool.getFileHandle(crypto.randomUUID(), { create: true });
}

/** Asks the browser not to evict the only copy, and readies its files for the database. */
export async function prepareStorage() {
  // Firefox asks the learner, and the app need not wait for the answer.
  navigator.storage.persist?.();
  await refillPool();
}

/** Safari, and any browser on iOS, erases a site after a week unless it is on the Home Screen. */
export function mayEraseUnlessInstalled() {
  const { userAgent } = navigator;
  const isWebKit = /AppleWebKit/.test(userAgent) && !/Chrome\/|Android/.test(userAgent);
  return isWebKit && !navigator.standalone && !matchMedia('(display-mode: standalone)').matches;
}
