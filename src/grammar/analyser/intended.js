// What a word with a misbuilt ending was meant to be: kertek for kertok.

import { textOf } from '../form.js';
import { decline } from '../nouns/decline.js';
import { nounMistakes } from '../nouns/mistakes.js';
import { normalise } from '../text.js';
import { readingOf, searchFor, spells } from './confirm.js';
import { LONGEST_WORD } from './index.js';
import { hasOthersEnding, proposals } from './misbuilt.js';
import { readWord } from './words.js';

/** For a word with no readings: those of the right forms, each with the kind of its `mistake`. */
export function analyseMisbuilt(typed, options) {
  if (typed.length > LONGEST_WORD) return [];
  const search = searchFor(normalise(typed), options);
  readWord(search);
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
