// What is wrong with a lesson: nothing, in a good one.

import { analyse } from '../../src/grammar/analyser/index.js';
import { nounForms } from '../../src/grammar/nouns/index.js';
import { acceptableForms } from '../../src/grammar/verbs/index.js';
import { canAsk } from '../../src/learning/kinds/index.js';
import { lessonQuestions } from '../../src/learning/lessons.js';
import { entryNamed } from '../../src/learning/lessonWords.js';
import { hasGap, solvedText } from '../../src/learning/questions/question.js';
import owlLines from '../../src/content/owlLines.json' with { type: 'json' };
import { badlyMarked } from '../markedText.js';
import { isText, questionFaults } from '../questions.js';
import { solversOver } from '../solvers.js';
import { hungarianIn, misspelt } from '../spelling.js';
import { bodyOf, examplesOf, untaughtBy } from './taught.js';

const areRows = (rows, length) => rows.every((row) => row.length === length && row.every(isText));
const isWithin = ({ length }, least, most = Infinity) => length >= least && length <= most;
const ofKind = (questions, ...kinds) =>
  questions.filter(({ kind = 'choose' }) => kinds.includes(kind));

const SHAPE = {
  'has a title and a sample': ({ title, sample }) => [title, sample].every(isText),
  'has 3 to 6 cards, each with a title, a body and [Hungarian, English] examples': ({ cards }) =>
    isWithin(cards, 3, 6) &&
    cards.every(
      ({ title, body, examples }) => [title, body[0]].every(isText) && areRows(examples, 2),
    ),
  'has 8 to 20 words': ({ words }) => isWithin(words, 8, 20),
  'has at most 16 phrases, each [Hungarian, English]': ({ phrases }) =>
    isWithin(phrases, 0, 16) && areRows(phrases, 2),
  'has a dialogue: a scene, and 4 to 8 lines of [speaker, Hungarian, English]': ({ dialogue }) =>
    isText(dialogue?.scene) && isWithin(dialogue.lines, 4, 8) && areRows(dialogue.lines, 3),
  'has at least 20 questions, each with an id of its own': ({ questions }) =>
    isWithin(questions, 20) &&
    new Set(questions.map(({ id }) => id).filter(isText)).size === questions.length,
  'gives each gap a gloss, and no other question a gap': ({ questions }) =>
    questions.every(
      (question) => (hasGap(question) && isText(question.gloss)) === (question.type === 'gap'),
    ),
  'has at least 16 questions that need no voice': (_, questions) =>
    isWithin(
      questions.filter((question) => canAsk(question, { canHear: false })),
      16,
    ),
  'has at least 10 questions to choose, 4 to type or build, and 2 to hear': (_, questions) =>
    isWithin(ofKind(questions, 'choose'), 10) &&
    isWithin(ofKind(questions, 'type', 'build'), 4) &&
    isWithin(ofKind(questions, 'listen', 'dictation'), 2),
};

const notesOf = (questions) =>
  questions
    .flatMap(({ ruleNote, wrong }) => [ruleNote, ...wrong.map(({ note }) => note)])
    .filter(Boolean);

const linesOf = ({ dialogue }) => dialogue?.lines.map(([, hungarian]) => hungarian) ?? [];

const hungarianOf = (question) => [
  solvedText(question),
  ...(question.promptLanguage === 'hu' && !hasGap(question) ? [question.prompt] : []),
];

/** Every form that the engines accept in a cell where this word stands. */
const variantsOf = (word) =>
  analyse(word).flatMap(({ verb, nominal, cell, source }) => {
    if (verb) return cell.person ? acceptableForms(verb, cell) : [];
    return nominal && cell?.case && source === 'listed' ? nounForms(nominal, cell) : [];
  });

function choiceFaults({ id, answer, wrong }) {
  const variants = variantsOf(answer.toLowerCase());
  return wrong.flatMap(({ text, kind }) => [
    ...(variants.includes(text.toLowerCase()) ? [`${id}: ${text} is a variant of the answer`] : []),
    ...(kind in owlLines ? [] : [`${id}: ${kind} is no kind of mistake`]),
  ]);
}

// A question on a sound does not ask what its word means.
const isOnSound = ({ type, answer }) =>
  type === 'sound' || (type === 'heard' && !answer.includes(' '));

function untaughtIn(lesson, questions) {
  const untaught = untaughtBy(lesson.id);
  const asked = questions.filter((_, at) => !isOnSound(lesson.questions[at])).flatMap(hungarianOf);
  const report = (options) => (text) =>
    untaught(text, options).map((fault) => `“${text}”: ${fault}`);
  return [
    ...examplesOf(lesson).flatMap(report({ isGlossed: true })),
    ...[...linesOf(lesson), ...asked].flatMap(report()),
  ];
}

export async function lessonFaults(lesson) {
  const questions = lessonQuestions(lesson.id);
  const marked = [...bodyOf(lesson), ...notesOf(questions)];
  const hungarian = [
    lesson.sample,
    ...marked.flatMap(hungarianIn),
    ...examplesOf(lesson),
    ...lesson.phrases.map(([phrase]) => phrase),
    ...linesOf(lesson),
    ...questions.flatMap((question) => [...hungarianOf(question), ...(question.accepted ?? [])]),
  ];
  const faults = [
    ...Object.keys(SHAPE)
      .filter((rule) => !SHAPE[rule](lesson, questions))
      .map((rule) => `fails: ${rule}`),
    ...lesson.words
      .filter((name) => !entryNamed(name))
      .map((name) => `not in the dictionary: ${name}`),
    ...questions.flatMap(questionFaults),
    ...questions.flatMap(choiceFaults),
    ...badlyMarked(marked).map((line) => `badly marked: ${line}`),
    ...(await misspelt(hungarian)).map((word) => `misspelt: ${word}`),
    ...untaughtIn(lesson, questions),
    ...solversOver(55, questions).map((score) => `a blind solver gets over 55%: ${score}`),
  ];
  return [...new Set(faults)];
}
