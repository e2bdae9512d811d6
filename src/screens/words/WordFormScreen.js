import { randomUUID } from 'expo-crypto';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import Card from '../../components/Card.js';
import ConfirmDialog from '../../components/ConfirmDialog.js';
import { IN_HUNGARIAN } from '../../components/Hungarian.js';
import Page from '../../components/Page.js';
import TextField from '../../components/TextField.js';
import { announce } from '../../device/screenReader';
import { useLeaveGuard } from '../../state/useLeaveGuard.js';
import { useWordForm } from '../../state/useWordForm.js';
import ProposalPanel from './ProposalPanel.js';
import SectionField from './SectionField.js';

/** Edits the `saved` own word, or adds one, at first with the route's `hu`, `en` and `sectionId`. */
export default function WordFormScreen({ navigation, route, saved }) {
  const { sectionId = null, hu = '', en = '' } = route.params;
  const [word] = useState(() => saved ?? { id: randomUUID(), hu, en, notes: '', sectionId });
  const form = useWordForm(word, !saved);
  const { draft, errors, notesLimit, isChanged, isNew, isDone, change } = form;
  const guard = useLeaveGuard(isChanged && !isDone);
  const scroller = useRef(null);
  const title = isNew ? 'New word' : 'Edit word';

  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  useEffect(() => {
    if (isDone) navigation.goBack();
  }, [isDone, navigation]);

  // The buttons sit below the fields, so the one at fault may be out of sight.
  function showFault(faults) {
    const [field, fault] = Object.entries(faults)[0] ?? [];
    if (!fault) return false;
    announce(fault);
    if (field === 'notes') scroller.current?.scrollToEnd({ animated: false });
    else scroller.current?.scrollTo({ y: 0, animated: false });
    return true;
  }

  const saveOrShowFault = async () => showFault(await form.submit());

  const bound = (field) => ({
    value: draft[field],
    error: errors[field],
    onChangeText: (text) => change(field, text),
  });

  return (
    <Page
      scrollRef={scroller}
      footer={
        <ButtonRow>
          {!isNew && <Button label="Delete" kind="secondary" icon="trash" onPress={form.remove} />}
          <Button label="Save" onPress={saveOrShowFault} />
        </ButtonRow>
      }
    >
      <Card>
        <TextField
          label="Hungarian"
          accents
          autoFocus={!saved}
          lang={IN_HUNGARIAN.lang}
          {...bound('hu')}
          error={errors.hu ?? errors.pair}
        />
        <TextField label="English" onSubmitEditing={saveOrShowFault} {...bound('en')} />
        <SectionField sectionId={draft.sectionId} onChange={(id) => change('sectionId', id)} />
        <TextField label="Notes" multiline rows={3} textAlignVertical="top" {...bound('notes')} />
        <AppText variant="small" color="mutedText" style={styles.limit}>
          Optional · {[...draft.notes].length} of {notesLimit} characters
        </AppText>
      </Card>
      <ProposalPanel word={draft} isValid={() => !showFault(form.check())} saveWord={form.keep} />
      <ConfirmDialog
        visible={guard.isAsking}
        title="Discard your changes?"
        message="What you typed is not saved yet."
        cancelLabel="Keep editing"
        confirmLabel="Discard"
        onCancel={guard.stay}
        onConfirm={guard.leave}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  limit: { marginTop: -4, textAlign: 'right' },
});
