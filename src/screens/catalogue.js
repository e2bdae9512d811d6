// All but Home's first tab. On the web, this module and what it imports are a second download.
import { gameById } from '../games/catalogue.js';
import { verbFor } from '../grammar/verbs/index.js';
import { interviewTopic } from '../learning/interview/bank.js';
import { lessonById } from '../learning/lessons.js';
import { DRILL_TOPICS } from '../learning/questions/topics.js';
import { STEPS } from '../learning/story/steps/index.js';
import { isTopicKind, topicPage } from '../learning/topicPages.js';
import DrillScreen from './drill/DrillScreen.js';
import DrillSetupScreen from './drill/DrillSetupScreen.js';
import InterviewScreen from './interview/InterviewScreen.js';
import InterviewTopicScreen from './interview/InterviewTopicScreen.js';
import RehearsalScreen from './interview/RehearsalScreen.js';
import WhatToExpectScreen from './interview/WhatToExpectScreen.js';
import NotFoundScreen from './navigation/NotFoundScreen.js';
import LessonGate from './practice/LessonGate.js';
import LessonsScreen from './practice/LessonsScreen.js';
import PlacementScreen from './practice/PlacementScreen.js';
import PracticeScreen from './practice/PracticeScreen.js';
import ProgressScreen from './practice/ProgressScreen.js';
import TodayScreen from './practice/TodayScreen.js';
import ReaderScreen from './reader/ReaderScreen.js';
import TextGate from './reader/TextGate.js';
import ConjugationScreen from './reference/ConjugationScreen.js';
import NumbersScreen from './reference/NumbersScreen.js';
import TopicListScreen from './reference/TopicListScreen.js';
import TopicScreen from './reference/TopicScreen.js';
import VerbLookupScreen from './reference/VerbLookupScreen.js';
import WordScreen from './reference/WordScreen.js';
import CreditsScreen from './settings/CreditsScreen.js';
import ModerationGate from './settings/ModerationGate.js';
import SettingsScreen from './settings/SettingsScreen.js';
import CvScreen from './story/CvScreen.js';
import StoryScreen from './story/StoryScreen.js';
import GameScreen from './toys/GameScreen.js';
import GamesScreen from './toys/GamesScreen.js';
import ToysScreen from './toys/ToysScreen.js';
import DictionaryScreen from './words/DictionaryScreen.js';
import FlashcardsScreen from './words/FlashcardsScreen.js';
import ImportScreen from './words/ImportScreen.js';
import ProposalsScreen from './words/ProposalsScreen.js';
import VocabSetupScreen from './words/VocabSetupScreen.js';
import WordFormGate from './words/WordFormGate.js';
import WordListScreen from './words/WordListScreen.js';
import WordsScreen from './words/WordsScreen.js';

export { warmUp } from './navigation/warmUp.js';

/** Each route's screen, named inside a function so that its code runs when it is first opened. */
export const SCREENS = {
  Practice: () => PracticeScreen,
  Words: () => WordsScreen,
  Toys: () => ToysScreen,
  Settings: () => SettingsScreen,

  VerbLookup: () => VerbLookupScreen,
  Conjugation: () => ConjugationScreen,
  Word: () => WordScreen,
  Numbers: () => NumbersScreen,
  TopicList: () => TopicListScreen,
  Topic: () => TopicScreen,
  Reader: () => ReaderScreen,
  ReaderText: () => TextGate,

  Today: () => TodayScreen,
  Progress: () => ProgressScreen,
  Lessons: () => LessonsScreen,
  Lesson: () => LessonGate,
  Placement: () => PlacementScreen,
  DrillSetup: () => DrillSetupScreen,
  Drill: () => DrillScreen,

  Interview: () => InterviewScreen,
  InterviewTopic: () => InterviewTopicScreen,
  Rehearsal: () => RehearsalScreen,
  WhatToExpect: () => WhatToExpectScreen,
  Story: () => StoryScreen,
  Cv: () => CvScreen,

  WordList: () => WordListScreen,
  WordForm: () => WordFormGate,
  Import: () => ImportScreen,
  Dictionary: () => DictionaryScreen,
  Flashcards: () => FlashcardsScreen,
  VocabSetup: () => VocabSetupScreen,
  Proposals: () => ProposalsScreen,

  Games: () => GamesScreen,
  Game: () => GameScreen,

  Moderation: () => ModerationGate,
  Credits: () => CreditsScreen,

  NotFound: () => NotFoundScreen,
};

// A verb that the lexicon lacks is conjugated by rule, if it could be a word at all.
const COULD_BE_VERB = /^[a-záéíóöőúüű][a-záéíóöőúüű-]{1,59}$/;

/** Whether a route's parameters name something, since a link can hold any text. */
export const EXISTS = {
  Conjugation: ({ verbId }) => COULD_BE_VERB.test(verbId.split('#')[0]) || !verbFor(verbId).byRule,
  TopicList: ({ kind }) => isTopicKind(kind),
  Topic: ({ pageId }) => topicPage(pageId),
  Lesson: ({ lessonId }) => !lessonId || lessonById(lessonId),
  DrillSetup: ({ topicId }) => !topicId || DRILL_TOPICS.some(({ id }) => id === topicId),
  InterviewTopic: ({ topicId }) => interviewTopic(topicId),
  Story: ({ stepId }) => !stepId || STEPS.some(({ id }) => id === stepId),
  Game: ({ gameId }) => gameById(gameId),
};
