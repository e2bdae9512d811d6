import { playSession } from '../../test/history.js';
import { openSqlite, storeOn } from '../../test/sqlite.js';
import { canAsk } from '../learning/kinds/index.js';
import { DRILL_TOPICS, topicById } from '../learning/questions/topics.js';
import { seededRandom } from '../learning/random.js';
import { countMistakes, planReview } from './mistakes.js';

const keysOf = (topicId, count) =>
  [
    ...new Set(
      topicById(topicId)
        .pool(1)
        .map(({ key }) => key),
    ),
  ].slice(0, count);

async function afterMissing(keys) {
  const db = openSqlite();
  await playSession(db, { answers: keys.map((key) => [key, false]) });
  const context = { sections: [], canHear: true, random: seededRandom(1) };
  return {
    count: (other) => storeOn(db).read(countMistakes, { ...context, ...other }),
    async review(length, other) {
      const { questions } = await storeOn(db).read(
        planReview,
        { length },
        { ...context, ...other },
      );
      return questions.map(({ id }) => id).sort();
    },
  };
}

test('a review takes the often missed first, from whatever topic', async () => {
  const often = [...keysOf('case-inessive', 2), ...keysOf('word-order', 1)];
  const { count, review } = await afterMissing([...often, ...often, ...keysOf('verbs-past', 40)]);
  expect(await review(3)).toEqual(often.sort());
  expect(await review(30)).toHaveLength(30);
  expect(await count()).toBe(31);
});

test('a mistake is found behind any number that are no longer asked', async () => {
  const gone = Array.from({ length: 120 }, (_, at) => `ask:gone:${at}`);
  const kept = keysOf('verbs-past', 1);
  const { count, review } = await afterMissing([...gone, ...kept]);
  expect([await count(), await review(10)]).toEqual([1, kept]);
});

test('with no voice, what must be heard is neither counted nor asked', async () => {
  const seen = keysOf('verbs-past', 2);
  const { count, review } = await afterMissing([...seen, ...keysOf('hear-sounds', 3)]);
  expect(await count()).toBe(5);
  expect(await count({ canHear: false })).toBe(2);
  expect(await review(10, { canHear: false })).toEqual(seen.sort());
});

test('no written drill question needs a voice, so none has to be built to be counted', () => {
  const written = DRILL_TOPICS.flatMap((topic) => topic.pool(3)).filter(
    ({ key, build }) => key.startsWith('ask:') && build.length === 0,
  );
  expect(written.length).toBeGreaterThan(100);
  expect(written.filter(({ build }) => !canAsk(build(), { canHear: false }))).toEqual([]);
});
