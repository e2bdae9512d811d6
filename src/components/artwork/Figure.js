import { StyleSheet, View } from 'react-native';
import Player from './Player';
import Still from './Still.js';

/** The Owl in his mood, the emblem of a celebration, or the Owl made to wear that emblem. */
export default function Figure({ presentation: { owlMood, celebration, isMoving }, size }) {
  // The finale has a stage of its own; beside a line, a star stands for it.
  const emblem = celebration && <Still name={celebration === 'finale' ? 'star' : celebration} />;
  const owl = owlMood && <Still name={owlMood} />;
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {owl && (isMoving ? <Player key={owlMood} name={owlMood} poster={owl} /> : owl)}
      {emblem && <View style={owl ? styles.worn : styles.alone}>{emblem}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  alone: { flex: 1, margin: 4 },
  worn: { position: 'absolute', right: -2, bottom: -5, width: '38%', height: '38%' },
});
