import { useMemo, useRef, useState } from 'react';
import { discardCopies } from '../device/files';
import { storyFrom } from '../learning/story/paths.js';
import { eraseStory, readStory, saveFacts, STORY_TYPES } from '../storage/story.js';
import { useSave, useStored } from './useStored.js';

/** `{ story, rewrites }`, or undefined until they are read. */
export function useStory() {
  const stored = useStored(STORY_TYPES, readStory);
  return useMemo(
    () => stored && { story: storyFrom(stored.values), rewrites: stored.rewrites },
    [stored],
  );
}

/**
 * The story as it is being typed. `change({ [path]: value })` shows at once and is saved at once,
 * along with whatever an earlier save failed to keep.
 */
export function useStoryForm() {
  const stored = useStored(STORY_TYPES, readStory);
  const save = useSave();
  const [edits, setEdits] = useState({});
  const unsaved = useRef({});

  return useMemo(() => {
    async function change(values) {
      setEdits((earlier) => ({ ...earlier, ...values }));
      const batch = { ...unsaved.current, ...values };
      unsaved.current = batch;
      const { ok } = await save(saveFacts, batch);
      if (ok && unsaved.current === batch) unsaved.current = {};
    }

    async function erase() {
      const { ok } = await save(eraseStory);
      if (ok) {
        unsaved.current = {};
        setEdits({});
        discardCopies();
      }
      return ok;
    }

    return (
      stored && { values: { ...stored.values, ...edits }, rewrites: stored.rewrites, change, erase }
    );
  }, [stored, edits, save]);
}
