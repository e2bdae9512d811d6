import { answersTo } from './answers/index.js';
import { isOwn, withRewrite } from './rewrites.js';

/** How many of a step's answers are the learner's own, and how many fields or rewrites need a look. */
export function stepProgress({ id, sections }, { facts, problems, rewrites }) {
  const answers = answersTo(facts, id).map((answer) => withRewrite(answer, rewrites));
  const isInStep = (path) => sections.some((section) => path.startsWith(`${section.id}.`));
  const stale = answers.filter(({ rewrite }) => rewrite?.isStale);
  return {
    all: answers.length,
    own: answers.filter(isOwn).length,
    toLookAt: stale.length + Object.keys(problems).filter(isInStep).length,
  };
}
