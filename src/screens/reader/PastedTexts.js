import { useState } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import ConfirmDialog from '../../components/ConfirmDialog.js';
import { counted } from '../../components/counted.js';
import Heading from '../../components/Heading.js';
import Hungarian from '../../components/Hungarian.js';
import IconButton from '../../components/IconButton.js';
import KeptHere from '../../components/KeptHere.js';
import Row from '../../components/Row.js';
import Tap from '../../components/Tap.js';
import TextLink from '../../components/TextLink.js';
import { useSave, useStored } from '../../state/useStored.js';
import { deletePastedTexts, readPastedTexts } from '../../storage/pastedTexts.js';

const AT_FIRST = 5;

const titleOf = ({ opening }) => opening.replaceAll('\n', ' ');

/** The learner's own texts, to open or to delete. */
export default function PastedTexts({ onOpen }) {
  const texts = useStored(['pastedText'], readPastedTexts) ?? [];
  const [showsAll, setShowsAll] = useState(false);
  const [doomed, setDoomed] = useState([]);
  const save = useSave();
  if (texts.length === 0) return null;

  function remove() {
    save(
      deletePastedTexts,
      doomed.map(({ id }) => id),
    );
    setDoomed([]);
  }

  return (
    <>
      <Heading>My texts</Heading>
      <Card style={styles.card}>
        {texts.slice(0, showsAll ? undefined : AT_FIRST).map((text) => (
          <Row key={text.id}>
            <Tap onPress={() => onOpen(text.id)} style={styles.text}>
              <Hungarian variant="strong" numberOfLines={2}>
                {titleOf(text)}
              </Hungarian>
              <AppText variant="small" color="mutedText">
                {counted(text.length, 'character')}
              </AppText>
            </Tap>
            <IconButton
              icon="trash-outline"
              label={`Delete: ${titleOf(text)}`}
              onPress={() => setDoomed([text])}
            />
          </Row>
        ))}
        <KeptHere color="mutedText" />
        {texts.length > 1 && (
          <Row wrap style={styles.links}>
            <TextLink label="Delete all" onPress={() => setDoomed(texts)} />
            {texts.length > AT_FIRST && !showsAll && (
              <TextLink label={`Show all ${texts.length}`} onPress={() => setShowsAll(true)} />
            )}
          </Row>
        )}
      </Card>
      <ConfirmDialog
        visible={doomed.length > 0}
        title={doomed.length === 1 ? 'Delete this text?' : `Delete all ${doomed.length} texts?`}
        message="Your cards stay, with their sentences."
        confirmLabel="Delete"
        onCancel={() => setDoomed([])}
        onConfirm={remove}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  text: { flex: 1 },
  links: { justifyContent: 'space-between' },
});
