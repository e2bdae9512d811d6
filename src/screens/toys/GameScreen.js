import { createElement, useLayoutEffect } from 'react';
import ConfirmDialog from '../../components/ConfirmDialog.js';
import { useShield } from '../../components/DoubleTapShield.js';
import { TwoColumns, useIsSideways } from '../../components/layout.js';
import Page from '../../components/Page.js';
import { gameById } from '../../games/catalogue.js';
import { wordPool } from '../../games/wordPool.js';
import { useReduceMotion, useScreenReader } from '../../state/DeviceProvider.js';
import { useLeaveGuard } from '../../state/useLeaveGuard.js';
import GameInstructions from './GameInstructions.js';
import GameResult from './GameResult.js';
import PlayButtons from './PlayButtons.js';
import TokenBadge from './TokenBadge.js';
import { useGamePlay } from './useGamePlay.js';

const tokenBadge = () => <TokenBadge />;

export default function GameScreen({ navigation, route }) {
  const game = gameById(route.params.gameId);
  const { play, result, best, start, finish } = useGamePlay(game.id);
  const guard = useLeaveGuard(Boolean(play?.isPaid));
  const isSideways = useIsSideways();
  const raiseShield = useShield();
  const reduceMotion = useReduceMotion();
  const screenReader = useScreenReader();
  const allowsClock = !reduceMotion && !screenReader;

  useLayoutEffect(() => {
    navigation.setOptions({ title: game.title, headerRight: play ? undefined : tokenBadge });
  }, [navigation, game, play]);

  if (!play) {
    return (
      <Page
        footer={
          <PlayButtons
            isReplay={Boolean(result)}
            offersClock={game.hasClock && allowsClock}
            onPlay={(wantsClock) => start(wantsClock).then(raiseShield)}
          />
        }
      >
        {result ? (
          <GameResult game={game} result={result} best={best} />
        ) : (
          <GameInstructions game={game} best={best} isUntimed={game.hasClock && !allowsClock} />
        )}
      </Page>
    );
  }

  return (
    <TwoColumns value={isSideways}>
      {createElement(game.view(), {
        pool: wordPool(),
        isTimed: play.wantsClock && allowsClock,
        isPaused: guard.isAsking,
        onFinish: finish,
      })}
      <ConfirmDialog
        visible={guard.isAsking}
        title="Leave the game?"
        message="Your token is spent, and this score will not count."
        cancelLabel="Keep playing"
        confirmLabel="Leave"
        onCancel={guard.stay}
        onConfirm={guard.leave}
      />
    </TwoColumns>
  );
}
