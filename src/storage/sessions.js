import { dayBounds, localDate } from '../learning/calendar.js';
import { tallyOf } from '../learning/drillRun.js';
import { isFreePlay, streakOf, tokenBalance } from '../learning/streak.js';
import { saveAttempt } from './attempts.js';
import { getRecord, getRecords, saveRecords } from './records.js';
import { remembered } from './remembered.js';

/** A query for each token earned (+1) or spent (−1), in order. Its `id` makes it slower. */
export const tokenEvents = (
  id = 'NULL',
) => `SELECT ${id} AS id, endedAt AS at, 1 AS change FROM sessions WHERE passed
  UNION ALL SELECT ${id}, spentAt, -1 FROM tokenSpends ORDER BY at, change DESC`;

/** The streak and the game tokens, worked out from passes and plays on every device. */
export const readStreak = remembered(async (tx, today) => {
  const { dates, changes } = await tx.first(
    `SELECT
       (SELECT json_group_array(activeDate)
        FROM (SELECT DISTINCT activeDate FROM sessions WHERE passed)) AS dates,
       (SELECT json_group_array(change) FROM (${tokenEvents()})) AS changes`,
  );
  return { ...streakOf(JSON.parse(dates), today), gameTokens: tokenBalance(JSON.parse(changes)) };
});

// Earning and spending must keep their order under a clock set back, or the balance would change.
async function nextTokenTime(tx) {
  const { latest } = await tx.first(
    `SELECT max(coalesce((SELECT max(endedAt) FROM sessions WHERE passed), 0),
                coalesce((SELECT max(spentAt) FROM tokenSpends), 0)) AS latest`,
  );
  return Math.max(tx.now(), latest + 1);
}

/** Saves those of a session's answers that are not stored yet, so a retry doubles nothing. */
export async function saveAnswers(tx, session, answers) {
  if (!(await getRecord(tx, 'session', session.id))) {
    const unfinished = { endedAt: null, score: 0, passed: false, activeDate: null };
    await saveRecords(tx, 'session', [{ ...session, ...unfinished }]);
  }
  const stored = await getRecords(
    tx,
    'attempt',
    answers.map((answer) => answer.id),
  );
  for (const answer of answers) {
    if (!stored.has(answer.id)) await saveAttempt(tx, { ...answer, sessionId: session.id });
  }
}

/** Closes a session on all its answers, and gives the streak before and after. */
export async function finishSession(tx, session, answers, zone) {
  await saveAnswers(tx, session, answers);
  const today = localDate(tx.now(), zone);
  const before = await readStreak(tx, today);
  const { score, passed } = tallyOf(answers);
  if ((await getRecord(tx, 'session', session.id)).endedAt === null) {
    await saveRecords(tx, 'session', [
      {
        ...session,
        endedAt: await nextTokenTime(tx),
        score,
        passed,
        activeDate: passed ? today : null,
      },
    ]);
  }
  return { before, after: await readStreak(tx, today) };
}

/** Whether a game may start, spending a token unless play is free. One play is charged once. */
export async function payForPlay(tx, playId) {
  if (await getRecord(tx, 'tokenSpend', playId)) return true;
  const streak = await readStreak(tx, localDate(tx.now()));
  if (isFreePlay(streak)) return true;
  if (streak.gameTokens === 0) return false;
  await saveRecords(tx, 'tokenSpend', [{ id: playId, spentAt: await nextTokenTime(tx) }]);
  return true;
}

const RUNS_AND_MEAN = 'count(*) AS runs, round(avg(score)) AS meanScore';

const byTopic = (rows) => Object.fromEntries(rows.map(({ topicId, ...row }) => [topicId, row]));

const LAST_RESET = '(SELECT coalesce(max(resetAt), -1) FROM historyResets)';

/**
 * `{ runs, meanScore }` by topic, over the drills since history was last reset. One that seems older
 * counts if it still has answers: a clock was wrong, or a backup has brought them back.
 */
export const readDrillScores = remembered(async (tx) =>
  byTopic(
    await tx.all(
      `SELECT topicId, ${RUNS_AND_MEAN} FROM sessions
       WHERE kind = 'drill' AND endedAt IS NOT NULL AND (startedAt > ${LAST_RESET}
         OR id IN (SELECT sessionId FROM attempts WHERE answeredAt <= ${LAST_RESET}))
       GROUP BY topicId`,
    ),
  ),
);

// It tells our lesson runs from those of release 1.0, whose ids are bare.
const COURSE_MARK = 'c2-';

/** A new run of a lesson, a unit's test or a placement. All are of the kind that 1.0 can read. */
export const courseSession = (tx, topicId) => ({
  id: COURSE_MARK + tx.newId(),
  kind: 'lesson',
  topicId,
  startedAt: tx.now(),
});

/** A placement is never a pass, and so earns no token and no day. */
export const savePlacement = (tx, topicId) =>
  saveRecords(tx, 'session', [
    { ...courseSession(tx, topicId), endedAt: tx.now(), score: 0, passed: false, activeDate: null },
  ]);

/** `{ bestScore, passed, passedInFirstRelease, runs, meanScore }` by lesson, test and placement. */
export const readLessonScores = remembered(async (tx) => {
  const rows = await tx.all(
    `SELECT topicId, max(score) AS bestScore, max(passed) AS passed, ${RUNS_AND_MEAN},
       max(passed AND id NOT LIKE '${COURSE_MARK}%') AS passedInFirstRelease
     FROM sessions WHERE kind = 'lesson' AND endedAt IS NOT NULL GROUP BY topicId`,
  );
  return byTopic(
    rows.map((row) => ({
      ...row,
      passed: Boolean(row.passed),
      passedInFirstRelease: Boolean(row.passedInFirstRelease),
    })),
  );
});

/**
 * Answers and card ratings on a local day: what the daily goal counts. An answer is stamped after its
 * question's last one, which a wrong clock may have put years ahead, so its session dates it then.
 */
export async function countDoneOn(tx, date) {
  const { done } = await tx.first(
    `SELECT (SELECT count(*) FROM attempts WHERE answeredAt >= ?1 AND answeredAt < ?2)
          + (SELECT count(*) FROM attempts CROSS JOIN sessions ON sessions.id = sessionId
             WHERE answeredAt >= ?2 AND startedAt >= ?1 AND startedAt < ?2)
          + (SELECT count(*) FROM ratings WHERE NOT deleted AND ratedAt >= ?1 AND ratedAt < ?2) AS done`,
    ...dayBounds(date),
  );
  return done;
}
