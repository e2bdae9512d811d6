import { View } from 'react-native';
import { RADIUS, shadow, themedStyles } from '../theme.js';
import AppText from './AppText.js';
import Tap from './Tap.js';

/** One choice among a few `{ value, label }` options: radio buttons, or with `tabs` a tab list. */
export default function Choices({ label, options, value, onChange, tabs }) {
  const styles = useStyles();
  return (
    <View role={tabs ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isChosen = option.value === value;
        const state = tabs
          ? { role: 'tab', 'aria-selected': isChosen }
          : { role: 'radio', 'aria-checked': isChosen };
        return (
          <Tap
            key={option.label}
            {...state}
            onPress={() => onChange(option.value)}
            style={[styles.option, tabs && styles.tab, isChosen && styles.chosen]}
          >
            <AppText
              variant="strong"
              color={isChosen ? 'onPrimary' : 'heading'}
              centred
              style={tabs && styles.tabLabel}
            >
              {option.label}
            </AppText>
          </Tap>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  option: {
    ...shadow,
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: 8,
    borderRadius: RADIUS,
    backgroundColor: colors.tile,
  },
  tab: { paddingHorizontal: 2, backgroundColor: colors.card },
  chosen: { backgroundColor: colors.primary },
  tabLabel: { fontSize: 12 },
}));
