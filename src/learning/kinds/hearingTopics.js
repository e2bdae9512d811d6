import soundAlikes from '../../content/drills/soundAlikes.json' with { type: 'json' };
import { makeQuestion } from '../questions/question.js';
import { DATES, NUMBERS, TIMES } from './heardNumbers.js';

const misheard = (text, note) => ({ text, kind: 'hearing', note });

/** A `set` maps words that differ in one sound to their meanings. */
function soundItem(set, word) {
  const meaningOf = (each) => `*${each}* means “${set[each]}”.`;
  return {
    key: `hear:word:${word}`,
    fields: () => ({
      prompt: word,
      gloss: set[word],
      answer: word,
      accepted: [],
      wrong: Object.keys(set).map((other) => misheard(other, meaningOf(other))),
      ruleNote: meaningOf(word),
    }),
  };
}

const soundItems = (level) =>
  soundAlikes[level].flatMap((set) => Object.keys(set).map((word) => soundItem(set, word)));

/** The two slips are crossed, so that no choice is more like the others than the rest are. */
function numberFields(sort, value, level, random) {
  const [one, other] = sort.slips(value, random);
  return {
    prompt: sort.words(value, level),
    choiceLanguage: 'en',
    answer: sort.shown(value),
    accepted: sort.typed(value),
    digitsLike: sort.digitsLike,
    wrong: [one(value), other(value), one(other(value))].map((each) =>
      misheard(sort.shown(each), `${sort.shown(each)} would be *${sort.words(each, level)}*.`),
    ),
    ruleNote: sort.note(value),
  };
}

const numberItems = (name, sort) => (level) =>
  sort.values(level).map((value) => ({
    key: `hear:${name}:${sort.key(value)}`,
    fields: (random) => numberFields(sort, value, level, random),
  }));

function topic([id, pageId], title, itemsAt, [first, second, third]) {
  const common = { topicId: id, pageId, isByEar: true, instruction: 'Choose what you hear' };
  return {
    id,
    pageId,
    group: 'Listening',
    title,
    isByEar: true,
    captions: { 1: first, 2: second, 3: third },
    pool: (level) =>
      itemsAt(level).map(({ key, fields }) => ({
        key,
        build: (random) => makeQuestion({ id: key, level, ...common, ...fields(random) }),
      })),
  };
}

export const HEARING_TOPICS = [
  topic(['hear-sounds', 'pronunciation'], 'Words that sound alike', soundItems, [
    'Vowels, short and long.',
    'Consonants.',
    'Long consonants, and endings.',
  ]),
  topic(['hear-numbers', 'numbers'], 'Numbers by ear', numberItems('number', NUMBERS), [
    'Up to 99.',
    'Hundreds, and years.',
    'Thousands, as in prices.',
  ]),
  topic(['hear-dates', 'dates'], 'Dates by ear', numberItems('date', DATES), [
    'A month and a day.',
    '“On” a day.',
    'With the year.',
  ]),
  topic(['hear-times', 'clock'], 'Times by ear', numberItems('time', TIMES), [
    'Hours and half hours.',
    'Quarters.',
    'The 24-hour clock.',
  ]),
];
