import { lettersOf } from '../../grammar/alphabet.js';
import { hasGap } from '../questions/question.js';
import { diagnose } from './diagnosis.js';
import { rightForms, shownForms } from './forms.js';
import { headwordsOf, isSynonym } from './synonyms.js';
import { comparable, nearestTo } from './typedText.js';

export const BLANK = { correct: false, mistakeKind: 'blank' };

export const canType = ({ asks, accepted, choiceLanguage }) =>
  choiceLanguage === 'hu' && Boolean(asks || accepted);

function instructionFor(question) {
  if (hasGap(question)) return 'Type what is missing';
  return question.promptLanguage === 'en' ? 'Type the Hungarian' : 'Type the right form';
}

/** The other right answers. A sentence may rule out a form of the cell: megírd where írd meg is due. */
function variantsOf({ asks, accepted = [], wrong }, formsIn) {
  const ruledOut = wrong.map(({ text }) => comparable(text));
  const forms = asks ? formsIn(asks).filter((form) => !ruledOut.includes(comparable(form))) : [];
  return [...forms, ...accepted];
}

/** A bare English prompt is answered by any word that means it. */
function isOtherWordFor(text, question, rights) {
  if (question.promptLanguage !== 'en' || question.asks || hasGap(question)) return false;
  if (question.wrong.some((each) => comparable(each.text) === text)) return false;
  return headwordsOf(text).some((word) => rights.includes(word) || isSynonym(word, question));
}

const SENTENCE = /^\p{Lu}\S* \S+( |[.!?]$)/u;

/** A sentence has many right wordings and orders, and its initials say which is meant: H… v… a p…? */
const initialsOf = (sentence) =>
  sentence.replace(
    /\p{L}[\p{L}-]+\.?/gu,
    (word) => `${word.slice(0, lettersOf(word.toLowerCase())[0].length)}…`,
  );

function cueFor(question) {
  const { verb, noun } = question.asks ?? {};
  if (hasGap(question)) return verb?.id.split('#')[0] ?? noun?.lemma;
  const isSentence = question.promptLanguage === 'en' && SENTENCE.test(question.answer);
  return isSentence ? initialsOf(question.answer) : undefined;
}

/** The response is the text typed, which is empty if the learner does not know. */
export const type = {
  suits: canType,

  prepare: (question) => ({
    ...question,
    instruction: instructionFor(question),
    cue: question.cue ?? cueFor(question),
  }),

  grade(question, response) {
    const text = comparable(response);
    if (text === '') return BLANK;
    if (text === comparable(question.answer)) return { correct: true };
    const rights = [question.answer, ...variantsOf(question, rightForms)].map(comparable);
    if (rights.includes(text)) return { correct: true, note: 'Yours is right too.' };
    if (isOtherWordFor(text, question, rights))
      return { correct: true, note: 'Yours can mean that too.' };
    const nearest = nearestTo(text, [question.answer, ...variantsOf(question, shownForms)]);
    const mistake = diagnose(text, comparable(nearest), question);
    // The form to learn stays the one shown, unless the learner was plainly after another.
    if (['accent', 'spelling'].includes(mistake.mistakeKind) || nearest === question.answer) {
      return { correct: false, expected: nearest, ...mistake };
    }
    return { correct: false, ...diagnose(text, comparable(question.answer), question) };
  },
};
