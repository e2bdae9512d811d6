import { glossOf } from '../dictionary/glosses.js';
import { rankedReadings, rankedRows } from '../readings/index.js';
import { didYouMean } from '../search/didYouMean.js';
import { MAX_WORD_LENGTH, validateWord } from '../wordRules.js';
import { englishShare, entriesOf, hungarianShare, isHungarianWord, wordsIn } from './languages.js';

// A problem is `{ reason, isBlocking, fix }`. A row with one that `isBlocking` is not added as it is.
// A `fix` holds the fields that would put it right, which for one that `isReversed` change places.

const MOST_LOST_LETTERS = 4;
// What UTF-8 looks like once it has been read as a Windows code page, or could not be read at all.
const GARBLED = /\ufffd|[ÃÅĂĹ][^\p{Lu}\s.,a-z]/u;
const EXCEL_ERROR = /^#(NAME\?|N\/A|VALUE!|REF!|NÉV\?)$/;

const blocking = (reason, fix) => ({ reason, isBlocking: true, fix });

/** As many of these senses as a word holds. */
function firstSenses(senses) {
  const kept = senses.slice(0, 20);
  while (kept.join('; ').length > MAX_WORD_LENGTH) kept.pop();
  return kept.join('; ');
}

/** The dictionary's meaning of a word, a phrase or an infinitive. Empty if it has none. */
export function meaningFor(hu) {
  const entries = entriesOf(hu);
  if (entries.length === 0 && hu.endsWith('ni')) {
    const verb = rankedRows(hu).find(({ reading }) => reading.cell?.tense === 'infinitive');
    return verb?.entry ? glossOf(verb.entry) : '';
  }
  return firstSenses([...new Set(entries.flatMap((entry) => glossOf(entry).split('; ')))]);
}

/** The word that this one may be a form or a misspelling of: ház for házban, hatóság for hatosag. */
function nearestWord(hu) {
  const reading = rankedReadings(hu, { blind: true }).find(({ entry }) => entry);
  return reading && { hu: reading.entry.lemma, en: glossOf(reading.entry) };
}

const spellingsOf = (word) =>
  word.includes('?')
    ? ['ő', 'ű'].flatMap((letter) => spellingsOf(word.replace('?', letter)))
    : [word];

/** The word with ő or ű for each ?. The last ? may also be a real one: Ki f?z? */
function restored(word, isQuestion) {
  if (word.split('?').length - 1 > MOST_LOST_LETTERS) return undefined;
  const whole = spellingsOf(word).filter(isHungarianWord);
  const asked = word.endsWith('?') ? spellingsOf(word.slice(0, -1)).filter(isHungarianWord) : [];
  const inOrder = [whole, asked.map((spelling) => `${spelling}?`)];
  return (isQuestion ? inOrder.reverse() : inOrder).flat()[0];
}

/** In a file that still `hasLongVowels` elsewhere, a ? that ends a word is taken at its word. */
function lostLetters({ hu, en }, hasLongVowels) {
  const isSure = /\?\p{L}/u.test(hu);
  if (!hu.includes('?') || (hasLongVowels && !isSure)) return null;
  const mended = hu.replace(/[\p{L}?]*\p{L}[\p{L}?]*/gu, (word, at) => {
    const isQuestion =
      at + word.length < hu.length ? false : en.includes('?') || /^\p{Lu}/u.test(hu);
    return word.includes('?') ? (restored(word, isQuestion) ?? word) : word;
  });
  if (mended === hu && !isSure) return null;
  return blocking(
    'has “?” where ő or ű should be. Excel loses them in a plain CSV: save it as CSV UTF-8 or .xlsx.',
    mended === hu ? undefined : { hu: mended },
  );
}

function shortened({ en, notes }) {
  const first = firstSenses(en.split(/[;,] /));
  return first ? { en: first, notes: `${en}\n${notes}`.trim() } : undefined;
}

function doubtAbout({ hu, en }) {
  const unknown =
    entriesOf(hu).length > 0
      ? []
      : wordsIn(hu.replace(/(^|[\s/\d])-\p{L}+/gu, ' ')).filter((word) => !isHungarianWord(word));
  if (unknown.length === 0) {
    const isDate = /^\d{5}$/.test(en) && !/ezer/.test(hu);
    return isDate
      ? { reason: 'has a number for its English. Excel may have taken it for a date.' }
      : null;
  }
  if (englishShare(hu) === 1 && hungarianShare(en) === 1) {
    return {
      reason: 'seems to have its English first.',
      isReversed: true,
      fix: { hu: en, en: hu },
    };
  }
  return { reason: `has “${unknown[0]}”, which is not a word that we know.`, unknown: unknown[0] };
}

/** What needs a look in a tidied `word`, or null. The reason follows "Row 17". */
export function problemOf(word, { hasLongVowels = true, checksSpelling = true }) {
  const { hu, en, notes } = word;
  const { errors } = validateWord(word);
  if (GARBLED.test(hu + en + notes))
    return blocking('has garbled letters. Save the file as UTF-8.');
  if ([hu, en].some((text) => EXCEL_ERROR.test(text)))
    return blocking('holds an error from Excel.');
  if (hu === '') return blocking('has no Hungarian.');
  if (errors.hu) return blocking(`cannot be kept: ${errors.hu}.`);
  const lost = lostLetters(word, hasLongVowels);
  if (lost) return lost;
  if (en === '') {
    const meaning = meaningFor(hu);
    return blocking('has no English.', meaning ? { en: meaning } : nearestWord(hu));
  }
  if (errors.en)
    return blocking(
      `cannot be kept: ${errors.en}.`,
      en.length > MAX_WORD_LENGTH ? shortened(word) : undefined,
    );
  if (errors.notes) return blocking(`cannot be kept: ${errors.notes}.`);
  return checksSpelling ? doubtAbout(word) : null;
}

/** A problem's fix. That of an unknown word is looked for only now, when its row is on show. */
export function fixFor({ hu, problem: { fix, unknown } }) {
  if (!unknown) return fix;
  const meant =
    rankedReadings(unknown, { blind: true })[0]?.text ??
    didYouMean(unknown).find(({ isEnglish }) => !isEnglish)?.text;
  return meant && { hu: hu.replace(new RegExp(unknown, 'i'), meant) };
}
