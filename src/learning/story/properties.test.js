import fc from 'fast-check';
import { DateTime, Info } from 'luxon';
import { misspelt, wordsIn } from '../../../test/spelling.js';
import { randomStory, TODAY } from '../../../test/stories.js';
import { sayNumber, spellOut } from '../../grammar/numbers/index.js';
import { seededRandom } from '../random.js';
import { rankedReadings } from '../readings/index.js';
import { ANSWER_IDS, answersTo } from './answers/index.js';
import { checkStory } from './check.js';
import { storyCv } from './cv.js';

const STORIES = 2000;
const ONE_PAGE = 2200;

let lives;
let sentences;

beforeAll(() => {
  const distinct = new Map();
  // Most sentences come again and again, and keeping each once spares the memory.
  const shared = (passage) =>
    passage.sentences.map(
      (each) => distinct.get(each.hu) ?? distinct.set(each.hu, each).get(each.hu),
    );
  lives = fc.sample(fc.integer(), STORIES).map((seed) => {
    const story = randomStory(seededRandom(seed));
    const { facts } = checkStory(story, TODAY);
    const { isExample, paragraphs } = storyCv(story, TODAY);
    const answers = answersTo(facts).map(({ id, key, isExample, short, full }) => ({
      id,
      key,
      isExample,
      short: shared(short)[0],
      full: shared(full),
    }));
    return { facts, answers, cv: { isExample, paragraphs: paragraphs.map(shared) } };
  });
  sentences = [...distinct.values()];
});

/** The sentence with a word standing in for each name, which is the learner's own text. */
const withoutNames = ({ parts }, standIn, kinds = ['name']) =>
  parts.map(({ text, kind }) => (kinds.includes(kind) ? standIn : text)).join('');

test('the stories reach every answer, both from facts and as an example', () => {
  const answers = lives.flatMap((life) => life.answers);
  const idsWhere = (test) => new Set(answers.filter(test).map(({ id }) => id));
  expect(idsWhere(({ isExample }) => !isExample)).toEqual(new Set(ANSWER_IDS));
  expect(idsWhere(({ isExample }) => isExample).size).toBeGreaterThan(90);
});

test('every answer can be fuller, and no key comes twice', () => {
  const fuller = lives.flatMap(({ answers }) =>
    answers.filter(({ short, full }) => full.some((each) => each !== short)),
  );
  expect(new Set(fuller.map(({ id }) => id))).toEqual(new Set(ANSWER_IDS));
  const keysOf = ({ answers }) => answers.map(({ key }) => key);
  expect(lives.map(keysOf).filter((keys) => new Set(keys).size < keys.length)).toEqual([]);
});

test('every sentence is complete, in both languages', () => {
  const HOLE = /undefined|null|false|NaN|object|\s\s|\s[,.:]|[,:][,.:]|\.\./;
  const isWhole = (text) => /^[\p{Lu}\d].*\S\.$/u.test(text) && !HOLE.test(text);
  const broken = sentences.filter(
    (sentence) =>
      !isWhole(withoutNames(sentence, 'X').replace(/X$/, 'X.')) || !isWhole(sentence.en),
  );
  expect(broken.slice(0, 10).map(({ hu, en }) => [hu, en])).toEqual([]);
});

test('every word that is no name is read by the analyser and by Hunspell, with its numbers spelt out', async () => {
  const texts = new Set(sentences.map((each) => withoutNames(each, 'ő', ['name', 'place'])));
  const words = wordsIn(wordsIn([...texts]).map(spellOut));
  expect(words.length).toBeGreaterThan(1500);
  expect(words.filter((word) => /\d/.test(word) || rankedReadings(word).length === 0)).toEqual([]);
  expect(await misspelt(words)).toEqual([]);
});

const monthsIn = (locale) => Info.months('long', { locale });
const MONTHS = { hu: monthsIn('hu'), en: monthsIn('en') };

/** The numbers and months in a text, in rising order. A month is a fraction, so that it is no day. */
const figuresIn = (text, language) =>
  [
    ...(text.match(/\d+/g) ?? []).map(Number),
    ...MONTHS[language].flatMap((month, at) => (text.includes(month) ? (at + 1) / 100 : [])),
  ].sort((a, b) => a - b);

const figuresOf = (fact) =>
  typeof fact === 'number' ? [fact] : [fact.month / 100, fact.day, fact.year].filter(Boolean);

const understood = new Map();

/** What a listener makes of a number or a date that is said in words. */
function heard({ text }) {
  if (!understood.has(text)) {
    const words = spellOut(text).toLowerCase();
    understood.set(text, figuresIn(sayNumber(words)?.digits ?? words, 'hu'));
  }
  return understood.get(text);
}

const numbersIn = ({ parts }) => parts.filter(({ kind }) => kind === 'number');

const yearsSince = (date) =>
  Math.floor(
    DateTime.fromISO(TODAY, { zone: 'utc' }).diff(
      DateTime.fromObject(date, { zone: 'utc' }),
      'years',
    ).years,
  );

const FACT_OF = {
  birthDate: ({ me }) => me.born,
  age: ({ me }) => me.born.day && yearsSince(me.born),
  birthday: ({ me: { born } }) => ({ month: born.month, day: born.day }),
  homeSince: ({ home }) => home.since,
  partnerBorn: ({ partner }) => partner.born,
  wedding: ({ partner }) => partner.wedding,
  marriedSince: ({ partner: { wedding } }) => wedding.day && yearsSince(wedding),
  latePartner: ({ partner }) => partner.died,
  grandchildren: ({ children }) => children.grandchildren,
  'parentBorn:mother': ({ mother }) => mother.born,
  'parentAge:father': ({ father: { born } }) => born.day && yearsSince(born),
  'parentDied:father': ({ father }) => father.died,
  ancestorBorn: ({ ancestor }) => ancestor.born,
  ancestorLeft: ({ ancestor }) => ancestor.left,
  ancestorDied: ({ ancestor }) => ancestor.died,
  graduated: ({ school }) => school.finished,
  workSince: ({ work }) => work.since,
  retiredSince: ({ work }) => work.retired,
  hungarianSince: ({ hungarian }) => hungarian.since,
  dailyRoutine: ({ freeTime }) => freeTime.getsUp,
  lastVisit: ({ visits }) => visits.last,
};

test.each(Object.keys(FACT_OF))('%s, heard in words, gives back its fact', (key) => {
  const pairs = lives.flatMap(({ facts, answers }) => {
    const answer = answers.find((each) => each.key === key && !each.isExample);
    const fact = answer && FACT_OF[key](facts);
    return fact ? [[heard(numbersIn(answer.short)[0]), figuresOf(fact)]] : [];
  });
  expect(pairs.length).toBeGreaterThan(20);
  expect(pairs.filter(([said, fact]) => String(said) !== String(fact)).slice(0, 10)).toEqual([]);
});

test('every date and number, heard in words, is the one that its English has', () => {
  const misread = sentences.filter((sentence) => {
    const english = figuresIn(sentence.en.replace('once', '1').replace('twice', '2'), 'en');
    const isRight = (figures) => figures.length > 0 && figures.every((n) => english.includes(n));
    return !numbersIn(sentence).map(heard).every(isRight);
  });
  expect(misread.slice(0, 10).map(({ hu, en }) => [hu, en])).toEqual([]);
});

test("a learner's own answers and CV hold no name of the model's", () => {
  const OF_THE_MODEL = /Minta|Bodri|Dániel|Park School/;
  const own = lives.flatMap(({ answers, cv }) => [
    ...answers.filter(({ isExample }) => !isExample).flatMap(({ full }) => full),
    ...(cv.isExample ? [] : cv.paragraphs.flat()),
  ]);
  expect([...new Set(own)].filter(({ hu }) => OF_THE_MODEL.test(hu))).toEqual([]);
});

test('the CV keeps to one page', () => {
  const lengths = lives.map(
    ({ cv }) =>
      cv.paragraphs
        .flat()
        .map(({ hu }) => hu)
        .join(' ').length,
  );
  expect(Math.max(...lengths)).toBeLessThan(ONE_PAGE);
});
