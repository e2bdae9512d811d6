import { useEffect, useState } from 'react';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import Dialog from '../../components/Dialog.js';
import Hungarian from '../../components/Hungarian.js';
import SelectField from '../../components/SelectField.js';
import TextField from '../../components/TextField.js';
import { announce } from '../../device/screenReader';
import { validateWord } from '../../learning/wordRules.js';
import { useSections } from '../../state/useSections.js';

const NONE_CHOSEN = { value: null, label: 'Not chosen yet' };

/**
 * Asks which curated section a word is offered to, and with `editable` for its text too. Mount it
 * to show it. `onSubmit(offer)` resolves to null, or to the fault that keeps the dialog open.
 */
export default function ProposalDialog({
  title,
  submitLabel = 'Propose',
  word,
  editable,
  onSubmit,
  onClose,
}) {
  const sections = useSections();
  const [fields, setFields] = useState({ hu: word.hu, en: word.en, sectionId: word.sectionId });
  const [errors, setErrors] = useState({});
  const [isBusy, setIsBusy] = useState(false);

  useEffect(() => {
    const fault = Object.values(errors).find(Boolean);
    if (fault) announce(fault);
  }, [errors]);

  const setField = (name) => (value) => {
    setFields({ ...fields, [name]: value });
    setErrors({});
  };

  async function submit() {
    const { word: tidied, errors: faults } = validateWord(fields);
    const section = sections.find(({ id }) => id === fields.sectionId);
    setErrors({ ...faults, general: !section && 'Choose a section' });
    if (!section || faults.hu || faults.en) return;
    setIsBusy(true);
    const general = await onSubmit({ hu: tidied.hu, en: tidied.en, sectionId: section.id });
    setIsBusy(false);
    if (general) setErrors({ general });
    else onClose();
  }

  return (
    <Dialog visible title={title} onCancel={onClose}>
      {editable ? (
        <>
          <TextField
            accents
            label="Hungarian"
            value={fields.hu}
            error={errors.hu}
            onChangeText={setField('hu')}
          />
          <TextField
            label="English"
            value={fields.en}
            error={errors.en}
            onChangeText={setField('en')}
          />
        </>
      ) : (
        <AppText centred>
          <Hungarian variant="strong">{word.hu}</Hungarian> · {word.en}
        </AppText>
      )}
      <SelectField
        label="Section"
        title="Choose a section"
        options={[NONE_CHOSEN, ...sections.map(({ id, title }) => ({ value: id, label: title }))]}
        value={fields.sectionId}
        onChange={setField('sectionId')}
      />
      {Boolean(errors.general) && (
        <AppText role="alert" variant="strong" color="wrong" centred>
          {errors.general}
        </AppText>
      )}
      <ButtonRow>
        <Button label="Cancel" kind="secondary" onPress={onClose} />
        <Button label={submitLabel} disabled={isBusy} onPress={submit} />
      </ButtonRow>
    </Dialog>
  );
}
