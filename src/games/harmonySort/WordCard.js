import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import Hungarian from '../../components/Hungarian.js';
import { fittedFontSize } from '../../components/layout.js';
import { colors, GAP, SHEET_RADIUS } from '../../theme.js';
import { ON_BOARD } from '../parts/board.js';

const WIDTH = 260;

export default function WordCard({ word }) {
  const fontSize = fittedFontSize(word.hu, WIDTH - 2 * GAP, 40);
  return (
    <Card style={styles.card}>
      <Hungarian
        {...ON_BOARD}
        role="heading"
        aria-level={2}
        variant="prompt"
        centred
        style={{ fontSize }}
      >
        {word.hu}
      </Hungarian>
      <AppText selectable={false} centred color={colors.ending}>
        {word.en}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    width: WIDTH,
    minHeight: 170,
    justifyContent: 'center',
    gap: 4,
    padding: GAP,
    borderRadius: SHEET_RADIUS,
  },
});
