import { StyleSheet } from 'react-native';
import { useColumnWidth } from '../../components/layout.js';
import Page from '../../components/Page.js';
import Row from '../../components/Row.js';
import GameStrip from '../parts/GameStrip.js';
import { useGame } from '../parts/useGame.js';
import Verdict from '../parts/Verdict.js';
import PairsCard from './PairsCard.js';
import { BOARDS, canTurn, faceOf, isCleared, playPairs, startPairs } from './rules.js';

const COLUMNS = 3;
const SPACING = 6;

function verdictOn({ last, turned, boards, index }) {
  if (last) {
    const fact = `*${last.word.hu}* means “${last.word.en}”.`;
    if (last.isRight) return { kind: 'right', text: `**A pair, +${last.points}:** ${fact}` };
    const cost = last.points < 0 ? `, −${-last.points}` : '';
    return { kind: 'wrong', text: `**Not a pair${cost}:** ${fact}` };
  }
  if (turned.length === 0) return { text: 'Turn any card.' };
  const { word, language } = boards[index][turned[0]];
  const wanted = language === 'hu' ? `English for *${word.hu}*` : `Hungarian for “${word.en}”`;
  return { text: `Find the ${wanted}.` };
}

export default function PairsGame(props) {
  const [state, move, progress] = useGame(startPairs, playPairs, props);
  const { index, turned } = state;
  const cards = state.boards[index];
  const width = (useColumnWidth() - SPACING * (COLUMNS - 1)) / COLUMNS;
  const rowStarts = [...cards.keys()].filter((place) => place % COLUMNS === 0);
  const wrongCard = turned.length === 2 ? cards[turned[1]] : null;

  return (
    <Page
      header={<GameStrip stage={`Board ${index + 1} of ${BOARDS}`} score={state.score} />}
      footer={
        <Verdict
          {...verdictOn(state)}
          upNext={wrongCard ? `You turned ${wrongCard.word[wrongCard.language]}.` : ''}
          onNext={isCleared(state) ? () => move({ type: 'next' }) : null}
          {...progress}
        />
      }
    >
      {rowStarts.map((first) => (
        <Row key={first} style={styles.row}>
          {cards.slice(first, first + COLUMNS).map((card, column) => (
            <PairsCard
              key={column}
              {...card}
              number={first + column + 1}
              face={faceOf(state, first + column)}
              width={width}
              disabled={!canTurn(state, first + column)}
              onPress={() => move({ type: 'turn', place: first + column })}
            />
          ))}
        </Row>
      ))}
    </Page>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, alignItems: 'stretch', gap: SPACING, marginBottom: -4 },
});
