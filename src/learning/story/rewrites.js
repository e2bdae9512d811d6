/** What a rewrite was written against. A model answer has no facts, and so no basis. */
export const basisOf = (answer) => answer.basis ?? (answer.isExample ? '' : answer.full.hu);

/** The answer with the learner's wording, which `isStale` once the facts behind it have changed. */
export function withRewrite(answer, rewrites) {
  const own = rewrites[answer.key];
  const rewrite = own ? { text: own.text, isStale: own.basis !== basisOf(answer) } : null;
  return { ...answer, rewrite };
}

/** Whether an answer from withRewrite tells of the learner, by their facts or in their words. */
export const isOwn = ({ isExample, rewrite }) => !isExample || rewrite !== null;
