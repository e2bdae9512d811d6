import { addDays } from '../learning/calendar.js';
import { allSources, knownTopics } from '../learning/plan/knowledge.js';
import { RECENT_DAYS, RECENT_MISTAKES, weakPoints } from '../learning/plan/weakPoints.js';
import { readRecentAnswers, readRecentMistakes } from '../storage/progress.js';
import { remembered } from '../storage/remembered.js';

export const readKnownTopics = remembered(async (tx) =>
  knownTopics(await readRecentAnswers(tx, allSources())),
);

export const readWeakPoints = remembered(async (tx, today) =>
  weakPoints(await readRecentMistakes(tx, addDays(today, -RECENT_DAYS), RECENT_MISTAKES)),
);
