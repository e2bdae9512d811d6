import { View } from 'react-native';
import Hungarian from '../../components/Hungarian.js';
import { useColumnWidth } from '../../components/layout.js';
import { useReduceMotion } from '../../state/DeviceProvider.js';
import { COLUMN_WIDTH, GAP, RADIUS, themedStyles } from '../../theme.js';
import { ON_BOARD, useBoardFontSize } from '../parts/board.js';
import { shake, slideIn, through } from '../parts/effects.js';
import Motion from '../parts/Motion.js';
import Engine from './Engine.js';
import Scenery from './Scenery.js';
import Wagon from './Wagon.js';

const SLEEPERS = Array.from({ length: 18 }, (_, sleeper) => sleeper);

const leave = (progress) => ({ transform: [{ translateX: through(progress, 0, -COLUMN_WIDTH) }] });
const appear = (progress) => ({ opacity: through(progress, 0, 0, 1) });

/** The train being made up. A right one steams off, and leaves its word behind. */
export default function Track({ wagons, result, onUncouple }) {
  const styles = useStyles();
  const fontSize = useBoardFontSize(result?.form ?? '', useColumnWidth(), 34);
  const hasLeft = !useReduceMotion() && result?.isRight;
  const stopped = result && !result.isRight ? shake : null;
  return (
    <View style={styles.scene}>
      <Scenery />
      {hasLeft && (
        <Motion aria-hidden effect={appear} duration={700} style={styles.word}>
          <Hungarian {...ON_BOARD} variant="prompt" color="heading" centred style={{ fontSize }}>
            {result.form}
          </Hungarian>
        </Motion>
      )}
      <Motion
        aria-hidden={hasLeft}
        effect={hasLeft ? leave : stopped}
        duration={hasLeft ? 900 : 300}
        style={styles.train}
      >
        <Motion effect={slideIn} duration={500}>
          <Engine />
        </Motion>
        {wagons.map((wagon, slot) => (
          <Motion key={wagon.role + wagon.text} effect={slideIn}>
            <Wagon
              wagon={wagon}
              action="Uncouple"
              disabled={Boolean(result)}
              onPress={() => onUncouple(slot)}
            />
          </Motion>
        ))}
      </Motion>
      <View style={styles.rails}>
        {SLEEPERS.map((sleeper) => (
          <View key={sleeper} style={styles.sleeper} />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  scene: {
    flexGrow: 3,
    minHeight: 82,
    maxHeight: 340,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: RADIUS,
    backgroundColor: colors.tile,
  },
  word: { position: 'absolute', left: 0, right: 0, bottom: 2.5 * GAP },
  train: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: 2, paddingLeft: 4 },
  rails: {
    flexDirection: 'row',
    justifyContent: 'space-around',
    paddingBottom: 3,
    borderTopWidth: 3,
    borderColor: colors.text,
    backgroundColor: colors.header,
  },
  sleeper: { width: 9, height: 4, backgroundColor: colors.text },
}));
