import { daysBetween, localDate } from '../learning/calendar.js';

const QUIET_DAYS = 30;
const WORTH_A_BACKUP = 100;

/** Whether a month has gone by since this instant. One far ahead came from a wrong clock. */
export const isLongAgo = (instant, today) =>
  instant === null || Math.abs(daysBetween(localDate(instant), today)) >= QUIET_DAYS;

/** Whether enough answers, ratings and words have come since the last backup to suggest another. */
export async function hasMuchToLose(tx, backedUpAt) {
  const { count } = await tx.first(
    `SELECT count(*) AS count FROM (
       SELECT 1 FROM attempts WHERE answeredAt > ?1
       UNION ALL SELECT 1 FROM ratings WHERE NOT deleted AND ratedAt > ?1
       UNION ALL SELECT 1 FROM words WHERE NOT deleted AND updatedAt > ?1
       LIMIT ?2)`,
    backedUpAt > tx.now() ? 0 : (backedUpAt ?? 0),
    WORTH_A_BACKUP,
  );
  return count === WORTH_A_BACKUP;
}
