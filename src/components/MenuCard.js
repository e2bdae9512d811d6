import { StyleSheet, View } from 'react-native';
import { GAP, RADIUS, shadow, useColors } from '../theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Meter from './Meter.js';
import RichText from './RichText.js';
import Tap from './Tap.js';

/**
 * A line of a menu. `subtitle` is marked text, over a bar if there is `progress: { done, total }`.
 * Children sit before the `chevron`, which can be another icon, or null for none.
 */
export default function MenuCard({
  title,
  subtitle,
  progress,
  icon,
  chevron = 'chevron-forward',
  tone = 'menu',
  disabled,
  children,
  ...props
}) {
  const colors = useColors();
  const color = disabled ? 'mutedText' : 'onFill';
  return (
    <Tap
      disabled={disabled}
      style={[styles.card, { backgroundColor: disabled ? colors.disabled : colors[tone] }]}
      {...props}
    >
      {icon && <Icon name={icon} color={color} />}
      <View style={styles.words}>
        <AppText variant="strong" color={color}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <RichText variant="small" color={color}>
            {subtitle}
          </RichText>
        )}
        {progress && <Meter onFill {...progress} />}
      </View>
      {children}
      {!disabled && chevron && <Icon name={chevron} size={20} color={color} />}
    </Tap>
  );
}

const styles = StyleSheet.create({
  card: {
    ...shadow,
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: GAP + 2,
    paddingVertical: GAP,
    borderRadius: RADIUS,
  },
  words: { flex: 1, gap: 2 },
});
