import { InputError } from './InputError.js';

/** Text from a command's `describe` or its `rows` of columns, or else its `tsvBytes`. */
export function answer(command, input, options) {
  if (!options.tsv) return `${command.describe(input, options)}\n\n`;
  if (input.includes('\t')) throw new InputError('Give one input per line, with no tabs.');
  if (command.tsvBytes) return command.tsvBytes(input, options);
  let text = '';
  for (const row of command.rows(input, options)) {
    text += input;
    for (const column of row) text += `\t${column ?? ''}`;
    text += '\n';
  }
  return text;
}

/**
 * The answer to each input, or null for one that is refused. They are worked out in alphabetical
 * order, which is a fifth quicker: neighbours need the same rows of the lexicon.
 */
export function answersTo(command, inputs, options) {
  const answers = inputs.map(() => null);
  const order = [...inputs.keys()].sort((a, b) => (inputs[a] < inputs[b] ? -1 : 1));
  for (const at of order) {
    try {
      answers[at] = answer(command, inputs[at], options);
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
    }
  }
  return answers;
}
