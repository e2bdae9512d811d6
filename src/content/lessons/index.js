import aboutYou from './aboutYou.json' with { type: 'json' };
import aboutYourFamily from './aboutYourFamily.json' with { type: 'json' };
import accusative from './accusative.json' with { type: 'json' };
import adjectives from './adjectives.json' with { type: 'json' };
import adverbs from './adverbs.json' with { type: 'json' };
import aspect from './aspect.json' with { type: 'json' };
import causative from './causative.json' with { type: 'json' };
import clock from './clock.json' with { type: 'json' };
import comparison from './comparison.json' with { type: 'json' };
import conditional from './conditional.json' with { type: 'json' };
import consonants from './consonants.json' with { type: 'json' };
import dates from './dates.json' with { type: 'json' };
import definite from './definite.json' with { type: 'json' };
import family from './family.json' with { type: 'json' };
import future from './future.json' with { type: 'json' };
import greetings from './greetings.json' with { type: 'json' };
import habits from './habits.json' with { type: 'json' };
import hadTo from './hadTo.json' with { type: 'json' };
import harmony from './harmony.json' with { type: 'json' };
import having from './having.json' with { type: 'json' };
import hogyClauses from './hogyClauses.json' with { type: 'json' };
import imperative from './imperative.json' with { type: 'json' };
import infinitive from './infinitive.json' with { type: 'json' };
import inside from './inside.json' with { type: 'json' };
import irregularCommands from './irregularCommands.json' with { type: 'json' };
import irregularVerbs from './irregularVerbs.json' with { type: 'json' };
import keepingGoing from './keepingGoing.json' with { type: 'json' };
import liking from './liking.json' with { type: 'json' };
import may from './may.json' with { type: 'json' };
import meAndYou from './meAndYou.json' with { type: 'json' };
import mine from './mine.json' with { type: 'json' };
import moreCases from './moreCases.json' with { type: 'json' };
import negation from './negation.json' with { type: 'json' };
import numbers from './numbers.json' with { type: 'json' };
import officialStyle from './officialStyle.json' with { type: 'json' };
import onAndAt from './onAndAt.json' with { type: 'json' };
import participles from './participles.json' with { type: 'json' };
import past from './past.json' with { type: 'json' };
import pastIrregular from './pastIrregular.json' with { type: 'json' };
import plurals from './plurals.json' with { type: 'json' };
import possession from './possession.json' with { type: 'json' };
import postpositions from './postpositions.json' with { type: 'json' };
import prefixAuxiliaries from './prefixAuxiliaries.json' with { type: 'json' };
import prefixes from './prefixes.json' with { type: 'json' };
import present from './present.json' with { type: 'json' };
import pronounEndings from './pronounEndings.json' with { type: 'json' };
import purpose from './purpose.json' with { type: 'json' };
import questions from './questions.json' with { type: 'json' };
import realConditions from './realConditions.json' with { type: 'json' };
import relativeClauses from './relativeClauses.json' with { type: 'json' };
import reportedSpeech from './reportedSpeech.json' with { type: 'json' };
import sibilantAndIk from './sibilantAndIk.json' with { type: 'json' };
import states from './states.json' with { type: 'json' };
import thisAndThat from './thisAndThat.json' with { type: 'json' };
import timeExpressions from './timeExpressions.json' with { type: 'json' };
import toBe from './toBe.json' with { type: 'json' };
import towns from './towns.json' with { type: 'json' };
import unrealConditions from './unrealConditions.json' with { type: 'json' };
import verbCases from './verbCases.json' with { type: 'json' };
import vowels from './vowels.json' with { type: 'json' };
import withAndFor from './withAndFor.json' with { type: 'json' };
import wordBuilding from './wordBuilding.json' with { type: 'json' };
import wordOrder from './wordOrder.json' with { type: 'json' };
import yourName from './yourName.json' with { type: 'json' };

// In teaching order. A learner's progress is stored under these ids, so an id never changes.
export const UNITS = [
  {
    id: 'first-words',
    title: 'First words',
    stage: 'A1',
    goal: 'Read Hungarian aloud, greet someone, give your name and say who and where you are.',
    lessons: [vowels, consonants, greetings, yourName, harmony, toBe, questions],
  },
  {
    id: 'everyday-things',
    title: 'Everyday things',
    stage: 'A1',
    goal: 'Say what you do, describe and count things, and order in a café.',
    lessons: [present, sibilantAndIk, plurals, adjectives, accusative, definite, numbers],
  },
  {
    id: 'out-and-about',
    title: 'Out and about',
    stage: 'A1',
    goal: 'Say where you are, where you are going and where you are from, find your way and tell the time.',
    lessons: [negation, irregularVerbs, inside, onAndAt, towns, postpositions, clock],
  },
  {
    id: 'people',
    title: 'People and what is theirs',
    stage: 'A2',
    goal: 'Talk about your family, what you have and whose things are whose.',
    lessons: [withAndFor, possession, family, having, pronounEndings, thisAndThat, mine],
  },
  {
    id: 'likes-and-wishes',
    title: 'Likes, wishes and musts',
    stage: 'A2',
    goal: 'Say what you like, want, may and must do, compare things and tell a doctor what hurts.',
    lessons: [infinitive, liking, meAndYou, comparison, adverbs, prefixes, may],
  },
  {
    id: 'past-and-future',
    title: 'Yesterday and tomorrow',
    stage: 'A2',
    goal: 'Tell what happened and when, give your date of birth and talk about habits and plans.',
    lessons: [past, pastIrregular, dates, timeExpressions, future, habits, moreCases],
  },
  {
    id: 'at-the-office',
    title: 'At the office',
    stage: 'A2',
    goal: 'Ask politely, follow an official’s requests and answer questions about yourself and your family.',
    lessons: [
      conditional,
      hadTo,
      imperative,
      irregularCommands,
      aboutYou,
      aboutYourFamily,
      keepingGoing,
    ],
  },
  {
    id: 'joining-sentences',
    title: 'Joining sentences',
    stage: 'B1',
    goal: 'Stress what matters, join sentences, give reasons and report what others have said.',
    lessons: [
      wordOrder,
      prefixAuxiliaries,
      aspect,
      verbCases,
      relativeClauses,
      hogyClauses,
      reportedSpeech,
    ],
  },
  {
    id: 'fine-points',
    title: 'Stories and official papers',
    stage: 'B1',
    goal: 'Say what might have been, work out long words and read a form or a letter from an office.',
    lessons: [
      purpose,
      realConditions,
      unrealConditions,
      participles,
      states,
      causative,
      wordBuilding,
      officialStyle,
    ],
  },
];

export const LESSONS = UNITS.flatMap((unit) => unit.lessons);

// The lessons of release 1.0, in which a pass opened the next of these.
export const FIRST_RELEASE_ORDER = [
  'vowels',
  'consonants',
  'greetings',
  'harmony',
  'to-be',
  'present',
  'sibilant-and-ik',
  'plurals',
  'accusative',
  'definite',
  'numbers',
  'irregular-verbs',
  'inside',
  'on-and-at',
  'towns',
  'with-and-for',
  'possession',
  'family',
  'infinitive',
  'prefixes',
  'past',
  'past-irregular',
  'dates',
  'future',
  'conditional',
  'imperative',
  'about-you',
  'about-your-family',
];
