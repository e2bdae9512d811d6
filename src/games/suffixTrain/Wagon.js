import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import Hungarian from '../../components/Hungarian.js';
import Tap from '../../components/Tap.js';
import { colors, shadow } from '../../theme.js';
import { clamp, ON_BOARD, useSpareHeight } from '../parts/board.js';
import Wheels from './Wheels.js';

// Height that the rest of the screen needs; with more to spare, the wagons grow.
const AROUND_WAGONS = 520;
const ROOFS = { prefix: colors.right, stem: colors.navy, tense: colors.teal, ending: colors.rust };

export default function Wagon({ wagon, action, isAway, style, ...props }) {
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
          color={colors.onDark}
          centred
          style={[styles.roof, { backgroundColor: ROOFS[role] }]}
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

const styles = StyleSheet.create({
  body: { ...shadow, overflow: 'hidden', borderRadius: 6, backgroundColor: colors.card },
  roof: { fontSize: 12, paddingHorizontal: 3 },
  text: { paddingHorizontal: 4, paddingTop: 3, paddingBottom: 7 },
  away: { opacity: 0.25 },
});
