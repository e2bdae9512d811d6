export const CHOICE_COUNT = 4;

export const GAP_MARK = '___';

/**
 * A question, however it will be asked. docs/questions.md has an example of each kind.
 * - `id` is its key in the learner's history. It has a `topicId`, a `level` and an `instruction`.
 * - `prompt` is in `promptLanguage`, and may have a gap, an English `gloss` and a marked `detail`.
 * - `answer` is in `choiceLanguage`. `ruleNote` says why, and `pageId` where to read more.
 * - `wrong` is `[{ text, kind, note?, pageId? }]`. The first three distinct ones join the `choices`.
 * - It can be typed if it `asks` for a `{ verb, cell }` or a `{ noun, cell }`, or lists what else is
 *   `accepted`. A `cue` then shows which word is wanted.
 * - By ear the learner hears it solved, or with `hearsPrompt` only the prompt.
 * - `kind` fixes how it is asked, and `isByEar` leaves only the kinds that are heard.
 */
export function makeQuestion({ answer, wrong = [], ...fields }) {
  const seen = new Set([answer]);
  const distinct = wrong.filter(({ text }) => !seen.has(text) && seen.add(text));
  return {
    promptLanguage: 'hu',
    choiceLanguage: 'hu',
    ...fields,
    answer,
    wrong: distinct,
    choices: [...seen].slice(0, CHOICE_COUNT),
    correctIndex: 0,
  };
}

export const hasGap = ({ prompt }) => prompt.includes(GAP_MARK);

/** The Hungarian side of a question once it is solved. */
export function solvedText(question) {
  const { prompt, answer, choiceLanguage } = question;
  if (choiceLanguage !== 'hu') return prompt;
  return hasGap(question) && question.promptLanguage === 'hu'
    ? prompt.replace(GAP_MARK, () => answer)
    : answer;
}
