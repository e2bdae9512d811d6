import { shuffle } from '../random.js';

export const CHOICE_COUNT = 4;

/** A question from its answer and the first three distinct wrong choices, each `{ text, kind }`. */
export function makeQuestion({ answer, wrong, ...fields }) {
  const choices = [answer];
  const mistakeKinds = [null];
  for (const { text, kind } of wrong) {
    if (choices.length === CHOICE_COUNT) break;
    if (choices.includes(text)) continue;
    choices.push(text);
    mistakeKinds.push(kind);
  }
  return {
    promptLanguage: 'hu',
    choiceLanguage: 'hu',
    ...fields,
    choices,
    correctIndex: 0,
    mistakeKinds,
  };
}

export function shuffleChoices(question, random) {
  const order = shuffle([...question.choices.keys()], random);
  return {
    ...question,
    choices: order.map((index) => question.choices[index]),
    mistakeKinds: order.map((index) => question.mistakeKinds?.[index] ?? null),
    correctIndex: order.indexOf(question.correctIndex),
  };
}
