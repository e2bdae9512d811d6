import { normalise, tidy } from '../grammar/text.js';

export const MAX_WORD_LENGTH = 80;
export const MAX_NOTES_LENGTH = 500;
export const DUPLICATE_MESSAGE = 'Already in this section';

// Control codes, half an emoji, and the overrides that would reverse the text around a word.
const UNPRINTABLE = /(?![\n\t])[\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/u;
const VISIBLE = /[^\s\p{Cf}]/u;

const textOf = (value) => (typeof value === 'string' ? value : '');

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
export function validateWord({ hu, en, notes }) {
  const word = {
    hu: tidy(textOf(hu)),
    en: tidy(textOf(en)),
    notes: textOf(notes).normalize('NFC').replace(/\r\n?/g, '\n').trim(),
  };
  const faults = {
    hu: faultInSide(word.hu, 'Hungarian'),
    en: faultInSide(word.en, 'English'),
    notes: faultIn(word.notes, 'Notes', MAX_NOTES_LENGTH),
  };
  return { word, errors: Object.fromEntries(Object.entries(faults).filter(([, fault]) => fault)) };
}

/** Equal for duplicates: letter case is ignored, accents are not (kor, kór and kör differ). */
export function pairKey({ hu, en }) {
  return `${normalise(hu)}\n${normalise(en)}`;
}
