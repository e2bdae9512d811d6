import { normalise } from '../../grammar/text.js';
import { allMeanings, entriesSpelt } from '../dictionary/entries.js';
import { sensesText } from '../dictionary/glosses.js';
import { shareMeaning, withoutClosingMarks } from '../meanings.js';
import { rankedRows } from '../readings/index.js';

// A long cell or row is judged by its beginning.
const JUDGED_LENGTH = 160;
export const JUDGED_CELLS = 12;
const GRAMMAR_WORDS =
  'am is are was were been has had does did s t m re ve ll don doesn isn sb sth';

let english;

export const mean = (values) =>
  values.reduce((sum, value) => sum + value, 0) / (values.length || 1);

/** The words of a text, less what is in brackets: vár (vkire). */
export const wordsIn = (text) =>
  normalise(text.slice(0, JUDGED_LENGTH))
    .replace(/\(.*?\)|\[.*?\]/g, ' ')
    .match(/\p{L}+/gu) ?? [];

export const isHungarianWord = (word) =>
  entriesSpelt(word).length > 0 ||
  rankedRows(word).length > 0 ||
  rankedRows(word[0].toUpperCase() + word.slice(1)).length > 0;

function isEnglishWord(word) {
  english ??= new Set(`${allMeanings().join(' ')} ${GRAMMAR_WORDS}`.toLowerCase().match(/[a-z]+/g));
  return english.has(word) || english.has(word.replace(/(s|es|ed|ing|ly)$/, ''));
}

function shareOf(text, isOfLanguage) {
  const words = wordsIn(text);
  return words.length === 0 ? 0 : words.filter(isOfLanguage).length / words.length;
}

const isEnding = (text) => /^-\p{L}/u.test(text);

/** From 0 to 1. A misspelt word with ő in it is still Hungarian. */
export const hungarianShare = (text) =>
  isEnding(text) ? 1 : shareOf(text, (word) => /[áíóöőúüű]/.test(word) || isHungarianWord(word));

export const englishShare = (text) => (isEnding(text) ? 0 : shareOf(text, isEnglishWord));

/** The entries for a word or phrase as people write it: A ház, Jó napot! */
export function entriesOf(text) {
  const bare = withoutClosingMarks(text);
  const spellings = [text, bare, bare.replace(/^az? | ?\(.*\)$/gi, '')];
  return spellings.map(entriesSpelt).find((entries) => entries.length > 0) ?? [];
}

/** Whether the dictionary agrees that one means the other. */
export const isKnownPair = (hu, en) =>
  entriesOf(hu).some((entry) => shareMeaning(sensesText(entry), en));

export const isEitherWay = (one, other) => isKnownPair(one, other) || isKnownPair(other, one);

export const hasMeaningIn = (cells, hu) =>
  cells.slice(0, JUDGED_CELLS).some((en) => en !== hu && isKnownPair(hu, en));

export const hasPair = ({ cells }) => cells.some((hu) => hasMeaningIn(cells, hu));

/** Whether one cell is all Hungarian and another all English. */
export const isPure = (cells) =>
  cells.some(
    (hu, at) =>
      hungarianShare(hu) === 1 && cells.some((en, other) => other !== at && englishShare(en) === 1),
  );
