import { addDays } from '../learning/calendar.js';
import { allSources, knownTopics } from '../learning/plan/knowledge.js';
import { RECENT_DAYS, RECENT_MISTAKES, weakPoints } from '../learning/plan/weakPoints.js';
import { readRecentAnswers, readRecentMistakes } from '../storage/progress.js';

export const readKnownTopics = async (tx) => knownTopics(await readRecentAnswers(tx, allSources()));

export const readWeakPoints = async (tx, today) =>
  weakPoints(await readRecentMistakes(tx, addDays(today, -RECENT_DAYS), RECENT_MISTAKES));
