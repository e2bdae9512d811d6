import { StyleSheet } from 'react-native';
import Page from '../../components/Page.js';
import Row from '../../components/Row.js';
import GameStrip from '../parts/GameStrip.js';
import { useGame } from '../parts/useGame.js';
import Verdict from '../parts/Verdict.js';
import Clue from './Clue.js';
import { describePlace } from './grid.js';
import LetterGrid from './LetterGrid.js';
import { isCleared, playWordHunt, startWordHunt } from './rules.js';

const VERDICTS = {
  found: ({ word, points }) => ({
    kind: 'right',
    text: `**Found, +${points}:** *${word.hu}*, “${word.en}”.`,
  }),
  shown: ({ word }) => ({ text: `There it is: *${word.hu}*, “${word.en}”.` }),
  spelt: ({ word, start }) => ({
    text: `Look for *${word.hu}*.`,
    upNext: `It starts at ${describePlace(start)}.`,
  }),
  nothing: () => ({ kind: 'wrong', text: '**Not one of the six.** Tap a meaning for a hint.' }),
  crooked: () => ({ kind: 'wrong', text: '**Not a line.** Words run across, down or diagonally.' }),
};

function verdictOn({ last, anchor }) {
  if (anchor !== null) return { text: 'Now tap its last letter.' };
  return last
    ? VERDICTS[last.outcome](last)
    : { text: 'Tap a word’s first letter, or drag along it.' };
}

export default function WordHuntGame(props) {
  const [state, move, progress] = useGame(startWordHunt, playWordHunt, props);
  const { clues } = state;
  const found = clues.filter((clue) => clue.isFound);
  const cleared = isCleared(state);

  return (
    <Page
      header={
        <>
          <GameStrip stage={`${found.length} of ${clues.length} found`} score={state.score} />
          <Row wrap style={styles.clues}>
            {clues.map((clue, index) => (
              <Clue key={index} clue={clue} onPress={() => move({ type: 'hint', clue: index })} />
            ))}
          </Row>
        </>
      }
      footer={
        <Verdict
          {...verdictOn(state)}
          {...progress}
          onNext={cleared ? () => move({ type: 'next' }) : null}
        />
      }
    >
      <LetterGrid
        letters={state.letters}
        lines={found.map((clue) => clue.line)}
        anchor={state.anchor}
        isEnabled={!cleared}
        onMove={move}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  clues: { alignItems: 'stretch', gap: 4 },
});
