import { PREFIXES } from '../../content/verbs/prefixes.js';
import { prefixesAt } from './prefixSpellings.js';
import { makeVerb } from './verb.js';

/** [[prefix, rest]]: the ways to read a word as a prefix and something more, the longest first. */
export function splitsOf(word, prefixes = PREFIXES) {
  const splits = [];
  for (const prefix of prefixesAt(word)) {
    const fits = word.startsWith(prefix) && word !== prefix && prefixes.includes(prefix);
    if (fits) splits.unshift([prefix, word.slice(prefix.length)]);
  }
  return splits;
}

/** A prefixed verb has its base's forms and gaps. Two prefixes do not split off: újrafeldolgoz. */
export function withPrefix(prefix, base, usage) {
  const { transitivity, tenses, persons } = base;
  const note = tenses || persons ? base.note : null;
  const inherited = { transitivity, tenses, persons, note, splits: !base.prefix };
  return makeVerb(
    base.inflection,
    Object.assign(inherited, usage, { prefix: prefix + (base.prefix ?? '') }),
  );
}
