import { misspelt } from '../../../test/spelling.js';
import { randomStory, TODAY, writtenStories, writtenStory } from '../../../test/stories.js';
import { spellOut } from '../../grammar/numbers/index.js';
import { seededRandom } from '../random.js';
import { ANSWER_IDS } from '../story/answers/index.js';
import { readStoryFile } from '../story/file.js';
import { questionBank } from './bank.js';
import { allQuestions, cuesIn, gistOf, givesAway, interviewQuestions } from './questions.js';
import { HUNGARY_TOPICS } from './rehearsals.js';

const NOON = Date.parse(`${TODAY}T12:00Z`);
const askedOf = (story, instant = NOON, rewrites = {}) =>
  interviewQuestions({ story, rewrites }, instant, 'utc');
const keyed = (questions) => Object.fromEntries(questions.map((each) => [each.key, each]));
const repeated = (list) => list.filter((each, at) => list.indexOf(each) !== at);

test('there are over 150 questions and 40 facts, each with three wordings and words to listen for', () => {
  const questions = allQuestions();
  expect(questions.length).toBeGreaterThanOrEqual(150);
  expect(
    questions.filter(({ topicId }) => HUNGARY_TOPICS.includes(topicId)).length,
  ).toBeGreaterThanOrEqual(40);
  expect(repeated(questions.map(({ id }) => id))).toEqual([]);
  expect(repeated(questions.flatMap(({ wordings }) => wordings))).toEqual([]);
  const faulty = questions.filter(
    (question) =>
      question.wordings.length < 3 ||
      question.wordings.some((wording) => cuesIn(wording, question).length === 0) ||
      question.cues.some(
        (cue) => !cue.en || cuesIn(question.wordings.join(), { cues: [cue] }).length === 0,
      ),
  );
  expect(faulty.map(({ id }) => id)).toEqual([]);
});

test('each answer of the story has its question, and each other question its own two answers', () => {
  const bank = questionBank();
  const unanswered = bank.filter(({ written }) => !written).map(({ id }) => id);
  expect(unanswered.sort()).toEqual([...ANSWER_IDS].sort());
  const starts = bank.flatMap(({ alsoFit }) => alsoFit).filter((start) => start !== '*');
  expect(starts.filter((start) => !bank.some(({ id }) => id.startsWith(start)))).toEqual([]);
});

const STORED_IDS =
  `askRepeat askSlower askLouder askOtherWords askMeaning winTime correctYourself notSure lostWord
  stayInHungarian greeting sitDown howAreYou purpose appointment journey journeyTime findingUs
  weather nervous cameAlone beenHere breakfast yesterday laterToday drink todaysDate weekday
  tomorrow dayBefore month year season time passport form formHelp certificate translation
  originals photo cv missingPaper nameDiffers contact criminalRecord signHere writeDate capitals
  checkDetails readAloud wait camera phoneOff flag arms anthemPoet anthemMusic anthemLine appeal
  holidays march august october stateForm parliament currency capital location neighbours rivers
  capitalRiver lake peak plain counties districts cities population area sights conquest firstKing
  mongols matthias mohacs kossuth szechenyi bridge unification trianon transition union petofi
  poets novel composers inventions vitamin football dishes wine easter stNicholas anyQuestions
  anythingToAdd notifying oath goodbye callHello callTime callLine callWhen callGoodbye`.split(
    /\s+/,
  );

test('an id never changes, since marks and rewrites are stored by it', () => {
  expect(questionBank().map(({ id }) => id)).toEqual(expect.arrayContaining(STORED_IDS));
});

test('all of it is rightly spelt', async () => {
  const written = askedOf({}).filter(({ answer }) => answer.isBundled);
  const texts = [
    ...allQuestions().flatMap(({ wordings, cues }) => [...wordings, ...cues.map(({ hu }) => hu)]),
    ...written.map(({ answer }) => answer.full.hu),
  ];
  // Hunspell knows only viszontlátásra.
  expect(await misspelt(texts)).toEqual(['Viszonthallásra', 'viszonthallásra']);
});

test('for any story and moment every text is whole, and nothing is asked twice', () => {
  const random = seededRandom(16);
  for (let count = 0; count < 60; count++) {
    const questions = askedOf(randomStory(random), NOON + random() * 4e10);
    const texts = questions.flatMap(({ wordings, en, answer }) => [
      ...wordings,
      en,
      ...(answer.isBundled ? [spellOut(answer.full.hu), answer.full.en] : []),
    ]);
    expect(texts.filter((text) => /[{}[\]|]|undefined|  |\.\.|[^.?!)]$/.test(text))).toEqual([]);
    expect(repeated(questions.map(({ wordings }) => wordings[0]))).toEqual([]);
  }
});

test('nobody is asked about a spouse or a child that they do not have', () => {
  const ids = askedOf({ partner: { status: 'single' }, children: { any: false } }).map(
    ({ id }) => id,
  );
  expect(ids).toEqual(expect.arrayContaining(['maritalStatus', 'children']));
  expect(ids.filter((id) => /^(partner|spouse|wedding|child(?!ren$))/.test(id))).toEqual([]);
});

test('a question names the relative, in the right case, number and tense', () => {
  const { story } = readStoryFile(writtenStory('01'), TODAY);
  const asked = keyed(askedOf(story));
  expect(asked.partnerMet.wordings[0]).toBe('Hogyan ismerkedett meg a férjével?');
  expect(asked['childAge:2']).toMatchObject({ en: 'How old is your son?' });
  expect(asked.ancestorName.wordings[0]).toBe('Hogy hívták a dédanyját?');
  expect(asked.siblingNames.wordings[0]).toBe('Hogy hívják a testvéreit?');
  const other = keyed(
    askedOf({
      siblings: { any: true, list: [{ name: 'Ida' }] },
      ancestor: { line: story.ancestor.line, life: 'alive' },
    }),
  );
  expect(other.ancestorName.wordings[0]).toBe('Hogy hívják a dédanyját?');
  expect(other.siblingNames.wordings[0]).toBe('Hogy hívják a testvérét?');
});

test.each([
  [{ line: "father's father" }, 'Hogy hívják a nagyapját?', 'A nagyapám neve Péter.'],
  [{ line: "father's father's mother" }, 'Hogy hívják a dédanyját?', 'A dédanyám neve Anna.'],
  [
    { line: "father's father", life: 'dead' },
    'Hogy hívták a nagyapját?',
    'A nagyapám neve Péter volt.',
  ],
])(
  'a question about %j and its example answer share their tense',
  (ancestor, question, example) => {
    const { ancestorName, ancestorLanguage } = keyed(askedOf({ ancestor }));
    expect(ancestorName.wordings[0]).toBe(question);
    expect(ancestorName.answer.short.hu.replace('Nagy ', '')).toBe(example);
    const isPast = (text) => /beszélt/i.test(text);
    expect(isPast(ancestorLanguage.answer.short.hu)).toBe(isPast(ancestorLanguage.wordings[0]));
  },
);

test('only the wording that the English translates is given it as its meaning', () => {
  const { askLouder } = keyed(askedOf({}));
  expect(
    [askLouder.hu, 'Nem vagyok túl halk?'].map((wording) => gistOf(wording, askLouder)),
  ).toEqual([
    'Can you hear me through the glass?',
    'Much the same as “Can you hear me through the glass?”',
  ]);
});

test('a question gives the story away unless it is put to everyone', () => {
  const all = writtenStories().flatMap(([, file]) => askedOf(readStoryFile(file, TODAY).story));
  const telling = new Set(all.filter((each) => givesAway(each, TODAY)).map(({ id }) => id));
  expect([...telling]).toEqual(
    expect.arrayContaining(['latePartner', 'childAge', 'retiredSince', 'ancestorBorn']),
  );
  expect(['name', 'children', 'capital'].filter((id) => telling.has(id))).toEqual([]);
});

test.each([
  ['2027-01-06T10:27Z', 'todaysDate', 'Ma január hatodika van. A teljes dátum 2027. január 6.'],
  ['2027-05-01T09:00Z', 'todaysDate', 'Ma május elseje van. A teljes dátum 2027. május 1.'],
  ['2027-12-31T09:00Z', 'tomorrow', 'Holnap szombat lesz. A holnapi dátum 2028. január 1.'],
  ['2027-01-04T09:00Z', 'dayBefore', 'Tegnap vasárnap volt. Ma hétfő van.'],
  [
    '2027-01-06T14:28Z',
    'time',
    'Körülbelül fél három van. Az órám szerint tizennégy óra huszonnyolc perc van.',
  ],
  [
    '2027-01-06T11:55Z',
    'time',
    'Körülbelül dél van. Az órám szerint tizenegy óra ötvenöt perc van.',
  ],
  ['2027-12-01T09:00Z', 'season', expect.stringContaining('most tél van')],
  ['2027-03-01T09:00Z', 'season', expect.stringContaining('most tavasz van')],
])('at %s, %s follows the clock', (time, key, hu) => {
  expect(keyed(askedOf({}, Date.parse(time)))[key].answer.full.hu).toEqual(hu);
});

test('a rewrite of an answer that follows the clock does not go stale', () => {
  const { weekday } = keyed(askedOf({}, NOON, { weekday: { text: 'Nem tudom.', basis: '' } }));
  expect(weekday.answer.rewrite).toEqual({ text: 'Nem tudom.', isStale: false });
});

test('with no story, every question has a short answer and a fuller one', () => {
  const questions = interviewQuestions({ story: {}, rewrites: {} }, Date.parse('2027-01-06'));
  expect(questions.filter(({ answer }) => answer.short.hu === answer.full.hu)).toEqual([]);
});
