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
import { mistakesInTurn } from '../learning/selection.js';
import { shuffle } from '../learning/random.js';
import { readWeights } from '../storage/attempts.js';
import { getRecord } from '../storage/records.js';

async function readWord(tx, wordId, sections) {
  const own = await getRecord(tx, 'word', wordId);
  if (own) return own.deleted ? undefined : own;
  for (const { id, words } of sections) {
    const curated = words.find((word) => word.id === wordId);
    if (curated) return { ...curated, sectionId: id };
  }
}

/**
 * The first `limit` of these keys that can still be asked, as `items` and `words`. A word comes once,
 * since its two directions would answer each other.
 */
async function readAskable(tx, keys, limit, { sections, canHear }) {
  const items = [];
  const words = new Map();
  for (const key of keys) {
    if (items.length + words.size === limit) break;
    if (key.startsWith(VOCAB_KEY_PREFIX)) {
      const { wordId, to } = vocabKeyParts(key);
      const word = !words.has(wordId) && (await readWord(tx, wordId, sections));
      if (word) words.set(wordId, { ...word, to });
    } else {
      const item = itemForKey(key);
      if (item && (canHear || canAsk(item.build(Math.random), { canHear }))) items.push(item);
    }
  }
  return { items, words: [...words.values()] };
}

/** How many mistakes there are to review. Counting stops one past the most that a review takes. */
export async function countMistakes(tx, context) {
  const weights = await readWeights(tx);
  const { items, words } = await readAskable(tx, weights.keys(), MOST_MISTAKES + 1, context);
  return items.length + words.length;
}

/** A review of up to `length` mistakes, the often missed first. Release 1.0 reads it as a drill. */
export async function planReview(tx, { length }, context) {
  const { sections, random } = context;
  const weights = await readWeights(tx);
  const missed = [...weights.keys()].map((key) => ({ key }));
  const keys = mistakesInTurn(missed, weights, random).map(({ key }) => key);
  const { items, words } = await readAskable(tx, keys, length, context);
  const questions = [
    ...items.map((item) => item.build(random)),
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
