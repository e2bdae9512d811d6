import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColumnWidth } from '../../components/layout.js';
import Page from '../../components/Page.js';
import Row from '../../components/Row.js';
import { HARMONIES } from '../../grammar/sounds.js';
import { through } from '../parts/effects.js';
import GameStrip from '../parts/GameStrip.js';
import Motion from '../parts/Motion.js';
import { useClock } from '../parts/useClock.js';
import { useGame } from '../parts/useGame.js';
import Verdict from '../parts/Verdict.js';
import Basket from './Basket.js';
import FlickCard from './FlickCard.js';
import { LIVES, playHarmonySort, secondsLeft, startHarmonySort } from './rules.js';
import WordCard from './WordCard.js';

const CENTRE = { x: 0, y: 0 };
const DROP = 220;

function verdictOn(last) {
  if (!last) return { text: 'Flick the word into its basket, or tap the basket.' };
  const { hu, harmony, proof } = last.card;
  const fact = `*${hu}* is **${harmony}**, as in *${proof}*.`;
  return last.isRight
    ? { kind: 'right', text: `**Right:** ${fact}` }
    : { kind: 'wrong', text: `**Not ${last.basket}:** ${fact}` };
}

const dropInto = (x, from) => (progress) => ({
  opacity: through(progress, 1, 1, 0),
  transform: [
    { translateX: through(progress, from.x, x) },
    { translateY: through(progress, from.y, Math.max(from.y, DROP)) },
    { scale: through(progress, 1, 0.15) },
  ],
});

export default function HarmonySortGame({ isTimed, isPaused, ...props }) {
  const [state, move, progress] = useGame(startHarmonySort, playHarmonySort, props);
  const { deck, index, last, lives, isStopped } = state;
  useClock(isTimed && !isPaused && !isStopped, move);
  const width = useColumnWidth();
  const [flight, setFlight] = useState(null);
  const [aim, setAim] = useState(null);
  const card = deck[index];

  function sort(basket, from = CENTRE) {
    setFlight(() => dropInto(((HARMONIES.indexOf(basket) - 1) * width) / 3, from));
    move({ type: 'sort', basket });
  }

  function markOf(harmony) {
    if (harmony === last?.card.harmony) return 'right';
    return harmony === last?.basket ? 'wrong' : null;
  }

  return (
    <Page
      header={
        <GameStrip
          stage={`${index + 1} of ${deck.length}`}
          lives={{ left: lives, total: LIVES }}
          seconds={isTimed ? secondsLeft(state) : undefined}
          score={state.score}
        />
      }
      footer={
        <Verdict
          {...verdictOn(last)}
          upNext={`*${card.hu}*, ${card.en}.`}
          onNext={isStopped ? () => move({ type: 'next' }) : null}
          {...progress}
        />
      }
    >
      <View style={styles.table}>
        <FlickCard key={index} word={card} isMissed={isStopped} onAim={setAim} onFlick={sort} />
        {last?.isRight && (
          <Motion aria-hidden effect={flight} duration={320} style={styles.flying}>
            <WordCard word={last.card} />
          </Motion>
        )}
      </View>
      <Row style={styles.baskets}>
        {HARMONIES.map((harmony) => (
          <Basket
            key={harmony}
            harmony={harmony}
            mark={isStopped ? markOf(harmony) : null}
            lastCatch={last?.isRight && last.basket === harmony ? last : null}
            isAimedAt={aim === harmony}
            disabled={isStopped}
            onPress={() => sort(harmony)}
          />
        ))}
      </Row>
    </Page>
  );
}

const styles = StyleSheet.create({
  table: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', zIndex: 1 },
  flying: { position: 'absolute', pointerEvents: 'none' },
  baskets: { alignItems: 'stretch', gap: 6 },
});
