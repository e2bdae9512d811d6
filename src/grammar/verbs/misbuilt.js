// Words that are a known verb with an ending that does not suit it: olvassz, kérok, szeretj.

import { textOf } from '../form.js';
import { withoutAccents } from '../text.js';
import { allForms, shownForms } from './conjugate.js';
import { proposalsFor } from './formsBehind.js';
import { mistakesFor } from './mistakes.js';
import { readingOfHit } from './readings.js';

// Another cell's form is a real word, and no matter of how this one is built.
const OTHER_CELLS = ['definiteness', 'person', 'tense'];

const withoutVowels = (text) => withoutAccents(text).replace(/[aeiou]/g, '_');

function mistakeIn(word, verb, cell, right) {
  // A command is given with its prefix behind it.
  const asOneWord = (text) => (text.includes(' ') ? verb.prefix + text.split(' ')[0] : text);
  const isWord = ({ text }) => [asOneWord(text), withoutAccents(asOneWord(text))].includes(word);
  const known = mistakesFor(verb, cell).find(isWord);
  if (known) return OTHER_CELLS.includes(known.kind) ? null : known.kind;
  const hasStem = word.startsWith((verb.prefix ?? '') + right.stem);
  const text = textOf(right);
  const differs = withoutAccents(text) !== withoutAccents(word);
  return hasStem && differs && withoutVowels(text) === withoutVowels(word) ? 'harmony' : null;
}

/** The readings of the forms that a normalised word may have been meant as, each with its `mistake`. */
export const intendedVerbReadings = (word) =>
  proposalsFor(word).flatMap(({ verb, cell }) => {
    if (verb.byRule && !verb.potentialOf) return [];
    const form = shownForms(verb, cell).find((each) => !textOf(each).includes(' '));
    if (!form || allForms(verb, cell).some((each) => textOf(each) === word)) return [];
    const mistake = mistakeIn(word, verb, cell, form);
    return mistake ? [{ ...readingOfHit({ verb, cell, form, text: textOf(form) }), mistake }] : [];
  });
