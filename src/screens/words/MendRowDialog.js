import { useState } from 'react';
import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import Dialog from '../../components/Dialog.js';
import TextField from '../../components/TextField.js';
import { validateWord } from '../../learning/wordRules.js';

/** Edits a row of an import. `onMend` gets its new fields, or null if it is to be left out. */
export default function MendRowDialog({ row, onMend, onClose }) {
  const [draft, setDraft] = useState({ hu: row.hu, en: row.en, notes: row.notes });
  const [errors, setErrors] = useState({});
  const bound = (field) => ({
    value: draft[field],
    error: errors[field],
    onChangeText: (text) => setDraft({ ...draft, [field]: text }),
  });

  function close(fields) {
    onMend(fields);
    onClose();
  }

  function keep() {
    const checked = validateWord(draft);
    if (Object.keys(checked.errors).length > 0) setErrors(checked.errors);
    else close({ ...checked.word, isVouchedFor: true });
  }

  return (
    <Dialog visible hasCross title={row.place} onCancel={onClose}>
      <TextField label="Hungarian" accents {...bound('hu')} />
      <TextField label="English" {...bound('en')} />
      <TextField label="Notes" multiline {...bound('notes')} />
      <ButtonRow>
        <Button label="Leave out" kind="secondary" onPress={() => close(null)} />
        <Button label="Keep" onPress={keep} />
      </ButtonRow>
    </Dialog>
  );
}
