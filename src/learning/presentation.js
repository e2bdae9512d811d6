// How a moment is presented. Screens describe what happened, as one of these events:
//   { type: 'answer', correct, run, mistakeKind, missedBefore, isChoice, isGuess }, see answerEvents
//   { type: 'finish', passed, score, rewards, isTest, inToday }, once the session is saved
//   { type: 'todayDone', passed, isWhole, rewards }, at the end of the day's plan
//   { type: 'interviewStart' }; and an answer or a finish that `isInterview` has lines of its own
//   { type: 'placementStart' } and { type: 'placed', isAtStart }
//   { type: 'cardsDone', ratings }, when a sitting with the flashcards has no card left
//   { type: 'leave' }
//   { type: 'gameStart' }, { type: 'gameLeave' } and { type: 'gameOver', score, isBest }
//   { type: 'return', streak }, on Home
// An event marked `atRest` is only being shown, not happening now.
import { FREE_PLAY_STREAK, hasLapsed, isFreePlay } from './streak.js';

/** The shortest run of right answers that earns each celebration, grandest first. */
const CELEBRATIONS = [
  [10, 'crown'],
  [7, 'fireworks'],
  [5, 'paprikas'],
  [3, 'tulips'],
  [2, 'confetti'],
  [1, 'star'],
];
const NOTABLE_RUN = 3;
const GRAND_RUN = 5;

/**
 * An event per answer. `run` counts the right answers in a row that it extends, or else ends.
 * `isChoice` is a pick among four with a note to read, and `isGuess` a try that is nobody's fault.
 */
export function answerEvents(answers) {
  let rightInARow = 0;
  return answers.map(
    ({ correct, mistakeKind, missedBefore, isChoice, isGuess, question, mark }) => {
      const run = correct ? rightInARow + 1 : rightInARow;
      rightInARow = correct ? run : 0;
      if (question?.isInterview) return { type: 'answer', correct, run, mark, isInterview: true };
      return { type: 'answer', correct, run, mistakeKind, missedBefore, isChoice, isGuess };
    },
  );
}

// Each of these gives what both modes would do. Moments name pools of lines, most particular first.

function onRightAnswer({ run, missedBefore }) {
  const isRun = run >= NOTABLE_RUN;
  // Remarking on the run at every other answer keeps it a remark.
  const remarksOnRun = isRun && run % 2 === 1;
  return {
    moments: [missedBefore && 'redeemed', remarksOnRun && 'run', 'right', isRun && 'run'],
    mood: remarksOnRun ? 'astonished' : 'grudging',
    celebration: CELEBRATIONS.find(([shortest]) => run >= shortest)[1],
    haptic: run >= GRAND_RUN ? 'fanfare' : 'success',
  };
}

const ON_GUESS = { moments: ['guess'], mood: 'suspicious', celebration: 'hearts', haptic: null };

function onWrongAnswer({ run, missedBefore, mistakeKind, isChoice, isGuess }) {
  if (isGuess) return ON_GUESS;
  return {
    moments: [
      run >= GRAND_RUN && 'runBroken',
      missedBefore && 'repeat',
      mistakeKind,
      isChoice && 'wrongChoice',
      'wrong',
    ],
    mood: missedBefore ? 'outraged' : 'stern',
    celebration: 'hearts',
    haptic: 'tap',
  };
}

function onPass({ score, rewards, isTest }, miniGames) {
  const grewTo = rewards.streakGrew ? rewards.streak.current : 0;
  const isPerfect = score === 100;
  const mood = isPerfect ? 'astonished' : 'grudging';
  return {
    moments: [
      rewards.streakLost && 'streakLost',
      miniGames && grewTo === FREE_PLAY_STREAK && 'freePlay',
      isTest && 'testPass',
      isPerfect && 'perfect',
      grewTo > 1 && 'streakKept',
      'pass',
    ],
    mood: rewards.streakLost ? 'weary' : mood,
    celebration: 'finale',
    haptic: 'fanfare',
  };
}

const ON_FAIL = { moments: ['fail'], mood: 'weary', celebration: 'hearts', haptic: 'tap' };
const onFail = ({ isTest }) => ({ ...ON_FAIL, moments: [isTest && 'testFail', 'fail'] });

const onPlaced = ({ isAtStart }) =>
  isAtStart
    ? { moments: ['placedAtStart'], mood: 'stern', celebration: 'tulips', haptic: 'success' }
    : { moments: ['placed'], mood: 'astonished', celebration: 'finale', haptic: 'fanfare' };

const ON_LEAVE = { moments: ['leave'], mood: 'suspicious', celebration: 'hearts', haptic: null };

function onGameOver({ score, isBest }) {
  if (isBest)
    return { moments: ['newBest'], mood: 'astonished', celebration: 'finale', haptic: 'fanfare' };
  return score > 0
    ? { moments: ['gameOver'], mood: 'grudging', celebration: 'confetti', haptic: 'success' }
    : { ...ON_FAIL, moments: ['noScore'] };
}

const onCardsDone = ({ ratings }) =>
  ratings.includes('again')
    ? {
        moments: ['cardsRelearnt', 'cardsDone'],
        mood: 'weary',
        celebration: 'tulips',
        haptic: 'success',
      }
    : { moments: ['cardsDone'], mood: 'grudging', celebration: 'finale', haptic: 'fanfare' };

function onTodayDone({ passed, isWhole }) {
  if (!passed) return { ...ON_FAIL, moments: ['todayUnpassed'] };
  return isWhole
    ? { moments: ['todayDone'], mood: 'astonished', celebration: 'finale', haptic: 'fanfare' }
    : { moments: ['todayInPart'], mood: 'suspicious', celebration: 'tulips', haptic: 'success' };
}

const onReturn = ({ streak }) =>
  hasLapsed(streak) && { moments: ['lapsed'], mood: 'weary', celebration: 'hearts', haptic: null };

/** The examiner's lines never touch family, origin or chances. Cheers may fall back on the usual. */
function interviewMoments({ type, correct, mark = 'notUnderstood', passed }) {
  if (type === 'finish') return [passed ? 'interviewPass' : 'interviewFail'];
  return [correct ? 'interviewRight' : mark];
}

const REACTIONS = {
  interviewStart: () => ({
    moments: ['interviewStart'],
    mood: 'stern',
    celebration: 'star',
    haptic: null,
  }),
  answer: (event) => (event.correct ? onRightAnswer(event) : onWrongAnswer(event)),
  finish: (event, miniGames) => (event.passed ? onPass(event, miniGames) : onFail(event)),
  placementStart: () => ({
    moments: ['placementStart'],
    mood: 'suspicious',
    celebration: 'star',
    haptic: null,
  }),
  placed: onPlaced,
  cardsDone: onCardsDone,
  todayDone: onTodayDone,
  leave: () => ON_LEAVE,
  gameStart: () => ({ moments: ['gameStart'], mood: 'stern', celebration: 'star', haptic: null }),
  gameLeave: () => ({ ...ON_LEAVE, moments: ['gameLeave'] }),
  gameOver: onGameOver,
  return: onReturn,
};

function offerAfter({ passed, rewards, inToday }) {
  // Today keeps its offer for its own end.
  if (!passed || inToday) return null;
  if (isFreePlay(rewards.streak)) return 'free';
  return rewards.streak.gameTokens > 0 ? 'token' : null;
}

/**
 * The one place where the switches and reduce-motion take effect. It gives who speaks (`voice`:
 * owl, cheer or null) and about what, the Owl's mood, the celebration, whether those move or are
 * still pictures, the haptic, and the game `offer` (free, token or null).
 */
export function presentationOf({ miniGames, enthusiastic, owl }, event, reduceMotion) {
  const reaction = REACTIONS[event.type](event, miniGames);
  const { moments, mood = null, celebration = null, haptic = null } = reaction || {};
  const own = event.isInterview ? interviewMoments(event) : [];
  const pools = event.isInterview && owl ? own : [...own, ...(moments ?? [])];
  const voice = (reaction && ((owl && 'owl') || (enthusiastic && 'cheer'))) || null;
  return {
    voice,
    moments: voice ? pools.filter(Boolean) : [],
    run: event.run,
    owlMood: owl ? mood : null,
    celebration: enthusiastic ? celebration : null,
    isMoving: voice !== null && !reduceMotion && !event.atRest,
    haptic: enthusiastic && !event.atRest ? haptic : null,
    offer: miniGames ? offerAfter(event) : null,
  };
}
