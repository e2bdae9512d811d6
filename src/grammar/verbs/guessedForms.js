// Verbs for a word that the lexicon cannot account for.

import { textOf } from '../form.js';
import { INFINITIVE, ONE_WORD_CELLS } from './cells.js';
import { allForms } from './conjugate.js';
import { verbFor } from './derived.js';
import { looksLikeWord } from './guess.js';
import { readingOfHit } from './readings.js';

// New verbs are made with these suffixes: lájkol, xeroxoz, eszkalálódik.
const NEW_VERB = /.{2}(?:[oeöáuü]l|[aáeéioóöő]z(?:ik)?|ít|[oeöóő]dik)$/;
// These end like one, but are more often a form for te: lájkoltál, lájkolnál.
const SECOND_PERSON = /(?:(?:[zt]|[oeöá]l)t|n)ál$/;
const LONGEST_ENDING = 'ítanátok'.length;

const DICTIONARY_CELLS = ONE_WORD_CELLS.filter(
  ({ tense, person }) => tense === 'present' && person === '3sg',
);

const hitsIn = (verb, cells, text) =>
  cells.flatMap((cell) =>
    allForms(verb, cell)
      .filter((form) => textOf(form) === text)
      .map((form) => ({ verb, cell, form, text })),
  );

export const looksLikeVerb = (lemma) => NEW_VERB.test(lemma) && !SECOND_PERSON.test(lemma);

/** An unknown infinitive has a plain and an -ik reading. */
function infinitiveGuesses(word) {
  const stems = word.endsWith('ni') ? [word.replace(/[ae]?ni$/, ''), word.slice(0, -2)] : [];
  const readings = stems
    .filter(looksLikeWord)
    .map((stem) => [stem, `${stem}ik`].map(verbFor))
    .find((verbs) => verbs.some((verb) => verb.infinitive === word));
  return readings?.flatMap((verb) => hitsIn(verb, [INFINITIVE], verb.infinitive));
}

/** The plain verb where it gives the word (lájkoltam), or else the -ik verb. */
function inflectedGuess(stem, word) {
  for (const lemma of [stem, `${stem}ik`].filter((each) => NEW_VERB.test(each))) {
    const hits = hitsIn(verbFor(lemma), ONE_WORD_CELLS, word);
    if (hits.length > 0) return hits;
  }
  return [];
}

function guessedHits(word) {
  if (!looksLikeWord(word)) return [];
  const infinitives = infinitiveGuesses(word);
  if (infinitives) return infinitives;
  const asTyped = hitsIn(verbFor(word), DICTIONARY_CELLS, word);
  const inflected = [];
  for (let cut = word.length - 1; cut >= word.length - LONGEST_ENDING; cut -= 1) {
    if (cut > 0) inflected.push(...inflectedGuess(word.slice(0, cut), word));
  }
  return looksLikeVerb(word) ? [...asTyped, ...inflected] : [...inflected, ...asTyped];
}

/** The word read as a dictionary form and as a form of a newly made verb, the likelier first. */
export const guessedReadings = (word) => guessedHits(word).map(readingOfHit);
