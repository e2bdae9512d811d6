// Between what a search finds and what a learner keeps.

import { normalise, tidy } from '../../grammar/text.js';
import { entryOfWord, wordFromEntry } from '../wordLists.js';
import { comparable, MAX_WORD_LENGTH } from '../wordRules.js';
import { mayBeEnglish } from './english.js';
import { placeOf } from './matches.js';
import { meaningOf } from './wording.js';

/** A word ready to save, or with no `source` a draft for the learner to finish. */
export function wordFromMatch(match) {
  if (match.entry) return wordFromEntry(match.entry);
  const word = { hu: match.lemma, en: meaningOf(match).slice(0, MAX_WORD_LENGTH) };
  return placeOf(match)?.isListed ? { ...word, source: 'dictionary' } : word;
}

// Letters and endings that Hungarian words hardly have.
const LOOKS_ENGLISH = /[wq]|th|sh|ch|ph|ck|oo|ee|ea|ou|(?:ing|tion|ness|ous|[^glnt]y)\b|^to /;

/** What was typed, on its side of a new word. */
export function draftFrom(typed) {
  const text = normalise(typed);
  const isEnglish = mayBeEnglish(text) && LOOKS_ENGLISH.test(text);
  return { [isEnglish ? 'en' : 'hu']: tidy(typed) };
}

/** The ids of the matches that are among these own words. The lemma decides, not the gloss. */
export function keptIds(matches, words) {
  const kept = new Set(words.map((word) => entryOfWord(word)?.id));
  const spellings = new Set(words.map(({ hu }) => comparable(hu)));
  const isKept = ({ id, entry, lemma }) =>
    entry ? kept.has(id) : spellings.has(comparable(lemma));
  return new Set(matches.filter(isKept).map(({ id }) => id));
}
