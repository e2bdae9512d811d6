import { search } from '../../src/learning/search/index.js';
import { InputError } from './InputError.js';

export function matchesFor(input, options) {
  const { problem, matches } = search(input, options);
  if (problem) throw new InputError(problem);
  return matches;
}
