// Recent lookups are stored as word ids, but a verb as its key alone, as release 1.0 stored it.

import { verbFor } from '../../grammar/verbs/index.js';
import { placeOf, verbMatch, verbOf } from './matches.js';
import { lemmaIn } from './wordIds.js';

const RECENT_COUNT = 10;

const isVerbKey = (stored) => !stored.includes(':');

/** Dates, numbers and unlisted names may be the learner's own, and are not kept. */
export function withRecent(recent, match) {
  const stored = verbOf(match)?.key ?? ((match.entry || placeOf(match)?.isListed) && match.id);
  return stored ? [stored, ...recent.filter((id) => id !== stored)].slice(0, RECENT_COUNT) : recent;
}

export const recentVerbs = (recent) =>
  recent.filter(isVerbKey).map((key) => verbMatch(verbFor(key), 'headword'));

/** [{ text, wordId }], which open the word page. */
export const recentWords = (recent) =>
  recent.map((stored) => {
    const wordId = isVerbKey(stored) ? `verb:${stored}` : stored;
    return { text: lemmaIn(wordId), wordId };
  });
