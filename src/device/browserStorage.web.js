// expo-sqlite keeps the database and its journal in a pool of files that it makes beforehand.
const POOL = 'expo-sqlite';
const POOL_SIZE = 6;

/** Asks the browser not to evict the only copy. Firefox asks the learner, so nothing waits for it. */
export const keepStorage = () => void navigator.storage.persist?.();

/**
 * expo-sqlite fills only an empty pool, so one that a full quota cut short would never open again.
 * It reads the pool once, so the page reloads after a repair.
 */
export async function repairStorage() {
  const root = await navigator.storage.getDirectory();
  const pool = await root.getDirectoryHandle(POOL, { create: true });
  const names = pool.keys();
  let size = 0;
  while (!(await names.next()).done) size++;
  if (size === 0 || size >= POOL_SIZE) return;
  for (; size < POOL_SIZE; size++) await pool.getFileHandle(crypto.randomUUID(), { create: true });
  location.reload();
}

/** Safari, and any browser on iOS, erases a site after a week unless it is on the Home Screen. */
export function mayEraseUnlessInstalled() {
  const { userAgent } = navigator;
  const isWebKit = /AppleWebKit/.test(userAgent) && !/Chrome\/|Android/.test(userAgent);
  return isWebKit && !navigator.standalone && !matchMedia('(display-mode: standalone)').matches;
}
