import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import { counted } from '../../components/counted.js';
import Dialog from '../../components/Dialog.js';
import Hungarian from '../../components/Hungarian.js';
import MenuCard from '../../components/MenuCard.js';
import Row from '../../components/Row.js';
import TextLink from '../../components/TextLink.js';
import { useSave, useStored } from '../../state/useStored.js';
import { setAside } from '../../storage/flashcards.js';
import { readAside } from '../../storage/study.js';

/** The way back for cards that were set aside. With none, it shows nothing. */
export default function AsideCards() {
  const save = useSave();
  const words = useStored(['cardHold', 'word'], readAside) ?? [];
  const [isOpen, setIsOpen] = useState(false);
  if (words.length === 0) return null;

  function bringBack(id) {
    setIsOpen(words.length > 1);
    save(setAside, id, false);
  }

  return (
    <>
      <MenuCard
        title="Cards set aside"
        subtitle={counted(words.length, 'card')}
        icon="pause"
        tone="feature"
        onPress={() => setIsOpen(true)}
      />
      <Dialog hasCross visible={isOpen} title="Cards set aside" onCancel={() => setIsOpen(false)}>
        {words.map(({ id, hu, en }) => (
          <Row key={id}>
            <View style={styles.word}>
              <Hungarian variant="strong">{hu}</Hungarian>
              <AppText variant="small">{en}</AppText>
            </View>
            <TextLink
              label="Bring back"
              aria-label={`Bring back ${hu}`}
              onPress={() => bringBack(id)}
            />
          </Row>
        ))}
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({
  word: { flex: 1 },
});
