import { normalise, tidy } from '../../grammar/text.js';

const MAX_QUERY_LENGTH = 80;

const PLAIN_WORD = /^[a-záéíóöőúüű]+$/;
// Pasted text brings its punctuation along: „Gyere be!”
const SEARCHABLE = /^[\p{L}\d .,;:!?…"„“”«»()[\]'‘’/%+−–—‑-]+$/u;
const NUMBER = /\d+(?:[.:,/]\d+)*(?:\.(?= |-|$)|%)?(?:-?\p{L}+)?/u;
const WORD = /\p{L}[\p{L}\d]*(?:[-‑'’][\p{L}\d]+)*/u;
const TOKENS = new RegExp(`${NUMBER.source}|${WORD.source}|[.,;:!?]`, 'gu');
const MARK = /^[.,;:!?]$/;

export const isWord = (token) => !MARK.test(token);

/** Words, numbers with their endings, and the marks between clauses. */
export const tokensOf = (text) => text.match(TOKENS) ?? [];

/**
 * `{ typed, tokens, words, text }`, or `{ problem }` with a message saying why it cannot be searched.
 * `typed`, `tokens` and `words` keep their capitals. `text` is the words alone, normalised.
 */
export function readQuery(input) {
  const typed = tidy(input);
  if (typed === '') return { problem: 'Type a word in Hungarian or English.' };
  if (typed.length > MAX_QUERY_LENGTH) {
    return { problem: `That is too long. Use at most ${MAX_QUERY_LENGTH} characters.` };
  }
  if (PLAIN_WORD.test(typed)) return { typed, tokens: [typed], words: [typed], text: typed };
  const tokens = SEARCHABLE.test(typed) ? tokensOf(typed) : [];
  const words = tokens.filter(isWord);
  if (words.length === 0) return { problem: 'Use letters or digits, Hungarian or English.' };
  return { typed, tokens, words, text: normalise(words.join(' ')).replaceAll('’', "'") };
}
