import { addDays, dayBounds } from '../learning/calendar.js';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const LATEST_SESSIONS = 3;
const KEYS_AT_A_TIME = 100;

/** Whether the learner has answered anything or kept any card. */
export async function hasProgress(tx) {
  const { found } = await tx.first(
    'SELECT EXISTS (SELECT 1 FROM sessions) OR EXISTS (SELECT 1 FROM flashcards) AS found',
  );
  return Boolean(found);
}

/** The dates with a pass, in order, from one date to another. */
export async function readActiveDates(tx, from, to) {
  const { dates } = await tx.first(
    `SELECT json_group_array(activeDate) AS dates FROM (SELECT DISTINCT activeDate FROM sessions
     WHERE passed AND activeDate BETWEEN ? AND ? ORDER BY 1)`,
    from,
    to,
  );
  return JSON.parse(dates);
}

/**
 * `{ kind, topicId, answers: [[answeredAt, correct]] }` for those `sources` that have any, from their latest
 * sessions, finished or left. Answers have no index by session, so they are looked up by its time.
 */
export async function readRecentAnswers(tx, sources) {
  const latest = (condition, order) =>
    `SELECT * FROM (SELECT rowid FROM sessions WHERE kind = source.kind AND topicId = source.topicId
     AND ${condition} ORDER BY ${order} DESC LIMIT ${LATEST_SESSIONS})`;
  const rows = await tx.all(
    `SELECT source.kind, source.topicId, json_group_array(json_array(answeredAt, correct)) AS answers
     FROM (SELECT value ->> 'kind' AS kind, value ->> 'topicId' AS topicId FROM json_each(?)) AS source
     CROSS JOIN sessions AS run ON run.rowid IN (${latest('endedAt IS NOT NULL', 'endedAt')}
       UNION ALL ${latest('endedAt IS NULL', 'startedAt')})
     CROSS JOIN attempts INDEXED BY attemptsByTime ON sessionId = run.id AND answeredAt
       BETWEEN run.startedAt AND coalesce(run.endedAt + ${MINUTE}, run.startedAt + ${DAY})
     GROUP BY source.kind, source.topicId`,
    JSON.stringify(sources),
  );
  return rows.map((row) => ({ ...row, answers: JSON.parse(row.answers) }));
}

/** The latest mistakes from a date on, as `{ mistakeKind, kind, topicId }`: the last two are its session's. */
export const readRecentMistakes = (tx, from, limit) =>
  tx.all(
    `SELECT mistakes.kind AS mistakeKind, sessions.kind, topicId
     FROM mistakes LEFT JOIN attempts USING (id) LEFT JOIN sessions ON sessions.id = sessionId
     WHERE mistakes.answeredAt >= ? AND mistakes.kind != 'blank'
     ORDER BY mistakes.answeredAt DESC LIMIT ?`,
    dayBounds(from)[0],
    limit,
  );

/** Some keys of outstanding mistakes, in order from after one. */
export async function readMissedKeys(tx, after) {
  const rows = await tx.all(
    `SELECT questionKey FROM questionStats WHERE questionKey > ? AND weight > 1
     ORDER BY 1 LIMIT ${KEYS_AT_A_TIME}`,
    after,
  );
  return rows.map(({ questionKey }) => questionKey);
}

/**
 * Since a day's plan was started: the `sessions` finished, of lessons and of drills on these topics, and
 * the number of `cards` learnt.
 */
export async function readDoneSince(tx, { date, startedAt, topicIds }) {
  // A plan may run past midnight. What is later still was stamped by a wrong clock.
  const span = [startedAt, dayBounds(addDays(date, 1))[1]];
  const finished = (condition) =>
    `SELECT kind, topicId, score, passed, endedAt FROM sessions
     WHERE ${condition} AND endedAt >= ?1 AND startedAt >= ?1 AND startedAt < ?2`;
  const sessions = await tx.all(
    `${finished(`kind = 'lesson'`)} UNION ALL
     ${finished(`kind = 'drill' AND topicId IN (SELECT value FROM json_each(?3))`)} ORDER BY endedAt`,
    ...span,
    JSON.stringify(topicIds),
  );
  const { cards } = await tx.first(
    `SELECT count(DISTINCT wordId) AS cards FROM ratings
     WHERE NOT deleted AND ratedAt >= ? AND ratedAt < ? AND rating != 'again'`,
    ...span,
  );
  return { sessions, cards };
}
