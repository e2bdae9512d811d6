import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import { useColumnWidth } from '../../components/layout.js';
import Page from '../../components/Page.js';
import Row from '../../components/Row.js';
import { GAP } from '../../theme.js';
import { clamp, useSpareHeight } from '../parts/board.js';
import { shake } from '../parts/effects.js';
import GameStrip from '../parts/GameStrip.js';
import Motion from '../parts/Motion.js';
import { useGame } from '../parts/useGame.js';
import Verdict from '../parts/Verdict.js';
import LetterTile from './LetterTile.js';
import { isSettled, playScramble, startScramble } from './rules.js';

const SLOT_SPACING = 3;
const AROUND_RACK = 440;

const VERDICTS = {
  right: ({ word, points }) => ({ kind: 'right', text: `**Right, +${points}:** *${word.hu}*.` }),
  missed: ({ word }) => ({ kind: 'wrong', text: `**The word was** *${word.hu}*.` }),
  slip: () => ({ kind: 'wrong', text: '**Not quite.** Here is a letter, for one more try.' }),
  otherWord: ({ word }) => ({ text: `*${word.hu}* means “${word.en}”. Try another order.` }),
};

export default function ScrambleGame(props) {
  const [state, move, progress] = useGame(startScramble, playScramble, props);
  const { rounds, index, placed, given, last } = state;
  const { word, tiles } = rounds[index];
  const settled = isSettled(state);
  const slotWidth = Math.min(56, (useColumnWidth() + SLOT_SPACING) / tiles.length - SLOT_SPACING);
  const tileSize = clamp(useSpareHeight(AROUND_RACK) / 2, 52, 66);
  const rackColumns = tiles.length > 4 ? Math.ceil(tiles.length / 2) : tiles.length;
  const verdict = last ? VERDICTS[last.outcome](last) : { text: 'Tap the letters in order.' };
  const opening = placed.slice(0, given).map((place) => tiles[place]);

  function lookOf(slot) {
    if (slot >= placed.length) return 'empty';
    if (slot < given) return 'given';
    return settled ? 'right' : 'loose';
  }

  return (
    <Page
      header={
        <>
          <GameStrip stage={`Word ${index + 1} of ${rounds.length}`} score={state.score} />
          <Card style={styles.clue}>
            <AppText variant="label" color="mutedText" centred>
              The Hungarian for
            </AppText>
            <AppText role="heading" aria-level={2} variant="heading" centred style={styles.meaning}>
              {word.en}
            </AppText>
          </Card>
        </>
      }
      footer={
        <Verdict
          {...verdict}
          upNext={
            given > 0 ? `It starts ${opening.join(', ')}.` : `${word.en}: ${tiles.join(', ')}.`
          }
          onNext={settled ? () => move({ type: 'next' }) : null}
          {...progress}
        />
      }
    >
      <View style={styles.table}>
        <Motion effect={verdict.kind === 'wrong' ? shake : null} cue={last} style={styles.slots}>
          {tiles.map((_, slot) => (
            <LetterTile
              key={slot}
              letter={tiles[placed[slot]]}
              look={lookOf(slot)}
              width={slotWidth}
              height={52}
              aria-label={`Letter ${slot + 1}: ${tiles[placed[slot]] ?? 'empty'}`}
              onPress={() => move({ type: 'lift', slot })}
            />
          ))}
        </Motion>
        <Row key={index} style={[styles.rack, { width: rackColumns * (tileSize + GAP) }]}>
          {tiles.map((letter, place) => (
            <LetterTile
              key={place}
              letter={letter}
              look={placed.includes(place) ? 'empty' : 'loose'}
              width={tileSize}
              height={tileSize}
              aria-label={`Tile ${letter}`}
              onPress={() => move({ type: 'lay', place })}
            />
          ))}
        </Row>
      </View>
      <Button
        label="Hint"
        icon="bulb"
        kind="secondary"
        disabled={settled}
        onPress={() => move({ type: 'hint' })}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  clue: { gap: 4 },
  meaning: { fontSize: 22 },
  table: { flexGrow: 1, alignItems: 'center', justifyContent: 'space-evenly', gap: GAP },
  slots: { flexDirection: 'row', gap: SLOT_SPACING },
  rack: { flexWrap: 'wrap', justifyContent: 'center' },
});
