import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Choices from '../../components/Choices.js';
import Heading from '../../components/Heading.js';
import IconButton from '../../components/IconButton.js';
import MenuCard from '../../components/MenuCard.js';
import Page from '../../components/Page.js';
import Row from '../../components/Row.js';
import { TEXTS } from '../../content/texts/index.js';
import { WARM_UP_STEPS } from '../../learning/reader/lookUps.js';
import { useSpeech } from '../../state/SpeechProvider.js';
import { useSteps } from '../../state/useSteps.js';
import PastedTexts from './PastedTexts.js';
import PasteForm from './PasteForm.js';

const LEVELS = ['A1', 'A2', 'B1'].map((level) => ({ label: level, value: level }));

export default function ReaderScreen({ navigation }) {
  const [level, setLevel] = useState('A1');
  const { canSpeak } = useSpeech();
  useSteps(WARM_UP_STEPS);
  const open = (textId, more) => navigation.navigate('ReaderText', { textId, ...more });
  return (
    <Page>
      <PasteForm onSaved={open} />
      <PastedTexts onOpen={open} />
      <Heading>Texts to read</Heading>
      <Choices label="Level" options={LEVELS} value={level} onChange={setLevel} />
      {TEXTS.filter((text) => text.level === level).map(({ id, title, english }) => (
        <Row key={id} style={styles.row}>
          <View style={styles.card}>
            <MenuCard title={english} subtitle={`*${title}*`} onPress={() => open(id)} />
          </View>
          {canSpeak && (
            <IconButton
              icon="headset"
              label={`Listen first: ${english}`}
              onPress={() => open(id, { isHeardFirst: true })}
            />
          )}
        </Row>
      ))}
    </Page>
  );
}

const styles = StyleSheet.create({
  row: { gap: 4 },
  card: { flex: 1 },
});
