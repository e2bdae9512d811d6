import { bringBack, remove } from '../storage/lists.js';
import { useNotify } from './NoticeProvider.js';
import { useSave } from './useStored.js';

/**
 * `await removeWithUndo({ name, wordIds, listId })` deletes, and tells whether it could. The notice
 * keeps the earlier deletions, so that Undo steps back through them.
 */
export function useRemoval() {
  const save = useSave();
  const notify = useNotify();

  const noticeOf = (removals, opening = '') => ({
    removals,
    message: `${opening}Deleted ${removals.at(-1).name}`,
    action: { label: 'Undo', onPress: () => undo(removals) },
  });

  async function undo(removals) {
    const last = removals.at(-1);
    const { ok, value: twins } = await save(bringBack, last);
    if (!ok) return;
    const message =
      twins > 0
        ? 'A word that is already in this section was not restored'
        : `Restored ${last.name}`;
    notify(removals.length > 1 ? noticeOf(removals.slice(0, -1), `${message}. `) : { message });
  }

  return async (removal) => {
    const { ok } = await save(remove, removal);
    if (ok) notify((notice) => noticeOf([...(notice?.removals ?? []), removal]));
    return ok;
  };
}
