import { findVerbs } from '../../src/grammar/search/index.js';
import { readQuery } from '../../src/grammar/search/query.js';
import { derivedVerb } from '../../src/grammar/verbs/derived.js';
import { guessVerb, looksLikeWord } from '../../src/grammar/verbs/guess.js';
import { InputError } from './InputError.js';

/**
 * The verb that the input names: a dictionary form, or else an exact form of a known verb (olvasni,
 * írd meg), or else a guess. A word in -ik is always taken for a dictionary form.
 */
export function verbNamed(input, { byRule } = {}) {
  const { text, problem } = readQuery(input);
  if (problem) throw new InputError(problem);
  const verb = !byRule && (derivedVerb(text) ?? (!text.endsWith('ik') && verbBehind(text)));
  if (verb) return verb;
  if (!looksLikeWord(text)) throw new InputError('That does not look like a Hungarian verb.');
  return guessVerb(text);
}

function verbBehind(text) {
  const spells = ({ verb, form }) => form === text || verb.stem === text || text.includes(' ');
  return findVerbs(text, { wholeOnly: true }).matches.find(spells)?.verb;
}
