// A tree of letters, accents aside. A sign may share a letter's branch, so a find is only a proposal.

import { codeAt } from './keys.js';

/** A letter's branch is `code & BRANCH`, which runs from 1 for a to 26 for z. */
export const BRANCH = 31;

/** What is filed at a node, and its branches. */
export const newNode = () => ({ filed: [], next: Array(BRANCH + 1).fill(null) });

/** The list of what is filed under these letters, or with a `step` of -1 under them backwards. */
export function filedUnder(root, text, step = 1) {
  let node = root;
  for (let at = step > 0 ? 0 : text.length - 1; at >= 0 && at < text.length; at += step) {
    node = node.next[codeAt(text, at) & BRANCH] ??= newNode();
  }
  return node.filed;
}

/** All that is filed under a stretch of the letters that starts at `from`, the shortest first. */
export function filedAlong(root, codes, from) {
  const found = [];
  for (let at = from, node = root; at < codes.length; at += 1) {
    node = node.next[codes[at] & BRANCH];
    if (!node) break;
    for (let each = 0; each < node.filed.length; each += 1) found.push(node.filed[each]);
  }
  return found;
}
