import { makeQuestion } from '../questions/question.js';
import { topicById } from '../questions/topics.js';
import { seededRandom } from '../random.js';
import { grade, prepareQuestions } from './index.js';

const random = seededRandom(2);
const questionsOn = (id) =>
  topicById(id)
    .pool(1)
    .slice(0, 60)
    .map((item) => item.build(random));
const prepared = (questions, way, canHear = true) =>
  prepareQuestions(questions, { way, canHear, random });
const kindsOf = (questions) => [...new Set(questions.map(({ kind }) => kind))].sort().join(' ');

test.each([
  ['verbs-past', undefined, 'choose', 'choose'],
  ['verbs-past', 'type', 'type', 'type'],
  ['verbs-past', 'listen', 'dictation listen', 'choose'],
  ['verbs-past', 'mixed', 'choose dictation listen type', 'choose type'],
  ['hear-times', 'choose', 'listen', ''],
  ['hear-sounds', 'type', 'dictation', ''],
  ['word-order', 'listen', 'build', 'build'],
])('%s asked by %s is “%s”, and with no voice “%s”', (topicId, way, withVoice, without) => {
  expect(kindsOf(prepared(questionsOn(topicId), way))).toBe(withVoice);
  expect(kindsOf(prepared(questionsOn(topicId), way, false))).toBe(without);
});

test('a question keeps its key however it is asked', () => {
  const questions = questionsOn('case-inessive');
  expect(prepared(questions, 'mixed').map(({ id }) => id)).toEqual(questions.map(({ id }) => id));
});

const REPLY = makeQuestion({
  prompt: 'Hol lakik?',
  answer: 'Itt.',
  wrong: [{ text: 'Ide.', kind: 'case', note: 'That is “to here”.', pageId: 'cases-grid' }],
});

test('a question that does not list its right answers is never typed', () => {
  expect(kindsOf(prepared([REPLY], 'type'))).toBe('choose');
});

test('a wrong choice brings its own kind, note and page, and a pick among two is no “choice”', () => {
  const [question] = prepared([REPLY], 'choose');
  expect(grade(question, question.choices.indexOf('Ide.'))).toEqual({
    correct: false,
    isChoice: false,
    mistakeKind: 'case',
    note: 'That is “to here”.',
    pageId: 'cases-grid',
  });
});
