import { counted } from '../components/counted.js';
import FiveLettersGame from './fiveLetters/FiveLettersGame.js';
import { triesTaken } from './fiveLetters/rules.js';
import HarmonySortGame from './harmonySort/HarmonySortGame.js';
import { DECK_SIZE, SECONDS } from './harmonySort/rules.js';
import PairsGame from './pairs/PairsGame.js';
import PaprikaCatchGame from './paprikaCatch/PaprikaCatchGame.js';
import ScrambleGame from './scramble/ScrambleGame.js';
import SuffixTrainGame from './suffixTrain/SuffixTrainGame.js';
import WordHuntGame from './wordHunt/WordHuntGame.js';

function describeTries(score) {
  if (score === 0) return 'Not found';
  return triesTaken(score) === 1 ? '1 try' : `${triesTaken(score)} tries`;
}

function describeSorting({ score, bonus, timeLeft }) {
  if (bonus > 0) return `${score - bonus} sorted + ${counted(bonus, 'second')} left = ${score}`;
  return `${score} of ${DECK_SIZE} sorted${timeLeft === 0 ? ` + 0 seconds left = ${score}` : ''}`;
}

/**
 * A higher score is always better. A game with a clock has a last tip for each way to play it.
 * `view` is a function so that a game's code runs when it is played; the view takes `pool`,
 * `isTimed`, `isPaused`, and `onDecided` and `onFinish` for `useGame`.
 */
export const GAMES = [
  {
    id: 'harmonySort',
    title: 'Harmony Sort',
    icon: 'funnel',
    aim: 'Flick each word into its basket, or tap the basket.',
    tips: [
      'The last vowel mostly decides. Leave out a verb’s *-ik*.',
      'Mind **i**, **í** and **é**: *tanít* is back by its **a**, and *híd* is an exception.',
      `Each of the ${DECK_SIZE} words is a point. Three misses end the game.`,
    ],
    clockTips: {
      timed: `You have ${SECONDS} seconds. Sort every word, and each second left is a point too.`,
      untimed: 'There is no clock: take your time over each word.',
    },
    describeSum: describeSorting,
    view: () => HarmonySortGame,
  },
  {
    id: 'pairs',
    title: 'Pairs',
    icon: 'copy',
    aim: 'Turn two cards to match a Hungarian word with its meaning.',
    tips: [
      'Clear two boards. Each pair in a row is worth more.',
      'A guess is free. Forgetting a card that you have seen costs 5.',
    ],
    view: () => PairsGame,
  },
  {
    id: 'suffixTrain',
    title: 'Suffix Train',
    icon: 'train',
    aim: 'Couple the wagons in order to build the verb form, then send the train off.',
    tips: [
      'Prefix, stem, tense, ending: **meg** + **kér** + **t** + **em** makes *megkértem*.',
      'Some wagons are decoys. Tap a coupled wagon to take it off again.',
    ],
    view: () => SuffixTrainGame,
  },
  {
    id: 'scramble',
    title: 'Scramble',
    icon: 'shuffle',
    aim: 'Tap the letters in order to rebuild the word from its meaning.',
    tips: [
      'A digraph such as **sz** or **gy** is one letter, so it is one tile.',
      'Each letter that you place without a hint is a point. A second slip loses the word.',
    ],
    view: () => ScrambleGame,
  },
  {
    id: 'fiveLetters',
    title: 'Five Letters',
    icon: 'keypad',
    aim: 'Guess the Hungarian word in six tries. Any five letters will do as a guess.',
    tips: [
      'A tick is the right place, arrows mean another place, and a cross is not in the word.',
      'A dash marks a letter that the word has, but not so many times.',
      'Accents count: **o**, **ó**, **ö** and **ő** are four letters. There are no digraphs.',
      'After two tries you are told the meaning.',
    ],
    describeScore: describeTries,
    view: () => FiveLettersGame,
  },
  {
    id: 'wordHunt',
    title: 'Word Hunt',
    icon: 'search',
    aim: 'Find the Hungarian for six meanings in the grid.',
    tips: [
      'Words run across, down or diagonally. Tap the first letter and the last, or drag.',
      'A digraph such as **sz** or **gy** is one letter, so it is one square.',
      'Stuck? Tap a meaning to see its word, for half the points. Tap again to give it up.',
    ],
    view: () => WordHuntGame,
  },
  {
    id: 'paprikaCatch',
    title: 'Paprika Catch',
    icon: 'basket',
    aim: 'Catch the paprika with the right verb form.',
    tips: ['Tap a paprika to catch it. Three misses end the game.'],
    clockTips: {
      timed: 'You can also slide the basket underneath. The sooner the catch, the more points.',
      untimed: 'The paprikas wait for you, and each catch is a point.',
    },
    view: () => PaprikaCatchGame,
  },
].map((game) => ({ describeScore: String, ...game }));

/** Scores with the clock and without it cannot be compared, so each has a best of its own. */
export const bestIdOf = (game, isTimed) =>
  game.clockTips && !isTimed ? `${game.id}Untimed` : game.id;

export const gameById = (id) => GAMES.find((game) => game.id === id);
