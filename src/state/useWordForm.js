import { useState } from 'react';
import { DUPLICATE_MESSAGE, MAX_NOTES_LENGTH, validateWord } from '../learning/wordRules.js';
import { deleteWord, restoreWord, saveWord } from '../storage/words.js';
import { useNotify } from './NoticeProvider.js';
import { useSections } from './useSections.js';
import { useSave } from './useStored.js';

const FIELDS = ['hu', 'en', 'notes', 'sectionId'];

/** A draft of a word that has its `id` from the start, so a double tap on Save adds one word. */
export function useWordForm(word, isNew) {
  const save = useSave();
  const notify = useNotify();
  const sections = useSections();
  const [draft, setDraft] = useState(word);
  const [errors, setErrors] = useState({});
  const [isDone, setIsDone] = useState(false);
  const changed = FIELDS.filter((field) => draft[field] !== word[field]);
  // Notes that were joined from two devices may stay as long as they are.
  const notesLimit = Math.max(MAX_NOTES_LENGTH, [...word.notes].length);

  function finish(notice) {
    notify(notice);
    setIsDone(true);
  }

  function change(field, value) {
    setDraft((old) => ({ ...old, [field]: value }));
    setErrors(({ [field]: mended, pair, ...others }) => others);
  }

  async function store({ word: checked, errors: faults }) {
    if (Object.keys(faults).length > 0) return faults;
    const { id, sectionId } = draft;
    const curatedWords = sections.find((section) => section.id === sectionId)?.words;
    const all = { ...checked, sectionId };
    // Another device may have changed the other fields since the form opened.
    const fields = isNew ? all : Object.fromEntries(changed.map((field) => [field, all[field]]));
    const { ok, value } = await save(saveWord, { ...fields, id }, curatedWords);
    if (ok && !value) return { pair: DUPLICATE_MESSAGE };
    if (ok) finish({ message: `Saved “${value.hu}”` });
    return {};
  }

  /** Saves the draft if it can, and gives the errors. */
  async function submit() {
    if (!isNew && changed.length === 0) {
      setIsDone(true);
      return {};
    }
    const faults = await store(validateWord(draft, notesLimit));
    setErrors(faults);
    return faults;
  }

  async function undoRemove() {
    const { ok, value } = await save(restoreWord, word.id);
    if (ok) notify({ message: value ? `Restored “${value.hu}”` : DUPLICATE_MESSAGE });
  }

  async function remove() {
    if (!(await save(deleteWord, word.id)).ok) return;
    finish({ message: `Deleted “${word.hu}”`, action: { label: 'Undo', onPress: undoRemove } });
  }

  return {
    draft,
    errors,
    notesLimit,
    isChanged: changed.length > 0,
    isDone,
    change,
    submit,
    remove,
  };
}
