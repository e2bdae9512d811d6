import { questionFaults, unexplainedChoices } from '../../../test/questions.js';
import { solversOver } from '../../../test/solvers.js';
import { hungarianIn, misspelt } from '../../../test/spelling.js';
import { acceptableForms, commonVerbs, formsOf, verbFor } from '../../grammar/verbs/index.js';
import { grade } from '../kinds/index.js';
import { sample, seededRandom } from '../random.js';
import { solvedText } from './question.js';
import { drillQuestions, LEVELS, topicById } from './topics.js';
import { canDrill, oneVerbTopic, VERB_TOPICS } from './verbTopics.js';

const random = seededRandom(7);

function faultsOf(question) {
  const { id, asks, answer, choices, ruleNote } = question;
  const { verb, cell } = asks;
  const acceptable = choices.filter((choice) =>
    acceptableForms(verb, cell).includes(choice.toLowerCase()),
  );
  const isSound = acceptable.length === 1 && answer.toLowerCase() === formsOf(verb, cell)[0];
  return [
    ...questionFaults(question),
    ...(isSound && answer !== (question.cue ?? question.prompt) ? [] : [`${id}: ${choices}`]),
    ...(ruleNote.includes(`*${answer.toLowerCase()}*`) ? [] : [`${id}: ${ruleNote}`]),
  ];
}

const itemsOf = (topic) => LEVELS.flatMap((level) => topic.pool(level));
const sentencesOf = (topic) => itemsOf(topic).filter(({ isSentence }) => isSentence);
const buildAll = (items) => items.map((item) => item.build(random));
const sampled = new Map(
  VERB_TOPICS.map((topic) => [topic, buildAll(sample(itemsOf(topic), 300, random))]),
);
const keysOf = (id, level) =>
  topicById(id)
    .pool(level)
    .map(({ key }) => key);

describe.each(VERB_TOPICS)('$title', (topic) => {
  test.each(LEVELS)('level %i has 40 questions or more, and no key twice', (level) => {
    const keys = keysOf(topic.id, level);
    expect(keys.length).toBeGreaterThanOrEqual(40);
    expect(new Set(keys).size).toBe(keys.length);
  });

  test('a question has exactly one acceptable choice, and a note on each of the others', () => {
    expect(sampled.get(topic).flatMap(faultsOf)).toEqual([]);
    expect(sampled.get(topic).slice(0, 40).flatMap(unexplainedChoices)).toEqual([]);
  });

  test('no solver that knows no Hungarian gets over 45%', () => {
    expect(solversOver(45, sampled.get(topic))).toEqual([]);
  });
});

test.each([...VERB_TOPICS, topicById('verbs-potential')])(
  '$title has 40 sentences, which from level 2 are half of a drill',
  (topic) => {
    expect(new Set(sentencesOf(topic).map(({ key }) => key)).size).toBeGreaterThanOrEqual(40);
    for (const level of [2, 3]) {
      const drill = drillQuestions({ topic, level, length: 30, weights: new Map(), random });
      expect(drill.filter(({ id }) => id.startsWith('say:'))).toHaveLength(15);
    }
  },
);

test('over all verb topics, no solver gets over 33%', () => {
  expect(solversOver(33, [...sampled.values()].flat())).toEqual([]);
});

describe('sentences', () => {
  const items = new Map(VERB_TOPICS.flatMap(sentencesOf).map((item) => [item.key, item]));
  const questions = buildAll([...items.values()]);
  const typed = (key, text) =>
    grade({ ...items.get(key).build(random), kind: 'type' }, text).correct;

  test('each is sound, and spelt right with its note', async () => {
    expect(questions.flatMap(faultsOf)).toEqual([]);
    const texts = questions.flatMap((each) => [solvedText(each), ...hungarianIn(each.ruleNote)]);
    expect(await misspelt(texts)).toEqual([]);
  });

  test('the English says which "you" is meant, and the note what settles the form', () => {
    expect(items.get('say:aláír:past:def:3sg').build(random)).toMatchObject({
      prompt: 'Ön már ___ a kérelmet?',
      gloss: 'Have you signed the application yet? (polite, singular)',
      answer: 'aláírta',
      ruleNote: expect.stringMatching(/third-person.*\*a kérelmet\* is a particular one/),
    });
  });

  test('with no object in sight the definite form could mean "it", so it is not offered', () => {
    const item = items.get('say:kezd:present:indef:3pl');
    const offered = buildAll(Array(20).fill(item)).flatMap(({ choices }) => choices);
    expect(offered).not.toContain('kezdik');
  });

  test('a typed gap takes what is right in the sentence, and no more', () => {
    expect(typed('say:utazik:present:indef:1sg', 'utazni fogok')).toBe(true);
    expect(typed('say:elolvas:imperative:def:2sg', 'olvassad el')).toBe(true);
    expect(typed('say:aláír:imperative:def:3sg', 'aláírja')).toBe(false);
  });
});

test.each([
  ['verbs-ik', 'lakik:present:indef:3sg', 'lakik:present:indef:1pl'],
  ['verbs-ik', 'lakik:present:indef:1sg', 'lakik:past:indef:1sg'],
  ['verbs-irregular', 'megy:present:indef:2sg', 'megy:present:indef:1sg'],
  ['verbs-irregular', 'eszik:past:indef:1sg', 'tesz:present:indef:1pl'],
  ['verbs-stems', 'alszik:past:indef:1sg', 'alszik:present:indef:1pl'],
  ['verbs-stems', 'érez:present:indef:1sg', 'érez:past:indef:1sg'],
  ['verbs-sibilant', 'olvas:present:def:3sg', 'olvas:present:def:1sg'],
  ['verbs-linking', 'ért:present:indef:2sg', 'ért:present:indef:1sg'],
])('%s asks %s, which the class changes, and not %s', (id, changed, regular) => {
  expect(keysOf(id, 1)).toContain(`conj:${changed}`);
  expect(keysOf(id, 1)).not.toContain(`conj:${regular}`);
});

test.each([
  'születik:imperative:indef:1sg',
  'származik:future:indef:1sg',
  'kezdődik:present:indef:2sg',
  'tud:imperative:indef:2pl',
  'lát:imperative:you:1sg',
])('nobody says %s, so it is not asked', (key) => {
  expect(keysOf(`verb:${key.split(':')[0]}`, 3)).not.toContain(`conj:${key}`);
});

test('reggeliz is heard for reggelizik, so it is never a wrong choice', () => {
  const item = topicById('verbs-ik')
    .pool(1)
    .find(({ key }) => key === 'conj:reggelizik:present:indef:3sg');
  const questions = buildAll(Array(20).fill(item));
  expect(questions[0]).toMatchObject({ prompt: 'reggelizni', answer: 'reggelizik' });
  expect(questions.flatMap(({ choices }) => choices)).not.toContain('reggeliz');
});

test('"Drill this verb" asks only sound questions, on irregular and rare verbs too', () => {
  const verbs = commonVerbs().filter((verb, rank) => rank < 20 || rank % 50 === 0 || verb.note);
  const items = verbs.filter(canDrill).flatMap((verb) => oneVerbTopic(verb.id).pool(3));
  expect(buildAll(items).flatMap(faultsOf)).toEqual([]);
});

test('kértem, which fills two cells, is never offered twice', () => {
  const inThePast = oneVerbTopic('kér')
    .pool(1)
    .filter(({ cell }) => cell.tense === 'past');
  const counts = inThePast.flatMap(({ build }) =>
    Array.from(
      { length: 20 },
      () => build(random).choices.filter((choice) => choice === 'kértem').length,
    ),
  );
  expect(Math.max(...counts)).toBe(1);
});

test('a key comes from what the question asks', () => {
  expect(
    oneVerbTopic('olvas')
      .pool(1)
      .map(({ key }) => key),
  ).toContain('conj:olvas:past:def:3sg');
});

test('a verb that rarely takes an object is not drilled with one', () => {
  const objects = oneVerbTopic('alszik')
    .pool(3)
    .map(({ cell }) => cell.object);
  expect(new Set(objects)).toEqual(new Set(['indefinite']));
});

test('a table made by rule is never drilled', () => {
  expect(['olvas', 'zubrikol'].map((id) => canDrill(verbFor(id)))).toEqual([true, false]);
});
