import { questionFaults, unexplainedChoices } from '../../../test/questions.js';
import { solversOver } from '../../../test/solvers.js';
import { hungarianIn, misspelt } from '../../../test/spelling.js';
import frames from '../../content/exercises/nounSentences.json' with { type: 'json' };
import prefixSentences from '../../content/exercises/prefixSentences.json' with { type: 'json' };
import { allNounCells, CASES, nounForms } from '../../grammar/nouns/index.js';
import { grade } from '../kinds/index.js';
import { pick, seededRandom } from '../random.js';
import { drillNoun } from './drillNouns.js';
import { GRAMMAR_TOPICS } from './grammarTopics.js';
import { hasGap } from './question.js';
import { LEVELS } from './topic.js';

const MISBUILT = ['harmony', 'assimilation', 'linkingVowel', 'stem'];

// The topics of several cases only repeat the questions of each.
const partOf = (topic, level) =>
  topic.pool(level).filter((_, at) => !topic.id.startsWith('cases-') || at % 10 === 0);

const random = seededRandom(1);
const built = GRAMMAR_TOPICS.flatMap((topic) =>
  LEVELS.flatMap((level) =>
    partOf(topic, level).map(({ key, build }) => ({ topic, level, key, question: build(random) })),
  ),
);
const questions = built.map(({ question }) => question);
const questionKeyed = (key) => questions.find(({ id }) => id === key);
const idsOf = (list) => list.map(({ id }) => id);

test('there is a topic for each case, all cases, possessives, prefixes, declensions and harmony', () => {
  const ids = ['cases-all', 'possessives', 'prefixes', 'declensions', 'harmony'];
  expect(idsOf(GRAMMAR_TOPICS)).toEqual(
    expect.arrayContaining([...ids, ...CASES.map(({ id }) => `case-${id}`)]),
  );
});

describe.each(GRAMMAR_TOPICS)('$title', (topic) => {
  // -ul/-ül is natural on few nouns, so it only fills the shortest drill.
  const quota = /^(case-(?!essive)|possessives$|prefixes(-splitting)?$|harmony)/.test(topic.id)
    ? 30
    : 10;

  test.each(LEVELS)(`has at least ${quota} questions at level %i, and no key twice`, (level) => {
    const keys = topic.pool(level).map(({ key }) => key);
    expect(keys.length).toBeGreaterThanOrEqual(quota);
    expect(new Set(keys).size).toBe(keys.length);
  });

  test('no solver that knows no Hungarian gets over 45%', () => {
    const own = questions.filter(({ topicId }) => topicId === topic.id);
    // The choices are drawn at random, so a small topic is asked again to steady its figure.
    const items = LEVELS.flatMap((level) => topic.pool(level));
    while (own.length < 300) own.push(pick(items, random).build(random));
    expect(solversOver(45, own)).toEqual([]);
  });
});

test('over all these topics, no solver gets over 33%', () => {
  expect(solversOver(33, questions)).toEqual([]);
});

test.each(CASES)(
  'the $id is asked in forms at level 1, and also in sentences above it',
  ({ id }) => {
    const topic = GRAMMAR_TOPICS.find((each) => each.id === `case-${id}`);
    const hasSentences = (level) => topic.pool(level).some((item) => item.isSentence);
    expect(LEVELS.map(hasSentences)).toEqual([false, true, true]);
  },
);

test('neither a title nor a detail prints an ending', () => {
  const headers = built.flatMap(({ topic, question }) => [topic.title, question.detail ?? '']);
  expect(headers.filter((header) => /(^|[ (*/])-\p{L}/u.test(header))).toEqual([]);
});

test('every wrong choice has its kind, and a note of its own', () => {
  const unexplained = questions.filter((_, at) => at % 7 === 0).flatMap(unexplainedChoices);
  expect(unexplained).toEqual([]);
});

test('what nobody would say is not asked: könyvelőjükké, otthonban', () => {
  const unsayable =
    /^decl:(.+:(translative|formal|essive|terminative):(pl|sg:)|otthon:inessive:..$)/;
  expect(idsOf(questions).filter((key) => unsayable.test(key))).toEqual([]);
});

test('every question is well formed, and carries its key, topic and level', () => {
  expect(questions.flatMap(questionFaults)).toEqual([]);
  const mislabelled = built.filter(
    ({ topic, level, key, question }) =>
      question.id !== key || question.topicId !== topic.id || question.level !== level,
  );
  expect(mislabelled).toEqual([]);
});

test('every rule note names its answer', () => {
  const silent = questions.filter(
    (question) => !question.ruleNote.toLowerCase().includes(`*${question.answer.toLowerCase()}*`),
  );
  expect(idsOf(silent)).toEqual([]);
});

test('every sentence has one gap, its English, and no placeholder left', () => {
  const faulty = questions
    .filter(hasGap)
    .filter(({ prompt, gloss }) => prompt.split('___').length !== 2 || /[{}]/.test(prompt + gloss));
  expect(idsOf(faulty)).toEqual([]);
});

test('all Hungarian that is presented as correct is spelt right', async () => {
  // The names of letters are not in the spelling dictionary.
  const inWords = questions.filter(({ topicId }) => topicId !== 'alphabet');
  const texts = inWords.flatMap((question) => [
    question.answer,
    question.promptLanguage === 'hu' ? question.prompt : '',
    ...hungarianIn(`${question.ruleNote} ${question.detail ?? ''}`),
  ]);
  // Hunspell has tizenegyedikén but not tizenegyedike.
  expect((await misspelt(texts)).filter((word) => word !== 'tizenegyedike')).toEqual([]);
});

describe('exactly one choice is acceptable', () => {
  const nounQuestions = questions.filter(
    ({ id, topicId }) => /^(decl|gap):/.test(id) && !topicId.startsWith('cases-'),
  );
  const nounOf = ({ id }) => drillNoun(id.split(':')[id.startsWith('decl:') ? 1 : 2]);
  const cellsByNoun = new Map();

  function cellsByForm(noun) {
    const cells = new Map();
    for (const cell of allNounCells()) {
      for (const form of nounForms(noun, cell).map((each) => each.toLowerCase()))
        cells.set(form, [...(cells.get(form) ?? []), cell]);
    }
    return cells;
  }

  /** Every cell of the question's noun that a choice spells. */
  function cellsSpelt(question, choice) {
    const noun = nounOf(question);
    if (!cellsByNoun.has(noun)) cellsByNoun.set(noun, cellsByForm(noun));
    return cellsByNoun.get(noun).get(choice.toLowerCase()) ?? [];
  }

  const offering = (isAcceptable) =>
    nounQuestions.flatMap((question) =>
      question.choices
        .filter((choice, at) => at !== question.correctIndex && isAcceptable(question, choice, at))
        .map((choice) => `${question.id}: ${choice}`),
    );

  test('no wrong choice shares a cell with the answer', () => {
    const sharesCell = (question, choice) =>
      cellsSpelt(question, choice).some((cell) =>
        cellsSpelt(question, question.answer).includes(cell),
      );
    expect(offering(sharesCell)).toEqual([]);
  });

  test('no misbuilt choice is by chance another form of the noun', () => {
    const isRealForm = (question, choice, at) =>
      MISBUILT.includes(question.wrong[at - 1]?.kind) && cellsSpelt(question, choice).length > 0;
    expect(offering(isRealForm)).toEqual([]);
  });

  test('nor is one a form that its sentence accepts', () => {
    expect(offering(({ accepted }, choice) => accepted?.includes(choice.toLowerCase()))).toEqual(
      [],
    );
  });

  test('"my" and "your" may drop the accusative -t, so that is never offered as wrong', () => {
    const risky = frames.filter(
      ({ cell, rivals }) => /accusative.*[12]sg/.test(cell) && rivals.includes('nominative'),
    );
    expect(risky).toEqual([]);
  });

  test('a command is never set against its unsplit form, which is a real threat', () => {
    const commands = questions.filter(({ id }) => id === 'prefix:visszaad:command');
    expect(commands.length).toBeGreaterThan(0);
    expect(commands.flatMap(({ choices }) => choices)).not.toContain('Visszaadd');
  });
});

test.each([
  ['gap:translative-7:elnök', 'elnöknek'],
  ['gap:terminative-4:hét', 'hetet'],
  ['gap:essive-5:ajándék', 'ajándékba'],
])('%s may also be typed as %s', (key, text) => {
  expect(grade({ ...questionKeyed(key), kind: 'type' }, text).correct).toBe(true);
});

test('a gap that is filled for te says so, since its English "you" could be Ön', () => {
  const keys = [
    ...frames.flatMap(({ id, cell }) => (cell.includes('2sg') ? `gap:${id}:` : [])),
    ...prefixSentences.flatMap(({ prefix, verb, pattern, cell }) =>
      cell.includes('2sg') ? `prefix:${prefix}${verb}:${pattern}` : [],
    ),
  ];
  const unclear = keys
    .map((key) => questions.find(({ id }) => id.startsWith(key)))
    .filter(({ prompt, gloss }) => !/\bte\b|\(informal\)/.test(`${prompt} ${gloss}`));
  expect(idsOf(unclear)).toEqual([]);
});

test('mass nouns and place names are never asked in the plural', () => {
  const plurals = questions.filter(({ id }) => /^decl:[^:]+:[^:]+:pl/.test(id));
  const absurd = plurals.filter(({ prompt }) =>
    drillNoun(prompt).tags.some((tag) => tag === 'mass' || tag === 'name'),
  );
  expect(idsOf(absurd)).toEqual([]);
});

test('the possessive drill asks for all six owners at each level', () => {
  const topic = GRAMMAR_TOPICS.find(({ id }) => id === 'possessives');
  for (const level of LEVELS) {
    const keys = topic.pool(level).filter(({ key }) => key.startsWith('decl:'));
    expect(new Set(keys.map(({ key }) => key.split(':')[4])).size).toBe(6);
  }
});

test('a sentence gets its article, its capital letter and its English from the noun', () => {
  expect(questionKeyed('gap:inessive-1:iroda')).toMatchObject({
    prompt: 'Az ___ vagyok.',
    gloss: 'I am in the office.',
  });
  expect(questionKeyed('gap:formal-1:mérnök')).toMatchObject({
    answer: 'Mérnökként',
    gloss: 'I work as an engineer.',
  });
});

test.each([
  ['prefix:kimegy:neutral', 'Kimegyek'],
  ['prefix:megír:negation', 'írtam meg'],
  ['prefix:hazamegy:question', 'mész haza'],
  ['prefix:visszajön:focus', 'jövök vissza'],
  ['prefix:bejön:command', 'Gyere be'],
  ['prefix:megír:auxiliary', 'Meg fogom írni'],
])('%s puts the prefix as in “%s”', (key, answer) => {
  expect(questionKeyed(key).answer).toBe(answer);
});
