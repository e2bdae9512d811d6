import { StyleSheet } from 'react-native';
import { useColors } from '../theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Row from './Row.js';

export default function Badge({ label, icon, tone = 'feature' }) {
  const colors = useColors();
  return (
    <Row style={[styles.badge, { backgroundColor: colors[tone] }]}>
      {icon && <Icon name={icon} size={14} color="onFill" />}
      <AppText variant="small" color="onFill" style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { gap: 4, maxWidth: '100%', borderRadius: 6, paddingHorizontal: 8, paddingVertical: 4 },
  label: { flexShrink: 1, fontWeight: 'bold' },
});
