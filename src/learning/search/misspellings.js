// The known words that are one slip away from an unknown one, in either language.

import { isVowel } from '../../grammar/sounds.js';
import { withoutAccents } from '../../grammar/text.js';
import { isHeadword } from '../readings/headwords.js';
import { englishMatches, mayBeEnglish, meaningsText } from './english.js';
import { readingsOf } from './hungarian.js';
import { isKnown } from './matches.js';

const LETTERS = [...'abcdefghijklmnoprstuvwxyz'];
const [SHORTEST, LONGEST] = [4, 24];
const SHORTEST_STEM = 3;
const LONGEST_ENDING = 6;
const COMMON_ENDING =
  /(?:[aeo]?[tkm]|[aeo]n|b[ae]n?|[brt]ol|r[ae]|n[ae][kl]|h[oe]z|v[ae]l|ni|t[ae]m|ott|ett|unk|j?[ae])$/;
const MOST_TRIED = 20;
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

const isStem = (text) => isHeadword(text) || isHeadword(`${text}ik`);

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

/** Whether a headword begins the text and reaches past `at`, so that it is worth reading. */
function hasStemPast(text, at) {
  for (let end = text.length; end > Math.max(at, SHORTEST_STEM - 1); end -= 1) {
    if (isStem(text.slice(0, end))) return true;
  }
  return false;
}

const byEar = (word) =>
  BY_EAR.flatMap(([pattern, other, note]) =>
    [...word.matchAll(pattern)].flatMap(({ 0: found, index }) => {
      const text = replacing(word, index, found.length, found.replace(pattern, other));
      const isInEnding = index >= word.length - SHORTEST_STEM;
      return hasStemPast(text, isInEnding ? 0 : index) ? { text, note, cost: 0 } : [];
    }),
  );

/** A slip that makes the word or its stem a headword, or one in the ending after a headword. */
function bySlip(word) {
  const found = new Set();
  eachSlip(word, (other) => isHeadword(other) && found.add(other));
  const cut = COMMON_ENDING.exec(word)?.index ?? 0;
  if (cut > SHORTEST_STEM)
    eachSlip(word.slice(0, cut), (other) => isStem(other) && found.add(other + word.slice(cut)));
  const stemEnd = [...word].reduce(
    (last, _, at) => (at >= SHORTEST_STEM && isStem(word.slice(0, at)) ? at : last),
    word.length,
  );
  for (let at = Math.max(stemEnd, word.length - LONGEST_ENDING); at < word.length; at += 1) {
    found.add(replacing(word, at, 1, ''));
    if (word[at + 1]) found.add(replacing(word, at, 2, word[at + 1] + word[at]));
    const isBetweenConsonants = !isVowel(word[at - 1]) && !isVowel(word[at]);
    if (isBetweenConsonants) for (const vowel of 'aeo') found.add(replacing(word, at, 0, vowel));
  }
  return [...found].slice(0, MOST_TRIED).map((text) => ({ text, cost: ANY_SLIP }));
}

function hungarianSpellings(word) {
  return [...byEar(word), ...bySlip(word)].flatMap(({ text, note, cost }) => {
    const reading = text !== word && readingsOf(text).find(isKnown);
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
