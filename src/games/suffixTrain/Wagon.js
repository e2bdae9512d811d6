import { View } from 'react-native';
import AppText from '../../components/AppText.js';
import Hungarian from '../../components/Hungarian.js';
import Tap from '../../components/Tap.js';
import { shadow, themedStyles, useColors } from '../../theme.js';
import { clamp, ON_BOARD, useSpareHeight } from '../parts/board.js';
import Wheels from './Wheels.js';

// Height that the rest of the screen needs; with more to spare, the wagons grow.
const AROUND_WAGONS = 520;
const ROOFS = { prefix: 'rightFill', stem: 'menu', tense: 'feature', ending: 'banner' };

export default function Wagon({ wagon, action, isAway, style, ...props }) {
  const colors = useColors();
  const styles = useStyles();
  const { role, text } = wagon;
  const growth = clamp(useSpareHeight(AROUND_WAGONS) / 50 - 1, 0, 4);
  return (
    <Tap
      aria-label={`${action} ${text}, ${role}`}
      style={[style, isAway && styles.away]}
      {...props}
    >
      <View style={styles.body}>
        <AppText
          {...ON_BOARD}
          color="onFill"
          centred
          style={[styles.roof, { backgroundColor: colors[ROOFS[role]] }]}
        >
          {role}
        </AppText>
        <Hungarian
          {...ON_BOARD}
          variant="heading"
          centred
          style={[styles.text, { fontSize: 18 + growth, marginVertical: growth }]}
        >
          {text}
        </Hungarian>
      </View>
      <Wheels />
    </Tap>
  );
}

const useStyles = themedStyles((colors) => ({
  body: { ...shadow, overflow: 'hidden', borderRadius: 6, backgroundColor: colors.card },
  roof: { fontSize: 12, paddingHorizontal: 3 },
  text: { paddingHorizontal: 4, paddingTop: 3, paddingBottom: 7 },
  away: { opacity: 0.25 },
}));
