import { View } from 'react-native';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import Icon from '../../components/Icon.js';
import Row from '../../components/Row.js';
import { GAP, themedStyles } from '../../theme.js';

export default function ScoreStrip({ right, wrong, left, score }) {
  const styles = useStyles();
  const counts = [
    ['checkmark', `Right ${right}`],
    ['close', `Wrong ${wrong}`],
  ];
  const pills = [`${left} left`, right + wrong > 0 ? `${score}%` : '–'];
  return (
    <Card
      accessible
      role="img"
      aria-label={`${right} right, ${wrong} wrong, ${left} left`}
      tone="header"
      style={styles.strip}
    >
      <View style={styles.counts}>
        {counts.map(([icon, label]) => (
          <Row key={icon} style={styles.count}>
            <Icon name={icon} size={14} color="onFill" />
            <AppText variant="label" color="onFill">
              {label}
            </AppText>
          </Row>
        ))}
      </View>
      <Row wrap style={styles.pills}>
        {pills.map((text, index) => (
          <View key={index} style={styles.pill}>
            <AppText variant="heading" color="onFill" centred>
              {text}
            </AppText>
          </View>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', padding: 8, gap: 8 },
  counts: { flexGrow: 1, gap: 2 },
  count: { gap: 4 },
  pills: { flexShrink: 1, gap: 8 },
  pill: {
    minWidth: 68,
    borderRadius: 8,
    paddingHorizontal: GAP,
    paddingVertical: 6,
    backgroundColor: colors.pill,
  },
}));
