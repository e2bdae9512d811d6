// A letter by its name, as one hears it when a word is spelt aloud: gyé, dupla vé.

import { DIGRAPH_NAMES, LETTER_NAMES } from '../../content/story/letters.js';
import { withoutAccents } from '../../grammar/text.js';

// Behind any everyday word that is spelt the same: el, en for én, es for és.
const COST = 8.9;

const matchOf = (letter, name) => ({
  id: `letter:${letter}`,
  lemma: letter,
  partOfSpeech: 'letter',
  via: 'headword',
  readings: [],
  cost: COST,
  ending: { meaning: `the letter called “${name}”`, pageId: 'alphabet' },
});

let letters;

function fileLetters() {
  const filed = new Map();
  for (const [letter, name] of Object.entries({ ...LETTER_NAMES, ...DIGRAPH_NAMES })) {
    // A short vowel is its own name, and a sign is no letter.
    if (letter === name || !/^[a-zíóőúű]+$/.test(letter)) continue;
    const spellings = [withoutAccents(name), name, ...(letter.length > 1 ? [letter] : [])];
    for (const spelling of spellings) filed.set(spelling, [matchOf(letter, name)]);
  }
  return filed;
}

export const letterMatches = ({ text }) => (letters ??= fileLetters()).get(text) ?? [];
