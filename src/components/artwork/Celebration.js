import { StyleSheet, View } from 'react-native';
import Player from './Player';
import { stage } from './stage.js';

/** Bursts out above its parent, so it covers none of it, and lets every touch through. */
export default function Celebration({ presentation: { celebration, isMoving } }) {
  if (!celebration || !isMoving) return null;
  return (
    <View aria-hidden style={[stage, styles.above]}>
      <Player key={celebration} name={celebration} />
    </View>
  );
}

const styles = StyleSheet.create({
  above: { bottom: '100%' },
});
