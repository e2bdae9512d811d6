// Every screen's address and header. Its component is listed in catalogue.js.
//   path       its address, in which `:id` is a parameter and `:id?` one that may be left out.
//              A link carries no other parameter.
//   isShared   its header offers the link.
//   linkOpens  the route that a link opens instead, for a screen that only the app may start.
// The rest are React Navigation's options, and Header's.

export const TABS = {
  Reference: { path: '', icon: 'book', title: 'Ragozó' },
  Practice: { path: 'practice', icon: 'school' },
  Words: { path: 'words', icon: 'albums' },
  Toys: { path: 'toys', icon: 'game-controller', title: 'Toys & Amusements' },
  Settings: { path: 'settings', icon: 'settings' },
};

export const ROUTES = {
  VerbLookup: { path: 'lookup', title: 'Verb lookup' },
  Conjugation: { path: 'verb/:verbId', isShared: true },
  Word: { path: 'word/:text/:wordId?', isShared: true },
  Numbers: { path: 'numbers', title: 'Numbers and dates' },
  TopicList: { path: 'grammar/:kind', title: 'Grammar' },
  Topic: { path: 'rule/:pageId', title: 'Grammar', isShared: true },
  Reader: { path: 'reader' },
  ReaderText: { path: 'text/:textId', title: 'Reader' },

  Today: { path: 'today' },
  Progress: { path: 'progress' },
  Lessons: { path: 'lessons' },
  Lesson: { path: 'lesson/:lessonId?', isShared: true },
  Placement: { path: 'placement', title: 'Find my level', closes: true },
  DrillSetup: { path: 'drill-setup/:topicId?', title: 'Drill setup' },
  Drill: { path: 'drill', linkOpens: 'DrillSetup', closes: true },

  Interview: { path: 'interview' },
  InterviewTopic: { path: 'interview/:topicId', title: 'Interview' },
  Rehearsal: { path: 'rehearsal', linkOpens: 'Interview', closes: true },
  WhatToExpect: { path: 'what-to-expect', title: 'What to expect' },
  Story: { path: 'story/:stepId?', title: 'My story' },
  Cv: { path: 'cv', title: 'My CV' },

  WordList: { path: 'list/:sectionId?', title: 'Words' },
  WordForm: { path: 'my-word/:wordId?', title: 'My word' },
  Import: { path: 'import', title: 'Import words' },
  Dictionary: { path: 'dictionary' },
  Flashcards: { path: 'cards', gestureEnabled: false },
  VocabSetup: { path: 'vocabulary', title: 'Vocabulary drill' },
  Proposals: { path: 'proposals', title: 'My proposals' },

  Games: { path: 'games', title: 'Mini games' },
  Game: { path: 'game/:gameId', closes: true, gestureEnabled: false },

  Moderation: { path: 'moderation' },
  Credits: { path: 'credits' },

  NotFound: { path: 'not-found' },
};
