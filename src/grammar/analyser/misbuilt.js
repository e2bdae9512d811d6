// Words that are a known stem with an ending that does not suit it: kertok, könyvot, házben.

import { textOf } from '../form.js';
import { allNounForms } from '../nouns/decline.js';
import { isDeclined } from '../nouns/lexicon.js';
import { HARMONIES } from '../sounds.js';
import { spells } from './confirm.js';
import { cellsAfter } from './propose.js';

const NO_FACTS = {};

const takesEndings = ({ partOfSpeech, facts, lemma }) =>
  partOfSpeech !== 'pronoun' && !facts.table && lemma.length > 1;

/** Whether the word is this cell as a noun of another harmony or linking vowel would have it. */
export const hasOthersEnding = (search, nominal, cell) =>
  HARMONIES.some((harmony) =>
    [false, true].some((lowering) => {
      const other = { ...nominal, harmony, lowering, facts: NO_FACTS };
      return allNounForms(other, cell).some((form) => spells(search, textOf(form)));
    }),
  );

/** Each word whose stem begins the search's word, with each cell that the rest may be. */
export function* proposals({ beginnings, tables, spelt, apart }) {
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

const withoutLastVowel = (text) => text.replace(/[aeoö](?=[^aáeéiíoóöőuúüű]+$)/, '_');

/** For a word that `readWord` has been through. Such a word is no compound: kert-ok. */
export function isMisbuilt(search) {
  if (search.found.length > 0) return false;
  const tried = [...proposals(search)].filter(([nominal]) => nominal.partOfSpeech !== 'name');
  const forms = tried.flatMap(([nominal, cell]) => allNounForms(nominal, cell).map(textOf));
  // An extra word is filed under its dictionary form alone, so this one is right: atomerőműv-et.
  if (forms.some((text) => spells(search, text))) return false;
  // An ending may mix two harmonies: fogalm-atek.
  const outline = withoutLastVowel(search.word);
  return (
    forms.some((text) => withoutLastVowel(text) === outline) ||
    tried.some(([nominal, cell]) => hasOthersEnding(search, nominal, cell))
  );
}
