// What a learner hands to a tutor: the CV, and then the questions with the learner's answers.
// An answer here is from withRewrite, with its `question`: { hu, en }.

import { dayBounds } from '../calendar.js';
import { interviewQuestions } from '../interview/questions.js';
import { spokenOf } from './phrases.js';

export const CV_TITLE = 'Önéletrajz';

const ANSWERS_TITLE = 'Kérdések és válaszok';
const EXAMPLE = "An example, not the learner's own facts.";
const UNCHECKED = 'Made with Ragozó. No native speaker has checked these sentences.';

const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

const STYLE = `@page { margin: 18mm } body { font: 11.5pt/1.45 Georgia, serif }
  h1 { font-size: 16pt; text-align: center } h2 { font-size: 1em; margin: 1em 0 0; break-after: avoid }
  section + section { break-before: page } p { margin: 0 0 .7em; overflow-wrap: anywhere }
  h2 ~ p { margin: 0 } [lang=en] { font-size: 9.5pt; font-style: italic }`;

const hu = (text, tag = 'p') => ({ tag, lang: 'hu', text });
const en = (text) => ({ tag: 'p', lang: 'en', text });

/** The story's answers, and any other that the learner has put in their own words. */
export const tutorAnswers = (story, rewrites, today) =>
  interviewQuestions({ story, rewrites }, dayBounds(today)[0])
    .filter(({ answer }) => !answer.isBundled || answer.rewrite)
    .map(({ hu, en, answer }) => ({ ...answer, question: { hu, en } }));

function answerLines({ question, short, full, rewrite, isExample }) {
  const heading = [hu(question.hu, 'h2'), en(question.en)];
  if (rewrite) return [...heading, hu(rewrite.text), en("In the learner's own words.")];
  const passages = full.hu === short.hu ? [short] : [short, full];
  return [
    ...heading,
    ...(isExample ? [en(EXAMPLE)] : []),
    ...passages.map((passage) => hu(passage.hu)),
    ...(/\d/.test(full.hu) ? [hu(`[${spokenOf(full)}]`)] : []),
    en(full.en),
  ];
}

function sectionsOf({ paragraphs, closing, isExample }, answers) {
  const cv = [
    hu(CV_TITLE, 'h1'),
    ...(isExample ? [en(EXAMPLE)] : []),
    ...[...paragraphs, ...closing].map((passage) => hu(passage.hu)),
  ];
  if (answers.length === 0) return [cv];
  return [cv, [hu(ANSWERS_TITLE, 'h1'), en(UNCHECKED), ...answers.flatMap(answerLines)]];
}

export function handoutText(cv, answers = []) {
  const [page, questions = []] = sectionsOf(cv, answers);
  const asLine = ({ tag, text }) => (tag === 'p' ? `  ${text}` : `\n${text}`);
  const rest = questions.map((line) => `\n${asLine(line)}`).join('');
  return `${page.map(({ text }) => text).join('\n\n')}${rest}\n`;
}

export function handoutHtml(cv, answers = []) {
  const escaped = (text) => text.replace(/[&<>"]/g, (sign) => ENTITIES[sign]);
  const element = ({ tag, lang, text }) => `<${tag} lang="${lang}">${escaped(text)}</${tag}>`;
  const body = sectionsOf(cv, answers).map(
    (lines) => `<section>${lines.map(element).join('')}</section>`,
  );
  return `<!doctype html><html lang="hu"><meta charset="utf-8"><title>${CV_TITLE}</title><style>${STYLE}</style>${body.join('')}</html>`;
}
