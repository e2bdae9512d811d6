import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card.js';
import Page from '../../components/Page.js';
import RichText from '../../components/RichText.js';
import { clamp } from '../parts/board.js';
import Commentary from '../parts/Commentary.js';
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
import Typing from './Typing';

const SMALLEST_CELL = 26;
const LARGEST_CELL = 56;
const ROOM_FOR_LEGEND = TRIES * (LARGEST_CELL + SPACING) + 60;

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

export default function FiveLettersGame({ isPaused, ...props }) {
  const [state, move, progress] = useGame(startFiveLetters, playFiveLetters, props);
  const { rows, typed, outcome } = state;
  const [room, setRoom] = useState(0);
  const size = clamp(Math.floor(room / TRIES) - SPACING, SMALLEST_CELL, LARGEST_CELL);
  const clue = clueFor(state);
  const board = [...rows, [...typed].map((letter) => ({ letter }))];

  return (
    <Page
      footer={
        outcome ? (
          <Verdict {...verdictOn(state)} {...progress} onNext={() => move({ type: 'next' })} />
        ) : (
          <Keyboard rows={rows} canEnter={typed.length === WORD_LENGTH} onMove={move} />
        )
      }
    >
      {!outcome && (
        <Card tone="sheet" style={styles.clue}>
          <Commentary
            answers={state.answers}
            announcement={rows.length > 0 ? `${describeRow(rows.at(-1))}. ${clue}` : ''}
          />
          <RichText centred>{clue}</RichText>
          {!isPaused && <Typing typed={typed} onMove={move} />}
        </Card>
      )}
      <View style={styles.room} onLayout={(event) => setRoom(event.nativeEvent.layout.height)}>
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
          {room > ROOM_FOR_LEGEND && <Legend />}
        </View>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  clue: { gap: 4, padding: 8 },
  room: { flexGrow: 1, minHeight: TRIES * (SMALLEST_CELL + SPACING) },
  board: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING,
  },
});
