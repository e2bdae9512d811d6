import fc from 'fast-check';
import { DateTime } from 'luxon';
import { misspelt } from '../../../test/spelling.js';
import { randomStory, TODAY } from '../../../test/stories.js';
import { analyse } from '../../grammar/analyser/index.js';
import { sayNumber, spellOut } from '../../grammar/numbers/index.js';
import { seededRandom } from '../random.js';
import { answersTo } from './answers/index.js';
import { checkStory } from './check.js';
import { ANSWER_IDS, storyCv } from './index.js';

const STORIES = 2000;
const ONE_PAGE = 3200;

let lives;
let sentences;

beforeAll(() => {
  lives = fc.sample(fc.integer(), STORIES).map((seed) => {
    const story = randomStory(seededRandom(seed));
    const { facts } = checkStory(story, TODAY);
    return { facts, answers: answersTo(facts), cv: storyCv(story, TODAY) };
  });
  const passages = lives.flatMap(({ answers, cv }) => [
    ...answers.flatMap(({ short, full }) => [short, full]),
    ...cv.paragraphs,
  ]);
  sentences = [...new Map(passages.flatMap((p) => p.sentences).map((s) => [s.hu, s])).values()];
});

/** The sentence with a word standing in for each name, which is the learner's own text. */
const withoutNames = ({ parts }, standIn, kinds = ['name']) =>
  parts.map(({ text, kind }) => (kinds.includes(kind) ? standIn : text)).join('');

const wordsIn = (texts) => [
  ...new Set(texts.flatMap((text) => text.match(/[\p{L}\d]+(?:-[\p{L}\d]+)*/gu) ?? [])),
];

test('the stories reach every answer, both from facts and as an example', () => {
  const answers = lives.flatMap((life) => life.answers);
  const idsWhere = (test) => new Set(answers.filter(test).map(({ id }) => id));
  expect(idsWhere(({ isExample }) => !isExample)).toEqual(new Set(ANSWER_IDS));
  expect(idsWhere(({ isExample }) => isExample).size).toBeGreaterThan(90);
});

test('every answer can be fuller, and no key comes twice', () => {
  const fuller = lives.flatMap(({ answers }) => answers.filter((a) => a.full.hu !== a.short.hu));
  expect(new Set(fuller.map(({ id }) => id))).toEqual(new Set(ANSWER_IDS));
  const keysOf = ({ answers }) => answers.map(({ key }) => key);
  expect(lives.map(keysOf).filter((keys) => new Set(keys).size < keys.length)).toEqual([]);
});

test('every sentence is complete, in both languages', () => {
  const HOLE = /undefined|null|false|NaN|object|\s\s|\s[,.:]|[,:][,.:]|\.\./;
  const isWhole = (text) => /^[\p{Lu}\d].*\S\.$/u.test(text) && !HOLE.test(text);
  const broken = sentences.filter(
    (sentence) => !isWhole(withoutNames(sentence, 'X').replace(/X$/, 'X.')) || !isWhole(sentence.en),
  );
  expect(broken.slice(0, 10).map(({ hu, en }) => [hu, en])).toEqual([]);
});

test('every word that is no name is read by the analyser and by Hunspell, with its numbers spelt out', async () => {
  const texts = new Set(sentences.map((each) => withoutNames(each, 'ő', ['name', 'place'])));
  const words = wordsIn([...texts].map(spellOut));
  expect(words.length).toBeGreaterThan(1500);
  expect(words.filter((word) => /\d/.test(word) || analyse(word).length === 0)).toEqual([]);
  expect(await misspelt(words)).toEqual([]);
});

/** The numbers of a passage, as they are understood from its words alone. */
const heard = ({ sentences: [{ parts }] }) =>
  parts.filter(({ kind }) => kind === 'number').map(({ text }) => understood(text));

const meanings = new Map();

function understood(text) {
  if (!meanings.has(text)) meanings.set(text, sayNumber(spellOut(text))?.english ?? text);
  return meanings.get(text);
}

const MONTHS = Array.from({ length: 12 }, (_, at) =>
  DateTime.utc(2000, at + 1).toFormat('LLLL', { locale: 'en' }),
);

const figuresOf = (fact) =>
  typeof fact === 'number'
    ? [fact]
    : [fact.day, MONTHS[fact.month - 1], fact.year].filter(Boolean);

const figuresIn = (english) =>
  english.match(/\d[\d,]*|[A-Z][a-z]+/g)?.map((each) => Number(each.replace(/,/g, '')) || each);

const yearsSince = (date) =>
  Math.floor(DateTime.fromISO(TODAY, { zone: 'utc' }).diff(DateTime.fromObject(date, { zone: 'utc' }), 'years').years);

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
    return fact ? [[figuresIn(heard(answer.short)[0]), figuresOf(fact)]] : [];
  });
  expect(pairs.length).toBeGreaterThan(20);
  expect(pairs.filter(([said, fact]) => String(said) !== String(fact))).toEqual([]);
});

test('every date and number, heard in words, is the one that its English has', () => {
  const numbers = sentences.flatMap(({ parts, en }) =>
    parts.filter(({ kind }) => kind === 'number').map(({ text }) => ({ text, en })),
  );
  const inDigits = (en) => en.replace('once', '1').replace('twice', '2');
  const misread = numbers.filter(({ text, en }) => {
    const figures = figuresIn(inDigits(understood(text.toLowerCase())));
    return !figures?.every((figure) => figuresIn(inDigits(en)).includes(figure));
  });
  expect(misread.slice(0, 10)).toEqual([]);
});

test("a learner's own answers and CV hold no name of the model's", () => {
  const OF_THE_MODEL = /Minta|Bodri|Dániel|Park School/;
  const own = lives.flatMap(({ answers, cv }) => [
    ...answers.filter(({ isExample }) => !isExample).map(({ full }) => full.hu),
    ...(cv.isExample ? [] : cv.paragraphs.map(({ hu }) => hu)),
  ]);
  expect(own.filter((text) => OF_THE_MODEL.test(text))).toEqual([]);
});

test('the CV keeps to one page', () => {
  const lengths = lives.map(({ cv }) => cv.paragraphs.reduce((sum, { hu }) => sum + hu.length, 0));
  expect(Math.max(...lengths)).toBeLessThan(ONE_PAGE);
});
