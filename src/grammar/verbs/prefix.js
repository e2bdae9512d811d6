import { PREFIXES } from '../../content/verbs/prefixes.js';
import { makeVerb } from './verb.js';

/** [[prefix, rest]]: the ways to read a word as a prefix and something more, the longest first. */
export const splitsOf = (word, prefixes = PREFIXES) =>
  prefixes
    .filter((prefix) => word.startsWith(prefix) && word !== prefix)
    .sort((a, b) => b.length - a.length)
    .map((prefix) => [prefix, word.slice(prefix.length)]);

/** A prefixed verb has its base's forms and gaps. Two prefixes do not split off: újrafeldolgoz. */
export const withPrefix = (prefix, base, usage) =>
  makeVerb(base.inflection, {
    transitivity: base.transitivity,
    tenses: base.tenses,
    persons: base.persons,
    note: base.tenses || base.persons ? base.note : null,
    splits: !base.prefix,
    ...usage,
    prefix: prefix + (base.prefix ?? ''),
  });
