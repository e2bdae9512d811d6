import { StyleSheet } from 'react-native';
import { colors, GAP, RADIUS, shadow } from '../theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Tap from './Tap.js';

const KINDS = {
  primary: { background: colors.primary, text: colors.onDark },
  secondary: { background: colors.card, text: colors.primary, border: colors.primary },
  light: { background: colors.card, text: colors.primary },
  danger: { background: colors.wrong, text: colors.onDark },
  disabled: { background: colors.disabled, text: colors.mutedText },
};

export default function Button({ label, icon, kind = 'primary', disabled, style, ...props }) {
  const { background, text, border = background } = KINDS[disabled ? 'disabled' : kind];
  return (
    <Tap
      disabled={disabled}
      style={[styles.button, { backgroundColor: background, borderColor: border }, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={18} color={text} />}
      <AppText variant="strong" color={text} centred style={styles.label}>
        {label}
      </AppText>
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    ...shadow,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: GAP - 2,
    paddingVertical: 6,
    borderRadius: RADIUS,
    borderWidth: 2,
  },
  label: { flexShrink: 1, textTransform: 'uppercase' },
});
