import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useBests } from '../../games/useBests.js';
import { isFreePlay } from '../../learning/streak.js';
import { useStreak } from '../../state/StreakProvider.js';
import { useSave } from '../../state/useStored.js';
import { payForPlay } from '../../storage/sessions.js';

/** Paying for a game, playing it and keeping its best. `play` is set only while one is under way. */
export function useGamePlay(gameId) {
  const save = useSave();
  const isFree = isFreePlay(useStreak());
  const [bests, saveBest] = useBests();
  // Every tap on Play carries the same id until that game ends, so it is charged once.
  const [playId, setPlayId] = useState(randomUUID);
  const [play, setPlay] = useState(null);
  const [result, setResult] = useState(null);
  const best = bests[gameId] ?? 0;

  return {
    play,
    result,
    best,
    async start(wantsClock) {
      const { value: mayPlay } = await save(payForPlay, playId);
      if (mayPlay) setPlay({ wantsClock, isPaid: !isFree });
    },
    finish({ score, met }) {
      if (score > best) saveBest(gameId, score);
      setResult({ score, met, isBest: score > best });
      setPlay(null);
      setPlayId(randomUUID());
    },
  };
}
