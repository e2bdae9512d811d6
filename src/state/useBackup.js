import { useContext, useState } from 'react';
import { makeBackup, restoreBackup } from '../backup/backup.js';
import { readBackupFile } from '../backup/backupFile.js';
import { pickFile, saveFile } from '../device/files';
import { causeOf } from '../storage/failures.js';
import { useNotify } from './NoticeProvider.js';
import { StorageContext } from './storage.js';
import { usePreference } from './usePreference.js';

/** `backUp()` hands the learner a file. `backedUpAt` is when the last one was made, or null. */
export function useBackUp() {
  const storage = useContext(StorageContext);
  const notify = useNotify();
  const [backedUpAt, setBackedUpAt] = usePreference('backedUpAt');
  const [isBusy, setIsBusy] = useState(false);

  async function backUp() {
    setIsBusy(true);
    notify(null);
    try {
      const madeAt = Date.now();
      await saveFile(await makeBackup(storage, madeAt));
      await setBackedUpAt(madeAt);
    } catch (error) {
      notify({ isError: true, message: `No backup was made. ${causeOf(error)}` });
    }
    setIsBusy(false);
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
