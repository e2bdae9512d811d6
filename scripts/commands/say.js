import { sayNumber } from '../../src/grammar/numbers/index.js';
import { InputError } from './InputError.js';

function said(input) {
  const result = sayNumber(input);
  if (!result) throw new InputError('That has no number, date or time.');
  if (result.problem) throw new InputError(result.problem);
  return result;
}

/** words */
export const rows = (input) => said(input).words.map((words) => [words]);

export function describe(input) {
  const { digits, words } = said(input);
  const heading = /\d/.test(input) || digits === input ? input : `${input}: ${digits}`;
  return [heading, ...words.map((way) => `  ${way}`)].join('\n');
}
