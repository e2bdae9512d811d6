import { useState } from 'react';
import { DUPLICATE_MESSAGE, MAX_NOTES_LENGTH, validateWord } from '../learning/wordRules.js';
import { saveWord } from '../storage/words.js';
import { useNotify } from './NoticeProvider.js';
import { useRemoval } from './useRemoval.js';
import { useSections } from './useSections.js';
import { useSave } from './useStored.js';

const FIELDS = ['hu', 'en', 'notes', 'sectionId'];

/** A draft of a word that has its `id` from the start, so a double tap on Save adds one word. */
export function useWordForm(opened, opensNew) {
  const save = useSave();
  const notify = useNotify();
  const removeWithUndo = useRemoval();
  const sections = useSections();
  const [{ word, isNew }, setSaved] = useState({ word: opened, isNew: opensNew });
  const [draft, setDraft] = useState(word);
  const [errors, setErrors] = useState({});
  const [isDone, setIsDone] = useState(false);
  const changed = FIELDS.filter((field) => draft[field] !== word[field]);
  // Notes that were joined from two devices may stay as long as they are.
  const notesLimit = Math.max(MAX_NOTES_LENGTH, [...word.notes].length);

  function change(field, value) {
    setDraft((old) => ({ ...old, [field]: value }));
    setErrors(({ [field]: mended, pair, ...others }) => others);
  }

  /** Shows the draft's errors, and gives them. */
  function check() {
    const { errors: faults } = validateWord(draft, notesLimit);
    setErrors(faults);
    return faults;
  }

  /** Saves the checked draft and stays open. Gives the saved `value`, or in `message` why not. */
  async function keep() {
    if (!isNew && changed.length === 0) return {};
    const { id, sectionId } = draft;
    const curatedWords = sections.find((section) => section.id === sectionId)?.words;
    const all = { ...validateWord(draft).word, sectionId };
    // Another device may have changed the other fields since the form opened.
    const fields = isNew ? all : Object.fromEntries(changed.map((field) => [field, all[field]]));
    const { ok, value, message } = await save(saveWord, { ...fields, id }, curatedWords);
    if (!ok) return { message };
    if (!value) return { message: DUPLICATE_MESSAGE, isDuplicate: true };
    setSaved({ word: draft, isNew: false });
    return { value };
  }

  /** Saves the draft and closes the form if it can, and gives the errors. */
  async function submit() {
    const faults = check();
    if (Object.keys(faults).length > 0) return faults;
    const { value, message, isDuplicate } = await keep();
    if (value) notify({ message: `Saved “${value.hu}”` });
    if (!message) setIsDone(true);
    const refusal = isDuplicate ? { pair: message } : {};
    setErrors(refusal);
    return refusal;
  }

  async function remove() {
    if (await removeWithUndo({ name: `“${word.hu}”`, wordIds: [word.id] })) setIsDone(true);
  }

  return {
    draft,
    errors,
    notesLimit,
    isChanged: changed.length > 0,
    isNew,
    isDone,
    change,
    check,
    keep,
    submit,
    remove,
  };
}
