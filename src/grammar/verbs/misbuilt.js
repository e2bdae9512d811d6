// Words that are a known verb with an ending that does not suit it: olvassz, kérok, szeretj.

import { textOf } from '../form.js';
import { withoutAccents } from '../text.js';
import { allForms, shownForms } from './conjugate.js';
import { formsBehind, proposalsFor } from './formsBehind.js';
import { mistakesFor } from './mistakes.js';
import { readingOfHit } from './readings.js';

// Another cell's form is a real word, and no matter of how this one is built.
const OTHER_CELLS = ['definiteness', 'person', 'tense'];

const withoutVowels = (text) => withoutAccents(text).replace(/[aeiou]/g, '_');

/** The sz of the present, where the verb has another stem: alszni, feksztem. */
function keepsPresentStem(word, { id }, right) {
  const stem = id.replace(/ik$/, '');
  return stem.endsWith('sz') && word.startsWith(stem) && !right.startsWith(stem);
}

function mistakeIn(word, verb, cell, right) {
  // A command is given with its prefix behind it.
  const asOneWord = (text) => (text.includes(' ') ? verb.prefix + text.split(' ')[0] : text);
  const isWord = ({ text }) => [asOneWord(text), withoutAccents(asOneWord(text))].includes(word);
  const known = mistakesFor(verb, cell).find(isWord);
  if (known) return OTHER_CELLS.includes(known.kind) ? null : known.kind;
  const text = textOf(right);
  if (keepsPresentStem(word, verb, text)) return 'stem';
  const hasStem = word.startsWith((verb.prefix ?? '') + right.stem);
  const differs = withoutAccents(text) !== withoutAccents(word);
  return hasStem && differs && withoutVowels(text) === withoutVowels(word) ? 'harmony' : null;
}

/** The -ik of the dictionary form, left before an ending: lakikok, dolgoziktam. */
const behindIk = (word) =>
  formsBehind(word.replace(/^(.+)ik(?=.)/, '$1'), { blind: true })
    .filter(({ verb }) => verb.id.endsWith('ik') && word.startsWith(verb.id))
    .map(({ verb, cell }) => ({ verb, cell, kind: 'ik' }));

/** The readings of the forms that a normalised word may have been meant as, each with its `mistake`. */
export const intendedVerbReadings = (word) =>
  [...proposalsFor(word), ...behindIk(word)].flatMap(({ verb, cell, kind }) => {
    if (verb.byRule && !verb.potentialOf) return [];
    const form = shownForms(verb, cell).find((each) => !textOf(each).includes(' '));
    if (!form || allForms(verb, cell).some((each) => textOf(each) === word)) return [];
    const mistake = kind ?? mistakeIn(word, verb, cell, form);
    return mistake ? [{ ...readingOfHit({ verb, cell, form, text: textOf(form) }), mistake }] : [];
  });
