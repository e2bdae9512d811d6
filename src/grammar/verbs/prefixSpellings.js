// Prefixes, looked up without their accents.

import { OUTER_PREFIXES } from '../../content/verbs/prefixes.js';
import { withoutAccents } from '../text.js';
import { allPrefixes } from './entries.js';

let byInitial;

function spellingsFrom(initial) {
  if (!byInitial) {
    byInitial = new Map();
    for (const prefix of allPrefixes()) {
      const plain = withoutAccents(prefix);
      byInitial.set(plain[0], [...(byInitial.get(plain[0]) ?? []), { prefix, plain }]);
    }
  }
  return byInitial.get(initial) ?? [];
}

/** '' and the prefixes with which a plain word may begin, double ones too: újra·be-, meg-meg-. */
export function prefixesStarting(word) {
  const found = [''];
  for (const { prefix, plain } of spellingsFrom(word[0])) {
    if (!word.startsWith(plain)) continue;
    found.push(prefix);
    const outer = word[prefix.length] === '-' ? `${prefix}-` : prefix;
    if (outer === prefix && !OUTER_PREFIXES.includes(prefix)) continue;
    for (const inner of spellingsFrom(word[outer.length])) {
      if (word.startsWith(inner.plain, outer.length)) found.push(outer + inner.prefix);
    }
  }
  return found;
}

/** The prefix that a whole word spells, with or without its accents: rá or ra, but not még. */
export const prefixSpeltBy = (word) =>
  spellingsFrom(withoutAccents(word)[0]).find(
    ({ prefix, plain }) => word === prefix || word === plain,
  )?.prefix;
