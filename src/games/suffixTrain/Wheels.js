import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme.js';

export default function Wheels() {
  return (
    <View style={styles.axle}>
      <View style={styles.wheel} />
      <View style={styles.wheel} />
    </View>
  );
}

const styles = StyleSheet.create({
  axle: { flexDirection: 'row', justifyContent: 'space-around', marginTop: -5 },
  wheel: {
    width: 12,
    height: 12,
    borderRadius: 6,
    borderWidth: 4,
    borderColor: colors.text,
    backgroundColor: colors.card,
  },
});
