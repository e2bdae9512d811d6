import { choose } from '../src/learning/kinds/choose.js';
import { canType } from '../src/learning/kinds/type.js';
import { CHOICE_COUNT } from '../src/learning/questions/question.js';

const MOST_TILES = 7;

export const isText = (value) =>
  typeof value === 'string' && value.trim() !== '' && !/undefined|\[object/.test(value);

// Words that sound alike may be fewer, and what is only typed or built needs none.
const isAmongFour = (q) => !q.isByEar && !['type', 'dictation', 'build'].includes(q.kind);

const CHECKS = {
  'has an id and a topic': (q) => isText(q.id) && isText(q.topicId),
  'has a level from 1 to 3': (q) => [1, 2, 3].includes(q.level),
  'has an instruction, a prompt and a rule note': (q) =>
    [q.instruction, q.prompt, q.ruleNote].every(isText),
  'has four distinct choices': (q) =>
    (q.choices.length === CHOICE_COUNT || !isAmongFour(q)) &&
    new Set(q.choices).size === q.choices.length &&
    q.choices.every(isText),
  'can be answered in its own way': (q) =>
    (!['type', 'dictation'].includes(q.kind) || canType(q)) && !(q.tiles?.length > MOST_TILES),
  'points at one of its choices': (q) => q.correctIndex in q.choices,
  'names its languages': (q) =>
    [q.promptLanguage, q.choiceLanguage].every((language) => ['hu', 'en'].includes(language)),
};

/** What is malformed in a question: nothing, in a good one. */
export const questionFaults = (question) =>
  Object.entries(CHECKS)
    .filter(([, holds]) => !holds(question))
    .map(([rule]) => `${question.id} fails: ${rule}`);

/** The wrong choices that are marked with no kind of mistake, or with no note. */
export const unexplainedChoices = (question) =>
  question.choices
    .filter((_, place) => {
      const { correct, mistakeKind, note } = choose.grade(question, place);
      return !correct && ![mistakeKind, note].every(isText);
    })
    .map((choice) => `${question.id}: ${choice}`);
