import { createElement, useLayoutEffect } from 'react';
import LeaveDialog from '../../components/LeaveDialog.js';
import { useShield } from '../../components/DoubleTapShield.js';
import { TwoColumns, useIsSideways } from '../../components/layout.js';
import Page from '../../components/Page.js';
import { gameById } from '../../games/catalogue.js';
import { useAllowsClock } from '../../games/parts/useClock.js';
import { useLeaveGuard } from '../../state/useLeaveGuard.js';
import GameInstructions from './GameInstructions.js';
import GameResult from './GameResult.js';
import PlayButtons from './PlayButtons.js';
import TokenBadge from './TokenBadge.js';
import { useGamePlay } from './useGamePlay.js';

const tokenBadge = () => <TokenBadge />;

export default function GameScreen({ navigation, route }) {
  const game = gameById(route.params.gameId);
  const { play, result, bestOf, start, decide, finish } = useGamePlay(game);
  const guard = useLeaveGuard(Boolean(play) && !result);
  const isSideways = useIsSideways();
  const raiseShield = useShield();
  const allowsClock = useAllowsClock();

  useLayoutEffect(() => {
    navigation.setOptions({ title: game.title, headerRight: play ? undefined : tokenBadge });
  }, [navigation, game, play]);

  if (!play) {
    return (
      <Page
        footer={
          <PlayButtons
            isReplay={Boolean(result)}
            offersClock={Boolean(game.clockTips) && allowsClock}
            onPlay={(wantsClock) => start(wantsClock && allowsClock).then(raiseShield)}
          />
        }
      >
        {result ? (
          <GameResult game={game} {...result} />
        ) : (
          <GameInstructions game={game} best={bestOf(allowsClock)} isTimed={allowsClock} />
        )}
      </Page>
    );
  }

  return (
    <TwoColumns value={isSideways}>
      {createElement(game.view(), {
        pool: play.pool,
        isTimed: play.isTimed && allowsClock,
        isPaused: guard.isAsking,
        onDecided: decide,
        onFinish: finish,
      })}
      <LeaveDialog
        guard={guard}
        event={{ type: 'gameLeave' }}
        title="Leave the game?"
        message={`${play.isPaid ? 'Your token is spent, and this' : 'This'} score will not count.`}
        cancelLabel="Keep playing"
      />
    </TwoColumns>
  );
}
