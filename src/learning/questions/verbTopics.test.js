import { questionFaults } from '../../../test/questions.js';
import { acceptableForms, commonVerbs, formsOf, verbFor } from '../../grammar/verbs/index.js';
import { seededRandom } from '../random.js';
import { LEVELS } from './topics.js';
import { canDrill, oneVerbTopic, VERB_TOPICS } from './verbTopics.js';

const random = seededRandom(7);

function faultsOf({ key, verb, cell, build }) {
  const question = build(random);
  const acceptable = question.choices.filter((choice) =>
    acceptableForms(verb, cell).includes(choice),
  );
  const answer = question.choices[question.correctIndex];
  const isSound =
    question.id === key && acceptable.length === 1 && answer === formsOf(verb, cell)[0];
  return [
    ...questionFaults(question),
    ...(isSound ? [] : [`${key}: ${question.choices}`]),
    ...(question.ruleNote.includes(`*${answer}*`) ? [] : [`${key}: ${question.ruleNote}`]),
  ];
}

describe.each(VERB_TOPICS)('$title', (topic) => {
  test.each(LEVELS)(
    'level %i has 60 questions or more, each with exactly one acceptable choice',
    (level) => {
      expect(topic.pool(level).length).toBeGreaterThanOrEqual(60);
      expect(topic.pool(level).flatMap(faultsOf)).toEqual([]);
    },
  );
});

test('"Drill this verb" asks only sound questions, on irregular and rare verbs too', () => {
  const verbs = commonVerbs().filter((verb, rank) => rank < 100 || rank % 20 === 0 || verb.note);
  const items = verbs.filter(canDrill).flatMap((verb) => oneVerbTopic(verb.id).pool(3));
  expect(items.flatMap(faultsOf)).toEqual([]);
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
