// Verbs for a word that the lexicon cannot account for.

import { guessVerb, looksLikeWord } from '../verbs/guess.js';
import { verbFor } from '../verbs/lexicon.js';

/** The word as a dictionary form; or, for an infinitive, its plain and its -ik reading. */
export function guessesFor(word) {
  if (!looksLikeWord(word)) return [];
  const stems = word.endsWith('ni') ? [word.replace(/[ae]?ni$/, ''), word.slice(0, -2)] : [];
  for (const stem of stems.filter(looksLikeWord)) {
    const readings = [stem, `${stem}ik`].map(verbFor);
    if (readings.some((verb) => verb.infinitive === word)) return readings;
  }
  return [guessVerb(word)];
}
