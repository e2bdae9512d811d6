import { lessonsWithStatus, nextLesson, placedUnit } from '../learning/lessons.js';
import { drillTopicsOf, planParts, withProgress } from '../learning/plan/today.js';
import { topicOrFirst } from '../learning/questions/topics.js';
import { readDoneSince } from '../storage/progress.js';
import { remembered } from '../storage/remembered.js';
import { readLessonScores } from '../storage/sessions.js';
import { useSpeech } from './SpeechProvider.js';
import { useAim } from './useAim.js';
import { useDrillSetup } from './useDrillSetup.js';
import { useDueCount } from './useFlashcards.js';
import { usePreference } from './usePreference.js';
import { useKnownTopics, useMistakeCount } from './useProgress.js';
import { useSettings } from './useSettings.js';
import { useStored } from './useStored.js';

const NOTHING_DONE = { sessions: [], cards: 0 };

const readDone = remembered(async (tx, started) => {
  if (!started) return NOTHING_DONE;
  const done = await readDoneSince(tx, { ...started, topicIds: drillTopicsOf(started.parts) });
  return { ...done, startedAt: started.startedAt };
});

const readCourse = remembered(async (tx) => {
  const scores = await readLessonScores(tx);
  const lessons = lessonsWithStatus(scores);
  const lessonsLeft = lessons.filter(({ status }) => status !== 'completed').length;
  const hasPlace = Boolean(placedUnit(scores)) || lessonsLeft < lessons.length;
  return { scores, lessonsLeft, hasPlace, lesson: nextLesson(scores) };
});

/** What planParts needs to know, or undefined until it is read. */
function useFacts(today) {
  const [{ dailyGoal: goal }] = useSettings();
  const [aim] = useAim();
  const { isVoiceMissing } = useSpeech();
  const { lastSetup } = useDrillSetup();
  const due = useDueCount();
  const missed = useMistakeCount();
  const known = useKnownTopics();
  const course = useStored(['session'], readCourse);
  if ([due, missed, known, course].includes(undefined)) return undefined;

  const canBeAsked = ({ isByEar }) => !(isByEar && isVoiceMissing);
  const last = topicOrFirst(lastSetup.topicId);
  return {
    ...{ today, goal, aim, due, missed, known },
    ...course,
    topics: known.filter(canBeAsked),
    lastTopicId: (canBeAsked(last) ? last : topicOrFirst('')).id,
  };
}

/**
 * A date's plan, or undefined until it is read: its `parts` with their progress, the `current` one if any
 * is open, and the `facts` behind it. Until it is started it follows those facts, and then it stays.
 */
export function useTodayPlan(date) {
  const facts = useFacts(date);
  const [stored, setStored] = usePreference('today');
  const started = stored?.date === date ? stored : undefined;
  const read = useStored(['session', 'rating'], readDone, started);
  if (!facts || read === undefined) return undefined;

  // What was read for the round before must not count for a new one.
  const done = started && read.startedAt === started.startedAt ? read : NOTHING_DONE;
  const planned = started?.parts ?? planParts(facts);
  const parts = withProgress(planned, done, facts);
  const current = parts.find(({ status }) => status === 'open');
  const keep = (kept) => setStored({ date, startedAt: Date.now(), ...started, parts: kept });
  const skipped = (part, at) => (parts[at] === current ? { ...part, isSkipped: true } : part);

  return {
    facts,
    parts,
    current,
    isStarted: Boolean(started),
    hasPass: done.sessions.some(({ passed }) => passed),
    start: () => keep(planned),
    skip: () => keep(planned.map(skipped)),
    planAgain: () => setStored(null),
  };
}
