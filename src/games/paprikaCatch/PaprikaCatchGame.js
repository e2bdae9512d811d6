import Page from '../../components/Page.js';
import GameStrip from '../parts/GameStrip.js';
import { useClock } from '../parts/useClock.js';
import { useGame } from '../parts/useGame.js';
import VerbOrder, { describeOrder } from '../parts/VerbOrder.js';
import Verdict from '../parts/Verdict.js';
import Field from './Field.js';
import { LIVES, playPaprikaCatch, startPaprikaCatch } from './rules.js';

function verdictOn({ last }, wave, isTimed) {
  if (last?.isRight)
    return { kind: 'right', text: `**Caught, +${last.points}:** *${wave.answer}*.` };
  if (last) return { kind: 'wrong', text: `**Too hot!** It is *${wave.answer}*.` };
  return {
    text: isTimed
      ? 'Tap the right paprika, or slide the basket under it.'
      : 'Tap the right paprika.',
    upNext: describeOrder(wave),
  };
}

export default function PaprikaCatchGame({ isTimed, isPaused, ...props }) {
  const [state, move, progress] = useGame(startPaprikaCatch, playPaprikaCatch, props);
  const { waves, index, last, lives } = state;
  const wave = waves[index];
  const isWaiting = last !== null && !(isTimed && last.isRight);
  const isRunning = useClock(isTimed && !isPaused && !isWaiting, move);

  return (
    <Page
      header={
        <>
          <GameStrip
            stage={`${index + 1} of ${waves.length}`}
            lives={{ left: lives, total: LIVES }}
            score={state.score}
          />
          <VerbOrder verb={wave.verb} cell={wave.cell} />
        </>
      }
      footer={
        <Verdict
          {...verdictOn(state, wave, isTimed)}
          onNext={isWaiting ? () => move({ type: 'next' }) : null}
          {...progress}
        />
      }
    >
      <Field state={state} isTimed={isTimed} isFalling={isRunning && !last} onMove={move} />
    </Page>
  );
}
