import { bringBack, remove } from '../storage/lists.js';
import { useNotify } from './NoticeProvider.js';
import { useStore } from './storage.js';
import { useSave } from './useStored.js';

const UNDOABLE_FOR = 10 * 60_000;

// Not in the notice, which goes as soon as the next word is opened.
const removalsByStore = new WeakMap();

/**
 * `await removeWithUndo({ name, wordIds, listId })` deletes, and tells whether it could. Undo steps
 * back through the recent deletions.
 */
export function useRemoval() {
  const store = useStore();
  const save = useSave();
  const notify = useNotify();

  function offerUndo(removals, done) {
    removalsByStore.set(store, removals);
    const last = removals.at(-1);
    notify({
      message: [done, last && `Deleted ${last.name}`].filter(Boolean).join('. '),
      action: last && { label: 'Undo', onPress: () => undo(removals) },
    });
  }

  async function undo(removals) {
    const last = removals.at(-1);
    const { ok, value: twins } = await save(bringBack, last);
    if (!ok) return;
    const message =
      twins > 0
        ? 'A word that is already in this section was not restored'
        : `Restored ${last.name}`;
    offerUndo(removals.slice(0, -1), message);
  }

  return async (removal) => {
    const { ok } = await save(remove, removal);
    const recent = (removalsByStore.get(store) ?? []).filter(
      ({ at }) => Date.now() - at < UNDOABLE_FOR,
    );
    if (ok) offerUndo([...recent, { ...removal, at: Date.now() }]);
    return ok;
  };
}
