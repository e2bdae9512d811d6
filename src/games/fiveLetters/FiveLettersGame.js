import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card.js';
import Page from '../../components/Page.js';
import RichText from '../../components/RichText.js';
import { clamp, useSpareHeight } from '../parts/board.js';
import { useAnnouncement } from '../parts/useAnnouncement.js';
import { useGame } from '../parts/useGame.js';
import Verdict from '../parts/Verdict.js';
import GuessRow, { SPACING } from './GuessRow.js';
import Keyboard from './Keyboard.js';
import Legend from './Legend.js';
import { describeRow } from './marks.js';
import {
  playFiveLetters,
  startFiveLetters,
  TRIES,
  TRIES_BEFORE_CLUE,
  WORD_LENGTH,
} from './rules.js';

const AROUND_BOARD = 330;
const LARGEST_CELL = 56;

function clueFor({ rows, secret }) {
  if (rows.length >= TRIES_BEFORE_CLUE) return `It means **${secret.en}**`;
  return rows.length === 0 ? 'Start with any five letters.' : 'One more try, then a clue.';
}

function verdictOn({ outcome, secret }) {
  const fact = `*${secret.hu}*, “${secret.en}”.`;
  return outcome === 'found'
    ? { kind: 'right', text: `**Found:** ${fact}` }
    : { kind: 'wrong', text: `**The word was** ${fact}` };
}

export default function FiveLettersGame(props) {
  const [state, move] = useGame(startFiveLetters, playFiveLetters, props);
  const { rows, typed, outcome } = state;
  const size = clamp(Math.floor(useSpareHeight(AROUND_BOARD) / TRIES) - SPACING, 32, LARGEST_CELL);
  const clue = clueFor(state);
  const board = [...rows, [...typed].map((letter) => ({ letter }))];
  useAnnouncement(rows.length > 0 && !outcome ? `${describeRow(rows.at(-1))}. ${clue}` : '');

  return (
    <Page
      footer={
        outcome ? (
          <Verdict {...verdictOn(state)} isLast onNext={() => move({ type: 'next' })} />
        ) : (
          <Keyboard rows={rows} canEnter={typed.length === WORD_LENGTH} onMove={move} />
        )
      }
    >
      {!outcome && (
        <Card tone="sheet" style={styles.clue}>
          <RichText centred>{clue}</RichText>
        </Card>
      )}
      <View style={styles.board}>
        {Array.from({ length: TRIES }, (_, row) => (
          <GuessRow
            key={row}
            number={row + 1}
            cells={board[row] ?? []}
            isCurrent={!outcome && row === rows.length}
            size={size}
          />
        ))}
        {size === LARGEST_CELL && <Legend />}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  clue: { padding: 8 },
  board: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING },
});
