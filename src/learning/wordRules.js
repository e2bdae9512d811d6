import { normalise, tidy } from '../grammar/text.js';

export const MAX_WORD_LENGTH = 80;
export const MAX_NOTES_LENGTH = 500;
export const DUPLICATE_MESSAGE = 'Already in this section';

// Control codes, half an emoji, and the overrides that would reverse the text around a word.
const UNPRINTABLE = /(?![\n\t])[\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/u;
// What takes no ink: joiners, direction marks, Hangul fillers, variation selectors, a blank Braille cell.
const INVISIBLE = /[\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]/gu;
// After a pictograph, joiners, selectors and tags are part of the emoji.
const EMOJI =
  /([\p{Extended_Pictographic}\p{Emoji_Modifier}](?:\ufe0f|\u200d|[\u{e0020}-\u{e007f}])+)/u;
const VISIBLE = /[^\s\p{M}]/u;

const textOf = (value) => (typeof value === 'string' ? value : '');

// An override stays, so as to be refused: the text around it is not what it seemed.
const dropInvisible = (text) =>
  text.replace(INVISIBLE, (mark) => (UNPRINTABLE.test(mark) ? mark : ''));

const withoutInvisible = (text) =>
  text
    .split(EMOJI)
    .map((part, index) => (index % 2 === 1 ? part : dropInvisible(part)))
    .join('');

function faultIn(text, label, limit) {
  // Spreading counts an emoji as one character, where `length` counts two.
  if ([...text].length > limit) return `${label} can have at most ${limit} characters`;
  if (UNPRINTABLE.test(text)) return `${label} cannot contain control characters`;
  return null;
}

function faultInSide(text, language) {
  if (!VISIBLE.test(text)) return `Enter the ${language}`;
  return faultIn(text, language, MAX_WORD_LENGTH);
}

/** The rules for a word, in the form and on the server. `errors` is empty for a valid one. */
export function validateWord({ hu, en, notes }, notesLimit = MAX_NOTES_LENGTH) {
  const word = {
    hu: tidy(withoutInvisible(textOf(hu))),
    en: tidy(withoutInvisible(textOf(en))),
    notes: textOf(notes).normalize('NFC').replace(/\r\n?/g, '\n').trim(),
  };
  const faults = {
    hu: faultInSide(word.hu, 'Hungarian'),
    en: faultInSide(word.en, 'English'),
    notes: faultIn(word.notes, 'Notes', notesLimit),
  };
  return { word, errors: Object.fromEntries(Object.entries(faults).filter(([, fault]) => fault)) };
}

/** One side of a pair key. */
export const comparable = (text) => normalise(text.replace(INVISIBLE, ''));

/** Equal for duplicates: letter case and invisible marks do not count, accents do (kor, kór, kör). */
export function pairKey({ hu, en }) {
  return `${comparable(hu)}\n${comparable(en)}`;
}

const pairsByList = new WeakMap();

/** Whether a list that never changes, such as a curated section's, has a duplicate of the word. */
export function isAmong(words, word) {
  if (!pairsByList.has(words)) pairsByList.set(words, new Set(words.map(pairKey)));
  return pairsByList.get(words).has(pairKey(word));
}
