import { passage } from './phrases.js';
import { isOwn } from './rewrites.js';

const EXAMPLES_SHOWN = 3;

const factsIn = ({ parts }) =>
  parts.filter(({ kind }) => kind).map(({ text }) => text.toLowerCase());

/**
 * What a step of the form shows of its answers: `{ answer, more }`, where `more` has those of the
 * fuller answer's sentences that tell something new, or is null. An unanswered step shows examples.
 */
export function previewOf(answers) {
  const own = answers.filter(isOwn);
  if (own.length === 0) {
    return answers.slice(0, EXAMPLES_SHOWN).map((answer) => ({ answer, more: null }));
  }
  const shown = new Set();
  const show = (sentence) => [sentence.hu, ...factsIn(sentence)].forEach((each) => shown.add(each));
  own.flatMap(({ short }) => short.sentences).forEach(show);

  function isNews(sentence) {
    const facts = factsIn(sentence);
    const isOld = shown.has(sentence.hu) || (facts.length > 0 && facts.every((f) => shown.has(f)));
    show(sentence);
    return !isOld;
  }

  return own.map((answer) => {
    const news = answer.full.sentences.filter(isNews);
    return { answer, more: news.length > 0 ? passage(news) : null };
  });
}
