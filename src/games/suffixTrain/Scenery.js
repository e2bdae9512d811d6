import { StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon.js';
import { colors } from '../../theme.js';

/** Hills behind the track. The sun and the cloud are in sight only where the screen is tall. */
export default function Scenery() {
  return (
    <View style={StyleSheet.absoluteFill}>
      <View style={styles.sun} />
      <View style={styles.cloud}>
        <Icon name="cloud" size={56} color={colors.onDark} />
      </View>
      <View style={[styles.hill, styles.near]} />
      <View style={[styles.hill, styles.far]} />
    </View>
  );
}

const styles = StyleSheet.create({
  sun: {
    position: 'absolute',
    right: 26,
    bottom: 140,
    width: 40,
    height: 40,
    borderRadius: 20,
    backgroundColor: colors.gold,
  },
  cloud: { position: 'absolute', left: 30, bottom: 136 },
  hill: {
    position: 'absolute',
    width: 240,
    height: 240,
    borderRadius: 120,
    opacity: 0.16,
    backgroundColor: colors.teal,
    transform: [{ scaleX: 1.8 }],
  },
  near: { left: '-5%', bottom: -170 },
  far: { right: '-12%', bottom: -145 },
});
