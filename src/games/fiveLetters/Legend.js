import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import Icon from '../../components/Icon.js';
import Row from '../../components/Row.js';
import { GAP, useColors } from '../../theme.js';
import { MARKS } from './marks.js';

export default function Legend() {
  const colors = useColors();
  return (
    <Row wrap style={styles.legend}>
      {Object.values(MARKS).map(({ meaning, icon, tone, ink }) => (
        <Row key={meaning} style={styles.entry}>
          <View style={[styles.sign, { backgroundColor: colors[tone] }]}>
            <Icon name={icon} size={14} color={ink} />
          </View>
          <AppText variant="small">{meaning}</AppText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'center', columnGap: GAP, marginTop: GAP },
  entry: { gap: 4 },
  sign: { padding: 2, borderRadius: 4 },
});
