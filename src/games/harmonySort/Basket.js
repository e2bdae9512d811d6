import AppText from '../../components/AppText.js';
import Icon from '../../components/Icon.js';
import Tap from '../../components/Tap.js';
import { GAP, RADIUS, shadow, themedStyles, useColors } from '../../theme.js';
import { ON_BOARD, VERDICT_LOOKS } from '../parts/board.js';
import { pop } from '../parts/effects.js';
import Motion from '../parts/Motion.js';

const BASKETS = {
  back: { name: 'Back', vowels: 'a á o ó u ú', tone: 'menu' },
  front: { name: 'Front', vowels: 'e é i í', tone: 'feature' },
  rounded: { name: 'Rounded', vowels: 'ö ő ü ű', tone: 'banner' },
};

/** It bounces for each new `lastCatch`. After a miss, `mark` is right or wrong. */
export default function Basket({ harmony, mark, lastCatch, isAimedAt, ...props }) {
  const colors = useColors();
  const styles = useStyles();
  const look = { ...BASKETS[harmony], ...VERDICT_LOOKS[mark] };
  const { name, vowels, tone, icon = 'basket', ink = 'onFill' } = look;
  return (
    <Tap
      aria-label={name}
      style={[styles.basket, { backgroundColor: colors[tone] }, isAimedAt && styles.aimedAt]}
      {...props}
    >
      <Motion effect={lastCatch && pop} cue={lastCatch} duration={400}>
        <Icon name={icon} size={44} color={ink} />
      </Motion>
      <AppText {...ON_BOARD} variant="strong" color={ink} centred style={styles.text}>
        {name}
      </AppText>
      <AppText {...ON_BOARD} variant="small" color={ink} centred style={styles.text}>
        {vowels}
      </AppText>
    </Tap>
  );
}

const useStyles = themedStyles((colors) => ({
  basket: {
    ...shadow,
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 1.5 * GAP,
    borderRadius: RADIUS,
    borderBottomLeftRadius: 3 * RADIUS,
    borderBottomRightRadius: 3 * RADIUS,
  },
  aimedAt: { boxShadow: `0 0 0 4px ${colors.highlight}` },
  text: { alignSelf: 'stretch' },
}));
