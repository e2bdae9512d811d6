import { answerEvents, presentationOf } from './presentation.js';
import { tokenBalance } from './streak.js';

const ALL_ON = { miniGames: true, enthusiastic: true, owl: true };
const BOTH_WAYS = [false, true];

const answer = (fields) => ({ type: 'answer', correct: true, run: 1, ...fields });
const wrongAnswer = (fields) => answer({ correct: false, run: 0, ...fields });
const finish = ({ current = 1, gameTokens = 1, score = 80, ...changes } = {}) => ({
  type: 'finish',
  passed: score >= 70,
  score,
  rewards: { streak: { current, gameTokens }, ...changes },
});
const shown = (event) => presentationOf(ALL_ON, event, false);

describe('every combination of the switches, reduce-motion and the verdict', () => {
  // enthusiastic, owl, correct → voice, owlMood, celebration, haptic
  const OUTCOMES = [
    [false, false, true, null, null, null, null],
    [false, false, false, null, null, null, null],
    [true, false, true, 'cheer', null, 'star', 'success'],
    [true, false, false, 'cheer', null, 'hearts', 'tap'],
    [false, true, true, 'owl', 'grudging', null, null],
    [false, true, false, 'owl', 'stern', null, null],
    [true, true, true, 'owl', 'grudging', 'star', 'success'],
    [true, true, false, 'owl', 'stern', 'hearts', 'tap'],
  ];
  const rows = BOTH_WAYS.flatMap((miniGames) =>
    BOTH_WAYS.flatMap((reduceMotion) => OUTCOMES.map((row) => [miniGames, reduceMotion, ...row])),
  );

  test.each(rows)(
    'games %s, reduce-motion %s, enthusiastic %s, owl %s, right %s',
    (miniGames, reduceMotion, enthusiastic, owl, correct, voice, owlMood, celebration, haptic) => {
      const event = correct ? answer() : wrongAnswer();
      expect(presentationOf({ miniGames, enthusiastic, owl }, event, reduceMotion)).toMatchObject({
        voice,
        owlMood,
        celebration,
        haptic,
        isMoving: (enthusiastic || owl) && !reduceMotion,
        offer: null,
      });
    },
  );
});

describe('the game offer follows a pass, and is priced on the streak that the pass made', () => {
  const OFFER_AT_STREAK = { 0: 'token', 4: 'free', 5: 'free' };
  const rows = BOTH_WAYS.flatMap((miniGames) =>
    BOTH_WAYS.flatMap((passed) =>
      [0, 4, 5].flatMap((streak) =>
        [0, 1, 10].map((tokens) => [miniGames, passed, streak, tokens]),
      ),
    ),
  );

  test.each(rows)(
    'switch %s, passed %s, from streak %i and %i tokens',
    (miniGames, passed, streak, tokens) => {
      const event = passed
        ? finish({ current: streak + 1, gameTokens: tokenBalance([tokens, 1]) })
        : finish({ current: streak, gameTokens: tokens, score: 69 });
      const { offer } = presentationOf({ ...ALL_ON, miniGames }, event, false);
      expect(offer).toBe(miniGames && passed ? OFFER_AT_STREAK[streak] : null);
    },
  );

  test.each([
    [4, 0, null],
    [4, 1, 'token'],
    [5, 0, 'free'],
  ])(
    'a game is offered only if it can be played: streak %i, %i tokens',
    (current, gameTokens, offer) => {
      expect(shown(finish({ current, gameTokens })).offer).toBe(offer);
    },
  );
});

test('celebrations escalate with a run, and a wrong answer starts them again', () => {
  const answers = [...'RRRRRRRRRRRWR'].map((mark) => ({ question: {}, correct: mark === 'R' }));
  const celebrations = answerEvents(answers).map((event) => shown(event).celebration);
  expect(celebrations.join(' ')).toBe(
    'star confetti tulips tulips paprikas paprikas fireworks fireworks fireworks crown crown hearts star',
  );
});

test('an answer’s event names its mistake, and a guess is no mistake', () => {
  const momentsOf = (given) => shown(answerEvents([{ correct: false, ...given }])[0]).moments;
  expect(momentsOf({ mistakeKind: 'harmony' })).toEqual(['harmony', 'wrong']);
  expect(momentsOf({ mistakeKind: 'harmony', isGuess: true })).toEqual(['guess']);
});

test('with Mini games off, nobody says that games are free', () => {
  const event = finish({ current: 5, streakGrew: true });
  const { moments } = presentationOf({ ...ALL_ON, miniGames: false }, event, false);
  expect(moments).toEqual(['streakKept', 'pass']);
});

test.each([
  { current: 0, lastActiveDate: null },
  { current: 2, lastActiveDate: '2027-01-05' },
])('coming back to the streak %j is no occasion', (streak) => {
  expect(shown({ type: 'return', streak })).toMatchObject({
    voice: null,
    owlMood: null,
    celebration: null,
    haptic: null,
  });
});

test.each([
  ['redeemed', 'grudging', answer({ missedBefore: true })],
  ['run', 'astonished', answer({ run: 3 })],
  ['right', 'grudging', answer({ run: 4 })],
  ['repeat', 'outraged', wrongAnswer({ missedBefore: true, mistakeKind: 'person' })],
  ['runBroken', 'stern', wrongAnswer({ run: 5 })],
  ['pass', 'grudging', finish({ current: 3 })],
  ['pass', 'grudging', finish({ current: 1, streakGrew: true })],
  ['perfect', 'astonished', finish({ score: 100 })],
  ['streakKept', 'grudging', finish({ current: 2, streakGrew: true })],
  ['freePlay', 'grudging', finish({ current: 5, streakGrew: true })],
  ['streakLost', 'weary', finish({ streakGrew: true, streakLost: true })],
  ['fail', 'weary', finish({ score: 60, streakLost: true })],
  ['testPass', 'astonished', { ...finish({ score: 100 }), isTest: true }],
  ['testFail', 'weary', { ...finish({ score: 60 }), isTest: true }],
  ['placementStart', 'suspicious', { type: 'placementStart' }],
  ['placed', 'astonished', { type: 'placed', isAtStart: false }],
  ['placedAtStart', 'stern', { type: 'placed', isAtStart: true }],
  ['leave', 'suspicious', { type: 'leave' }],
  ['gameStart', 'stern', { type: 'gameStart' }],
  ['gameLeave', 'suspicious', { type: 'gameLeave' }],
  ['gameOver', 'grudging', { type: 'gameOver', score: 3, isBest: false }],
  ['noScore', 'weary', { type: 'gameOver', score: 0, isBest: false }],
  ['newBest', 'astonished', { type: 'gameOver', score: 3, isBest: true }],
  ['lapsed', 'weary', { type: 'return', streak: { current: 0, lastActiveDate: '2027-01-01' } }],
])('the Owl meets the moment "%s" looking %s', (moment, mood, event) => {
  const { moments, owlMood } = shown(event);
  expect([moments[0], owlMood]).toEqual([moment, mood]);
});

test('only a pass gets the finale', () => {
  expect(shown(finish({ score: 70 })).celebration).toBe('finale');
  expect(shown(finish({ score: 69 })).celebration).toBe('hearts');
});

test('an event at rest neither moves nor vibrates', () => {
  expect(shown(answer({ atRest: true }))).toMatchObject({ isMoving: false, haptic: null });
});
