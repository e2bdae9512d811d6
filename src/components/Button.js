import { StyleSheet } from 'react-native';
import { GAP, RADIUS, shadow, useColors } from '../theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Tap from './Tap.js';

const KINDS = {
  primary: { background: 'primary', text: 'onPrimary' },
  secondary: { background: 'card', text: 'primary', border: 'primary' },
  light: { background: 'card', text: 'primary' },
  feature: { background: 'feature', text: 'onFill' },
  danger: { background: 'wrongFill', text: 'onFill' },
  disabled: { background: 'disabled', text: 'mutedText' },
};

export default function Button({ label, icon, kind = 'primary', disabled, style, ...props }) {
  const colors = useColors();
  const { background, text, border = background } = KINDS[disabled ? 'disabled' : kind];
  return (
    <Tap
      disabled={disabled}
      style={[
        styles.button,
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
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
