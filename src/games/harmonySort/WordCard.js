import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import Hungarian from '../../components/Hungarian.js';
import { GAP, SHEET_RADIUS } from '../../theme.js';
import { clamp, ON_BOARD, useBoardFontSize, useSpareHeight } from '../parts/board.js';

const WIDTH = 260;
const AROUND_CARD = 400;

export default function WordCard({ word }) {
  const fontSize = useBoardFontSize(word.hu, WIDTH - 2 * GAP, 48);
  const minHeight = clamp(useSpareHeight(AROUND_CARD), 140, 320);
  return (
    <Card style={[styles.card, { minHeight }]}>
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
      <AppText selectable={false} centred color="ending">
        {word.en}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    width: WIDTH,
    justifyContent: 'center',
    gap: 4,
    padding: GAP,
    borderRadius: SHEET_RADIUS,
  },
});
