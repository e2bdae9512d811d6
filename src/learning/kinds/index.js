// The kinds of question. Each has:
//   suits(question)             whether it can ask that question
//   prepare(question, random)   the question as the screen shows it
//   grade(question, response)   { correct, mistakeKind?, note?, pageId?, expected? }
// `note` speaks to what the learner did, and `expected` is the right answer nearest to it.

import { pick } from '../random.js';
import { build } from './build.js';
import { choose } from './choose.js';
import { dictation, listen } from './hearing.js';
import { type } from './type.js';

const KINDS = { choose, type, listen, dictation, build };

// The kinds that each way of answering draws on: by eye, and for a question that must be heard.
const BY_EAR = ['listen', 'dictation'];
const KINDS_BY_WAY = {
  choose: [['choose'], ['listen']],
  type: [['type'], ['dictation']],
  // Choosing comes up twice as often as typing, which is much the harder by ear.
  listen: [['listen', ...BY_EAR], BY_EAR],
  mixed: [['choose', 'choose', 'type', 'type', ...BY_EAR], BY_EAR],
};

const needsVoice = ({ kind, isByEar }) => Boolean(isByEar) || BY_EAR.includes(kind);

/** With no voice, a question that must be heard is left out. */
export const canAsk = (question, { canHear }) => canHear || !needsVoice(question);

function kindFor(question, { way = 'choose', canHear, random }) {
  if (question.kind) return question.kind;
  const [byEye, byEar] = KINDS_BY_WAY[way];
  const kinds = (question.isByEar ? byEar : byEye).filter(
    (kind) => canAsk({ kind }, { canHear }) && KINDS[kind].suits(question),
  );
  return pick(kinds, random) ?? (question.isByEar ? 'listen' : 'choose');
}

/** Readies questions for a `way` of answering. Each gains its `kind`, and keeps itself as `written`. */
export const prepareQuestions = (questions, options) =>
  questions
    .filter((question) => canAsk(question, options))
    .map((question) => {
      const kind = kindFor(question, options);
      return { ...KINDS[kind].prepare(question, options.random), kind, written: question };
    });

export const grade = (question, response) => KINDS[question.kind].grade(question, response);

/** Loads what a diagnosis will need, so that a typed answer is marked at once. */
export function warmUp(question) {
  if (!['type', 'dictation'].includes(question.kind)) return;
  for (const slip of [`${question.answer}x`, 'kertben']) grade(question, slip);
}
