import { useState } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import Card from '../../components/Card.js';
import { counted, grouped } from '../../components/counted.js';
import Row from '../../components/Row.js';
import TextLink from '../../components/TextLink.js';
import { useNotify } from '../../state/NoticeProvider.js';
import { useRemoval } from '../../state/useRemoval.js';
import { useSections } from '../../state/useSections.js';
import { useSave } from '../../state/useStored.js';
import { moveWords } from '../../storage/lists.js';
import { GAP } from '../../theme.js';
import SectionField from './SectionField.js';

/** Moves or deletes the own words that are ticked. */
export default function SelectionBar({ wordIds, onSelectAll, onDone }) {
  const save = useSave();
  const notify = useNotify();
  const sections = useSections();
  const removeWithUndo = useRemoval();
  const [sectionId, setSectionId] = useState(null);
  const isEmpty = wordIds.length === 0;

  async function move() {
    const curatedWords = sections.find(({ id }) => id === sectionId)?.words;
    const { ok, value: moved } = await save(moveWords, wordIds, sectionId, curatedWords);
    if (!ok) return;
    const stayed = wordIds.length - moved;
    const others = stayed > 0 ? `. Already there: ${grouped(stayed)}` : '';
    notify({ message: `Moved ${counted(moved, 'word')}${others}` });
    onDone();
  }

  async function remove() {
    if (await removeWithUndo({ name: counted(wordIds.length, 'word'), wordIds })) onDone();
  }

  return (
    <Card>
      <Row wrap style={styles.top}>
        <AppText variant="strong" style={styles.count}>
          {grouped(wordIds.length)} selected
        </AppText>
        <TextLink label="Select all" onPress={onSelectAll} />
        <TextLink label="Done" onPress={onDone} />
      </Row>
      <SectionField inRow label="Move to" sectionId={sectionId} onChange={setSectionId} />
      <ButtonRow>
        <Button label="Delete" kind="secondary" disabled={isEmpty} onPress={remove} />
        <Button label="Move" disabled={isEmpty} onPress={move} />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { rowGap: 0, columnGap: 2 * GAP, marginVertical: -GAP / 2 },
  count: { flexGrow: 1 },
});
