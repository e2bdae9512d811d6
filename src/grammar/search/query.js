import { normalise } from '../text.js';

const MAX_QUERY_LENGTH = 80;

// Pasted text brings its punctuation along: „Gyere be!”
const PUNCTUATION = /[.,;:!?…"„“”«»()[\]–—]|(?:^|\s)['‘’-]+|['‘’-]+(?=\s|$)/g;
// The -e of a question is no part of the verb: tudod-e.
const QUESTION_PARTICLE = /-e(?=[ ,.!?]|$)/g;
const TOKENS = /[a-z\u00df-\u017f]+(?:-[a-z\u00df-\u017f]+)*|[.,;:!?]/g;
const LETTERS = /^[a-z\u00df-\u00f6\u00f8-\u017f'’ -]+$/;
const ONE_PLAIN_WORD = new RegExp(`^[a-záéíóöőúüű]{1,${MAX_QUERY_LENGTH}}$`);

/**
 * { text, tokens, problem }: the query as it is searched, also as words and the marks between its
 * clauses; or a message saying why it cannot be.
 */
export function readQuery(typed) {
  const refused = (problem) => ({ text: '', problem });
  if (ONE_PLAIN_WORD.test(typed)) return { text: typed, tokens: [typed], problem: null };
  const whole = normalise(typed);
  if (whole === '') return refused('Type a verb in Hungarian or English.');
  if (whole.length > MAX_QUERY_LENGTH) {
    return refused(`That is too long. Use at most ${MAX_QUERY_LENGTH} characters.`);
  }
  const text = normalise(whole.replace(PUNCTUATION, ' ').replace(QUESTION_PARTICLE, ''));
  if (!LETTERS.test(text)) return refused('Use letters only, Hungarian or English.');
  return { text, tokens: whole.replace(QUESTION_PARTICLE, '').match(TOKENS) ?? [], problem: null };
}
