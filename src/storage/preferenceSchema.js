import {
  array,
  boolean,
  enums,
  integer,
  min,
  nonempty,
  nullable,
  number,
  optional,
  pattern,
  size,
  string,
  type,
} from 'superstruct';
import { PART_KINDS } from '../learning/plan/today.js';
import { deviceOnly, group, listOf, single, tableOf } from './preferenceKinds.js';

const text = nonempty(string());
const count = min(integer(), 0);
const date = pattern(string(), /^\d{4}-\d\d-\d\d$/);
const way = enums(['choose', 'type', 'listen', 'mixed']);
const word = type({ id: text, hu: text, en: text });

/** Every preference, with its default and its shape. preferenceKinds.js explains the kinds. */
export const PREFERENCES = {
  settings: group({
    miniGames: single(boolean(), true),
    enthusiastic: single(boolean(), false),
    owl: single(boolean(), false),
    speechRate: single(size(number(), 0.5, 2), 1),
    dailyGoal: single(size(integer(), 1, 1000), 20),
    newCardsPerDay: single(size(integer(), 1, 1000), 20),
    cardFront: single(enums(['hu', 'en', 'ear', 'mixed']), 'hu'),
    speaksCards: single(boolean(), false),
    // public/index.html reads this too.
    appearance: single(enums(['system', 'light', 'dark']), 'system'),
    contributorId: single(nullable(text), null),
    // Agreed for this device's voice, whose provider need not be another device's.
    mayUseOnlineVoice: deviceOnly(single(boolean(), false)),
    isCurator: deviceOnly(single(boolean(), false)),
  }),

  // The first launch's question. `start` is null until it is answered or skipped.
  aim: group({
    start: single(nullable(enums(['nothing', 'some', 'interview', 'skipped'])), null),
    interviewDate: single(nullable(date), null),
  }),

  // The day's plan from when it is started: see learning/plan/today.js.
  today: deviceOnly(
    single(
      nullable(
        type({
          date,
          startedAt: count,
          parts: array(
            type({
              kind: enums(PART_KINDS),
              count,
              topicId: optional(text),
              isSkipped: optional(boolean()),
            }),
          ),
        }),
      ),
      null,
    ),
  ),

  // Each phone gives its own permission.
  reminder: deviceOnly(
    group({ isOn: single(boolean(), false), hour: single(size(integer(), 0, 23), 19) }),
  ),

  drillSetup: group({
    topicId: single(text, 'verbs-present'),
    length: single(enums([10, 20, 30]), 10),
    levels: tableOf(enums([1, 2, 3])),
    way: single(way, 'choose'),
  }),

  vocabWay: single(way, 'choose'),

  recentLookups: listOf(text),

  wordLevel: single(enums(['A1', 'A2', 'B1', 'B2']), 'A1'),

  backedUpAt: deviceOnly(single(nullable(count), null)),

  safetyHints: deviceOnly(
    group({
      backUpShownAt: single(nullable(count), null),
      installDismissedAt: single(nullable(count), null),
    }),
  ),

  // The last known streak, which stands in while the database opens.
  streak: deviceOnly(
    group({
      current: single(count, 0),
      lastActiveDate: single(nullable(date), null),
      gameTokens: single(count, 0),
    }),
  ),

  // Release 1.0 kept these here. firstRelease.js moves them to the database.
  gameBests: deviceOnly(tableOf(count)),
  proposals: deviceOnly(
    listOf(type({ ...word.schema, contributorId: text, sectionId: text, status: text })),
  ),
  sectionDownload: deviceOnly(
    single(
      type({
        version: count,
        sections: array(type({ id: text, title: text, version: count, words: array(word) })),
      }),
      {
        version: 0,
        sections: [],
      },
    ),
  ),
};
