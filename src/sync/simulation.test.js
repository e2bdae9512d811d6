import { playHistory } from '../../test/syncHistory.js';
import { contentsOf } from '../../test/syncing.js';
import { statOf } from '../learning/scoring.js';
import { pairKey } from '../learning/wordRules.js';

const HISTORIES = Number(process.env.SYNC_HISTORIES ?? 24);
const FIRST_SEED = Number(process.env.SEED ?? 1);

const idsOf = (records) => [...new Set(records.map((record) => record.id))].sort();
const by = (field) => (a, b) => (a[field] > b[field]) - (a[field] < b[field]);
const placeOf = (word) => `${pairKey(word)} in ${word.sectionId}`;

/** The versions that share the highest stamp. */
function newestOf(versions) {
  const latest = Math.max(...versions.map((version) => version.updatedAt));
  return versions.filter((version) => version.updatedAt === latest);
}

function checkHistory(final, written) {
  const isReset = ({ generation, answeredAt }) =>
    written('historyReset').some(
      (reset) => generation < reset.generation && answeredAt <= reset.resetAt,
    );
  expect(idsOf(final.attempts)).toEqual(idsOf(written('attempt').filter((one) => !isReset(one))));
  expect(idsOf(final.sessions)).toEqual(idsOf(written('session')));
  expect(idsOf(final.tokenSpends)).toEqual(idsOf(written('tokenSpend')));
  expect(idsOf(final.ratings)).toEqual(idsOf(written('rating')));

  const inOrder = [...final.attempts].sort(by('answeredAt'));
  const keys = [...new Set(inOrder.map((attempt) => attempt.questionKey))].sort();
  const answersTo = (key) =>
    inOrder.filter((one) => one.questionKey === key).map((one) => one.correct === 1);
  expect(final.questionStats).toEqual(
    keys.map((questionKey) => ({ questionKey, ...statOf(answersTo(questionKey)) })),
  );
}

function checkWord(word, final, written) {
  const newest = newestOf(written('word').filter(({ id }) => id === word.id));
  const merge = final.wordMerges.find(
    ({ id, updatedAt }) => id === word.id && updatedAt === word.updatedAt,
  );
  expect(word.updatedAt).toBe(newest[0].updatedAt);
  expect(word.deleted === 1).toBe(Boolean(merge) || newest.some((version) => version.deleted));
  expect(newest.map(placeOf)).toContain(placeOf(word));
  expect(final.flashcards.find(({ wordId }) => wordId === word.id).deleted).toBe(word.deleted);
  if (!merge) return;

  const twins = written('word').filter(({ id }) => id === merge.intoId);
  expect(newest.some((version) => twins.map(placeOf).includes(placeOf(version)))).toBe(true);
  expect(final.attempts.filter(({ questionKey }) => questionKey.includes(word.id))).toEqual([]);
  const isRated = (id) => final.flashcards.some((card) => card.wordId === id && card.lastRating);
  expect(isRated(word.id) && !isRated(merge.intoId)).toBe(false);
}

function checkWords(final, written) {
  expect(idsOf(final.words)).toEqual(idsOf(written('word')));
  final.words.forEach((word) => checkWord(word, final, written));
  const places = final.words.filter((word) => !word.deleted).map(placeOf);
  expect(places).toEqual([...new Set(places)]);

  const scheduleOf = (card) => [card.ease, card.intervalDays, card.dueDate, card.lastRating];
  for (const card of final.flashcards.filter(({ wordId }) => wordId.startsWith('curated'))) {
    const versions = written('flashcard').filter(({ wordId }) => wordId === card.wordId);
    expect(newestOf(versions).map(scheduleOf)).toContainEqual(scheduleOf(card));
  }
}

async function check(seed) {
  const { phones, wrote, withoutFiles, unsent } = await playHistory(seed);
  const [final, ...others] = phones.map(contentsOf);
  const written = (type) => wrote.filter((each) => each.type === type).map((each) => each.record);
  expect(phones.map((phone) => phone.syncer.getState())).toMatchObject(
    phones.map(() => ({ status: 'on', keptAside: 0 })),
  );
  expect(unsent).toEqual([]);
  expect(others).toEqual([final, final]);
  expect(withoutFiles).toEqual(withoutFiles.map(() => withoutFiles[0]));
  checkHistory(final, written);
  checkWords(final, written);
  phones.forEach((phone) => phone.db.sqlite.close());
}

test(
  `three phones end the same and lose nothing, in ${HISTORIES} troubled histories`,
  async () => {
    for (let seed = FIRST_SEED; seed < FIRST_SEED + HISTORIES; seed++) {
      await check(seed).catch((error) => {
        throw new Error(`With SEED=${seed} SYNC_HISTORIES=1: ${error.stack}`);
      });
    }
  },
  60_000 + HISTORIES * 2000,
);
