import { CHOICE_COUNT } from '../questions/question.js';
import { shuffle } from '../random.js';
import { noteOnChoice } from './diagnosis.js';

/** The response is the place of a choice. */
export const choose = {
  suits: ({ choices }) => choices.length > 1,

  prepare(question, random) {
    const choices = shuffle(question.choices, random);
    return { ...question, choices, correctIndex: choices.indexOf(question.answer) };
  },

  grade(question, place) {
    const isChoice = question.choices.length === CHOICE_COUNT;
    if (place === question.correctIndex) return { correct: true, isChoice };
    const chosen = question.wrong.find(({ text }) => text === question.choices[place]);
    return {
      correct: false,
      isChoice,
      mistakeKind: chosen.kind,
      note: chosen.note ?? noteOnChoice(chosen, question),
      pageId: chosen.pageId,
    };
  },
};
