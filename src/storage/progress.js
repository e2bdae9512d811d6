import { addDays, dayBounds } from '../learning/calendar.js';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const LATEST_SESSIONS = 3;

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
 * `{ kind, topicId, answers: [[answeredAt, correct]] }` for all that was ever practised, from its latest
 * sessions, finished or left. Answers have no index by session, so they are looked up by its time.
 */
export async function readRecentAnswers(tx) {
  const latest = (condition, order) =>
    `SELECT * FROM (SELECT rowid FROM sessions WHERE kind = source.kind AND topicId = source.topicId
     AND ${condition} ORDER BY ${order} DESC LIMIT ${LATEST_SESSIONS})`;
  const rows = await tx.all(
    `SELECT source.kind, source.topicId, json_group_array(json_array(answeredAt, correct)) AS answers
     FROM (SELECT DISTINCT kind, topicId FROM sessions) AS source
     CROSS JOIN sessions AS run ON run.rowid IN (${latest('endedAt IS NOT NULL', 'endedAt')}
       UNION ALL ${latest('endedAt IS NULL', 'startedAt')})
     CROSS JOIN attempts INDEXED BY attemptsByTime ON sessionId = run.id AND answeredAt
       BETWEEN run.startedAt AND coalesce(run.endedAt + ${MINUTE}, run.startedAt + ${DAY})
     GROUP BY source.kind, source.topicId`,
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

/** The `sessions` finished and the number of `cards` learnt since a day's plan was started. */
export async function readDoneSince(tx, { date, startedAt }) {
  // A plan may run past midnight. What is later still was stamped by a wrong clock.
  const span = [startedAt, dayBounds(addDays(date, 1))[1]];
  const sessions = await tx.all(
    `SELECT kind, topicId, score, passed FROM sessions
     WHERE startedAt >= ? AND startedAt < ? AND endedAt IS NOT NULL ORDER BY endedAt`,
    ...span,
  );
  const { cards } = await tx.first(
    `SELECT count(DISTINCT wordId) AS cards FROM ratings
     WHERE NOT deleted AND ratedAt >= ? AND ratedAt < ? AND rating != 'again'`,
    ...span,
  );
  return { sessions, cards };
}
