import { createContext, useEffect } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { SHEET_RADIUS, themedStyles } from '../../theme.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import DoubleTapShield, { useShield } from '../DoubleTapShield.js';
import { column } from '../layout.js';
import Sentence from './Sentence.js';
import { useTappedWord } from './useTappedWord.js';
import WordCard from './WordCard.js';

/** Opens a spot's word. It is null where words are not to be tapped. */
export const PickContext = createContext(null);

/** The sheet covers the page, so it repeats the sentence. */
function WordSheet({ tapped, pick }) {
  const styles = useStyles();
  const raiseShield = useShield();
  useEffect(() => raiseShield, [raiseShield]);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label="Word"
      onRequestClose={tapped.close}
    >
      <SafeAreaProvider>
        <SafeAreaView style={styles.scrim}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={tapped.close}
            style={StyleSheet.absoluteFill}
          />
          <View style={[column, styles.sheet]}>
            <Card>
              <AppText style={styles.sentence}>
                <Sentence sentence={tapped.sentence} chosen={tapped.lookUp.places} onPick={pick} />
              </AppText>
            </Card>
            <WordCard tapped={tapped} onLeave={tapped.close} />
          </View>
          <DoubleTapShield />
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

/** Inside it, a tapped Hungarian word opens in a sheet. */
export default function WordTaps({ children }) {
  const [tapped, pick] = useTappedWord();
  return (
    <>
      <PickContext value={pick}>{children}</PickContext>
      {tapped && <WordSheet tapped={tapped} pick={pick} />}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    borderTopLeftRadius: SHEET_RADIUS,
    borderTopRightRadius: SHEET_RADIUS,
    backgroundColor: colors.taskPage,
  },
  sentence: { fontSize: 18, lineHeight: 28 },
}));
