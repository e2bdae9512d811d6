// From a dictionary form to the nominal that declines it, listed or not.

import { nominalFrom } from '../nouns/nominal.js';
import { lengthen } from '../nouns/stems.js';
import { normalise } from '../text.js';
import { confirm, searchFor } from './confirm.js';
import { analyse, LONGEST_WORD } from './index.js';
import { cellsAfter } from './propose.js';

const ONE_WORD = /^\p{L}[\p{L}'’.-]*$/u;
const SHORTEST_GUESS = 3;

export const isDictionaryForm = ({ nominal, cell, text, lemma }) =>
  nominal && text === lemma && cell?.case === 'nominative' && !cell.owner && !cell.degree;

/** The readings of a lemma as itself, with fewest members first. */
export const readingsAsLemma = (lemma, options) =>
  analyse(lemma, options)
    .filter(isDictionaryForm)
    .sort((a, b) => a.parts.length - b.parts.length);

/** sütőtök is "your oven" to the analyser, which then has no need to see the pumpkin in it. */
export const compoundBehind = (lemma) => readingsAsLemma(lemma, { takesApart: true })[0]?.nominal;

export const looksLikeLemma = (text) => text.length <= LONGEST_WORD && ONE_WORD.test(text);

const isCapitalised = (word) => word[0] !== word[0].toLowerCase();

/** A word declined from its shape alone, which is marked by its source, 'rule'. */
export const nominalByRule = (lemma, partOfSpeech = isCapitalised(lemma) ? 'name' : 'noun') =>
  nominalFrom(lemma, { partOfSpeech }, 'rule');

/** Guesses for a word with no readings, such as a foreign name with an ending: the longest first. */
export function readingsByRule(typed) {
  if (!looksLikeLemma(typed)) return [];
  const search = searchFor(normalise(typed), null);
  for (let end = Math.min(SHORTEST_GUESS, typed.length); end <= typed.length; end += 1) {
    const stem = typed.slice(0, end);
    const hyphen = typed[end] === '-';
    // Annával is Anna's, but Andrével may be André's.
    const short = [...'aeo']
      .map((vowel) => stem.slice(0, -1) + vowel)
      .find((each) => each !== stem && lengthen(each) === stem);
    const cells = cellsAfter(search.tables, search.spelt, end).filter((cell) => !cell.degree);
    for (const lemma of short && end < typed.length ? [short, stem] : [stem]) {
      const { facts } = nominalByRule(lemma);
      // After a hyphen the sound is unknown, so any harmony may be right.
      const spoken = hyphen
        ? ['á', 'é', 'ő', 'ás', 'és'].map((sound) => ({ ...facts, hyphen, sound }))
        : [facts];
      for (const each of spoken) {
        const count = search.found.length;
        for (const cell of cells) confirm(search, nominalFrom(lemma, each, 'rule'), cell);
        if (search.found.length > count) break;
      }
    }
  }
  return search.found;
}
