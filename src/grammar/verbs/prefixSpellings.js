// Prefixes, looked up without their accents.

import { OUTER_PREFIXES } from '../../content/verbs/prefixes.js';
import { lettersOf } from '../keys.js';
import { filedAlong, filedUnder, newNode } from '../letterTree.js';
import { withoutAccents } from '../text.js';
import { allPrefixes } from './entries.js';

let tree;

function buildTree() {
  const root = newNode();
  for (const prefix of allPrefixes()) filedUnder(root, prefix).push(prefix);
  return root;
}

/** The prefixes that a word may have from this place on, the shortest first. */
export const prefixesAt = (word, start = 0) =>
  filedAlong((tree ??= buildTree()), lettersOf(word).codes, start);

/** The prefixes with which a word may begin, double ones too (újra·be-, meg-meg-), and '' for none. */
export function prefixesStarting(word) {
  const found = prefixesAt(word);
  for (let at = found.length - 1; at >= 0; at -= 1) {
    const prefix = found[at];
    const outer = word[prefix.length] === '-' ? `${prefix}-` : prefix;
    if (outer === prefix && !OUTER_PREFIXES.includes(prefix)) continue;
    for (const inner of prefixesAt(word, outer.length)) found.push(outer + inner);
  }
  found.push('');
  return found;
}

/** The prefix that a whole word spells, with or without its accents: rá or ra, but not még. */
export const prefixSpeltBy = (word) =>
  prefixesAt(word).find(
    (prefix) =>
      prefix.length === word.length && (word === prefix || word === withoutAccents(prefix)),
  );
