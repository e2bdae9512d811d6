import { StyleSheet, View } from 'react-native';
import AppText from './AppText.js';
import { grouped } from './counted.js';
import Icon from './Icon.js';
import Row from './Row.js';

/** One of the totals in a rust banner. */
export default function Total({ icon, value, label }) {
  return (
    <View accessible role="img" aria-label={`${label}: ${value}`} style={styles.figure}>
      <Row style={styles.value}>
        <Icon name={icon} size={18} color="onFill" />
        <AppText variant="prompt" color="onFill" style={styles.number}>
          {typeof value === 'number' ? grouped(value) : value}
        </AppText>
      </Row>
      <AppText variant="label" color="onFill">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, alignItems: 'center' },
  value: { gap: 4 },
  number: { fontSize: 24 },
});
