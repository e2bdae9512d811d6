import { analyse } from '../../grammar/analyser/index.js';
import { MONTHS, spellOut } from '../../grammar/numbers/index.js';
import { fold } from '../../grammar/text.js';
import { hasGap, solvedText } from '../questions/question.js';
import { choose } from './choose.js';
import { diagnose } from './diagnosis.js';
import { BLANK, canType, type } from './type.js';
import { comparable } from './typedText.js';

const hearsPrompt = (question) => question.hearsPrompt || question.choiceLanguage !== 'hu';

/** `heard` is what the voice is given, with no digits left in it. */
const withSound = (question) => ({
  ...question,
  heard: spellOut(hearsPrompt(question) ? question.prompt : solvedText(question)),
});

// An ending such as -ban, or a prompt with a gap still in it, is nothing that a voice can say.
const canSay = (question) =>
  (question.promptLanguage === 'hu' || !hearsPrompt(question)) &&
  !/(?:^| )-|-(?: |$)|___/.test(hearsPrompt(question) ? question.prompt : solvedText(question));

function instructionFor(question) {
  if (question.isByEar || question.kind || question.hearsPrompt) return question.instruction;
  if (hearsPrompt(question)) return 'Listen, and choose the meaning';
  return hasGap(question) ? 'Choose what is in the sentence' : 'Choose what you hear';
}

/** Hear it, and choose. Picking another text than the one that was said is a slip of the ear. */
export const listen = {
  suits: (question) => choose.suits(question) && canSay(question),

  prepare: (question, random) => ({
    ...withSound(choose.prepare(question, random)),
    instruction: instructionFor(question),
  }),

  grade(question, place) {
    const marked = choose.grade(question, place);
    return marked.correct || hearsPrompt(question) ? marked : { ...marked, mistakeKind: 'hearing' };
  },
};

const ENGLISH_MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

/** A month in either language, by its first letters. Any other word is nothing. */
function monthIn(word) {
  const starts = (name) => fold(name).startsWith(word.slice(0, 3));
  return ENGLISH_MONTHS.find(starts) ?? ENGLISH_MONTHS[MONTHS.findIndex(starts)] ?? [];
}

/** "15th of March" is "15 mar", "02:30" is "2 30", and "12 500" or "12,500" is "12500". */
function numbersIn(typed) {
  const text = fold(comparable(typed));
  const joined = /^\d{1,3}(?: \d{3})+$/.test(text) ? text.replace(/\D/g, '') : text;
  return (joined.match(/\d+|[a-z]{3,}/g) ?? [])
    .flatMap((part) => (/\d/.test(part) ? Number(part) : monthIn(part)))
    .join(' ');
}

/** A number, date or time may be written in digits, in any of its `accepted` ways, or in words. */
function gradeDigits(question, response) {
  const { answer, accepted, heard, wrong } = question;
  const numbers = numbersIn(response);
  const unspaced = (text) => comparable(text).replace(/[ -]/g, '');
  if ([answer, ...accepted].map(numbersIn).includes(numbers)) return { correct: true };
  if (unspaced(response) === unspaced(heard)) return { correct: true };
  const note = wrong.find(({ text }) => numbersIn(text) === numbers)?.note;
  return { correct: false, mistakeKind: 'hearing', note };
}

// Ly sounds as j, and a consonant beside another is never long: súlyt and sújt, állt and ált.
const soundOf = (text) =>
  text.replaceAll('ly', 'j').replace(/([bcdfghjklmnprstvz])\1(?=[bcdfghjklmnprtv])/g, '$1');

const isHomophone = (text, right) =>
  !text.includes(' ') && soundOf(text) === soundOf(right) && analyse(text).length > 0;

/** Hear it, and type all of it. `digitsLike` shows how to write a number, a date or a time. */
export const dictation = {
  suits: (question) =>
    Boolean(question.digitsLike) ||
    (canType(question) && !question.hearsPrompt && canSay(question)),

  prepare(question) {
    const heard = withSound(question);
    if (question.digitsLike) return { ...heard, instruction: 'Type it in digits' };
    return { ...heard, answer: solvedText(question), instruction: 'Type what you hear' };
  },

  grade(question, response) {
    const text = comparable(response);
    if (text === '') return BLANK;
    if (question.digitsLike) return gradeDigits(question, response);
    const right = comparable(question.answer);
    if (text === right || text === comparable(question.heard)) return { correct: true };
    if (isHomophone(text, right)) return { correct: true, note: 'Yours sounds the same.' };
    const isWhole = !hasGap(question);
    if (isWhole && question.asks && type.grade(question, response).correct) {
      return { correct: true, note: 'Yours is a right form too, but not the one that was said.' };
    }
    const { mistakeKind, note } = diagnose(text, right, isWhole ? question : { wrong: [] });
    const isOfThePen =
      mistakeKind === 'spelling' || (mistakeKind === 'accent' && !question.isByEar);
    return { correct: false, mistakeKind: isOfThePen ? mistakeKind : 'hearing', note };
  },
};
