import { Platform, StyleSheet, Switch } from 'react-native';
import AppText from './AppText.js';
import Row from './Row.js';
import Tap from './Tap.js';
import { useColors } from '../theme.js';

/** The words flip the switch too, for a thumb; a keyboard or screen reader meets the switch alone. */
export default function SwitchRow({ label, caption, value, onChange }) {
  const colors = useColors();
  return (
    <Row>
      <Tap
        role={undefined}
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.words}
      >
        <AppText variant="strong">{label}</AppText>
        <AppText variant="small" color="mutedText">
          {caption}
        </AppText>
      </Tap>
      <Switch
        accessibilityLabel={label}
        accessibilityHint={caption}
        value={value}
        onValueChange={onChange}
        trackColor={{ true: colors.feature, false: colors.taskPage }}
        ios_backgroundColor={colors.taskPage}
        thumbColor={value ? colors.highlight : colors.idle}
        activeThumbColor={colors.highlight}
        style={Platform.OS === 'web' && styles.phoneSized}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
  phoneSized: { height: 26 },
});
