import { View } from 'react-native';
import Icon from '../../components/Icon.js';
import Row from '../../components/Row.js';
import Tap from '../../components/Tap.js';
import { shadow, themedStyles } from '../../theme.js';
import MarkedLetter from './MarkedLetter.js';
import { describeLetter } from './marks.js';
import { KEY_ROWS, markOfKey } from './rules.js';

export default function Keyboard({ rows, canEnter, onMove }) {
  const styles = useStyles();
  const command = (type, label, icon, isEnabled) => (
    <Tap
      aria-label={label}
      disabled={!isEnabled}
      style={[styles.key, styles.wide]}
      onPress={() => onMove({ type })}
    >
      <View style={[styles.command, !isEnabled && styles.idle]}>
        <Icon name={icon} color={isEnabled ? 'onPrimary' : 'mutedText'} />
      </View>
    </Tap>
  );

  return (
    <View style={styles.keyboard}>
      {KEY_ROWS.map((letters) => (
        <Row key={letters[0]} style={styles.row}>
          {letters === KEY_ROWS.at(-1) && command('erase', 'Erase', 'backspace', true)}
          {letters.map((letter) => {
            const key = { letter, mark: markOfKey(rows, letter) };
            return (
              <Tap
                key={letter}
                aria-label={describeLetter(key)}
                style={styles.key}
                onPress={() => onMove({ type: 'type', letter })}
              >
                <MarkedLetter {...key} fontSize={18} />
              </Tap>
            );
          })}
          {letters === KEY_ROWS.at(-1) && command('enter', 'Guess', 'return-down-back', canEnter)}
        </Row>
      ))}
    </View>
  );
}

// The gaps between keys are padding, so that a tap anywhere on the keyboard finds a key.
const useStyles = themedStyles((colors) => ({
  keyboard: { margin: -8, marginBottom: -4 },
  row: { alignItems: 'stretch', gap: 0 },
  key: { flex: 1, minWidth: 0, minHeight: 48, padding: 2 },
  wide: { flex: 1.6 },
  command: {
    ...shadow,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    backgroundColor: colors.primary,
  },
  idle: { backgroundColor: colors.disabled },
}));
