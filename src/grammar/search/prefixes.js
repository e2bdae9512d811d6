// Prefixes, looked up without their accents.

import { OUTER_PREFIXES } from '../../content/verbs/prefixes.js';
import { withoutAccents } from '../text.js';
import { allPrefixes } from '../verbs/entries.js';

let spellings;

const prefixSpellings = () =>
  (spellings ??= allPrefixes().map((prefix) => ({ prefix, plain: withoutAccents(prefix) })));

const singlePrefixes = (word) =>
  prefixSpellings()
    .filter(({ plain }) => word.startsWith(plain))
    .map(({ prefix }) => prefix);

/** The prefixes with which a word may begin, double ones too: újra·be-, meg-meg-. */
export const prefixesStarting = (word) =>
  singlePrefixes(word).flatMap((prefix) => {
    const outer = word[prefix.length] === '-' ? `${prefix}-` : prefix;
    if (outer === prefix && !OUTER_PREFIXES.includes(prefix)) return [prefix];
    return [prefix, ...singlePrefixes(word.slice(outer.length)).map((inner) => outer + inner)];
  });

/** The prefix that a whole word spells, with or without its accents: rá or ra, but not még. */
export const prefixSpeltBy = (word) =>
  prefixSpellings().find(({ prefix, plain }) => word === prefix || word === plain)?.prefix;
