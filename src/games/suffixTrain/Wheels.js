import { View } from 'react-native';
import { themedStyles } from '../../theme.js';

export default function Wheels() {
  const styles = useStyles();
  return (
    <View style={styles.axle}>
      <View style={styles.wheel} />
      <View style={styles.wheel} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  axle: { flexDirection: 'row', justifyContent: 'space-around', marginTop: -5 },
  wheel: {
    width: 12,
    height: 12,
    borderRadius: 6,
    borderWidth: 4,
    borderColor: colors.text,
    backgroundColor: colors.card,
  },
}));
