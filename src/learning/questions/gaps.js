import { capitalise } from '../../grammar/text.js';
import { GAP_MARK, makeQuestion } from './question.js';

/** A sentence with a gap. Choices that would open the sentence get its capital letter. */
export function gapQuestion({ answer, wrong, ...fields }) {
  const fit = (text) => (fields.prompt.startsWith(GAP_MARK) ? capitalise(text) : text);
  return makeQuestion({
    instruction: 'Complete the sentence',
    ...fields,
    answer: fit(answer),
    wrong: wrong.map((choice) => ({ ...choice, text: fit(choice.text) })),
  });
}
