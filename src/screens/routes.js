import DrillScreen from './drill/DrillScreen.js';
import DrillSetupScreen from './drill/DrillSetupScreen.js';
import HomeScreen from './home/HomeScreen.js';
import LessonScreen from './practice/LessonScreen.js';
import LessonsScreen from './practice/LessonsScreen.js';
import ConjugationScreen from './reference/ConjugationScreen.js';
import TopicScreen from './reference/TopicScreen.js';
import TopicListScreen from './reference/TopicListScreen.js';
import VerbLookupScreen from './reference/VerbLookupScreen.js';
import CreditsScreen from './settings/CreditsScreen.js';
import ModerationScreen from './settings/ModerationScreen.js';
import GameScreen from './toys/GameScreen.js';
import GamesScreen from './toys/GamesScreen.js';
import DictionaryScreen from './words/DictionaryScreen.js';
import FlashcardsScreen from './words/FlashcardsScreen.js';
import ProposalsScreen from './words/ProposalsScreen.js';
import VocabSetupScreen from './words/VocabSetupScreen.js';
import WordFormScreen from './words/WordFormScreen.js';
import WordListScreen from './words/WordListScreen.js';

// Each route's screen, named inside a function so that its code runs when it is first opened.
export const ROUTES = {
  Home: { screen: () => HomeScreen, headerShown: false, title: 'Ragozó' },
  VerbLookup: { screen: () => VerbLookupScreen, title: 'Verb lookup' },
  Conjugation: { screen: () => ConjugationScreen },
  TopicList: { screen: () => TopicListScreen },
  Topic: { screen: () => TopicScreen },
  Lessons: { screen: () => LessonsScreen },
  Lesson: { screen: () => LessonScreen },
  DrillSetup: { screen: () => DrillSetupScreen, title: 'Drill setup' },
  Drill: { screen: () => DrillScreen, closes: true },
  WordList: { screen: () => WordListScreen },
  WordForm: { screen: () => WordFormScreen },
  Dictionary: { screen: () => DictionaryScreen },
  Flashcards: { screen: () => FlashcardsScreen, gestureEnabled: false },
  VocabSetup: { screen: () => VocabSetupScreen, title: 'Vocabulary drill' },
  Proposals: { screen: () => ProposalsScreen, title: 'My proposals' },
  Games: { screen: () => GamesScreen, title: 'Mini games' },
  Game: { screen: () => GameScreen, closes: true, gestureEnabled: false },
  Moderation: { screen: () => ModerationScreen },
  Credits: { screen: () => CreditsScreen },
};
