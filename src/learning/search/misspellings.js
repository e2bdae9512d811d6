// The known words that are one slip away from an unknown one, in either language.

import { withoutAccents } from '../../grammar/text.js';
import { isHeadword } from '../readings/headwords.js';
import { englishMatches, mayBeEnglish, meaningsText } from './english.js';
import { readingsOf } from './hungarian.js';

const LETTERS = [...'abcdefghijklmnoprstuvwxyz'];
const [SHORTEST, LONGEST] = [4, 24];
const SHORTEST_STEM = 3;
const LONGEST_ENDING = 6;
const MOST_TRIED = 16;
const ANY_SLIP = 2.5;

// [as typed, as it should be, the rule]: what is written as it sounds, or as English would have it.
const BY_EAR = [
  [/j/g, 'ly', '**ly** and **j** sound alike, so each word’s spelling has to be learnt.'],
  [/ly/g, 'j', '**ly** and **j** sound alike, so each word’s spelling has to be learnt.'],
  [/s(?!z)/g, 'sz', 'The **s** of “sun” is written **sz**.'],
  [/sz|sh/g, 's', 'The **sh** of “ship” is written **s**.'],
  [/ch/g, 'cs', 'The **ch** of “chip” is written **cs**.'],
  [/ts/g, 'c', 'The **ts** of “cats” is written **c**.'],
  [/w/g, 'v', 'Only names and foreign words have **w**.'],
  [/[b-df-hj-np-tvz]/g, '$&$&', 'A long consonant is written twice.'],
  [/([b-df-hj-np-tvz])\1/g, '$1', 'A short consonant is written once.'],
];

const replacing = (word, at, length, text) => word.slice(0, at) + text + word.slice(at + length);

/** Visits the word with one letter dropped, swapped with the next, changed or added. */
function eachSlip(word, visit) {
  for (let at = 0; at <= word.length; at += 1) {
    const [before, rest] = [word.slice(0, at), word.slice(at)];
    const after = rest.slice(1);
    if (rest) visit(before + after);
    if (after) visit(before + after[0] + rest[0] + after.slice(1));
    for (const letter of LETTERS) {
      visit(before + letter + rest);
      if (rest) visit(before + letter + after);
    }
  }
}

const byEar = (word) =>
  BY_EAR.flatMap(([pattern, other, note]) =>
    [...word.matchAll(pattern)].map(({ 0: found, index }) => ({
      text: replacing(word, index, found.length, found.replace(pattern, other)),
      note,
      cost: 0,
    })),
  );

/** Only a slip that makes the stem a headword is worth reading, or one in the ending of a headword. */
function bySlip(word) {
  const found = new Set();
  const shortest = Math.max(SHORTEST_STEM, word.length - LONGEST_ENDING);
  for (let end = word.length; end >= shortest && found.size < MOST_TRIED; end -= 1) {
    const [stem, ending] = [word.slice(0, end), word.slice(end)];
    if (ending && isHeadword(stem)) {
      for (let at = end; at < word.length; at += 1) {
        for (const vowel of ['a', 'e', 'o']) found.add(replacing(word, at, 0, vowel));
        found.add(replacing(word, at, 1, ''));
        if (word[at + 1]) found.add(replacing(word, at, 2, word[at + 1] + word[at]));
      }
    }
    eachSlip(stem, (other) => {
      if (
        other.length >= SHORTEST_STEM &&
        (isHeadword(other) || (ending && isHeadword(`${other}ik`)))
      )
        found.add(other + ending);
    });
  }
  return [...found].slice(0, 2 * MOST_TRIED).map((text) => ({ text, cost: ANY_SLIP }));
}

function hungarianSpellings(word) {
  return [...byEar(word), ...bySlip(word)].flatMap(({ text, note, cost }) => {
    const reading = text !== word && readingsOf(text).find(({ entry, place }) => entry || place);
    return reading
      ? [{ text: reading.text, note, cost: cost + reading.cost - (reading.isExact ? 0 : 2) }]
      : [];
  });
}

let englishWords;

function englishSpellings(word) {
  englishWords ??= new Set(meaningsText().split(/[;(]/));
  const found = new Set();
  eachSlip(word, (other) => englishWords.has(other) && found.add(other));
  return [...found].slice(0, MOST_TRIED).flatMap((text) =>
    englishMatches(text)
      .slice(0, 1)
      .map(({ cost }) => ({ text, cost: cost + ANY_SLIP, isEnglish: true })),
  );
}

/** [{ text, note?, cost, isEnglish? }] for a normalised word, the likeliest first. */
export function spellingsNear(word) {
  if (word.length < SHORTEST || word.length > LONGEST || /\d/.test(word)) return [];
  const english = mayBeEnglish(word) ? englishSpellings(word) : [];
  return [...hungarianSpellings(withoutAccents(word)), ...english].sort((a, b) => a.cost - b.cost);
}
