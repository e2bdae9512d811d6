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
