import Hungarian from '../../components/Hungarian.js';
import Tap from '../../components/Tap.js';
import { RADIUS, shadow, themedStyles, useColors } from '../../theme.js';
import { ON_BOARD } from '../parts/board.js';
import { pop } from '../parts/effects.js';
import Motion from '../parts/Motion.js';

const TONES = { loose: 'card', given: 'hintTile', right: 'rightTile' };

/** `look` is loose (the only one that can be moved), given, right or empty. */
export default function LetterTile({ letter, look, width, height, ...props }) {
  const colors = useColors();
  const styles = useStyles();
  return (
    <Tap
      disabled={look !== 'loose'}
      style={[styles.hollow, { width, minHeight: height }]}
      {...props}
    >
      {look !== 'empty' && (
        <Motion
          effect={pop}
          cue={look}
          duration={180}
          style={[styles.tile, { backgroundColor: colors[TONES[look]] }]}
        >
          <Hungarian {...ON_BOARD} variant="strong" centred style={{ fontSize: width * 0.5 }}>
            {letter}
          </Hungarian>
        </Motion>
      )}
    </Tap>
  );
}

const useStyles = themedStyles((colors) => ({
  hollow: { minWidth: 0, borderRadius: RADIUS, backgroundColor: colors.hollow },
  tile: { ...shadow, flexGrow: 1, justifyContent: 'center', borderRadius: RADIUS },
}));
