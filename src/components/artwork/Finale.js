import { StyleSheet, View } from 'react-native';
import Player from './Player';
import { stage, STAGE_WIDTH } from './stage.js';
import Still from './Still.js';

/** Keeps room for the trophy and bunting; the confetti falls on over whatever follows. */
export default function Finale({ presentation: { celebration, isMoving } }) {
  if (celebration !== 'finale') return null;
  return (
    <View aria-hidden style={styles.room}>
      <View style={stage}>{isMoving ? <Player name="finale" /> : <Still name="finale" />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: {
    zIndex: 1,
    width: '100%',
    maxWidth: STAGE_WIDTH,
    aspectRatio: 3.2,
    alignSelf: 'center',
    pointerEvents: 'none',
  },
});
