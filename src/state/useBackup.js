import { useContext, useState } from 'react';
import { makeBackup, restoreBackup } from '../backup/backup.js';
import { readBackupFile } from '../backup/backupFile.js';
import { pickFile, saveFile } from '../device/files';
import { causeOf } from '../storage/failures.js';
import { useNotify } from './NoticeProvider.js';
import { StorageContext } from './storage.js';
import { usePreference } from './usePreference.js';

const SAVED = 'Backup saved. Keep it private: anyone who has it can read it.';

/** `backUp()` hands the learner a file. `backedUpAt` is when the last that they kept was made. */
export function useBackUp() {
  const storage = useContext(StorageContext);
  const notify = useNotify();
  const [backedUpAt, setBackedUpAt] = usePreference('backedUpAt');
  const [isBusy, setIsBusy] = useState(false);

  async function count(madeAt) {
    if (await setBackedUpAt(madeAt)) notify({ message: SAVED });
  }

  async function backUp() {
    setIsBusy(true);
    notify(null);
    try {
      const madeAt = Date.now();
      // Not busy while it is shared: iOS never answers for a sheet that is cancelled halfway.
      const file = await makeBackup(storage, madeAt).finally(() => setIsBusy(false));
      const isKept = await saveFile(file);
      if (isKept) await count(madeAt);
      if (isKept !== null) return;
      const action = { label: 'Yes, it was', onPress: () => count(madeAt) };
      notify({ message: 'Was the backup file saved?', action });
    } catch (error) {
      notify({ isError: true, message: `No backup was made. ${causeOf(error)}` });
    }
  }

  return { backedUpAt, isBusy, backUp };
}

const IDLE = { step: 'idle' };

/**
 * `step` is idle (perhaps with a `problem`), checking, asking (with the `backup`) or restoring.
 * `progress` is the share done of a step that takes time.
 */
export function useRestore() {
  const storage = useContext(StorageContext);
  const notify = useNotify();
  const [, setBackedUpAt] = usePreference('backedUpAt');
  const [state, setState] = useState(IDLE);

  function begin(step) {
    setState({ step, progress: 0 });
    return (progress) => setState({ step, progress });
  }

  async function choose() {
    const file = await pickFile();
    if (!file) return;
    try {
      setState({ step: 'asking', backup: await readBackupFile(file, begin('checking')) });
    } catch (error) {
      setState({ ...IDLE, problem: `${causeOf(error)} Nothing was changed.` });
    }
  }

  async function restore() {
    const { backup } = state;
    try {
      await restoreBackup(storage, backup, begin('restoring'));
      await setBackedUpAt((last) => Math.max(last ?? 0, backup.madeAt));
      setState(IDLE);
      notify({ message: 'Backup restored' });
    } catch (error) {
      const problem = `Restoring did not finish, and nothing was lost. ${causeOf(error)}`;
      setState({ step: 'asking', backup, problem });
    }
  }

  return { ...state, choose, restore, cancel: () => setState(IDLE) };
}
