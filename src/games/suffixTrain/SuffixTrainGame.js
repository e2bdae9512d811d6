import { StyleSheet } from 'react-native';
import Page from '../../components/Page.js';
import Row from '../../components/Row.js';
import GameStrip from '../parts/GameStrip.js';
import { useGame } from '../parts/useGame.js';
import VerbOrder, { describeOrder } from '../parts/VerbOrder.js';
import Verdict from '../parts/Verdict.js';
import { playSuffixTrain, spell, startSuffixTrain } from './rules.js';
import Track from './Track.js';
import Wagon from './Wagon.js';

function verdictOn({ last, coupled }, train) {
  if (!last) {
    return coupled.length === 0
      ? { text: 'Tap the wagons in order.', upNext: describeOrder(train) }
      : { text: 'Depart when the form is whole.', upNext: `So far: ${spell(coupled)}.` };
  }
  if (last.isRight) return { kind: 'right', text: `**Right, +${last.points}:** *${last.form}*.` };
  const parts = train.wagons.map((wagon) => wagon.text).join(' + ');
  return { kind: 'wrong', text: `**Derailed.** It is *${last.form}*: ${parts}.` };
}

export default function SuffixTrainGame(props) {
  const [state, move, progress] = useGame(startSuffixTrain, playSuffixTrain, props);
  const { trains, index, coupled, last } = state;
  const train = trains[index];

  return (
    <Page
      header={
        <>
          <GameStrip stage={`Train ${index + 1} of ${trains.length}`} score={state.score} />
          <VerbOrder verb={train.verb} cell={train.cell} />
        </>
      }
      footer={
        <Verdict
          {...verdictOn(state, train)}
          onNext={last ? () => move({ type: 'next' }) : null}
          action={{
            label: 'Depart',
            disabled: coupled.length === 0,
            onPress: () => move({ type: 'depart' }),
          }}
          {...progress}
        />
      }
    >
      <Track
        key={index}
        wagons={coupled}
        result={last}
        onUncouple={(slot) => move({ type: 'uncouple', slot })}
      />
      <Row wrap style={styles.yard}>
        {train.yard.map((wagon, place) => (
          <Wagon
            key={place}
            wagon={wagon}
            action="Couple"
            isAway={coupled.includes(wagon)}
            disabled={Boolean(last) || coupled.includes(wagon)}
            style={styles.parked}
            onPress={() => move({ type: 'couple', wagon })}
          />
        ))}
      </Row>
    </Page>
  );
}

const styles = StyleSheet.create({
  yard: { flexGrow: 1, alignContent: 'center', justifyContent: 'center' },
  parked: { minWidth: '21%' },
});
