import { randomUUID } from 'node:crypto';
import { finishSession } from '../src/storage/sessions.js';
import { storeOn } from './sqlite.js';

const DAY = 24 * 60 * 60 * 1000;

/** Stores a whole session at an instant. `answers` are `[questionKey, correct]` pairs. */
export function playSession(db, { at = Date.now(), zone, answers = [['any', true]], ...fields }) {
  const session = { id: randomUUID(), kind: 'drill', topicId: 'harmony', startedAt: at, ...fields };
  const attempts = answers.map(([questionKey, correct]) => ({
    id: randomUUID(),
    questionKey,
    correct,
  }));
  return storeOn(db, () => at).write(finishSession, session, attempts, zone);
}

/** One pass on each of these days, counted back from today: [2, 1] is a streak of 2 and 2 tokens. */
export async function passOnDaysAgo(db, days) {
  for (const ago of days) await playSession(db, { at: Date.now() - ago * DAY });
}
