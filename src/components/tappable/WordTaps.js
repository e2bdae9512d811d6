import { createContext } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { SHEET_RADIUS, themedStyles } from '../../theme.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import { column, useIsSideways } from '../layout.js';
import Overlay from '../Overlay.js';
import Sentence from './Sentence.js';
import { useTappedWord } from './useTappedWord.js';
import WordCard from './WordCard.js';

/** Opens a spot's word. It is null where words are not to be tapped. */
export const PickContext = createContext(null);

/** The sheet covers the page, so it repeats the sentence. */
function WordSheet({ tapped, pick }) {
  const styles = useStyles();
  const isSideways = useIsSideways();
  return (
    <Overlay label="Word" onClose={tapped.close} style={styles.atFoot}>
      <Pressable aria-hidden tabIndex={-1} onPress={tapped.close} style={StyleSheet.absoluteFill} />
      <View style={[column, styles.sheet, isSideways && styles.beside]}>
        {(tapped.previous || tapped.next) && (
          <Card style={[styles.shrinking, isSideways && styles.half]}>
            <ScrollView>
              <AppText style={styles.sentence}>
                <Sentence sentence={tapped.sentence} chosen={tapped.lookUp.places} onPick={pick} />
              </AppText>
            </ScrollView>
          </Card>
        )}
        <View style={isSideways && styles.half}>
          <WordCard tapped={tapped} onLeave={tapped.close} />
        </View>
      </View>
    </Overlay>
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
  atFoot: { justifyContent: 'flex-end' },
  beside: { flexDirection: 'row' },
  half: { flex: 1 },
  shrinking: { flexShrink: 1 },
  sheet: {
    maxHeight: '95%',
    borderTopLeftRadius: SHEET_RADIUS,
    borderTopRightRadius: SHEET_RADIUS,
    backgroundColor: colors.taskPage,
  },
  sentence: { fontSize: 18, lineHeight: 28 },
}));
