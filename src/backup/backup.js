import { localDate } from '../learning/calendar.js';
import { PREFERENCES } from '../storage/preferenceSchema.js';
import { readAllLines, restoreLines } from '../sync/restore.js';
import { writeBackupFile } from './backupFile.js';

const BACKED_UP = Object.entries(PREFERENCES).filter(([, { restore }]) => restore);

/** `{ name, mimeType, pieces }`: a file of every record and of the preferences that may travel. */
export async function makeBackup({ store, preferences }, madeAt) {
  // Restoring onto the defaults leaves out what must stay on this device.
  const travelling = BACKED_UP.map(([name, { initial, restore }]) => [
    name,
    restore(initial, preferences.get(name)),
  ]);
  return {
    name: `ragozo-backup-${localDate(madeAt)}.jsonl`,
    mimeType: 'application/octet-stream',
    pieces: await writeBackupFile({
      madeAt,
      preferences: Object.fromEntries(travelling),
      lines: await store.read(readAllLines),
    }),
  };
}

/** Merges what `readBackupFile` gave into the device. Doing it again changes nothing. */
export async function restoreBackup({ store, preferences }, backup, onProgress) {
  await restoreLines(store, backup.lines, onProgress);
  for (const [name, { read, restore }] of BACKED_UP) {
    await preferences.set(name, restore(preferences.get(name), read(backup.preferences[name])));
  }
}
