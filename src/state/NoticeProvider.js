import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { announce } from '../device/screenReader';

const SHOWN_FOR = 4000;

const NoticeContext = createContext(null);
const NotifyContext = createContext(null);

export const useCurrentNotice = () => useContext(NoticeContext);

/**
 * `notify({ message, action: { label, onPress }, isError })` shows a notice, and `notify(null)`
 * clears it. One with an error or an action stays until it is dismissed or replaced.
 */
export const useNotify = () => useContext(NotifyContext);

/** Awaits a write and gives `{ ok, value }`, telling the learner if it failed. */
export function useReportedWrite() {
  const notify = useNotify();
  return useCallback(
    async (writing) => {
      try {
        return { ok: true, value: await writing };
      } catch (error) {
        notify({
          isError: true,
          message: `Could not save (${error.message}). What was saved before is safe. Free some space and try again.`,
        });
        return { ok: false };
      }
    },
    [notify],
  );
}

export default function NoticeProvider({ children }) {
  const [notice, notify] = useState(null);

  useEffect(() => {
    if (!notice) return;
    announce(notice.message);
    // Notices show at the foot of the screen, which a phone's keyboard covers.
    if (notice.isError) Keyboard.dismiss();
    if (notice.isError || notice.action) return;
    const timer = setTimeout(() => notify(null), SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [notice]);

  return (
    <NotifyContext value={notify}>
      <NoticeContext value={notice}>{children}</NoticeContext>
    </NotifyContext>
  );
}
