// Verbs for a word that the lexicon cannot account for.

import { textOf } from '../form.js';
import { INFINITIVE, ONE_WORD_CELLS } from '../verbs/cells.js';
import { allForms } from '../verbs/conjugate.js';
import { verbFor } from '../verbs/derived.js';
import { looksLikeWord } from '../verbs/guess.js';

// New verbs are made with these suffixes: lájkol, xeroxoz, eszkalálódik.
const NEW_VERB = /.{2}(?:[oeöáuü]l|[aáeéioóöő]z(?:ik)?|ít|[oeöóő]dik)$/;
// These end like one, but are more often a form for te: lájkoltál, lájkolnál.
const SECOND_PERSON = /(?:(?:[zt]|[oeöá]l)t|n)ál$/;
const LONGEST_ENDING = 'ítanátok'.length;

/** An unknown infinitive has a plain and an -ik reading. */
function infinitiveGuesses(word) {
  const stems = word.endsWith('ni') ? [word.replace(/[ae]?ni$/, ''), word.slice(0, -2)] : [];
  const readings = stems
    .filter(looksLikeWord)
    .map((stem) => [stem, `${stem}ik`].map(verbFor))
    .find((verbs) => verbs.some((verb) => verb.infinitive === word));
  return readings?.map((verb) => ({ verb, cells: [INFINITIVE], form: verb.infinitive }));
}

/** The plain verb where it gives the word (lájkoltam), or else the -ik verb. */
function inflectedGuess(stem, word) {
  for (const lemma of [stem, `${stem}ik`].filter((each) => NEW_VERB.test(each))) {
    const verb = verbFor(lemma);
    const cells = ONE_WORD_CELLS.filter((cell) => allForms(verb, cell).map(textOf).includes(word));
    if (cells.length > 0) return [{ verb, cells, form: word }];
  }
  return [];
}

/** [{ verb, cells, form }]: the word as a dictionary form, and as a form of a newly made verb. */
export function guessesFor(word) {
  if (!looksLikeWord(word)) return [];
  const infinitives = infinitiveGuesses(word);
  if (infinitives) return infinitives;
  const asTyped = { verb: verbFor(word), cells: [], form: word };
  const inflected = [];
  for (let cut = word.length - 1; cut >= word.length - LONGEST_ENDING; cut -= 1) {
    if (cut > 0) inflected.push(...inflectedGuess(word.slice(0, cut), word));
  }
  const isLemmaLike = NEW_VERB.test(word) && !SECOND_PERSON.test(word);
  return isLemmaLike ? [asTyped, ...inflected] : [...inflected, asTyped];
}
