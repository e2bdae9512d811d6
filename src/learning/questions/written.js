// Questions that are written out whole, in a lesson or a drill topic. docs/questions.md has the format.

import { buildQuestion } from '../kinds/build.js';
import { makeQuestion } from './question.js';

const QUESTION_TYPES = {
  gap: { instruction: 'Fill the gap', promptLanguage: 'hu', choiceLanguage: 'hu' },
  reply: { instruction: 'Choose the reply', hearsPrompt: true },
  translate: { instruction: 'Choose the Hungarian', promptLanguage: 'en', choiceLanguage: 'hu' },
  meaning: { instruction: 'Choose the meaning', promptLanguage: 'hu', choiceLanguage: 'en' },
  // Each of these brings its own instruction, which says what to listen for.
  sound: { promptLanguage: 'hu', choiceLanguage: 'en' },
  heard: { kind: 'listen', instruction: 'Choose what you hear' },
};

/** A file gives a wrong choice its kind, or `[kind, note]`. */
function wrongChoice([text, mistake]) {
  const [kind, note] = [mistake].flat();
  return { text, kind, note };
}

/** `place` gives the id, topicId, level and pageId. The question may name a page of its own. */
export const writtenQuestion = ({ type, wrong = {}, note, ...fields }, place) =>
  (type === 'build' ? buildQuestion : makeQuestion)({
    ...place,
    ruleNote: note,
    wrong: Object.entries(wrong).map(wrongChoice),
    ...QUESTION_TYPES[type],
    ...fields,
  });
