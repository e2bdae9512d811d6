// Words that are a known stem with an ending that does not suit it: kertok, könyvot, házben.

import { textOf } from '../form.js';
import { decline, allNounForms } from '../nouns/decline.js';
import { isDeclined } from '../nouns/lexicon.js';
import { nounMistakes } from '../nouns/mistakes.js';
import { HARMONIES } from '../sounds.js';
import { readingOf, spells } from './confirm.js';
import { cellsAfter } from './propose.js';

const NO_FACTS = {};

const takesEndings = ({ partOfSpeech, facts, lemma }) =>
  partOfSpeech !== 'pronoun' && !facts.table && lemma.length > 1;

/** Whether the word is this cell as a noun of another harmony or linking vowel would have it. */
const hasOthersEnding = (search, nominal, cell) =>
  HARMONIES.some((harmony) =>
    [false, true].some((lowering) => {
      const other = { ...nominal, harmony, lowering, facts: NO_FACTS };
      return allNounForms(other, cell).some((form) => spells(search, textOf(form)));
    }),
  );

/** Each word whose stem begins the search's word, with each cell that the rest may be. */
function* proposals({ beginnings, tables, spelt, apart }) {
  for (const nominal of new Set(beginnings)) {
    if (!isDeclined(nominal) || !takesEndings(nominal)) continue;
    for (const end of new Set([
      nominal.lemma.length,
      nominal.stem?.length ?? nominal.lemma.length,
    ])) {
      for (const text of apart ? [spelt, apart] : [spelt]) {
        if (end >= text.length) continue;
        for (const cell of cellsAfter(tables, text, end)) yield [nominal, cell];
      }
    }
  }
}

/** For a word that `readWord` has been through. Such a word is no compound: kert-ok. */
export function isMisbuilt(search) {
  if (search.found.length > 0) return false;
  for (const [nominal, cell] of proposals(search)) {
    if (nominal.partOfSpeech !== 'name' && hasOthersEnding(search, nominal, cell)) return true;
  }
  return false;
}

/** The readings of the forms that such a word may have been meant as, each with its `mistake`. */
export function intendedReadings(search) {
  const readings = [];
  for (const [nominal, cell] of proposals(search)) {
    const [form] = decline(nominal, cell);
    if (!form) continue;
    const known = nounMistakes(nominal, cell).find(({ text }) => spells(search, text));
    const mistake = known?.kind ?? (hasOthersEnding(search, nominal, cell) && 'harmony');
    if (mistake) readings.push({ ...readingOf(nominal, cell, form, textOf(form)), mistake });
  }
  return readings;
}
