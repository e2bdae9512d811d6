// The outstanding mistakes of every drill, lesson and vocabulary drill.

import { entriesSpelt } from '../learning/dictionary/entries.js';
import { canAsk } from '../learning/kinds/index.js';
import { MISTAKES_TOPIC, MOST_MISTAKES } from '../learning/plan/today.js';
import { itemForKey } from '../learning/questions/fromKey.js';
import {
  VOCAB_KEY_PREFIX,
  vocabKeyParts,
  vocabQuestions,
} from '../learning/questions/vocabQuestions.js';
import { shuffle } from '../learning/random.js';
import { mistakesInTurn } from '../learning/selection.js';
import { readWeights } from '../storage/attempts.js';
import { readMissedKeys } from '../storage/progress.js';
import { getRecord } from '../storage/records.js';
import { remembered } from '../storage/remembered.js';

// Building a question is slow, and only these sorts can need a voice.
const canAskByEye = ({ key, build }) =>
  !/^(hear|lesson):/.test(key) || canAsk(build(Math.random), { canHear: false });

async function readWord(tx, wordId, sections) {
  const own = await getRecord(tx, 'word', wordId);
  if (own) return own.deleted ? undefined : own;
  for (const { id, words } of sections) {
    const curated = words.find((word) => word.id === wordId);
    if (curated) return { ...curated, sectionId: id };
  }
}

/**
 * Adds to what is `found` those of the keys that can still be asked, until it holds `limit`: each as an
 * `item` or a `word`. A word comes once, since its two directions would answer each other.
 */
async function findAskable(tx, found, keys, limit, { sections, canHear }) {
  for (const key of keys) {
    if (found.size === limit) return;
    if (key.startsWith(VOCAB_KEY_PREFIX)) {
      const { wordId, to } = vocabKeyParts(key);
      const word = !found.has(wordId) && (await readWord(tx, wordId, sections));
      if (word) found.set(wordId, { word: { ...word, to } });
    } else {
      const item = itemForKey(key);
      if (item && (canHear || canAskByEye(item))) found.set(key, { item });
    }
  }
}

/** How many mistakes there are to review. Counting stops one past the most that a review takes. */
export const countMistakes = remembered(async (tx, context) => {
  const found = new Map();
  let keys = [''];
  while (keys.length > 0 && found.size <= MOST_MISTAKES) {
    keys = await readMissedKeys(tx, keys.at(-1));
    await findAskable(tx, found, keys, MOST_MISTAKES + 1, context);
  }
  return found.size;
});

/** A review of up to `length` mistakes, the often missed first. Release 1.0 reads it as a drill. */
export async function planReview(tx, { length }, context) {
  const { sections, random } = context;
  const weights = await readWeights(tx);
  const missed = [...weights.keys()].map((key) => ({ key }));
  const keys = mistakesInTurn(missed, weights, random).map(({ key }) => key);
  const found = new Map();
  await findAskable(tx, found, keys, length, context);
  const words = [...found.values()].flatMap(({ word }) => word ?? []);
  const questions = [
    ...[...found.values()].flatMap(({ item }) => item?.build(random) ?? []),
    ...vocabQuestions({ words, sections, entriesSpelt, random }),
  ];
  return {
    title: 'Mistakes',
    kind: 'drill',
    topicId: MISTAKES_TOPIC,
    weights,
    questions: shuffle(questions, random),
  };
}
