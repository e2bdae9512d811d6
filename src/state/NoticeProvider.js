import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { announce } from '../device/screenReader';
import { causeOf } from '../storage/failures.js';

const SHOWN_FOR = 4000;

const NoticeContext = createContext(null);
const NotifyContext = createContext(null);

export const useCurrentNotice = () => useContext(NoticeContext);

/**
 * `notify({ message, action: { label, onPress }, isError })` shows a notice, and `notify(null)`
 * clears it. One with an error or an action stays until it is dismissed or replaced.
 */
export const useNotify = () => useContext(NotifyContext);

let writesBegun = 0;

/**
 * Awaits a write and gives `{ ok, value }`, or `{ ok, message }` after telling the learner that it
 * failed. That notice goes when a write begun after the failure succeeds.
 */
export function useReportedWrite() {
  const notify = useNotify();
  return useCallback(
    async (writing) => {
      const turn = ++writesBegun;
      try {
        const value = await writing;
        notify((notice) => (notice?.failedAfter < turn ? null : notice));
        return { ok: true, value };
      } catch (error) {
        const message = `Could not save. ${causeOf(error)} What was saved before is safe.`;
        notify({ isError: true, message, failedAfter: writesBegun });
        return { ok: false, message };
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
