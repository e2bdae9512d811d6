import { View } from 'react-native';
import AppText from '../../components/AppText.js';
import Hungarian from '../../components/Hungarian.js';
import Icon from '../../components/Icon.js';
import Tap from '../../components/Tap.js';
import { RADIUS, shadow, themedStyles, useColors } from '../../theme.js';
import { ON_BOARD, useBoardFontSize, VERDICT_LOOKS } from '../parts/board.js';
import { flip } from '../parts/effects.js';
import Motion from '../parts/Motion.js';

const BACKS = {
  hu: { name: 'Hungarian', tone: 'banner' },
  en: { name: 'English', tone: 'menu' },
};

const FACES = {
  up: { tone: 'card' },
  matched: VERDICT_LOOKS.right,
  missed: VERDICT_LOOKS.wrong,
};

/** `face` is down, up, matched or missed. */
export default function PairsCard({ word, language, number, face, width, ...props }) {
  const colors = useColors();
  const styles = useStyles();
  const isDown = face === 'down';
  const { tone, icon, ink } = FACES[face] ?? BACKS[language];
  const text = word[language];
  const fontSize = useBoardFontSize(text, width - 8, width / (language === 'hu' ? 5 : 6.5));
  const Words = language === 'hu' ? Hungarian : AppText;
  const name = `${BACKS[language].name} card ${number}`;
  return (
    <Tap
      aria-label={isDown ? name : `${name}: ${text}${face === 'matched' ? ', matched' : ''}`}
      style={[{ width }, isDown && props.disabled && styles.waiting]}
      {...props}
    >
      <Motion
        effect={flip}
        cue={isDown}
        duration={180}
        style={[styles.card, { backgroundColor: colors[tone] }]}
      >
        {isDown ? (
          <View style={styles.back}>
            <AppText {...ON_BOARD} variant="heading" color="onFill">
              {language.toUpperCase()}
            </AppText>
          </View>
        ) : (
          <Words
            {...ON_BOARD}
            variant={language === 'hu' ? 'strong' : 'body'}
            centred
            style={{ fontSize }}
          >
            {text}
          </Words>
        )}
        {icon && (
          <View style={styles.mark}>
            <Icon name={icon} size={16} color={ink} />
          </View>
        )}
      </Motion>
    </Tap>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    ...shadow,
    flexGrow: 1,
    minHeight: 70,
    justifyContent: 'center',
    padding: 4,
    borderRadius: RADIUS,
  },
  back: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    margin: 2,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: RADIUS - 4,
    borderColor: colors.trim,
  },
  waiting: { opacity: 0.45 },
  mark: { position: 'absolute', top: 3, right: 3 },
}));
