import { LESSONS } from '../../src/content/lessons/index.js';
import sections from '../../src/content/sections.json' with { type: 'json' };
import { entriesSpelt } from '../../src/learning/dictionary/entries.js';
import { lessonQuestions } from '../../src/learning/lessons.js';
import { isChosenByEye } from '../../src/learning/questions/fairness.js';
import { DRILL_TOPICS, LEVELS, topicById } from '../../src/learning/questions/topics.js';
import { vocabQuestions } from '../../src/learning/questions/vocabQuestions.js';
import { seededRandom } from '../../src/learning/random.js';
import { InputError } from './InputError.js';
import { unmarked } from './plainText.js';

const lessonName = ({ id }) => `lesson-${id}`;

export const allInputs = () => [
  ...DRILL_TOPICS.map(({ id }) => id),
  'vocab',
  ...LESSONS.map(lessonName),
];

const curatedBothWays = () =>
  sections.flatMap(({ id, words }) =>
    words.flatMap((word) => ['en', 'hu'].map((to) => ({ ...word, sectionId: id, to }))),
  );

function questionsIn(name, random) {
  if (name === 'vocab') {
    return vocabQuestions({ words: curatedBothWays(), sections, entriesSpelt, random });
  }
  const lesson = LESSONS.find((each) => lessonName(each) === name);
  if (lesson) return lessonQuestions(lesson.id);
  const topic = topicById(name);
  if (!topic) throw new InputError('There is no such topic or lesson.');
  return LEVELS.flatMap((level) => topic.pool(level)).map((item) => item.build(random));
}

/** The four-choice questions of a topic, a lesson or "vocab". Each call draws the same wrong choices. */
const choiceQuestions = (name) => questionsIn(name, seededRandom(1)).filter(isChosenByEye);

const wholePrompt = ({ prompt, gloss, detail }) =>
  [prompt, gloss, unmarked(detail)].filter(Boolean).join(' | ');

/** level, prompt, right answer, three wrong choices */
export const rows = (name) =>
  choiceQuestions(name).map((each) => [each.level, wholePrompt(each), ...each.choices]);

export function describe(name) {
  const lines = rows(name).map(
    ([level, prompt, answer, ...wrong]) =>
      `  ${level}  ${prompt}\n       ${answer}, not ${wrong.join(', ')}`,
  );
  return [name, ...lines].join('\n');
}
