import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { bestIdOf } from '../../games/catalogue.js';
import { useBests } from '../../games/useBests.js';
import { wordPool } from '../../games/wordPool.js';
import { isFreePlay } from '../../learning/streak.js';
import { useStreak } from '../../state/StreakProvider.js';
import { useCardDay } from '../../state/useFlashcards.js';
import { useSections } from '../../state/useSections.js';
import { useSave, useStored } from '../../state/useStored.js';
import { remembered } from '../../storage/remembered.js';
import { readRevision } from '../../storage/revision.js';
import { payForPlay } from '../../storage/sessions.js';

const readPool = remembered(async (tx, day, sections) =>
  wordPool(await readRevision(tx, day, sections)),
);

async function dealAndPay(tx, playId, day, sections) {
  const pool = await readPool(tx, day, sections);
  return (await payForPlay(tx, playId)) && pool;
}

/**
 * Paying for a game, playing it and keeping its best. `play` is set while one is on show, and
 * `result` from when its score is final. Its `isBest` is undefined while a new best is being saved.
 */
export function useGamePlay(game) {
  const save = useSave();
  const day = useCardDay();
  const sections = useSections();
  const isFree = isFreePlay(useStreak());
  const [bests, saveBest] = useBests();
  // Every tap on Play carries the same id until that game ends, so it is charged once.
  const [playId, setPlayId] = useState(randomUUID);
  const [play, setPlay] = useState(null);
  const [result, setResult] = useState(null);
  // Made ready while the learner reads the instructions.
  useStored([], readPool, day, sections);
  const bestOf = (isTimed) => bests[bestIdOf(game, isTimed)] ?? 0;

  return {
    play,
    result,
    bestOf,
    async start(isTimed) {
      const { value: pool } = await save(dealAndPay, playId, day, sections);
      if (!pool) return;
      setPlay({ pool, isTimed, isPaid: !isFree });
      setResult(null);
    },
    async decide(end) {
      const best = bestOf(play.isTimed);
      const id = bestIdOf(game, play.isTimed);
      setResult({ end, best });
      setResult({ end, best, isBest: end.score > best && (await saveBest(id, end.score)) });
    },
    finish() {
      setPlay(null);
      setPlayId(randomUUID());
    },
  };
}
