import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import Card from '../../components/Card.js';
import ConfirmDialog from '../../components/ConfirmDialog.js';
import TextField from '../../components/TextField.js';
import { isFarTooLong, readPasted } from '../../learning/reader/pasted.js';
import { useLeaveGuard } from '../../state/useLeaveGuard.js';
import { useSave } from '../../state/useStored.js';
import { savePastedText } from '../../storage/pastedTexts.js';

const NO_CLIPBOARD = 'Nothing could be taken from the clipboard. Paste into the box instead.';

/** Takes a text, typed or straight from the clipboard, and gives `onSaved` its id. */
export default function PasteForm({ onSaved }) {
  const [draft, setDraft] = useState('');
  const [error, setError] = useState();
  const guard = useLeaveGuard(draft.trim() !== '');
  const save = useSave();

  async function read(input) {
    const { text, problem } = readPasted(input);
    setError(problem);
    if (problem) return;
    const { ok, value: id } = await save(savePastedText, text);
    setDraft(ok ? '' : input);
    if (ok) onSaved(id);
  }

  // A field that held a whole book would hold up every keystroke.
  function change(input) {
    if (isFarTooLong(input)) return read(input);
    setDraft(input);
    setError(undefined);
  }

  async function paste() {
    const copied = await getStringAsync().catch(() => '');
    if (copied === '') setError(NO_CLIPBOARD);
    else await read(copied);
  }

  return (
    <Card>
      <TextField
        label="Hungarian text"
        placeholder="Paste or type a letter, a form or a story, then tap any word."
        multiline
        numberOfLines={4}
        textAlignVertical="top"
        scrollEnabled
        accents={draft !== ''}
        value={draft}
        error={error}
        onChangeText={change}
      />
      <ButtonRow>
        {draft === '' ? (
          <Button label="Paste and read" icon="clipboard-outline" onPress={paste} />
        ) : (
          <Button label="Read" onPress={() => read(draft)} />
        )}
        {draft !== '' && <Button label="Clear" kind="secondary" onPress={() => change('')} />}
      </ButtonRow>
      <ConfirmDialog
        visible={guard.isAsking}
        title="Leave this text?"
        message="It is kept only once you press Read."
        cancelLabel="Stay"
        confirmLabel="Leave"
        onCancel={guard.stay}
        onConfirm={guard.leave}
      />
    </Card>
  );
}
