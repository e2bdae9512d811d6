import { formFrom, textOf } from '../form.js';
import { HARMONIES, harmonise } from '../sounds.js';
import { addCase, assimilates, endingsAfter, soundAtEnd } from './caseEndings.js';
import { isBare, nounCell } from './cells.js';
import { allNounForms, basesOf, isOnStem } from './decline.js';
import { append, stemAndEnding } from './endings.js';
import { lengthen } from './stems.js';

const LINKED = /^[aeoö](?=[kmdtn])/;
const OTHER_LINK = { a: 'o', o: 'a', ö: 'e', e: 'ö' };
const SOFT_FINAL = /(?:[jlnrsz]|ly|ny)$/;
const SIBILANT = /[sz]$/;

const mistake = (kind, stem, ending = '') => ({ kind, stem, ending });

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
  if (stemClass !== 'v-stem') return [mistake('stem', lemma, ending)];
  // lót and tón are heard in dialects, so only the plural and "my" are offered.
  return /^.[km]$/.test(ending) ? [mistake('stem', lemma, ending[1])] : [];
}

/** házok, asztalot, ablakt, autóok. */
function wrongLink(noun, { stem, ending }) {
  const link = harmonise(['o', 'e', 'ö'], noun.harmony);
  if (!LINKED.test(ending)) {
    const couldLink = /^[ktnm]$/.test(ending) && noun.stemClass !== 'lengthening';
    return couldLink ? [mistake('linkingVowel', stem, link + ending)] : [];
  }
  const isThreeWay = noun.harmony === 'front' || ending.endsWith('n');
  const swapped = ending.replace(LINKED, (vowel) => OTHER_LINK[vowel]);
  const kind = isThreeWay && !/^o/.test(ending) ? 'harmony' : 'linkingVowel';
  const mistakes = [mistake(kind, stem, swapped)];
  // After l, r and their like a bare -t is often an older variant (szótárt), so it is left alone.
  if (/^.t$/.test(ending) && stem === noun.lemma && !SOFT_FINAL.test(stem)) {
    mistakes.push(mistake('linkingVowel', stem, 't'));
  }
  return mistakes;
}

/** házja. After other consonants many nouns allow both, so those are never offered. */
const needlessJ = ({ stem, ending }) =>
  SIBILANT.test(stem) && /^(?:[ae](?:i|$)|[uü]k)/.test(ending)
    ? [mistake('stem', stem, `j${ending}`)]
    : [];

/** Mistakes in the ending that follows the stem directly. */
function firstEndingMistakes(noun, form) {
  if (form.rules.includes('irregular')) return [];
  const parts = stemAndEnding(form);
  return [
    ...unchangedStem(noun, parts),
    ...needlessJ(parts),
    ...wrongLink(noun, parts),
    mistake('harmony', parts.stem, inOtherHarmony(parts.ending)),
  ];
}

const inCase = (kind, noun, base, caseId) => mistake(kind, textOf(addCase(noun, base, caseId)));

/** Mistakes in a case ending that is added by rule. */
function caseMistakes(noun, base, caseId) {
  const word = textOf(base);
  const sound = soundAtEnd(noun, base);
  const ending = harmonise(endingsAfter(sound, caseId), base.harmony);
  const mistakes = HARMONIES.map((harmony) =>
    inCase('harmony', noun, { ...base, harmony }, caseId),
  );
  if (assimilates(sound, caseId)) {
    mistakes.unshift(mistake('assimilation', word, ending));
    mistakes.push(mistake('assimilation', word, ending.slice(1)));
  }
  if (lengthen(word) !== word) {
    const isLong = textOf(addCase(noun, base, caseId)).startsWith(lengthen(word));
    mistakes.unshift(mistake('stem', isLong ? word : lengthen(word), ending));
  }
  if (ending === 'at') mistakes.unshift(mistake('linkingVowel', word, 'ot'));
  return mistakes;
}

/** kezben: the plural's stem used where the dictionary form stays. */
const overusedStem = (noun, caseId) =>
  noun.stemClass === 'shortening'
    ? [inCase('stem', noun, formFrom(noun.stem, noun.harmony, null), caseId)]
    : [];

function misbuilt(noun, cell) {
  if (isOnStem(noun, cell)) return firstEndingMistakes(noun, allNounForms(noun, cell)[0]);
  const [base] = basesOf(noun, cell);
  if (cell.case === 'nominative') return isBare(cell) ? [] : firstEndingMistakes(noun, base);
  const ofCase = caseMistakes(noun, base, cell.case);
  if (isBare(cell)) return [...overusedStem(noun, cell.case), ...ofCase];
  const ofBase = firstEndingMistakes(noun, base)
    .filter(({ kind }) => kind !== 'harmony')
    .map(({ kind, stem, ending }) =>
      inCase(kind, noun, append(formFrom(stem, noun.harmony, null), ending), cell.case),
    );
  return [...ofCase, ...ofBase];
}

/**
 * Forms that learners misbuild for this cell, as [{ text, kind }], the likeliest first. None is a
 * variant of the cell, shown or tolerated.
 */
export function nounMistakes(noun, cell) {
  const right = allNounForms(noun, cell);
  if (noun.vacillates || noun.facts.table || cell.degree || right.length === 0) return [];
  // Unlengthened, útlevele + -t would give the plain accusative, which may fit the same sentence.
  const plain = ['accusative', 'superessive'].flatMap((id) =>
    allNounForms(noun, nounCell({ case: id })),
  );
  const seen = new Set([...right, ...plain].map(textOf));
  return misbuilt(noun, cell)
    .map(({ kind, stem, ending }) => ({ text: stem + ending, kind }))
    .filter(({ text }) => !seen.has(text) && seen.add(text));
}
