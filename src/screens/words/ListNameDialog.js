import { useState } from 'react';
import Button from '../../components/Button.js';
import Dialog from '../../components/Dialog.js';
import TextField from '../../components/TextField.js';
import { tidy } from '../../grammar/text.js';
import { MAX_TITLE_LENGTH } from '../../learning/wordLists.js';
import { useSave } from '../../state/useStored.js';
import { saveList } from '../../storage/lists.js';

/** Renames the `list`, or with none makes one. `onClose` gets its id once it is saved. */
export default function ListNameDialog({ list, onClose }) {
  const save = useSave();
  const [title, setTitle] = useState(list?.title ?? '');
  const [error, setError] = useState(null);

  async function submit() {
    if (tidy(title) === '') return setError('Enter a name');
    const { value, message } = await save(saveList, { id: list?.id, title: tidy(title) });
    if (value) onClose(value);
    else setError(message ?? 'You already have a list with this name');
  }

  return (
    <Dialog visible hasCross title={list ? 'Rename list' : 'New list'} onCancel={() => onClose()}>
      <TextField
        label="Name"
        autoFocus
        autoCapitalize="sentences"
        maxLength={MAX_TITLE_LENGTH}
        value={title}
        error={error}
        onChangeText={setTitle}
        onSubmitEditing={submit}
      />
      <Button label={list ? 'Rename' : 'Make list'} onPress={submit} />
    </Dialog>
  );
}
