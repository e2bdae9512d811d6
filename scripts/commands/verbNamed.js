import { derivedVerb } from '../../src/grammar/verbs/derived.js';
import { formsBehind } from '../../src/grammar/verbs/formsBehind.js';
import { guessVerb, looksLikeWord } from '../../src/grammar/verbs/guess.js';
import { knownVerb } from '../../src/grammar/verbs/lexicon.js';
import { verbPhrases } from '../../src/grammar/verbs/phrases.js';
import { likeliestVerb } from '../../src/grammar/verbs/verb.js';
import { readQuery } from '../../src/learning/search/query.js';
import { InputError } from './InputError.js';

/**
 * The verb that the input names: a dictionary form, or else an exact form of a known verb (olvasni,
 * írd meg), or else a guess. A word in -ik is always taken for a dictionary form.
 */
export function verbNamed(input, { byRule } = {}) {
  const known = !byRule && knownVerb(input);
  if (known) return known;
  const { text, problem } = readQuery(input);
  if (problem) throw new InputError(problem);
  const verb = !byRule && (derivedVerb(text) ?? (!text.endsWith('ik') && verbBehind(text)));
  if (verb) return verb;
  if (!looksLikeWord(text)) throw new InputError('That does not look like a Hungarian verb.');
  return guessVerb(text);
}

/** The search would rank these better, but it loads the dictionary, which a table does without. */
function verbBehind(text) {
  const words = text.split(' ');
  const [phrase] = verbPhrases(words);
  const hits = phrase?.readings ?? words.flatMap((word) => formsBehind(word));
  return likeliestVerb([
    ...hits.map(({ verb }) => verb),
    ...formsBehind(`${text}ik`).flatMap(({ verb }) => (verb.stem === text ? verb : [])),
  ]);
}
