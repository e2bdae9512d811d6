import { useCallback, useEffect } from 'react';
import { failures } from '../api/protocol.js';
import { forgetSecret, readSecret, saveSecret } from '../device/secrets';
import { useServer } from './ProposalsProvider.js';
import { useSettings } from './useSettings.js';

const CODE = 'ragozo.curatorCode';

export const readCuratorCode = () => readSecret(CODE);

/** `unlock(code)` makes this device a curator's if the server accepts the code, and throws if not. */
export function useCurator() {
  const { api } = useServer();
  const [{ isCurator }, changeSettings] = useSettings();

  const lock = useCallback(async () => {
    await forgetSecret(CODE);
    await changeSettings({ isCurator: false });
  }, [changeSettings]);

  useEffect(() => {
    // The flag outlives the code when a backup is restored or a browser tab is closed.
    // A keychain that cannot be read just now proves nothing.
    if (isCurator)
      readCuratorCode()
        .then((code) => code || lock())
        .catch(() => {});
  }, [isCurator, lock]);

  async function unlock(code) {
    if (!api) throw failures.noServer();
    await api.list(code, { limit: 1 });
    await saveSecret(CODE, code);
    await changeSettings({ isCurator: true });
  }

  return { isCurator, unlock, lock };
}
