import { HARMONIES, harmonise } from '../sounds.js';
import { addCase, assimilates, endingsAfter, stemBefore } from './caseEndings.js';
import { basesOf, isBare, isStored, nounForms } from './decline.js';
import { harmonyOfWord, lengthen, splitEnding, stemInPlural } from './stems.js';

const LINKED = /^[aeoö](?=[kmdtn])/;
const OTHER_LINK = { a: 'o', o: 'a', ö: 'e', e: 'ö' };
const SOFT_FINAL = /(?:[jlnrsz]|ly|ny)$/;
const SIBILANT = /[sz]$/;

const mistake = (kind, text) => ({ kind, text });

function inOtherHarmony(ending) {
  if (/[aou]/.test(ending)) return ending.replace(/[ao]/g, 'e').replace('u', 'ü');
  return ending
    .replace(/e(?=i|$)/, 'a')
    .replace(/[eö]/g, 'o')
    .replace('ü', 'u');
}

/** kézek, bokorok, almam, lók: the dictionary form used where the stem changes. */
function unchangedStem({ lemma, stemClass }, { stem, ending }) {
  // bokoron lives beside bokron, so it is not offered.
  if (stem === lemma || (stemClass === 'dropping' && /^.n$/.test(ending))) return [];
  if (stemClass !== 'v-stem') return [mistake('stem', lemma + ending)];
  // lót and tón are heard in dialects, so only the plural and "my" are offered.
  return /^.[km]$/.test(ending) ? [mistake('stem', lemma + ending[1])] : [];
}

/** házok, asztalot, ablakt, autóok. */
function wrongLink(noun, { stem, ending }) {
  const link = harmonise(['o', 'e', 'ö'], noun.harmony);
  if (!LINKED.test(ending)) {
    const couldLink = /^[ktnm]$/.test(ending) && noun.stemClass !== 'lengthening';
    return couldLink ? [mistake('linkingVowel', stem + link + ending)] : [];
  }
  const isThreeWay = noun.harmony === 'front' || ending.endsWith('n');
  const swapped = stem + ending.replace(LINKED, (vowel) => OTHER_LINK[vowel]);
  const mistakes = [
    mistake(isThreeWay && !/^o/.test(ending) ? 'harmony' : 'linkingVowel', swapped),
  ];
  // After l, r and their like a bare -t is often an older variant (szótárt), so it is left alone.
  if (/^.t$/.test(ending) && stem === noun.lemma && !SOFT_FINAL.test(stem)) {
    mistakes.push(mistake('linkingVowel', `${stem}t`));
  }
  return mistakes;
}

/** házja. After other consonants many nouns allow both, so those are never offered. */
const needlessJ = ({ stem, ending }) =>
  SIBILANT.test(stem) && /^(?:[ae](?:i|$)|[uü]k)/.test(ending)
    ? [mistake('stem', `${stem}j${ending}`)]
    : [];

/** Mistakes in the ending that follows the stem directly. */
function firstEndingMistakes(noun, word) {
  const parts = splitEnding(noun, word);
  if (!parts) return [];
  return [
    ...unchangedStem(noun, parts),
    ...needlessJ(parts),
    ...wrongLink(noun, parts),
    mistake('harmony', parts.stem + inOtherHarmony(parts.ending)),
  ];
}

/** Mistakes in a case ending that is added by rule. */
function caseMistakes(noun, base, caseId) {
  const harmony = harmonyOfWord(noun, base);
  const ending = harmonise(endingsAfter(base, caseId), harmony);
  const mistakes = HARMONIES.map((other) => mistake('harmony', addCase(base, caseId, other)));
  if (assimilates(base, caseId)) {
    mistakes.unshift(mistake('assimilation', base + ending));
    mistakes.push(mistake('assimilation', base + ending.slice(1)));
  }
  if (lengthen(base) !== base) {
    const wrongLength = stemBefore(base, caseId) === base ? lengthen(base) : base;
    mistakes.unshift(mistake('stem', wrongLength + ending));
  }
  if (ending === 'at') mistakes.unshift(mistake('linkingVowel', `${base}ot`));
  return mistakes;
}

/** kezben: the plural's stem used where the dictionary form stays. */
function overusedStem(noun, caseId) {
  if (noun.stemClass !== 'shortening') return [];
  return [mistake('stem', addCase(stemInPlural(noun.plural[0]), caseId, noun.harmony))];
}

function misbuilt(noun, cell) {
  if (isStored(cell)) return firstEndingMistakes(noun, nounForms(noun, cell)[0]);
  const [base] = basesOf(noun, cell);
  if (cell.case === 'nominative') return isBare(cell) ? [] : firstEndingMistakes(noun, base);
  const inCase = caseMistakes(noun, base, cell.case);
  if (isBare(cell)) return [...overusedStem(noun, cell.case), ...inCase];
  const inBase = firstEndingMistakes(noun, base)
    .filter(({ kind }) => kind !== 'harmony')
    .map(({ kind, text }) => mistake(kind, addCase(text, cell.case, harmonyOfWord(noun, text))));
  return [...inCase, ...inBase];
}

const isTolerated = (noun, text) => noun.tolerated.some((form) => text.startsWith(form));

/**
 * Forms that learners misbuild for this cell, as [{ text, kind }], the likeliest first. None is a
 * standard or tolerated variant. There may be fewer than three, and a vacillating noun has none.
 */
export function nounMistakes(noun, cell) {
  const right = nounForms(noun, cell);
  if (noun.vacillates || right.length === 0) return [];
  // Unlengthened, útlevele + -t would give the plain accusative, which may fit the same sentence.
  const seen = new Set([...right, ...noun.accusative, ...noun.superessive]);
  return misbuilt(noun, cell).filter(
    ({ text }) => !seen.has(text) && !isTolerated(noun, text) && seen.add(text),
  );
}
