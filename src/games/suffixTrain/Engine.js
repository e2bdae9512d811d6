import { View } from 'react-native';
import { themedStyles } from '../../theme.js';
import Wheels from './Wheels.js';

export default function Engine() {
  const styles = useStyles();
  return (
    <View>
      <View style={styles.frame}>
        <View style={[styles.steam, styles.highSteam]} />
        <View style={styles.steam} />
        <View style={styles.funnel} />
        <View style={styles.boiler} />
        <View style={styles.cab}>
          <View style={styles.window} />
        </View>
      </View>
      <Wheels />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { width: 48, height: 46, flexDirection: 'row', alignItems: 'flex-end' },
  steam: {
    position: 'absolute',
    borderRadius: 10,
    backgroundColor: colors.onFill,
    top: -2,
    left: 10,
    width: 9,
    height: 9,
  },
  highSteam: { top: -14, left: 16, width: 15, height: 13 },
  funnel: {
    position: 'absolute',
    top: 10,
    left: 8,
    width: 9,
    height: 14,
    backgroundColor: colors.text,
  },
  boiler: {
    flex: 1,
    height: 25,
    borderTopLeftRadius: 12,
    borderBottomLeftRadius: 6,
    backgroundColor: colors.banner,
  },
  cab: {
    width: 22,
    height: 42,
    padding: 4,
    borderTopWidth: 4,
    borderColor: colors.text,
    backgroundColor: colors.wrongFill,
  },
  window: { height: 12, borderRadius: 2, backgroundColor: colors.highlight },
}));
