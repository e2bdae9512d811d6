import { StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon.js';
import { themedStyles } from '../../theme.js';

/** Hills behind the track. The sun and the cloud are in sight only where the screen is tall. */
export default function Scenery() {
  const styles = useStyles();
  return (
    <View style={StyleSheet.absoluteFill}>
      <View style={styles.sun} />
      <View style={styles.cloud}>
        <Icon name="cloud" size={56} color="onFill" />
      </View>
      <View style={[styles.hill, styles.near]} />
      <View style={[styles.hill, styles.far]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  sun: {
    position: 'absolute',
    right: 26,
    bottom: 140,
    width: 40,
    height: 40,
    borderRadius: 20,
    backgroundColor: colors.highlight,
  },
  cloud: { position: 'absolute', left: 30, bottom: 136 },
  hill: {
    position: 'absolute',
    width: 240,
    height: 240,
    borderRadius: 120,
    opacity: 0.16,
    backgroundColor: colors.feature,
    transform: [{ scaleX: 1.8 }],
  },
  near: { left: '-5%', bottom: -170 },
  far: { right: '-12%', bottom: -145 },
}));
