import { sortKey } from '../grammar/alphabet.js';
import { MARKS } from '../learning/interview/marks.js';
import { MAX_INTERVAL, MIN_EASE, RATINGS } from '../learning/scheduling.js';
import { isStoredFact, LONGEST_REWRITE } from '../learning/story/paths.js';
import { pairKey, validateWord } from '../learning/wordRules.js';
import { defineType } from './defineType.js';

// Records that can change say when and where they last did.
const STAMP = { updatedAt: 'integer', deviceId: 'string' };

export const RECORD_TYPES = {
  historyReset: defineType({
    table: 'historyResets',
    fields: { id: 'string', generation: 'integer', resetAt: 'integer' },
  }),
  // The word `id`, as it was at `updatedAt`, was a duplicate and became the word `intoId`.
  wordMerge: defineType({
    table: 'wordMerges',
    fields: { id: 'string', intoId: 'string', ...STAMP },
    isValid: (merge) => merge.id !== merge.intoId,
  }),
  // A learner's own section. Its words name it as their `sectionId`.
  wordList: defineType({
    table: 'wordLists',
    fields: { id: 'string', title: 'string', deleted: 'boolean', ...STAMP },
  }),
  word: defineType({
    table: 'words',
    fields: {
      id: 'string',
      hu: 'string',
      en: 'string',
      notes: 'string',
      sectionId: 'string?',
      source: 'string',
      createdAt: 'integer',
      deleted: 'boolean',
      ...STAMP,
    },
    derived: { sortKey: (word) => sortKey(word.hu), pairKey },
    // United twins have the notes of both, which can be longer than the form allows.
    isValid: (word) =>
      ['custom', 'dictionary'].includes(word.source) &&
      Object.keys(validateWord(word, Infinity).errors).length === 0,
  }),
  flashcard: defineType({
    table: 'flashcards',
    fields: {
      wordId: 'string',
      ease: 'number',
      intervalDays: 'integer',
      dueDate: 'date',
      lastRating: 'string?',
      deleted: 'boolean',
      ...STAMP,
    },
    isValid: (card) =>
      card.ease >= MIN_EASE &&
      card.intervalDays <= MAX_INTERVAL &&
      (card.lastRating === null || RATINGS.includes(card.lastRating)),
    canWait: () => true,
  }),
  // No field of the card, so that a rating never undoes it and release 1.0 still reads the card.
  cardHold: defineType({
    table: 'cardHolds',
    fields: {
      wordId: 'string',
      reason: 'string',
      heldAt: 'integer',
      position: 'integer',
      ...STAMP,
    },
    isValid: ({ reason }) => ['queued', 'stopped', 'aside', 'free'].includes(reason),
  }),
  // A copy of a curated word that has a card. Each device makes its own.
  studiedWord: defineType({
    table: 'studiedWords',
    fields: { id: 'string', hu: 'string', en: 'string', sectionId: 'string', ...STAMP },
    derived: { pairKey },
    syncs: false,
  }),
  rating: defineType({
    table: 'ratings',
    fields: {
      id: 'string',
      wordId: 'string',
      rating: 'string',
      ratedAt: 'integer',
      deleted: 'boolean',
      ...STAMP,
    },
    isValid: ({ rating }) => RATINGS.includes(rating),
    canWait: () => true,
  }),
  attempt: defineType({
    table: 'attempts',
    fields: {
      id: 'string',
      questionKey: 'string',
      correct: 'boolean',
      answeredAt: 'integer',
      sessionId: 'string',
      // The latest reset that the answer comes after, or was restored after.
      generation: 'integer',
      // How often the answer has followed its word into a duplicate.
      moves: 'integer?',
    },
    rankedBy: ['generation', 'moves'],
    canWait: () => true,
  }),
  // The kind of mistake in the attempt with this id. As a field there, 1.0 could not read the attempt.
  mistake: defineType({
    table: 'mistakes',
    fields: {
      id: 'string',
      questionKey: 'string',
      kind: 'string',
      answeredAt: 'integer',
      generation: 'integer',
    },
    rankedBy: ['generation'],
    canWait: () => true,
  }),
  // Stands in for a question's answers up to `answeredAt`, until as many have arrived.
  answerTally: defineType({
    table: 'answerTallies',
    fields: {
      questionKey: 'string',
      generation: 'integer',
      answerCount: 'integer',
      wrongCount: 'integer',
      rightStreak: 'integer',
      answeredAt: 'integer',
    },
    isValid: (tally) => tally.wrongCount + tally.rightStreak <= tally.answerCount,
    rankedBy: ['generation', 'answerCount', 'answeredAt'],
    syncs: false,
  }),
  session: defineType({
    table: 'sessions',
    fields: {
      id: 'string',
      kind: 'string',
      topicId: 'string',
      startedAt: 'integer',
      endedAt: 'integer?',
      score: 'integer',
      passed: 'boolean',
      activeDate: 'date?',
      ...STAMP,
    },
    isValid: (session) =>
      ['lesson', 'drill', 'vocab'].includes(session.kind) &&
      session.score <= 100 &&
      (!session.passed || (session.endedAt !== null && session.activeDate !== null)),
    canWait: (session) => session.endedAt === null,
  }),
  tokenSpend: defineType({ table: 'tokenSpends', fields: { id: 'string', spentAt: 'integer' } }),
  best: defineType({
    table: 'bests',
    fields: { id: 'string', score: 'integer' },
    rankedBy: ['score'],
    syncs: false,
  }),
  pastedText: defineType({
    table: 'pastedTexts',
    fields: { id: 'string', text: 'string', createdAt: 'integer' },
    isValid: ({ text }) => text !== '',
    rankedBy: ['createdAt'],
    syncs: false,
  }),
  // storage/proposals.js explains the fields.
  proposal: defineType({
    table: 'proposals',
    fields: {
      id: 'string',
      contributorId: 'string',
      sectionId: 'string',
      hu: 'string',
      en: 'string',
      wordId: 'string?',
      wordText: 'string?',
      status: 'string',
      reason: 'string?',
      isRefused: 'boolean',
      createdAt: 'integer',
      deleted: 'boolean',
      ...STAMP,
    },
    isValid: ({ status }) => ['queued', 'pending', 'approved', 'rejected'].includes(status),
    syncs: false,
  }),
  // One field of My story, by its path. The story never enters the sync log, which cannot be erased.
  storyFact: defineType({
    table: 'storyFacts',
    fields: { id: 'string', json: 'string', ...STAMP },
    isValid: ({ id, json }) => isStoredFact(id, json),
    syncs: false,
  }),
  // An interview answer in the learner's own words, and what the app would have said at the time.
  storyRewrite: defineType({
    table: 'storyRewrites',
    fields: { id: 'string', text: 'string', basis: 'string', ...STAMP },
    isValid: ({ text }) => text !== '' && text.length <= LONGEST_REWRITE,
    syncs: false,
  }),
  // How an interview question last went. Its key and its `basis`, the answer, tell of the story.
  interviewMark: defineType({
    table: 'interviewMarks',
    fields: {
      id: 'string',
      mark: 'string',
      markedOn: 'date',
      intervalDays: 'integer',
      basis: 'string',
      ...STAMP,
    },
    isValid: ({ mark }) => MARKS.includes(mark),
    syncs: false,
  }),
};

export const SYNCING_TYPES = Object.keys(RECORD_TYPES).filter((type) => RECORD_TYPES[type].syncs);
